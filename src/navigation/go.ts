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

/** A screen's name, and its params unless it can do without. */
export type Destination = {
  [Name in ScreenName]: Record<never, never> extends ParamsOf<Name>
    ? [name: Name, params?: ParamsOf<Name>]
    : [name: Name, params: ParamsOf<Name>];
}[ScreenName];

interface Go {
  to: (...destination: Destination) => void;
  /** Opens a screen in place of this one, as a form does with what it made. */
  replace: (...destination: Destination) => void;
  /** Goes to the screen above when this one was opened by its address. */
  back: () => void;
  /** Changes this screen's params, and with them its address. */
  setParams: (params: Record<string, unknown>) => void;
  /** Leaves the whole stack for one of the bottom bar's screens. */
  toTab: (name: ScreenName) => void;
  /** Opens a screen once the organisation that is being chosen has loaded. */
  afterSwitch: (...destination: Destination) => void;
}

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let parked: NavigationAction | undefined;

export function openParked(): void {
  if (parked) {
    navigationRef.dispatch(parked);
    parked = undefined;
  }
}

function dispatchOrPark(action: NavigationAction): void {
  parked = action;
  if (navigationRef.isReady()) {
    openParked();
  }
}

const recordOf = (params?: {id?: unknown}): string => String(params?.id);

/** A subtask opens above its parent, but a double tap opens one screen. */
function opening(name: string, params?: object): NavigationAction {
  const top = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return top && recordOf(top.params) !== recordOf(params)
    ? StackActions.push(name, params)
    : CommonActions.navigate(name, params);
}

function showingTab(name: ScreenName): NavigationAction {
  const stack = navigationRef.getRootState();
  const host = stack?.routes[0];
  if (!stack || host?.state?.stale !== false) {
    return CommonActions.reset(withinTabs({name}));
  }
  // The start screen stays underneath, for the system's or the browser's back
  // button. The browser's history follows only if the states keep their keys.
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
  return isTab(parent) ? showingTab(parent) : StackActions.replace(parent);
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
    to: (...[name, params]) => dispatchOrPark(opening(name, params)),
    replace: (...[name, params]) =>
      whileOnTop(() => StackActions.replace(name, params)),
    back: () => whileOnTop(backAction),
    setParams: params =>
      navigationRef.dispatch({...CommonActions.setParams(params), source}),
    toTab: name => navigationRef.dispatch(showingTab(name)),
    afterSwitch: (...[name, params]) => {
      parked = CommonActions.navigate(name, params);
    },
  };
}

/** For code outside screens. `to` waits for sign-in if it has to. */
export const go = goFrom();

export function useGo(): Go {
  const key = useContext(NavigationRouteContext)?.key;
  return useMemo(() => goFrom(key), [key]);
}
