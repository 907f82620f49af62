import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Appbar} from 'react-native-paper';
import {useScreenText} from '../../context/language';
import {useGo, type Destination} from '../../navigation/go';
import {BadgedIcon, RouteButton} from '../../navigation/route-badge';
import {routes, type NamedRoute} from '../../navigation/routes';
import {useOpenRoutes} from '../../navigation/use-open-routes';
import {layout, space, touchTarget} from '../../styles';
import {useAppTheme} from '../../themes';
import {ActionMenu, present, type Actions} from '../action-menu';
import {Button, IconButton} from '../button';
import {HelpButton} from '../help-button';
import {SearchBox, type SearchProps} from '../search-box';
import {Title, TitleWithSwitcher} from './title';

export interface HeaderProps {
  /** In place of the screen's title in the locale files. */
  title?: string;
  subtitle?: string;
  /** Icons. Those that do not fit move to the menu. */
  actions?: Actions;
  menu?: Actions;
  search?: SearchProps;
}

const withShortcut = routes.filter(route => route.shortcut);

const leastTitleWidth = 128;

function Shortcut({route, icon}: {route: NamedRoute; icon: string}): ReactNode {
  const {colors} = useAppTheme();
  const go = useGo();
  return (
    <RouteButton
      route={route}
      style={[layout.roundTarget, styles.shortcut]}
      onPress={() => go.to(...([route.name] as Destination))}>
      <BadgedIcon route={route} icon={icon} color={colors.onSurfaceVariant} />
    </RouteButton>
  );
}

interface Props extends HeaderProps {
  screen: string;
  topLevel: boolean;
}

function Tools({
  screen,
  topLevel,
  actions,
  menu,
  onSearch,
}: Props & {onSearch?: () => void}): ReactNode {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const go = useGo();
  const shortcuts = useOpenRoutes(topLevel ? withShortcut : []);
  const icons = present([
    onSearch
      ? {icon: 'magnify', label: t('common.search'), onPress: onSearch}
      : topLevel && {
          icon: 'magnify',
          label: t('search.everywhere'),
          onPress: () => go.to('Search'),
        },
    ...(actions ?? []),
  ]);
  const listed = present(menu);
  // Help always has its place, and so has the back arrow.
  const places =
    Math.floor((width - leastTitleWidth) / touchTarget) - (topLevel ? 1 : 2);
  const room = listed.length > 0 || icons.length > places ? places - 1 : places;
  return (
    <>
      {icons.slice(0, room).map(({icon, label, disabled, onPress}) => (
        <IconButton
          key={icon}
          {...{icon, label, disabled}}
          onPress={() => onPress()}
        />
      ))}
      {shortcuts
        .slice(Math.max(0, shortcuts.length + icons.length - room))
        .map(route => (
          <Shortcut
            key={route.name}
            route={route}
            icon={route.shortcut?.icon ?? ''}
          />
        ))}
      <HelpButton screen={screen} />
      <ActionMenu actions={[...icons.slice(room), ...listed]} />
    </>
  );
}

export function Header(props: Props): ReactNode {
  const {screen, topLevel, subtitle, search} = props;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const go = useGo();
  const textOf = useScreenText();
  const title = props.title ?? textOf(screen).title;
  const [searching, setSearching] = useState(false);
  const bar = [styles.bar, {borderColor: colors.outlineVariant}];
  if (search && (searching || search.value)) {
    const endSearch = (): void => {
      setSearching(false);
      search.onChange('');
    };
    return (
      <Appbar.Header mode="small" style={bar}>
        <IconButton
          icon="arrow-left"
          label={t('common.close')}
          onPress={endSearch}
        />
        <View style={styles.search}>
          <SearchBox
            {...search}
            autoFocus={searching}
            onChange={text => {
              setSearching(true);
              search.onChange(text);
            }}
          />
        </View>
        {topLevel ? (
          <Button compact onPress={() => go.to('Search', {q: search.value})}>
            {t('search.widen')}
          </Button>
        ) : null}
      </Appbar.Header>
    );
  }
  return (
    <Appbar.Header mode="small" style={bar}>
      {topLevel ? null : (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={go.back}
        />
      )}
      <Appbar.Content
        style={styles.title}
        title={
          topLevel ? (
            <TitleWithSwitcher title={title} />
          ) : (
            <Title title={title} subtitle={subtitle} />
          )
        }
      />
      <Tools {...props} onSearch={search && (() => setSearching(true))} />
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: StyleSheet.hairlineWidth},
  title: {marginLeft: 0},
  search: {flex: 1, paddingRight: space.md},
  // The badge may reach past the button's circle.
  shortcut: {overflow: 'visible'},
});
