export type Unsubscribe = () => void;

export interface Emitter<Value> {
  on(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
}
