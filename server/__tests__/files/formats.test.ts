import { truncateSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { causes, counts, emptyCity, fileWith, pick } from './support/city';
import {
  esriJson,
  geoJson,
  gpx,
  inWindows1256,
  kml,
  point,
  workbook,
  zip,
  zipClaiming,
} from './support/formats';
import { expectTwoValves, valves } from './support/twoValves';

const grid = [
  ['code', 'name', 'status', 'lng', 'lat'],
  ...valves.map(Object.values),
];
const csv = grid.map(cells => cells.join()).join('\n');
const features = valves.map(({ x, y, ...rest }) => [rest, point(x, y, 812)]);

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
    'GeoJSON in Windows-1256',
    'a.json',
    inWindows1256(geoJson(features)),
    'cp1256',
  ],
  [
    'Esri JSON with coded values',
    'a.json',
    esriJson([{ ...valves[0], status: 1 }, valves[1]], {
      fields: [
        {
          name: 'status',
          domain: { codedValues: [{ code: 1, name: 'Open' }] },
        },
      ],
    }),
  ],
  [
    'KML with its columns in an HTML table',
    'a.kml',
    kml(valves)
      .replaceAll(
        '<ExtendedData>',
        '<description><![CDATA[<table><tr><th>Field<th>Value',
      )
      .replaceAll(
        '</ExtendedData>',
        '<tr><td>zone<td>&lt;Null&gt;</table>]]></description>',
      )
      .replace(
        /<Data name="(\w+)"><value>(.*?)<\/value><\/Data>/g,
        '<tr><td><b>$1</b></td><td>$2</td></tr>',
      ),
  ],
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
  ['GPX', 'a.gpx', gpx(valves)],
  ['KMZ', 'a.kmz', zip({ 'doc.kml': kml(valves) })],
  [
    'KMZ from GDAL',
    'a.kmz',
    zip({ 'doc.kml': kml([]), 'layers/valves.kml': kml(valves) }),
  ],
  [
    'a workbook with a cover sheet and a title',
    'a.xlsx',
    workbook({ Cover: [['Valve survey']], Valves: [['Valves'], [], ...grid] }),
  ],
])('reads the same valves from %s', async (...[, name, content, encoding]) => {
  const summary = await city.import(name, await content, { encoding });
  await expectTwoValves(city, summary);
});

test.each([
  ['a CSV in another encoding', 'a.csv', inWindows1256(csv), '--encoding'],
  ['an unclosed quote', 'a.csv', `${csv}\nV-3,"Gate,open,1,2`, 'Row 4'],
  ['too many rows', 'a.csv', 'V\n'.repeat(2e6), 'limit of 500000 rows'],
  ['no rows', 'a.csv', 'code,lat,lng\n', 'no rows'],
  [
    'no code',
    'a.csv',
    'Survey\ntag,lat,lng\n1,2,3',
    '"tag", "lat", "lng". Use --map code=COLUMN',
  ],
  ['no position', 'a.csv', 'code,north\nV-1,2', '--map lat=COLUMN'],
  ['a column twice', 'a.csv', 'code,lat,LAT,lng\nV-1,1,2,3', 'same name'],
  ['cut-off GeoJSON', 'a.geojson', geoJson(features).slice(0, 99), 'GeoJSON'],
  [
    'part of an ArcGIS layer',
    'a.json',
    esriJson(valves, { exceededTransferLimit: true }),
    'whole layer',
  ],
  ['other JSON', 'a.json', 'null', 'not a GeoJSON'],
  ['cut-off KML', 'a.kml', kml(valves).slice(0, -90), 'as KML'],
  ['an unknown format', 'a.dwg', 'AC1027', '.geojson'],
])('says what to do about %s', async (_, name, content, message) => {
  await expect(city.import(name, content)).rejects.toThrow(message);
});

test.each([
  [
    'a.kml',
    kml(valves)
      .replace('<Folder>', '$&<name>valves</name>')
      .replace('</Placemark>', '$&</Folder><Folder><name>old</name>'),
  ],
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

test('knows the waypoints and tracks of a GPX file by their names', async () => {
  const file = gpx([{ name: '012', x: 35.9, y: 31.9 }]).replace(
    '</gpx>',
    '<trk><name>Ring main</name><trkseg><trkpt lat="31.9" lon="35.9"/><trkpt lat="31.8" lon="35.9"/></trkseg></trk>$&',
  );
  await city.import('a.gpx', file, { layer: 'waypoints' });
  await city.import('a.gpx', file, { layer: 'tracks', as: 'line' });
  expect([...(await city.assets()), ...(await city.lines())]).toMatchObject([
    { code: 'V-012', lat: 31.9 },
    { code: 'RING-MAIN', points: [{ lat: 31.9 }, { lat: 31.8 }] },
  ]);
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

test('refuses a file past the size limit', async () => {
  const path = fileWith('a.csv', csv);
  truncateSync(path, 101 * 2 ** 20);
  await expect(city.importPath(path)).rejects.toThrow('limit of 100 MB');
});

test.each(['a.xlsx', 'a.kmz'])(
  'refuses %s past the unzipped limit without unzipping it',
  async name => {
    const archive = zipClaiming('a.kml', kml(valves), 251 * 2 ** 20);
    await expect(city.import(name, archive)).rejects.toThrow('limit of 250 MB');
  },
);

test('unzips no more than an archive declares', async () => {
  const archive = zipClaiming('a.kml', kml(valves) + ' '.repeat(1e6), 900);
  await expect(city.import('a.kmz', archive)).rejects.toThrow('as KML');
});

test('reads GeoJSON of many pieces, whatever its text holds and wherever its members stand', async () => {
  const name = 'بئر ]}, "features": [{\\';
  const many = Array.from({ length: 1_500 }, (_, n) => [
    { code: `V-${n}`, name },
    point(35.9, 31.9),
  ]);
  const text = geoJson(many, { name: 'features', bbox: [35, 31, 36, 32] });
  await city.import('a.json', `\ufeff${text.slice(0, -1)},"more":[1,2]}`);
  expect(pick(await city.assets(), 'name')).toEqual(Array(1_500).fill([name]));
});
