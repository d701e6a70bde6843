import { coversZone } from '@waterops/domain';
import type { Actor, Zone } from '@waterops/domain';
import { sql } from 'kysely';
import type { Expression } from 'kysely';
import { fromCollection } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader } from '../store/types';

/** A value, any of several, or a column of the query around this one. */
type Wanted = string | readonly string[] | Expression<unknown>;

/** Zone and state are always given, because the indexes on time begin with them. */
export interface Match {
  zoneId: Wanted;
  state: Wanted;
  assetId?: Wanted;
  issuedBy?: Wanted;
  from?: string;
  to?: string;
}

export interface Scope extends Match {
  zoneId: readonly string[];
  state: readonly string[];
}

/** The reviewer's zones in the order of their names, or the one asked for if it is theirs. */
export async function reviewedZones(
  { db }: Reader,
  reviewer: Actor,
  only?: string,
): Promise<Zone['id'][]> {
  const zones = await db
    .selectFrom('zones')
    .select(['id', 'name'])
    .orderBy('id')
    .execute();
  return zones
    .filter(({ id }) => coversZone(reviewer, id) && (!only || id === only))
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(zone => zone.id);
}

export function matchingCommands(
  reader: Reader,
  { assetId, from, to, ...columns }: Match,
): CollectionQuery {
  let query = fromCollection(reader, 'commands');
  if (assetId) {
    // The limit keeps both planners on the asset's index, whatever else is asked.
    const own = query
      .selectAll()
      .where('assetId', '=', assetId)
      .limit(sql.lit(Number.MAX_SAFE_INTEGER));
    query = reader.db.selectFrom(
      own.as('commands'),
    ) as unknown as CollectionQuery;
  }
  for (const [column, wanted] of Object.entries(columns)) {
    if (wanted) {
      query = Array.isArray(wanted)
        ? query.where(reader.isAnyOf(`commands.${column}`, wanted))
        : query.where(`commands.${column}`, '=', wanted);
    }
  }
  query = from ? query.where('issuedAt', '>=', from) : query;
  return to ? query.where('issuedAt', '<=', to) : query;
}
