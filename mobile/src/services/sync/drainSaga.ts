import type { User } from '@waterops/domain';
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
import { retryDelay, sleep } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';
import { BATCH_ITEMS, sendInBatches } from './batches';
import type { Sender } from './batches';
import { releaseWaiting, UNSETTLED } from './outbox';
import { scheduleOf } from './schedule';
import type { BatchRow } from './settle';
import {
  foregrounded,
  itemQueued,
  itemsRetried,
  sendingChanged,
  serverRegained,
  syncNow,
  timerFired,
} from './slice';

const hurries = [foregrounded, syncNow];

interface Drain extends Sender {
  /** Whether the server has come back since the last attempt. */
  regained: boolean;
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
      drain.batchItems = BATCH_ITEMS;
    }
    const { due, waitMs } = scheduleOf(rows, services.serverClock.now());
    if (due.length === 0) {
      return waitMs;
    }
    yield* put(sendingChanged(true));
    if (!(yield* sendInBatches(drain, due))) {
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
    batchItems: BATCH_ITEMS,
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
