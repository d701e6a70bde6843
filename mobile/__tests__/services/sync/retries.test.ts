import { retryItems, syncNow } from '../../../src/services/sync';
import { OPEN_VALVE, UNKNOWN_VALVE } from '../support/town';
import { HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const fault = { status: 500, data: { code: 'internal', message: 'Fault' } };

async function crewWithFailedAttempts(count) {
  const crew = await world.signedIn('inspector');
  crew.link.spoil('/outbox', fault);
  await crew.command(OPEN_VALVE, 'close');
  while ((await crew.entries())[0].attempts < count) {
    await world.time.pass(4 * SECOND);
  }
  return crew;
}

test('waits 5 s, 30 s, 2 min and then 10 min, and fails after 10 attempts', async () => {
  const crew = await crewWithFailedAttempts(1);
  await world.time.pass(2 * HOUR);

  const times = crew.link.calls('/outbox').map(({ at }) => at);
  const gaps = times.slice(1).map((at, n) => Math.round((at - times[n]) / 1e3));
  expect(gaps).toEqual([5, 30, 120, 600, 600, 600, 600, 600, 600]);
  const [entry] = await crew.entries();
  expect(entry).toMatchObject({ state: 'failed', nextAttemptAt: null });
  expect(crew.connection).toMatchObject({ queued: 0, errors: 1 });
  expect(await crew.asset(OPEN_VALVE)).toMatchObject({
    status: 'closed',
    unsent: 'failed',
  });
  expect(await crew.shown('commands')).toMatchObject([{ state: 'failed' }]);

  crew.link.mend();
  await crew.command(OPEN_VALVE, 'open');
  await crew.restart();
  await world.time.pass(MINUTE);
  expect(await crew.entries()).toMatchObject([
    { state: 'failed' },
    { state: 'pending', heldBack: true },
  ]);
  expect((await crew.asset(OPEN_VALVE)).unsent).toBe('failed');

  await crew.run(retryItems(entry.id));
  await world.time.pass(SECOND);
  expect(await crew.entries()).toEqual([]);
  expect(await world.server.record('assets', OPEN_VALVE)).toMatchObject({
    status: 'open',
    version: 3,
  });
});

test('a restart tries at once, and the back-off goes on from where it was', async () => {
  const crew = await crewWithFailedAttempts(3);
  await crew.restart();
  await world.time.pass(9 * MINUTE);
  expect(await crew.entries()).toMatchObject([{ attempts: 4 }]);
});

test('a regained network costs no attempt before the back-off is over', async () => {
  const crew = await crewWithFailedAttempts(3);
  crew.setAttached(false);
  crew.setAttached(true);
  await world.time.pass(MINUTE);
  expect(await crew.entries()).toMatchObject([{ attempts: 3 }]);
});

test.each([
  ['returning to the app', crew => crew.returnToApp()],
  ['asking for a sync', crew => crew.run(syncNow())],
  [
    'a regained network',
    crew => [false, true].forEach(attached => crew.setAttached(attached)),
  ],
  ['Retry', async crew => crew.run(retryItems((await crew.entries())[0].id))],
])('%s sends without waiting for the back-off', async (_, hurry) => {
  const crew = await crewWithFailedAttempts(4);
  crew.link.mend();
  await hurry(crew);
  await world.time.pass(SECOND);
  expect(await crew.entries()).toEqual([]);
});

test('an item that the server cannot store holds back only its own asset', async () => {
  const crew = await world.signedIn('inspector');
  world.server.jammedAssetId = OPEN_VALVE;
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  await crew.command(OPEN_VALVE, 'open');
  await crew.command(UNKNOWN_VALVE, 'open');
  await world.time.pass(SECOND);

  expect(await crew.entries()).toMatchObject([
    { attempts: 1, lastError: 'server', heldBack: false },
    { attempts: 0, heldBack: true },
  ]);
  expect(await world.server.records('commands')).toMatchObject([
    { assetId: UNKNOWN_VALVE },
  ]);

  world.server.jammedAssetId = null;
  await world.time.pass(5 * SECOND);
  expect((await world.server.record('assets', OPEN_VALVE)).version).toBe(3);
});

test('a timeout from a server that is up costs an attempt', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.spoil('/outbox', 'swallowed');
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(31 * SECOND);
  expect(await crew.entries()).toMatchObject([
    { state: 'pending', attempts: 1, lastError: 'timeout' },
  ]);
  expect(crew.connection.online).toBe(true);
});

