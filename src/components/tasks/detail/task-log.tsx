import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  Activity,
  Signature,
  TaskEdit,
} from '../../../../contract/tasks-log.ts';
import {useFormat} from '../../../hooks/use-format';
import {useOnline} from '../../../store/connection';
import {useDirectory, useMembership} from '../../../store/session';
import type {ShownEntry, TaskLog} from '../../../store/tasks';
import {cornerRadius, layout, space} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {Avatar} from '../../avatar';
import {Button, IconButton} from '../../button';
import {AttachmentList} from '../../files/attachment-list';
import {PendingMark} from '../../pending-mark';
import {StatusChip} from '../../status-chip';
import {Linked} from '../../linked-text';
import {Muted, SectionTitle, Text} from '../../text';
import {MarkedEntry} from '../following/marked-entry';
import {DeletionNote, EditNote, markSize} from './log-notes';
import {SignatureImage} from './signature';

/** Both are absent for someone who may only read the task. */
interface Handlers {
  onCorrect?: (activity: Activity) => void;
  onDelete?: (signature: Signature) => void;
}

interface CardProps {
  entry: ShownEntry;
  note?: string;
  right: ReactNode;
  children: ReactNode;
}

function EntryCard({entry, note, right, children}: CardProps): ReactNode {
  const {colors} = useAppTheme();
  const format = useFormat();
  const name = useDirectory().nameOf(entry.author_id);
  return (
    <View
      role="listitem"
      style={[styles.card, {backgroundColor: colors.surfaceVariant}]}>
      <View style={layout.row}>
        <Avatar name={name} size={markSize} />
        <View style={layout.fill}>
          <Text variant="titleSmall">{name}</Text>
          <Muted>
            {format.dateTime(entry.created_at)}
            {note ? ` · ${note}` : ''}
          </Muted>
        </View>
        <PendingMark state={entry.sync} />
        {right}
      </View>
      {children}
    </View>
  );
}

function ActivityEntry({
  activity,
  fetchedAt,
  onCorrect,
}: Handlers & {activity: Activity; fetchedAt: number}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, author_id, body, minutes, created_at, worked_on} = activity;
  const isMine = useMembership().id === author_id && onCorrect !== undefined;
  const isLate = worked_on !== format.dateOf(created_at);
  const {nameOf} = useDirectory();
  const names = activity.mention_ids?.map(nameOf).join(', ');
  return (
    <EntryCard
      entry={activity}
      note={activity.edited_at ? t('tasks.log.edited') : undefined}
      right={
        isMine ? (
          <IconButton
            icon="pencil-outline"
            size={18}
            label={t('tasks.log.correct')}
            style={styles.action}
            onPress={() => onCorrect(activity)}
          />
        ) : null
      }>
      {minutes || isLate ? (
        <View style={layout.wrap}>
          {minutes ? (
            <StatusChip
              tone="info"
              icon="timer-outline"
              label={format.minutes(minutes)}
            />
          ) : null}
          {isLate ? (
            <Muted>
              {t('tasks.log.workedOn', {date: format.inline.day(worked_on)})}
            </Muted>
          ) : null}
        </View>
      ) : null}
      {body ? (
        <Text selectable variant="bodyMedium">
          <Linked text={body} />
        </Text>
      ) : null}
      {names ? <Muted>{t('following.mentioned', {names})}</Muted> : null}
      <AttachmentList
        strip
        owner={{owner_type: 'activity', owner_id: id}}
        access={isMine ? 'attach' : 'read'}
        attachments={activity.attachments}
        fetchedAt={fetchedAt}
      />
    </EntryCard>
  );
}

function SignatureEntry({
  signature,
  onDelete,
}: Handlers & {signature: Signature}): ReactNode {
  const {t} = useTranslation();
  const isMine = useMembership().id === signature.author_id;
  return (
    <EntryCard
      entry={signature}
      right={
        isMine && onDelete ? (
          <IconButton
            icon="delete-outline"
            size={18}
            label={t('tasks.log.delete.signature')}
            style={styles.action}
            onPress={() => onDelete(signature)}
          />
        ) : null
      }>
      <View style={styles.signature}>
        <SignatureImage drawing={signature.drawing} />
      </View>
      <Text selectable variant="bodyMedium">
        {t('tasks.signature.signedBy', {name: signature.signer_name})}
      </Text>
    </EntryCard>
  );
}

type Row = Exclude<ShownEntry, TaskEdit> | [TaskEdit, ...TaskEdit[]];

const isOnlyChecklist = ({to}: TaskEdit): boolean =>
  Object.keys(to).join() === 'checklist';

/** One person's ticks within an hour make one row, so that they do not bury the work. */
function rowsOf(entries: ShownEntry[]): Row[] {
  const rows: Row[] = [];
  for (const entry of entries) {
    const last = rows.at(-1);
    if (entry.kind !== 'edit') {
      rows.push(entry);
    } else if (
      Array.isArray(last) &&
      [last[0], entry].every(isOnlyChecklist) &&
      last[0].author_id === entry.author_id &&
      Date.parse(last[0].created_at) - Date.parse(entry.created_at) < 3_600_000
    ) {
      last.push(entry);
    } else {
      rows.push([entry]);
    }
  }
  return rows;
}

interface SectionProps extends Handlers {
  log: TaskLog;
  /** The entry that a notification was about. */
  markedId?: string;
  onMarked: (offset: number) => void;
}

/** What was done and what was changed, newest first. */
export function TaskLogSection({
  log,
  onCorrect,
  onDelete,
  markedId,
  onMarked,
}: SectionProps): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const {entries, fetchedAt, known, loadEarlier} = log;
  const draw = (row: Row): ReactNode => {
    if (Array.isArray(row)) {
      return <EditNote key={row[0].id} edits={row} />;
    }
    if (row.kind === 'deletion') {
      return <DeletionNote key={row.id} deletion={row} />;
    }
    return row.kind === 'signature' ? (
      <SignatureEntry key={row.id} signature={row} onDelete={onDelete} />
    ) : (
      <ActivityEntry key={row.id} activity={row} {...{fetchedAt, onCorrect}} />
    );
  };
  const drawOrMark = (row: Row): ReactNode =>
    [row].flat().some(({id}) => id === markedId) ? (
      <MarkedEntry key={markedId} onPlaced={onMarked}>
        {draw(row)}
      </MarkedEntry>
    ) : (
      draw(row)
    );
  return (
    <>
      <SectionTitle title={t('tasks.log.title')} />
      {entries.length > 0 ? (
        <View
          role="list"
          aria-label={t('tasks.log.title')}
          style={layout.stack}>
          {rowsOf(entries).map(drawOrMark)}
        </View>
      ) : null}
      {known && entries.length === 0 ? (
        <Muted>{t('tasks.log.empty')}</Muted>
      ) : null}
      {!known || (loadEarlier && !online) ? (
        <Muted>{t(online ? 'common.loading' : 'tasks.log.offline')}</Muted>
      ) : null}
      {loadEarlier && online ? (
        <Button busy={log.loadingEarlier} onPress={loadEarlier}>
          {t('tasks.log.earlier')}
        </Button>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.md, borderRadius: cornerRadius},
  action: {margin: -space.sm, marginLeft: -space.xs},
  signature: {maxWidth: 220},
});
