import { openNodeDriver } from '../../../mobile/__tests__/drivers/nodeDriver';
import { TestDevice } from '../../../mobile/__tests__/services/support/testDevice';
import { readAreas } from '../../../mobile/src/services/basemap/records';
import { openDatabase } from '../../../mobile/src/services/database';
import { retryItems } from '../../../mobile/src/services/sync';
import { readRecords } from '../../src';
import { cleanUpLater } from '../support/cleanUp';
import { eventually } from '../support/client';
import { everyRow } from '../support/everyRow';
import {
  clients,
  copyOfFixture,
  firstReleaseDatabase,
} from '../support/firstRelease';
import { startTestServer } from '../support/testServer';

/** Real timers, since PostgreSQL has its own, but the date at which the fixtures end. */
function resumedTime() {
  const offset = Date.parse(clients.time) - Date.now();
  const asItIs = work => work;
  return {
    now: () => Date.now() + offset,
    hold: asItIs,
    wait: asItIs,
    pass: async () => {},
  };
}

describe("a phone's database that 0.1.0 wrote", () => {
  test('keeps its queue, its map and its saved area', async () => {
    const file = copyOfFixture('device.sqlite');
    const before = await everyRow({ file });
    const driver = openNodeDriver(file);
    const areas = await readAreas(await openDatabase(driver));
    await driver.close();

    // Isolations become jobs, which have tests of their own.
    delete before.isolations;
    delete before.sqlite_sequence;
    // Sync no longer carries commands that were refused as retired or wrong.
    before.commands = before.commands.filter(row => !row.rejectDetail);
    const after = await everyRow({ file });
    for (const [table, rows] of Object.entries(before)) {
      rows.forEach(row => delete row.searchText);
      expect({ [table]: after[table] }).toEqual({
        [table]: expect.arrayContaining(rows.map(expect.objectContaining)),
      });
    }
    expect(before.outbox).toHaveLength(14);
    expect(areas).toMatchObject([{ name: 'Old town', state: 'saved' }]);
  });

  test('drains into the upgraded server with no new sign-in', async () => {
    const time = resumedTime();
    const database = await firstReleaseDatabase();
    const { app, store } = await startTestServer({ database, clock: time.now });
    const file = copyOfFixture('device.sqlite');
    const { outbox } = await everyRow({ file });
    const idsIn = (...states) =>
      outbox.filter(({ state }) => states.includes(state)).map(({ id }) => id);

    const server = { app, sockets: new Set() };
    const phone = new TestDevice(time, server, 2);
    Object.assign(phone, {
      disk: openNodeDriver(file),
      secret: clients.keystore,
    });
    cleanUpLater(() => {
      phone.kill();
      server.app = null;
    });
    await phone.start();
    const queued = async () =>
      (await phone.entries()).map(({ id }) => id).sort();
    await eventually(async () =>
      expect(await queued()).toEqual(idsIn('rejected', 'failed')),
    );
    await phone.run(retryItems());
    await eventually(async () =>
      expect(await queued()).toEqual(idsIn('rejected')),
    );

    const { judgedItems } = await everyRow(database.location);
    for (const id of idsIn('failed', 'pending')) {
      const { verdict } = judgedItems.find(item => item.id === id);
      expect(JSON.parse(verdict).status).toBe('accepted');
    }
    await eventually(async () => {
      for (const name of [
        'zones',
        'assets',
        'waterLines',
        'reports',
        'reportUpdates',
      ]) {
        expect(await phone.stored(name)).toEqual(
          await readRecords(store, name, query => query.orderBy('id')),
        );
      }
    });
    expect(phone.errors).toEqual([]);
  });
});
