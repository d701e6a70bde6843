import { coversAllZones, historyPageSchema } from '@waterops/domain';
import type {
  Actor,
  Asset,
  Command,
  HistoryPage,
  HistorySort,
} from '@waterops/domain';
import type { ServerApi } from '../../services/api';
import { LIST, queryList, readShown } from '../../services/database';
import type { LocalDatabase } from '../../services/database';
import type { HistoryFilter, HistoryQuery } from './filter';

export interface HistoryEntry extends Command {
  /** Absent while the first sync has yet to bring it. */
  asset?: Pick<Asset, 'code' | 'type' | 'zoneId'>;
}

export interface EntryPage {
  entries: HistoryEntry[];
  next: string | null;
}

const PAGE_SIZE = 50;
const LARGEST_PAGE = 1_000;

const conditions: Record<keyof HistoryFilter, string> = {
  assetId: 'assetId = ?',
  userId: 'issuedBy = ?',
  zoneId: 'assetId IN (SELECT id FROM shownAssets WHERE zoneId = ?)',
  state: 'state = ?',
  from: 'issuedAt >= ?',
  to: 'issuedAt <= ?',
};

const sortKeys: Record<HistorySort, string[]> = {
  time: ['issuedAt', 'id'],
  asset: ['(SELECT code FROM shownAssets WHERE id = assetId)'],
  person: ['(SELECT lower(fullName) FROM users WHERE id = issuedBy)'],
  zone: [
    `(SELECT lower(name) FROM zones
      WHERE zones.id = (SELECT zoneId FROM shownAssets WHERE id = assetId))`,
  ],
  state: ['state'],
};

export function fetchServerPage(
  api: ServerApi,
  { filter, sort }: HistoryQuery,
  cursor: string | null,
  limit = PAGE_SIZE,
): Promise<HistoryPage> {
  return api.get('/commands', historyPageSchema, {
    ...filter,
    sort: sort.by,
    order: sort.order,
    cursor,
    limit,
  });
}

/** The same question put to the commands that this device holds. The cursor is a count of rows. */
export async function readDevicePage(
  db: LocalDatabase,
  reviewer: Actor,
  { filter, sort }: HistoryQuery,
  cursor: string | null,
): Promise<HistoryPage> {
  const given = (
    Object.entries(filter) as [keyof HistoryFilter, string][]
  ).filter(([, value]) => value);
  const zoneScope = coversAllZones(reviewer)
    ? '1'
    : `assetId IN (SELECT id FROM shownAssets WHERE zoneId IN (${reviewer.zoneIds.map(() => '?')}))`;
  const offset = Number(cursor);
  const found = await readShown(
    db,
    'commands',
    `WHERE ${[zoneScope, ...given.map(([field]) => conditions[field])].join(' AND ')}
     ORDER BY ${sortKeys[sort.by].map(key => `${key} ${sort.order}`)},
       issuedAt DESC, id DESC LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}`,
    [...reviewer.zoneIds, ...given.map(([, value]) => value)],
  );
  return {
    commands: found.slice(0, PAGE_SIZE),
    cursor: String(offset + PAGE_SIZE),
    hasMore: found.length > PAGE_SIZE,
  };
}

export async function withAssets(
  db: LocalDatabase,
  { commands, cursor, hasMore }: HistoryPage,
): Promise<EntryPage> {
  const assets = await queryList<
    Pick<Asset, 'id' | 'code' | 'type' | 'zoneId'>
  >(
    db,
    `SELECT id, code, type, zoneId FROM shownAssets WHERE id IN ${LIST}`,
    new Set(commands.map(command => command.assetId)),
  );
  const assetsById = new Map(assets.map(asset => [asset.id, asset]));
  return {
    entries: commands.map(command => ({
      ...command,
      asset: assetsById.get(command.assetId),
    })),
    next: hasMore ? cursor : null,
  };
}

/** Every command on the server that matches, for as long as `take` returns true. */
export async function fetchAllEntries(
  db: LocalDatabase,
  api: ServerApi,
  query: HistoryQuery,
  take: (entries: HistoryEntry[]) => boolean,
): Promise<void> {
  let page: EntryPage = { entries: [], next: null };
  do {
    page = await withAssets(
      db,
      await fetchServerPage(api, query, page.next, LARGEST_PAGE),
    );
  } while (take(page.entries) && page.next);
}
