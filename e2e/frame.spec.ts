import { button, openAsset, statusCard } from './support/assets';
import {
  accounts,
  ARABIC,
  DESK,
  expect,
  signIn,
  test,
} from './support/fixtures';
import {
  banner,
  closeOffline,
  heading,
  queueRows,
  synced,
  tab,
} from './support/frame';

async function isLeftOf(one, other) {
  return (await one.boundingBox()).x < (await other.boundingBox()).x;
}

test('Back leads to the map after a link or a reload, on a phone and at a desk', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1');
  const page = await openDevice('inspector');
  await synced(page);
  await openAsset(page, valve);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/map');

  await tab(page, 'Profile').click();
  await expect(page.getByText('North', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Sync Queue/ }).click();
  await expect(page).toHaveURL('/queue');
  await page.reload();
  await expect(heading(page, 'Sync Queue')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Profile')).toBeVisible();

  await page.setViewportSize(DESK.viewport);
  await openAsset(page, valve);
  await tab(page, 'Reports').click();
  await expect(page).toHaveURL('/reports');
  await expect(statusCard(page)).toBeHidden();

  for (const address of ['/history', '/edit']) {
    await page.goto(address);
    await expect(page).toHaveURL('/map');
  }
});

test('direction follows the app’s language, not the device’s, and the choice lasts', async ({
  openDevice,
}) => {
  const page = await openDevice(undefined, ARABIC);
  const root = page.locator('html');
  await expect(button(page, 'تسجيل الدخول')).toBeVisible();
  await expect(root).toHaveAttribute('dir', 'rtl');
  await expect(page.getByLabel('البريد الإلكتروني')).toHaveCSS(
    'direction',
    'ltr',
  );

  await page.getByRole('radio', { name: 'English' }).press('Space');
  await signIn(page, accounts.inspector.email);
  await page.reload();
  await tab(page, 'Profile').click();
  await expect(root).toHaveAttribute('dir', 'ltr');
  expect(await isLeftOf(tab(page, 'Map'), tab(page, 'Profile'))).toBe(true);

  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(root).toHaveAttribute('lang', 'ar');
  expect(await isLeftOf(tab(page, 'حسابي'), tab(page, 'الخريطة'))).toBe(true);
  await expect(page.getByText(accounts.inspector.email)).toHaveCSS(
    'direction',
    'ltr',
  );
});

test('a second tab says why it cannot start, and starts once the first is closed', async ({
  openDevice,
}) => {
  const first = await openDevice('inspector');
  const second = await first.context().newPage();
  await second.goto('/profile');
  await expect(
    heading(second, 'WaterOps is open in another tab'),
  ).toBeVisible();

  await first.close();
  await button(second, 'Try again').click();
  await expect(heading(second, 'Profile')).toBeVisible();
});

test('storage that will not open is put into words, and can be tried again', async ({
  openDevice,
}) => {
  const page = await openDevice(undefined, { serviceWorkers: 'block' });
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().route('**/*.wasm', route => route.abort());
  await page.reload();
  await expect(
    heading(page, 'This device’s storage cannot be opened'),
  ).toBeVisible();

  await page.context().unroute('**/*.wasm');
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a screen that crashes offers a way back, and the queue is kept', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  await closeOffline(page, [valve]);

  const mend = await page.evaluateHandle(() => {
    const dates = Object.getPrototypeOf(new Date());
    const { getHours } = dates;
    dates.getHours = null;
    return () => Object.assign(dates, { getHours });
  });
  await banner(page).click();
  await expect(heading(page, 'Something went wrong')).toBeVisible();

  await mend.evaluate(restore => {
    restore();
  });
  await button(page, 'Try again').click();
  await expect(page).toHaveURL('/map');
  await banner(page).click();
  await expect(queueRows(page)).toHaveText([
    /Close V-1.*Waiting for a connection/,
  ]);
});
