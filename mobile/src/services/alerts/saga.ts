import { buffers } from 'redux-saga';
import { actionChannel, flush, select, take } from 'typed-redux-saga';
import { succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import { selectUser } from '../state/sessionSlice';
import { cursorFellBehind } from '../state/syncSlice';
import type { Services } from '../state/types';
import { hasPulled } from '../sync/drainSaga';
import { reviewArrivals } from './review';

/** Looks for news at the start, and after each sync and live event. */
export function* raiseAlerts(services: Services): Saga {
  // Opened first, so that it has the action by the time the loop wakes.
  const pulls = yield* actionChannel(hasPulled, buffers.sliding(1));
  const arrivals = yield* actionChannel(
    [hasPulled, cursorFellBehind],
    buffers.sliding(1),
  );
  while (true) {
    const pulled = (yield* flush(pulls)).length > 0;
    // Read each time, as the role and zones can change.
    const user = yield* select(selectUser);
    if (user) {
      yield* succeeds(() =>
        services.commitAs(user.id, tx =>
          reviewArrivals(tx, user, services.serverClock.now(), pulled),
        ),
      );
    }
    yield* take(arrivals);
  }
}
