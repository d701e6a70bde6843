import type { SessionGrant } from '@waterops/domain';
import type { Clock } from '../clock';
import { ApiProblem } from '../problems';
import type { Store } from '../store/types';
import { passwordMatches } from './passwords';
import { startSignIn } from './signIns';
import { recordFailure, refuseIfThrottled } from './throttle';
import type { Attempt } from './throttle';
import { findAccount } from './users';

export async function logIn(
  store: Store,
  attempt: Attempt,
  password: string,
  clock: Clock,
): Promise<SessionGrant> {
  await refuseIfThrottled(store, attempt, clock());
  const checkedHash = (await findAccount(store, attempt.email))?.passwordHash;
  const matches = await passwordMatches(checkedHash, password);

  // Other guesses, or a new password, may have landed while the hash was checked.
  const grant = await store.write(async writer => {
    const now = clock();
    await refuseIfThrottled(writer, attempt, now);
    const account = await findAccount(writer, attempt.email);
    if (!matches || !account || account.passwordHash !== checkedHash) {
      return recordFailure(writer, attempt, now);
    }
    if (!account.user.active) {
      throw new ApiProblem('not_activated');
    }
    return startSignIn(writer, account.user, now, attempt.address);
  });
  if (!grant) {
    throw new ApiProblem('bad_credentials');
  }
  return grant;
}
