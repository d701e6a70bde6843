import { OPEN_VALVE, UNKNOWN_VALVE } from '../support/town';
import { DAY, HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const stampsOf = async device =>
  (await device.entries()).map(({ madeAt }) => Date.parse(madeAt));

test.each([
  ['right', () => 0],
  ['3 hours ahead', () => 3 * HOUR],
  ['3 hours behind', () => -3 * HOUR],
  ['in 1970', () => -world.time.now()],
])(
  'a clock that is %s gives the true time, also after a restart',
  async (_, error) => {
    const crew = world.addDevice();
    crew.clockError = error();
    await crew.start();
    await crew.signIn('inspector');
    await world.time.pass(SECOND);
    crew.setAttached(false);
    world.sleep(HOUR);
    await crew.restart();
    await crew.command(OPEN_VALVE, 'close');

    const [stamp] = await stampsOf(crew);
    expect(Math.abs(stamp - world.time.now())).toBeLessThanOrEqual(
      crew.clockError === 0 ? 0 : 40,
    );
  },
);

test.each([0, -3 * HOUR])(
  'an answer that waited while the phone slept does not mislead a clock that is off by %d ms',
  async error => {
    const crew = await world.signedIn('inspector');
    crew.clockError = error;
    await world.time.pass(MINUTE);
    crew.returnToApp();
    await world.time.pass(30);
    world.sleep(HOUR);
    await world.time.pass(20);
    crew.setAttached(false);
    await crew.command(OPEN_VALVE, 'close');
    const [stamp] = await stampsOf(crew);
    expect(Math.abs(stamp - world.time.now())).toBeLessThan(SECOND);
  },
);

test('a clock that falls back offline gives no time before what the app has lived through', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  await world.time.pass(5 * MINUTE);
  crew.clockError = -world.time.now();
  await crew.command(OPEN_VALVE, 'close');
  const [stamp] = await stampsOf(crew);
  expect(world.time.now() - stamp).toBeLessThan(SECOND);
});

test('a clock that jumps about in mid-queue leaves the actions in order', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const errors = [0, 2 * DAY, -3 * HOUR, -world.time.now(), 0];
  for (const [turn, error] of errors.entries()) {
    crew.clockError = error;
    await crew.command(UNKNOWN_VALVE, turn % 2 ? 'open' : 'close');
    await crew.restart();
  }
  const stamps = await stampsOf(crew);
  expect(stamps).toEqual([...new Set(stamps)].sort((a, b) => a - b));

  crew.setAttached(true);
  await world.time.pass(SECOND);
  expect(await world.server.record('assets', UNKNOWN_VALVE)).toMatchObject({
    status: 'closed',
    version: 6,
  });
});

test('a retry set by a clock that was far ahead does not wait for that date', async () => {
  const crew = await world.signedIn('inspector');
  crew.link.spoil('/outbox', { status: 500, data: '' }, 1);
  crew.clockError = 2 * DAY;
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  crew.clockError = 0;
  await world.time.pass(10 * SECOND);
  expect(crew.connection.queued).toBe(0);
});
