import {
  selectLastUser,
  selectMapToken,
  selectUser,
  signOut,
} from '../../../src/services/session';
import { OPEN_VALVE, PASSWORD, UNKNOWN_VALVE } from '../support/town';
import { MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

async function signedOutDevice() {
  const device = world.addDevice();
  await device.start();
  return device;
}

const failure = problem => ({ ok: false, problem });

test('a sign-in opens the app, lasts through an offline restart, and keeps tokens out of the database', async () => {
  const crew = await signedOutDevice();
  expect(crew.session).toBe('signedOut');
  expect(await crew.signIn('inspector')).toEqual({ ok: true });
  expect([crew.session, crew.identified]).toEqual(['active', 'inspector']);

  crew.setAttached(false);
  await crew.restart();
  expect(crew.session).toBe('offline');
  expect(selectUser(crew.state)).toMatchObject({ role: 'inspector' });
  const { tokens } = JSON.parse(crew.secret).signIn;
  expect(selectMapToken(crew.state)).toBe(tokens.mapToken);
  const kept = JSON.stringify(await crew.disk.query('SELECT * FROM meta'));
  for (const secret of [...Object.values(tokens), PASSWORD]) {
    expect(kept).not.toContain(secret);
  }
});

test('wrong credentials, an inactive account and throttling are told apart', async () => {
  const device = await signedOutDevice();
  await world.server.changeUser('deputy', { active: false });
  expect(await device.signIn('deputy')).toEqual(failure('not_activated'));
  for (let guess = 0; guess < 10; guess++) {
    expect(await device.signIn('inspector', 'a wrong guess')).toEqual(
      failure('bad_credentials'),
    );
  }
  expect(await device.signIn('inspector')).toEqual(failure('throttled'));
  expect([device.session, device.secret]).toEqual(['signedOut', null]);
});

test.each([
  ['refusing', 'no_connection'],
  ['silent', 'no_connection'],
  ['portal', 'no_connection'],
  ['up', 'server_fault'],
])('a failed sign-in on a network that is %s is %s', async (state, problem) => {
  const device = await signedOutDevice();
  device.link.state = state;
  device.link.spoil('/auth/login', { status: 502, data: 'Bad gateway' });
  expect(await device.signIn('inspector')).toEqual(failure(problem));
});

test('a sign-in that the disk cannot record does not happen', async () => {
  const device = await signedOutDevice();
  device.diskFails = sql => sql === 'COMMIT';
  expect(await device.signIn('inspector')).toEqual(failure('storage'));
  await world.time.pass(MINUTE + SECOND);
  expect([device.session, device.secret]).toEqual(['signedOut', null]);
});

test('tokens that outlived an uninstall open nothing and are revoked', async () => {
  const old = await world.signedIn('inspector');
  old.kill();
  const reinstalled = world.addDevice();
  reinstalled.secret = old.secret;
  await reinstalled.start();
  await world.time.pass(SECOND);
  expect(reinstalled.session).toBe('signedOut');
  expect(await world.server.rows('signIns')).toEqual([]);
});

test('signing out offline removes the queue, and the server hears at the next contact', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  expect(await crew.run(signOut())).toBe(true);
  await crew.restart();

  expect([crew.session, crew.identified]).toEqual(['signedOut', null]);
  expect(selectLastUser(crew.state)).toBeNull();
  expect(await crew.queue()).toEqual({ error: 'unauthorised' });
  expect(await crew.asset(OPEN_VALVE)).toMatchObject({ status: 'open' });
  expect(await world.server.rows('signIns')).toHaveLength(1);

  crew.setAttached(true);
  await world.time.pass(SECOND);
  expect(await world.server.rows('signIns')).toEqual([]);
  expect(crew.secret).toBeNull();
  await crew.signIn('inspector');
  expect(await crew.entries()).toEqual([]);
});

test('answers that arrive after a sign-out do not bring the session back', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.latency = () => SECOND;
  world.sleep(20 * MINUTE);
  crew.returnToApp();
  await world.time.pass(3.5 * SECOND);
  expect(crew.link.calls('/auth/refresh')).toHaveLength(1);
  await crew.run(signOut());
  await world.time.pass(MINUTE);
  await crew.restart();
  expect([crew.session, crew.secret]).toEqual(['signedOut', null]);
  expect(await world.server.rows('signIns')).toEqual([]);
});

test("one user's queue waits, unseen and uncredited, while another uses the phone", async () => {
  const phone = await world.signedIn('inspector');
  phone.setAttached(false);
  await phone.command(OPEN_VALVE, 'close');
  await world.server.endSignIns('inspector');
  phone.setAttached(true);
  await world.time.pass(SECOND);
  expect(phone.session).toBe('expired');
  expect(phone.connection.queued).toBe(1);
  expect(await phone.command(UNKNOWN_VALVE, 'close')).toMatchObject({
    ok: false,
  });

  await phone.signIn('nightInspector');
  await phone.command(UNKNOWN_VALVE, 'open');
  await world.time.pass(MINUTE);
  expect(await phone.queue()).toEqual({ entries: [], othersCount: 1 });
  expect(await phone.asset(OPEN_VALVE)).toMatchObject({ status: 'open' });

  await phone.run(signOut());
  await phone.signIn('inspector');
  expect((await phone.asset(OPEN_VALVE)).status).toBe('closed');
  await world.time.pass(SECOND);
  expect(await world.server.records('commands')).toMatchObject([
    { assetId: OPEN_VALVE, issuedBy: 'inspector' },
    { assetId: UNKNOWN_VALVE, issuedBy: 'nightInspector' },
  ]);
});
