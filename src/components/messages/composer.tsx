import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';
import {TextInput} from 'react-native-paper';
import {maxMessageFiles, maxMessageLength} from '../../../contract/messages.ts';
import {newId} from '../../services/ids';
import {useAppDispatch} from '../../store';
import {enqueueMessage} from '../../store/messages';
import {useMembership} from '../../store/session';
import {layout, space, touchTarget} from '../../styles';
import {IconButton} from '../button';
import {AttachIcon} from '../files/attach-buttons';
import {DraftFiles} from '../files/draft-attachments';
import {useDraft} from '../../hooks/use-draft';
import {useAttachmentDraft} from '../files/use-attachment-draft';
import {useLeaveGuard} from '../form';
import {Notice} from '../notice';
import {useAction} from '../../hooks/use-action';

/** Only a browser's key events know of Shift. On a phone, Enter starts a line. */
function isSendKey({nativeEvent: key}: TextInputKeyPressEvent): boolean {
  return key.key === 'Enter' && 'shiftKey' in key && !key.shiftKey;
}

/** A browser's text area does not grow by itself. */
function linesFor(text: string): number | undefined {
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / 28), 0);
  return Platform.OS === 'web' ? Math.min(lines, 5) : undefined;
}

interface Props {
  threadId: string;
  onSent: () => void;
}

export function Composer({threadId, onSent}: Props): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const orgId = useMembership().org_id;
  const draft = useAttachmentDraft();
  const [text, setText] = useState('');
  useDraft('message', text || undefined, setText);
  const body = text.trim();
  const hasContent = body !== '' || draft.files.length > 0;
  const problem =
    (body.length > maxMessageLength &&
      t('messages.tooLong', {most: maxMessageLength})) ||
    (draft.files.length > maxMessageFiles &&
      t('messages.tooManyFiles', {most: maxMessageFiles}));
  const canSend = hasContent && !problem;
  useLeaveGuard(hasContent);

  const [send] = useAction(async () => {
    const id = newId();
    const owner = {owner_type: 'message', owner_id: id} as const;
    const attachmentIds = await draft.attachTo(owner);
    dispatch(enqueueMessage(orgId, {id, threadId, body, attachmentIds}));
    // Keeps what was typed while the files were being queued.
    setText(now => (now.startsWith(text) ? now.slice(text.length) : now));
    onSent();
  });

  return (
    <>
      {draft.files.length > 0 ? (
        <ScrollView style={styles.files} contentContainerStyle={layout.stack}>
          <DraftFiles draft={draft} />
        </ScrollView>
      ) : null}
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <View style={styles.line}>
        <AttachIcon onFiles={draft.add} />
        <TextInput
          mode="outlined"
          dense
          multiline
          numberOfLines={linesFor(text)}
          aria-label={t('messages.message')}
          placeholder={t('messages.message')}
          value={text}
          onChangeText={setText}
          onKeyPress={event => {
            if (isSendKey(event)) {
              event.preventDefault();
              void (canSend && send());
            }
          }}
          style={layout.fill}
          contentStyle={styles.input}
          outlineStyle={styles.outline}
        />
        <IconButton
          icon="send"
          mode="filled"
          label={t('common.send')}
          disabled={!canSend}
          onPress={() => send()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  files: {maxHeight: 180},
  line: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  input: {
    minHeight: touchTarget,
    maxHeight: 144,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  outline: {borderRadius: touchTarget / 2},
});
