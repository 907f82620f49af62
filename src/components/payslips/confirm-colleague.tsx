import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {payslipApi} from '../../../contract/payslips.ts';
import {useToast} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {FormDialog, MemberField, TextField, useEndpointForm} from '../form';
import {Muted} from '../text';

export function ConfirmColleague({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const [unseal] = useWrite(payslipApi.unseal);
  const form = useEndpointForm(payslipApi.unseal, {
    membership_id: '',
    code: '',
  });
  return (
    <FormDialog
      form={form}
      title={t('payslips.confirm.title')}
      submitLabel={t('payslips.confirm.submit')}
      onDismiss={onDismiss}
      onSubmit={async values => {
        await unseal(values);
        toast.show(t('payslips.confirm.done'));
      }}>
      <Muted variant="bodyMedium">{t('payslips.confirm.text')}</Muted>
      <MemberField
        control={form.control}
        name="membership_id"
        label={t('payslips.confirm.person')}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('payslips.confirm.code')}
        inputMode="numeric"
        autoComplete="off"
      />
    </FormDialog>
  );
}
