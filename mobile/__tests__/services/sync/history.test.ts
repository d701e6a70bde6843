import { collections } from '@waterops/domain';
import { assetsToVerify } from '../../../src/services/database/map/toVerify';
import {
  importRecords,
  LINE,
  lineFields,
  manyValves,
  OPEN_VALVE,
  UNKNOWN_VALVE,
} from '../support/town';
import { MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const PAGE_ROWS = 4;
const world = worldForEachTest();

async function does(device, kind, payload) {
  const submission = await device.submit(kind, payload);
  expect(submission).toMatchObject({ ok: true });
  await world.time.pass(SECOND);
  return submission.id;
}

const file = (device, title, priority) =>
  does(device, 'report', { assetId: OPEN_VALVE, title, priority });
const update = (device, reportId, fields) =>
  does(device, 'reportUpdate', { reportId, ...fields });
const isolate = device =>
  does(device, 'job', {
    type: 'isolation',
    lineId: LINE,
    ...lineFields.points[0],
    marks: [{ assetId: UNKNOWN_VALVE, mark: 'listed' }],
  });
const toSupervisor = { statusChange: 'assigned', assigneeId: 'supervisor' };

/** Some work that has ended and some that is open, all older than the last page. */
async function workForYears() {
  const manager = await world.signedIn('manager');
  const crew = await world.signedIn('inspector');
  await does(manager, 'command', { assetId: UNKNOWN_VALVE, action: 'open' });
  const mended = await file(manager, 'Mended', 'low');
  await update(manager, mended, toSupervisor);
  await update(manager, mended, { statusChange: 'resolved' });
  const jobId = await isolate(manager);
  await does(manager, 'jobUpdate', { jobId, stage: 'cancelled' });

  crew.setAttached(false);
  await does(crew, 'command', { assetId: OPEN_VALVE, action: 'close' });
  const burst = await file(manager, 'Burst', 'urgent');
  await update(manager, burst, { text: 'Digging' });
  const openJob = await isolate(manager);
  crew.setAttached(true);
  await world.time.pass(SECOND);
  await world.server.store.write(writer =>
    importRecords(writer, 'asset', manyValves(PAGE_ROWS), world.time.now()),
  );
  return { manager, burst, openJob };
}

async function newPhone(isRefused) {
  const phone = world.addDevice();
  phone.link.pageRows = PAGE_ROWS;
  phone.link.blocksSockets = true;
  phone.link.fateOf = ({ query }) =>
    isRefused(query, phone) ? 'refused' : 'delivered';
  await phone.start();
  await phone.signIn('supervisor');
  await world.time.pass(5 * SECOND);
  return phone;
}

async function expectToCatchUp(phone) {
  phone.link.mend();
  await phone.restart();
  await world.time.pass(MINUTE);
  expect(phone.connection.refillProgress).toBeNull();
  for (const name of collections) {
    expect(await phone.stored(name)).toEqual(await world.server.records(name));
  }
}

test('the network and the open work are usable before any history has come', async () => {
  const { openJob } = await workForYears();
  const phone = await newPhone(query => query.only);

  expect(phone.connection).toMatchObject({
    hasSynced: true,
    refillProgress: 0,
  });
  for (const name of ['assets', 'waterLines']) {
    expect(await phone.stored(name)).toEqual(await world.server.records(name));
  }
  expect(await phone.stored('reports')).toMatchObject([{ title: 'Burst' }]);
  expect(await phone.stored('reportUpdates')).toMatchObject([
    { text: 'Digging' },
  ]);
  expect(await phone.stored('jobs')).toMatchObject([{ id: openJob }]);
  const events = await world.server.records('jobEvents');
  expect(await phone.stored('jobEvents')).toEqual(
    events.filter(({ jobId }) => jobId === openJob),
  );
  expect(await phone.stored('commands')).toHaveLength(1);
  expect(await assetsToVerify(phone.disk)).toMatchObject([
    { asset: { id: OPEN_VALVE } },
  ]);
  await expectToCatchUp(phone);
});

test('history raises no alert, and news that comes meanwhile does', async () => {
  const { manager, burst } = await workForYears();
  const phone = await newPhone(query => query.only);
  phone.link.pageRows = undefined;
  // The news reaches the server between the main sync and the refill's request.
  phone.link.latency = () =>
    phone.link.requests.at(-1).query.only ? 5 * SECOND : 20;
  phone.link.mend();
  phone.returnToApp();
  await world.time.pass(SECOND);
  const id = await update(manager, burst, toSupervisor);
  await world.time.pass(MINUTE);

  await expectToCatchUp(phone);
  expect(await phone.disk.query('SELECT id FROM alerts')).toEqual([{ id }]);
});

test('a report that is resolved during a first sync does not stay open until the history comes', async () => {
  const { manager, burst } = await workForYears();
  const isLastPage = ({ since }) => since?.split('.').length === 3;
  const phone = await newPhone(isLastPage);
  expect(await phone.stored('reports')).toMatchObject([{ status: 'new' }]);
  await update(manager, burst, { statusChange: 'resolved' });
  for (let notes = 0; notes < 2 * PAGE_ROWS; notes++) {
    await isolate(manager);
  }

  phone.link.fateOf = ({ query }) => (query.only ? 'refused' : 'delivered');
  await world.time.pass(MINUTE);
  expect(await phone.stored('reports')).toMatchObject([{ status: 'resolved' }]);
  await expectToCatchUp(phone);
});
