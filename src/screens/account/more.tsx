import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/avatar';
import {Card} from '../../components/card';
import {Icon} from '../../components/icon';
import {Row, RowGroup} from '../../components/rows';
import {Screen} from '../../components/screen';
import {useScreenText} from '../../context/language';
import {useGo, type Destination} from '../../navigation/go';
import {RouteBadge} from '../../navigation/route-badge';
import {routes, type NamedRoute} from '../../navigation/routes';
import {menuGroups} from '../../navigation/screen-route';
import {useOpenRoutes} from '../../navigation/use-open-routes';
import {useMembership} from '../../store/session';
import {layout, space, useIsWide} from '../../styles';
import {useAppTheme} from '../../themes';

const orderOf = (route: NamedRoute): number => route.menu?.order ?? 50;

function MenuRow({route}: {route: NamedRoute}): ReactNode {
  const {colors} = useAppTheme();
  const go = useGo();
  const textOf = useScreenText();
  return (
    <Row
      icon={route.menu?.icon}
      title={textOf(route.name).title}
      right={
        <View style={layout.row}>
          <RouteBadge route={route} />
          <Icon
            source="chevron-right"
            size={22}
            color={colors.onSurfaceVariant}
          />
        </View>
      }
      onPress={() => go.to(...([route.name] as Destination))}
    />
  );
}

type Group = (typeof menuGroups)[number];

/** At a desk, administration stands beside the rest and not below the fold. */
const wideColumns: Group[][] = [['work', 'me'], ['company', 'app'], ['admin']];

function MenuGroup({
  group,
  open,
}: {
  group: Group;
  open: NamedRoute[];
}): ReactNode {
  const {t} = useTranslation();
  const members = open.filter(route => route.menu?.group === group);
  return members.length > 0 ? (
    <RowGroup title={t(`account.groups.${group}`)}>
      {members.map(route => (
        <MenuRow key={route.name} route={route} />
      ))}
    </RowGroup>
  ) : null;
}

export default function More(): ReactNode {
  const {t} = useTranslation();
  const {display_name, roles} = useMembership();
  const open = [...useOpenRoutes(routes)].sort(
    (a, b) => orderOf(a) - orderOf(b),
  );
  const columns = (useIsWide() ? wideColumns : [[...menuGroups]]).filter(
    groups => open.some(({menu}) => menu && groups.includes(menu.group)),
  );
  return (
    <Screen wide={columns.length > 2}>
      <Card
        title={display_name}
        subtitle={roles.map(role => t(`common.roles.${role}`)).join(', ')}
        left={<Avatar name={display_name} size={48} />}
      />
      <View style={styles.columns}>
        {columns.map(groups => (
          <View key={groups.join()} style={styles.column}>
            {groups.map(group => (
              <MenuGroup key={group} group={group} open={open} />
            ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Rows reach one page margin past their column on either side.
  columns: {flexDirection: 'row', gap: 2 * space.lg + space.sm},
  column: {flex: 1, gap: space.md},
});
