import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  leaveBalanceApi,
  type LeaveBalance,
  type MemberBalances,
} from '../../../contract/leave-balances.ts';
import {useLanguage} from '../../context/language';
import {useWrite} from '../../store/api';
import {FormDialog, NumberField, TextField, useEndpointForm} from '../form';
import {useAmountText} from '../leave/use-amount-text';
import {Muted} from '../text';

export type HeldBalance = MemberBalances & LeaveBalance;

interface Props {
  balance: HeldBalance;
  onDismiss: () => void;
}

export function AdjustDialog({balance, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const amountText = useAmountText();
  const language = useLanguage();
  const [adjust] = useWrite(leaveBalanceApi.adjust);
  const {membership_id, leave_type_id, year} = balance;
  const form = useEndpointForm(leaveBalanceApi.adjust, {
    membership_id,
    leave_type_id,
    year,
    reason: '',
  });
  return (
    <FormDialog
      form={form}
      title={t('leaveAdmin.balances.adjustFor', {name: balance.display_name})}
      onSubmit={values => adjust(values)}
      onDismiss={onDismiss}>
      <Muted variant="bodyMedium">
        {t('leaveAdmin.balances.now', {
          type: balance.type_names[language],
          year,
          days: amountText(balance.remaining, balance.unit),
        })}
      </Muted>
      <NumberField
        signed
        control={form.control}
        name="days"
        label={t(`leaveAdmin.balances.${balance.unit}`)}
        hint={t('leaveAdmin.balances.daysHint')}
      />
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('leaveAdmin.balances.reasonHint')}
      />
    </FormDialog>
  );
}
