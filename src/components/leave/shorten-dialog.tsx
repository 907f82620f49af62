import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {leaveApi, type LeaveRequest} from '../../../contract/leave.ts';
import {useWrite} from '../../store/api';
import {FormDialog, TextField, useEndpointForm} from '../form';
import {Muted} from '../text';
import {SpanFields} from './span-fields';

interface Props {
  leave: LeaveRequest;
  onDismiss: () => void;
}

export function ShortenDialog({leave, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [shorten] = useWrite(leaveApi.shorten);
  const {id, start, end, half, from_noon} = leave;
  const form = useEndpointForm(leaveApi.shorten, {
    id,
    start,
    end,
    half,
    from_noon,
    reason: '',
  });
  return (
    <FormDialog
      form={form}
      title={t('leave.shorten.title')}
      submitLabel={t('leave.shorten.confirm')}
      onSubmit={values => shorten(values)}
      onDismiss={onDismiss}>
      <Muted variant="bodyMedium">{t('leave.shorten.message')}</Muted>
      <FormProvider {...form}>
        <SpanFields />
      </FormProvider>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={leave.health ? t('leave.healthReasonHint') : undefined}
      />
    </FormDialog>
  );
}
