import { markAsRestored } from '../../src/store/counter';
import { openScratchStore } from '../support/database';
import { firstReleaseDatabase } from '../support/firstRelease';
import { command, edit, newAsset, NOON } from '../support/items';
import { waterops } from '../support/processes';
import { startTestServer } from '../support/testServer';
import { cityOn, counts, emptyCity, fileWith, pick } from './support/city';

const HEADER = 'code,name,kind,lat,lng,material';
const FILE = `${HEADER}\nV-1,Market,Gate,31.95,35.91,iron\nV-2,Mill,Gate,31.96,35.92,iron`;
const outcomes = ({ differences }) =>
  pick(differences, 'code', 'field', 'outcome').map(parts => parts.join(' '));

describe('after a manager has corrected a valve', () => {
  const CORRECTION = {
    code: 'V-0',
    lat: 31.9501,
    lng: 35.9101,
    kind: 'air',
    zoneId: 'south',
  };
  let server, city, manager;
  const first = async () => (await city.assets())[0];
  beforeEach(async () => {
    server = await startTestServer();
    city = cityOn(server.store);
    manager = await server.signIn('manager');
    await city.import('a.csv', FILE);
    await manager.save(edit(await first(), CORRECTION));
  });

  test('the same file changes nothing, even after an export has been imported', async () => {
    await city.import('b.csv', await city.export('assets', 'csv'));
    for (const overwrite of [false, true]) {
      expect(counts(await city.import('a.csv', FILE, { overwrite }))).toEqual({
        unchanged: 2,
      });
    }
    expect(await first()).toMatchObject({ ...CORRECTION, version: 2 });
  });

  test("a field that both have changed keeps the app's value until --overwrite", async () => {
    const newer = FILE.replace('Market,Gate,31.95', 'Souk,Gate,31.94').replace(
      'iron',
      'brass',
    );
    await city.import('a.csv', newer);
    expect(await first()).toMatchObject({
      ...CORRECTION,
      name: 'Souk',
      attributes: { material: 'brass' },
    });
    expect(outcomes(await city.import('a.csv', newer))).toContain(
      'V-0 position clash',
    );
    expect(
      outcomes(await city.import('a.csv', newer, { overwrite: true })),
    ).toContain('V-0 position overwritten');
    expect(await first()).toMatchObject({
      ...CORRECTION,
      lat: 31.94,
      lng: 35.91,
    });
  });

  test('an edited export undoes the correction, but only with --overwrite', async () => {
    const undone = (await city.export('assets', 'csv')).replace(
      '31.9501,35.9101',
      '31.95,35.91',
    );
    expect(outcomes(await city.import('b.csv', undone))).toEqual([
      'V-0 position clash',
    ]);
    await city.import('b.csv', undone, { overwrite: true });
    expect(await first()).toMatchObject({ kind: 'air', lat: 31.95 });
  });

  test('once the file has caught up, its next change is taken', async () => {
    await city.import('a.csv', 'code,lat,lng\nV-0,31.9501,35.9101');
    await city.import('a.csv', 'code,lat,lng,depth\nV-0,31.97,35.9101,2');
    expect(await first()).toMatchObject({
      name: 'Market',
      lat: 31.97,
      attributes: { material: 'iron', depth: '2' },
    });
  });

  test('a record made in the app keeps its values and gains those that it lacks', async () => {
    await manager.save(newAsset({ code: 'A-1', lat: 31.9 }));
    await city.import('a.csv', `${HEADER}\nA-1,School,Washout,31.95,35.91,`);
    expect(await first()).toMatchObject({
      name: 'School',
      kind: 'washout',
      lat: 31.9,
    });
  });

  test('a dry run lists what would change, what the app has changed and what the file has lost', async () => {
    await city.import('other.csv', 'code,lat,lng\nX-1,31.9,35.9');
    const before = await city.assets();
    const file = fileWith(
      'b.csv',
      `${HEADER}\nV-1,Souk,VX,31.95,35.91,iron\nV-3,,Gate,31.9,35.9,`,
    );
    const { stdout } = await waterops(server.database, [
      'import',
      file,
      '--as=valve',
      '--zone=south',
      '--value=kind:vx=check',
      '--dry-run',
    ]);
    expect(stdout.split('\n').slice(0, 11)).toEqual([
      'Would add:',
      '  V-3',
      'Would change:',
      '  Row 2, V-0: name from "Market" to "Souk"',
      expect.stringContaining('Changed in the app'),
      '  Row 2, V-0: code is "V-0" in the app and "V-1" in the file',
      '  Row 2, V-0: position is (31.9501, 35.9101) in the app and (31.95, 35.91) in the file',
      expect.stringContaining('--overwrite'),
      '  Row 2, V-0: kind is "air" in the app and "check" in the file',
      expect.stringContaining('No longer in the file'),
      '  V-2',
    ]);
    expect(await city.assets()).toEqual(before);
  }, 30_000);

  test('a row that is invalid or left out by --where is still in the file', async () => {
    const dryRun = (file, where) =>
      city.import('a.csv', file, { dryRun: true, where });
    const runs = [
      await dryRun(FILE, [['name', 'Market']]),
      await dryRun(FILE.replace('31.96', '')),
    ];
    expect(pick(runs, 'absent')).toEqual([[[]], [[]]]);
  });
});

