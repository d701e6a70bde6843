import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { metresBetween } from '@waterops/domain';
import { strFromU8, unzipSync } from 'fflate';
import { causes, counts, emptyCity, fileWith, pick } from './support/city';
import {
  geoJson,
  inWindows1256,
  kml,
  point,
  pointLayer,
  workbook,
  zip,
} from './support/formats';

const valves = [
  { code: 'V-1', name: 'محبس السوق', status: 'Opened', x: 35.91, y: 31.95 },
  { code: 'V-2', name: 'School gate', status: 'مغلق', x: 35.925, y: 31.961 },
];
const EXPECTED = [
  ['V-1', 'محبس السوق', 'open', 31.95, 35.91],
  ['V-2', 'School gate', 'closed', 31.961, 35.925],
];
const grid = [
  ['code', 'name', 'status', 'lng', 'lat'],
  ...valves.map(Object.values),
];
const csv = grid.map(cells => cells.join()).join('\n');
const features = valves.map(({ x, y, ...rest }) => [rest, point(x, y, 812)]);
const layer = pointLayer('valves', valves);
const layerIn1256 = pointLayer('valves', valves, inWindows1256);

const UTM_36N =
  'PROJCS["WGS_1984_UTM_Zone_36N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",33.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
const ON_A_LOCAL_DATUM = UTM_36N.replaceAll('WGS_1984', 'Local_1950').replace(
  '6378137.0,298.257223563',
  '6378388.0,297.0',
);

let city;
beforeEach(async () => {
  city = await emptyCity();
});

test.each([
  ['CSV', 'a.csv', csv],
  ['CSV with a byte-order mark', 'a.CSV', `\ufeff${csv}`],
  [
    'CSV with semicolons and decimal commas',
    'a.csv',
    `sep=;\r\n${csv.replaceAll(',', ';').replaceAll('.', ',')}`,
  ],
  [
    'CSV in Arabic digits',
    'a.csv',
    csv.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]).replaceAll('.', '٫'),
  ],
  [
    'CSV with a title, empty rows and a repeated header',
    'a.csv',
    `Valves, all zones\nZone:,North\n\n${csv}\n,,,,\n${grid[0]}\n\n`,
  ],
  [
    'CSV with other spellings and degrees, minutes and seconds',
    'a.csv',
    " Valve Code ,الاسم,STATUS,Latitude,Lon\nv-1,محبس السوق,OPEN,31°57'N,35.91\rv-2,School gate,closed,31.961,35°55'30\"E",
  ],
  [
    'CSV with Arabic headings',
    'a.csv',
    csv.replace(/.*/, 'رمز المحبس,اسم المحبس,حالة المحبس,خط الطول,خط العرض'),
  ],
  [
    'CSV with WKT',
    'a.csv',
    'code,name,status,WKT\nV-1,محبس السوق,open,Point Z (35.91 31.95 8)\nV-2,School gate,closed,SRID=4326;POINT(٣٥٫٩٢٥ ٣١٫٩٦١ 8)',
  ],
  [
    'CSV with no-break spaces and direction marks',
    'a.csv',
    csv.replaceAll(' ', '\u00a0').replace(/V-|31\./g, '\u200e$&'),
  ],
  ['CSV in Windows-1256', 'a.csv', inWindows1256(csv), 'windows-1256'],
  [
    'Unicode Text',
    'a.txt',
    Buffer.from(`\ufeff${csv.replaceAll(',', '\t')}`, 'utf16le'),
    'utf-16le',
  ],
  ['GeoJSON', 'a.geojson', geoJson(features)],
  [
    'KML with a placemark in a comment',
    'a.kml',
    kml(valves).replace('<Folder>', '<Folder><!-- <Placemark></Placemark> -->'),
  ],
  [
    'KML with extensions',
    'a.kml',
    kml(valves)
      .replace('<kml', '<kml xmlns:gx="http://www.google.com/kml/ext/2.2"')
      .replace('<Point>', '<Point><gx:drawOrder>1</gx:drawOrder>'),
  ],
  ['KML with a prefix', 'a.kml', kml(valves).replace(/<\/?(?=\w)/g, '$&kml:')],
  ['KMZ', 'a.kmz', zip({ 'doc.kml': kml(valves) })],
  [
    'KMZ from GDAL',
    'a.kmz',
    zip({ 'doc.kml': kml([]), 'layers/valves.kml': kml(valves) }),
  ],
  ['a shapefile in UTF-8 with no .cpg', 'a.zip', zip(layer)],
  [
    'a shapefile whose .cpg names Windows-1256',
    'a.zip',
    zip({ ...layerIn1256, 'VALVES.CPG': '1256' }),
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
  [
    'a workbook with a cover sheet and a title',
    'a.xlsx',
    workbook({ Cover: [['Valve survey']], Valves: [['Valves'], [], ...grid] }),
  ],
])('reads the same valves from %s', async (...[, name, content, encoding]) => {
  const summary = await city.import(name, await content, { encoding });
  expect(causes(summary)).toEqual([]);
  expect(
    pick(await city.assets(), 'code', 'name', 'status', 'lat', 'lng'),
  ).toEqual(EXPECTED);
});

