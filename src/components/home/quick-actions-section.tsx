import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Home} from '../../../contract/home.ts';
import {useGo} from '../../navigation/go';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Row} from '../rows';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {Panel, Section} from './section';
import {useQuickActions} from './use-quick-actions';

export function QuickActionsSection({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {width, fontScale} = useWindowDimensions();
  const twoAbreast = fontScale > 1.2 || width < 350;
  const go = useGo();
  const actions = useQuickActions(
    home.quick_actions.map(action => action.action_key),
  );
  const edit = (): void => go.to('QuickActions');
  return (
    <Section
      title={t('home.actions.title')}
      link={{label: t('common.edit'), onPress: edit}}>
      <Panel>
        {actions.length > 0 ? (
          <View style={styles.grid}>
            {actions.map(({key, icon, label, open}) => (
              <Touchable
                key={key}
                role="button"
                style={[styles.tile, twoAbreast && styles.wideTile]}
                onPress={open}
                onLongPress={edit}>
                <View style={styles.content}>
                  <View
                    style={[
                      layout.centred,
                      styles.disc,
                      {backgroundColor: colors.surface},
                    ]}>
                    <Icon source={icon} size={24} color={colors.primary} />
                  </View>
                  <Text variant="bodySmall" style={styles.label}>
                    {label}
                  </Text>
                </View>
              </Touchable>
            ))}
          </View>
        ) : (
          <Row
            icon="plus-circle-outline"
            title={t('home.actions.none')}
            description={t('home.actions.noneHint')}
            onPress={edit}
          />
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 6},
  tile: {width: '25%', borderRadius: cornerRadius},
  wideTile: {width: '50%'},
  content: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  disc: {width: 44, height: 44, borderRadius: 22},
  label: {textAlign: 'center', maxWidth: '100%', letterSpacing: 0},
});
