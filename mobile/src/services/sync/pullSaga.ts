import type { DensePage, User } from '@waterops/domain';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  race,
  select,
  take,
  takeLeading,
} from 'typed-redux-saga';
import { failureKind } from '../api/failure';
import { retryDelay, sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';
import { storePage } from './pages';
import { catchUpDelay } from './schedule';
import {
  cursorFellBehind,
  foregrounded,
  pullingChanged,
  pullWanted,
  selectPosition,
  selectSending,
  sendingChanged,
  syncNow,
  timerFired,
} from '../state/syncSlice';

const YIELD_TO_BATCH_MS = 500;
const FEWEST_ROWS = 250;
const USUAL_ROWS = 5_000;
const MOST_ROWS = 20_000;
const QUICK_PAGE_MS = 500;

interface Pull {
  services: Services;
  user: User;
  signal: AbortSignal;
  /** Larger pages share a commit. Smaller ones fit through a slow link in time. */
  pageRows: number;
}

function* pullPages(pull: Pull): Saga {
  const { services, user, signal } = pull;
  const requestPage = (cursor: string | null): Promise<DensePage> => {
    const request = services.api.syncPage(cursor, pull.pageRows, signal);
    request.catch(error => {
      if (failureKind(error) === 'timeout') {
        pull.pageRows = Math.max(Math.ceil(pull.pageRows / 4), FEWEST_ROWS);
      }
    });
    return request;
  };

  const { cursor, complete } = yield* select(selectPosition);
  if (!complete) {
    yield* put(pullingChanged(true));
  }
  let requestedAt = services.clock.uptime();
  let request = requestPage(cursor);
  while (true) {
    const page = yield* call(() => request);
    if (page.hasMore) {
      if (services.clock.uptime() - requestedAt < QUICK_PAGE_MS) {
        pull.pageRows = Math.min(pull.pageRows * 2, MOST_ROWS);
      }
      // The next page travels while this one is stored. The pause lets the request leave.
      requestedAt = services.clock.uptime();
      request = requestPage(page.cursor);
      yield* put(pullingChanged(true));
      yield* sleep(services, 0);
    }
    yield* call(() =>
      services.commitAs(user.id, tx => storePage(tx, services, page)),
    );
    if (!page.hasMore) {
      return;
    }
  }
}

/** One sync at a time: any number of reasons that arise during one lead to one more. */
export function* pullChanges(
  services: Services,
  user: User,
  signal: AbortSignal,
): Saga {
  const wakes = yield* actionChannel(
    [pullWanted, timerFired, foregrounded, syncNow],
    buffers.sliding(1),
  );
  yield* takeLeading(cursorFellBehind, function* () {
    yield* sleep(services, catchUpDelay(services.random()));
    yield* put(pullWanted());
  });
  const pull = { services, user, signal, pageRows: USUAL_ROWS };
  let failures = 0;
  while (true) {
    if (yield* select(selectSending)) {
      // Its answer brings the same rows, and is cheaper to store first.
      yield* race([take(sendingChanged), sleep(services, YIELD_TO_BATCH_MS)]);
    }
    const pulled = yield* succeeds(() => pullPages(pull));
    yield* put(pullingChanged(false));
    failures = pulled ? 0 : failures + 1;
    yield* pulled
      ? take(wakes)
      : race([take(wakes), sleep(services, retryDelay(services, failures))]);
  }
}
