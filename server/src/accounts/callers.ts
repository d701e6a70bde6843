import type { User } from '@waterops/domain';
import { digest } from '../digest';
import { ApiProblem } from '../problems';
import type { TokenRow } from '../store/tables';
import type { Reader } from '../store/types';
import { userColumns, userFromRow } from './users';

/** Who holds a token, as their account stands now. */
export interface Caller {
  user: User;
  signInId: string;
  /** When the token stops being good. */
  expiresAt: number;
  generation: number;
  usedGeneration: number;
}

export async function findCaller(
  { db }: Reader,
  token: string,
  kinds: readonly TokenRow['kind'][],
  now: number,
): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('signIns', 'signIns.id', 'tokens.signInId')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select([
      ...userColumns,
      'kind',
      'signInId',
      'generation',
      'usedGeneration',
      'tokens.expiresAt',
      'signIns.expiresAt as signInExpiresAt',
    ])
    .where('hash', '=', digest(token))
    .executeTakeFirst();
  if (!row || !kinds.includes(row.kind)) {
    return undefined;
  }
  const { signInId, generation, usedGeneration } = row;
  const expiresAt = row.expiresAt ?? row.signInExpiresAt;
  const user = userFromRow(row);
  return now < expiresAt
    ? { user, signInId, expiresAt, generation, usedGeneration }
    : undefined;
}

/** The users of those sign-ins that have not been ended, by sign-in id. */
export async function usersOfSignIns(
  reader: Reader,
  signInIds: Iterable<string>,
): Promise<Map<string, User>> {
  const rows = await reader.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select([...userColumns, 'signIns.id as signInId'])
    .where(reader.isAnyOf('signIns.id', signInIds))
    .execute();
  return new Map(rows.map(row => [row.signInId, userFromRow(row)]));
}

/** For a token that has no active user behind it. */
export function admissionProblem(user: User | undefined): ApiProblem {
  return new ApiProblem(user ? 'not_activated' : 'unauthorized');
}
