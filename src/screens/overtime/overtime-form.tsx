import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {yearOf} from '../../../contract/dates.ts';
import {
  minutesOf,
  newOvertime,
  overtimeApi,
} from '../../../contract/overtime.ts';
import {
  DateField,
  Form,
  SwitchField,
  TextField,
  TimeField,
  useEndpointForm,
} from '../../components/form';
import {YearTotal} from '../../components/overtime/year-total';
import {Screen} from '../../components/screen';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useWrite} from '../../store/api';

export default function OvertimeForm(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [send] = useWrite(overtimeApi.create);
  const form = useEndpointForm(overtimeApi.create, {
    date: format.today(),
    start: '',
    end: '',
    ends_next_day: false,
    reason: '',
  });
  const {control} = form;
  // The hours are shown before a reason has been typed.
  const shift = newOvertime.safeParse({
    ...useWatch({control}),
    reason: '-',
  }).data;
  return (
    <Screen>
      <Form
        form={form}
        submitLabel={t('approvals.send')}
        onSubmit={async values =>
          go.replace('OvertimeDetail', {id: (await send(values)).id})
        }>
        <DateField control={control} name="date" label={t('overtime.date')} />
        <TimeField control={control} name="start" label={t('overtime.start')} />
        <TimeField control={control} name="end" label={t('overtime.end')} />
        <SwitchField
          control={control}
          name="ends_next_day"
          label={t('overtime.endsNextDay')}
        />
        {shift ? (
          <YearTotal year={yearOf(shift.date)} adding={minutesOf(shift)} />
        ) : null}
        <TextField
          control={control}
          name="reason"
          label={t('common.reason')}
          multiline
        />
      </Form>
    </Screen>
  );
}