test.each([
  ['a CSV in another encoding', 'a.csv', inWindows1256(csv), '--encoding'],
  ['a shapefile in another encoding', 'a.zip', zip(layerIn1256), '--encoding'],
  ['an unclosed quote', 'a.csv', `${csv}\nV-3,"Gate,open,1,2`, 'Row 4'],
  ['too many rows', 'a.csv', 'V\n'.repeat(2e6), 'limit of 500000 rows'],
  ['no rows', 'a.csv', 'code,lat,lng\n', 'no rows'],
  [
    'no code',
    'a.csv',
    'Survey\nfid,lat,lng\n1,2,3',
    '"fid", "lat", "lng". Use --map code=COLUMN',
  ],
  ['no position', 'a.csv', 'code,north\nV-1,2', '--map lat=COLUMN'],
  ['a column twice', 'a.csv', 'code,lat,LAT,lng\nV-1,1,2,3', 'same name'],
  ['cut-off GeoJSON', 'a.geojson', geoJson(features).slice(0, 99), 'GeoJSON'],
  ['other JSON', 'a.json', 'null', 'not a GeoJSON'],
  ['cut-off KML', 'a.kml', kml(valves).slice(0, -90), 'as KML'],
  ['a cut-off archive', 'a.zip', zip(layer).slice(0, 99), 'zip archive'],
  [
    'a cut-off shapefile',
    'a.zip',
    zip({ ...layer, 'valves.shp': layer['valves.shp'].subarray(0, 140) }),
    '1 shapes for 2 records',
  ],
  [
    'a shapefile without columns',
    'a.zip',
    zip({ 'valves.shp': layer['valves.shp'] }),
    'valves.dbf',
  ],
  [
    'a datum with no known shift',
    'a.zip',
    zip({ ...layer, 'valves.prj': ON_A_LOCAL_DATUM }),
    /datum.*--crs/,
  ],
  [
    'a displaced datum on the usual ellipsoid',
    'a.zip',
    zip({
      ...layer,
      'valves.prj': UTM_36N.replace('D_WGS_1984', 'D_GGRS_1987'),
    }),
    /datum.*--crs/,
  ],
  [
    'a .prj that is not one',
    'a.zip',
    zip({ ...layer, 'valves.prj': 'Site grid' }),
    /not known.*--crs/,
  ],
  ['an unknown format', 'a.dwg', 'AC1027', '.geojson'],
])('says what to do about %s', async (_, name, content, message) => {
  await expect(city.import(name, content)).rejects.toThrow(message);
});

test.each([
  ['a.zip', zip({ ...layer, ...pointLayer('old', valves.slice(1)) })],
  ['a.xlsx', workbook({ valves: grid, old: grid.slice(0, 2) })],
])('asks which layer of %s is meant', async (name, content) => {
  await expect(city.import(name, await content)).rejects.toThrow(
    '--layer one of "valves", "old"',
  );
  const summary = await city.import(name, await content, { layer: 'Old' });
  expect(counts(summary)).toEqual({ added: 1 });
});

test('reads KML lines in parts, tracks, and the data of a schema', async () => {
  const placemark = (code, shape) =>
    `<Placemark><ExtendedData><SchemaData><SimpleData name="code"><![CDATA[${code}]]></SimpleData></SchemaData></ExtendedData>${shape}</Placemark>`;
  const line = text =>
    `<LineString><coordinates>${text}</coordinates></LineString>`;
  const parts = line('\n 35.1, 32.1,0\n\t35.2,32.2 ') + line('35,32 35.3,32');
  const track =
    '<gx:coord>35.1 32 800</gx:coord><gx:coord>35 32.1 801</gx:coord>';
  const summary = await city.import(
    'a.kml',
    `<kml>${placemark('L-1', `<MultiGeometry>${parts}</MultiGeometry>`)}
      ${placemark('L-2', `<gx:Track>${track}</gx:Track>`)}
      ${placemark('L-3', line(''))}</kml>`,
    { as: 'line', skipInvalid: true },
  );
  expect(causes(summary)).toEqual([expect.stringContaining('no position')]);
  expect(
    (await city.lines()).map(({ points }) =>
      points.map(({ lng, lat }) => `${lng},${lat}`).join(' '),
    ),
  ).toEqual(['35.1,32.1 35.2,32.2', '35,32 35.3,32', '35.1,32 35,32.1']);
});

test('reads a workbook whose rows are formatted to a stray value in the sheet’s last cell', async () => {
  const parts = unzipSync(await workbook({ grid }));
  const path = 'xl/worksheets/sheet1.xml';
  const padding = Array.from(
    { length: 2 ** 20 - grid.length - 1 },
    (_, index) => `<row r="${grid.length + index + 1}"/>`,
  );
  const sheet = strFromU8(parts[path]).replace(
    '</sheetData>',
    `${padding.join('')}<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&`,
  );
  const summary = await city.import('a.xlsx', zip({ ...parts, [path]: sheet }));
  expect(counts(summary)).toEqual({ added: 2 });
}, 60_000);

