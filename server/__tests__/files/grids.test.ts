import { readFileSync } from 'node:fs';
import { metresBetween } from '@waterops/domain';
import { causes, emptyCity } from './support/city';
import { esriJson, geoJson, point, pointLayer, zip } from './support/formats';
import { converted, describeWithGdal } from './support/gdal';

jest.setTimeout(30_000);

// On the zone's central meridian, 0.9996 times the meridian arc to 30° north.
const [x, y] = [500_000, 3_318_785.35];
const rows = [{ code: 'V-1', x, y }];
const withPrj = prj =>
  zip({ ...pointLayer('valves', rows), 'valves.prj': prj });

describeWithGdal('coordinate systems', () => {
  let city, utm, onALocalDatum;
  beforeAll(() => {
    const path = converted('a.shp', rows, '-a_srs EPSG:32636');
    utm = readFileSync(path.replace(/shp$/, 'prj'), 'utf8');
    onALocalDatum = utm
      .replaceAll('WGS_1984', 'Local_1950')
      .replace('6378137.0,298.257223563', '6378388.0,297.0');
  });
  beforeEach(async () => {
    city = await emptyCity();
  });
  const metresOff = async (lng, lat) =>
    metresBetween((await city.assets())[0], { lat, lng });

  test.each([
    ['a .prj', () => ['a.zip', withPrj(utm)]],
    [
      'a crs member',
      () => [
        'a.json',
        geoJson([[{ code: 'V-1' }, point(x, y)]], {
          crs: { properties: { name: 'urn:ogc:def:crs:EPSG::32636' } },
        }),
      ],
    ],
    [
      "Esri's number",
      () => ['a.json', esriJson(rows, { spatialReference: { wkid: 32636 } })],
    ],
    [
      "Esri's text",
      () => ['a.json', esriJson(rows, { spatialReference: { wkt: utm } })],
    ],
    [
      '--crs',
      () => [
        'a.csv',
        `code,Easting,Northing\nV-1,${x},${y}`,
        { crs: 'EPSG:32636' },
      ],
    ],
    [
      'a PROJ string',
      () => [
        'a.csv',
        `code,wkt\nV-1,POINT (${x} ${y})`,
        { crs: '+proj=utm +zone=36 +ellps=GRS80 +towgs84=0,0,0' },
      ],
    ],
    [
      '--crs in place of the .prj',
      () => ['a.zip', withPrj(onALocalDatum), { crs: 'epsg:32636' }],
    ],
  ])('takes the system from %s', async (_, file) => {
    await city.import(...file());
    expect(await metresOff(33, 30)).toBeLessThan(0.02);
  });

  // Each x and y is PROJ's for that longitude and latitude.
  test.each([
    [28191, 169035.4, 145227.8, 35.2, 31.9],
    [22992, 634136.4, 809998.3, 31.2, 30],
    [27700, 468748.6, 233978.3, -1, 52],
    [2053, -10011.8, 2876838.4, 29.1, -26],
    [2263, 984250.0, 194305.3, -74, 40.7],
    [4229, 31.19833, 29.999835, 31.2, 30],
  ])('places a point of EPSG:%d', async (code, east, north, lng, lat) => {
    await city.import('a.csv', `code,x,y\nV-1,${east},${north}`, {
      crs: `EPSG:${code}`,
    });
    expect(await metresOff(lng, lat)).toBeLessThan(2);
  });

  test.each([
    ['a.shp', 31467, 9.18, 48.78],
    ['a.shp', 32637, 35.9, 31.9],
    ['a.gpkg', 3857, 35.9, 31.9],
    ['a.gdb', 22770, 36.29, 33.51],
  ])(
    'reads %s on EPSG:%d back to where it was',
    async (name, code, lng, lat) => {
      await city.importPath(
        converted(
          name,
          [{ code: 'V-1', x: lng, y: lat }],
          `-t_srs EPSG:${code}`,
        ),
      );
      expect(await metresOff(lng, lat)).toBeLessThan(0.05);
    },
  );

  test('refuses a datum with no known shift, and a system that is none', async () => {
    await expect(city.import('a.zip', withPrj(onALocalDatum))).rejects.toThrow(
      /no known shift.*--crs/,
    );
    await expect(city.import('a.zip', withPrj('Site grid'))).rejects.toThrow(
      /not known.*--crs/,
    );
    await expect(
      city.import('a.zip', withPrj(utm), { crs: 'EPSG:1' }),
    ).rejects.toThrow('"EPSG:1" is not known');
  });

  test('refuses only the rows that the system cannot place', async () => {
    const summary = await city.import(
      'a.csv',
      'code,x,y\nV-1,35.2,31.9\nV-2,500000,3318785\nV-3,,1\nV-4,169035.4,145227.8',
      { crs: 'EPSG:28191', skipInvalid: true },
    );
    expect(causes(summary)).toEqual([
      expect.stringMatching(/^2: .*degrees.*--crs/),
      expect.stringMatching(/^3: .*no known shift/),
      '4: has no longitude',
    ]);
    expect(await metresOff(35.2, 31.9)).toBeLessThan(2);
  });
});
