import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { collections, fieldsOf } from '@waterops/domain';
import {
  LIST,
  NewerDatabaseError,
  openDatabase,
  queryList,
  readShown,
} from '../../../src/services/database';
import { migrations } from '../../../src/services/database/migrations';
import { openNodeDriver } from '../../drivers/nodeDriver';

const addZone = id => ({
  sql: 'INSERT INTO zones (id, name) VALUES (?, ?)',
  params: [id, id],
});
const statements = list => list.map(sql => ({ sql }));

test('commits reach the disk before they are reported', async () => {
  const db = await openDatabase(openNodeDriver());
  expect(await db.query('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
});

test.each(collections)(
  'the %s table has every field of its record',
  async name => {
    const db = await openDatabase(openNodeDriver());
    const columns = await db.query(`PRAGMA table_info(${name})`);
    expect(columns.map(column => column.name)).toEqual(
      expect.arrayContaining(fieldsOf(name)),
    );
  },
);

test('a query waits for a transaction, and sees nothing of one that fails', async () => {
  const db = await openDatabase(openNodeDriver());
  let seen;
  const failing = db.transaction(async sql => {
    await sql.execute([addZone('north')]);
    seen = readShown(db, 'zones');
    await sql.execute([addZone('north')]);
  });
  await expect(failing).rejects.toMatchObject({
    message: expect.stringMatching(/UNIQUE/),
  });
  expect(await seen).toEqual([]);
});

test('a list may be longer than a statement can bind', async () => {
  const db = await openDatabase(openNodeDriver());
  const ids = Array.from({ length: 2_500 }, (_, n) => `zone-${n}`);
  await db.transaction(sql => sql.execute(ids.map(addZone)));
  const found = await queryList(
    db,
    `SELECT id FROM zones WHERE name <> ? AND id IN ${LIST}`,
    ids,
    ['zone-0'],
  );
  expect(found).toHaveLength(2_499);
});

test('an older database is upgraded with its rows', async () => {
  const driver = openNodeDriver();
  await driver.execute([
    ...statements([...migrations[0], 'PRAGMA user_version = 1']),
    addZone('north'),
  ]);
  const db = await openDatabase(driver);
  expect(await readShown(db, 'zones')).toMatchObject([{ id: 'north' }]);
  expect(await readShown(db, 'assets')).toEqual([]);
  expect(await db.query('PRAGMA user_version')).toEqual([
    { user_version: migrations.length },
  ]);
});

test('a migration that fails leaves nothing half made', async () => {
  const driver = openNodeDriver();
  await driver.execute(statements(['CREATE TABLE outbox (clash)']));
  await expect(
    openDatabase({ ...driver, close: async () => {} }),
  ).rejects.toMatchObject({ message: expect.stringMatching(/outbox/) });
  expect(await driver.query('SELECT name FROM sqlite_master')).toEqual([
    { name: 'outbox' },
  ]);
});

test('a newer database is refused and left untouched', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'waterops-device-'));
  const file = join(folder, 'device.db');
  const digest = () =>
    createHash('sha256').update(readFileSync(file)).digest('hex');
  const later = openNodeDriver(file);
  await later.execute(
    statements([`PRAGMA user_version = ${migrations.length + 1}`]),
  );
  await later.close();
  const before = digest();

  await expect(openDatabase(openNodeDriver(file))).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(digest()).toBe(before);
  rmSync(folder, { recursive: true });
});