test.each(['refusing', 'silent', 'portal'])(
  'a %s network is offline, costs no attempt, and needs no tap afterwards',
  async state => {
    const crew = await world.signedIn('inspector');
    crew.link.state = state;
    await crew.command(OPEN_VALVE, 'close');
    await world.time.pass(HOUR);
    expect(await crew.entries()).toMatchObject([{ attempts: 0 }]);
    expect(crew.session).toBe('offline');

    crew.link.mend();
    await world.time.pass(MINUTE);
    expect(crew.connection).toMatchObject({ online: true, queued: 0 });
  },
);

test.each([
  ['a redirect', { status: 302, data: '' }],
  ['a demand to log in to the network', { status: 511, data: '<html>' }],
  ["a proxy's 401", { status: 401, data: '<html>' }],
  ["a proxy's 403", { status: 403, data: '<html>' }],
  ['JSON that is not ours', { status: 200, data: { results: 'ok' } }],
  ['throttling', { status: 429, data: { code: 'throttled', message: '' } }],
])(
  '%s settles nothing, costs nothing and is not hammered',
  async (_, reply) => {
    const crew = await world.signedIn('inspector');
    crew.link.spoil('/outbox', reply);
    await crew.command(OPEN_VALVE, 'close');
    await world.time.pass(10 * MINUTE);

    expect(await crew.entries()).toMatchObject([
      { state: 'pending', attempts: 0 },
    ]);
    expect(['active', 'offline']).toContain(crew.session);
    expect(crew.link.calls('/outbox').length).toBeLessThan(60);
  },
);

test('an answer about other items settles nothing', async () => {
  const crew = await world.signedIn('inspector');
  const { serve } = crew.link;
  crew.link.serve = async request => {
    const reply = await serve(request);
    reply.data.results?.forEach(result => (result.id = UNKNOWN_VALVE));
    return reply;
  };
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  expect(crew.connection.queued).toBe(1);
});

test('with no network attached only the health check is tried, and a later signal drains the queue', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  const before = crew.link.requests.length;
  await crew.restart();
  await world.time.pass(HOUR);
  const paths = crew.link.requests.slice(before).map(({ path }) => path);
  expect([...new Set(paths), crew.link.socketsOpened]).toEqual(['/health', 1]);

  crew.setAttached(true);
  await world.time.pass(SECOND);
  expect(crew.connection.queued).toBe(0);
});

test('a batch that is too large is split, in order and at no cost', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const ids = [];
  for (let turn = 0; turn < 9; turn++) {
    ids.push((await crew.command(OPEN_VALVE, turn % 2 ? 'open' : 'close')).id);
  }
  crew.link.fateOf = ({ body }) =>
    body?.items?.length > 2 ? { status: 413, data: '<html>' } : 'delivered';
  crew.setAttached(true);
  await world.time.pass(SECOND);

  const judged = await world.server.rows('judgedItems');
  expect(
    judged.filter(row => row.userId === 'inspector').map(row => row.id),
  ).toEqual(ids);
  expect(crew.connection.queued).toBe(0);
});

test('a single item that is too large spends its attempts', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.spoil('/outbox', { status: 413, data: '<html>' });
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  expect(await crew.entries()).toMatchObject([
    { attempts: 1, lastError: 'too_large' },
  ]);
});

test('an app killed at any step of sending loses nothing and doubles nothing', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.latency = () => 200;
  let stored = 0;
  for (let steps = 1, died = true; died; steps++) {
    crew.stepsToLive = steps;
    const before = (await crew.asset(OPEN_VALVE)).status;
    const result = await crew.command(
      OPEN_VALVE,
      before === 'open' ? 'close' : 'open',
    );
    await world.time.pass(SECOND);
    died = !crew.app.alive;
    const changed = (await crew.asset(OPEN_VALVE)).status !== before;
    expect(changed).toBe(result?.ok ?? changed);
    stored += Number(changed);

    await crew.restart();
    await world.time.pass(6 * SECOND);
    expect(await crew.entries()).toEqual([]);
    expect(await world.server.records('commands')).toHaveLength(stored);
  }
  expect(stored).toBeGreaterThan(20);
});
