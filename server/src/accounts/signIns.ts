import { randomBytes, randomUUID } from 'node:crypto';
import type { SessionGrant, User } from '@waterops/domain';
import { isoTime, MINUTE_MS } from '../clock';
import type { Clock } from '../clock';
import { digest } from '../digest';
import { ApiProblem } from '../problems';
import type { TokenRow } from '../store/tables';
import type { Store, Writer } from '../store/types';
import { findCaller } from './callers';
import { endSignIns } from './endSignIns';
import { recordAccountEvent } from './events';
import { forgetFailures } from './throttle';
import { requireUser } from './users';

const ACCESS_MS = 15 * MINUTE_MS;
const REFRESH_MS = 30 * 24 * 60 * MINUTE_MS;
const SECRET_LENGTH = 43;

const newSecret = (): string => randomBytes(32).toString('base64url');

/**
 * Every refresh token of a sign-in begins with the same secret, and the map
 * token is derived from it. A refresh can thus return the same map token,
 * although the server keeps only its hash.
 */
async function grantTokens(
  writer: Writer,
  user: User,
  signIn: { id: string; secret: string; generation: number },
  now: number,
): Promise<SessionGrant> {
  const grant: SessionGrant = {
    accessToken: newSecret(),
    refreshToken: signIn.secret + newSecret(),
    mapToken: digest(`map:${signIn.secret}`),
    user,
    serverTime: isoTime(now),
  };
  const { id: signInId, generation } = signIn;
  const row = (kind: TokenRow['kind'], expiresAt: number | null): TokenRow => ({
    hash: digest(grant[`${kind}Token`]),
    signInId,
    kind,
    generation,
    expiresAt,
  });
  await writer.insertRows('tokens', [
    row('access', now + ACCESS_MS),
    row('refresh', now + REFRESH_MS),
    ...(generation === 0 ? [row('map', null)] : []),
  ]);
  for (const table of ['signIns', 'tokens'] as const) {
    await writer.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  return grant;
}

/** Signs a user in without asking for anything: the caller has checked who they are. */
export async function startSignIn(
  writer: Writer,
  user: User,
  now: number,
  address = '',
): Promise<SessionGrant> {
  const id = randomUUID();
  await writer.insertRows('signIns', [
    { id, userId: user.id, usedGeneration: 0, expiresAt: now + REFRESH_MS },
  ]);
  await recordAccountEvent(writer, user.id, 'signed_in', now, address);
  const signIn = { id, secret: newSecret(), generation: 0 };
  return grantTokens(writer, user, signIn, now);
}

async function rotate(
  writer: Writer,
  refreshToken: string,
  now: number,
): Promise<SessionGrant | undefined> {
  const caller = await findCaller(writer, refreshToken, ['refresh'], now);
  if (!caller) {
    return undefined;
  }
  const { user, signInId, generation, usedGeneration } = caller;
  // The sign-in has gone on with another token, so two parties hold it.
  if (generation < usedGeneration) {
    await endSignIns(
      writer,
      { userId: user.id, only: signInId },
      'stale_token_presented',
      now,
    );
    return undefined;
  }
  if (!user.active) {
    throw new ApiProblem('not_activated');
  }
  await writer.db
    .updateTable('signIns')
    .set({ usedGeneration: generation, expiresAt: now + REFRESH_MS })
    .where('id', '=', signInId)
    .execute();
  // A repeated refresh gave this token twins. They are now as stale as the token that they replaced.
  await writer.db
    .updateTable('tokens')
    .set({ generation: generation - 1 })
    .where('signInId', '=', signInId)
    .where('kind', '=', 'refresh')
    .where('generation', '=', generation)
    .where('hash', '<>', digest(refreshToken))
    .execute();
  const secret = refreshToken.slice(0, SECRET_LENGTH);
  const next = { id: signInId, secret, generation: generation + 1 };
  return grantTokens(writer, user, next, now);
}

export async function refreshSignIn(
  store: Store,
  refreshToken: string,
  clock: Clock,
): Promise<SessionGrant> {
  // Looking first keeps strangers out of the queue for the write lock.
  const grant =
    (await findCaller(store, refreshToken, ['refresh'], clock())) &&
    (await store.write(writer => rotate(writer, refreshToken, clock())));
  if (!grant) {
    throw new ApiProblem('refused');
  }
  return grant;
}

export async function signOut(
  store: Store,
  refreshToken: string,
  now: number,
): Promise<void> {
  const caller = await findCaller(store, refreshToken, ['refresh'], now);
  if (caller) {
    const own = { userId: caller.user.id, only: caller.signInId };
    await store.write(writer => endSignIns(writer, own, 'signed_out', now));
  }
}

/** Returns how many sign-ins ended. */
export async function signOutEverywhere(
  writer: Writer,
  email: string,
  now = Date.now(),
): Promise<number> {
  const user = await requireUser(writer, email);
  return endSignIns(writer, { userId: user.id }, 'signed_out_everywhere', now);
}

/** Also lifts a lock-out, and ends the sign-ins that the old password opened. */
export async function replacePassword(
  writer: Writer,
  email: string,
  passwordHash: string,
  now = Date.now(),
  keptSignInId?: string,
): Promise<void> {
  const user = await requireUser(writer, email);
  await writer.db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', user.id)
    .execute();
  await forgetFailures(writer, user.email);
  await endSignIns(
    writer,
    { userId: user.id, except: keptSignInId },
    'password_changed',
    now,
  );
}