test("drops a letter that a shapefile's field cuts in half", async () => {
  const cut = { ...valves[0], name: 'محبس المستشفيات' };
  await city.import('a.zip', zip(pointLayer('valves', [cut])));
  expect(pick(await city.assets(), 'name')).toEqual([['محبس المستشف']]);
});

test('numbers rows as a spreadsheet does', async () => {
  const rows = [[], ['Valves'], grid[0], [], ['V-1', 'Gate', 'ajar', 1, 2]];
  const fromCsv = await city.import('a.csv', rows.join('\n'));
  const fromXlsx = await city.import('a.xlsx', await workbook({ rows }));
  expect(pick([...fromCsv.invalid, ...fromXlsx.invalid], 'row')).toEqual([
    [5],
    [5],
  ]);
});

// On the zone's central meridian, 0.9996 times the meridian arc to 30° north.
const [x, y] = [500_000, 3_318_785.35];
const inMetres = pointLayer('valves', [{ code: 'V-1', x, y }]);

test.each([
  ['a .prj', 'a.zip', zip({ ...inMetres, 'valves.prj': UTM_36N }), undefined],
  [
    'a crs member',
    'a.geojson',
    geoJson([[{ code: 'V-1' }, point(x, y)]], {
      crs: {
        type: 'name',
        properties: { name: 'urn:ogc:def:crs:EPSG::32636' },
      },
    }),
    undefined,
  ],
  ['--crs', 'a.csv', `code,Easting,Northing\nV-1,${x},${y}`, 'EPSG:32636'],
  [
    '--crs in place of the .prj',
    'a.zip',
    zip({ ...inMetres, 'valves.prj': ON_A_LOCAL_DATUM }),
    'epsg:32636',
  ],
])('takes the projection from %s', async (_, name, content, crs) => {
  await city.import(name, content, { crs });
  const [valve] = await city.assets();
  expect(valve.lat).toBeCloseTo(30, 6);
  expect(valve.lng).toBeCloseTo(33, 6);
});

// Each x and y is PROJ's for that longitude and latitude.
test.each([
  [28191, 169035.4, 145227.8, 35.2, 31.9],
  [2039, 219036.2, 645229.7, 35.2, 31.9],
  [22992, 634136.4, 809998.3, 31.2, 30],
  [28992, 128410.1, 445806.5, 5, 52],
  [27700, 468748.6, 233978.3, -1, 52],
  [2056, 2642695.4, 1205590.5, 8, 47],
  [2053, -10011.8, 2876838.4, 29.1, -26],
  [2263, 984250.0, 194305.3, -74, 40.7],
  [3857, 3996369.7, 3750191.2, 35.9, 31.9],
  [4229, 31.19833, 29.999835, 31.2, 30],
])('places a point of EPSG:%d', async (code, east, north, lng, lat) => {
  await city.import('a.csv', `code,x,y\nV-1,${east},${north}`, {
    crs: `EPSG:${code}`,
  });
  const [valve] = await city.assets();
  expect(metresBetween(valve, { lat, lng })).toBeLessThan(2);
});

test.each([6991, 24047, 5513])(
  'refuses EPSG:%d, which it would misplace',
  async code => {
    const table = 'code,x,y\nV-1,219036,645229';
    await expect(
      city.import('a.csv', table, { crs: `EPSG:${code}` }),
    ).rejects.toThrow('save the file as EPSG:4326');
  },
);

test('does not take degrees for the metres of a grid', async () => {
  const both = `code,x,y,lat,lng\nV-1,${x},${y},30,33`;
  const summary = await city.import('a.csv', both, { crs: 'EPSG:32636' });
  expect(causes(summary)).toEqual([expect.stringMatching(/degrees.*--crs/)]);
});

test('refuses a file past the size limit', async () => {
  const path = fileWith('a.csv', csv);
  truncateSync(path, 101 * 2 ** 20);
  await expect(city.importPath(path)).rejects.toThrow('limit of 100 MB');
});

test('refuses a shapefile past the row limit by its header', async () => {
  const files = pointLayer('valves', valves);
  files['valves.dbf'].writeUInt32LE(2 ** 31, 4);
  await expect(city.import('a.zip', zip(files))).rejects.toThrow(
    'limit of 500000 rows',
  );
});

test.each(['a.zip', 'a.xlsx', 'a.kmz'])(
  'refuses %s past the unzipped limit without unzipping it',
  async name => {
    const archive = Buffer.from(zip({ 'a.dbf': randomBytes(300_000) }));
    const directory = archive.lastIndexOf('PK\x01\x02');
    archive.writeUInt32LE(251 * 2 ** 20, directory + 24);
    await expect(city.import(name, archive)).rejects.toThrow('limit of 250 MB');
  },
);
