import { limits } from '@waterops/domain';
import type { DenseAnswer, User } from '@waterops/domain';
import { call, put, race } from 'typed-redux-saga';
import { failureKind } from '../api/failure';
import type { FailureKind } from '../api/failure';
import { sleep } from '../state/effects';
import type { Saga } from '../state/effects';
import { pullWanted } from '../state/syncSlice';
import type { Services, Work } from '../state/types';
import { markSending, storedDeviceId } from './outbox';
import type { SendError } from './outbox';
import { settleBatch, spendAttempts } from './settle';
import type { BatchRow } from './settle';

// Far below the server's limit, so that a batch fits through a slow link in time.
const BATCH_CHARACTERS = 1_000_000;
// Most batches are answered sooner, and are spared a write and a flash on screen.
const SHOW_SENDING_AFTER_MS = 250;

/** Other failures say nothing about the items, and cost no attempt. */
const sendErrorOf: Partial<Record<FailureKind, SendError>> = {
  timeout: 'timeout',
  server: 'server',
  bad_request: 'server',
  not_found: 'server',
  too_large: 'too_large',
};

export interface Sender {
  services: Services;
  user: User;
  signal: AbortSignal;
  /** Halved when a batch proves too much, until the queue is empty. */
  batchItems: number;
  /** The latest point in the server's history that the device had seen before it read the outbox. */
  seen: string | null;
  /** Kept, as a read would wait behind those of the screen. */
  deviceId?: string | null;
}

/** As many from the front as can travel together. */
export function firstBatch(
  due: readonly BatchRow[],
  maxItems: number,
): BatchRow[] {
  let characters = 0;
  const end = due.findIndex(({ payload, late }, index) => {
    characters += payload.length;
    const fits = index < maxItems && characters <= BATCH_CHARACTERS;
    return index > 0 && (!fits || late !== due[0].late);
  });
  return due.slice(0, end < 0 ? undefined : end);
}

async function deliver(
  sender: Sender,
  batch: readonly BatchRow[],
): Promise<DenseAnswer | FailureKind> {
  const { services, signal, seen } = sender;
  const ownId = (sender.deviceId ??= await storedDeviceId.read(
    services.database,
  ));
  // The server takes one device's items as being in order. Late ones may not be, so
  // they go as from another device, and the time at which they were made decides.
  const deviceId = batch[0].late ? `${ownId}/${batch[0].seq}` : ownId;
  try {
    const envelope = { deviceId, seen };
    const answer = await services.api.sendItems(envelope, batch, signal);
    const answersEach = batch.every(
      ({ id }, index) => answer.results[index]?.id === id,
    );
    return answersEach ? answer : 'server';
  } catch (error) {
    return failureKind(error) ?? 'unreachable';
  }
}

/** `unanswered` if the server could not be asked, and `split` if it wants fewer at once. */
export function* sendBatch(
  sender: Sender,
  batch: readonly BatchRow[],
): Saga<'tried' | 'split' | 'unanswered'> {
  const { services, user } = sender;
  const ids = batch.map(row => row.id);
  const commit = (work: Work<void>): Promise<void> =>
    services.commitAs(user.id, work);
  const mark = (sending: boolean): Promise<void> =>
    commit(tx => markSending(tx, ids, sending));

  const delivery = deliver(sender, batch);
  const { quick } = yield* race({
    quick: call(() => delivery),
    slow: sleep(services, SHOW_SENDING_AFTER_MS),
  });
  if (!quick) {
    // Even if this fails, the next batch must wait for this one's answer.
    yield* call(() => mark(true).catch(() => undefined));
  }
  const outcome = quick ?? (yield* call(() => delivery));
  if (typeof outcome !== 'string') {
    yield* call(() =>
      commit(tx => settleBatch(tx, services, user, batch, outcome)),
    );
    return 'tried';
  }

  if (outcome === 'too_large' || outcome === 'timeout') {
    sender.batchItems = Math.ceil(batch.length / 2);
  } else if (outcome === 'history_lost') {
    yield* put(pullWanted());
  }
  const splits = outcome === 'too_large' && batch.length > 1;
  const error = splits ? undefined : sendErrorOf[outcome];
  if (error) {
    yield* call(() =>
      commit(tx => spendAttempts(tx, services, user, batch, error)),
    );
    return 'tried';
  }
  if (!quick || batch.some(row => row.state === 'sending')) {
    yield* call(mark, false);
  }
  return splits ? 'split' : 'unanswered';
}

/** Settles those that the server has judged though no answer ever got back. */
export async function settleJudged(
  { services, user, signal, seen }: Sender,
  rows: readonly BatchRow[],
): Promise<void> {
  const asked = new Map(
    rows.slice(0, limits.batchItems).map(row => [row.id, row]),
  );
  const question = { ids: [...asked.keys()], seen };
  const answer = await services.api.pastVerdicts(question, signal);
  const judged = answer.results.flatMap(({ id }) => asked.get(id) ?? []);
  if (judged.length > 0 && judged.length === answer.results.length) {
    await services.commitAs(user.id, tx =>
      settleBatch(tx, services, user, judged, answer),
    );
  }
}
