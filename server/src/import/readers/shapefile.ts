import { parseDbf, parseShp } from 'shpjs';
import { importLimits } from '../options';
import { unzipMatching } from './archive';
import { featureSource } from './features';
import {
  chooseLayer,
  ENCODING_ADVICE,
  readingAs,
  TOO_MANY_ROWS,
} from './source';
import type { ReadOptions, Source } from './source';

const UNDECODED = '\ufffd';
const DELETED_MARK = '*'.charCodeAt(0);

interface DbfIndex {
  count: number;
  /** A GIS may leave a deleted record in place with a mark, which the parser passes over. */
  isDeleted(recordNumber: number): boolean;
}

function indexOf(dbf: Uint8Array): DbfIndex {
  const header = new DataView(dbf.buffer, dbf.byteOffset);
  const headerLength = header.getUint16(8, true);
  const recordLength = header.getUint16(10, true);
  return {
    count: header.getUint32(4, true),
    isDeleted: recordNumber =>
      dbf[headerLength + (recordNumber - 1) * recordLength] === DELETED_MARK,
  };
}

/** The parser replaces bytes that it cannot decode. One at the very end is a letter cut by the field's width. */
function wholeLetters(text: string): string {
  const fault = text.indexOf(UNDECODED);
  if (fault < 0) {
    return text;
  }
  if (fault < text.length - 1) {
    throw new Error(
      `The shapefile's text is not in the encoding that was assumed. ${ENCODING_ADVICE}`,
    );
  }
  return text.slice(0, fault).trimEnd();
}

export async function readShapefile(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<Source> {
  const files = await unzipMatching(bytes, /\.(shp|dbf|prj|cpg)$/i);
  const paths = Object.keys(files);
  const layers = paths.flatMap(path => /^(.+)\.shp$/i.exec(path)?.[1] ?? []);
  if (layers.length === 0) {
    throw new Error('The archive holds no .shp file.');
  }
  const layer = chooseLayer(layers, options.layer);
  const [shp, dbf, prj, cpg] = ['shp', 'dbf', 'prj', 'cpg'].map(extension => {
    const wanted = `${layer}.${extension}`.toLowerCase();
    const path = paths.find(other => other.toLowerCase() === wanted);
    return path === undefined ? undefined : files[path];
  });
  if (!shp || !dbf) {
    throw new Error(`The archive lacks ${layer}.dbf, which holds the columns.`);
  }
  const { count, isDeleted } = await readingAs('a shapefile', () =>
    indexOf(dbf),
  );
  if (count > importLimits.rows) {
    throw new Error(TOO_MANY_ROWS);
  }
  const [shapes, records] = await readingAs(
    'a shapefile',
    () => [parseShp(shp), parseDbf(dbf, options.encoding ?? cpg)] as const,
  );
  if (shapes.length !== records.length) {
    throw new Error(
      `The shapefile is damaged: it has ${shapes.length} shapes for ${records.length} records.`,
    );
  }
  const source = featureSource(
    records.map((properties, index) => ({
      properties,
      geometry: shapes[index],
    })),
    new TextDecoder().decode(prj).trim() || undefined,
  );
  source.rows = source.rows.filter(row => !isDeleted(row.number));
  source.columns = source.columns.map(wholeLetters);
  for (const row of source.rows) {
    row.cells = row.cells.map(wholeLetters);
  }
  return source;
}
