import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { buildTown, openStore, planTown } from '../../src';
import { backUp } from '../../src/backup/backUp';
import { Client } from '../support/client';
import {
  onPostgres,
  runSql,
  scratchDatabase,
  scratchFolder,
} from '../support/database';
import { everyRow } from '../support/everyRow';
import { clients, copyOfFixture } from '../support/firstRelease';
import { NOON } from '../support/items';
import { times } from '../support/lists';
import { waterops } from '../support/processes';
import { startTestServer } from '../support/testServer';

/** What a restore changes on purpose. */
const restarted = { counter: [{}], commits: [{}], signIns: [], tokens: [] };

test("0.1.0's backup is restored whole, and takes the work that came after it", async () => {
  const file = copyOfFixture('backup.sqlite');
  const backup = await everyRow({ file });
  const database = await scratchDatabase();
  expect(await waterops(database, ['restore', file])).toMatchObject({
    code: 0,
  });
  expect(await everyRow(database.location)).toMatchObject({
    ...backup,
    ...restarted,
    schemaVersion: [{}],
    commands: backup.commands.map(row => ({
      ...row,
      recent: expect.any(Number),
    })),
  });

  const server = await startTestServer({ database });
  server.advance(Date.parse(clients.time) - NOON);
  const { grant, cursor, sent } = clients.office;
  const { body } = await server.call('/auth/login', {
    body: { email: grant.user.email, password: 'a password for tests' },
  });
  const office = new Client(server.url, body, 'office');
  expect((await office.sync(cursor)).reset).toBe(true);
  const { results } = await office.send(...sent.map(({ item }) => item));
  expect(results).toMatchObject(sent.map(({ result }) => result));
});

test("this release's backup is restored with every table, photos too", async () => {
  const live = join(scratchFolder(), 'live.sqlite');
  const store = await openStore({ file: live });
  await store.write(async writer => {
    await buildTown(writer, planTown(300));
    await writer.insertRows(
      'photos',
      times(4, () => ({
        id: randomUUID(),
        authorId: 'demo-manager',
        jpeg: randomBytes(400_000),
      })),
    );
  });
  await store.close();
  const file = `${live}.backup`;
  await backUp(live, file);

  const database = await scratchDatabase();
  expect(await waterops(database, ['restore', file])).toMatchObject({
    code: 0,
  });
  expect(await everyRow(database.location)).toMatchObject({
    ...(await everyRow({ file })),
    ...restarted,
  });
});

if (onPostgres) {
  test('PostgreSQL takes a backup only when empty, and all of it or none', async () => {
    const database = await scratchDatabase();
    const spoiled = copyOfFixture('backup.sqlite');
    await runSql({ file: spoiled }, `update "signInFailures" set at = 'soon'`);
    expect((await waterops(database, ['restore', spoiled])).code).toBe(1);
    expect((await everyRow(database.location)).assets).toEqual([]);

    const restore = () =>
      waterops(database, ['restore', copyOfFixture('backup.sqlite')]);
    expect((await restore()).code).toBe(0);
    const loaded = await everyRow(database.location);
    expect((await restore()).stderr).toContain('already holds records');
    expect(await everyRow(database.location)).toEqual(loaded);
  });
}
