import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Home} from '../../../contract/home.ts';
import type {LeaveBalance} from '../../../contract/leave-balances.ts';
import type {Absence} from '../../../contract/leave-calendar.ts';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useDirectory} from '../../store/session';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Row} from '../rows';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';
import {useAmountText} from '../leave/use-amount-text';
import {useFormat} from '../../hooks/use-format';
import {Panel, Section} from './section';

const awayNamed = 5;

function Balance({balance}: {balance: LeaveBalance}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const language = useLanguage();
  const format = useFormat();
  const amountText = useAmountText();
  const amount = (days: number): string => amountText(days, balance.unit);
  const go = useGo();
  const {type_names, remaining, pending, used, next_grant} = balance;
  const parts = [
    {flex: Math.max(0, remaining), backgroundColor: colors.primary},
    {flex: pending, backgroundColor: tones.warning.text},
    {flex: used},
  ];
  const details = [
    pending > 0 && t('home.leave.pending', {days: amount(pending)}),
    (used > 0 || !next_grant) && t('home.leave.used', {days: amount(used)}),
    next_grant &&
      t('leave.balance.nextGrant', {
        days: amount(next_grant.days),
        date: format.date(next_grant.date),
      }),
  ];
  return (
    <Touchable role="button" onPress={() => go.toTab('Leave')}>
      <View style={styles.balance}>
        <View style={[layout.wrap, styles.figures]}>
          <Text
            variant="titleMedium"
            style={[layout.shrink, {color: colors.primary}]}>
            {type_names[language]}
          </Text>
          <Text variant="titleLarge" style={[layout.shrink, styles.remaining]}>
            {t('home.leave.left', {days: amount(remaining)})}
          </Text>
        </View>
        <View style={[styles.bar, {backgroundColor: colors.outlineVariant}]}>
          {parts.map((part, place) => (
            <View key={place} style={part} />
          ))}
        </View>
        <Muted>{details.filter(Boolean).join(' · ')}</Muted>
      </View>
    </Touchable>
  );
}

function AwayRow({away}: {away: Absence[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {nameOf} = useDirectory();
  const lines = away.slice(0, awayNamed).map(({membership_id, end, half}) => {
    const name = nameOf(membership_id);
    return end === format.today()
      ? t(`home.leave.away.${half ?? 'lastDay'}`, {name})
      : t('home.leave.away.until', {name, date: format.inline.day(end)});
  });
  if (away.length > awayNamed) {
    lines.push(t('home.leave.away.more', {amount: away.length - awayNamed}));
  }
  return (
    <Row
      icon="account-group-outline"
      title={t(
        away.length > 0 ? 'home.leave.away.title' : 'home.leave.away.nobody',
      )}
      description={lines.join('\n')}
      onPress={() => go.to('TeamCalendar')}
    />
  );
}

export function LeaveSection({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const go = useGo();
  const {next_leave: leave, next_holiday: holiday} = home;
  const today = format.today();
  return (
    <Section
      title={t('home.leave.title')}
      link={{
        label: t('home.leave.request'),
        onPress: () => go.to('LeaveForm'),
      }}>
      <Panel>
        {home.leave_balances.map(balance => (
          <Balance key={balance.leave_type_id} balance={balance} />
        ))}
        {leave ? (
          <Row
            icon="beach"
            title={format.range(leave.start, leave.end)}
            description={[
              t(
                leave.start <= today && leave.status === 'approved'
                  ? 'home.leave.current'
                  : 'home.leave.next',
              ),
              format.days(leave.days),
              t(`approvals.status.${leave.status}`),
            ].join(' · ')}
            onPress={() => go.to('LeaveDetail', {id: leave.id})}
          />
        ) : null}
        {holiday ? (
          <Row
            icon="calendar-star-outline"
            title={holiday.names[language]}
            description={t(
              holiday.half_day
                ? 'home.leave.halfHoliday'
                : 'home.leave.holiday',
              {date: format.day(holiday.date)},
            )}
          />
        ) : null}
        {/* Data cached on an earlier day may list people whose leave has ended. */}
        <AwayRow away={home.away_today.filter(({end}) => end >= today)} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  balance: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  figures: {justifyContent: 'space-between'},
  remaining: {fontWeight: '700'},
  bar: {flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden'},
});
