import type {ComponentType} from 'react';
import type {NamedRoute} from './routes';

const loaded = new Map<string, ComponentType>();

export function loadedScreen({name}: NamedRoute): ComponentType | undefined {
  return loaded.get(name);
}

export async function loadScreen({name, load}: NamedRoute): Promise<void> {
  loaded.set(name, (await load()).default);
}

/** Long enough for the first screen to be drawn. */
const headStartMs = 300;

/** Loads the screens of everyday use before they are asked for. */
export function loadAhead(routes: NamedRoute[]): () => void {
  const everyday = routes.filter(route => route.tab || route.everyday);
  const timer = setTimeout(
    () => void Promise.allSettled(everyday.map(loadScreen)),
    headStartMs,
  );
  return () => clearTimeout(timer);
}
