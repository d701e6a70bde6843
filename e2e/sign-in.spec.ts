import {
  button,
  openAsset,
  reportRows,
  sheet,
  statusCard,
} from './support/assets';
import {
  accounts,
  expect,
  goOffline,
  goOnline,
  PASSWORD,
  signIn,
  submitSignIn,
  test,
} from './support/fixtures';
import {
  banner,
  closeOffline,
  heading,
  queueRows,
  signOut,
  synced,
  tab,
} from './support/frame';

const HOUR_MS = 3_600_000;
const { inspector, colleague, inactive } = accounts;

async function commandsOnServer(server) {
  return (await server.call('manager', '/commands')).commands;
}

test('acceptance 1: an inactive account is told so, and does not reach the map', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitSignIn(page, inactive.email);
  await expect(page.getByRole('alert')).toContainText(
    'Account not activated. Contact system administration.',
  );

  await page.goto('/map');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the form works by keyboard and names each kind of failure', async ({
  openDevice,
}) => {
  const page = await openDevice(undefined, { serviceWorkers: 'block' });
  const password = page.getByLabel('Password', { exact: true });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(['Required', 'Required']);

  await expect(page.getByLabel('E-mail')).toBeFocused();
  await page.keyboard.type(` ${inspector.email.toUpperCase()}\n`);
  await expect(password).toBeFocused();
  await page.keyboard.type('not the password\n');
  await expect(page.getByRole('alert')).toContainText(
    'Wrong e-mail or password.',
  );
  await expect(password).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(password).not.toHaveAttribute('type', 'password');

  await password.fill(PASSWORD);
  const failures = [
    [
      route =>
        route.fulfill({
          status: 429,
          json: { code: 'throttled', message: '' },
        }),
      'Too many failed attempts',
    ],
    [
      route =>
        route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
      'The server has a problem',
    ],
    [route => route.abort(), 'No connection to the server'],
  ];
  for (const [answer, words] of failures) {
    await page.route('**/auth/login', answer, { times: 1 });
    await password.press('Enter');
    await expect(page.getByRole('alert')).toContainText(words);
  }
  await password.press('Enter');
  await expect(page).toHaveURL('/map');
});

test('acceptance 12: signing out names the three actions that would be lost', async ({
  openDevice,
  server,
}) => {
  const valves = [];
  for (const code of ['V-1', 'V-2', 'V-3']) {
    valves.push(await server.addAsset(code, { status: 'open' }));
  }
  const page = await openDevice('inspector');
  await closeOffline(page, valves);

  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('3 queued actions would be lost');
  await expect(sheet(page).getByRole('listitem')).toHaveText([
    /Close V-1/,
    /Close V-2/,
    /Close V-3/,
  ]);
  await button(sheet(page), 'Cancel').click();
  await expect(banner(page)).toContainText('3 queued');

  await signOut(page);
  await goOnline(page);
  await signIn(page, inspector.email);
  await expect(page).toHaveURL('/map');
  await synced(page);
  expect(await commandsOnServer(server)).toEqual([]);
});

test('no link shows local data while signed out, and one is followed after signing in', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1');
  const page = await openDevice('inspector');
  await synced(page);
  await openAsset(page, valve);
  await signOut(page);

  await page.goBack();
  await expect(page).toHaveURL(`/assets/${valve.id}`);
  await expect(button(page, 'Sign in')).toBeVisible();
  for (const address of ['/queue', `/assets/${valve.id}`]) {
    await page.goto(address);
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(page.locator('body')).not.toContainText('V-1');
  }
  await signIn(page, inspector.email);
  await expect(statusCard(page)).toBeVisible();
});

test('deactivation hides the app and freezes the queue until a new sign-in', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  await closeOffline(page, [valve]);
  await server.cli('user', 'deactivate', inspector.email);
  await goOnline(page);

  await expect(page.getByRole('alert')).toContainText(
    /Account deactivated.*1 queued action is frozen/,
  );
  await expect(page.locator('body')).not.toContainText('V-1');
  expect(await commandsOnServer(server)).toEqual([]);

  await server.cli('user', 'activate', inspector.email);
  await signIn(page, inspector.email);
  await synced(page);
  expect(await commandsOnServer(server)).toMatchObject([{ state: 'accepted' }]);

  await server.cli('user', 'deactivate', inspector.email);
  await expect(page.getByRole('alert')).toContainText('Account deactivated');
});

test('a demotion takes away screens at once, and queued work is judged by the new role', async ({
  openDevice,
  server,
}) => {
  const { email } = accounts.manager;
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('manager');
  await tab(page, 'History').click();
  await expect(heading(page, 'Command history')).toBeVisible();

  await server.cli(
    'user',
    'set',
    email,
    '--role',
    'supervisor',
    '--zones',
    'north',
  );
  await expect(tab(page, 'History')).toBeHidden();
  await expect(heading(page, 'Command history')).toBeHidden();

  await server.addReport('inspector', valve, { priority: 'urgent' });
  await openAsset(page, valve);
  await expect(reportRows(page)).toHaveCount(1);
  await closeOffline(page, [valve]);
  await server.cli('user', 'set', email, '--role', 'inspector');
  await goOnline(page);
  await expect(page.getByTestId('rejection-notice')).toContainText(
    /Close V-1.*Under maintenance/,
  );
});

test('after an expired session, a second user neither sends nor loses the first one’s work', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  await closeOffline(page, [valve]);
  await server.cli('user', 'sign-out', inspector.email);
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText(
    /Session expired.*1 queued action is kept/,
  );

  await signIn(page, colleague.email);
  await synced(page);
  await banner(page).click();
  await expect(
    page.getByText('1 action by another user is kept'),
  ).toBeVisible();
  await expect(queueRows(page)).toHaveCount(0);
  await signOut(page);
  expect(await commandsOnServer(server)).toEqual([]);

  await signIn(page, inspector.email);
  await synced(page);
  const { me } = await server.call('inspector', '/sync');
  expect(await commandsOnServer(server)).toMatchObject([
    { state: 'accepted', issuedBy: me.id },
  ]);
});

test('offline, the app warns on the last day and locks after the seventh, until a wrong date is put right', async ({
  openDevice,
}) => {
  const page = await openDevice('inspector');
  await synced(page);
  await goOffline(page);
  const reopenAfter = async hours => {
    await page.clock.setSystemTime(Date.now() + hours * HOUR_MS);
    await page.reload();
  };

  await reopenAfter(7 * 24 - 4.5);
  await expect(
    page.getByText('Connect within 5 hours to stay signed in.'),
  ).toBeVisible();
  await reopenAfter(7 * 24 + 1);
  await expect(page.getByRole('alert')).toContainText('Offline for 7 days');
  await reopenAfter(1);
  await expect(tab(page, 'Map')).toBeVisible();
});
