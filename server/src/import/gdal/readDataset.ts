import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { quoted } from '../problems';
import { featureSource } from '../readers/features';
import type { LooseFeature } from '../readers/features';
import { withArchive } from '../readers/parts';
import type { Part } from '../readers/parts';
import {
  checkRowCount,
  chooseLayer,
  FileProblem,
  readingAs,
  wrongEncoding,
} from '../readers/source';
import type { ReadOptions, Source } from '../readers/source';
import { unknownCrs } from './crs';
import { copyDataset, datasetsAmong, partsOnDisk } from './datasets';
import type { Dataset } from './datasets';
import { shapefile } from './formats';
import { layersOf } from './layers';
import type { Layer } from './layers';
import { onlyDrivers, outputLines } from './run';

/** One feature to a line, in the file's own coordinates. A long id would lose digits as a number. */
const TO_FEATURES = [
  '-f GeoJSONSeq /vsistdout/ -lco COORDINATE_PRECISION=9 -lco RS=NO -a_srs NONE',
  '-dim XY -nlt CONVERT_TO_LINEAR -preserve_fid -resolveDomains -mapFieldType Integer64=String',
].flatMap(options => options.split(' '));
/** Ends the name of the field in which GDAL gives the word for a coded value. */
const RESOLVED = '_resolved';
const UNDECODED = '\ufffd';

/** A shapefile's field may cut its last letter in half. Any other bytes that are not UTF-8 mean another encoding. */
function wholeLetters(
  line: string,
  { encoding = 'utf-8' }: ReadOptions,
): string {
  const text = line.replaceAll(`${UNDECODED}"`, '"');
  if (text.includes(UNDECODED)) {
    throw wrongEncoding(encoding);
  }
  return text;
}

function featureOf(line: string): LooseFeature {
  const feature = JSON.parse(line);
  const { properties } = feature;
  for (const name in line.includes(RESOLVED) ? properties : {}) {
    if (name + RESOLVED in properties) {
      properties[name] = properties[name + RESOLVED] ?? properties[name];
      delete properties[name + RESOLVED];
    }
  }
  return feature;
}

/** GDAL overlooks a missing table, an unreadable .prj, and shapes that are fewer than the records. */
async function checkShapefile(
  { name, parts }: Dataset,
  path: string,
  layer: Layer,
  options: ReadOptions,
): Promise<void> {
  if (!parts.has('.dbf')) {
    throw new Error(`it lacks ${name}.dbf, which holds the columns.`);
  }
  const countBytes = { start: 4, end: 7 };
  const dbf = createReadStream(path.replace(/shp$/, 'dbf'), countBytes);
  const count = (await buffer(dbf)).readUInt32LE();
  checkRowCount(count);
  if (count !== layer.count) {
    throw new Error(`it has ${layer.count} shapes for ${count} records.`);
  }
  if (parts.get('.prj')?.size && !layer.crs && !options.crs) {
    throw unknownCrs(`${name}.prj`);
  }
}

/** Empty layers and tables without geometry, such as QGIS's styles, are read only by name. */
function chosenLayer(
  layers: readonly Layer[],
  prefix: string,
  wanted: string | undefined,
): Layer {
  const filled = layers.filter(one => one.count > 0 && one.hasGeometry);
  const offered = wanted || filled.length === 0 ? layers : filled;
  if (!offered.some(({ count }) => count > 0)) {
    throw new FileProblem('The file holds no rows to import.');
  }
  const names = offered.map(({ name }) => prefix + name);
  const layer = offered[names.indexOf(chooseLayer(names, wanted))];
  if (layer.name.startsWith('-')) {
    throw new FileProblem(
      `GDAL would take the layer ${quoted(layer.name)} for an option. Rename it.`,
    );
  }
  return layer;
}

async function readCopy(
  dataset: Dataset,
  folder: string,
  prefix: string,
  options: ReadOptions,
): Promise<Source> {
  const { format } = dataset;
  const isShapefile = format === shapefile;
  const env = {
    ...(await onlyDrivers(format.driver, 'GeoJSONSeq')),
    SHAPE_RESTORE_SHX: dataset.parts.has('.shx') ? 'NO' : 'YES',
    // With no .cpg, GDAL would assume Latin-1 and garble Arabic.
    SHAPE_ENCODING:
      options.encoding ?? (dataset.parts.has('.cpg') ? undefined : 'UTF-8'),
  };
  const run = { cwd: folder, env };
  const file = await copyDataset(dataset, folder);
  await format.prepare?.(join(folder, file), options);
  const layers = await layersOf(file, run);
  const layer = chosenLayer(layers, prefix, isShapefile ? '' : options.layer);
  if (isShapefile) {
    await checkShapefile(dataset, join(folder, file), layer, options);
  }
  checkRowCount(layer.count);

  async function* features(): AsyncGenerator<LooseFeature[]> {
    const args = [...TO_FEATURES, file, layer.name];
    for await (const lines of outputLines('ogr2ogr', args, run)) {
      yield lines.map(line =>
        featureOf(isShapefile ? wholeLetters(line, options) : line),
      );
    }
  }
  const source = await featureSource(features(), layer.idColumn);
  return { ...source, spatial: layer.hasGeometry, crs: layer.crs };
}

async function readParts(
  parts: readonly Part[],
  options: ReadOptions,
): Promise<Source> {
  const datasets = datasetsAmong(parts);
  if (datasets.length === 0) {
    throw new Error(
      'The file holds no shapefile, GeoPackage or file geodatabase.',
    );
  }
  // Among several datasets, a layer is named as DATASET or DATASET/LAYER.
  const names = datasets.map(({ name, format }) =>
    format === shapefile ? name : name + format.extension,
  );
  const isSole = datasets.length === 1 && datasets[0].format !== shapefile;
  const outer = names.find(
    one => isSole || options.layer?.startsWith(`${one}/`),
  );
  const name = outer ?? chooseLayer(names, options.layer);
  const dataset = datasets[names.indexOf(name)];
  const inner = { ...options, layer: outer && options.layer };
  const folder = await mkdtemp(join(tmpdir(), 'waterops-import-'));
  try {
    return await readingAs(dataset.format.title, () =>
      readCopy(dataset, folder, isSole ? '' : `${name}/`, inner),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

export async function readGisFile(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  return readParts(await partsOnDisk(path), options);
}

export function readGisArchive(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  return withArchive(path, parts => readParts(parts, options));
}
