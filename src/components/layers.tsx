import {
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {Platform, View} from 'react-native';
import {createEmitter} from '../services/emitter';
import {layout} from '../styles';

/** The open dialogs, sheets and menus, the topmost last. */
let layers: string[] = [];
const changes = createEmitter();

function setLayers(next: string[]): void {
  layers = next;
  changes.emit();
}

/** Registers a dialog, sheet or menu as covering the app while it is open. */
export function useLayer(isOpen = true): string {
  const id = useId();
  useLayoutEffect(() => {
    // The browser's own modal keeps screen readers inside.
    if (!isOpen || Platform.OS === 'web') {
      return undefined;
    }
    setLayers([...layers, id]);
    return () => setLayers(layers.filter(other => other !== id));
  }, [id, isOpen]);
  return id;
}

/**
 * Hides a layer, or without one the app, from screen readers while another is
 * on top. `aria-modal` does not: Android ignores it, and on iOS it hides only a
 * view's siblings, of which a portal has none.
 */
export function Coverable({
  layer,
  children,
}: {
  layer?: string;
  children: ReactNode;
}): ReactNode {
  const isCovered = useSyncExternalStore(
    changes.on,
    () => layers.at(-1) !== layer,
  );
  return (
    <View collapsable={false} aria-hidden={isCovered} style={layout.fill}>
      {children}
    </View>
  );
}
