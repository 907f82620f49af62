import {useRef, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ResourceTypes} from '../../../contract/resources.ts';
import {useGo} from '../../navigation/go';
import {skip, useRead, useWrite} from '../../store/api';
import {useMayCall} from '../../store/session';
import {EmptyState} from '../empty-state';
import {DraftAttachments} from '../files/draft-attachments';
import {useAttachmentDraft} from '../files/use-attachment-draft';
import {Form, useEndpointForm} from '../form';
import {Loaded} from '../loaded';
import {Screen} from '../screen';
import {SectionTitle} from '../text';
import {fieldsOf} from './field-list';
import {useWords, type ViewDeclaration} from './view';

interface EditorProps<T extends ResourceTypes> {
  view: ViewDeclaration<T>;
  initial: FieldValues;
  /** The names of the fields to offer. */
  offered: string[];
  onSubmit: (values: FieldValues) => Promise<void>;
  children?: ReactNode;
}

function Editor<T extends ResourceTypes>({
  view,
  initial,
  offered,
  onSubmit,
  children,
}: EditorProps<T>): ReactNode {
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
      {children}
    </Form>
  );
}

interface Props<T extends ResourceTypes> {
  view: ViewDeclaration<T>;
  id?: string;
  onCreated: (id: string) => void;
}

function NewRecord<T extends ResourceTypes>({
  view,
  onCreated,
}: Props<T>): ReactNode {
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
    return (
      <EmptyState
        icon="lock-outline"
        title={words.t('common.errors.notAuthorised')}
        hint={words.t('common.errors.notAuthorisedHint')}
      />
    );
  }
  return (
    <Editor
      view={view}
      initial={{...Object.fromEntries(blanks), ...view.preset?.(words)}}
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

function ExistingRecord<T extends ResourceTypes>({
  view,
  item,
}: Pick<Props<T>, 'view'> & {item: T['item']}): ReactNode {
  const go = useGo();
  const [update] = useWrite(view.api.update);
  const [initial] = useState<FieldValues>(item);
  // Only what was changed is sent, so that someone else's change survives.
  const save = async (values: FieldValues): Promise<void> => {
    const changed = Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initial[name]),
    );
    const changes = Object.fromEntries(changed) as Partial<T['values']>;
    await update({...changes, id: item.id});
    go.back();
  };
  return (
    <Editor
      view={view}
      initial={initial}
      offered={initial.may_edit}
      onSubmit={save}
    />
  );
}

export function ResourceForm<T extends ResourceTypes>(
  props: Props<T>,
): ReactNode {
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
