import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {Message} from '../../../contract/messages.ts';
import {Button} from '../../components/button';
import {EmptyState} from '../../components/empty-state';
import {NotLoaded} from '../../components/loaded';
import {SentBubble, UnsentBubble} from '../../components/messages/bubbles';
import {Composer} from '../../components/messages/composer';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {useAction} from '../../hooks/use-action';
import {useAppInFront} from '../../hooks/use-app-in-front';
import {type UnsentMessage, useThread} from '../../store/messages';
import {useDirectory} from '../../store/session';
import {space} from '../../styles';

type Line = Message | UnsentMessage;

function EarlierButton({load}: {load: () => unknown}): ReactNode {
  const {t} = useTranslation();
  const [run, busy] = useAction(load);
  return (
    <Button busy={busy} onPress={() => run()}>
      {t('messages.earlier')}
    </Button>
  );
}

export default function Thread({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const {nameOf, colleagues} = useDirectory();
  const [inFront, focused] = [useAppInFront(), useIsFocused()];
  const thread = useThread(id, inFront && focused);
  const list = useRef<FlatList<Line>>(null);
  const {error, loadEarlier} = thread;
  const name = nameOf(id);
  const lines = [...thread.unsent, ...thread.sent];
  const hasLeft = name !== '' && !colleagues.some(each => each.id === id);

  const footer = hasLeft ? (
    <Notice tone="neutral" text={t('messages.hasLeft', {name})} />
  ) : (
    <Composer
      threadId={id}
      onSent={() => list.current?.scrollToOffset({offset: 0})}
    />
  );
  const nothing =
    thread.loading || error ? (
      <NotLoaded error={error} refresh={thread.refresh} />
    ) : (
      <EmptyState
        icon="message-text-outline"
        title={t('messages.none')}
        hint={t('messages.private')}
      />
    );
  return (
    <Screen scroll={false} title={name || undefined} footer={name && footer}>
      {lines.length === 0 ? (
        nothing
      ) : (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={lines}
          keyExtractor={line => ('input' in line ? line.record : line.id)}
          renderItem={({item}) =>
            'input' in item ? (
              <UnsentBubble entry={item} />
            ) : (
              <SentBubble
                message={item}
                seen={item.position <= thread.seenUpTo}
              />
            )
          }
          ListFooterComponent={
            loadEarlier && <EarlierButton load={loadEarlier} />
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: space.sm, padding: space.lg}});
