import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {eachDate} from '../../../contract/dates.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {leaveTypeApi, type LeaveType} from '../../../contract/leave-types.ts';
import {leaveApi, leaveForSomeone} from '../../../contract/leave.ts';
import type {Colleague} from '../../../contract/members.ts';
import {DraftAttachments} from '../../components/files/draft-attachments';
import {useAttachmentDraft} from '../../components/files/use-attachment-draft';
import {
  ChipsField,
  Form,
  MemberField,
  SelectField,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {CostCard} from '../../components/leave/cost-card';
import {HourFields, SpanFields} from '../../components/leave/span-fields';
import {usePreview} from '../../components/leave/use-preview';
import {useTypeRules} from '../../components/leave/use-type-rules';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useOnline} from '../../store/connection';
import {useMembership, useViewer} from '../../store/session';

type Draft = InputOf<typeof leaveApi.create>;

interface Props {
  /** An administrator files for someone else, or a manager reports them sick. */
  by?: 'admin' | 'manager';
}

/** Leaves out what was entered for a type of the other unit. */
function forUnit<Values extends Partial<Draft>>(
  values: Values,
  unit: LeaveType['unit'],
): Values {
  return unit === 'hours'
    ? {...values, half: null, from_noon: false, worked_dates: null}
    : {...values, from_time: null, to_time: null};
}

function Fields({by, types}: Props & {types: LeaveType[]}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const language = useLanguage();
  const online = useOnline();
  const format = useFormat();
  const me = useMembership().id;
  const viewer = useViewer();
  const mayFileFor = useCallback(
    ({id}: Colleague) => by === 'admin' || (id !== me && viewer.leads(id)),
    [by, me, viewer],
  );
  const rulesOf = useTypeRules();
  const documents = useAttachmentDraft();
  const [create] = useWrite(leaveApi.create);
  const schema = by ? leaveForSomeone : leaveApi.create.input;
  const form = useEndpointForm<Draft>(schema, {
    leave_type_id: types[0]?.id ?? '',
    start: by === 'manager' ? format.today() : '',
    end: by === 'manager' ? format.today() : '',
    half: null,
    from_noon: false,
    from_time: null,
    to_time: null,
    worked_dates: [],
    approved: false,
    note: '',
    address: '',
  });
  const {control, setValue} = form;
  const draft = useWatch({control});
  const type = types.find(({id}) => id === draft.leave_type_id);
  const unit = type?.unit ?? 'days';
  const lacksTimes = unit === 'hours' && !(draft.from_time && draft.to_time);
  const preview = usePreview(schema, lacksTimes ? {} : forUnit(draft, unit));
  const {start = '', end = '', membership_id} = draft;
  useEffect(() => setValue('worked_dates', []), [membership_id, setValue]);

  // The server's refusal speaks of what was sent, so any edit retires it.
  const [sent, setSent] = useState<typeof draft>();
  const isOutdated = sent && JSON.stringify(sent) !== JSON.stringify(draft);
  const refusal = isOutdated ? undefined : form.refusal;
  const problem =
    refusal || form.formState.isSubmitting
      ? undefined
      : preview?.problem?.message[language];

  const send = async (values: Draft): Promise<void> => {
    setSent(draft);
    const {id} = await create(forUnit(values, unit));
    await documents.attachTo({owner_type: 'leave', owner_id: id});
    go.replace('LeaveDetail', {id});
  };
  return (
    <Form
      form={{...form, refusal}}
      onSubmit={send}
      submitLabel={t(
        draft.approved
          ? 'leave.record.submit'
          : by === 'manager'
            ? 'leave.reportSick'
            : 'approvals.send',
      )}>
      {by ? (
        <MemberField
          control={control}
          name="membership_id"
          label={t('leave.person')}
          only={mayFileFor}
        />
      ) : null}
      <SelectField
        control={control}
        name="leave_type_id"
        label={t('leave.type')}
        hint={type?.limit === 'per_event' ? rulesOf(type) : undefined}
        options={types.map(({id, names}) => ({
          value: id,
          label: names[language],
        }))}
      />
      <FormProvider {...form}>
        {unit === 'hours' ? <HourFields /> : <SpanFields />}
      </FormProvider>
      {preview?.days_vary && start < end && (
        <ChipsField
          multiple
          control={control}
          name="worked_dates"
          label={t('leave.workedDates.label')}
          options={eachDate(start, end).map(value => ({
            value,
            label: format.day(value),
          }))}
        />
      )}
      {problem ? <Notice tone="danger" text={problem} /> : null}
      {preview ? <CostCard preview={preview} unit={unit} /> : null}
      {by !== 'manager' && (
        <>
          <TextField
            multiline
            control={control}
            name="note"
            label={t('leave.note')}
            hint={type?.health ? t('leave.document.yoursOnly') : undefined}
          />
          {type?.id === types[0]?.id && (
            <TextField
              control={control}
              name="address"
              label={t('leave.address')}
              hint={t('leave.addressHint')}
            />
          )}
          <Muted variant="labelLarge">
            {t(
              type?.needs_document
                ? 'leave.document.asked'
                : 'leave.document.optional',
            )}
          </Muted>
          <DraftAttachments draft={documents} />
        </>
      )}
      {by === 'admin' && (
        <SwitchField
          control={control}
          name="approved"
          label={t('leave.record.label')}
          hint={t('leave.record.hint')}
        />
      )}
      {online ? null : (
        <Notice tone="warning" text={t('leave.needsConnection')} />
      )}
    </Form>
  );
}

export default function LeaveForm({by}: Props): ReactNode {
  const {t} = useTranslation();
  const types = useRead(leaveTypeApi.list, {});
  return (
    <Screen title={by === 'manager' ? t('leave.reportSick') : undefined}>
      <Loaded read={types}>
        {({items}) => (
          <Fields
            by={by}
            types={items.filter(
              type => type.active && (by !== 'manager' || type.health),
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
