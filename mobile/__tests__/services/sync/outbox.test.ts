import { commandToVerify } from '@waterops/domain';
import { acknowledgeRejections, discardItem } from '../../../src/services/sync';
import {
  LINE,
  lineFields,
  OPEN_VALVE,
  SOUTH_VALVE,
  UNKNOWN_VALVE,
  WELL,
} from '../support/town';
import { MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const leak = assetId => ({
  assetId,
  title: 'Leaking gland',
  description: '',
  priority: 'urgent',
});

async function createAsset(device, type, code) {
  const targetId = device.newId();
  const changes = { type, code, zoneId: 'north', lat: 1, lng: 2 };
  await device.submit(
    'assetEdit',
    { target: 'asset', targetId, changes },
    { baseVersion: 0 },
  );
  return targetId;
}

async function reconnect(device) {
  device.setAttached(true);
  await world.time.pass(SECOND);
}

test('a valve closed offline is pending, survives a restart, and reaches another device', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('manager');
  crew.setAttached(false);
  const { id } = await crew.command(OPEN_VALVE, 'close');
  await crew.restart();

  expect(await crew.asset(OPEN_VALVE)).toMatchObject({
    status: 'closed',
    unsent: 'pending',
    version: 1,
  });
  expect(await crew.shown('commands')).toMatchObject([{ id, state: 'queued' }]);
  expect(crew.connection).toMatchObject({ online: false, queued: 1 });
  expect((await crew.stored('assets'))[0].status).toBe('open');

  await reconnect(crew);
  expect(crew.connection).toMatchObject({ online: true, queued: 0 });
  for (const device of [crew, office]) {
    expect(await device.asset(OPEN_VALVE)).toMatchObject({
      status: 'closed',
      unsent: null,
      version: 2,
    });
    expect(await device.shown('commands')).toMatchObject([
      { id, state: 'accepted' },
    ]);
  }
});

test.each([
  ['already_open', OPEN_VALVE, 'open'],
  ['zone', SOUTH_VALVE, 'open'],
  ['role', WELL, 'stop'],
  ['wrong_action', OPEN_VALVE, 'start'],
  ['not_found', LINE, 'open'],
  ['invalid', 'V-1', 'close'],
])('the device queues nothing that is %s', async (problem, assetId, action) => {
  const crew = await world.signedIn('inspector');
  expect(await crew.command(assetId, action)).toEqual({ ok: false, problem });
  expect(await crew.entries()).toEqual([]);
});

test('an asset is created, operated, reported on, assigned and resolved wholly offline', async () => {
  const manager = await world.signedIn('manager');
  manager.setAttached(false);
  const targetId = await createAsset(manager, 'valve', 'v-9');
  await manager.command(targetId, 'close');
  const { id: reportId } = await manager.submit('report', leak(targetId));
  expect((await manager.asset(targetId)).underMaintenance).toBe(true);
  await manager.submit('reportUpdate', {
    reportId,
    statusChange: 'assigned',
    assigneeId: 'inspector',
  });
  await manager.submit('reportUpdate', { reportId, statusChange: 'resolved' });

  const outcome = { code: 'V-9', status: 'closed', underMaintenance: false };
  expect(await manager.asset(targetId)).toMatchObject(outcome);
  const entries = await manager.entries();
  expect(entries.map(({ item }) => item.payload.baseVersion)).toEqual([
    0,
    1,
    undefined,
    1,
    1,
  ]);
  expect(entries[4]).toMatchObject({
    subjectCode: 'V-9',
    reportTitle: 'Leaking gland',
  });

  await reconnect(manager);
  expect(await manager.entries()).toEqual([]);
  expect(await world.server.record('assets', targetId)).toMatchObject(outcome);
  expect(await manager.shown('reports')).toMatchObject([
    { status: 'resolved', assigneeId: 'inspector', unsent: null },
  ]);
});

