import type {ComponentType} from 'react';
import type {NamedRoute} from './routes';

const loaded = new Map<string, ComponentType>();

export function loadedScreen({name}: NamedRoute): ComponentType | undefined {
  return loaded.get(name);
}

export async function loadScreen({name, load}: NamedRoute): Promise<void> {
  loaded.set(name, (await load()).default);
}

/** Leaves the network and the CPU to the first screen. */
const preloadDelayMs = 1000;

/** Loads the code of the tabs and the everyday screens, but draws none of them. */
export function preloadScreens(routes: NamedRoute[]): () => void {
  const wanted = routes.filter(route => route.tab || route.everyday);
  const preload = (): void => void Promise.allSettled(wanted.map(loadScreen));
  const timer = setTimeout(preload, preloadDelayMs);
  return () => clearTimeout(timer);
}
