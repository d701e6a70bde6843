import { hash } from 'node:crypto';
import type { Reader } from '../../store/types';
import type { ImportedRow } from '../../store/importedRow';
import { remembering } from '../rows/words';

type Unnamed = Pick<ImportedRow, 'type' | 'key' | 'code'> & { id?: string };

const LAST_NUMBER = /\d{0,8}$/;
const stemHash = remembering(stem => hash('sha1', stem));

/** Numbered names give rising ids. Those sit together in every index, where random ones would rewrite all of its pages. */
function idOf({ type, code, key }: Unnamed, attempt: number): string {
  const name = `${attempt} ${type} ${code ? `code ${code}` : `key ${key}`}`;
  const stemLength = name.search(LAST_NUMBER);
  const stem = stemHash(name.slice(0, stemLength));
  const number = Number(name.slice(stemLength)).toString(16).padStart(7, '0');
  const whole = hash('sha1', name);
  return `${stem.slice(0, 8)}-${number.slice(0, 4)}-5${number.slice(4)}-8${whole.slice(0, 3)}-${whole.slice(3, 15)}`;
}

/**
 * Derives each new record's id from its row. A file that is imported again after a
 * restore then gives the same ids, and the work that phones send again finds its assets.
 */
export async function assignIds(
  reader: Reader,
  records: readonly Unnamed[],
  attempt = 0,
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const ids = records.map(record => (record.id = idOf(record, attempt)));
  const holders = await reader.db
    .selectFrom(records[0].type === 'line' ? 'waterLines' : 'assets')
    .select('id')
    .where(reader.isAnyOf('id', ids))
    .unionAll(
      reader.db
        .selectFrom('judgedItems')
        .select('id')
        .where(reader.isAnyOf('id', ids)),
    )
    .execute();
  const taken = new Set<unknown>(holders.map(({ id }) => id));
  await assignIds(
    reader,
    records.filter(({ id }) => taken.has(id)),
    attempt + 1,
  );
}
