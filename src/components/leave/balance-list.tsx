import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  isProminent,
  type LeaveBalance,
} from '../../../contract/leave-balances.ts';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {layout} from '../../styles';
import {Row} from '../rows';
import {BalanceCard} from './balance-card';
import {useAmountText} from './use-amount-text';

/** A card for annual leave and each balance in use, and a line for any other. */
export function BalanceList({items}: {items: LeaveBalance[]}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const language = useLanguage();
  const amountText = useAmountText();
  return items.map((balance, place) => {
    const {leave_type_id, type_names, remaining, unit} = balance;
    const open = (): void => go.to('LeaveLedger', {leave_type_id});
    return isProminent(balance, place) ? (
      <BalanceCard key={leave_type_id} balance={balance} onPress={open} />
    ) : (
      <View key={leave_type_id} style={layout.bleed}>
        <Row
          title={type_names[language]}
          description={t('leave.balance.left', {
            days: amountText(remaining, unit),
          })}
          onPress={open}
        />
      </View>
    );
  });
}
