import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  collectiveLeaveApi,
  suitsCollectiveLeave,
  type Participant,
} from '../../../contract/collective-leave.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {leaveTypeApi, type LeaveType} from '../../../contract/leave-types.ts';
import {
  Chips,
  DateField,
  Form,
  MemberField,
  SelectField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {CollectivePreview} from '../../components/leave-admin/collective-preview';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {DepartmentField} from '../../components/workplace/workplace-fields';
import {useSiteOptions} from '../../components/workplace/workplace-options';
import {useToast} from '../../context/feedback';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';

type Draft = InputOf<typeof collectiveLeaveApi.book>;

const audiences = ['everyone', 'workplace', 'people'] as const;

function Fields({types}: {types: LeaveType[]}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const language = useLanguage();
  const sites = useSiteOptions();
  const [book] = useWrite(collectiveLeaveApi.book);
  const form = useEndpointForm(collectiveLeaveApi.book, {
    leave_type_id: types[0]?.id ?? '',
    start: '',
    end: '',
    note: '',
    everyone: true,
  });
  const {control, setValue} = form;
  const [audience, setAudience] =
    useState<(typeof audiences)[number]>('everyone');
  const choose = (next: typeof audience): void => {
    setAudience(next);
    setValue('everyone', next === 'everyone');
    setValue('department_id', undefined);
    setValue('site', undefined);
    setValue('membership_ids', next === 'people' ? [] : undefined);
  };

  // A preview holds only until the dates, the type or the people change.
  const asked = JSON.stringify({...useWatch({control}), note: ''});
  const [previewed, setPreviewed] = useState<{
    asked: string;
    people: Participant[];
  }>();
  const people = previewed?.asked === asked ? previewed.people : undefined;
  const count = people?.filter(({days}) => days > 0).length;

  const send = async (values: Draft): Promise<void> => {
    const reply = await book({...values, dry_run: !people});
    if (reply.id) {
      const booked = reply.people.filter(({days}) => days > 0);
      toast.show(t('collectiveLeave.done', {count: booked.length}));
      go.back();
    } else {
      setPreviewed({asked, people: reply.people});
    }
  };
  return (
    <Form
      form={form}
      onSubmit={send}
      disabled={count === 0}
      submitLabel={
        count
          ? t('collectiveLeave.book', {count})
          : t('collectiveLeave.preview')
      }>
      <SelectField
        control={control}
        name="leave_type_id"
        label={t('leave.type')}
        options={types.map(({id, names}) => ({
          value: id,
          label: names[language],
        }))}
      />
      <DateField control={control} name="start" label={t('leave.start')} />
      <DateField control={control} name="end" label={t('leave.end')} />
      <Chips
        label={t('collectiveLeave.who')}
        value={audience}
        onChange={next => next && choose(next)}
        options={audiences.map(value => ({
          value,
          label: t(`collectiveLeave.audiences.${value}`),
        }))}
      />
      {audience === 'workplace' && (
        <>
          <DepartmentField control={control} name="department_id" />
          <SelectField
            optional
            control={control}
            name="site"
            label={t('departments.fields.site')}
            options={sites}
          />
        </>
      )}
      {audience === 'people' && (
        <MemberField
          multiple
          control={control}
          name="membership_ids"
          label={t('collectiveLeave.people')}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('leave.note')}
        hint={t('collectiveLeave.noteHint')}
      />
      {people && <CollectivePreview people={people} />}
    </Form>
  );
}

export default function CollectiveLeaveForm(): ReactNode {
  const types = useRead(leaveTypeApi.list, {});
  return (
    <Screen>
      <Loaded read={types}>
        {({items}) => (
          <Fields
            types={items.filter(
              type => type.active && suitsCollectiveLeave(type),
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
