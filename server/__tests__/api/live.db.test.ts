import { serverMessageSchema } from '@waterops/domain';
import { signOutEverywhere } from '../../src/accounts/signIns';
import { eventually, openSocket } from '../support/client';
import {
  command,
  edit,
  MINUTE,
  newAsset,
  newLine,
  report,
} from '../support/items';
import { startTestServer } from '../support/testServer';

let server, manager, inspector, valve;
beforeEach(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  inspector = await server.signIn('inspector');
  valve = await manager.save(newAsset());
});

test('everyone hears of a command, a report and the asset that they changed', async () => {
  const elsewhere = await server.signIn('inspector', { zoneIds: ['south'] });
  const live = await elsewhere.listen();
  const { changed } = await inspector.send(
    command(valve, 'close'),
    report(valve),
  );

  await live.hears({ type: 'asset.changed', asset: changed.assets[0] });
  await live.hears({ type: 'report.changed', report: changed.reports[0] });
  await live.hears({ type: 'command.result', command: changed.commands[0] });
  expect(live.messages.map(m => serverMessageSchema.parse(m))).toEqual(
    live.messages,
  );
});

test('a ping gets a pong, also straight after the token', async () => {
  const live = await openSocket(server.url);
  live.send({ type: 'auth', accessToken: inspector.grant.accessToken });
  live.send({ type: 'ping' });
  await live.hears({ type: 'pong' });
  expect(live.messages[0]).toEqual({ type: 'ready' });
});

test.each([
  ['a line', () => manager.save(newLine())],
  ['an account', () => server.change(inspector, { role: 'supervisor' })],
  [
    'a bulk change',
    () => manager.send(...Array.from({ length: 300 }, () => newAsset())),
  ],
])('%s is announced by one sync.needed', async (_name, change) => {
  const live = await inspector.listen();
  live.messages.length = 0;
  await change();
  await live.hears({ type: 'sync.needed' });
  expect(live.messages).toEqual([{ type: 'sync.needed' }]);
});

test('a socket that does not begin with a valid access token is closed, having heard nothing', async () => {
  const inactive = await server.signIn('inspector', { active: false });
  const auth = accessToken => JSON.stringify({ type: 'auth', accessToken });
  const openings = [
    [auth('made up'), 4401],
    [auth(inspector.grant.mapToken), 4401],
    [auth(inspector.grant.refreshToken), 4401],
    [auth(inactive.grant.accessToken), 4403],
    ['{"type":"ping"}', 4400],
    ['not JSON', 4400],
    [auth('x'.repeat(5_000)), 1009],
  ];
  for (const [opening, code] of openings) {
    const live = await openSocket(server.url);
    live.socket.send(opening);
    expect(await live.closed).toBe(code);
    expect(live.messages).toEqual([]);
  }
});

test('a socket closes when its token expires', async () => {
  const live = await inspector.listen();
  server.advance(15 * MINUTE);
  expect(await live.closed).toBe(4401);
});

test("signing out closes that sign-in's socket and no other", async () => {
  const [live, bystander] = [await inspector.listen(), await manager.listen()];
  await server.call('/auth/logout', { body: inspector.grant });
  expect(await live.closed).toBe(4401);
  bystander.send({ type: 'ping' });
  await bystander.hears({ type: 'pong' });
});

describe('with a second instance on the database', () => {
  let other;
  beforeEach(async () => {
    other = await startTestServer({ database: server.database });
  });

  test('its writes reach the sockets here', async () => {
    const live = await inspector.listen();
    const closed = await (
      await other.signIn('manager')
    ).save(command(valve, 'close'));
    await live.hears({ type: 'asset.changed', asset: closed });
  });

  test('its deactivations and sign-outs close them', async () => {
    const [first, second] = [await inspector.listen(), await manager.listen()];
    await other.change(inspector, { active: false });
    await other.store.write(writer =>
      signOutEverywhere(writer, manager.user.email),
    );
    expect([await first.closed, await second.closed]).toEqual([4403, 4401]);
  });
});

test('a client that stops reading is dropped', async () => {
  const stalled = await inspector.listen();
  stalled.socket.pause();
  const { clients } = server.app.websocketServer;
  const description = '水'.repeat(2_000);

  for (let round = 0; round < 100 && clients.size > 0; round++) {
    await manager.send(
      ...Array.from({ length: 150 }, () => report(valve, { description })),
    );
  }
  await eventually(() => expect(clients.size).toBe(0));
  const attentive = await manager.listen();
  const renamed = await manager.save(edit(valve, { name: 'Still serving' }));
  await attentive.hears({ asset: renamed });
});
