import type { SessionGrant } from '@waterops/domain';
import { failureKind } from '../api/failure';
import type { FailureKind, Mismatch } from '../api/failure';
import type { AppThunk, Services } from '../state/types';
import { publishQueue, removeItemsOf, storedDeviceId } from '../sync/outbox';
import { rebuildOverlay } from '../sync/overlay';
import {
  selectLastUser,
  sessionEnded,
  sessionStarted,
} from '../state/sessionSlice';
import { storedSession } from '../state/storedSession';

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

async function startSession(
  { credentials, commit, serverClock, newId }: Services,
  grant: SessionGrant,
): Promise<void> {
  const { user, mapToken } = grant;
  await credentials.adopt(grant);
  try {
    await commit(async tx => {
      await tx.execute([
        storedSession.write({ user, ending: null }),
        storedDeviceId.write((await storedDeviceId.read(tx)) ?? newId()),
        serverClock.save(),
      ]);
      await rebuildOverlay(tx, user);
      await publishQueue(tx, user.id);
      tx.publish(sessionStarted({ user, mapToken }));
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
      const grant = await services.auth.login(form.email, form.password);
      await startSession(services, grant);
      return { ok: true };
    } catch (error) {
      const kind = failureKind(error);
      return { ok: false, problem: kind ? problemOf[kind] : 'storage' };
    }
  };
}

/** Removes the user's queued items, so ask first. False if the device could not store it. */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { commit }) => {
    const user = selectLastUser(getState());
    return commit(async tx => {
      await tx.execute([storedSession.write(null)]);
      if (user) {
        await removeItemsOf(tx, user.id);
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
