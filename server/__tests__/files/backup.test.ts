import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { addZone, listZones } from '../../src/accounts/zones';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { markAsDemo } from '../../src/store/counter';
import { openStore } from '../../src/store/openStore';
import { runSql, scratchDatabase, scratchFolder } from '../support/database';
import { spawnServer, waterops } from '../support/processes';
import { pick } from './support/city';

jest.setTimeout(30_000);

async function using(file, work) {
  const store = await openStore({ file });
  return work(store).finally(() => store.close());
}

const add = (file, id) =>
  using(file, store =>
    store.write(writer => addZone(writer, { id, name: id })),
  );
const zonesIn = async file => pick(await using(file, listZones), 'id').flat();

let database, live, backup;
beforeEach(async () => {
  database = await scratchDatabase();
  live = database.location.file;
  backup = join(scratchFolder(), 'monday.sqlite');
  await add(live, 'before');
  await backUp(live, backup);
  await add(live, 'later');
});

test('a backup holds what was committed, and nothing of a write in progress', async () => {
  const copy = `${backup}.2`;
  await using(live, store =>
    store.write(async writer => {
      await addZone(writer, { id: 'uncommitted', name: 'Uncommitted' });
      expect(await waterops(database, ['backup', copy])).toMatchObject({
        code: 0,
      });
    }),
  );
  expect(statSync(copy).mode.toString(8)).toBe('100600');
  expect(await zonesIn(copy)).toEqual(['before', 'later']);
});

test('a backup overwrites nothing, and needs a database', async () => {
  await expect(backUp(live, backup)).rejects.toThrow('already exists');
  await expect(backUp(`${live}.typo`, `${backup}.2`)).rejects.toThrow(
    'WATEROPS_DATA',
  );
  expect(await zonesIn(backup)).toEqual(['before']);
});

test('a restore keeps what it replaces, and leaves the backup as it was', async () => {
  const original = readFileSync(backup);
  const kept = await restore(live, backup);
  expect(await zonesIn(live)).toEqual(['before']);
  expect(await zonesIn(kept)).toEqual(['before', 'later']);
  expect(readFileSync(backup).equals(original)).toBe(true);
  expect(statSync(live).mode.toString(8)).toBe('100600');
});

test('a restore works onto a ruined database, and on a new machine', async () => {
  writeFileSync(live, 'ruined'.repeat(999));
  expect(existsSync(await restore(live, backup))).toBe(true);
  const elsewhere = join(scratchFolder(), 'new', 'waterops.sqlite');
  expect(await restore(elsewhere, backup)).toBeUndefined();
  expect([await zonesIn(live), await zonesIn(elsewhere)]).toEqual([
    ['before'],
    ['before'],
  ]);
});

test('a restore waits for the server to stop, even by a crash', async () => {
  const server = await spawnServer(database);
  await add(live, 'only in the log');
  expect(await waterops(database, ['restore', backup])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Stop the server'),
  });
  await server.stop('SIGKILL');
  const kept = await restore(live, backup);
  expect(await zonesIn(live)).toEqual(['before']);
  expect(await zonesIn(kept)).toContain('only in the log');
});

const rewrite = change => file =>
  writeFileSync(file, change(readFileSync(file)));

test.each([
  ['cut off', rewrite(bytes => bytes.subarray(0, 50_000)), 'damaged'],
  ['damaged', rewrite(bytes => bytes.fill(7, 20_480, 24_576)), 'damaged'],
  ['empty', rewrite(() => ''), 'not a WaterOps backup'],
  ['not a database', rewrite(() => 'code,lat,lng'), 'not a WaterOps backup'],
  [
    'from a newer release',
    file => runSql({ file }, 'update "schemaVersion" set version = 999'),
    'newer WaterOps',
  ],
  [
    'of the demo',
    file => using(file, store => store.write(markAsDemo)),
    'demo',
  ],
])('a backup that is %s changes nothing', async (_, spoil, message) => {
  await spoil(backup);
  await expect(restore(live, backup)).rejects.toThrow(message);
  expect(readdirSync(database.folder)).toEqual(['waterops.sqlite']);
  expect(await zonesIn(live)).toEqual(['before', 'later']);
});
