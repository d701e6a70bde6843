import { Mutex } from 'async-mutex';
import type { LocalDatabase, SqlRunner } from '../database/types';
import { localApi, localQuery } from '../state/localApi';
import type { QueryContext } from '../state/localApi';
import { downloadPhoto } from './photoApi';
import {
  deletePhotos,
  insertPhoto,
  readBase64,
  unsentPhotoIds,
} from './records';

export const CACHE_BYTES = 50 * 1024 * 1024;

// Browsers and Android allow five or six calls to a host at once. A page of photos
// must not take them all, or a command would wait.
const downloads = new Mutex();

async function trimCache(sql: SqlRunner): Promise<void> {
  const newestFirst = await sql.query<{ place: number; size: number }>(
    "SELECT rowid AS place, size FROM photos WHERE state = 'cached' ORDER BY rowid DESC",
  );
  let total = 0;
  const overflow = newestFirst.find(
    ({ size }) => (total += size) > CACHE_BYTES,
  );
  if (overflow) {
    await sql.execute(
      deletePhotos("state = 'cached' AND rowid <= ?", [overflow.place]),
    );
  }
}

async function fetchPhoto(
  db: LocalDatabase,
  id: string,
  { api, now }: QueryContext,
): Promise<string> {
  const base64 = await downloads.runExclusive(() => downloadPhoto(api, id));
  await db
    .transaction(async sql => {
      await sql.execute(
        insertPhoto({ id, state: 'cached' }, null, base64, now),
      );
      await trimCache(sql);
    })
    // A full disk need not keep it off the screen.
    .catch(() => undefined);
  return base64;
}

export const photoQueries = localApi.injectEndpoints({
  endpoints: build => ({
    photoUri: localQuery(build, [], async (db, id: string, context) => {
      const base64 =
        (await readBase64(db, id)) ?? (await fetchPhoto(db, id, context));
      return `data:image/jpeg;base64,${base64}`;
    }),
    unsentPhotos: localQuery<string[]>(
      build,
      ['photos', 'outbox'],
      (db, _, { user }) => unsentPhotoIds(db, user.id),
    ),
  }),
});

export const { usePhotoUriQuery, useUnsentPhotosQuery } = photoQueries;
