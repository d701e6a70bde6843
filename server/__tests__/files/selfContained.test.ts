import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  constants,
  existsSync,
  openSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { scratchFolder } from '../support/database';
import { emptyCity, fileWith, pick } from './support/city';
import {
  esriJson,
  geoJson,
  gpx,
  kml,
  point,
  pointLayer,
  zip,
} from './support/formats';
import { converted, describeWithGdal } from './support/gdal';

jest.setTimeout(30_000);

const rows = [{ code: 'V-1', name: 'Own', x: 35.9, y: 31.9 }];
const layer = pointLayer('a', rows);
const asShapefile = text =>
  fileWith('a.zip', zip({ ...layer, 'a.shp': text, 'a.shx': '' }));
const vrt = source =>
  `<OGRVRTDataSource><OGRVRTLayer name="a"><SrcDataSource>${source}</SrcDataSource></OGRVRTLayer></OGRVRTDataSource>`;
const withGrid = file =>
  `GEOGCS["a",DATUM["b",SPHEROID["c",6378388,297],EXTENSION["PROJ4_GRIDS","${file}"]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]`;
const withCrs = name =>
  geoJson([[{ code: 'V-1' }, point(35.9, 31.9)]], {
    crs: { properties: { name } },
  });

function geoPackageWith(statements) {
  const path = converted('a.gpkg', rows, '-nln a -lco SPATIAL_INDEX=NO');
  new Database(path).unsafeMode().exec(statements).close();
  return path;
}

describeWithGdal('a file that points outside itself', () => {
  let city, server, address, other, watch, reached;

  // The other file is a named pipe, which opens for writing only while someone has it open for reading.
  beforeEach(async () => {
    city = await emptyCity();
    reached = [];
    server = createServer((request, response) => {
      reached.push(request.url);
      response.writeHead(404).end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    address = `http://127.0.0.1:${server.address().port}/other.csv`;
    other = join(scratchFolder(), 'other.csv');
    execFileSync('mkfifo', [other]);
    watch = setInterval(() => {
      try {
        closeSync(openSync(other, constants.O_WRONLY + constants.O_NONBLOCK));
        reached.push(other);
      } catch {}
    }, 5);
  });
  afterEach(() => {
    clearInterval(watch);
    server.close();
  });

  test('would be noticed', async () => {
    const crs = `+proj=longlat +ellps=intl +nadgrids=${other}`;
    await city.import('a.csv', 'code,x,y\nV-1,35,31', { crs }).catch(() => {});
    expect(reached).toContain(other);
  });

  test.each([
    ['a virtual layer named .shp', () => asShapefile(vrt(other))],
    [
      'a remote layer named .shp',
      () => asShapefile(vrt(`/vsicurl/${address}`)),
    ],
    ['a virtual layer named .gpkg', () => fileWith('a.gpkg', vrt(other))],
    [
      'a web service named .shp',
      () =>
        asShapefile(
          `<OGRWFSDataSource><URL>${address}</URL></OGRWFSDataSource>`,
        ),
    ],
    [
      'GML with a schema elsewhere',
      () =>
        asShapefile(
          `<wfs:FeatureCollection xmlns:gml="http://www.opengis.net/gml" xsi:schemaLocation="a ${address}?SERVICE=WFS&amp;REQUEST=DescribeFeatureType&amp;TYPENAME=a"/>`,
        ),
    ],
    [
      'an outside entity',
      () =>
        fileWith(
          'a.gpx',
          `<!DOCTYPE gpx SYSTEM "${address}" [<!ENTITY e SYSTEM "${other}">]>${gpx([{ ...rows[0], name: '&e;' }])}`,
        ),
    ],
    [
      'an address as its coordinate system',
      () => fileWith('a.json', withCrs(address)),
    ],
    [
      'a path as its coordinate system',
      () => fileWith('a.json', withCrs(other)),
    ],
    [
      'a PROJ string as its coordinate system',
      () => fileWith('a.json', withCrs(`+proj=longlat +init=${other}:1`)),
    ],
    [
      'a grid in Esri JSON',
      () =>
        fileWith(
          'a.json',
          esriJson(rows, { spatialReference: { wkt: withGrid(address) } }),
        ),
    ],
    [
      'a grid in a .prj',
      () =>
        fileWith(
          'a.zip',
          zip({ ...layer, 'a.prj': withGrid(other).replace('4_', '4\n_') }),
        ),
    ],
    [
      'a grid in a GeoPackage',
      () =>
        geoPackageWith(
          `update gpkg_spatial_ref_sys set organization = 'NONE', definition = '${withGrid(other)}'`,
        ),
    ],
    [
      'a grid in a geodatabase',
      () => {
        const path = converted('a.gdb', rows, '-a_srs EPSG:32636');
        const table = join(path, 'a00000004.gdbtable');
        const text = readFileSync(table, 'latin1').replace(
          /(?<=<WKT>)[^<]+/,
          wkt => withGrid(other).replace('J4', '&#74;4').padEnd(wkt.length),
        );
        writeFileSync(table, text, 'latin1');
        return path;
      },
    ],
    [
      'a view of a virtual table',
      () =>
        geoPackageWith(`
          drop table a;
          create view a as select 1 as fid, null as geom, code from other;
          pragma writable_schema = on;
          insert into sqlite_master values ('table', 'other', 'other', 0,
            'CREATE VIRTUAL TABLE other USING VirtualText(''${other}'', ''UTF-8'', 1, POINT, DOUBLEQUOTE, '','')')`),
    ],
    [
      'a link in place of its table',
      () => {
        const path = converted('a.shp', rows);
        rmSync(path.replace(/shp$/, 'dbf'));
        symlinkSync(other, path.replace(/shp$/, 'dbf'));
        return path;
      },
    ],
  ])('is refused: %s', async (_, pathOf) => {
    await expect(city.importPath(pathOf())).rejects.toThrow(
      /could not be read|not known|another file|no rows|is a link/,
    );
    expect([reached, await city.assets()]).toEqual([[], []]);
  });

  test.each([
    [
      'a network link',
      () => [
        'a.kml',
        kml(rows).replace(
          '<Folder>',
          `$&<NetworkLink><Link><href>${address}</href></Link></NetworkLink>`,
        ),
      ],
    ],
    [
      'an address as a name in its archive',
      () => ['a.zip', zip(pointLayer(`/vsicurl/${address}`, rows))],
    ],
    [
      'a path as a name in its archive',
      () => ['a.zip', zip(pointLayer(`../../../..${other}`, rows))],
    ],
    [
      'a name like a connection string',
      () => ['GPKG:a.gpkg', readFileSync(converted('a.gpkg', rows))],
    ],
  ])('gives only its own rows: %s', async (_, file) => {
    await city.import(...file());
    expect([reached, pick(await city.assets(), 'code')]).toEqual([
      [],
      [['V-1']],
    ]);
    expect(existsSync(`${other}.shp`)).toBe(false);
  });
});
