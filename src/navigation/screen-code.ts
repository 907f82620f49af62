import type {ComponentType} from 'react';
import {store} from '../store';
import {whenFetched} from '../store/api';
import type {NamedRoute} from './routes';

const loaded = new Map<string, ComponentType>();

export function loadedScreen({name}: NamedRoute): ComponentType | undefined {
  return loaded.get(name);
}

export async function loadScreen({name, load}: NamedRoute): Promise<void> {
  loaded.set(name, (await load()).default);
}

/** The first screen gets the line and the CPU to itself, within these limits. */
const headStartMs = {least: 300, most: 5000};

/** Calls `work` once the first screen has what it needs, and maybe again. */
export function afterHeadStart(work: () => void): () => void {
  const timers = [
    setTimeout(
      () => void store.dispatch(whenFetched()).then(work),
      headStartMs.least,
    ),
    setTimeout(work, headStartMs.most),
  ];
  return () => timers.forEach(clearTimeout);
}

/** Loads the screens of everyday use before they are asked for. */
export function loadAhead(routes: NamedRoute[]): () => void {
  const everyday = routes.filter(route => route.everyday);
  return afterHeadStart(
    () => void Promise.allSettled(everyday.map(loadScreen)),
  );
}
