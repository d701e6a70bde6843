import { signOut } from '../../../src/services/session';
import { OPEN_VALVE, UNKNOWN_VALVE, uuid } from '../support/town';
import { DAY, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const NEW_VALVE = uuid(9, 1);
const newValve = {
  type: 'valve',
  code: 'V-9',
  zoneId: 'north',
  lat: 1,
  lng: 2,
};

const edit = (device, targetId, changes, options = {}) =>
  device.submit('assetEdit', { target: 'asset', targetId, changes }, options);

async function does(action) {
  await action;
  await world.time.pass(MINUTE);
}

async function restore(announced) {
  world.devices.forEach(device => device.setAttached(false));
  await world.time.wait(world.server.restore({ announced }));
}

async function returns(device, userId) {
  device.setAttached(true);
  await world.time.pass(5 * SECOND);
  if (device.session !== 'active') {
    await device.signIn(userId);
  }
  await world.time.pass(2 * MINUTE);
}

const history = async () =>
  (await world.server.records('commands')).map(
    ({ action, issuedBy }) => `${action} by ${issuedBy}`,
  );

describe.each([
  ['a restore', true],
  ['a snapshot put back', false],
])('after %s', (_, announced) => {
  test('the lost work returns once, under its authors, and the latest stands', async () => {
    const early = await world.signedIn('inspector');
    const late = await world.signedIn('supervisor');
    world.server.backUp();
    await does(early.command(OPEN_VALVE, 'close'));
    await does(early.command(UNKNOWN_VALVE, 'close'));
    await does(late.command(OPEN_VALVE, 'open'));

    await restore(announced);
    await returns(late, 'supervisor');
    await returns(early, 'inspector');

    expect(await history()).toEqual([
      'close by inspector',
      'close by inspector',
      'open by supervisor',
    ]);
    for (const device of [early, late]) {
      expect((await device.asset(OPEN_VALVE)).status).toBe('open');
      expect((await device.asset(UNKNOWN_VALVE)).status).toBe('closed');
      expect(await device.entries()).toEqual([]);
    }
  });

  test('a queued command based on the lost history does not beat a newer one', async () => {
    const crew = await world.signedIn('inspector');
    const other = await world.signedIn('supervisor');
    world.server.backUp();
    const gone = await world.signedIn('manager');
    await does(edit(gone, OPEN_VALVE, { name: 'Renamed' }));
    gone.kill();
    await restore(announced);
    await does(crew.command(OPEN_VALVE, 'close'));

    await returns(other, 'supervisor');
    await does(other.command(OPEN_VALVE, 'open', { confirmsStatus: true }));
    await returns(crew, 'inspector');

    expect(await crew.entries()).toMatchObject([
      {
        item: { payload: { baseVersion: 2 } },
        rejection: { reason: 'superseded' },
      },
    ]);
    expect(await crew.asset(OPEN_VALVE)).toMatchObject({
      status: 'open',
      version: 2,
    });
  });
});

test('a device that heard of the lost work only in an answer still notices, and keeps its order', async () => {
  const crew = await world.signedIn('inspector');
  const other = await world.signedIn('supervisor');
  await world.time.pass(MINUTE);
  world.server.backUp();
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  await restore(false);
  await returns(other, 'supervisor');
  for (const action of ['close', 'open', 'close']) {
    await does(other.command(UNKNOWN_VALVE, action));
  }

  await crew.command(OPEN_VALVE, 'open');
  await returns(crew, 'inspector');
  expect((await history()).slice(0, 2)).toEqual([
    'close by inspector',
    'open by inspector',
  ]);
  expect((await other.asset(OPEN_VALVE)).status).toBe('open');
  expect(await crew.stored('assets')).toEqual(await other.stored('assets'));
});

test('a first sync that straddles a silent restore misses no row', async () => {
  world.server.backUp();
  await world.server.changeUser('inspector', { role: 'supervisor' });
  const crew = world.addDevice();
  crew.link.pageRows = 4;
  crew.link.fateOf = ({ query }) => (query.since ? 'refused' : 'delivered');
  await crew.start();
  await does(crew.signIn('manager'));
  await restore(false);
  crew.link.mend();
  await returns(crew, 'manager');
  expect(await crew.stored('users')).toEqual(
    await world.server.records('users'),
  );
});

test('edits that return in the wrong order lose no field', async () => {
  const first = await world.signedIn('manager');
  const second = await world.signedIn('deputy');
  world.server.backUp();
  await does(edit(first, OPEN_VALVE, { name: 'First', turns: 19 }));
  await does(edit(second, OPEN_VALVE, { name: 'Second' }));
  await restore(true);
  await returns(second, 'deputy');
  await returns(first, 'manager');
  expect(await second.asset(OPEN_VALVE)).toMatchObject({
    name: 'Second',
    turns: 19,
  });
});

describe('work on a valve that the backup lacks', () => {
  async function loseNewValve() {
    const manager = await world.signedIn('manager');
    const crew = await world.signedIn('inspector');
    world.server.backUp();
    await does(edit(manager, NEW_VALVE, newValve, { baseVersion: 0 }));
    await does(crew.command(NEW_VALVE, 'close'));
    await restore(true);
    await returns(crew, 'inspector');
    expect(await crew.entries()).toMatchObject([
      { state: 'pending', attempts: 0, lastError: 'subject' },
    ]);
    return { manager, crew };
  }

  test('waits for the device that made the valve, even through a sign-out', async () => {
    const { manager, crew } = await loseNewValve();
    await crew.run(signOut());
    await returns(manager, 'manager');
    await returns(crew, 'inspector');
    expect(await manager.asset(NEW_VALVE)).toMatchObject({
      status: 'closed',
      statusBy: 'inspector',
    });
  });

  test('is rejected, in sight of its author, after 7 days', async () => {
    const { crew } = await loseNewValve();
    world.sleep(7 * DAY);
    await returns(crew, 'inspector');
    expect(await crew.entries()).toMatchObject([
      { rejection: { detail: 'not_found' } },
    ]);
  });
});

test.each([
  [34, ['close by inspector']],
  [36, []],
])('%i days later a device has this to send again: %j', async (days, sent) => {
  const crew = await world.signedIn('inspector');
  world.server.backUp();
  await does(crew.command(OPEN_VALVE, 'close'));
  world.sleep(days * DAY);
  await restore(true);
  await returns(crew, 'inspector');
  expect(await history()).toEqual(sent);
});
