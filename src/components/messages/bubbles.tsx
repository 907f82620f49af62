import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Message} from '../../../contract/messages.ts';
import {useAppDispatch} from '../../store';
import type {UnsentMessage} from '../../store/messages';
import {retry} from '../../store/outbox';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Button} from '../button';
import {AttachmentList} from '../files/attachment-list';
import {Icon} from '../icon';
import {PendingMark} from '../pending-mark';
import {Linked} from '../linked-text';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

interface Props extends Pick<Message, 'id' | 'body' | 'attachments'> {
  mine: boolean;
  at: string;
  hasFiles: boolean;
  mark?: ReactNode;
  children?: ReactNode;
}

function Bubble(props: Props): ReactNode {
  const {id, body, attachments, mine, at, hasFiles, mark, children} = props;
  const {colors} = useAppTheme();
  const format = useFormat();
  const fill = mine ? colors.surfaceVariant : colors.surface;
  return (
    <View
      style={[
        styles.bubble,
        mine ? styles.mine : styles.theirs,
        hasFiles && styles.roomy,
        {
          backgroundColor: fill,
          borderColor: mine ? fill : colors.outlineVariant,
        },
      ]}>
      {hasFiles ? (
        <AttachmentList
          strip
          owner={{owner_type: 'message', owner_id: id}}
          attachments={attachments}
          fetchedAt={0}
        />
      ) : null}
      {body ? (
        <Text selectable variant="bodyLarge">
          <Linked text={body} />
        </Text>
      ) : null}
      <View style={[layout.row, styles.mine]}>
        <Muted>{format.dateTime(at)}</Muted>
        {mark}
      </View>
      {children}
    </View>
  );
}

function ReadMark({seen}: {seen: boolean}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t(seen ? 'messages.seen' : 'messages.sent')}>
      <Icon
        source={seen ? 'check-all' : 'check'}
        size={16}
        color={seen ? colors.primary : colors.onSurfaceVariant}
      />
    </View>
  );
}

export function SentBubble({
  message,
  seen,
}: {
  message: Message;
  seen: boolean;
}): ReactNode {
  const mine = message.sender_id !== message.threadId;
  return (
    <Bubble
      {...message}
      mine={mine}
      at={message.created_at}
      hasFiles={message.attachments.length > 0}
      mark={mine && <ReadMark seen={seen} />}
    />
  );
}

export function UnsentBubble({entry}: {entry: UnsentMessage}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const {refusal} = entry;
  return (
    <Bubble
      mine
      id={entry.record}
      body={entry.text}
      at={entry.createdAt}
      attachments={[]}
      hasFiles={Boolean(entry.input.attachmentIds?.length)}
      mark={<PendingMark state={refusal ? 'failed' : 'pending'} />}>
      {refusal ? (
        <>
          <Text variant="bodySmall" style={{color: colors.error}}>
            {refusal.message}
          </Text>
          <Button icon="refresh" onPress={() => dispatch(retry(entry.id))}>
            {t('common.retry')}
          </Button>
        </>
      ) : null}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  roomy: {width: 320},
  mine: {alignSelf: 'flex-end'},
  theirs: {alignSelf: 'flex-start'},
});
