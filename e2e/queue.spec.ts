import {
  button,
  commandRows,
  openAsset,
  operate,
  sheet,
  statusCard,
} from './support/assets';
import { expect, goOnline, test } from './support/fixtures';
import {
  banner,
  closeOffline,
  historyRows,
  queueRows,
  synced,
  tab,
} from './support/frame';

test('acceptance 5: a command made offline is superseded by a later one, and its author is told', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'unknown' });
  const [first, second] = await Promise.all([
    openDevice('inspector'),
    openDevice('colleague'),
  ]);
  await closeOffline(first, [valve], { note: 'Burst at the corner' });
  await synced(second);
  await openAsset(second, valve);
  await operate(second, 'Open');
  await expect(commandRows(second)).toHaveText([/Accepted/]);

  await goOnline(first);
  const notice = first.getByTestId('rejection-notice');
  await expect(notice).toContainText(
    /Rejected: Close V-1.*Superseded: Night Inspector changed it on/,
  );
  await expect(statusCard(first)).toContainText('Open');
  await expect(statusCard(second)).toContainText('Open');
  await expect(banner(first)).toContainText('1 sync error');

  await button(notice, 'Review').click();
  await expect(queueRows(first)).toHaveText([
    /Close V-1.*Rejected.*Burst at the corner.*Superseded/,
  ]);
  await button(first, 'Discard').click();
  await button(sheet(first), 'Cancel').click();
  await button(first, 'Back').click();
  await expect(notice).toBeHidden();

  await banner(first).click();
  await button(queueRows(first), 'Discard').click();
  await button(sheet(first), 'Discard').click();
  await expect(first.getByText('Nothing waiting')).toBeVisible();
  await synced(first);
});

test('acceptance 11: a command delivered twice has one history entry', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('manager', { serviceWorkers: 'block' });
  await synced(page);
  const deliveries = [];
  // Or the app might learn the verdict by asking, and not send it again.
  await page.route('**/verdicts*', route => route.abort());
  await page.route('**/outbox*', async route => {
    deliveries.push(route.request().postDataJSON().items[0].id);
    const response = await route.fetch();
    // The first reply is lost after the server has stored the command.
    await (deliveries.length === 1
      ? route.abort()
      : route.fulfill({ response }));
  });

  await openAsset(page, valve);
  await operate(page, 'Close');
  await expect.poll(() => deliveries.length).toBe(2);
  await synced(page);

  expect(deliveries[1]).toBe(deliveries[0]);
  await expect(commandRows(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await expect(historyRows(page)).toHaveText([/Close V-1.*Accepted/]);
});
