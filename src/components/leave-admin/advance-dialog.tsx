import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {useWrite} from '../../store/api';
import {FormDialog, NumberField, TextField, useEndpointForm} from '../form';
import {Muted} from '../text';
import type {HeldBalance} from './adjust-dialog';

interface Props {
  balance: HeldBalance;
  onDismiss: () => void;
}

export function AdvanceDialog({balance, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [allow] = useWrite(leaveBalanceApi.advance);
  const {membership_id, leave_type_id, display_name: name, unit} = balance;
  const form = useEndpointForm(leaveBalanceApi.advance, {
    membership_id,
    leave_type_id,
    reason: '',
  });
  return (
    <FormDialog
      form={form}
      title={t('leaveAdmin.advance.title', {name})}
      onSubmit={values => allow(values)}
      onDismiss={onDismiss}>
      <Muted variant="bodyMedium">{t('leaveAdmin.advance.how')}</Muted>
      <NumberField
        control={form.control}
        name="days"
        label={t(`leaveAdmin.balances.${unit}`)}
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
