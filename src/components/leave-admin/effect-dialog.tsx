import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  BalanceChange,
  LeaveEffect,
  Standing,
} from '../../../contract/leave-effects.ts';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {space} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {useAmountText} from '../leave/use-amount-text';
import {Notice} from '../notice';
import {Muted, Text} from '../text';

const shownAtOnce = 50;

function Change({change}: {change: BalanceChange}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const amountText = useAmountText();
  const {display_name, type_names, unit, year, before, after} = change;
  const balance = ({remaining, advance}: Standing): string =>
    advance > 0
      ? `${amountText(remaining, unit)} (${t('leaveAdmin.balances.advanced', {days: amountText(advance, unit)})})`
      : amountText(remaining, unit);
  const next = after.next_grant;
  return (
    <View role="listitem">
      <Text variant="titleSmall">{display_name}</Text>
      <Text variant="bodyMedium">
        {`${type_names[language]} ${year}: ${balance(before)} → ${balance(after)}`}
      </Text>
      {next ? (
        <Muted>
          {t('leave.balance.nextGrant', {
            days: amountText(next.days, unit),
            date: format.date(next.date),
          })}
        </Muted>
      ) : null}
    </View>
  );
}

export interface Question {
  title?: string;
  /** What the change does besides altering balances. With it, the user is always asked. */
  warning?: (effect: LeaveEffect) => string | undefined;
  confirmLabel?: string;
}

interface Props extends Question {
  effect: LeaveEffect;
  answer: (yes: boolean) => void;
}

export function EffectDialog(props: Props): ReactNode {
  const {t} = useTranslation();
  const {effect, title, confirmLabel, answer} = props;
  const {changes, recounted} = effect;
  const [shown, setShown] = useState(shownAtOnce);
  const people = new Set(changes.map(change => change.membership_id)).size;
  const warning = props.warning?.(effect);
  const summary = [
    people > 0
      ? t('leaveAdmin.effect.people', {count: people})
      : t('leaveAdmin.effect.nobody'),
    recounted > 0 && t('leaveAdmin.effect.recounted', {count: recounted}),
  ];
  return (
    <Dialog
      title={title ?? t('leaveAdmin.effect.title')}
      onDismiss={() => answer(false)}
      actions={
        <>
          <Button onPress={() => answer(false)}>
            {t('leaveAdmin.effect.back')}
          </Button>
          <Button mode="contained" onPress={() => answer(true)}>
            {confirmLabel ?? t('leaveAdmin.effect.apply')}
          </Button>
        </>
      }>
      {warning ? <Notice tone="warning" text={warning} /> : null}
      <Text variant="bodyMedium">{summary.filter(Boolean).join(' ')}</Text>
      <View role="list" style={styles.list}>
        {changes.slice(0, shown).map((change, index) => (
          <Change key={index} change={change} />
        ))}
      </View>
      {changes.length > shown && (
        <Button onPress={() => setShown(shown * 2)}>
          {t('leaveAdmin.showMore')}
        </Button>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({list: {gap: space.md}});
