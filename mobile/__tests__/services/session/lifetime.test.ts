import {
  acknowledgeAccess,
  selectAccessChange,
  selectEnding,
  selectOfflineHoursLeft,
  selectUser,
} from '../../../src/services/session';
import { OPEN_VALVE, WELL } from '../support/town';
import { DAY, HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

async function offlineCrew(userId = 'inspector') {
  const crew = await world.signedIn(userId);
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  return crew;
}

async function reconnectAfter(crew, ms) {
  world.sleep(ms);
  crew.setAttached(true);
  await world.time.pass(SECOND);
}

describe('an expired access token', () => {
  test('is refreshed once for all the calls that meet it', async () => {
    const crew = await offlineCrew();
    await reconnectAfter(crew, HOUR);
    await world.time.pass(MINUTE);
    expect(crew.link.calls('/auth/refresh')).toHaveLength(1);
    expect([crew.session, crew.connection.queued]).toEqual(['active', 0]);
  });

  test('is replaced under an open socket without anyone noticing', async () => {
    const crew = await world.signedIn('inspector');
    const sessions = new Set();
    crew.app.engine.store.subscribe(() => sessions.add(crew.session));
    await world.time.pass(40 * MINUTE);
    expect(crew.link.calls('/auth/refresh')).toHaveLength(2);
    expect([...sessions, crew.link.sockets.size]).toEqual(['active', 1]);
  });

  test.each([
    ['loses its reply', 'replyLost'],
    ['times out', 'replyLate'],
    ['meets a server fault', { status: 503, data: '' }],
  ])(
    'signs no one out and costs no attempt when the refresh %s',
    async (_, fate) => {
      const crew = await offlineCrew();
      crew.link.spoil('/auth/refresh', fate);
      await reconnectAfter(crew, HOUR);
      await world.time.pass(5 * MINUTE);
      await crew.restart();
      expect(await crew.entries()).toMatchObject([{ attempts: 0 }]);
      expect(crew.link.calls('/auth/refresh').length).toBeLessThan(100);

      crew.link.mend();
      await world.time.pass(MINUTE);
      expect([crew.session, crew.connection.queued]).toEqual(['active', 0]);
    },
  );
});

describe('the seven offline days', () => {
  test('warn on the last day, then show sign-in and keep the outbox', async () => {
    const crew = await offlineCrew();
    world.sleep(5 * DAY);
    await crew.restart();
    expect(selectOfflineHoursLeft(crew.state)).toBeNull();
    world.sleep(2 * DAY - MINUTE);
    await crew.restart();
    expect(crew.session).toBe('offline');
    expect(selectOfflineHoursLeft(crew.state)).toBe(1);

    world.sleep(2 * MINUTE);
    await crew.restart();
    expect(crew.session).toBe('expired');
    expect(selectEnding(crew.state)).toBe('offline_too_long');
    await reconnectAfter(crew, 0);
    expect(await world.server.records('commands')).toEqual([]);
    await crew.signIn('inspector');
    await world.time.pass(SECOND);
    expect(await world.server.records('commands')).toHaveLength(1);
  });

  test('run out while the app stays open', async () => {
    const crew = await offlineCrew();
    world.sleep(7 * DAY - 2 * MINUTE);
    await world.time.pass(MINUTE);
    expect(crew.session).toBe('offline');
    await world.time.pass(2 * MINUTE);
    expect(crew.session).toBe('expired');
  });

  test('run from the last contact', async () => {
    const crew = await offlineCrew();
    await reconnectAfter(crew, 6 * DAY);
    crew.setAttached(false);
    world.sleep(6 * DAY);
    await crew.restart();
    expect(crew.session).toBe('offline');
  });

  test('are not renewed by a captive portal', async () => {
    const crew = await world.signedIn('inspector');
    crew.link.state = 'portal';
    world.sleep(7 * DAY);
    await world.time.pass(2 * MINUTE);
    expect(crew.session).toBe('expired');
  });

  test('are not extended by turning the clock back to before the last contact', async () => {
    const crew = await offlineCrew();
    world.sleep(6 * DAY);
    await crew.restart();
    crew.clockError = -30 * DAY;
    await crew.restart();
    world.sleep(DAY + MINUTE);
    await crew.restart();
    expect(crew.session).toBe('expired');

    crew.clockError = -60 * DAY;
    await crew.restart();
    expect(crew.session).toBe('expired');
  });

  test('are not extended by any clock past the time that the app has run', async () => {
    const crew = await offlineCrew();
    world.time.skip(7 * DAY);
    crew.clockError = -6 * DAY;
    await world.time.pass(2 * MINUTE);
    await crew.restart();
    expect(crew.session).toBe('expired');
  });

  test.each([
    ['fell to 1970', () => -world.time.now()],
    ['was set a month back', () => -30 * DAY],
    ['was set six days ahead', () => 6 * DAY],
    ['was set a month ahead', () => 30 * DAY],
  ])(
    'are not used up by a date that %s and was put right',
    async (_, error) => {
      const crew = await offlineCrew();
      world.sleep(HOUR);
      crew.clockError = error();
      await crew.restart();
      crew.clockError = 0;
      await crew.restart();
      world.sleep(6 * DAY);
      await crew.restart();
      expect([crew.session, selectOfflineHoursLeft(crew.state)]).toEqual([
        'offline',
        23,
      ]);
      await reconnectAfter(crew, 0);
      expect(await world.server.records('commands')).toHaveLength(1);
    },
  );

  test('go on, with no restart, when the user returns from putting the date right', async () => {
    const crew = await offlineCrew();
    const returnWith = async clockError => {
      crew.clockError = clockError;
      crew.returnToApp();
      await world.time.pass(SECOND);
      return crew.session;
    };
    expect(await returnWith(30 * DAY)).toBe('expired');
    expect(await returnWith(0)).toBe('offline');
    expect((await crew.asset(OPEN_VALVE)).status).toBe('closed');
  });

  test('are not used up by putting right a date that was a month behind at the last contact', async () => {
    const crew = await offlineCrew();
    crew.clockError = -30 * DAY;
    await reconnectAfter(crew, HOUR);
    crew.setAttached(false);
    crew.clockError = 0;
    await crew.restart();
    expect(crew.session).toBe('offline');
  });

  test('do not end a session that the server still vouches for', async () => {
    const crew = await world.signedIn('inspector');
    crew.kill();
    world.sleep(20 * DAY);
    await crew.start();
    expect(crew.session).toBe('restoring');
    await world.time.pass(SECOND);
    expect(crew.session).toBe('active');
  });
});

describe('a change to the account', () => {
  test('reaches an open app at once, and holds after a restart', async () => {
    const crew = await world.signedIn('supervisor');
    await world.server.changeUser('supervisor', { role: 'inspector' });
    await world.time.pass(SECOND);
    expect(await crew.command(WELL, 'stop')).toMatchObject({ problem: 'role' });
    crew.setAttached(false);
    await crew.restart();
    expect(selectUser(crew.state).role).toBe('inspector');
  });

  test('is told until the user has seen it, across restarts and sign-ins, and to no one else', async () => {
    const crew = await world.signedIn('supervisor');
    const news = () => selectAccessChange(crew.state);
    await world.server.changeUser('supervisor', { role: 'inspector' });
    await world.time.pass(SECOND);
    await crew.restart();
    expect(news()).toEqual({ formerRole: 'supervisor', hasNewZones: false });
    await crew.run(acknowledgeAccess(selectUser(crew.state)));
    await crew.restart();
    expect(news()).toEqual({ hasNewZones: false });

    await world.server.endSignIns('supervisor');
    await world.time.pass(MINUTE);
    await world.server.changeUser('supervisor', { zoneIds: [] });
    await crew.signIn('supervisor');
    expect(news()).toEqual({ hasNewZones: true });
    await crew.signIn('manager');
    expect(news()).toEqual({ hasNewZones: false });
  });

  test('rejects what was queued under the old role, and keeps it in view', async () => {
    const crew = await offlineCrew('supervisor');
    await crew.command(WELL, 'stop');
    await world.server.changeUser('supervisor', { role: 'inspector' });
    await reconnectAfter(crew, 0);
    expect(await crew.entries()).toMatchObject([
      { subjectCode: 'W-1', rejection: { detail: 'role' } },
    ]);
    expect((await crew.asset(WELL)).status).toBe('running');
    expect(await crew.stored('commands')).toHaveLength(1);
  });

  test('closes an open app when it is a deactivation', async () => {
    const crew = await world.signedIn('inspector');
    await world.server.changeUser('inspector', { active: false });
    await world.time.pass(SECOND);
    expect(crew.session).toBe('deactivated');
    expect(await crew.queue()).toEqual({ error: 'unauthorised' });
    expect(crew.link.sockets.size).toBe(0);
  });

  test.each([0, HOUR, 8 * DAY])(
    'freezes the outbox until reactivation and a new sign-in, %d ms later',
    async away => {
      const crew = await offlineCrew();
      crew.kill();
      await world.server.changeUser('inspector', { active: false });
      world.sleep(away);
      crew.setAttached(true);
      await crew.start();
      await world.time.pass(SECOND);
      await world.server.changeUser('inspector', { active: true });
      await crew.restart();
      await world.time.pass(5 * MINUTE);
      expect([crew.session, crew.connection.queued]).toEqual([
        'deactivated',
        1,
      ]);
      expect(await world.server.records('commands')).toEqual([]);

      await crew.signIn('inspector');
      await world.time.pass(SECOND);
      expect(await world.server.records('commands')).toHaveLength(1);
    },
  );
});

test('a start whose tokens go while it waits for the server asks for a sign-in, and keeps the queue', async () => {
  const crew = await offlineCrew();
  crew.kill();
  world.sleep(8 * DAY);
  crew.setAttached(true);
  crew.link.spoil('/auth/refresh', 'swallowed');
  await crew.start();
  crew.diskFails = () => true;
  expect(await crew.signIn('inspector')).toMatchObject({ problem: 'storage' });
  crew.diskFails = () => false;
  await world.time.pass(MINUTE);
  expect(selectEnding(crew.state)).toBe('refused');
  expect(crew.connection.queued).toBe(1);
});
