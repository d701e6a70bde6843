import { readFileSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import { addZone, listZones } from '../../src/accounts/zones';
import { readCounter } from '../../src/store/counter';
import { openStore } from '../../src/store/openStore';
import {
  onPostgres,
  openScratchStore,
  runSql,
  scratchDatabase,
} from '../support/database';

const north = { id: 'north', name: 'North' };

test('several processes may open a new database at once', async () => {
  const database = await scratchDatabase();
  const stores = await Promise.all(
    [1, 2, 3, 4].map(() => openScratchStore(database)),
  );
  const counters = await Promise.all(stores.map(readCounter));
  expect(new Set(counters.map(({ epoch }) => epoch)).size).toBe(1);
});

test('a database from a newer release is refused and left as it was', async () => {
  const { location } = await scratchDatabase();
  await (await openStore(location)).close();
  await runSql(location, 'update "schemaVersion" set version = version + 1');
  const bytes = () => location.file && readFileSync(location.file);
  if (location.file) {
    await runSql(location, 'pragma journal_mode = delete');
  }
  const before = bytes();

  await expect(openStore(location)).rejects.toThrow(
    /newer WaterOps.*not been changed/,
  );
  await expect(openStore(location)).rejects.toThrow(/newer WaterOps/);
  expect(bytes()).toEqual(before);
});

test('a write that throws leaves neither rows nor a raised counter', async () => {
  const store = await openScratchStore();
  const failing = store.write(async writer => {
    await addZone(writer, north);
    throw new Error('changed my mind');
  });
  await expect(failing).rejects.toThrow('changed my mind');
  expect(await listZones(store)).toEqual([]);
  expect((await readCounter(store)).head).toBe(0);
});

test('a snapshot does not see a write made during it', async () => {
  const store = await openScratchStore();
  await store.read(async reader => {
    await readCounter(reader);
    await store.write(writer => addZone(writer, north));
    expect(await listZones(reader)).toEqual([]);
  });
  expect(await listZones(store)).toEqual([north]);
});

if (!onPostgres) {
  test("SQLite syncs each commit to disk, in a file that is its owner's alone", async () => {
    const store = await openScratchStore();
    const { rows } = await store.write(({ db }) =>
      sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db),
    );
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
    expect(statSync(store.location.file).mode.toString(8)).toMatch(/600$/);
  });
}
