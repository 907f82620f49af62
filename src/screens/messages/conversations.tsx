import {type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Colleague} from '../../../contract/members.ts';
import {Avatar} from '../../components/avatar';
import {CountBadge} from '../../components/count-badge';
import {SelectDialog, useMemberOptions} from '../../components/form';
import {List} from '../../components/list';
import {PendingMark} from '../../components/pending-mark';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {type ConversationLine, useConversations} from '../../store/messages';
import {useDirectory, useMembership} from '../../store/session';
import {space} from '../../styles';

function ConversationRow({line}: {line: ConversationLine}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {id, last_at} = line;
  const name = useDirectory().nameOf(id);
  const text = line.preview || t('files.attachment');
  const date = format.dateOf(last_at);
  return (
    <Row
      title={name}
      description={
        line.last_sender_id === id ? text : t('messages.you', {text})
      }
      descriptionLines={1}
      left={<Avatar name={name} />}
      right={
        <View style={styles.marks}>
          <Muted>
            {date === format.today() ? format.time(last_at) : format.day(date)}
          </Muted>
          <View>
            <PendingMark state={line.state} />
            <CountBadge count={line.unread} />
          </View>
        </View>
      }
      onPress={() => go.to('Thread', {id})}
    />
  );
}

function RecipientDialog({onDismiss}: {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const me = useMembership().id;
  const isOther = useCallback(({id}: Colleague) => id !== me, [me]);
  return (
    <SelectDialog
      label={t('messages.new')}
      options={useMemberOptions(undefined, isOther)}
      value={null}
      onChange={(id: string | null) => id && go.to('Thread', {id})}
      onDismiss={onDismiss}
    />
  );
}

export default function Conversations(): ReactNode {
  const {t} = useTranslation();
  const {read, lines} = useConversations();
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen
      scroll={false}
      fab={{
        icon: 'pencil-outline',
        label: t('messages.new'),
        onPress: () => setChoosing(true),
      }}>
      <List
        rows
        items={lines}
        read={read}
        keyOf={line => line.id}
        renderItem={line => <ConversationRow line={line} />}
        empty={{
          icon: 'message-text-outline',
          title: t('messages.none'),
          hint: t('messages.noneHint'),
        }}
      />
      {choosing ? (
        <RecipientDialog onDismiss={() => setChoosing(false)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  marks: {alignItems: 'flex-end', gap: space.xs},
});