test('a code is taken by a line that is still unsent', async () => {
  const manager = await world.signedIn('manager');
  manager.setAttached(false);
  const create = () =>
    manager.submit(
      'assetEdit',
      {
        target: 'waterLine',
        targetId: manager.newId(),
        changes: { ...lineFields, code: 'L-2' },
      },
      { baseVersion: 0 },
    );
  expect((await create()).ok).toBe(true);
  expect(await create()).toEqual({ ok: false, problem: 'duplicate_code' });
});

test('a superseded command reverts, names who overtook it, and stays until discarded', async () => {
  const crew = await world.signedIn('inspector');
  const other = await world.signedIn('supervisor');
  crew.setAttached(false);
  const { id } = await crew.command(UNKNOWN_VALVE, 'close');
  await world.time.pass(5 * MINUTE);
  const at = new Date(world.time.now()).toISOString();
  await other.command(UNKNOWN_VALVE, 'open');
  await world.time.pass(SECOND);
  await reconnect(crew);
  await crew.restart();

  expect(await crew.asset(UNKNOWN_VALVE)).toMatchObject({
    status: 'open',
    unsent: null,
  });
  expect(await crew.entries()).toMatchObject([
    {
      state: 'rejected',
      rejection: {
        reason: 'superseded',
        supersededBy: { name: 'supervisor', at },
      },
    },
  ]);
  expect(crew.connection).toMatchObject({ errors: 1, unacknowledged: 1 });
  await crew.run(acknowledgeRejections([id]));
  await world.time.pass(15 * MINUTE);
  expect(crew.connection).toMatchObject({ errors: 1, unacknowledged: 0 });
  expect(crew.link.calls('/outbox')).toHaveLength(1);

  await crew.run(discardItem(id));
  expect(crew.connection.errors).toBe(0);
  expect(await crew.shownRecord('commands', id)).toMatchObject({
    state: 'rejected',
  });
});

test('an item that is still unsent cannot be discarded', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const { id } = await crew.command(OPEN_VALVE, 'close');
  await crew.run(discardItem(id));
  expect(await crew.entries()).toMatchObject([{ id, state: 'pending' }]);
});

test('an edit is based on the version that its form opened on', async () => {
  const manager = await world.signedIn('manager');
  const deputy = await world.signedIn('deputy');
  const rename = (device, name, options) =>
    device.submit(
      'assetEdit',
      { target: 'asset', targetId: WELL, changes: { name } },
      options,
    );
  const { version } = await manager.asset(WELL);
  await rename(deputy, 'East well');
  await world.time.pass(SECOND);
  manager.setAttached(false);
  await rename(manager, 'Old well', { baseVersion: version });
  await rename(manager, 'Older well');
  const entries = await manager.entries();
  expect(entries.map(({ item }) => item.payload.baseVersion)).toEqual([1, 2]);
});

test('confirming the status sends a command that matches it, and clears the doubt', async () => {
  const crew = await world.signedIn('inspector');
  const supervisor = await world.signedIn('supervisor');
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  await supervisor.submit('report', leak(OPEN_VALVE));
  await world.time.pass(SECOND);
  await reconnect(crew);
  const doubt = async () =>
    commandToVerify(
      await supervisor.asset(OPEN_VALVE),
      await supervisor.shown('commands'),
    );
  expect(await doubt()).toMatchObject({ issuedBy: 'inspector' });

  const confirming = { confirmsStatus: true };
  expect(await crew.command(OPEN_VALVE, 'open', confirming)).toEqual({
    ok: false,
    problem: 'under_maintenance',
  });
  await supervisor.command(OPEN_VALVE, 'open', confirming);
  await world.time.pass(SECOND);
  expect(await doubt()).toBeUndefined();
});

test('a change from elsewhere shows beneath unsent work without erasing it', async () => {
  const crew = await world.signedIn('inspector');
  const manager = await world.signedIn('manager');
  crew.link.spoil('/outbox', { status: 500 });
  await crew.command(OPEN_VALVE, 'close');
  await manager.submit('assetEdit', {
    target: 'asset',
    targetId: OPEN_VALVE,
    changes: { name: 'Market gate' },
  });
  await world.time.pass(2 * MINUTE);

  expect(await crew.asset(OPEN_VALVE)).toMatchObject({
    name: 'Market gate',
    status: 'closed',
    unsent: 'pending',
    version: 2,
  });
  expect(await crew.entries()).toMatchObject([{ lastError: 'server' }]);
});

