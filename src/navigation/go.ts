import {
  CommonActions,
  createNavigationContainerRef,
  NavigationRouteContext,
  StackActions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {parentOf, startScreen, type ParamsOf, type ScreenName} from './routes';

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

function toTab(name: ScreenName): void {
  // The start screen stays underneath, for the system's or the browser's back
  // button. The browser's history follows only if the state keeps its key.
  navigationRef.dispatch(state => {
    const routes = [...new Set([startScreen, name])].map(
      wanted =>
        state.routes.find(route => route.name === wanted) ?? {name: wanted},
    );
    return CommonActions.reset({...state, index: routes.length - 1, routes});
  });
}

function goFrom(source?: string): Go {
  // A save that ends after its screen was left must not close another screen.
  const whileOnTop = (action: () => NavigationAction): void => {
    const top = navigationRef.isReady() && navigationRef.getCurrentRoute();
    if (top && (source ?? top.key) === top.key) {
      navigationRef.dispatch(action());
    }
  };
  const backAction = (): NavigationAction =>
    navigationRef.canGoBack()
      ? CommonActions.goBack()
      : StackActions.replace(
          parentOf(navigationRef.getCurrentRoute()?.name ?? ''),
        );
  return {
    to: (...[name, params]) => dispatchOrPark(opening(name, params)),
    replace: (...[name, params]) =>
      whileOnTop(() => StackActions.replace(name, params)),
    back: () => whileOnTop(backAction),
    setParams: params =>
      navigationRef.dispatch({...CommonActions.setParams(params), source}),
    toTab,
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
