import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { addZone, listZones } from '../../src/accounts/zones';
import { backUp } from '../../src/backup/backUp';
import { restoreSqlite } from '../../src/backup/restoreSqlite';
import { markAsDemo } from '../../src/store/counter';
import { openStore } from '../../src/store/openStore';
import { runSql, scratchDatabase, scratchFolder } from '../support/database';
import { spawnServer, waterops } from '../support/processes';

jest.setTimeout(30_000);

async function using(file, work) {
  const store = await openStore({ file });
  return work(store).finally(() => store.close());
}

const add = (file, id) =>
  using(file, store =>
    store.write(writer => addZone(writer, { id, name: id })),
  );
const zonesIn = async file =>
  (await using(file, listZones)).map(({ id }) => id);

const restore = async (...files) => (await restoreSqlite(...files)).keptFile;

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

test('a backup fails, and writes nothing, whichever page of the database is damaged', async () => {
  // Leaves no free page, whose damage would be harmless.
  new Database(live).exec('vacuum').close();
  const sound = readFileSync(live);
  for (let page = 0; page < sound.length; page += 4_096) {
    writeFileSync(live, Buffer.from(sound).fill(7, page, page + 4_096));
    await expect(backUp(live, `${backup}.2`)).rejects.toThrow('is damaged');
  }
  // A page that is well formed, but disagrees with its index.
  writeFileSync(
    live,
    sound.toString('latin1').replace('laterlater', 'laxerlater'),
    'latin1',
  );
  await expect(backUp(live, `${backup}.2`)).rejects.toThrow('is damaged');
  expect(readdirSync(dirname(backup))).toEqual(['monday.sqlite']);
});

test('a restore that is killed at any step leaves the old database or the new, whole', async () => {
  const server = await spawnServer(database);
  await add(live, 'only in the log');
  await server.stop('SIGKILL');
  const outcomes = new Set();
  for (let step = 1, isDone = false; !isDone; step++) {
    const copy = await scratchDatabase();
    cpSync(database.folder, copy.folder, { recursive: true });
    const env = {
      ...copy.env,
      NODE_OPTIONS: `--require "${require.resolve('../support/dieAtStep')}"`,
      DIE_AT_STEP: String(step),
    };
    const { stdout, stderr } = await waterops({ ...copy, env }, [
      'restore',
      backup,
    ]);
    expect(stderr).toBe('');
    isDone = stdout.includes('Restored');
    outcomes.add(
      `${isDone ? 'done' : 'killed'}: ${await zonesIn(copy.location.file)}`,
    );

    await restore(copy.location.file, backup);
    expect(readdirSync(copy.folder).join()).not.toContain('partial');
  }
  expect([...outcomes]).toEqual([
    'killed: before,later,only in the log',
    'killed: before',
    'done: before',
  ]);
});
