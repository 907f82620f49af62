export {setTransport} from './outbox.delivery';
export {
  discard,
  enqueue,
  type QueuedWrite,
  resend,
  retry,
  whenDelivered,
} from './outbox.effects';
export {type OutboxEntry, problemOf} from './outbox.entry';
export {useDeliveredSince, useUnsent} from './outbox.hooks';
export {
  entriesFor,
  selectDeliveredSince,
  selectProgress,
  selectRefused,
  selectUnsent,
  selectWaiting,
} from './outbox.selectors';
