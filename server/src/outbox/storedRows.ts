import { collectionEntry, fromDense } from '@waterops/domain';
import type { RowSource } from '@waterops/domain';
import { fromCollection, selectFields } from '../store/records';
import type { Reader } from '../store/types';

/** How a ledger is loaded from the server's database. */
export function storedRows(reader: Reader): RowSource {
  return async ({ collection, field, only, since }, keys, ledger, time) => {
    const hasStamps = collectionEntry(collection).nature === 'versioned';
    const found = selectFields(fromCollection(reader, collection), collection)
      .select<string>(hasStamps ? ['stamps'] : [])
      .where(reader.isAnyOf(field, keys))
      .$call(query => (since ? query.where(since, '>=', time) : query));
    const rows = await reader.selectCells(
      only ? found.where(only.field, 'in', only.values) : found,
    );
    const records = fromDense(collection, rows);
    if (hasStamps) {
      records.forEach(({ id }, index) =>
        ledger.stamps[collection].set(id, JSON.parse(`${rows[index].at(-1)}`)),
      );
    }
    return records;
  };
}
