import { retryItems } from '../../../src/services/sync';
import { OPEN_VALVE, UNKNOWN_VALVE } from '../support/town';
import { HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const fault = { status: 503, data: { code: 'unavailable', message: 'Fault' } };
const leak = { assetId: OPEN_VALVE, title: 'Leak', priority: 'low' };

async function untilFailed() {
  for (let attempt = 0; attempt < 10; attempt++) {
    world.sleep(10 * MINUTE);
    await world.time.pass(MINUTE);
  }
}

test('a sync that the server fails is told from one that succeeded', async () => {
  const crew = await world.signedIn('inspector');
  const { lastSyncAt } = crew.connection;
  crew.link.spoil('/sync', fault);
  await world.time.pass(5 * MINUTE);
  expect(crew.connection).toMatchObject({
    isFailing: true,
    isCurrent: false,
    lastSyncAt,
  });
  crew.link.mend();
  await world.time.pass(MINUTE);
  expect(crew.connection).toMatchObject({ isFailing: false, isCurrent: true });
});

test('reopening the app during an outage tries at once, and spends no attempts', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.spoil('/outbox', fault);
  await crew.command(OPEN_VALVE, 'close');
  for (let opened = 0; opened < 12; opened++) {
    await world.time.pass(300);
    await crew.restart();
  }
  expect(crew.link.calls('/outbox')).toHaveLength(13);
  expect(await crew.entries()).toMatchObject([{ attempts: 1 }]);
  crew.link.mend();
  await world.time.pass(MINUTE);
  expect(await crew.entries()).toEqual([]);
});

test('Retry sends at once when it is the first thing done after a start', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.spoil('/outbox', fault);
  crew.link.spoil('/sync', fault);
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(MINUTE);
  await crew.restart();
  await world.time.pass(300);
  const tries = crew.link.calls('/outbox').length;
  await crew.run(retryItems());
  await world.time.pass(100);
  expect(crew.link.calls('/outbox')).toHaveLength(tries + 1);
});

test.each(['replyLate', 'replyLost'])(
  'items of every kind settle though each answer is %s',
  async fate => {
    const crew = await world.signedIn('manager');
    crew.setAttached(false);
    await crew.command(OPEN_VALVE, 'close');
    await crew.submit('report', leak);
    await crew.submit('assetEdit', {
      target: 'asset',
      targetId: UNKNOWN_VALVE,
      changes: { name: 'Mill road' },
    });
    crew.link.spoil('/outbox', fate);
    crew.setAttached(true);
    await world.time.pass(2 * MINUTE);
    expect(await crew.entries()).toEqual([]);
    expect(await crew.asset(OPEN_VALVE)).toMatchObject({
      status: 'closed',
      unsent: null,
    });
  },
);

test("a colleague's later changes show over failed ones, which Retry all then sends", async () => {
  const crew = await world.signedIn('supervisor');
  const colleague = await world.signedIn('manager');
  const { id: reportId } = await crew.submit('report', leak);
  await world.time.pass(SECOND);
  crew.link.spoil('/outbox', fault);
  await crew.command(UNKNOWN_VALVE, 'close');
  await crew.submit('reportUpdate', {
    reportId,
    statusChange: 'resolved',
    text: 'Dry',
  });
  await untilFailed();
  await colleague.command(UNKNOWN_VALVE, 'open');
  await colleague.submit('reportUpdate', {
    reportId,
    statusChange: 'in_progress',
  });
  await world.time.pass(5 * SECOND);

  expect(await crew.asset(UNKNOWN_VALVE)).toMatchObject({
    status: 'open',
    unsent: null,
  });
  expect(await crew.shown('commands')).toMatchObject([
    { state: 'failed' },
    { state: 'accepted' },
  ]);
  expect(await crew.shown('reports')).toMatchObject([
    { status: 'in_progress' },
  ]);

  crew.link.mend();
  await crew.run(retryItems());
  await world.time.pass(SECOND);
  expect(crew.connection).toMatchObject({ failed: 0, rejected: 2 });
});

test("closing what a colleague closed later is no error, and stays in the valve's history", async () => {
  const crew = await world.signedIn('inspector');
  const colleague = await world.signedIn('supervisor');
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(MINUTE);
  await colleague.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  crew.setAttached(true);
  await world.time.pass(SECOND);
  expect(crew.connection).toMatchObject({ queued: 0, errors: 0 });
  expect(await crew.shown('commands')).toMatchObject([
    { duplicateOf: 'supervisor' },
    { duplicateOf: null },
  ]);
});

test.each([
  ['Retry', SECOND, crew => crew.run(retryItems())],
  ['a return to the app', SECOND, crew => crew.returnToApp()],
  ['the timer', MINUTE, () => {}],
])(
  '%s sends while the platform wrongly says that there is no network',
  async (_, wait, prompt) => {
    const crew = await world.signedIn('inspector');
    crew.setAttached(false);
    await crew.command(OPEN_VALVE, 'close');
    await world.time.pass(HOUR + 10 * SECOND);
    crew.link.mend();
    await prompt(crew);
    await world.time.pass(wait);
    expect(crew.connection).toMatchObject({ online: true, queued: 0 });
  },
);
