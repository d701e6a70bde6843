import { limits } from '@waterops/domain';
import type { Cell } from '@waterops/domain';
import type { SqlRunner, Statement } from '../database/types';

// Photos are in the database, so that one transaction queues an item with its photos.
// They are base64 because the phones' SQLite library cannot bind bytes.

/** The user's own go from `draft` to `unsent` to `sent`. Other people's are `cached`. */
type PhotoState = 'draft' | 'unsent' | 'sent' | 'cached';

export interface PhotoRow {
  id: string;
  state: PhotoState;
}

type Reader = Pick<SqlRunner, 'query'>;

const ITEM_HAS_ARRIVED = `(EXISTS (SELECT 1 FROM reports WHERE id = itemId)
  OR EXISTS (SELECT 1 FROM reportUpdates WHERE id = itemId))`;

/** Leaves out those of an item that was rejected and then discarded. */
const IS_WAITING = `state = 'unsent' AND (${ITEM_HAS_ARRIVED}
  OR EXISTS (SELECT 1 FROM outbox WHERE id = itemId))`;

export function insertPhoto(
  { id, state }: PhotoRow,
  userId: string | null,
  base64: string,
  now: number,
): Statement[] {
  return [
    {
      sql: 'INSERT OR IGNORE INTO photos (id, state, userId, size, keptAt) VALUES (?, ?, ?, ?, ?)',
      params: [id, state, userId, base64.length, now],
    },
    {
      sql: 'INSERT OR IGNORE INTO photoData (id, base64) VALUES (?, ?)',
      params: [id, base64],
    },
  ];
}

export function deletePhotos(where: string, params: Cell[]): Statement[] {
  return [
    {
      sql: `DELETE FROM photoData WHERE id IN (SELECT id FROM photos WHERE ${where})`,
      params,
    },
    { sql: `DELETE FROM photos WHERE ${where}`, params },
  ];
}

export async function readBase64(
  db: Reader,
  id: string,
): Promise<string | undefined> {
  const [row] = await db.query<{ base64: string }>(
    'SELECT base64 FROM photoData WHERE id = ?',
    [id],
  );
  return row?.base64;
}

function ownPhotos(
  db: Reader,
  userId: string,
  where: string,
): Promise<PhotoRow[]> {
  return db.query(
    `SELECT id, state FROM photos WHERE userId = ? AND ${where} ORDER BY rowid`,
    [userId],
  );
}

/** The user's photos, sent or not, whose report or update the server has. */
export function photosOfArrivedItems(
  db: Reader,
  userId: string,
): Promise<PhotoRow[]> {
  return ownPhotos(db, userId, ITEM_HAS_ARRIVED);
}

export async function countSendablePhotos(
  db: Reader,
  userId: string,
): Promise<number> {
  const photos = await photosOfArrivedItems(db, userId);
  return photos.filter(({ state }) => state === 'unsent').length;
}

export async function unsentPhotoIds(
  db: Reader,
  userId: string,
): Promise<string[]> {
  return (await ownPhotos(db, userId, IS_WAITING)).map(({ id }) => id);
}

/** Sent ones stay, as their items do, in case the server loses them. */
export function removeUnsentPhotos(userId: string): Statement[] {
  return deletePhotos("userId = ? AND state <> 'sent'", [userId]);
}

export function forgetOldPhotos(now: number): Statement[] {
  return deletePhotos(`keptAt < ? AND NOT (${IS_WAITING})`, [
    now - limits.keptItemsMs,
  ]);
}
