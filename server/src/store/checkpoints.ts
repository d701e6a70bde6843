import { readCheckpoint, writeCheckpoint } from '@waterops/domain';
import type { Checkpoint } from '@waterops/domain';
import type { Counter, Reader } from './types';

/** Where a run of pages stands. */
export type Place = Pick<Required<Checkpoint>, 'reached' | 'horizon'>;

export function latestCheckpoint(
  { head, mark }: Counter,
  place?: Place,
): string {
  return writeCheckpoint({ mark, seq: head, ...place });
}

async function markAt({ db }: Reader, seq: number): Promise<string | null> {
  const commit = await db
    .selectFrom('commits')
    .select('mark')
    .where('head', '>=', seq)
    .orderBy('head')
    .limit(1)
    .executeTakeFirst();
  return commit?.mark ?? null;
}

/** Where a cursor stands, or nowhere if it is from another database or from a history that this one has lost. */
export async function placeOf(
  reader: Reader,
  checkpoint: string,
): Promise<Place | undefined> {
  const point = readCheckpoint(checkpoint);
  return point && point.mark === (await markAt(reader, point.seq))
    ? point
    : undefined;
}

/** Whether the caller has had rows that this database does not hold. */
export async function hasLost(
  reader: Reader,
  seen: string | null | undefined,
): Promise<boolean> {
  return seen ? (await placeOf(reader, seen)) === undefined : false;
}
