import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  addUser,
  addZone,
  changeUser,
  openStore,
  startSignIn,
} from '../../src';
import { replacePassword } from '../../src/accounts/signIns';
import { recordFailure } from '../../src/accounts/throttle';
import { Client, outcome } from '../support/client';
import {
  onPostgres,
  runSql,
  scratchDatabase,
  scratchFolder,
} from '../support/database';
import { everyRow } from '../support/everyRow';
import { newAsset, NOON } from '../support/items';
import { waterops } from '../support/processes';
import { postgresPrograms } from '../support/scratchPostgres';
import { startTestServer } from '../support/testServer';

function runPostgres(program, ...args) {
  const folder = dirname(realpathSync(join(postgresPrograms, 'initdb')));
  execFileSync(join(folder, program), args);
}

// These two take the steps that the administrator's page gives for each database.
async function backUp(database) {
  const file = join(scratchFolder(), 'backup');
  if (onPostgres) {
    runPostgres('pg_dump', '-Fc', `--file=${file}`, database.location.url);
  } else {
    await waterops(database, ['backup', file]);
  }
  return file;
}

async function restore(database, file, ...options) {
  if (!onPostgres) {
    return waterops(database, ['restore', file, ...options]);
  }
  const { url } = database.location;
  const name = url.split('/').at(-1);
  const cluster = { url: process.env.TEST_POSTGRES_URL };
  await runSql(cluster, `alter database ${name} rename to ${name}_replaced`);
  await runSql(cluster, `create database ${name}`);
  runPostgres('pg_restore', '--single-transaction', `--dbname=${url}`, file);
  return waterops(database, ['mark-restored', ...options]);
}

async function write({ location }, work) {
  const store = await openStore(location);
  await store.write(work).finally(() => store.close());
}

const add = (writer, name, more = {}) =>
  addUser(writer, {
    email: `${name}@example.org`,
    fullName: name,
    role: 'inspector',
    ...more,
  });
const deactivateLeaver = writer =>
  changeUser(writer, 'leaver@example.org', { active: false });

async function staffed() {
  const database = await scratchDatabase();
  await write(database, async writer => {
    await add(writer, 'leaver');
    await add(writer, 'mover');
  });
  return database;
}

async function accountsIn({ location }) {
  const { users } = await everyRow(location);
  return Object.fromEntries(
    users.map(user => [user.fullName, { ...user, seq: 0 }]),
  );
}

test('a lock-out that a new password lifted does not come back with the backup', async () => {
  const database = await staffed();
  await write(database, async writer => {
    for (const address of ['leaver', 'mover']) {
      await recordFailure(
        writer,
        { email: `${address}@example.org`, address },
        NOON,
      );
    }
  });
  const file = await backUp(database);
  await write(database, writer =>
    replacePassword(writer, 'mover@example.org', 'another hash'),
  );
  await restore(database, file);
  expect((await everyRow(database.location)).signInFailures).toMatchObject([
    { address: 'leaver' },
  ]);
});

test('after a restore, devices sign in again and are told to start over', async () => {
  const before = await startTestServer();
  const device = await before.signIn('manager');
  await device.save(newAsset({ code: 'SAVED' }));
  const { cursor } = await device.sync();
  const file = await backUp(before.database);
  await device.save(newAsset({ code: 'LOST' }));

  const database = await scratchDatabase();
  expect(await restore(database, file)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/Could not keep.*\nRecheck the accounts/),
  });
  const after = await startTestServer({ database });
  const oldSignIn = new Client(after.url, device.grant);
  expect(outcome(await oldSignIn.call('/sync'))).toBe('401 unauthorized');
  const grant = await after.store.write(writer =>
    startSignIn(writer, device.user, NOON),
  );
  const { pages, assets } = await new Client(after.url, grant).sync(cursor);
  expect(pages[0].reset).toBe(true);
  expect(assets).toMatchObject([{ code: 'SAVED' }]);
});

test("a restore keeps today's accounts, their record and their zones, and says so", async () => {
  const database = await staffed();
  const file = await backUp(database);
  await write(database, async writer => {
    await addZone(writer, { id: 'east', name: 'الشرق' });
    await addZone(writer, { id: 'unused', name: 'Unused' });
    await add(writer, 'joiner', { zoneIds: ['east'] });
    await deactivateLeaver(writer);
  });
  await waterops(
    database,
    'user set mover@example.org --role manager --password-stdin'.split(' '),
    'a newer password for tests',
  );
  const today = await accountsIn(database);
  const { accountEvents } = await everyRow(database.location);

  const { stdout } = await restore(database, file);
  expect(stdout).toMatch(/joiner@example.org +kept: added/);
  expect(stdout).toMatch(/leaver@example.org +kept: deactivated/);
  expect(stdout).toMatch(/mover@example.org +kept: new role, new password/);
  expect(stdout).toContain('Zones kept for them: east.');
  expect(await accountsIn(database)).toEqual(today);
  const after = await everyRow(database.location);
  expect(after.zones).toMatchObject([{ id: 'east', name: 'الشرق' }]);
  expect(after.accountEvents).toHaveLength(accountEvents.length);
});

test("a standby's stale accounts do not undo a deactivation in a newer backup", async () => {
  const standby = await staffed();
  const main = await staffed();
  await write(main, deactivateLeaver);
  const { stdout } = await restore(standby, await backUp(main));
  expect(stdout).toMatch(/leaver@example.org +as in the backup/);
  expect(await accountsIn(standby)).toEqual(await accountsIn(main));
});

test('an account that was made again before the restore keeps the id that its history names', async () => {
  const lost = await staffed();
  const fresh = await scratchDatabase();
  await write(fresh, writer => add(writer, 'mover', { role: 'manager' }));
  await restore(fresh, await backUp(lost));
  const { leaver, mover } = await accountsIn(lost);
  expect(await accountsIn(fresh)).toEqual({
    leaver,
    mover: { ...mover, role: 'manager' },
  });
});

test('--accounts-from names the database to keep them from, which must be readable', async () => {
  const elsewhere = await staffed();
  const file = await backUp(elsewhere);
  await write(elsewhere, deactivateLeaver);
  const source = elsewhere.location.url ?? elsewhere.location.file;

  const database = await scratchDatabase();
  await restore(database, file, '--accounts-from', source);
  expect(await accountsIn(database)).toEqual(await accountsIn(elsewhere));
  expect(
    await restore(
      await scratchDatabase(),
      file,
      '--accounts-from',
      `${source}x`,
    ),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('could not be read'),
  });
});
