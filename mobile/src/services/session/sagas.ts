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
import { closeDrafts } from '../drafts/draftStore';
import { succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import { localApi, tablesChanged, tagTypes } from '../state/localApi';
import type { Services } from '../state/types';
import { countQueue } from '../sync/outbox';
import { refreshOverlay } from '../sync/overlay';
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
  selectEnding,
  selectUser,
  sessionEnded,
  sessionStarted,
  signInRefused,
} from '../state/sessionSlice';
import type { Ending } from '../state/sessionSlice';
import { knownAccessOf, storedSession } from '../state/storedSession';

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
    tx.execute([
      storedSession.write({ user, ending }),
      services.serverClock.save(),
    ]),
  );
  yield* put(sessionEnded({ user, ending }));
  yield* succeeds(() => noted);
}

/** The offline limit may have been passed only by a wrong clock, so its sign-in is kept. */
function keepsSignIn(ending: Ending | null): boolean {
  return ending === 'offline_too_long';
}

async function reopenIfClockIsRight(services: Services): Promise<boolean> {
  if (offlineMsLeft(services) <= 0) {
    return false;
  }
  return services.commit(async tx => {
    const session = await storedSession.read(tx);
    const tokens =
      session && services.credentials.settledTokensOf(session.user.id);
    if (!tokens || !keepsSignIn(session.ending)) {
      return false;
    }
    const { user } = session;
    const knownAccess = await knownAccessOf(tx, user);
    await tx.execute([storedSession.write({ user, ending: null })]);
    tx.publish(
      sessionStarted({ user, knownAccess, mapToken: tokens.mapToken }),
    );
    return true;
  });
}

function* restore(services: Services): Saga {
  const { database, credentials, serverClock } = services;
  const session = yield* call(() => storedSession.read(database));
  const position = yield* call(() => storedPosition.read(database));
  yield* call(() => serverClock.restore(database));
  const hasEnded = session?.ending && !keepsSignIn(session.ending);
  yield* call(() =>
    credentials.restore(hasEnded ? undefined : session?.user.id),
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
  if (
    keepsSignIn(session.ending) &&
    (yield* call(reopenIfClockIsRight, services))
  ) {
    return;
  }
  if (session.ending || !credentials.tokens) {
    yield* put(sessionEnded({ user, ending: session.ending ?? 'refused' }));
    return;
  }
  const ending = yield* checkOfflineLimit(services);
  if (ending) {
    yield* endSession(services, user, ending);
  } else {
    // A migration may have queued items that are not laid over yet.
    yield* succeeds(() => services.commit(tx => refreshOverlay(tx, user, [])));
    const knownAccess = yield* call(knownAccessOf, database, user);
    // Read again, since asking the server may have taken a while.
    const { tokens } = credentials;
    yield* put(
      tokens
        ? sessionStarted({ user, knownAccess, mapToken: tokens.mapToken })
        : sessionEnded({ user, ending: 'refused' }),
    );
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
      if (!keepsSignIn(action.payload.ending)) {
        yield* call(() => credentials.abandon());
      }
    } else {
      yield* put(tablesChanged([...tagTypes]));
      yield* succeeds(() => services.commit(tx => tx.execute([closeDrafts])));
    }
    yield* revoke();
  });
  yield* takeLeading([foregrounded, timerFired], function* () {
    if (keepsSignIn(yield* select(selectEnding))) {
      yield* succeeds(() => reopenIfClockIsRight(services));
    }
  });
  yield* takeLeading(
    [networkAttached, serverRegained, foregrounded, timerFired],
    revoke,
  );
}
