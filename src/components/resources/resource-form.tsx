import {useRef, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../contract/edits.ts';
import type {Entry} from '../../../contract/resources.ts';
import {useGo} from '../../navigation/go';
import {skip, useRead, useWrite} from '../../store/api';
import {useMayCall} from '../../store/session';
import {DraftAttachments} from '../files/draft-attachments';
import {useAttachmentDraft} from '../files/use-attachment-draft';
import {Form, useEndpointForm} from '../form';
import {Loaded} from '../loaded';
import {NotAuthorised} from '../not-authorised';
import {Screen} from '../screen';
import {SectionTitle} from '../text';
import {fieldsOf} from './field-list';
import {useRecordEdit} from './use-record-edit';
import {useWords, type ResourceView} from './view';

interface EditorProps {
  view: ResourceView;
  initial: FieldValues;
  /** The names of the fields to offer. */
  offered: string[];
  onSubmit: (values: FieldValues) => Promise<void>;
  children?: ReactNode;
}

function Editor({
  view,
  initial,
  offered,
  onSubmit,
  children,
}: EditorProps): ReactNode {
  const words = useWords();
  const form = useEndpointForm<FieldValues>(view.api.values, initial);
  const fields = fieldsOf(view, words).filter(({name}) =>
    offered.includes(name),
  );
  return (
    <Form form={form} onSubmit={onSubmit}>
      {fields.map(({name, label, Input}) => (
        <Input
          key={name}
          control={form.control}
          name={name}
          label={label}
          optional={view.api.fields[name]?.safeParse(null).success === true}
        />
      ))}
      {view.FormNote ? (
        <view.FormNote control={form.control} id={initial.id} />
      ) : null}
      {children}
    </Form>
  );
}

interface Props {
  view: ResourceView;
  id?: string;
  day: string;
  onCreated: (id: string) => void;
}

function NewRecord({view, day, onCreated}: Props): ReactNode {
  const {api} = view;
  const words = useWords();
  const draft = useAttachmentDraft();
  const [create] = useWrite(api.create);
  // If its files cannot be queued, saving again must not add a second record.
  const createdId = useRef<string>(undefined);
  const blanks = Object.entries(api.fields).map(([name, schema]) => [
    name,
    schema.safeParse(undefined).data ?? '',
  ]);
  const save = async (values: FieldValues): Promise<void> => {
    const id = (createdId.current ??= (await create(values)).id);
    if (api.files) {
      await draft.attachTo({owner_type: api.files.owner_type, owner_id: id});
    }
    onCreated(id);
  };
  if (!useMayCall(api.create)) {
    return <NotAuthorised />;
  }
  return (
    <Editor
      view={view}
      initial={{...Object.fromEntries(blanks), ...view.preset?.(words, day)}}
      offered={Object.keys(api.fields)}
      onSubmit={save}>
      {api.files ? (
        <>
          <SectionTitle title={words.t('resources.files')} />
          <DraftAttachments draft={draft} />
        </>
      ) : null}
    </Editor>
  );
}

function ExistingRecord({
  view,
  item,
}: Pick<Props, 'view'> & {item: Entry}): ReactNode {
  const go = useGo();
  const update = useRecordEdit(view);
  const [initial] = useState<Entry & FieldValues>(item);
  const save = async (values: FieldValues): Promise<void> => {
    await update({...changedFields(initial, values), id: item.id}, initial);
    go.back();
  };
  if (initial.may_edit.length === 0) {
    return <NotAuthorised />;
  }
  return (
    <Editor
      view={view}
      initial={initial}
      offered={initial.may_edit}
      onSubmit={save}
    />
  );
}

export function ResourceForm(props: Props): ReactNode {
  const {view, id} = props;
  const {t} = useTranslation();
  const read = useRead(view.api.get, id ? {id} : skip);
  return (
    <Screen title={t(`${view.texts}.${id ? 'singular' : 'add'}`)}>
      {id ? (
        <Loaded read={read}>
          {item => <ExistingRecord view={view} item={item} />}
        </Loaded>
      ) : (
        <NewRecord {...props} />
      )}
    </Screen>
  );
}
