import { passwordInput } from '@waterops/domain';
import type { SessionGrant, User } from '@waterops/domain';
import type { Clock } from '../clock';
import { ApiProblem } from '../problems';
import type { Store, Writer } from '../store/types';
import { usersOfSignIns } from './callers';
import { hashPassword, PASSWORD_RULE, passwordMatches } from './passwords';
import { replacePassword, startSignIn } from './signIns';
import { recordFailure, refuseIfThrottled } from './throttle';
import type { Attempt } from './throttle';
import { findAccount } from './users';

/** Does the work, in one transaction, for someone who knows the account's password. */
async function withPassword<Result>(
  store: Store,
  attempt: Attempt & { password: string },
  clock: Clock,
  work: (writer: Writer, user: User, now: number) => Promise<Result>,
): Promise<Result> {
  await refuseIfThrottled(store, attempt, clock());
  const checkedHash = (await findAccount(store, attempt.email))?.passwordHash;
  const matches = await passwordMatches(checkedHash, attempt.password);

  // Other guesses, or a new password, may have landed while the hash was checked.
  const done = await store.write(async writer => {
    const now = clock();
    await refuseIfThrottled(writer, attempt, now);
    const account = await findAccount(writer, attempt.email);
    if (!matches || !account || account.passwordHash !== checkedHash) {
      return recordFailure(writer, attempt, now);
    }
    if (!account.user.active) {
      throw new ApiProblem('not_activated');
    }
    return { result: await work(writer, account.user, now) };
  });
  if (!done) {
    throw new ApiProblem('bad_credentials');
  }
  return done.result;
}

export function logIn(
  store: Store,
  attempt: Attempt & { password: string },
  clock: Clock,
): Promise<SessionGrant> {
  return withPassword(store, attempt, clock, (writer, user, now) =>
    startSignIn(writer, user, now, attempt.address),
  );
}

/** A wrong current password counts as a failed sign-in, so a borrowed phone is no way to guess it. */
export async function changeOwnPassword(
  store: Store,
  attempt: Attempt & { password: string; next: string; signInId: string },
  clock: Clock,
): Promise<void> {
  const { email, next, signInId } = attempt;
  if (!passwordInput.safeParse(next).success) {
    throw new ApiProblem('bad_request', { message: PASSWORD_RULE });
  }
  await refuseIfThrottled(store, attempt, clock());
  const nextHash = await hashPassword(next);
  await withPassword(store, attempt, clock, async (writer, _, now) => {
    if ((await usersOfSignIns(writer, [signInId])).size === 0) {
      throw new ApiProblem('unauthorized');
    }
    await replacePassword(writer, email, nextHash, now, signInId);
  });
}
