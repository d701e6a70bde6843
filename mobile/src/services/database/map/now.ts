import { locksAsset, openReportStatuses, statusAfter } from '@waterops/domain';
import type { Asset, Command, Report } from '@waterops/domain';
import type { Shown } from '../records';
import { LIST, queryList } from '../statements';
import type { LocalDatabase } from '../types';
import { assetsById } from './lookups';
import { assetsToVerify } from './toVerify';
import { traits, withAnyOf } from './traits';

/** The parts of Now, in order. An asset is listed in each that applies to it. */
export const concerns = ['offNormal', 'stopped', 'locked', 'toVerify'] as const;

export type Concern = (typeof concerns)[number];
export type ByConcern<Value> = Record<Concern, Value>;
/** Null means every zone. */
export type ZoneScope = readonly string[] | null;

/** What brought a concern about, as far as this device knows. */
interface Cause {
  since: string | null;
  by: string | null;
  note: string | null;
}

export interface NowEntry extends Cause {
  asset: Shown<Asset>;
}

type Trait = Exclude<Concern, 'toVerify'>;

/** Not through the view, which would keep SQLite from answering out of the index alone. */
function assetsWith(trait: Trait, zoneIds: ZoneScope): string {
  const where = `${withAnyOf(traits[trait])}
    ${zoneIds ? `AND zoneId IN (${zoneIds.map(() => '?')})` : ''}`;
  return `(SELECT id, code, statusAt FROM assets
      WHERE ${where} AND id NOT IN (SELECT id FROM pendingAssets)
    UNION ALL SELECT id, code, statusAt FROM pendingAssets WHERE ${where})`;
}

/** The values that `assetsWith` binds. */
function twice(zoneIds: ZoneScope): string[] {
  return zoneIds ? [...zoneIds, ...zoneIds] : [];
}

async function readToVerify(
  db: LocalDatabase,
  zoneIds: ZoneScope,
): Promise<NowEntry[]> {
  return (await assetsToVerify(db))
    .filter(({ asset }) => zoneIds?.includes(asset.zoneId) ?? true)
    .sort((a, b) => (a.command.issuedAt < b.command.issuedAt ? -1 : 1))
    .map(({ asset, command: { issuedAt, issuedBy, note } }) => ({
      asset,
      since: issuedAt,
      by: issuedBy,
      note,
    }));
}

/** A status that no one has set since the asset was added is the oldest of all. */
async function readByStatus(
  db: LocalDatabase,
  trait: Trait,
  zoneIds: ZoneScope,
  limit: number,
): Promise<NowEntry[]> {
  const rows = await db.query<{ id: string }>(
    `SELECT id FROM ${assetsWith(trait, zoneIds)}
     ORDER BY statusAt, length(code), code LIMIT ${limit}`,
    twice(zoneIds),
  );
  const ids = rows.map(({ id }) => id);
  const [assets, commands] = await Promise.all([
    assetsById(db, ids),
    queryList<Command>(
      db,
      `SELECT assetId, action, issuedAt, note FROM shownCommands
       WHERE state <> 'rejected' AND note IS NOT NULL AND assetId IN ${LIST}`,
      ids,
    ),
  ]);
  const notes = new Map(
    commands.map(({ assetId, issuedAt, action, note }) => [
      `${assetId} ${issuedAt} ${statusAfter[action]}`,
      note,
    ]),
  );
  return assets.map(asset => ({
    asset,
    since: asset.statusAt,
    by: asset.statusBy,
    note: notes.get(`${asset.id} ${asset.statusAt} ${asset.status}`) ?? null,
  }));
}

/** A lock dates from the oldest open report that could have set it, or else from the oldest that holds it. */
async function readLocked(
  db: LocalDatabase,
  zoneIds: ZoneScope,
  limit: number,
): Promise<NowEntry[]> {
  const rows = await db.query<{ id: string }>(
    `SELECT id FROM ${assetsWith('locked', zoneIds)}`,
    twice(zoneIds),
  );
  const reports = await queryList<Report & { assetId: string }>(
    db,
    `SELECT assetId, priority, title, createdAt, createdBy FROM shownReports
     WHERE +status IN (${openReportStatuses.map(() => '?')}) AND assetId IN ${LIST}`,
    rows.map(({ id }) => id),
    openReportStatuses,
  );
  // Of each asset's reports the map keeps the last, so the one wanted is sorted there.
  const causes = new Map(
    reports
      .sort(
        (a, b) =>
          Number(locksAsset(a.priority)) - Number(locksAsset(b.priority)) ||
          (a.createdAt < b.createdAt ? 1 : -1),
      )
      .map(({ assetId, createdAt, createdBy, title }) => [
        assetId,
        { since: createdAt, by: createdBy, note: title },
      ]),
  );
  const since = (id: string): string => causes.get(id)?.since ?? '';
  const ids = rows
    .map(({ id }) => id)
    .sort((a, b) => (since(a) < since(b) ? -1 : 1));
  return (await assetsById(db, ids.slice(0, limit))).map(asset => ({
    asset,
    ...(causes.get(asset.id) ?? { since: null, by: null, note: null }),
  }));
}

export async function countNow(
  db: LocalDatabase,
  zoneIds: ZoneScope,
): Promise<ByConcern<number>> {
  const count = async (trait: Trait): Promise<number> => {
    const [row] = await db.query<{ count: number }>(
      `SELECT COUNT(*) AS count FROM ${assetsWith(trait, zoneIds)}`,
      twice(zoneIds),
    );
    return row.count;
  };
  const [offNormal, stopped, locked, doubted] = await Promise.all([
    count('offNormal'),
    count('stopped'),
    count('locked'),
    readToVerify(db, zoneIds),
  ]);
  return { offNormal, stopped, locked, toVerify: doubted.length };
}

/** The first entries of each part, longest-standing first. */
export async function readNow(
  db: LocalDatabase,
  zoneIds: ZoneScope,
  limits: ByConcern<number>,
): Promise<ByConcern<NowEntry[]>> {
  const [offNormal, stopped, locked, doubted] = await Promise.all([
    readByStatus(db, 'offNormal', zoneIds, limits.offNormal),
    readByStatus(db, 'stopped', zoneIds, limits.stopped),
    readLocked(db, zoneIds, limits.locked),
    readToVerify(db, zoneIds),
  ]);
  return {
    offNormal,
    stopped,
    locked,
    toVerify: doubted.slice(0, limits.toVerify),
  };
}
