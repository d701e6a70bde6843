import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { exportRecords } from '../../../src/export/exportRecords';
import { importFile } from '../../../src/import/importFile';
import { readRecords } from '../../../src/store/records';
import { openScratchStore, scratchFolder } from '../../support/database';
import { addNorthAndSouth } from '../../support/staff';

export function fileWith(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

export function cityOn(store) {
  const byCode = collection =>
    readRecords(store, collection, query => query.orderBy('code'));
  const importPath = (path, options = {}) =>
    importFile(store, path, { as: 'valve', zone: 'north', ...options });
  return {
    store,
    importPath,
    /** As valves in the north, unless the options say otherwise. */
    import: (name, content, options = {}) =>
      importPath(fileWith(name, content), options),
    assets: () => byCode('assets'),
    lines: () => byCode('waterLines'),
    async export(subject, format) {
      const output = new PassThrough();
      const [bytes] = await Promise.all([
        buffer(output),
        exportRecords(store, subject, { format }, output),
      ]);
      return bytes.toString();
    },
  };
}

/** A database that holds two zones and nothing else. */
export async function emptyCity() {
  const store = await openScratchStore();
  await addNorthAndSouth(store);
  return cityOn(store);
}

export const counts = ({ added, changed, unchanged, invalid }) => ({
  ...(added && { added }),
  ...(changed && { changed }),
  ...(unchanged && { unchanged }),
  ...(invalid.length && { invalid: invalid.length }),
});

export const causes = ({ invalid }) =>
  invalid.map(({ row, cause }) => `${row}: ${cause}`);

export const pick = (records, ...fields) =>
  records.map(record => fields.map(field => record[field]));

export const valveRows = count =>
  [
    'code,lat,lng',
    ...Array.from({ length: count }, (_, n) => `N-${n},31.9${n},35.9${n}`),
  ].join('\n');
