import type { Actor, User } from '@waterops/domain';
import { metaEntry } from '../database/meta';
import type { SqlRunner } from '../database/types';
import type { Ending } from './sessionSlice';

export const storedSession = metaEntry<{ user: User; ending: Ending | null }>(
  'session',
);

/** The role and zones that the last user knows of. A sync in the background may have changed them since. */
export const storedKnownAccess = metaEntry<Actor>('knownAccess');

export async function knownAccessOf(
  db: Pick<SqlRunner, 'query'>,
  user: User,
): Promise<Actor> {
  const known = await storedKnownAccess.read(db);
  return known?.id === user.id ? known : user;
}
