import type {ReactNode} from 'react';
import {View} from 'react-native';
import {badgeText, CountBadge} from '../components/count-badge';
import {Icon} from '../components/icon';
import {Touchable} from '../components/touchable';
import type {TouchableProps} from '../components/touchable';
import {useScreenText} from '../context/language';
import type {NamedRoute} from './routes';
import type {ScreenRoute} from './screen-route';

const useNoBadge = (): number => 0;

/** A screen's count. The route must not change while this is mounted. */
export function RouteBadge({
  route,
  corner,
}: {
  route: ScreenRoute;
  corner?: boolean;
}): ReactNode {
  const {useBadge = useNoBadge} = route;
  return <CountBadge count={useBadge()} corner={corner} />;
}

interface Props {
  route: ScreenRoute;
  icon: string;
  color: string;
}

export function BadgedIcon({route, icon, color}: Props): ReactNode {
  return (
    <View>
      <Icon source={icon} size={24} color={color} />
      <RouteBadge route={route} corner />
    </View>
  );
}

/** A tab or shortcut that is announced with its count: "3 Approvals". */
export function RouteButton({
  route,
  ...touchable
}: TouchableProps & {route: NamedRoute}): ReactNode {
  const {useBadge = useNoBadge} = route;
  const count = useBadge();
  const {title} = useScreenText()(route.name);
  return (
    <Touchable
      {...touchable}
      aria-label={count > 0 ? `${badgeText(count)} ${title}` : title}
    />
  );
}
