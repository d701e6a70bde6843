import { command, edit } from '../support/items';
import { waterops } from '../support/processes';
import { startTestServer } from '../support/testServer';
import {
  causes,
  cityOn,
  counts,
  fileWith,
  pick,
  valveRows,
} from './support/city';

const TWO_VALVES =
  'code,name,status,lat,lng\nV-1,Market,open,31.95,35.91\nV-2,,,31.96,35.92';

let server, city, manager;
beforeEach(async () => {
  server = await startTestServer();
  city = cityOn(server.store);
  manager = await server.signIn('manager');
});

test('imported rows enter the record and reach devices by sync', async () => {
  const { cursor } = await manager.sync();
  await city.import('a.csv', TWO_VALVES);
  const { assets } = await manager.sync(cursor);
  expect(pick(assets, 'code', 'name', 'status', 'updatedBy')).toEqual([
    ['V-1', 'Market', 'open', 'system'],
    ['V-2', 'V-2', 'unknown', 'system'],
  ]);
  const record = server.store.db.selectFrom('judgedItems').selectAll();
  expect(pick(await record.execute(), 'userId', 'deviceId', 'kind')).toEqual(
    Array(2).fill(['system', 'import', 'assetEdit']),
  );
});

test('one bad row stops all, unless bad rows are skipped', async () => {
  const file = [
    TWO_VALVES,
    'V 3!,,,31.9,35.9',
    'V-4,,ajar,31.9,35.9',
    'v-1,,,31.9,35.9',
    'V-6,,,31,9,35,9',
    'V-7,,,north,35.9',
    'V-8,Nul\0,,31.9,35.9',
    'V-9,???? ?????,,31.9,35.9',
  ].join('\n');
  const refused = await city.import('a.csv', file);
  expect(causes(refused)).toEqual(
    [
      '4: code "V 3!"',
      '5: status "ajar"',
      '6: duplicate code V-1',
      '7: has 7 cells',
      '8: latitude "north"',
      '9: name "Nul "',
      '10: name "???? ?????" has lost its letters',
    ].map(start => expect.stringContaining(start)),
  );
  const options = { skipInvalid: true };
  const dry = await city.import('a.csv', file, { ...options, dryRun: true });
  expect(await city.assets()).toEqual([]);
  expect(await city.import('a.csv', file, options)).toEqual(dry);
  expect(await city.assets()).toHaveLength(2);
});

test('importing again changes only what differs, and never a status', async () => {
  await city.import('a.csv', TWO_VALVES);
  const [market] = await city.assets();
  await manager.save(command(market, 'close'));
  const summary = await city.import(
    'b.csv',
    'code,name,status,lat,lng\nv-1,,open,31.9500001,35.91\nV-2,Mill,closed,31.97,35.92\nV-3,,,31.9,35.9',
  );
  expect(counts(summary)).toEqual({ added: 1, changed: 1, unchanged: 1 });
  expect(pick(await city.assets(), 'name', 'status', 'lat', 'version')).toEqual(
    [
      ['Market', 'closed', 31.95, 2],
      ['Mill', 'unknown', 31.97, 2],
      ['V-3', 'unknown', 31.9, 1],
    ],
  );
});

test('a retired asset stays retired, and a valve does not become a well', async () => {
  await city.import('a.csv', TWO_VALVES);
  await manager.save(edit((await city.assets())[0], { retired: true }));
  expect(counts(await city.import('a.csv', TWO_VALVES))).toEqual({
    unchanged: 2,
  });
  const renamed = await city.import('a.csv', TWO_VALVES.replace('Mar', 'Bas'));
  const retyped = await city.import('a.csv', 'code,lat,lng\nV-2,31.9,35.9', {
    as: 'well',
  });
  expect(pick(renamed.differences, 'outcome', 'code', 'field')).toEqual([
    ['clash', 'V-1', 'retired'],
  ]);
  expect((await city.assets())[0].name).toBe('Market');
  expect(causes(retyped)).toEqual(['2: code V-2 already belongs to a valve']);
});

test('an edit that clashes with the import takes all of it back', async () => {
  const file = fileWith('a.csv', valveRows(600));
  const overtaken = {
    ...server.store,
    async write(work) {
      await city.import('b.csv', 'code,lat,lng\nN-599,31.9,35.9');
      return server.store.write(work);
    },
  };
  await expect(cityOn(overtaken).importPath(file)).rejects.toThrow(
    /Row 601 clashes.*Nothing was written/,
  );
  expect(pick(await city.assets(), 'code')).toEqual([['N-599']]);
});

test('commands sent all through a long import are accepted and stand', async () => {
  await city.import('a.csv', TWO_VALVES);
  const [market] = await city.assets();
  const file = fileWith('b.csv', `${valveRows(8_000)}\nV-1,31.97,35.91`);
  let result;
  waterops(server.database, [
    'import',
    file,
    '--as=valve',
    '--zone=north',
  ]).then(finished => (result = finished));
  const verdicts = [];
  do {
    verdicts.push(...(await manager.verdicts(command(market, 'close'))));
  } while (!result);

  expect(result.stdout).toContain('8000 added, 1 changed, 0 unchanged');
  expect(result.stderr).toMatch(/Writing .* 100%/);
  expect(new Set(verdicts)).toEqual(new Set(['accepted']));
  expect((await city.assets()).at(-2)).toMatchObject({
    status: 'closed',
    lat: 31.97,
    version: verdicts.length + 2,
  });
}, 60_000);

test('the command maps, filters and prefixes, and fails on invalid rows', async () => {
  const file = fileWith(
    'a.csv',
    'No,Kind,N,E,Status\n1,Gate,31.9,35.9,In service\n2,Air,31.9,35.9\n3 a,Sluice,31.9,35.9\n4,Gate,,35.9',
  );
  const run = more =>
    waterops(server.database, [
      'import',
      file,
      ...`--as valve --zone north --code-prefix V- --map code=no --map lat=N --map lng=E --map status= --where Kind=Gate --where Kind=Sluice ${more}`.split(
        ' ',
      ),
    ]);
  expect(await run('--dry-run')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(
      '2 added, 0 changed, 0 unchanged, 1 invalid',
    ),
    stderr: expect.stringMatching(/Row 5: has no latitude.*--skip-invalid/s),
  });
  expect(await run('--skip-invalid')).toMatchObject({ code: 0 });
  expect(pick(await city.assets(), 'code')).toEqual([['V-1'], ['V-3-A']]);
}, 30_000);
