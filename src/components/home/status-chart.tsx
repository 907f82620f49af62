import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TaskOverview} from '../../../contract/home.ts';
import {
  openStatuses,
  taskStatuses,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import {layout, space, touchTarget} from '../../styles';
import {taskStatusTones, useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {statusIcons} from '../tasks/task-looks';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';
import {useFormat} from '../../hooks/use-format';
import type DonutRing from './donut-ring';
import type {Slice} from './donut-ring';

const size = 128;
/** The chart library leaves this much free around its ring. */
const ringMargin = 7;
const holeRatio = 0.68;

let loadedRing: typeof DonutRing | undefined;

/** The chart library loads after the first paint. Without it, the figures still show. */
function useRing(): typeof DonutRing | undefined {
  const [Ring, setRing] = useState(() => loadedRing);
  useEffect(() => {
    import('./donut-ring').then(
      module => setRing(() => (loadedRing = module.default)),
      () => undefined,
    );
  }, []);
  return Ring;
}

interface Props {
  counts: TaskOverview['task_counts'];
  onPress: (status: TaskStatus) => void;
}

function Donut({
  slices,
  onPress,
}: Pick<Props, 'onPress'> & {slices: Slice[]}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const format = useFormat();
  const Ring = useRing();
  const total = slices.reduce((sum, slice) => sum + slice.count, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('tasks.count', {count: total})}
      style={[layout.centred, styles.donut]}>
      {Ring ? (
        <View aria-hidden>
          <Ring
            {...{size, holeRatio, onPress}}
            slices={slices.filter(slice => slice.count > 0)}
          />
        </View>
      ) : (
        <View style={[styles.track, {borderColor: colors.outlineVariant}]} />
      )}
      <View style={[StyleSheet.absoluteFill, layout.centred, styles.centre]}>
        <Text
          variant="titleLarge"
          maxFontSizeMultiplier={1.2}
          style={styles.figure}>
          {format.number(total)}
        </Text>
        <Muted maxFontSizeMultiplier={1.2}>{t('home.tasks.total')}</Muted>
      </View>
    </View>
  );
}

function LegendEntry({
  slice: {status, count, color},
  onPress,
}: Pick<Props, 'onPress'> & {slice: Slice}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [name, amount] = [t(`tasks.statuses.${status}`), format.number(count)];
  return (
    <Touchable
      role="button"
      aria-label={`${amount} ${name}`}
      style={styles.entry}
      onPress={() => onPress(status)}>
      <View>
        <View style={styles.count}>
          <Icon source={statusIcons[status]} size={16} color={color} />
          <Text variant="titleMedium" style={styles.figure}>
            {amount}
          </Text>
        </View>
        <Muted>{name}</Muted>
      </View>
    </Touchable>
  );
}

/** The donut, and a legend that gives each status an icon, a count and a name. */
export function StatusChart({counts, onPress}: Props): ReactNode {
  const {colors, tones} = useAppTheme();
  const slices = taskStatuses.map(status => ({
    status,
    count: counts[status],
    // A plainer grey than its text's, which is too close to the blue beside it.
    color:
      status === 'todo' ? colors.outline : tones[taskStatusTones[status]].text,
  }));
  const open = slices.filter(({status}) => openStatuses.includes(status));
  const closed = slices.filter(slice => !open.includes(slice));
  return (
    <View style={styles.chart}>
      <Donut slices={slices} onPress={onPress} />
      <View style={styles.legend}>
        {[open, closed].map((column, place) => (
          <View key={place} style={styles.column}>
            {column.map(slice => (
              <LegendEntry key={slice.status} slice={slice} onPress={onPress} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const ring = size - 2 * ringMargin;

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    padding: space.sm,
  },
  donut: {
    width: size,
    height: size,
    marginLeft: -space.xs,
    marginRight: -space.xs / 2,
  },
  track: {
    width: ring,
    height: ring,
    borderRadius: ring / 2,
    borderWidth: (ring / 2) * (1 - holeRatio),
  },
  centre: {pointerEvents: 'none'},
  figure: {fontWeight: '700'},
  legend: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap'},
  column: {flexGrow: 1, maxWidth: '100%'},
  entry: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: space.sm,
  },
  count: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
