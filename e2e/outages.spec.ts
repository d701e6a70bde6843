import {
  button,
  commandRows,
  openAsset,
  operate,
  statusCard,
} from './support/assets';
import { expect, test } from './support/fixtures';
import { banner, queueRows, synced } from './support/frame';

const MINUTE = 60_000;
const noWorker = { serviceWorkers: 'block' };

const answerWith = (status, code) => route =>
  route.fulfill({ status, json: { code, message: '' } });

async function syncNow(page) {
  await banner(page).click();
  await button(page, 'Sync now').click();
}

test('a failing server is named with the age of the data, by the corrected clock', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  await server.operate('colleague', valve, 'close');
  const page = await openDevice('inspector', noWorker);
  await page.clock.setSystemTime(Date.now() + 180 * MINUTE);
  await page.reload();
  await synced(page);
  await openAsset(page, valve);
  await expect(statusCard(page)).toContainText('Just now');

  await page.route('**/sync?*', answerWith(503, 'unavailable'));
  await page.clock.setSystemTime(Date.now() + 200.5 * MINUTE);
  await syncNow(page);
  await expect(banner(page)).toContainText(
    /Syncing fails.*Last sync: 2\d minutes ago/,
  );

  await page.route('**/sync?*', answerWith(426, 'upgrade_app'));
  await button(page, 'Sync now').click();
  await expect(banner(page)).toContainText('Upgrade the app');

  await page.unrouteAll();
  await button(page, 'Sync now').click();
  await synced(page);
});

test('reopening spends no attempts, an hour does, and Retry all sends what failed', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector', noWorker);
  await synced(page);
  await page.route('**/outbox*', answerWith(500, 'internal'));
  await openAsset(page, valve);
  let now = Date.now();
  await operate(page, 'Close');
  await banner(page).click();
  await page.route('**/{sync,verdicts}?*', answerWith(500, 'internal'));

  for (let attempt = 2; attempt <= 10; attempt++) {
    const why = queueRows(page).getByText(
      /The server had a problem\. Attempt \d+ of 10/,
    );
    await expect
      .poll(async () => Number(/\d+/.exec(await why.textContent())))
      .toBeGreaterThanOrEqual(attempt);
    attempt = Number(/\d+/.exec(await why.textContent()));
    if (attempt === 6) {
      await Promise.all([page.waitForResponse('**/outbox*'), page.reload()]);
      // Its notice moves the rows.
      await expect(banner(page)).toContainText('Syncing fails');
      await Promise.all([
        page.waitForResponse('**/outbox*'),
        button(page, 'Retry').click(),
      ]);
      await expect(why).toContainText('Attempt 6 of 10');
    }
    await page.clock.setSystemTime((now += 15 * MINUTE));
    await button(page, 'Sync now').click();
  }
  await expect(banner(page)).toContainText('1 sync error');

  await openAsset(page, valve);
  await operate(page, 'Open');
  await banner(page).click();
  await expect(queueRows(page)).toHaveText([
    /Close V-1.*Not sent.*Stopped after 10 attempts/,
    /Open V-1.*Waiting behind an earlier action on V-1/,
  ]);

  await page.unrouteAll();
  await button(page, 'Retry all').click();
  await expect(queueRows(page)).toHaveCount(0);
  const { commands } = await server.call('manager', '/commands');
  expect(commands.map(({ state }) => state)).toEqual(['accepted', 'accepted']);
  expect((await server.call('manager', '/sync')).assets[0].status).toBe('open');
});

test('a command settles by itself though every reply to it is lost', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector', noWorker);
  await synced(page);
  await page.route('**/outbox*', route =>
    route.fetch().then(() => route.abort()),
  );
  await openAsset(page, valve);
  await operate(page, 'Close');
  // Any change that has no event of its own brings the next sync forward.
  await server.cli('zone', 'add', 'east', 'East');
  await expect(commandRows(page)).toHaveText([/Accepted/]);
  await synced(page);
});
