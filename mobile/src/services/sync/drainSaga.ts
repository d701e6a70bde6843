import { limits } from '@waterops/domain';
import type { DenseAnswer, User } from '@waterops/domain';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  flush,
  put,
  race,
  take,
  takeEvery,
} from 'typed-redux-saga';
import { failureKind } from '../api/failure';
import type { FailureKind } from '../api/failure';
import { retryDelay, sleep } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services, Work } from '../state/types';
import {
  markSending,
  releaseWaiting,
  storedDeviceId,
  UNSETTLED,
} from './outbox';
import type { SendError } from './outbox';
import { scheduleOf } from './schedule';
import { settleBatch, spendAttempts } from './settle';
import type { BatchRow } from './settle';
import {
  foregrounded,
  itemQueued,
  itemsRetried,
  sendingChanged,
  serverRegained,
  syncNow,
  timerFired,
} from '../state/syncSlice';

// Far below the server's limit, so that a batch fits through a slow link in time.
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

const hurries = [foregrounded, syncNow];

interface Drain {
  services: Services;
  user: User;
  signal: AbortSignal;
  /** Halved when a batch proves too much, until the queue is empty. */
  batchItems: number;
  /** Whether the server has come back since the last attempt. */
  regained: boolean;
}

function firstBatch(due: readonly BatchRow[], maxItems: number): BatchRow[] {
  let characters = 0;
  return due.slice(0, maxItems).filter((row, index) => {
    characters += row.payload.length;
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
}

async function deliver(
  { services, signal }: Drain,
  batch: readonly BatchRow[],
): Promise<DenseAnswer | FailureKind> {
  const deviceId = await storedDeviceId.read(services.database);
  try {
    const answer = await services.api.sendItems(deviceId, batch, signal);
    const answersEach = batch.every(
      ({ id }, index) => answer.results[index]?.id === id,
    );
    return answersEach ? answer : 'server';
  } catch (error) {
    return failureKind(error) ?? 'unreachable';
  }
}

/** False if the server could not be asked, and nothing came of it. */
function* sendBatch(drain: Drain, batch: readonly BatchRow[]): Saga<boolean> {
  const { services, user } = drain;
  const ids = batch.map(row => row.id);
  const commit = (work: Work<void>): Promise<void> =>
    services.commitAs(user.id, work);
  const mark = (sending: boolean): Promise<void> =>
    commit(tx => markSending(tx, ids, sending));

  const delivery = deliver(drain, batch);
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
    return true;
  }

  if (outcome === 'too_large' || outcome === 'timeout') {
    drain.batchItems = Math.ceil(batch.length / 2);
  }
  const splits = outcome === 'too_large' && batch.length > 1;
  const error = splits ? undefined : sendErrorOf[outcome];
  if (error) {
    yield* call(() =>
      commit(tx => spendAttempts(tx, services, user, batch, error)),
    );
  } else if (!quick || batch.some(row => row.state === 'sending')) {
    yield* call(mark, false);
  }
  return splits || error !== undefined;
}

/** Sends all that is due. Gives the time until more is, or null if it was stopped short. */
function* sendDue(drain: Drain, hurried: boolean): Saga<number | null> {
  const { services, user } = drain;
  if (hurried || drain.regained) {
    drain.regained = false;
    yield* call(() =>
      services.commitAs(user.id, tx => releaseWaiting(tx, user.id)),
    );
  }
  while (true) {
    const rows = yield* call(() =>
      services.database.query<BatchRow>(
        `SELECT seq, id, kind, payload, subjectId, state, attempts, nextAttemptAt
          FROM outbox WHERE userId = ? AND ${UNSETTLED} ORDER BY seq`,
        [user.id],
      ),
    );
    if (rows.length === 0) {
      drain.batchItems = limits.batchItems;
    }
    const { due, waitMs } = scheduleOf(rows, services.serverClock.now());
    if (due.length === 0) {
      return waitMs;
    }
    yield* put(sendingChanged(true));
    if (!(yield* sendBatch(drain, firstBatch(due, drain.batchItems)))) {
      return null;
    }
    drain.regained = false;
  }
}

/** One batch at a time, in the order that the user acted. */
export function* drainOutbox(
  services: Services,
  user: User,
  signal: AbortSignal,
): Saga {
  const drain: Drain = {
    services,
    user,
    signal,
    batchItems: limits.batchItems,
    regained: false,
  };
  yield* takeEvery(serverRegained, () => {
    drain.regained = true;
  });
  const wakes = yield* actionChannel(
    [itemQueued, itemsRetried, timerFired, serverRegained, ...hurries],
    buffers.sliding(1),
  );
  const hurryings = yield* actionChannel(hurries, buffers.sliding(1));
  let failures = 0;
  while (true) {
    const hurried = (yield* flush(hurryings)).length > 0;
    let waitMs: number | null = null;
    try {
      waitMs = yield* sendDue(drain, hurried);
    } catch {
      // The disk failed, which is on screen already. The items are still queued.
    }
    yield* put(sendingChanged(false));
    failures = waitMs === null ? failures + 1 : 0;
    waitMs ??= retryDelay(services, failures);
    yield* waitMs === Infinity
      ? take(wakes)
      : race([take(wakes), sleep(services, waitMs)]);
  }
}
