import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  baseFor,
  changedFields,
  type FieldValues,
} from '../../../contract/edits.ts';
import {messageApi} from '../../../contract/messages.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {taskApi} from '../../../contract/tasks.ts';
import {useAction} from '../../hooks/use-action';
import {useSettleClash} from '../../hooks/use-settle-clash';
import {useAppDispatch} from '../../store';
import {
  discard,
  entriesFor,
  type OutboxEntry,
  resend,
  retry,
} from '../../store/outbox';
import {useMembership} from '../../store/session';
import {useTasksById} from '../../store/tasks';
import {Button} from '../button';
import {useTaskValueText} from '../tasks/detail/use-field-text';
import {
  ActivityDialog,
  MessageDialog,
  NewTaskDialog,
  TaskEditDialog,
} from './entry-dialogs';

interface Props {
  entry: OutboxEntry;
}

const labels = {...taskApi.update.labels, ...taskLogApi.correctActivity.labels};

function CompareButton({
  entry,
  current,
}: Props & {current: FieldValues}): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settle = useSettleClash({labels}, useTaskValueText());
  const [compare] = useAction(async () => {
    const settled = await settle(entry.input as {base: FieldValues}, current);
    if (settled) {
      const wanted = baseFor(settled.base, settled);
      const hasChanges =
        Object.keys(changedFields(settled.base, wanted)).length > 0;
      dispatch(hasChanges ? resend(entry, settled) : discard(entry.id));
    }
  });
  return (
    <Button mode="contained" onPress={() => compare()}>
      {t('account.notSent.compare')}
    </Button>
  );
}

/** The dialog that edits this kind of entry, if a form can change anything in it. */
function useDialogFor(entry: OutboxEntry, onDismiss: () => void): ReactNode {
  const task = useTasksById().get(entry.record);
  const [created] = entriesFor([entry], taskApi.create);
  const [edit] = entriesFor([entry], taskApi.update);
  const [activity] = entriesFor([entry], taskLogApi.addActivity);
  const [message] = entriesFor([entry], messageApi.send);
  const isOnlyStatus = Object.keys(edit?.input ?? {}).every(name =>
    ['id', 'base', 'status'].includes(name),
  );
  return (
    (created && <NewTaskDialog entry={created} onDismiss={onDismiss} />) ??
    (activity && <ActivityDialog entry={activity} onDismiss={onDismiss} />) ??
    (message && <MessageDialog entry={message} onDismiss={onDismiss} />) ??
    (edit && task && !isOnlyStatus && (
      <TaskEditDialog entry={edit} task={task} onDismiss={onDismiss} />
    ))
  );
}

/** The ways to send an entry again: edited, with a clash settled, or as it is. */
export function ResendButtons({entry}: Props): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const dialog = useDialogFor(entry, () => setEditing(false));
  // The forms offer the people, projects and tasks of the open organisation.
  const isHere = useMembership().org_id === entry.orgId;
  const current = entry.refusal?.current;
  return (
    <>
      {dialog && isHere && entry.refusal ? (
        <Button onPress={() => setEditing(true)}>{t('common.edit')}</Button>
      ) : null}
      {current ? (
        <CompareButton entry={entry} current={current} />
      ) : (
        <Button mode="contained" onPress={() => dispatch(retry(entry.id))}>
          {t('common.retry')}
        </Button>
      )}
      {editing ? dialog : null}
    </>
  );
}
