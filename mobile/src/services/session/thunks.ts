import type { Actor, SessionGrant } from '@waterops/domain';
import { failureKind } from '../api/failure';
import type { FailureKind, Mismatch } from '../api/failure';
import { removeUnsentPhotos } from '../photos/records';
import type { AppThunk, Services } from '../state/types';
import { publishQueue, removeItemsOf, storedDeviceId } from '../sync/outbox';
import { rebuildOverlay } from '../sync/overlay';
import {
  accessAcknowledged,
  selectLastUser,
  sessionEnded,
  sessionStarted,
} from '../state/sessionSlice';
import {
  knownAccessOf,
  storedKnownAccess,
  storedSession,
} from '../state/storedSession';

export type SignInProblem =
  | Mismatch
  | 'bad_credentials'
  | 'not_activated'
  | 'throttled'
  | 'no_connection'
  | 'server_fault'
  | 'storage';

export type SignInResult = { ok: true } | { ok: false; problem: SignInProblem };

const problemOf: Record<FailureKind, SignInProblem> = {
  unauthorised: 'bad_credentials',
  bad_request: 'bad_credentials',
  too_large: 'bad_credentials',
  not_activated: 'not_activated',
  throttled: 'throttled',
  unreachable: 'no_connection',
  timeout: 'server_fault',
  server: 'server_fault',
  forbidden: 'server_fault',
  not_found: 'server_fault',
  history_lost: 'server_fault',
  upgrade_app: 'upgrade_app',
  upgrade_server: 'upgrade_server',
};

function problemIn(error: unknown): SignInProblem {
  const kind = failureKind(error);
  return kind ? problemOf[kind] : 'storage';
}

async function startSession(
  { credentials, commit, serverClock, newId }: Services,
  grant: SessionGrant,
): Promise<void> {
  const { user, mapToken } = grant;
  try {
    await commit(async tx => {
      await tx.execute([
        storedSession.write({ user, ending: null }),
        storedDeviceId.write((await storedDeviceId.read(tx)) ?? newId()),
        serverClock.save(),
      ]);
      await rebuildOverlay(tx, user);
      await publishQueue(tx, user.id);
      const knownAccess = await knownAccessOf(tx, user);
      await tx.execute([storedKnownAccess.write(knownAccess)]);
      tx.publish(sessionStarted({ user, knownAccess, mapToken }));
    });
  } catch (error) {
    await credentials.abandon();
    throw error;
  }
}

export function signIn(form: {
  email: string;
  password: string;
}): AppThunk<Promise<SignInResult>> {
  return async (_dispatch, _getState, services) => {
    try {
      const grant = await services.credentials.logIn(form.email, form.password);
      await startSession(services, grant);
      return { ok: true };
    } catch (error) {
      return { ok: false, problem: problemIn(error) };
    }
  };
}

export function changePassword(
  current: string,
  next: string,
): AppThunk<Promise<'changed' | SignInProblem>> {
  return async (_dispatch, _getState, { auth, credentials }) => {
    try {
      const accessToken = await credentials.freshAccessToken();
      await auth.changePassword(accessToken, { current, next });
      return 'changed';
    } catch (error) {
      return failureKind(error) === 'not_found'
        ? 'upgrade_server'
        : problemIn(error);
    }
  };
}

/** The user has read of their new role or zones. */
export function acknowledgeAccess(access: Actor): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { commit }) => {
    dispatch(accessAcknowledged(access));
    // If it cannot be stored, they are told once more after a restart.
    await commit(tx => tx.execute([storedKnownAccess.write(access)])).catch(
      () => undefined,
    );
  };
}

/** Removes the user's queued items and unsent photos, so ask first. False if the device could not store it. */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { commit }) => {
    const user = selectLastUser(getState());
    return commit(async tx => {
      await tx.execute([
        storedSession.write(null),
        storedKnownAccess.write(null),
      ]);
      if (user) {
        await removeItemsOf(tx, user.id);
        await tx.execute(removeUnsentPhotos(user.id));
        await rebuildOverlay(tx, user);
        await publishQueue(tx, user.id);
      }
      tx.publish(sessionEnded({ user: null, ending: null }));
    }).then(
      () => true,
      () => false,
    );
  };
}
