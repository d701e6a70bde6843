import type { Store } from '../store/types';

export async function awaitedPhotos(
  { db }: Store,
  authorId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select('id')
    .where('authorId', '=', authorId)
    .where('jpeg', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}

/** False unless an item of this author names it. A photo is a record, so the first upload stands. */
export function storePhoto(
  store: Store,
  id: string,
  authorId: string,
  jpeg: Buffer,
): Promise<boolean> {
  return store.write(async ({ db }) => {
    const { numUpdatedRows } = await db
      .updateTable('photos')
      .set(({ fn, val }) => ({ jpeg: fn.coalesce('jpeg', val(jpeg)) }))
      .where('id', '=', id)
      .where('authorId', '=', authorId)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  });
}

export async function readPhoto(
  { db }: Store,
  id: string,
): Promise<Buffer | null | undefined> {
  const row = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.jpeg;
}
