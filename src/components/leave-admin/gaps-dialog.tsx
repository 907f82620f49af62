import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {leaveRecordApi} from '../../../contract/leave-records.ts';
import {gapCauses} from '../../../contract/leave-service.ts';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useRead, useWrite} from '../../store/api';
import {layout} from '../../styles';
import {IconButton} from '../button';
import {
  ChipsField,
  DateField,
  FormDialog,
  TextField,
  useEndpointForm,
} from '../form';
import {Muted, Text} from '../text';
import type {HeldBalance} from './adjust-dialog';

function EnteredGaps({membership_id}: {membership_id: string}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const gaps = useRead(leaveRecordApi.gaps, {membership_id}).data?.items;
  const [send] = useWrite(leaveRecordApi.removeGap);
  const [remove] = useAction((id: string) => send({id}));
  return gaps?.map(({id, start, end, cause, reason}) => {
    const dates = `${format.date(start)} – ${format.date(end)}`;
    return (
      <View key={id} style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyMedium">{dates}</Text>
          <Muted>{`${t(`leaveAdmin.gaps.causes.${cause}`)} · ${reason}`}</Muted>
        </View>
        <IconButton
          icon="delete-outline"
          label={t('leaveAdmin.holidays.removeOne', {date: dates})}
          onPress={() => remove(id)}
        />
      </View>
    );
  });
}

interface Props {
  balance: HeldBalance;
  onDismiss: () => void;
}

/** The days that do not count towards a person's service. */
export function GapsDialog({balance, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [add] = useWrite(leaveRecordApi.addGap);
  const {membership_id, display_name: name} = balance;
  const form = useEndpointForm(leaveRecordApi.addGap, {
    membership_id,
    start: '',
    end: '',
    cause: 'absence',
    reason: '',
  });
  const {control} = form;
  return (
    <FormDialog
      form={form}
      title={t('leaveAdmin.gaps.title', {name})}
      onSubmit={values => add(values)}
      onDismiss={onDismiss}>
      <Muted variant="bodyMedium">{t('leaveAdmin.gaps.how')}</Muted>
      <EnteredGaps membership_id={membership_id} />
      <DateField control={control} name="start" label={t('leave.start')} />
      <DateField control={control} name="end" label={t('leave.end')} />
      <ChipsField
        control={control}
        name="cause"
        label={t('leaveAdmin.gaps.cause')}
        options={gapCauses.map(value => ({
          value,
          label: t(`leaveAdmin.gaps.causes.${value}`),
        }))}
      />
      <TextField control={control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}
