import type { User } from '@waterops/domain';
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
import { retryDelay, sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';
import { storePage } from './pages';
import {
  cursorFellBehind,
  foregrounded,
  pullingChanged,
  pullWanted,
  selectPosition,
  syncNow,
  timerFired,
} from './slice';

const CATCH_UP_AFTER_MS = 5_000;

function* pullPages(services: Services, user: User, signal: AbortSignal): Saga {
  const { cursor, complete } = yield* select(selectPosition);
  if (!complete) {
    yield* put(pullingChanged(true));
  }
  let request = services.api.syncPage(cursor, signal);
  while (true) {
    const page = yield* call(() => request);
    if (page.hasMore) {
      // The next page travels while this one is stored. The pause lets the request leave.
      request = services.api.syncPage(page.cursor, signal);
      request.catch(() => undefined);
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
    yield* sleep(services, CATCH_UP_AFTER_MS);
    yield* put(pullWanted());
  });
  let failures = 0;
  while (true) {
    const pulled = yield* succeeds(() => pullPages(services, user, signal));
    yield* put(pullingChanged(false));
    failures = pulled ? 0 : failures + 1;
    yield* pulled
      ? take(wakes)
      : race([take(wakes), sleep(services, retryDelay(services, failures))]);
  }
}
