import type { DenseAnswer, User } from '@waterops/domain';
import { call, race } from 'typed-redux-saga';
import { failureKind } from '../api/failure';
import type { FailureKind } from '../api/failure';
import { sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services, Work } from '../state/types';
import { markSending, storedDeviceId } from './outbox';
import type { SendError } from './outbox';
import { settleBatch, spendAttempts } from './settle';
import type { BatchRow } from './settle';

// Both are far below the server's limits, so that a batch fits through a slow link in time.
export const BATCH_ITEMS = 250;
const BATCH_CHARACTERS = 1_000_000;
// Most batches are answered sooner, and are spared a write and a flash on screen.
const SHOW_SENDING_AFTER_MS = 250;

/** Other failures say nothing about the items, and cost no attempt. */
const sendErrorOf: Partial<Record<FailureKind, SendError>> = {
  timeout: 'timeout',
  server: 'server',
  bad_request: 'server',
  too_large: 'too_large',
};

export interface Sender {
  services: Services;
  user: User;
  signal: AbortSignal;
  /** Halved when a batch proves too much, until the queue is empty. */
  batchItems: number;
}

interface Delivery {
  batch: readonly BatchRow[];
  /** The items that are due after it. */
  rest: readonly BatchRow[];
  outcome: Promise<DenseAnswer | FailureKind>;
  showsAsSending: boolean;
}

function commit({ services, user }: Sender, work: Work<void>): Promise<void> {
  return services.commitAs(user.id, work);
}

function mark(
  sender: Sender,
  { batch }: Delivery,
  sending: boolean,
): Promise<void> {
  const ids = batch.map(row => row.id);
  return commit(sender, tx => markSending(tx, ids, sending));
}

function dispatchFirst(
  { services, signal, batchItems }: Sender,
  deviceId: string | null,
  due: readonly BatchRow[],
): Delivery {
  let characters = 0;
  const batch = due.slice(0, batchItems).filter((row, index) => {
    characters += row.payload.length;
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
  const outcome = services.api.sendItems(deviceId, batch, signal).then(
    answer =>
      batch.every(({ id }, index) => answer.results[index]?.id === id)
        ? answer
        : ('server' as const),
    error => failureKind(error) ?? 'unreachable',
  );
  return {
    batch,
    rest: due.slice(batch.length),
    outcome,
    showsAsSending: batch.some(row => row.state === 'sending'),
  };
}

function* outcomeOf(
  sender: Sender,
  delivery: Delivery,
): Saga<DenseAnswer | FailureKind> {
  const { quick } = yield* race({
    quick: call(() => delivery.outcome),
    slow: sleep(sender.services, SHOW_SENDING_AFTER_MS),
  });
  if (quick) {
    return quick;
  }
  delivery.showsAsSending = true;
  yield* succeeds(() => mark(sender, delivery, true));
  return yield* call(() => delivery.outcome);
}

function* noteFailure(
  sender: Sender,
  delivery: Delivery,
  failure: FailureKind,
): Saga<boolean> {
  const { services, user } = sender;
  const { batch } = delivery;
  if (failure === 'too_large' || failure === 'timeout') {
    sender.batchItems = Math.ceil(batch.length / 2);
  }
  const splits = failure === 'too_large' && batch.length > 1;
  const error = splits ? undefined : sendErrorOf[failure];
  if (error) {
    yield* call(() =>
      commit(sender, tx => spendAttempts(tx, services, user, batch, error)),
    );
  } else if (delivery.showsAsSending) {
    yield* call(mark, sender, delivery, false);
  }
  return splits || error !== undefined;
}

/**
 * Sends one batch at a time, until all have verdicts or an item has none and may
 * hold others back. False if the server could not be asked.
 */
export function* sendInBatches(
  sender: Sender,
  due: readonly BatchRow[],
): Saga<boolean> {
  const { services, user } = sender;
  const deviceId = yield* call(() => storedDeviceId.read(services.database));
  let next: Delivery | null = dispatchFirst(sender, deviceId, due);
  while (next) {
    const { batch, rest }: Delivery = next;
    const outcome: DenseAnswer | FailureKind = yield* outcomeOf(sender, next);
    if (typeof outcome === 'string') {
      return yield* noteFailure(sender, next, outcome);
    }
    next = null;
    if (
      rest.length > 0 &&
      outcome.results.every(({ status }) => status !== 'error')
    ) {
      // The next batch travels while this answer is stored. The pause lets it leave.
      next = dispatchFirst(sender, deviceId, rest);
      yield* sleep(services, 0);
    }
    const underWay = next?.outcome;
    try {
      yield* call(() =>
        commit(sender, tx => settleBatch(tx, services, user, batch, outcome)),
      );
    } catch (error) {
      // The retry must not overlap the batch that has already left.
      yield* call(async () => underWay);
      throw error;
    }
  }
  return true;
}
