import { buffers } from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  put,
  race,
  select,
  take,
} from 'typed-redux-saga';
import { countSendablePhotos } from '../photos/records';
import { sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import { tablesChanged } from '../state/localApi';
import {
  selectUser,
  sessionEnded,
  sessionStarted,
} from '../state/sessionSlice';
import {
  networkAttached,
  pullEnded,
  queueCounted,
  selectAttached,
  selectConnection,
  syncNow,
} from '../state/syncSlice';
import type { EngineState, Services } from '../state/types';

/** Both platforms allow a background task about 30 seconds, start-up included. */
const TIME_ALLOWED_MS = 20_000;

function* untilAllIsSent({ database }: Services, userId: string): Saga {
  while ((yield* select(selectConnection)).queued > 0) {
    yield* take(queueCounted);
  }
  const changes = yield* actionChannel(tablesChanged, buffers.sliding(1));
  try {
    while ((yield* call(countSendablePhotos, database, userId)) > 0) {
      yield* take(changes);
    }
  } finally {
    changes.close();
  }
}

/** True if nothing is left to send. */
function* syncOnce(services: Services): Saga<boolean> {
  const { phase } = yield* select((state: EngineState) => state.session);
  if (phase === 'restoring') {
    yield* take([sessionStarted, sessionEnded]);
  }
  const user = yield* select(selectUser);
  if (!user) {
    return true;
  }
  // In the background, the platform's "no network" is often out of date.
  if (
    (yield* select(selectAttached)) ||
    (yield* succeeds(services.auth.health))
  ) {
    // Read again, because a second "attached" would cut short a send that has begun.
    const wake = (yield* select(selectAttached)) ? syncNow : networkAttached;
    yield* all([take(pullEnded), put(wake())]);
    yield* untilAllIsSent(services, user.id);
  }
  const { queued } = yield* select(selectConnection);
  return (
    queued + (yield* call(countSendablePhotos, services.database, user.id)) ===
    0
  );
}

/** Sends nothing itself: it wakes the engine's own loops and waits for them, so no item travels twice. */
export function* sendQueued(services: Services): Saga<boolean> {
  try {
    const { isDone, signedOut } = yield* race({
      isDone: call(syncOnce, services),
      signedOut: take(sessionEnded),
      outOfTime: sleep(services, TIME_ALLOWED_MS),
    });
    return Boolean(isDone || signedOut);
  } catch {
    return false;
  }
}
