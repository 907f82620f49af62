import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {lineChanges, lineEvents} from '../../../../contract/tasks-checklist.ts';
import {
  type Deletion,
  editableFields,
  type TaskEdit,
} from '../../../../contract/tasks-log.ts';
import {useFormat} from '../../../hooks/use-format';
import {useDirectory} from '../../../store/session';
import {layout, space} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {Icon} from '../../icon';
import {Muted, Text} from '../../text';
import {useFieldText} from './use-field-text';

// The lines of the log that nobody wrote: what was changed, and what was deleted.

export const markSize = 32;

interface NoteProps {
  icon: string;
  lines: string[];
  authorId: string;
  at: string;
}

function Note({icon, lines, authorId, at}: NoteProps): ReactNode {
  const {colors} = useAppTheme();
  const format = useFormat();
  const {nameOf} = useDirectory();
  return (
    <View role="listitem" style={styles.note}>
      <View style={styles.mark}>
        <Icon source={icon} size={18} color={colors.onSurfaceVariant} />
      </View>
      <View style={layout.fill}>
        {lines.map((line, place) => (
          <Text key={place} variant="bodyMedium">
            {line}
          </Text>
        ))}
        <Muted>
          {nameOf(authorId)} · {format.dateTime(at)}
        </Muted>
      </View>
    </View>
  );
}

/** `edits` are one edit, or a run of one person's changes to the checklist, newest first. */
export function EditNote({
  edits,
}: {
  edits: [TaskEdit, ...TaskEdit[]];
}): ReactNode {
  const {t} = useTranslation();
  const textOf = useFieldText();
  const [edit] = edits;
  // "Repeat" puts the whole series into words.
  const fields = editableFields
    .filter(field => field in edit.to && !/^(repeat_|checklist)/.test(field))
    .map(field => {
      const [from, to] = [edit.from, edit.to].map(
        values => textOf(field, values) || t('common.none'),
      );
      if (field === 'description') {
        return t('tasks.log.rewritten');
      }
      return field === 'repeat' && from === to
        ? t('tasks.series.moved')
        : `${t(`tasks.fields.${field}`)}: ${from} → ${to}`;
    });
  const changes = [...edits]
    .reverse()
    .flatMap(({from, to}) => lineChanges(from.checklist, to.checklist));
  const ticks = lineEvents.flatMap(event => {
    const texts = changes.flatMap(change =>
      change.event === event ? change.line.text : [],
    );
    return texts.length > 0
      ? t(`tasks.checklist.${event}`, {lines: texts.join(', ')})
      : [];
  });
  const lines = [...fields, ...ticks];
  return (
    <Note
      icon={fields.length > 0 ? 'history' : 'format-list-checks'}
      lines={[
        ...(lines.length > 0 ? lines : [t('tasks.checklist.reordered')]),
        ...(edit.body ? [`“${edit.body}”`] : []),
      ]}
      authorId={edit.author_id}
      at={edit.created_at}
    />
  );
}

export function DeletionNote({deletion}: {deletion: Deletion}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {was, minutes, author_id, deleted_at} = deletion;
  const time = minutes ? ` (${format.minutes(minutes)})` : '';
  return (
    <Note
      icon="delete-outline"
      lines={[t(`tasks.log.deleted.${was}`) + time]}
      authorId={author_id}
      at={deleted_at}
    />
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md},
  mark: {width: markSize, alignItems: 'center', paddingTop: 2},
});
