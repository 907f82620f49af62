import {useCallback, useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {yearOf} from '../../../contract/dates.ts';
import type {Colleague} from '../../../contract/members.ts';
import {
  minutesOf,
  newOvertime,
  overtimeApi,
  type OvertimeDetail,
} from '../../../contract/overtime.ts';
import {
  DateField,
  Form,
  MemberField,
  SwitchField,
  TextField,
  TimeField,
  useEndpointForm,
} from '../../components/form';
import {EnteredList} from '../../components/overtime/entered-list';
import {YearTotal} from '../../components/overtime/year-total';
import {Screen} from '../../components/screen';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useWrite} from '../../store/api';
import {useMembership, useViewer} from '../../store/session';

export default function OvertimeForm(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {id: me, roles} = useMembership();
  const viewer = useViewer();
  const isAdmin = roles.includes('admin');
  const mayEnterFor = useCallback(
    ({id}: Colleague) => isAdmin || id === me || viewer.leads(id),
    [isAdmin, me, viewer],
  );
  const [entered, setEntered] = useState<OvertimeDetail[]>();
  const [send] = useWrite(overtimeApi.createForSeveral);
  const form = useEndpointForm(overtimeApi.createForSeveral, {
    membership_ids: [me],
    date: format.today(),
    start: '',
    end: '',
    ends_next_day: false,
    reason: '',
  });
  const {control} = form;
  const {membership_ids = [], ...hours} = useWatch({control});
  const isOnlyMine = membership_ids.length === 1 && membership_ids[0] === me;
  // The hours are shown before a reason has been typed.
  const shift = newOvertime.safeParse({...hours, reason: '-'}).data;
  if (entered) {
    return (
      <Screen>
        <EnteredList entries={entered} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Form
        form={form}
        submitLabel={t('approvals.send')}
        onSubmit={async values => {
          const {items} = await send(values);
          if (items[0] && items.length === 1) {
            go.replace('OvertimeDetail', {id: items[0].id});
          } else {
            setEntered(items);
          }
        }}>
        {isAdmin || viewer.leadsAnyone() ? (
          <MemberField
            multiple
            control={control}
            name="membership_ids"
            label={t('overtime.who')}
            only={mayEnterFor}
          />
        ) : null}
        <DateField control={control} name="date" label={t('overtime.date')} />
        <TimeField control={control} name="start" label={t('overtime.start')} />
        <TimeField control={control} name="end" label={t('overtime.end')} />
        <SwitchField
          control={control}
          name="ends_next_day"
          label={t('overtime.endsNextDay')}
        />
        {shift && isOnlyMine ? (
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
