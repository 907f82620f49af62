import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type Activity,
  editableFields,
  type TaskEdit,
} from '../../../../contract/tasks-log.ts';
import {useOnline} from '../../../store/connection';
import {useDirectory, useMembership} from '../../../store/session';
import type {ShownEntry, TaskLog} from '../../../store/tasks';
import {cornerRadius, layout, space} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {Avatar} from '../../avatar';
import {Button, IconButton} from '../../button';
import {AttachmentList} from '../../files/attachment-list';
import {Icon} from '../../icon';
import {PendingMark} from '../../pending-mark';
import {StatusChip} from '../../status-chip';
import {Muted, SectionTitle, Text} from '../../text';
import {useFormat} from '../../../hooks/use-format';
import {useFieldText} from './use-field-text';

const markSize = 32;

function EditEntry({edit}: {edit: TaskEdit}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const textOf = useFieldText();
  const lines = editableFields
    .filter(field => field in edit.to)
    .map(field => {
      const [from, to] = [edit.from, edit.to].map(
        values => textOf(field, values) || t('common.none'),
      );
      return field === 'description'
        ? t('tasks.log.rewritten')
        : `${t(`tasks.fields.${field}`)}: ${from} → ${to}`;
    });
  return (
    <View role="listitem" style={styles.edit}>
      <View style={styles.mark}>
        <Icon source="history" size={18} color={colors.onSurfaceVariant} />
      </View>
      <View style={layout.fill}>
        <Text variant="bodyMedium">{lines.join('\n')}</Text>
        {edit.body ? <Text variant="bodyMedium">“{edit.body}”</Text> : null}
        <Muted>
          {nameOf(edit.author_id)} · {format.dateTime(edit.created_at)}
        </Muted>
      </View>
    </View>
  );
}

interface ActivityProps {
  activity: Activity & Pick<ShownEntry, 'sync'>;
  fetchedAt: number;
  /** Absent for someone who may only read the task. */
  onCorrect?: (activity: Activity) => void;
}

function ActivityEntry({
  activity,
  fetchedAt,
  onCorrect,
}: ActivityProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const format = useFormat();
  const {id, author_id, body, minutes, created_at, edited_at} = activity;
  const name = useDirectory().nameOf(author_id);
  const isMine = useMembership().id === author_id && onCorrect !== undefined;
  return (
    <View
      role="listitem"
      style={[styles.activity, {backgroundColor: colors.surfaceVariant}]}>
      <View style={styles.heading}>
        <Avatar name={name} size={markSize} />
        <View style={layout.fill}>
          <Text variant="titleSmall">{name}</Text>
          <Muted>
            {format.dateTime(created_at)}
            {edited_at ? ` · ${t('tasks.log.edited')}` : ''}
          </Muted>
        </View>
        <PendingMark state={activity.sync} />
        {minutes ? (
          <StatusChip
            tone="info"
            icon="timer-outline"
            label={format.minutes(minutes)}
          />
        ) : null}
        {isMine ? (
          <IconButton
            icon="pencil-outline"
            size={18}
            label={t('tasks.log.correct')}
            style={styles.correct}
            onPress={() => onCorrect(activity)}
          />
        ) : null}
      </View>
      {body ? (
        <Text selectable variant="bodyMedium">
          {body}
        </Text>
      ) : null}
      <AttachmentList
        strip
        owner={{owner_type: 'activity', owner_id: id}}
        access={isMine ? 'attach' : 'read'}
        attachments={activity.attachments}
        fetchedAt={fetchedAt}
      />
    </View>
  );
}

interface Props extends Pick<ActivityProps, 'onCorrect'> {
  log: TaskLog;
}

/** What was done and what was changed, newest first. */
export function TaskLogSection({log, onCorrect}: Props): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const {entries, fetchedAt, known, loadEarlier} = log;
  return (
    <>
      <SectionTitle title={t('tasks.log.title')} />
      {entries.length > 0 ? (
        <View
          role="list"
          aria-label={t('tasks.log.title')}
          style={layout.stack}>
          {entries.map(entry =>
            entry.kind === 'edit' ? (
              <EditEntry key={entry.id} edit={entry} />
            ) : (
              <ActivityEntry
                key={entry.id}
                activity={entry}
                {...{fetchedAt, onCorrect}}
              />
            ),
          )}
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
  edit: {flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md},
  mark: {width: markSize, alignItems: 'center', paddingTop: 2},
  activity: {gap: space.sm, padding: space.md, borderRadius: cornerRadius},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  correct: {margin: -space.sm, marginLeft: -space.xs},
});
