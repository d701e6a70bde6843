import { limits } from '@waterops/domain';
import type { User } from '@waterops/domain';
import {
  call,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'typed-redux-saga';
import { succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import { localApi, tablesChanged, tagTypes } from '../state/localApi';
import type { Services } from '../state/types';
import { countQueue } from '../sync/outbox';
import { storedPosition } from '../sync/position';
import {
  foregrounded,
  networkAttached,
  positionChanged,
  queueCounted,
  selectAttached,
  serverRegained,
  storageChecked,
  timerFired,
} from '../state/syncSlice';
import {
  offlineLimitChecked,
  selectUser,
  sessionEnded,
  sessionStarted,
  signInRefused,
} from '../state/sessionSlice';
import type { Ending } from '../state/sessionSlice';
import { storedSession } from '../state/storedSession';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WARNING_HOURS = 24;

function offlineMsLeft({ serverClock }: Services): number {
  return limits.offlineSessionMs - serverClock.sinceContact();
}

/** Past the limit the server gets one chance to vouch, as after a holiday or a clock put right. */
function* checkOfflineLimit(services: Services): Saga<Ending | null> {
  if (offlineMsLeft(services) <= 0 && (yield* select(selectAttached))) {
    const { refusal } = yield* race({
      refusal: take(signInRefused),
      renewed: succeeds(() => services.credentials.renew()),
    });
    if (refusal) {
      return refusal.payload;
    }
  }
  return offlineMsLeft(services) > 0 ? null : 'offline_too_long';
}

function* endSession(services: Services, user: User, ending: Ending): Saga {
  // The screens close at once, whether or not the disk can take note of it.
  const noted = services.commit(tx =>
    tx.execute([storedSession.write({ user, ending })]),
  );
  yield* put(sessionEnded({ user, ending }));
  yield* succeeds(() => noted);
}

function* restore(services: Services): Saga {
  const { database, credentials, serverClock } = services;
  const session = yield* call(() => storedSession.read(database));
  const position = yield* call(() => storedPosition.read(database));
  yield* call(() => serverClock.restore(database));
  yield* call(() =>
    credentials.restore(session?.ending ? undefined : session?.user.id),
  );
  if (position) {
    yield* put(positionChanged(position));
  }
  if (!session) {
    yield* put(sessionEnded({ user: null, ending: null }));
    return;
  }
  const { user } = session;
  yield* put(queueCounted(yield* call(countQueue, database, user.id)));
  if (session.ending || !credentials.tokens) {
    yield* put(sessionEnded({ user, ending: session.ending ?? 'refused' }));
    return;
  }
  const ending = yield* checkOfflineLimit(services);
  if (ending) {
    yield* endSession(services, user, ending);
  } else {
    yield* put(sessionStarted({ user, mapToken: credentials.tokens.mapToken }));
  }
}

export function* restoreSession(services: Services): Saga {
  try {
    yield* restore(services);
  } catch (error) {
    services.crashReporter.record(error);
    yield* put(storageChecked(true));
    yield* put(sessionEnded({ user: null, ending: null }));
  }
}

export function* keepOfflineLimit(services: Services, userId: string): Saga {
  const { serverClock, commitAs } = services;
  while (true) {
    const ending = yield* checkOfflineLimit(services);
    if (ending) {
      yield* put(signInRefused(ending));
      return;
    }
    const hours = Math.ceil(offlineMsLeft(services) / HOUR_MS);
    yield* put(offlineLimitChecked(hours <= WARNING_HOURS ? hours : null));
    // In contact, each sync saves the clock.
    if (serverClock.sinceContact() > 2 * MINUTE_MS) {
      yield* succeeds(() =>
        commitAs(userId, tx => tx.execute([serverClock.save()])),
      );
    }
    yield* take([timerFired, foregrounded, serverRegained]);
  }
}

/** Does what follows from a session's start or end, and tells the server of ends that it missed. */
export function* tendSignIns(services: Services): Saga {
  const { credentials, crashReporter } = services;
  function* revoke(): Saga {
    if (yield* select(selectAttached)) {
      yield* succeeds(() => credentials.revokeAbandoned());
    }
  }
  yield* takeLeading(signInRefused, function* ({ payload: ending }) {
    const user = yield* select(selectUser);
    if (user) {
      yield* endSession(services, user, ending);
    }
  });
  yield* takeEvery([sessionStarted, sessionEnded], function* (action) {
    crashReporter.identify((yield* select(selectUser))?.id ?? null);
    if (sessionEnded.match(action)) {
      yield* put(localApi.util.resetApiState());
      yield* call(() => credentials.abandon());
    } else {
      yield* put(tablesChanged([...tagTypes]));
    }
    yield* revoke();
  });
  yield* takeLeading(
    [networkAttached, serverRegained, foregrounded, timerFired],
    revoke,
  );
}
