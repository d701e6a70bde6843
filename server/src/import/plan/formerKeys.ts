import type { Reader } from '../../store/types';
import { headingKey } from '../headings';
import type { ImportOptions } from '../options';
import { plainKey } from '../rows/fields';
import { remembering } from '../rows/words';

const ROWS_AT_ONCE = 5_000;

/**
 * Records that were imported under another key still hold the column that `--map key=`
 * now names, among their attributes. Gives their ids by the keys that they are to have.
 */
export async function idsByNewKey(
  { db }: Reader,
  collection: 'assets' | 'waterLines',
  { map, codePrefix = '' }: ImportOptions,
): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  const wanted = map?.key && headingKey(map.key);
  const isWanted = remembering(heading => headingKey(heading) === wanted);
  for (let after = wanted ? '' : undefined; after !== undefined;) {
    const rows = await db
      .selectFrom('importedRows as own')
      .innerJoin(`${collection as 'assets'} as record`, 'record.id', 'own.id')
      .select(['own.id', 'key', 'attributes'])
      .where('own.id', '>', after)
      .orderBy('own.id')
      .limit(ROWS_AT_ONCE)
      .execute();
    for (const { id, key, attributes } of rows) {
      const held = Object.entries<string>(JSON.parse(attributes ?? '{}'));
      const [, text] = held.find(([heading]) => isWanted(heading)) ?? [];
      const [part = ''] = /#\d+$/.exec(key ?? '') ?? [];
      const newKey = text && plainKey(text) + part;
      if (newKey && key && !key.endsWith(newKey)) {
        ids.set(codePrefix.toUpperCase() + newKey, id);
      }
    }
    after = rows.at(-1)?.id;
  }
  return ids;
}
