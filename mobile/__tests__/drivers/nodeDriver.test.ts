import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { driverContract } from './contract';
import { openNodeDriver } from './nodeDriver';

test.each(Object.entries(driverContract))('%s', async (_title, check) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'waterops-driver-'));
  await check(() => openNodeDriver(path.join(folder, 'test.db')), expect);
  rmSync(folder, { recursive: true });
});

test.each([
  'INSERT INTO t VALUES (1, 2) ON CONFLICT (a) DO NOTHING',
  'DELETE FROM t RETURNING a',
  "SELECT json_extract(a, '$.b') FROM t",
  'SELECT row_number() OVER (ORDER BY a) FROM t',
  'SELECT a FROM t WHERE (a, b) > (1, 2)',
  'SELECT a FROM t WHERE b = TRUE',
  'SELECT floor(a) FROM t',
  'ALTER TABLE t DROP COLUMN b',
  'SAVEPOINT inner',
])('refuses what an old phone would: %s', async sql => {
  await expect(openNodeDriver().query(sql)).rejects.toThrow(/Older Android/);
});

test('binds the values of a read as Android does', async () => {
  const driver = openNodeDriver();
  expect(await driver.query('SELECT typeof(?) AS type', [1])).toEqual([
    { type: 'text' },
  ]);
  await expect(driver.query('SELECT ?', [null])).rejects.toThrow(/IS NULL/);
  const many = Array(1000).fill(1);
  await expect(
    driver.query(`SELECT 1 IN (${many.map(() => '?')})`, many),
  ).rejects.toThrow(/too many/);
});
