import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { HistorySort, SortOrder } from '@waterops/domain';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { fromCollection } from '../store/records';
import type { Reader } from '../store/types';
import { matchingCommands } from './matching';
import type { Match, Scope } from './matching';

/** Up to this many matches are quicker to read than the assets are to walk. */
const FEW_MATCHES = 10_000;
const ASSETS_AT_ONCE = 20;

function hasMatch(reader: Reader, match: Match): RawBuilder<SqlBool> {
  return sql`exists ${matchingCommands(reader, match).select('issuedAt')}`;
}

async function* assetsByCode(
  reader: Reader,
  scope: Scope,
  order: SortOrder,
  firstCode: string | undefined,
): AsyncGenerator<Scope> {
  const [onward, past] =
    order === 'asc' ? (['>=', '>'] as const) : (['<=', '<'] as const);
  const sample = await reader.selectCells(
    matchingCommands(reader, scope).select('assetId').limit(FEW_MATCHES),
  );
  let assets = reader.db
    .selectFrom('assets')
    .select(['id', 'code'])
    .orderBy('code', order);
  assets = firstCode ? assets.where('code', onward, firstCode) : assets;

  if (sample.length < FEW_MATCHES) {
    const ids = new Set(sample.map(String));
    const found = await assets.where(reader.isAnyOf('id', ids)).execute();
    return yield* found.map(({ id }) => ({ ...scope, assetId: id }));
  }
  const isMatch = hasMatch(reader, { ...scope, assetId: sql.ref('assets.id') });
  for (;;) {
    const batch = await assets
      .select(isMatch.as('isMatch'))
      .where(reader.isAnyOf('zoneId', scope.zoneId))
      .limit(ASSETS_AT_ONCE)
      .execute();
    yield* batch
      .filter(asset => asset.isMatch)
      .map(({ id }) => ({ ...scope, assetId: id }));
    if (batch.length < ASSETS_AT_ONCE) {
      return;
    }
    assets = assets
      .clearWhere()
      .where('code', past, batch[batch.length - 1].code);
    await letOthersIn();
  }
}

async function peopleByName(reader: Reader, scope: Scope): Promise<string[]> {
  const people = await reader.db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where(hasMatch(reader, { ...scope, issuedBy: sql.ref('users.id') }))
    .orderBy('id')
    .execute();
  return people
    .sort((a, b) => a.fullName.localeCompare(b.fullName))
    .map(person => person.id);
}

/**
 * The scope cut into one for each asset, person, zone or outcome, in order.
 * They start with the one that holds the command `afterId`.
 */
export async function groupsOf(
  reader: Reader,
  scope: Scope,
  sort: HistorySort,
  order: SortOrder,
  afterId = '',
): Promise<Iterable<Scope> | AsyncIterable<Scope>> {
  if (
    sort === 'time' ||
    (sort === 'asset' && scope.assetId) ||
    (sort === 'person' && scope.issuedBy)
  ) {
    return [scope];
  }
  const first = await fromCollection(reader, 'commands')
    .innerJoin('assets', 'assets.id', 'commands.assetId')
    .select(['code', 'issuedBy', 'state', 'assets.zoneId'])
    .where('commands.id', '=', afterId)
    .$castTo<Record<string, string>>()
    .executeTakeFirst();
  const onward = (keys: readonly string[], from = ''): string[] => {
    const ordered = order === 'asc' ? keys : [...keys].reverse();
    return ordered.slice(Math.max(ordered.indexOf(from), 0));
  };

  switch (sort) {
    case 'asset':
      return assetsByCode(reader, scope, order, first?.code);
    case 'person':
      return onward(await peopleByName(reader, scope), first?.issuedBy).map(
        issuedBy => ({ ...scope, issuedBy }),
      );
    default: {
      const column = sort === 'zone' ? 'zoneId' : 'state';
      return onward(scope[column], first?.[column]).map(key => ({
        ...scope,
        [column]: [key],
      }));
    }
  }
}
