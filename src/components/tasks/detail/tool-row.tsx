import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type Task, workingStatuses} from '../../../../contract/tasks.ts';
import {useToast} from '../../../context/feedback';
import type {LocalFile} from '../../../services/local-file';
import {useAppDispatch} from '../../../store';
import {enqueueAttachments} from '../../../store/attachments';
import {startTimer, useTimer} from '../../../store/tasks';
import {cornerRadius, layout} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {useDroppedFiles} from '../../files/use-dropped-files';
import {useFilePicker} from '../../files/use-file-picker';
import {Text} from '../../text';
import {Tool} from '../tool';
import {SignatureDialog} from './signature';

interface Props {
  task: Task;
  /** Lets the screen bring what was added into view. */
  onAdded: (to: 'log' | 'files') => void;
}

/** The timer, files and a signature, each one tap away. The browser also drops and pastes. */
export function ToolRow({task, onAdded}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const isTiming = useTimer() !== undefined;
  const [signing, setSigning] = useState(false);
  const owner = {owner_type: 'task', owner_id: task.id} as const;
  const {pick, take} = useFilePicker(
    (files: LocalFile[]) =>
      void dispatch(enqueueAttachments({owner, files})).then(
        () => onAdded('files'),
        showError,
      ),
  );
  const isDropTarget = useDroppedFiles(take, {});
  const source = (
    from: Parameters<typeof pick>[0],
    icon: string,
  ): ReactNode => (
    <Tool
      icon={icon}
      label={t(`files.sources.${from}`)}
      onPress={() => pick(from)}
    />
  );
  return (
    <View style={[styles.tools, {borderColor: colors.outlineVariant}]}>
      {workingStatuses.includes(task.status) ? (
        <Tool
          icon="timer-play-outline"
          label={t('tasks.timer.start')}
          disabled={isTiming}
          onPress={() => dispatch(startTimer(task))}
        />
      ) : null}
      {source('camera', 'camera-outline')}
      {source('gallery', 'image-multiple-outline')}
      {source('files', 'paperclip')}
      <Tool
        icon="draw"
        label={t('tasks.signature.title')}
        onPress={() => setSigning(true)}
      />
      {isDropTarget ? (
        <View
          style={[
            StyleSheet.absoluteFill,
            layout.centred,
            styles.drop,
            {backgroundColor: tones.info.fill},
          ]}>
          <Text variant="labelLarge" style={{color: tones.info.text}}>
            {t('files.drop')}
          </Text>
        </View>
      ) : null}
      {signing ? (
        <SignatureDialog
          task={task}
          onSigned={() => onAdded('log')}
          onDismiss={() => setSigning(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', borderWidth: 1, borderRadius: cornerRadius},
  drop: {borderRadius: cornerRadius, pointerEvents: 'none'},
});
