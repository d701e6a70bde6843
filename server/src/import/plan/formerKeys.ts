import { sql } from 'kysely';
import type { Reader, Writer } from '../../store/types';
import type { NetworkCollection } from './candidates';
import { FORMER_MARK } from './keyColumn';
import type { KeyColumn } from './keyColumn';

const ROWS_AT_ONCE = 5_000;

export type IdsByKey = ReadonlyMap<string, readonly string[]>;

/**
 * Records that were imported under another key may hold the present key column among
 * their attributes. Gives their ids by the keys that they are to have. It reads every keyed record.
 */
export async function idsByNewKey(
  { db }: Reader,
  collection: NetworkCollection,
  column: KeyColumn,
): Promise<IdsByKey> {
  const idsByKey = new Map<string, string[]>();
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; key: string | null; attributes: unknown }[] =
      await db
        .selectFrom('importedRows as own')
        .innerJoin(`${collection as 'assets'} as record`, 'record.id', 'own.id')
        .select(['own.id', 'key', 'attributes'])
        .where('own.id', '>', after)
        .where('key', 'is not', null)
        .orderBy('own.id')
        .limit(ROWS_AT_ONCE)
        .execute();
    for (const { id, key, attributes } of rows) {
      const held = JSON.parse(String(attributes ?? '{}'));
      const newKey = column.newKeyOf(held, key!);
      if (newKey) {
        const ids = idsByKey.get(newKey) ?? [];
        idsByKey.set(newKey, ids);
        ids.push(id);
      }
    }
    after = rows.at(-1)?.id;
  }
  return idsByKey;
}

/** For records whose keys pass to others. Those that the file still has get their new keys afterwards. */
export async function giveUpKeys(
  writer: Writer,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    await writer.db
      .updateTable('importedRows')
      .set({ key: sql`key || ${FORMER_MARK}` })
      .where(writer.isAnyOf('id', ids))
      .execute();
  }
}
