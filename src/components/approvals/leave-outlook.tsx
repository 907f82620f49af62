import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LeaveOutlook} from '../../../contract/approvals.ts';
import {useFormat} from '../../hooks/use-format';
import {useAppTheme} from '../../themes';
import {useAmountText} from '../leave/use-amount-text';
import {Text} from '../text';

/** The balance afterwards, and how many of the team are away then. */
export function LeaveOutlookLine({
  outlook,
}: {
  outlook: LeaveOutlook;
}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const format = useFormat();
  const amount = useAmountText();
  const {balance, team_away, event_excess} = outlook;
  const parts = [
    balance &&
      t('approvals.outlook.left', {amount: amount(balance.left, balance.unit)}),
    team_away > 0
      ? t('approvals.outlook.away', {count: team_away})
      : t('approvals.outlook.nobodyAway'),
    event_excess &&
      t('approvals.outlook.excess', {
        days: format.days(event_excess.days),
        limit: format.days(event_excess.limit),
      }),
  ];
  const color =
    team_away > 0 || event_excess
      ? tones.warning.text
      : colors.onSurfaceVariant;
  return (
    <Text variant="labelMedium" style={{color}}>
      {parts.filter(Boolean).join('\n')}
    </Text>
  );
}
