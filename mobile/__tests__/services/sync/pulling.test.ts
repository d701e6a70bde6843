import { copyFileSync } from 'node:fs';
import { collections } from '@waterops/domain';
import { markAsRestored } from '@waterops/server';
import { localApi, localQuery } from '../../../src/services/state';
import { syncNow } from '../../../src/services/sync';
import {
  importRecords,
  LINE,
  manyValves,
  OPEN_VALVE,
  UNKNOWN_VALVE,
} from '../support/town';
import { MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const importValves = count =>
  world.server.store.write(writer =>
    importRecords(writer, 'asset', manyValves(count), world.time.now()),
  );

async function expectSameAsServer(device) {
  for (const name of collections) {
    expect(await device.stored(name)).toEqual(await world.server.records(name));
  }
}

async function newDevice(pageRows) {
  const device = world.addDevice();
  device.link.pageRows = pageRows;
  await device.start();
  await device.signIn('inspector');
  return device;
}

const indexesOf = device =>
  device.disk.query(
    "SELECT name, sql FROM sqlite_master WHERE type = 'index' ORDER BY name",
  );

test('a first sync shows its progress and resumes where it stopped', async () => {
  await importValves(500);
  const device = await newDevice(100);
  await world.time.pass(100);
  const { firstSyncProgress } = device.connection;
  expect(firstSyncProgress).toBeGreaterThan(0.3);
  expect(device.connection).toMatchObject({
    hasSynced: false,
    syncing: true,
    lastSyncAt: null,
  });

  device.link.requests = [];
  await device.restart();
  expect(device.connection.firstSyncProgress).toBe(firstSyncProgress);
  await world.time.pass(SECOND);
  expect(device.link.calls('/sync').every(({ query }) => query.since)).toBe(
    true,
  );
  expect(device.connection).toMatchObject({
    hasSynced: true,
    syncing: false,
    firstSyncProgress: null,
  });
  await expectSameAsServer(device);
});

test('an app killed at any step of a first sync ends with every row and index', async () => {
  await importValves(10);
  const reference = await indexesOf(await world.signedIn('manager'));
  for (let steps = 1, died = true; died; steps += 3) {
    const device = await newDevice(9);
    device.stepsToLive = steps;
    await world.time.pass(SECOND);
    died = !device.app.alive;
    await device.restart();
    await world.time.pass(SECOND);
    await expectSameAsServer(device);
    expect(await indexesOf(device)).toEqual(reference);
    device.kill();
  }
});

test('a link too slow for a full page gets smaller ones', async () => {
  const device = world.addDevice();
  device.link.fateOf = ({ query }) =>
    query.limit > 500 ? 'swallowed' : 'delivered';
  await device.start();
  await device.signIn('inspector');
  await world.time.pass(3 * MINUTE);
  await expectSameAsServer(device);
});

test('a page that arrives late does not undo a newer event', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('manager');
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  const latencies = [0, 3 * SECOND];
  office.link.latency = () => latencies.shift() ?? 20;
  await office.run(syncNow());
  await world.time.pass(10);
  await crew.command(OPEN_VALVE, 'open');
  await world.time.pass(3 * SECOND);
  expect(await office.asset(OPEN_VALVE)).toMatchObject({
    status: 'open',
    version: 3,
  });
});

test('many events lead to one sync, and to ten commands in the history', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('manager');
  office.link.requests = [];
  const ids = [];
  for (let turn = 0; turn < 15; turn++) {
    ids.push((await crew.command(OPEN_VALVE, turn % 2 ? 'open' : 'close')).id);
    await world.time.pass(100);
  }
  expect((await office.asset(OPEN_VALVE)).version).toBe(16);
  await world.time.pass(30 * SECOND);

  expect(office.link.calls('/sync')).toHaveLength(1);
  const history = await office.stored('commands');
  expect(history.map(({ id }) => id)).toEqual(ids.slice(-10));
});

