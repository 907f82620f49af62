import type {ReactNode} from 'react';
import type {Access} from '../../contract/roles.ts';

export const menuGroups = ['work', 'me', 'company', 'admin', 'app'] as const;

export interface ScreenRoute<Params = object> {
  /** The address, without a leading slash: "tasks/:id". */
  path: string;
  /** The screen is the module's default export, and its props are its params. */
  load: () => Promise<{default: (params: Params) => ReactNode}>;
  /** Reads the params that are not text from the address: {year: Number}. */
  parse?: Record<string, (text: string) => unknown>;
  /** Who may open it. Every member, unless stated. */
  access?: Access;
  /** Its code is loaded soon after launch, so that the first tap does not wait. */
  everyday?: boolean;
  /** A place in the bottom bar. */
  tab?: {order: number; icon: string; activeIcon: string};
  /** A row on More. A lower order comes first in its group; 50 unless stated. */
  menu?: {group: (typeof menuGroups)[number]; icon: string; order?: number};
  /** An icon in the app bar of the top-level screens. */
  shortcut?: {icon: string};
  /** A count to show on the row or shortcut. */
  useBadge?: () => number;
}

/** Declares a screen, taking the type of its params from its props. */
export function screen<Params extends object = Record<never, never>>(
  route: ScreenRoute<Params>,
): ScreenRoute<Params> {
  return route;
}
