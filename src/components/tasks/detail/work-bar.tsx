import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Activity} from '../../../../contract/tasks-log.ts';
import {type Task, workingStatuses} from '../../../../contract/tasks.ts';
import {useDraft} from '../../../hooks/use-draft';
import {layout} from '../../../styles';
import {Button} from '../../button';
import {useAttachmentDraft} from '../../files/use-attachment-draft';
import {useSetStatus} from '../use-set-status';
import {ActivityEditor} from './activity-editor';
import {CameraButton} from './camera-button';

/** A new entry of the log, or one that is being corrected. */
export type Writing = {activity?: Activity} | undefined;

interface Props {
  task: Task;
  writing: Writing;
  onWrite: (writing: Writing) => void;
  /** Lets the screen bring what was added into view. */
  onAdded: (to: 'log' | 'files') => void;
}

/** The buttons at the foot of a task: take a photo, log work and finish. */
export function WorkBar({task, writing, onWrite, onAdded}: Props): ReactNode {
  const {t} = useTranslation();
  const setStatus = useSetStatus();
  const draft = useAttachmentDraft();
  useDraft('writing', writing, onWrite);
  if (writing) {
    return (
      <ActivityEditor
        {...{task, draft}}
        activity={writing.activity}
        onClose={addedTo => {
          onWrite(undefined);
          if (addedTo) {
            onAdded(addedTo);
          }
        }}
      />
    );
  }
  return (
    <View style={layout.wrap}>
      <CameraButton
        onFiles={files => {
          draft.add(files);
          onWrite({});
        }}
      />
      {workingStatuses.includes(task.status) ? (
        <Button
          compact
          mode="outlined"
          style={styles.button}
          onPress={() => setStatus(task, 'done')}>
          {t('tasks.detail.finish')}
        </Button>
      ) : null}
      <Button
        compact
        mode="contained"
        style={styles.button}
        onPress={() => onWrite({})}>
        {t('tasks.log.add')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
