import { codeInput } from '@waterops/domain';
import type { Reader } from '../../store/types';
import type { Identity } from '../rows/interpret';
import type { NetworkCollection } from './candidates';

interface Seen {
  /** The earlier imports that this file continues. */
  sources: Iterable<string>;
  recordIds: { has(id: string): boolean };
  /** Of all the file's rows, with those that are invalid or not selected. */
  identities: readonly Identity[];
}

/** The codes of the records that came from this file and that it no longer has. */
export async function absentCodes(
  reader: Reader,
  collection: NetworkCollection,
  { sources, recordIds, identities }: Seen,
): Promise<string[]> {
  const earlier = await reader.db
    .selectFrom('importedRows')
    .innerJoin(
      `${collection as 'assets'} as record`,
      'record.id',
      'importedRows.id',
    )
    .select([
      'record.id',
      'record.code',
      'key',
      'importedRows.code as filesCode',
    ])
    .where('retired', '=', 0)
    .where(reader.isAnyOf('source', sources))
    .execute();
  const unmatched = earlier.filter(({ id }) => !recordIds.has(id));
  if (unmatched.length === 0) {
    return [];
  }
  const keys = new Set<unknown>(identities.map(({ key }) => key));
  const codes = new Set<unknown>(
    identities.map(({ code }) => code && codeInput.safeParse(code).data),
  );
  return unmatched
    .filter(({ key, filesCode }) => !keys.has(key) && !codes.has(filesCode))
    .map(({ code }) => code)
    .sort();
}
