import fc from 'fast-check';
import {
  commandBlock,
  commandsInTimeOrder,
  commandToVerify,
  itemSchema,
  receivedAct,
} from '../src';
import {
  inspector,
  manager,
  minute,
  smallNetwork,
  supervisor,
  uuid,
} from './network';

test('the latest command decides the status, in whatever order they arrive', () => {
  const commands = fc.array(
    fc.record({ action: fc.constantFrom('open', 'close'), at: fc.nat(5) }),
    { minLength: 1 },
  );
  const shuffled = commands
    .map(list =>
      list.map((command, index) => ({ ...command, id: uuid(1000 + index) })),
    )
    .chain(list => fc.shuffledSubarray(list, { minLength: list.length }));
  fc.assert(
    fc.property(shuffled, arrivals => {
      const network = smallNetwork();
      for (const { action, at, id } of arrivals) {
        network.command(inspector, action, at, 1, { device: id, id });
      }
      const latest = [...arrivals].sort(
        (a, b) => b.at - a.at || b.id.localeCompare(a.id),
      )[0];
      expect(network.valve().status).toBe(
        latest.action === 'open' ? 'open' : 'closed',
      );
    }),
    { seed: 1 },
  );
});

test('a superseded command names who overtook it and stays in the history', () => {
  const network = smallNetwork();
  network.command(supervisor, 'open', 5, 1);
  const { verdict, command } = network.command(inspector, 'close', 0, 1);
  expect(verdict.supersededBy).toEqual({ userId: 'supervisor', at: minute(5) });
  expect(command).toMatchObject({
    state: 'rejected',
    rejectReason: 'superseded',
    duplicateOf: null,
  });
  expect(network.valve()).toMatchObject({ status: 'open', version: 2 });
});

test('a crew never supersedes itself, but a colleague on the same phone does', () => {
  const network = smallNetwork();
  network.command(inspector, 'open', 9, 1);
  expect(network.command(inspector, 'close', 8, 1).outcome).toBe('accepted');
  expect(network.command(supervisor, 'open', 7, 1).outcome).toBe('superseded');
});

test('a change that was seen supersedes nothing, and a version from the future proves nothing', () => {
  const network = smallNetwork();
  network.command(supervisor, 'open', 9, 1);
  expect(network.command(inspector, 'close', 8, 99).outcome).toBe('superseded');
  expect(network.command(inspector, 'close', 8, 2).outcome).toBe('accepted');
});

test('a rename and a closure do not disturb each other', () => {
  const network = smallNetwork();
  network.edit({ name: 'Market' }, 9, 1);
  expect(network.command(inspector, 'close', 5, 1).outcome).toBe('accepted');
  expect(network.edit({ name: 'Old' }, 3, 1, { device: 'desk' }).outcome).toBe(
    'superseded',
  );
  expect(network.valve()).toMatchObject({
    name: 'Market',
    status: 'closed',
    statusBy: 'inspector',
    updatedBy: 'manager',
  });
});

test.each([
  [10, minute(10), null],
  [11, minute(0), minute(11)],
])('a clock %i minutes ahead', (ahead, issuedAt, clampedFrom) => {
  const { command } = smallNetwork().command(inspector, 'close', ahead, 1, {
    now: minute(0),
  });
  expect(command).toMatchObject({ issuedAt, clampedFrom });
});

test('a command in the name of someone else is invalid', () => {
  const network = smallNetwork();
  const payload = {
    assetId: network.valveId,
    action: 'open',
    issuedAt: minute(1),
    baseVersion: 1,
    issuedBy: 'manager',
  };
  expect(network.send(inspector, 'command', payload)).toMatchObject({
    outcome: 'invalid',
    command: undefined,
  });
});

test('only the device blocks an action that matches the status', () => {
  const network = smallNetwork();
  network.command(supervisor, 'close', 1, 1);
  expect(commandBlock(inspector, network.valve(), 'close')).toBe(
    'already_closed',
  );
  expect(network.command(inspector, 'close', 2, 1).outcome).toBe('accepted');
});

test('a closure refused for maintenance asks for a check until a later command is accepted', () => {
  const network = smallNetwork();
  network.command(manager, 'open', 0, 1);
  network.report('urgent');
  const refused = [network.command(inspector, 'close', 5, 2).command];
  expect(commandToVerify(network.valve(), refused)).toBe(refused[0]);
  network.command(supervisor, 'open', 6, 3);
  expect(commandToVerify(network.valve(), refused)).toBeUndefined();
});

test("a batch from no device has each asset's commands put in order", () => {
  const acts = [
    [1, 9],
    [2, 8],
    [1, 3],
  ].map(([asset, at], index) => {
    const payload = {
      assetId: uuid(asset),
      action: 'open',
      issuedAt: minute(at),
      baseVersion: 1,
    };
    return receivedAct(
      itemSchema.parse({ id: uuid(index), kind: 'command', payload }),
      manager,
      'none',
      { receivedAt: minute(10) },
    );
  });
  expect(commandsInTimeOrder(acts).map(act => act.at)).toEqual([
    minute(3),
    minute(8),
    minute(9),
  ]);
});

test('a batch from no device keeps its order of time when its clock is far ahead', () => {
  const acts = [200, 202, 201].map((at, index) => {
    const payload = {
      assetId: uuid(1),
      action: 'open',
      issuedAt: minute(at),
      baseVersion: 1,
    };
    const item = { id: uuid(9 - index), kind: 'command', payload };
    return receivedAct(itemSchema.parse(item), manager, 'none', {
      receivedAt: minute(0),
    });
  });
  expect(
    commandsInTimeOrder(acts).map(act => act.item.payload.issuedAt),
  ).toEqual([minute(200), minute(201), minute(202)]);
});

test('a change to the version that stands is the last change, even by a slow clock', () => {
  const network = smallNetwork();
  network.command(inspector, 'close', -10, 1);
  expect(network.valve().updatedBy).toBe('inspector');
  network.command(supervisor, 'open', -5, 1);
  expect(network.valve()).toMatchObject({
    updatedBy: 'supervisor',
    updatedAt: minute(-5),
  });
});
