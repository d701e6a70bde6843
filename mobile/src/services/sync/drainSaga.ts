import { firstVocabulary, limits } from '@waterops/domain';
import type { SpokenVocabulary, User } from '@waterops/domain';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  flush,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';
import { retryDelay, sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import {
  foregrounded,
  itemQueued,
  itemsRetried,
  pullEnded,
  selectPosition,
  sendingChanged,
  serverRegained,
  syncNow,
  timerFired,
} from '../state/syncSlice';
import type { Services } from '../state/types';
import { UNSETTLED } from './outbox';
import { latestSeen } from './position';
import { scheduleOf, waitOf } from './schedule';
import { firstBatch, sendBatch, settleJudged } from './sendBatch';
import type { Sender } from './sendBatch';
import { awaitNewerServer, batchColumns } from './settle';
import type { BatchRow } from './settle';
import { itemsBeyond, storedVocabulary } from './vocabulary';

const hurries = [foregrounded, syncNow, itemsRetried];

export const hasPulled = (action: unknown): boolean =>
  pullEnded.match(action) && action.payload === 'succeeded';

interface Drain extends Sender {
  /** Whether the server has come back since the last attempt. */
  regained: boolean;
  /** Read again on each hurried round, as a change of vocabulary starts one. */
  vocabulary?: SpokenVocabulary | null;
}

function* unsettledRows(drain: Drain): Saga<BatchRow[]> {
  const { services, user } = drain;
  // Read first: if a reset puts older items in the outbox after this, the server refuses the batch.
  drain.seen = latestSeen(yield* select(selectPosition));
  return yield* call(() =>
    services.database.query<BatchRow>(
      `SELECT ${batchColumns} FROM outbox
        WHERE userId = ? AND ${UNSETTLED} ORDER BY seq`,
      [user.id],
    ),
  );
}

function withoutBackOff(row: BatchRow, now: number): BatchRow {
  return waitOf(row, now) > 0
    ? { ...row, nextAttemptAt: null, isEarly: true }
    : row;
}

/** Sends all that is due. Gives the time until more is, or null if it was stopped short. */
function* sendDue(drain: Drain, isHurried: boolean): Saga<number | null> {
  const { services, user } = drain;
  const tried = new Set<number>();
  if (isHurried) {
    drain.vocabulary = null;
  }
  while (true) {
    const stored = yield* unsettledRows(drain);
    const now = services.serverClock.now();
    const rows = stored.map(row =>
      isHurried && !tried.has(row.seq) ? withoutBackOff(row, now) : row,
    );
    if (rows.length === 0) {
      drain.batchItems = limits.batchItems;
    }
    const { due, waitMs } = scheduleOf(rows, now);
    if (due.length === 0) {
      return waitMs;
    }

    drain.vocabulary ??= yield* call(() =>
      storedVocabulary.read(services.database),
    );
    const beyond = itemsBeyond(drain.vocabulary ?? firstVocabulary, rows);
    const waiting = due.filter(row => beyond.has(row));
    if (waiting.length > 0) {
      yield* call(() =>
        services.commitAs(user.id, tx =>
          awaitNewerServer(tx, services, user, waiting),
        ),
      );
      waiting.forEach(row => tried.add(row.seq));
      continue;
    }

    yield* put(sendingChanged(true));
    const batch = firstBatch(due, drain.batchItems);
    const outcome = yield* sendBatch(drain, batch);
    if (outcome === 'unanswered') {
      return null;
    }
    if (outcome === 'tried') {
      batch.forEach(row => tried.add(row.seq));
    }
    drain.regained = false;
  }
}

function* askAboutTheRest(drain: Drain): Saga {
  const rows = (yield* unsettledRows(drain)).filter(
    row => row.lastError !== 'newer_server',
  );
  if (rows.length > 0) {
    yield* call(settleJudged, drain, rows);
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
    seen: null,
    regained: true,
  };
  yield* takeEvery(serverRegained, () => {
    drain.regained = true;
  });
  // Channels get an action in the order that they were opened, and these must have it before the loop wakes.
  const hurryings = yield* actionChannel(hurries, buffers.sliding(1));
  const pulls = yield* actionChannel(hasPulled, buffers.sliding(1));
  const wakes = yield* actionChannel(
    [itemQueued, timerFired, serverRegained, hasPulled, ...hurries],
    buffers.sliding(1),
  );
  let failures = 0;
  while (true) {
    const isHurried = (yield* flush(hurryings)).length > 0 || drain.regained;
    drain.regained = false;
    let waitMs: number | null = null;
    try {
      waitMs = yield* sendDue(drain, isHurried);
    } catch {
      // The disk failed, which is on screen already. The items are still queued.
    }
    yield* put(sendingChanged(false));
    failures = waitMs === null ? failures + 1 : 0;
    const dueAt =
      services.clock.uptime() + (waitMs ?? retryDelay(services, failures));
    if ((yield* flush(pulls)).length > 0) {
      yield* succeeds(() => askAboutTheRest(drain));
    }
    yield* dueAt === Infinity
      ? take(wakes)
      : race([take(wakes), sleep(services, dueAt - services.clock.uptime())]);
  }
}
