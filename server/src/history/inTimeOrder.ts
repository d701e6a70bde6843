import type { Command, SortOrder } from '@waterops/domain';
import { sql } from 'kysely';
import { recordsOf } from '../store/records';
import type { Reader } from '../store/types';
import { matchingCommands } from './matching';
import type { Scope } from './matching';

export interface Paging {
  order: SortOrder;
  limit: number;
  after?: Pick<Command, 'id' | 'issuedAt'>;
}

const directions = {
  asc: { start: 'from', end: 'to', past: '>', first: 0, last: -1 },
  desc: { start: 'to', end: 'from', past: '<', first: -1, last: 0 },
} as const;

/**
 * An index holds each zone's accepted and rejected commands as runs in time order.
 * This is the time by which one run alone has filled the page, if any does.
 */
async function fullBy(
  reader: Reader,
  scope: Scope,
  { order, limit, after }: Paging,
): Promise<string | undefined> {
  const ends = scope.state.map(state =>
    matchingCommands(reader, { ...scope, zoneId: sql.ref('zones.id'), state })
      .select('issuedAt')
      .where('issuedAt', '<>', after?.issuedAt ?? '')
      .orderBy('issuedAt', order)
      .limit(1)
      .offset(limit - 1)
      .as(state),
  );
  const rows = await reader.selectCells(
    reader.db
      .selectFrom('zones')
      .select(ends)
      .where(reader.isAnyOf('id', scope.zoneId)),
  );
  const times = rows.flat().filter(cell => typeof cell === 'string');
  return times.sort().at(directions[order].first);
}

/** Reads at most a page of each run, however long the history. */
export async function readInTimeOrder(
  reader: Reader,
  scope: Scope,
  paging: Paging,
): Promise<Command[]> {
  const { order, limit, after } = paging;
  const { start, end, past, last } = directions[order];
  const span = { ...scope };
  span[start] = [scope[start], after?.issuedAt].filter(Boolean).sort().at(last);
  if (!scope.assetId) {
    span[end] = (await fullBy(reader, span, paging)) ?? scope[end];
  }
  const page = matchingCommands(reader, span)
    .orderBy('issuedAt', order)
    .orderBy('id', order)
    .limit(limit);
  return recordsOf(
    reader,
    'commands',
    after
      ? page.where(eb =>
          eb('issuedAt', '<>', after.issuedAt).or('id', past, after.id),
        )
      : page,
  );
}
