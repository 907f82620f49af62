import {type ReactNode, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import type * as z from 'zod';
import {changedFields} from '../../../../contract/edits.ts';
import {saying} from '../../../../contract/fields.ts';
import {
  type Activity,
  futureWork,
  hasContent,
  taskLogApi,
} from '../../../../contract/tasks-log.ts';
import type {Task} from '../../../../contract/tasks.ts';
import {useAppDispatch} from '../../../store';
import {useDirectory} from '../../../store/session';
import {correctActivity, logActivity} from '../../../store/tasks';
import {layout, space} from '../../../styles';
import {Button, IconButton} from '../../button';
import {AttachIcon} from '../../files/attach-buttons';
import {DraftFiles} from '../../files/draft-attachments';
import type {AttachmentDraft} from '../../files/use-attachment-draft';
import {
  Chip,
  type EndpointForm,
  DateField,
  TextField,
  useEndpointForm,
  useFormDraft,
  useLeaveGuard,
} from '../../form';
import {useConfirmDiscard} from '../../form/use-leave-guard';
import {Notice} from '../../notice';
import {useAction} from '../../../hooks/use-action';
import {useFormat} from '../../../hooks/use-format';
import {DurationField} from '../duration-field';
import {
  mentionsIn,
  MentionSuggestions,
  startMention,
} from '../following/mentions';
import {LongDayNotice} from '../long-day-notice';
import {CameraButton} from './camera-button';
import {useDeleteEntry} from './use-delete-entry';

const schema = taskLogApi.addActivity.input;

type Values = z.input<typeof schema>;

const quickMinutes = [15, 30, 45, 60];

function TimeSpent({form}: {form: EndpointForm<Values>}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {control} = form;
  const [minutes, worked_on] = useWatch({
    control,
    name: ['minutes', 'worked_on'],
  });
  const [dating, setDating] = useState(false);
  const [typing, setTyping] = useState(
    !!minutes && !quickMinutes.includes(minutes),
  );
  const choose = (value: number | null, other: boolean): void => {
    setTyping(other);
    form.setValue('minutes', value, {shouldDirty: true});
  };
  return (
    <>
      <View
        role="group"
        aria-label={t('tasks.log.quickTimes')}
        style={layout.wrap}>
        {quickMinutes.map(value => (
          <Chip
            key={value}
            role="radio"
            icon=""
            label={format.minutes(value)}
            checked={!typing && value === minutes}
            onPress={() =>
              choose(!typing && value === minutes ? null : value, false)
            }
          />
        ))}
        <Chip
          role="radio"
          icon=""
          label={t('tasks.log.otherTime')}
          checked={typing}
          onPress={() => choose(null, !typing)}
        />
        {dating || !worked_on ? null : (
          <Chip
            role="button"
            icon="calendar-blank-outline"
            label={format.day(worked_on)}
            spokenLabel={`${t('tasks.log.date')}: ${format.day(worked_on)}`}
            checked={false}
            onPress={() => setDating(true)}
          />
        )}
      </View>
      {typing ? (
        <DurationField control={control} name="minutes" autoFocus={!minutes} />
      ) : null}
      {dating ? (
        <DateField
          control={control}
          name="worked_on"
          label={t('tasks.log.date')}
        />
      ) : null}
    </>
  );
}

interface Props {
  task: Task;
  /** The entry to correct. Without one, a new entry is written. */
  activity?: Activity;
  draft: AttachmentDraft;
  /** Says where something new was added, if it was. */
  onClose: (addedTo?: 'log' | 'files') => void;
}

/** Text, time and photos, all within a thumb's reach above the keyboard. */
export function ActivityEditor(props: Props): ReactNode {
  const {task, activity, draft, onClose} = props;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useFormat().today();
  const {nameOf} = useDirectory();
  const deleteEntry = useDeleteEntry(task);
  const confirmDiscard = useConfirmDiscard();
  const {height} = useWindowDimensions();
  const initial = {
    body: activity?.body ?? '',
    minutes: activity?.minutes ?? null,
    worked_on: activity?.worked_on ?? today,
  };
  const form = useEndpointForm(
    schema.refine(
      ({worked_on = today}) => worked_on <= today,
      saying(futureWork, 'worked_on'),
    ),
    {task_id: task.id, ...initial, mention_ids: []},
  );
  useFormDraft(form);
  const typed = useWatch({control: form.control});
  const {isDirty, isSubmitting} = form.formState;
  const hasFiles = draft.files.length > 0;
  useLeaveGuard(hasFiles && !isDirty);
  // If a photo could not be kept, saving again must not log the time twice.
  const saved = useRef({id: activity?.id, fields: initial});

  const store = async (values: Values): Promise<void> => {
    const {body = '', minutes = null, worked_on = today} = schema.parse(values);
    const fields = {body, minutes, worked_on};
    const changes = changedFields(saved.current.fields, fields);
    let {id} = saved.current;
    if (!id) {
      const mention_ids = mentionsIn(values, nameOf);
      id = dispatch(logActivity(task, {...fields, mention_ids}));
    } else if (Object.keys(changes).length > 0) {
      dispatch(correctActivity(task, {id, ...saved.current.fields}, changes));
    }
    saved.current = {id, fields};
    await draft.attachTo({owner_type: 'activity', owner_id: id}, [task.id]);
    onClose(activity ? undefined : 'log');
  };
  const [save] = useAction(async () => {
    const {body, minutes} = form.getValues();
    if (hasFiles && !activity && !hasContent({body: body?.trim(), minutes})) {
      // A photo on its own belongs with the task's files.
      await draft.attachTo({owner_type: 'task', owner_id: task.id});
      onClose('files');
    } else {
      await form.submit(store);
    }
  });
  const abandon = (): void => {
    draft.files.forEach(draft.remove);
    onClose();
  };
  const cancel = async (): Promise<void> => {
    if ((!isDirty && !hasFiles) || (await confirmDiscard())) {
      abandon();
    }
  };

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{maxHeight: height * 0.4}}
        contentContainerStyle={styles.fields}>
        <DraftFiles draft={draft} />
        <TextField
          multiline
          control={form.control}
          name="body"
          label={t('tasks.log.body')}
          style={styles.body}
          right={
            activity ? undefined : (
              <TextInput.Icon
                icon="at"
                size={28}
                accessibilityLabel={t('following.mention')}
                onPress={() => startMention(form)}
              />
            )
          }
        />
        {activity ? null : <MentionSuggestions {...{task, form}} />}
        <TimeSpent form={form} />
        {form.refusal && !form.formState.errors.body ? (
          <Notice tone="danger" text={form.refusal} />
        ) : null}
      </ScrollView>
      <LongDayNotice
        date={typed.worked_on}
        minutes={typed.minutes}
        activityId={activity?.id}
      />
      <View style={layout.row}>
        {activity ? (
          <IconButton
            icon="delete-outline"
            label={t('tasks.log.delete.activity')}
            onPress={async () => (await deleteEntry(activity)) && abandon()}
          />
        ) : (
          <CameraButton onFiles={draft.add} />
        )}
        <AttachIcon onFiles={draft.add} />
        <View style={layout.fill} />
        <Button onPress={cancel}>{t('common.cancel')}</Button>
        <Button mode="contained" busy={isSubmitting} onPress={() => save()}>
          {t('common.save')}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding is room for the label that floats above the first field.
  fields: {gap: space.sm, paddingTop: space.sm},
  body: {minHeight: 72},
});
