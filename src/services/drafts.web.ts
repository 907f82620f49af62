import type {Drafts} from './drafts.types';

/** A browser keeps the address itself, and asks before it closes on unsaved input. */
export const drafts: Drafts = {
  save() {},
  remove() {},
  saveScreens() {},
  recover: () => undefined,
  take: () => undefined,
  mention: () => false,
};
