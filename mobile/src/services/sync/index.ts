export type { Draft, Submission } from './enqueue';
export type { ItemState } from './outbox';
export { useQueueQuery } from './queue';
export type { Queue, QueueEntry, Rejection } from './queue';
export { MAX_ATTEMPTS } from './schedule';
export { selectConnection, selectOnline, syncNow } from './slice';
export type { Connection } from './slice';
export {
  acknowledgeRejections,
  discardItem,
  retryItem,
  submitItem,
} from './thunks';
