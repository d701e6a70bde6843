import type { Asset, WaterLine } from '@waterops/domain';
import type { ImportedRow } from '../../store/importedRow';
import { findRecords } from '../../store/records';
import type { Reader } from '../../store/types';
import type { Entry, Fields } from '../rows/interpret';
import { keyAsCode } from './codes';

export type NetworkCollection = 'assets' | 'waterLines';

/** A record that a row may be about, with its past. */
export interface Match {
  record: Asset | WaterLine;
  /** None for a record that only the app has touched. */
  imported?: ImportedRow;
  brought: Fields;
  /** Who last set each field that was set after the record was created. */
  stamps: Partial<Record<string, { userId: string }>>;
}

type Imported = ImportedRow & { creation: string | null };

function broughtBy({ fields, creation }: Partial<Imported> = {}): Fields {
  return fields
    ? JSON.parse(fields)
    : (JSON.parse(creation ?? '{}').changes ?? {});
}

export async function candidatesFor(
  reader: Reader,
  collection: NetworkCollection,
  entries: readonly Entry[],
  likelyIds: readonly string[],
): Promise<Match[]> {
  if (entries.length + likelyIds.length === 0) {
    return [];
  }
  const importedRows = async (
    column: keyof ImportedRow,
    values: string[],
  ): Promise<Imported[]> =>
    values.length === 0
      ? []
      : reader.db
          .selectFrom('importedRows as own')
          .leftJoin('judgedItems', 'judgedItems.id', 'own.id')
          .selectAll('own')
          .select('content as creation')
          .where(`own.${column}`, 'is not', null)
          .where(reader.isAnyOf(`own.${column}`, values))
          .execute();
  const codes = entries.flatMap(
    ({ code, key }) => code ?? keyAsCode(key!) ?? [],
  );
  const known = [
    ...(await importedRows(
      'key',
      entries.flatMap(({ key, formerKey }) =>
        formerKey ? [key!, formerKey] : (key ?? []),
      ),
    )),
    ...(await importedRows('code', codes)),
  ];
  const records = await findRecords(reader, collection, 'code', codes);
  const [knownIds, foundIds] = [known, records].map(
    rows => new Set(rows.map(({ id }) => id)),
  );
  records.push(
    ...(await findRecords(
      reader,
      collection,
      'id',
      [...knownIds, ...likelyIds].filter(id => !foundIds.has(id)),
    )),
  );
  known.push(
    ...(await importedRows(
      'id',
      [...foundIds, ...likelyIds].filter(id => !knownIds.has(id)),
    )),
  );
  const edited = await reader.db
    .selectFrom(collection)
    .select(['id', 'stamps'])
    .where(
      reader.isAnyOf(
        'id',
        records.flatMap(({ id, version }) => (version > 1 ? id : [])),
      ),
    )
    .execute();
  const importedById = new Map(known.map(row => [row.id, row]));
  const stampsById = new Map(edited.map(({ id, stamps }) => [id, stamps]));
  return records.map(record => ({
    record,
    imported: importedById.get(record.id),
    brought: broughtBy(importedById.get(record.id)),
    stamps: JSON.parse(stampsById.get(record.id) ?? '{}'),
  }));
}
