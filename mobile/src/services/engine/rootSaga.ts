import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import {
  all,
  call,
  fork,
  put,
  select,
  take,
  takeLatest,
} from 'typed-redux-saga';
import { raiseAlerts } from '../alerts/saga';
import { uploadPhotos } from '../photos/uploadSaga';
import {
  keepOfflineLimit,
  restoreSession,
  tendSignIns,
} from '../session/sagas';
import {
  selectUser,
  sessionEnded,
  sessionStarted,
} from '../state/sessionSlice';
import { drainOutbox } from '../sync/drainSaga';
import { stayLive } from '../sync/liveSaga';
import { forgetOldItems } from '../sync/keptItems';
import { unmarkSending } from '../sync/outbox';
import { pullChanges } from '../sync/pullSaga';
import {
  foregrounded,
  itemQueued,
  itemsRetried,
  networkAttached,
  networkDetached,
  selectAttached,
  syncNow,
  timerFired,
} from '../state/syncSlice';
import { sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';

const TIMER_MS = 60_000;

function* relayPlatform({ connectivity, foreground }: Services): Saga {
  const events = eventChannel<UnknownAction>(emit => {
    const subscriptions = [
      connectivity.subscribe(attached =>
        emit(attached ? networkAttached() : networkDetached()),
      ),
      foreground.subscribe(() => emit(foregrounded())),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, buffers.expanding());
  try {
    while (true) {
      const event = yield* take(events);
      const known = (yield* select(selectAttached))
        ? networkAttached
        : networkDetached;
      if (event.type !== known.type) {
        yield* put(event);
      }
    }
  } finally {
    events.close();
  }
}

function* runTimer(services: Services): Saga {
  while (true) {
    yield* sleep(services, TIMER_MS);
    yield* put(timerFired());
  }
}

/** The platform's "no network" can be stale, above all after the app was in the background. */
function* doubtDetachment({ auth }: Services): Saga {
  do {
    yield* take([timerFired, foregrounded, syncNow, itemsRetried, itemQueued]);
  } while (!(yield* succeeds(auth.health)));
  yield* put(networkAttached());
}

/** Begun afresh for each user and each network, so nothing waits on a dead connection. */
function* work(services: Services): Saga {
  const user = yield* select(selectUser);
  if (!user) {
    return;
  }
  yield* fork(raiseAlerts, services);
  yield* fork(keepOfflineLimit, services, user.id);
  yield* succeeds(() =>
    services.commitAs(user.id, async tx => {
      await tx.execute([forgetOldItems(services)]);
      await unmarkSending(tx, user.id);
    }),
  );
  if (!(yield* select(selectAttached))) {
    return yield* doubtDetachment(services);
  }
  const calls = new AbortController();
  try {
    yield* all([
      call(drainOutbox, services, user, calls.signal),
      call(pullChanges, services, user, calls.signal),
      call(uploadPhotos, services, user),
      call(stayLive, services, user),
    ]);
  } finally {
    calls.abort();
  }
}

export function* rootSaga(services: Services): Saga {
  yield* fork(relayPlatform, services);
  yield* fork(runTimer, services);
  yield* fork(tendSignIns, services);
  yield* takeLatest(
    [sessionStarted, sessionEnded, networkAttached, networkDetached],
    () => work(services),
  );
  yield* call(restoreSession, services);
}
