export {setTransport} from './outbox.delivery';
export {
  discard,
  enqueue,
  type QueuedWrite,
  retry,
  whenDelivered,
} from './outbox.effects';
export type {OutboxEntry} from './outbox.entry';
export {useDeliveredSince, useUnsent} from './outbox.hooks';
export {
  entriesFor,
  selectDeliveredSince,
  selectProgress,
  selectRefused,
  selectUnsent,
  selectWaiting,
} from './outbox.selectors';
