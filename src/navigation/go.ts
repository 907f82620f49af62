import {
  CommonActions,
  createNavigationContainerRef,
  NavigationRouteContext,
  StackActions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {
  isTab,
  type ParamsOf,
  parentOf,
  type ScreenName,
  startScreen,
  withinTabs,
} from './routes';

/** A screen's name, and its params if it needs any. */
export type Destination = {
  [Name in ScreenName]: Record<never, never> extends ParamsOf<Name>
    ? [name: Name, params?: ParamsOf<Name>]
    : [name: Name, params: ParamsOf<Name>];
}[ScreenName];

interface Go {
  to: (...destination: Destination) => void;
  /** Opens a screen in place of this one: a form opens the record that it saved. */
  replace: (...destination: Destination) => void;
  /** Goes back, or to the parent screen if this one was opened by its address. */
  back: () => void;
  /** Changes this screen's params, and with them its address. */
  setParams: (params: Record<string, unknown>) => void;
  /** Leaves the whole stack for one of the bottom bar's screens. */
  toTab: (name: ScreenName) => void;
  /** Opens a screen once the organisation that is being chosen has loaded. */
  afterSwitch: (...destination: Destination) => void;
}

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** An action that was asked for before the navigator was ready. */
let waiting: NavigationAction | undefined;

export function openWaiting(): void {
  if (waiting) {
    navigationRef.dispatch(waiting);
    waiting = undefined;
  }
}

function dispatchWhenReady(action: NavigationAction): void {
  waiting = action;
  if (navigationRef.isReady()) {
    openWaiting();
  }
}

const recordOf = (params?: {id?: unknown}): string => String(params?.id);

/**
 * Another record is pushed even on the same screen, as a subtask is on its
 * parent. The same record is not, so that a double tap opens one screen.
 */
function openAction(name: string, params?: object): NavigationAction {
  const top = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return top && recordOf(top.params) !== recordOf(params)
    ? StackActions.push(name, params)
    : CommonActions.navigate(name, params);
}

function showTabAction(name: ScreenName): NavigationAction {
  const stack = navigationRef.getRootState();
  const host = stack?.routes[0];
  if (!stack || host?.state?.stale !== false) {
    return CommonActions.reset(withinTabs({name}));
  }
  // Home stays in the history, so that the back button leads there. The states
  // keep their keys, or the browser's history would not follow.
  const {routes} = host.state;
  const state = {
    ...host.state,
    index: routes.findIndex(route => route.name === name),
    history: routes
      .filter(route => route.name === startScreen || route.name === name)
      .map(({key}) => ({type: 'route', key})),
  };
  return CommonActions.reset({...stack, index: 0, routes: [{...host, state}]});
}

function backAction(): NavigationAction {
  if (navigationRef.canGoBack()) {
    return CommonActions.goBack();
  }
  const parent = parentOf(navigationRef.getCurrentRoute()?.name ?? '');
  return isTab(parent) ? showTabAction(parent) : StackActions.replace(parent);
}

function goFrom(source?: string): Go {
  // A save that ends after its screen was left must not close another screen.
  const whileOnTop = (action: () => NavigationAction): void => {
    const top = navigationRef.isReady() && navigationRef.getCurrentRoute();
    if (top && (source ?? top.key) === top.key) {
      navigationRef.dispatch(action());
    }
  };
  return {
    to: (...[name, params]) => dispatchWhenReady(openAction(name, params)),
    replace: (...[name, params]) =>
      whileOnTop(() => StackActions.replace(name, params)),
    back: () => whileOnTop(backAction),
    setParams: params =>
      navigationRef.dispatch({...CommonActions.setParams(params), source}),
    toTab: name => navigationRef.dispatch(showTabAction(name)),
    afterSwitch: (...[name, params]) => {
      waiting = CommonActions.navigate(name, params);
    },
  };
}

/** For code outside screens. `to` waits for sign-in if it has to. */
export const go = goFrom();

export function useGo(): Go {
  const key = useContext(NavigationRouteContext)?.key;
  return useMemo(() => goFrom(key), [key]);
}
