import { eventually } from '../support/client';
import { at, command, MINUTE, newAsset } from '../support/items';
import { startTestServer } from '../support/testServer';

const DAY_MINUTES = 24 * 60;

let server;
let valve;

/** A new sign-in each time, since a jump of the clock ends the last. */
async function send(action, minutes) {
  const crew = await server.signIn('manager');
  const [verdict] = await crew.verdicts(
    command(valve, action, { issuedAt: at(minutes) }),
  );
  return verdict;
}

beforeEach(async () => {
  server = await startTestServer();
  valve = await (await server.signIn('manager')).save(newAsset());
});

test('a clock that is a day behind settles conflicts by the true order, and is logged', async () => {
  await send('open', 0);
  server.advance(-DAY_MINUTES * MINUTE);
  expect(await send('close', -30)).toBe('superseded');
  expect(await send('close', -2 * DAY_MINUTES)).toBe('superseded');
  expect(await send('close', 20)).toBe('accepted');
  await eventually(() =>
    expect(
      server.log.filter(line => /clock is behind/.test(line)),
    ).toHaveLength(1),
  );

  server.advance((DAY_MINUTES + 60) * MINUTE);
  expect(await send('open', 10)).toBe('superseded');
  expect(await send('open', 30)).toBe('accepted');
});

test('a device that follows the slow clock is not superseded by earlier work', async () => {
  await send('open', 0);
  server.advance(-DAY_MINUTES * MINUTE);
  expect(await send('close', -DAY_MINUTES - 1)).toBe('accepted');
});

test('work stamped while the clock was 40 days ahead does not outrank later work', async () => {
  server.advance(40 * DAY_MINUTES * MINUTE);
  await send('open', 40 * DAY_MINUTES);
  server.advance((60 - 40 * DAY_MINUTES) * MINUTE);
  expect(await send('close', -30)).toBe('superseded');

  server.advance(300 * MINUTE);
  expect(await send('close', 120)).toBe('accepted');
  const manager = await server.signIn('manager');
  expect(await manager.current(valve)).toMatchObject({
    statusAt: at(120),
    updatedAt: at(120),
  });
});
