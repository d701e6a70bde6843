import { readFileSync, truncateSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { runSql, scratchDatabase } from '../support/database';
import { waterops } from '../support/processes';
import { counts, emptyCity, fileWith, pick } from './support/city';
import {
  filesUnder,
  geoJson,
  inWindows1256,
  ogr2ogr,
  point,
  pointLayer,
  zip,
  zipClaiming,
} from './support/formats';
import { converted, describeWithGdal } from './support/gdal';
import { expectTwoValves, valves } from './support/twoValves';

jest.setTimeout(30_000);

const layer = pointLayer('valves', valves);
const layerIn1256 = pointLayer('valves', valves, inWindows1256);

let city;
beforeEach(async () => {
  city = await emptyCity();
});

test('without GDAL, says how to install it and still reads GeoJSON', async () => {
  const database = await scratchDatabase();
  const run = (...args) =>
    waterops(
      { ...database, env: { ...database.env, PATH: database.folder } },
      args,
    );
  const load = (...file) =>
    run('import', fileWith(...file), '--as=valve', '--zone=north');
  await run('zone', 'add', 'north', 'North');
  expect((await load('a.zip', zip(layer))).stderr).toContain(
    'apt install gdal-bin proj-bin',
  );
  expect(
    await load('a.json', geoJson([[{ code: 'V-1' }, point(35, 31)]])),
  ).toMatchObject({ code: 0 });
});

describeWithGdal('through GDAL', () => {
  test.each([
    ['a shapefile in UTF-8 with no .cpg', 'a.zip', zip(layer)],
    [
      'a shapefile whose .cpg names Windows-1256',
      'a.zip',
      zip({ ...layerIn1256, 'VALVES.CPG': 'ANSI 1256' }),
    ],
    ['a shapefile in a named encoding', 'a.zip', zip(layerIn1256), 'cp1256'],
    [
      'a shapefile with a deleted record, zipped on a Mac',
      'a.zip',
      zip({
        ...pointLayer('gis/valves', [
          { ...valves[0], code: 'V-0', deleted: true },
          ...valves,
        ]),
        '__MACOSX/gis/._valves.shp': 'resource fork',
      }),
    ],
  ])(
    'reads the same valves from %s',
    async (...[, name, content, encoding]) => {
      await expectTwoValves(
        city,
        await city.import(name, content, { encoding }),
      );
    },
  );

  test.each([
    ['a.shp', '-lco ENCODING=UTF-8'],
    ['a.gpkg', ''],
    ['a.gdb', '-f OpenFileGDB'],
  ])('reads the same valves from %s, zipped or not', async (name, options) => {
    const path = converted(name, valves, options);
    await expectTwoValves(city, await city.importPath(path));
    const zipped = await city.import('a.zip', zip(filesUnder(dirname(path))));
    expect(counts(zipped)).toEqual({ unchanged: 2 });
    expect(pick(await city.assets(), 'attributes').flat()).toEqual([{}, {}]);
  });

  test.each([
    [
      'a shapefile in another encoding',
      'a.zip',
      zip(layerIn1256),
      '--encoding',
    ],
    ['a cut-off archive', 'a.zip', zip(layer).slice(0, 99), 'zip archive'],
    [
      'a cut-off shapefile',
      'a.zip',
      zip({ ...layer, 'valves.shp': layer['valves.shp'].subarray(0, 140) }),
      'as a shapefile',
    ],
    [
      'shapes of another layer',
      'a.zip',
      zip({
        ...pointLayer('valves', valves.slice(1)),
        'valves.dbf': layer['valves.dbf'],
      }),
      '1 shapes for 2 records',
    ],
    [
      'a shapefile without columns',
      'a.zip',
      zip({ 'valves.shp': layer['valves.shp'] }),
      'valves.dbf',
    ],
    [
      'an archive of other things',
      'a.zip',
      zip({ 'a.txt': 'text' }),
      'no shapefile',
    ],
    ['a GeoPackage that is not one', 'a.gpkg', 'text', 'as a GeoPackage'],
    [
      'a dataset past the size limit',
      'a.zip',
      zipClaiming('a.shp', 'text', 501 * 2 ** 20),
      'limit of 500 MB',
    ],
  ])('says what to do about %s', async (_, name, content, message) => {
    await expect(city.import(name, content)).rejects.toThrow(message);
  });

  test('refuses a geodatabase whose table is cut short', async () => {
    const path = converted('a.gdb', valves, '-f OpenFileGDB');
    const table = join(path, 'a00000009.gdbtable');
    truncateSync(table, readFileSync(table).length - 20);
    await expect(city.importPath(path)).rejects.toThrow(
      'as a file geodatabase',
    );
  });

  test('names the layers of a GeoPackage, and the datasets of an archive', async () => {
    const path = converted('net.gpkg', valves, '-nln valves');
    ogr2ogr(path, converted('old.gpkg', valves.slice(1)), '-update -nln old');
    const archive = zip({ ...filesUnder(dirname(path)), ...layer });
    await expect(city.importPath(path)).rejects.toThrow(
      '--layer one of "valves", "old"',
    );
    await expect(city.import('a.zip', archive)).rejects.toThrow(
      '--layer one of "valves", "net.gpkg"',
    );
    await expect(
      city.import('a.zip', archive, { layer: 'net.gpkg' }),
    ).rejects.toThrow('"net.gpkg/valves", "net.gpkg/old"');
    const summaries = [
      await city.importPath(path, { layer: 'Old' }),
      await city.import('a.zip', archive, { layer: 'net.gpkg/old' }),
      await city.import('a.zip', archive, { layer: 'valves' }),
    ];
    expect(summaries.map(counts)).toEqual([
      { added: 1 },
      { unchanged: 1 },
      { added: 1, unchanged: 1 },
    ]);
  });

  test('reads the words of coded values, long ids, and edits that an open GIS has saved', async () => {
    const path = converted(
      'a.gpkg',
      [{ kind: 7, serial: 1, x: 35, y: 31 }],
      '-nln valves',
    );
    await runSql(
      { file: path },
      `
    create table gpkg_data_columns (table_name, column_name, name, title, description, mime_type, constraint_name);
    create table gpkg_data_column_constraints (constraint_name, constraint_type, value, min, min_is_inclusive, max, max_is_inclusive, description);
    insert into gpkg_data_columns values ('valves', 'kind', null, null, null, null, 'kinds');
    insert into gpkg_data_column_constraints values ('kinds', 'enum', '7', null, null, null, null, 'Air release');
    alter table valves add column tag integer;`,
    );
    const gis = new Database(path);
    gis.function('ST_IsEmpty', _ => 1);
    ['MinX', 'MaxX', 'MinY', 'MaxY'].forEach(name =>
      gis.function(`ST_${name}`, _ => 0),
    );
    gis.exec(
      'pragma journal_mode = wal; update valves set tag = 9007199254740993',
    );
    await city
      .importPath(path, { map: { key: 'fid' } })
      .finally(() => gis.close());
    expect(await city.assets()).toMatchObject([
      {
        code: 'V-1',
        kind: 'air',
        kindLabel: 'Air release',
        attributes: { tag: '9007199254740993' },
      },
    ]);
  });

  test("drops a letter that a shapefile's field cuts in half", async () => {
    const cut = { ...valves[0], name: 'محبس المستشفيات' };
    await city.import('a.zip', zip(pointLayer('valves', [cut])));
    expect(pick(await city.assets(), 'name')).toEqual([['محبس المستشف']]);
  });

  test('refuses a shapefile past the row limit by its header', async () => {
    const files = pointLayer('valves', valves);
    files['valves.dbf'].writeUInt32LE(2 ** 31, 4);
    await expect(city.import('a.zip', zip(files))).rejects.toThrow(
      'limit of 500000 rows',
    );
  });
});
