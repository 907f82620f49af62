import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Workload} from '../../../contract/projects.ts';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Avatar} from '../avatar';
import {Card} from '../card';
import {StatusChip} from '../status-chip';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

interface FigureProps {
  value: string | number;
  label: string;
  color?: string;
}

function Figure({value, label, color}: FigureProps): ReactNode {
  return (
    <View>
      <Text variant="titleMedium" style={color ? {color} : undefined}>
        {value}
      </Text>
      <Muted>{label}</Muted>
    </View>
  );
}

interface Props {
  person: Workload;
  /** How many open tasks the busiest person has. That many fill the bar. */
  most: number;
  onPress: () => void;
}

export function WorkloadCard({person, most, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors, tones} = useAppTheme();
  const {display_name, open, overdue, away_until} = person;
  const late = tones.danger.text;
  return (
    <Card
      title={display_name}
      left={<Avatar name={display_name} size={32} />}
      onPress={onPress}>
      {away_until ? (
        <StatusChip
          tone="warning"
          icon="beach"
          label={t('projects.awayUntil', {date: format.date(away_until)})}
        />
      ) : null}
      <View style={[layout.wrap, styles.figures]}>
        <Figure value={open} label={t('projects.open')} />
        <Figure
          value={overdue}
          label={t('projects.overdue')}
          color={overdue > 0 ? late : undefined}
        />
        <Figure
          value={person.awaiting_approval}
          label={t('projects.inApproval')}
        />
        <View style={styles.time}>
          <Figure
            value={format.minutes(person.minutes)}
            label={t('tasks.detail.timeLogged')}
          />
        </View>
      </View>
      <View style={[styles.track, {backgroundColor: colors.outlineVariant}]}>
        <View style={{flex: overdue / most, backgroundColor: late}} />
        <View
          style={{
            flex: (open - overdue) / most,
            backgroundColor: colors.primary,
          }}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {justifyContent: 'space-between', columnGap: space.md},
  // The same width on every card keeps the figures in columns.
  time: {minWidth: 100},
  track: {flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden'},
});
