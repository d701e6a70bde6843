import type { BasemapOffer, Cell } from '@waterops/domain';
import type { LocalDatabase } from '../database/types';
import type { OfflineArea } from './types';

type AreaChanges = Partial<Omit<OfflineArea, 'id' | 'bbox'>>;

function write(db: LocalDatabase, sql: string, params: Cell[]): Promise<void> {
  return db.transaction(runner => runner.execute([{ sql, params }]));
}

/** Null until the server has been asked once. */
export async function readOffer(
  db: LocalDatabase,
): Promise<BasemapOffer | null> {
  const [row] = await db.query<{ json: string }>(
    'SELECT json FROM basemapOffer',
  );
  return row ? JSON.parse(row.json) : null;
}

export function storeOffer(
  db: LocalDatabase,
  offer: BasemapOffer,
): Promise<void> {
  return write(db, 'INSERT OR REPLACE INTO basemapOffer VALUES (1, ?)', [
    JSON.stringify(offer),
  ]);
}

/** Newest first. */
export async function readAreas(db: LocalDatabase): Promise<OfflineArea[]> {
  const rows = await db.query<Omit<OfflineArea, 'bbox'> & { bbox: string }>(
    'SELECT * FROM offlineAreas ORDER BY rowid DESC',
  );
  return rows.map(row => ({ ...row, bbox: JSON.parse(row.bbox) }));
}

export function insertArea(
  db: LocalDatabase,
  area: OfflineArea,
): Promise<void> {
  const row = { ...area, bbox: JSON.stringify(area.bbox) };
  const columns = Object.keys(row);
  return write(
    db,
    `INSERT INTO offlineAreas (${columns}) VALUES (${columns.map(() => '?')})`,
    Object.values(row),
  );
}

export function updateArea(
  db: LocalDatabase,
  id: string,
  changes: AreaChanges,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return write(db, `UPDATE offlineAreas SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

export function deleteArea(db: LocalDatabase, id: string): Promise<void> {
  return write(db, 'DELETE FROM offlineAreas WHERE id = ?', [id]);
}
