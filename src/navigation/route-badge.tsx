import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from 'react-native-paper';
import {CountBadge} from '../components/count-badge';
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
