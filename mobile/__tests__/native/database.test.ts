import { openDriver } from '../../src/services/database/drivers';
import { driverContract } from '../drivers/contract';
import { sqlite } from './fakes/sqlite';

afterEach(async () => {
  await (await openDriver()).close();
  sqlite.erase();
});

test.each(Object.entries(driverContract))('%s', (_title, check) =>
  check(openDriver, expect),
);

test('a whole transaction crosses to native code once', async () => {
  const driver = await openDriver();
  sqlite.batches = 0;
  await driver.execute([
    { sql: 'BEGIN' },
    { sql: 'CREATE TABLE items (id INTEGER)' },
    ...Array(500).fill({ sql: 'INSERT INTO items VALUES (?)', params: [1] }),
    { sql: 'COMMIT' },
  ]);
  expect(sqlite.batches).toBe(1);
});
