import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useConfirm} from '../../context/feedback';
import {useAppDispatch, useAppSelector} from '../../store';
import type {QueuedAttachment} from '../../store/attachments';
import {useOnline} from '../../store/connection';
import {discardWithMessageParts} from '../../store/messages';
import {problemOf, retry, selectProgress} from '../../store/outbox';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';
import {IconButton} from '../button';
import {PendingMark} from '../pending-mark';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {FileRow, previewSizes} from './file-row';
import {LocalImage} from './picture';

function Progress({entry: {id, file}}: {entry: QueuedAttachment}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useAppTheme();
  const online = useOnline();
  const progress = useAppSelector(state => selectProgress(state, id));
  const waiting = t(online ? 'files.queued' : 'files.waitingForSignal');
  const status =
    progress === undefined || !online
      ? waiting
      : t('files.uploading', {percent: Math.round(progress * 100)});
  return (
    <>
      <View style={layout.row}>
        <PendingMark state="pending" />
        <Muted style={layout.fill}>
          {format.bytes(file.size)} · {status}
        </Muted>
      </View>
      <View style={styles.bar}>
        <ProgressBar
          progress={progress ?? 0}
          aria-label={file.name}
          style={{backgroundColor: colors.outlineVariant}}
        />
      </View>
    </>
  );
}

function Problem({message}: {message: string}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={layout.row}>
      <PendingMark state="failed" />
      <Text
        role="alert"
        variant="bodySmall"
        style={[layout.fill, {color: colors.error}]}>
        {message}
      </Text>
    </View>
  );
}

interface Props {
  entry: QueuedAttachment;
  onOpen: () => void;
}

/** A file on its way to the server, or one that did not get there. */
export function QueuedRow({entry, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {file} = entry;
  const problem = problemOf(entry);
  const {name} = file;

  // A photo from the camera exists nowhere else.
  const cancel = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('files.cancel.title'),
      message: t('files.cancel.message', {name}),
      confirmLabel: t('files.cancel.confirm'),
      cancelLabel: t('files.cancel.keep'),
      danger: true,
    });
    if (isSure) {
      dispatch(discardWithMessageParts(entry));
    }
  };

  return (
    <>
      <FileRow
        name={name}
        preview={<LocalImage file={file} style={previewSizes.row} />}
        onPress={onOpen}
        right={
          <>
            {problem ? (
              <IconButton
                icon="refresh"
                label={t('files.retry', {name})}
                onPress={() => dispatch(retry(entry.id))}
              />
            ) : null}
            <IconButton
              icon="close"
              label={t('files.cancel.label', {name})}
              onPress={cancel}
            />
          </>
        }>
        {problem ? (
          <Muted>{t('common.sync.failed')}</Muted>
        ) : (
          <Progress entry={entry} />
        )}
      </FileRow>
      {problem ? <Problem message={problem} /> : null}
    </>
  );
}

// In the browser Paper's bar takes the whole height of its parent.
const styles = StyleSheet.create({
  bar: {height: 4, marginTop: 2, marginRight: 8},
});
