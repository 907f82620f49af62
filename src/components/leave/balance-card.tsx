import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LeaveBalance} from '../../../contract/leave-balances.ts';
import {useLanguage} from '../../context/language';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Card} from '../card';
import {Icon} from '../icon';
import {Muted, Text} from '../text';
import {useAmountText} from './use-amount-text';
import {useFormat} from '../../hooks/use-format';

interface Props {
  balance: LeaveBalance;
  onPress?: () => void;
}

export function BalanceCard({balance, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const amountText = useAmountText();
  const amount = (days: number): string => amountText(days, balance.unit);
  const language = useLanguage();
  const {colors, tones} = useAppTheme();
  const {entitled, remaining, advance, next_grant} = balance;
  const parts = [
    {name: 'remaining', backgroundColor: colors.primary},
    {name: 'pending', backgroundColor: tones.warning.text},
    {name: 'used', backgroundColor: colors.outline},
  ] as const;
  return (
    <Card
      title={`${balance.type_names[language]} ${balance.year}`}
      onPress={onPress}
      right={
        onPress && (
          <Icon source="chevron-right" size={22} color={colors.primary} />
        )
      }>
      <View style={styles.headline}>
        <Text variant="headlineMedium">{amount(remaining)}</Text>
        <Muted variant="bodyMedium">
          {t('leave.balance.leftOf', {entitled: format.number(entitled)})}
        </Muted>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({name}) => balance[name] > 0)
          .map(({name, backgroundColor}) => (
            <View
              key={name}
              style={[styles.part, {flex: balance[name], backgroundColor}]}
            />
          ))}
      </View>
      <View style={[layout.wrap, styles.legend]}>
        {parts.map(({name, backgroundColor}) => (
          <View key={name} style={styles.key}>
            <View style={[styles.dot, {backgroundColor}]} />
            <Muted>
              {t(`leave.balance.${name}`)} {format.number(balance[name])}
            </Muted>
          </View>
        ))}
      </View>
      {advance > 0 && (
        <Muted>{t('leave.balance.advance', {days: amount(advance)})}</Muted>
      )}
      {next_grant ? (
        <Muted>
          {t('leave.balance.nextGrant', {
            days: amount(next_grant.days),
            date: format.date(next_grant.date),
          })}
        </Muted>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  bar: {flexDirection: 'row', gap: 2},
  part: {height: 8, borderRadius: 4},
  legend: {columnGap: space.lg},
  key: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: 4},
});
