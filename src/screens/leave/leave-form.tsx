import {useState, type ReactNode} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InputOf} from '../../../contract/endpoint.ts';
import {leaveTypeApi, type LeaveType} from '../../../contract/leave-types.ts';
import {leaveApi, leaveForSomeone} from '../../../contract/leave.ts';
import {DraftAttachments} from '../../components/files/draft-attachments';
import {useAttachmentDraft} from '../../components/files/use-attachment-draft';
import {
  Form,
  MemberField,
  SelectField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {CostCard} from '../../components/leave/cost-card';
import {SpanFields} from '../../components/leave/span-fields';
import {usePreview} from '../../components/leave/use-preview';
import {useTypeRules} from '../../components/leave/use-type-rules';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useOnline} from '../../store/connection';

type Draft = InputOf<typeof leaveApi.create>;

interface Props {
  /** An administrator files the request in someone else's name. */
  by?: 'admin';
}

function Fields({by, types}: Props & {types: LeaveType[]}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const language = useLanguage();
  const online = useOnline();
  const rulesOf = useTypeRules();
  const documents = useAttachmentDraft();
  const [create] = useWrite(leaveApi.create);
  const schema = by ? leaveForSomeone : leaveApi.create.input;
  const form = useEndpointForm<Draft>(schema, {
    leave_type_id: types[0]?.id ?? '',
    start: '',
    end: '',
    half: null,
    note: '',
    address: '',
  });
  const {control} = form;
  const draft = useWatch({control});
  const preview = usePreview(schema, draft);
  const type = types.find(({id}) => id === draft.leave_type_id);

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
    const {id} = await create(values);
    await documents.attachTo({owner_type: 'leave', owner_id: id});
    go.replace('LeaveDetail', {id});
  };
  return (
    <Form
      form={{...form, refusal}}
      onSubmit={send}
      submitLabel={t('approvals.send')}>
      {by ? (
        <MemberField
          control={control}
          name="membership_id"
          label={t('leave.person')}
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
        <SpanFields />
      </FormProvider>
      {problem ? <Notice tone="danger" text={problem} /> : null}
      {preview ? <CostCard preview={preview} /> : null}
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
      {online ? null : (
        <Notice tone="warning" text={t('leave.needsConnection')} />
      )}
    </Form>
  );
}

export default function LeaveForm({by}: Props): ReactNode {
  const types = useRead(leaveTypeApi.list, {});
  return (
    <Screen>
      <Loaded read={types}>
        {({items}) => (
          <Fields by={by} types={items.filter(type => type.active)} />
        )}
      </Loaded>
    </Screen>
  );
}
