export { enqueue } from './enqueue';
export type { Draft, Submission } from './enqueue';
export type { ItemState } from './outbox';
export { useQueueQuery, useRejectedItem } from './queue';
export type { Queue, QueueEntry, Rejection } from './queue';
export { MAX_ATTEMPTS } from './schedule';
export { selectConnection, selectOnline, syncNow } from '../state/syncSlice';
export type { Connection } from '../state/syncSlice';
export {
  acknowledgeRejections,
  asUser,
  discardItem,
  retryItems,
  submitItem,
} from './thunks';
export { useSubmit } from './useSubmit';
export type { Submitter } from './useSubmit';
