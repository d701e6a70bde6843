import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { importLimits } from '../options';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readKml, readKmz } from './kml';
import { readShapefile } from './shapefile';
import { TOO_MANY_ROWS } from './source';
import type { Reader, ReadOptions, Source } from './source';
import { readXlsx } from './xlsx';

export const tableReaders = {
  '.csv': readCsv,
  '.tsv': readCsv,
  '.txt': readCsv,
  '.xlsx': readXlsx,
};

const allReaders: Record<string, Reader | undefined> = {
  '.geojson': readGeoJson,
  '.json': readGeoJson,
  '.zip': readShapefile,
  '.kml': readKml,
  '.kmz': readKmz,
  ...tableReaders,
};

export async function readSource(
  path: string,
  options: ReadOptions,
  readersByExtension = allReaders,
): Promise<Source> {
  const read = readersByExtension[extname(path).toLowerCase()];
  if (!read) {
    throw new Error(
      `The name of the file must end in ${Object.keys(readersByExtension).join(', ')}. Zip a shapefile's parts together, and save an older workbook as .xlsx.`,
    );
  }
  if ((await stat(path)).size > importLimits.fileMegabytes * 2 ** 20) {
    throw new Error(
      `The file is larger than the limit of ${importLimits.fileMegabytes} MB. Split it and import each part.`,
    );
  }
  const source = await read(await readFile(path), options);
  if (source.rows.length === 0) {
    throw new Error('The file holds no rows to import.');
  }
  if (source.rows.length > importLimits.rows) {
    throw new Error(TOO_MANY_ROWS);
  }
  return source;
}
