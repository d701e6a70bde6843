import { coversAllZones, historyPageSchema } from '@waterops/domain';
import type { Actor, Asset, Command, HistoryPage } from '@waterops/domain';
import type { ServerApi } from '../../services/api';
import { LIST, queryList, readShown } from '../../services/database';
import type { LocalDatabase } from '../../services/database';
import type { HistoryFilter } from './filter';

export interface HistoryEntry extends Command {
  /** Absent while the first sync has yet to bring it. */
  asset?: Pick<Asset, 'code' | 'type' | 'zoneId'>;
}

export interface EntryPage {
  entries: HistoryEntry[];
  next: string | null;
}

const PAGE_SIZE = 50;

const conditions: Record<keyof HistoryFilter, string> = {
  assetId: 'assetId = ?',
  userId: 'issuedBy = ?',
  zoneId: 'assetId IN (SELECT id FROM shownAssets WHERE zoneId = ?)',
  state: 'state = ?',
  from: 'issuedAt >= ?',
  to: 'issuedAt <= ?',
};

export function fetchServerPage(
  api: ServerApi,
  filter: HistoryFilter,
  cursor: string | null,
): Promise<HistoryPage> {
  return api.get('/commands', historyPageSchema, {
    ...filter,
    cursor,
    limit: PAGE_SIZE,
  });
}

/** The same question put to the commands that this device holds. The cursor is a count of rows. */
export async function readDevicePage(
  db: LocalDatabase,
  reviewer: Actor,
  filter: HistoryFilter,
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
     ORDER BY issuedAt DESC, id DESC LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}`,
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
  return {
    entries: commands.map(command => ({
      ...command,
      asset: assets.find(asset => asset.id === command.assetId),
    })),
    next: hasMore ? cursor : null,
  };
}
