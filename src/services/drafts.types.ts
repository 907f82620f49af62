import type {NavigationState} from '@react-navigation/native';

/** The name of the draft that says that the camera is open. */
export const cameraDraft = 'open-camera';

/**
 * What was being written, and on which screen, in case the system kills the
 * app. A key is the route's key, a slash and a name.
 */
export interface Drafts {
  save(key: string, value: unknown): void;
  remove(key: string): void;
  saveScreens(orgId: string, state: NavigationState | undefined): void;
  /** Call it as the navigator mounts. Gives the screens to reopen, if any has a draft. */
  recover(orgId: string): NavigationState | undefined;
  /** Gives a recovered draft, once. */
  take(key: string): unknown;
  /** Whether any draft's key or value has this text in it. */
  mention(text: string): boolean;
}