test('corrections made in an export outlast the same GIS file, and can be corrected again', async () => {
  const city = await emptyCity();
  await city.import('a.csv', FILE);
  const exported = await city.export('assets', 'csv');
  for (const [name, lat, material] of [
    ['Souk', 31.97, 'brass'],
    ['Bazaar', 31.98, 'steel'],
    ['Market', 31.95, 'iron'],
  ]) {
    await city.import(
      'b.csv',
      exported
        .replace('Market,north,31.95', `${name},north,${lat}`)
        .replace('iron', material),
    );
    await city.import('a.csv', FILE);
    expect((await city.assets())[0]).toMatchObject({
      name,
      lat,
      attributes: { material },
    });
  }
});

test("a crew's work finds its valve when the file is imported again after a restore", async () => {
  const lost = await emptyCity();
  await lost.import('a.csv', FILE);
  const closing = command((await lost.assets())[1], 'close');

  const restored = await startTestServer();
  await restored.store.write(writer => markAsRestored(writer, NOON));
  const city = cityOn(restored.store);
  await city.import('a.csv', FILE.replace('\n', '\nV-0,,,31.9,35.9,\n'));
  await (await restored.signIn('manager')).save(closing);
  expect(pick(await city.assets(), 'code', 'status')).toContainEqual([
    'V-2',
    'closed',
  ]);
});

test('what 0.1.0 imported keeps its corrections and gains its kinds', async () => {
  const city = cityOn(await openScratchStore(await firstReleaseDatabase()));
  const valves = await city.import(
    'a.csv',
    'code,kind,lat,lng\nV-13,Air Valve,31.95,35.913\nV-2,,31.9502,35.902',
  );
  const lines = await city.import(
    'a.csv',
    'code;dn;wkt\nL-1;200;LINESTRING (35.9 31.95, 35.916 31.95)',
    { as: 'line' },
  );
  expect([valves, lines].flatMap(outcomes)).toEqual([
    'V-99 code corrected',
    'L-1 diameterMm corrected',
  ]);
  expect(
    (await city.assets()).filter(({ code }) => /V-(2|13|99)/.test(code)),
  ).toMatchObject([
    { code: 'V-2', lat: 31.9502 },
    { code: 'V-99', kind: 'air', kindLabel: 'Air Valve' },
  ]);
  expect((await city.lines())[0]).toMatchObject({
    diameterMm: 250,
    points: [{}, { lng: 35.916 }],
  });
});