test('news of an item that is still queued causes no flicker and no second entry', async () => {
  const crew = await world.signedIn('supervisor');
  crew.link.spoil('/outbox', 'replyLate', 1);
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  const { id: reportId } = await crew.submit('report', leak(OPEN_VALVE));
  await crew.submit('reportUpdate', { reportId, text: 'On my way' });
  crew.setAttached(true);

  const seen = new Set();
  while (crew.connection.queued > 0) {
    await world.time.pass(10);
    const { status, underMaintenance } = await crew.asset(OPEN_VALVE);
    const lists = ['commands', 'reports', 'reportUpdates'].map(
      async name => (await crew.shown(name)).length,
    );
    seen.add(`${status} ${underMaintenance} ${await Promise.all(lists)}`);
  }
  expect([...seen]).toEqual(['closed true 1,1,1']);
  expect(crew.link.calls('/verdicts')).toHaveLength(1);
});

test('a slow batch shows as being sent', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.latency = () => SECOND;
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(500);
  expect(await crew.entries()).toMatchObject([{ state: 'sending' }]);
  expect(await crew.shown('commands')).toMatchObject([{ state: 'sent' }]);
  expect(crew.connection).toMatchObject({ syncing: true, queued: 1 });

  crew.setAttached(false);
  await world.time.pass(0);
  expect(await crew.entries()).toMatchObject([{ state: 'pending' }]);
});

test('a rejected item is still described when its asset is gone from view', async () => {
  const manager = await world.signedIn('manager');
  manager.setAttached(false);
  const targetId = await createAsset(manager, 'well', 'W-9');
  await manager.command(targetId, 'start');
  await world.server.changeUser('manager', {
    role: 'supervisor',
    zoneIds: ['north'],
  });
  await reconnect(manager);

  expect(await manager.asset(targetId)).toBeUndefined();
  expect(await manager.entries()).toMatchObject([
    { subjectCode: 'W-9', rejection: { detail: 'role' } },
    { subjectCode: 'W-9', rejection: { detail: 'not_found' } },
  ]);
});

test('a full disk refuses the action and shows nothing as pending', async () => {
  const crew = await world.signedIn('inspector');
  crew.diskFails = sql => sql === 'COMMIT';
  expect(await crew.command(OPEN_VALVE, 'close')).toEqual({
    ok: false,
    problem: 'storage',
  });
  await world.time.pass(SECOND);
  expect(await crew.asset(OPEN_VALVE)).toMatchObject({ status: 'open' });
  expect(crew.connection).toMatchObject({ queued: 0, storageFault: true });
  expect(crew.link.calls('/outbox')).toEqual([]);

  crew.diskFails = () => false;
  expect((await crew.command(OPEN_VALVE, 'close')).ok).toBe(true);
  expect(crew.connection.storageFault).toBe(false);
});

test('a verdict that the disk cannot take is asked for again', async () => {
  const crew = await world.signedIn('inspector');
  await crew.command(OPEN_VALVE, 'close');
  crew.diskFails = sql => sql === 'COMMIT';
  await world.time.pass(MINUTE);
  expect(crew.connection).toMatchObject({ queued: 1, storageFault: true });

  crew.diskFails = () => false;
  await world.time.pass(MINUTE);
  expect(crew.connection).toMatchObject({ queued: 0, storageFault: false });
  expect(await world.server.records('commands')).toHaveLength(1);
});

test('queueing takes the same statements however long the queue is', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const steps = [];
  for (let turn = 0; turn < 60; turn++) {
    crew.stepsToLive = 1_000;
    await crew.command(OPEN_VALVE, turn % 2 ? 'open' : 'close');
    steps.push(1_000 - crew.stepsToLive);
  }
  expect(steps.at(-1)).toBe(steps[1]);
});
