import {chatChannel} from '../services/chat';
import {localFiles} from '../services/local-file';
import {watchConnection} from './connection/connection.effects';
import {followChat} from './messages/messages.effects';
import {startOutbox} from './outbox/outbox.effects';
import {openOutbox} from './outbox/outbox.storage';
import {startSession} from './session/session.effects';
import {store} from './store';
import {followOtherTabs} from './tables/tables.effects';

async function start(): Promise<void> {
  await openOutbox();
  followChat(store, chatChannel);
  startOutbox(store);
  watchConnection(store);
  await store.dispatch(startSession());
  // Only now can the drafts be read, whose files must stay.
  void localFiles.removeLeftovers();
  store.dispatch(followOtherTabs());
}

let started: Promise<void> | undefined;

/**
 * Restores the session from the device and sets the socket and the outbox
 * going. The app and any background task may both call it.
 */
export function startStore(): Promise<void> {
  started ??= start();
  return started;
}
