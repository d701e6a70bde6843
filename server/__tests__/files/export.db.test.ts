import Papa from 'papaparse';
import {
  at,
  command,
  edit,
  newAsset,
  newLine,
  report,
  update,
} from '../support/items';
import { waterops } from '../support/processes';
import { startTestServer } from '../support/testServer';
import { cityOn, counts, emptyCity, pick, valveRows } from './support/city';

const FIELDS =
  'code type name zoneId lat lng status retired points diameterMm kind kindLabel normalStatus turns closes locationNote inlet attributes';
const essentials = records => pick(records, ...FIELDS.split(' '));
const rowsOf = csv =>
  Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

/** As Excel saves it where the decimal mark is a comma. */
function savedInExcel(csv) {
  const cells = Papa.parse(csv).data.map(row =>
    row.map(cell =>
      /^-?\d+\.\d+$/.test(cell)
        ? Number(cell).toFixed(8).replace('.', ',')
        : cell.replace(/^(true|false)$/, word => word.toUpperCase()),
    ),
  );
  return `\ufeff${Papa.unparse(cells, { delimiter: ';' })}`;
}

let server, city, manager, valve;
beforeEach(async () => {
  server = await startTestServer();
  city = cityOn(server.store);
  manager = await server.signIn('manager');
  const place = { lat: -1.0908877123456, lng: -35.87 };
  const points = [place, { lat: -1.1, lng: -35.88 }];
  valve = await manager.save(
    newAsset({
      code: '-7',
      name: '=HYPERLINK("x");@y',
      ...place,
      kind: 'washout',
      kindLabel: 'Gate',
      normalStatus: 'open',
      diameterMm: 1200,
      turns: 1.125,
      closes: 'anticlockwise',
      locationNote: '-2 m\nمن الباب',
      attributes: {
        status: 'In service',
        Lat: '=1',
        id: '7',
        '@owner': 'البلدية',
      },
    }),
  );
  await manager.send(
    newAsset({
      name: 'بئر "العين", ٢',
      type: 'well',
      status: 'running',
      ...place,
    }),
    newLine({
      points,
      diameterMm: 110,
      zoneId: 'south',
      inlet: true,
      attributes: { name: 'Ring' },
    }),
  );
  for (const item of [
    newAsset({ name: "'+1", ...place }),
    newLine({ points }),
  ]) {
    await manager.save(edit(await manager.save(item), { retired: true }));
  }
});

describe.each([
  ['assets', 'valve', 3],
  ['lines', 'line', 2],
])('exported %s', (subject, as, count) => {
  const options = { as, zone: undefined };

  test.each(['csv', 'geojson'])(
    'import back unchanged from %s, and into another database alike',
    async format => {
      const file = [`a.${format}`, await city.export(subject, format)];
      const again = await city.import(...file, options);
      expect(counts(again)).toEqual({ unchanged: count });
      const other = await emptyCity();
      await other.import(...file, options);
      expect(essentials(await other[subject]())).toEqual(
        essentials(await city[subject]()),
      );
    },
  );

  test('import back unchanged after Excel has saved them', async () => {
    const saved = savedInExcel(await city.export(subject, 'csv'));
    const again = await city.import('a.csv', saved, options);
    expect(counts(again)).toEqual({ unchanged: count });
  });
});

test('CSV declares UTF-8, guards text and leaves numbers as numbers', async () => {
  const { stdout } = await waterops(server.database, [
    'export',
    'assets',
    '--format',
    'csv',
  ]);
  expect(stdout.startsWith('\ufeff')).toBe(true);
  expect(pick(rowsOf(stdout), 'name', 'lng').sort()).toEqual([
    ["''+1", '-35.87'],
    [`'=HYPERLINK("x");'@y`, '-35.87'],
    ['بئر "العين", ٢', '-35.87'],
  ]);
}, 30_000);

test('reports and commands carry their asset, its place and their author', async () => {
  await manager.send(
    report(valve, { title: '+تسرب', description: 'One\nTwo' }),
    command(valve, 'close', { note: '=1+1' }),
    command(valve, 'start'),
  );
  expect(rowsOf(await city.export('reports', 'csv'))).toMatchObject([
    {
      assetCode: "'-7",
      title: "'+تسرب",
      description: 'One\nTwo',
      createdByName: 'Test manager',
      assigneeName: '',
    },
  ]);
  const { features } = JSON.parse(await city.export('commands', 'geojson'));
  expect(features).toMatchObject([
    {
      properties: { note: '=1+1', state: 'accepted', zoneId: 'north' },
      geometry: { type: 'Point', coordinates: [valve.lng, valve.lat] },
    },
    { properties: { state: 'rejected', issuedByName: 'Test manager' } },
  ]);
});

test('a period takes whole days, and a report on a line has its own place', async () => {
  const [line] = await city.lines();
  const onLine = { assetId: undefined, lineId: line.id, ...line.points[1] };
  const filed = report(valve, { ...onLine, createdAt: at(-721) });
  await manager.send(
    report(valve, { createdAt: at(-2161) }),
    filed,
    report(valve, { createdAt: at(-720) }),
    update(filed, { statusChange: 'resolved' }),
  );
  const run = (...period) =>
    waterops(server.database, ['export', 'reports', ...period]);
  const { stdout } = await run('--from=2026-02-28', '--to=2026-02-28');
  expect(rowsOf(stdout)).toMatchObject([
    {
      assetCode: '',
      lineCode: line.code,
      zoneId: line.zoneId,
      lat: '-1.1',
      lng: '-35.88',
      resolvedAt: at(0),
    },
  ]);
  expect((await run('--from=01/02/2026')).stderr).toContain('like 2027-01-31');
}, 30_000);

test('an export is whole with no records and with several pages of them', async () => {
  const other = await emptyCity();
  const exported = async () =>
    JSON.parse(await other.export('assets', 'geojson')).features;
  expect(await exported()).toEqual([]);
  await other.import('a.csv', valveRows(1_001));
  const codes = (await exported()).map(({ properties }) => properties.code);
  expect(codes).toEqual(pick(await other.assets(), 'code').flat());
}, 30_000);