test('a change that has no event of its own arrives at once', async () => {
  const manager = await world.signedIn('manager');
  const crew = await world.signedIn('inspector');
  await manager.submit('assetEdit', {
    target: 'waterLine',
    targetId: LINE,
    changes: { diameterMm: 250 },
  });
  await world.time.pass(200);
  expect(await crew.stored('waterLines')).toMatchObject([{ diameterMm: 250 }]);
});

test('what was missed while the socket was down is fetched when it returns', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('manager');
  office.link.state = 'refusing';
  office.link.sockets.forEach(socket => socket.cut());
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(5 * MINUTE);
  expect(office.connection.online).toBe(false);
  expect(office.link.socketsOpened).toBeLessThan(25);

  office.link.mend();
  await world.time.pass(31 * SECOND);
  await expectSameAsServer(office);
  expect(office.link.sockets.size).toBe(1);
});

test('the heartbeat keeps a quiet socket and finds a dead one', async () => {
  const office = await world.signedIn('manager');
  await world.time.pass(5 * MINUTE);
  expect(office.link.socketsOpened).toBe(1);

  office.link.state = 'silent';
  await world.time.pass(32 * SECOND);
  expect(office.connection.online).toBe(false);
  expect(office.link.socketsOpened).toBe(2);
});

test('where sockets are blocked, changes still arrive within a minute', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('manager');
  office.link.blocksSockets = true;
  office.link.sockets.forEach(socket => socket.cut());
  await world.time.pass(5 * MINUTE);
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(MINUTE);
  expect(office.connection.online).toBe(true);
  await expectSameAsServer(office);
});

test('after a restore the device takes the older rows and keeps its outbox', async () => {
  const { server, time } = world;
  const crew = await world.signedIn('inspector');
  await time.wait(server.stop());
  copyFileSync(server.file, `${server.file}.backup`);
  await server.start();
  await importValves(3);
  await crew.command(OPEN_VALVE, 'close');
  await time.pass(MINUTE);
  crew.setAttached(false);
  await crew.command(UNKNOWN_VALVE, 'close');

  await time.wait(server.stop());
  copyFileSync(`${server.file}.backup`, server.file);
  await server.start();
  await server.store.write(markAsRestored);
  crew.link.pageRows = 4;
  crew.link.spoil('/outbox', 'refused');
  crew.setAttached(true);
  await time.pass(SECOND);
  expect(crew.session).toBe('expired');
  await crew.signIn('inspector');
  await time.pass(SECOND);

  await expectSameAsServer(crew);
  expect((await crew.asset(OPEN_VALVE)).status).toBe('open');
  expect(await crew.asset(UNKNOWN_VALVE)).toMatchObject({
    status: 'closed',
    unsent: 'pending',
  });
});

test('a query on screen runs again after a change, and not after a sync that brings none', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('manager');
  const statuses = [];
  const { endpoints } = localApi.injectEndpoints({
    endpoints: build => ({
      status: localQuery(build, ['assets'], async (db, id) => {
        const [{ status }] = await db.query(
          'SELECT status FROM shownAssets WHERE id = ?',
          [id],
        );
        return statuses.push(status);
      }),
    }),
  });
  await office.run(endpoints.status.initiate(OPEN_VALVE));
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(5 * MINUTE);
  expect(statuses).toEqual(['open', 'closed']);
});

test('a change of status sets no column that an index follows, bar that of the exceptions', async () => {
  const crew = await world.signedIn('inspector');
  const execute = jest.spyOn(crew.disk, 'execute');
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);

  const [update] = execute.mock.calls
    .map(([[{ sql }]]) => sql)
    .filter(sql => sql.startsWith('UPDATE assets'));
  const set = update.split('WHERE')[0].match(/\w+(?= = )/g);
  const indexes = await crew.disk.query(
    "SELECT sql FROM sqlite_master WHERE type = 'index' AND tbl_name = 'assets' AND sql NOT LIKE '%WHERE traits%'",
  );
  const indexed = indexes.flatMap(({ sql }) => sql?.match(/\w+/g) ?? []);
  expect(set).toContain('status');
  expect(set.filter(column => indexed.includes(column))).toEqual([]);
});
