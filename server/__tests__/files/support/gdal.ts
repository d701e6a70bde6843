import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { scratchFolder } from '../../support/database';
import { fileWith } from './city';
import { geoJson, ogr2ogr, point } from './formats';

// In CI a missing GDAL fails the tests instead.
const runs =
  process.env.CI ||
  ['ogr2ogr', 'projinfo'].every(program => !spawnSync(program).error);

export const describeWithGdal = runs ? describe : describe.skip;
export const testWithGdal = runs ? test : test.skip;

/** The path of a file that GDAL writes from rows of `{x, y, ...columns}`. */
export function converted(name, rows, options) {
  const features = rows.map(({ x, y, ...columns }) => [columns, point(x, y)]);
  return ogr2ogr(
    join(scratchFolder(), name),
    fileWith('rows.json', geoJson(features)),
    options,
  );
}
