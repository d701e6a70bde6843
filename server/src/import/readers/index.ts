import { realpath, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { readGisArchive, readGisFile } from '../gdal/readDataset';
import { readCsv } from './csv';
import { readGpx } from './gpx';
import { readJson } from './json';
import { readKml, readKmz } from './kml';
import { checkRowCount } from './source';
import type { Reader, ReadOptions, Source } from './source';
import { readXlsx } from './xlsx';

export const tableReaders = {
  '.csv': readCsv,
  '.tsv': readCsv,
  '.txt': readCsv,
  '.xlsx': readXlsx,
};

const allReaders: Record<string, Reader | undefined> = {
  '.geojson': readJson,
  '.json': readJson,
  '.kml': readKml,
  '.kmz': readKmz,
  '.gpx': readGpx,
  '.shp': readGisFile,
  '.gpkg': readGisFile,
  '.gdb': readGisFile,
  '.zip': readGisArchive,
  ...tableReaders,
};

export async function readSource(
  path: string,
  options: ReadOptions,
  readersByExtension = allReaders,
): Promise<Source> {
  // A folder is searched for datasets, as a shapefile's neighbours are.
  const ending = (await stat(path)).isDirectory() ? '.shp' : extname(path);
  const read = readersByExtension[ending.toLowerCase()];
  if (!read) {
    throw new Error(
      `The name of the file must end in ${Object.keys(readersByExtension).join(', ')}. Save it again in one of those formats.`,
    );
  }
  const source = await read(await realpath(path), options);
  if (source.rows.length === 0) {
    throw new Error('The file holds no rows to import.');
  }
  checkRowCount(source.rows.length);
  return source;
}
