import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {date} from '../../../contract/fields.ts';
import {
  leavingApi,
  leavesAtOnce,
  workKinds,
  type Leaving,
} from '../../../contract/leaving.ts';
import {memberApi, type Member} from '../../../contract/members.ts';
import {
  DateField,
  Form,
  SwitchField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {HandOverCard} from '../../components/people-admin/hand-over-card';
import {LeavingPreview} from '../../components/people-admin/leaving-preview';
import {Screen} from '../../components/screen';
import {useToast} from '../../context/feedback';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';

function LeavingForm({
  person,
  atFirst,
}: {
  person: Member;
  atFirst: Leaving;
}): ReactNode {
  const {id, display_name: name, active} = person;
  const {t} = useTranslation();
  const toast = useToast();
  const go = useGo();
  const today = useFormat().today();
  const [record] = useWrite(leavingApi.record);
  const form = useEndpointForm(leavingApi.record, {
    id,
    leaving_date: atFirst.leaving_date,
    at_once: false,
    takers: Object.fromEntries(
      workKinds.map(kind => [kind, atFirst.takers[kind] ?? null]),
    ),
  });
  const {control} = form;
  const [typed, at_once = false] = useWatch({
    control,
    name: ['leaving_date', 'at_once'],
  });
  const leaving_date = date.safeParse(typed).data ?? atFirst.leaving_date;
  const preview = useRead(leavingApi.preview, {id, leaving_date});
  const isImmediate = leavesAtOnce({leaving_date, at_once, active}, today);
  return (
    <Form
      form={form}
      submitLabel={t(person.leaving_date ? 'leaving.settle' : 'leaving.record')}
      disabled={preview.data?.leaving_date !== leaving_date}
      onSubmit={async values => {
        await record(values);
        toast.show(t('leaving.recorded', {name}));
        go.back();
      }}>
      <DateField
        control={control}
        name="leaving_date"
        label={t('leaving.lastDay')}
      />
      {active && leaving_date === today ? (
        <SwitchField
          control={control}
          name="at_once"
          label={t('leaving.atOnce')}
          hint={t('leaving.atOnceHint')}
        />
      ) : null}
      <Loaded read={preview}>
        {leaving => (
          <>
            <LeavingPreview leaving={leaving} />
            <HandOverCard
              form={form}
              leaverId={id}
              items={leaving.items}
              isImmediate={isImmediate}
            />
          </>
        )}
      </Loaded>
      {active && isImmediate ? (
        <Notice tone="warning" text={t('leaving.endsAccess', {name})} />
      ) : null}
      {!active && !isImmediate ? (
        <Notice tone="warning" text={t('leaving.regainsAccess', {name})} />
      ) : null}
    </Form>
  );
}

export default function LeavingScreen({
  id,
  leaving_date,
}: {
  id: string;
  leaving_date?: string;
}): ReactNode {
  const person = useRead(memberApi.get, {id});
  const preview = useRead(leavingApi.preview, {id, leaving_date});
  return (
    <Screen subtitle={person.data?.display_name}>
      <Loaded read={person}>
        {member => (
          <Loaded read={preview}>
            {atFirst => <LeavingForm person={member} atFirst={atFirst} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
