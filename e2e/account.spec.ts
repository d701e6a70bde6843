import {
  button,
  openAsset,
  operate,
  reportRows,
  sheet,
  shown,
  toast,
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
import { closeOffline, heading, signOut, synced, tab } from './support/frame';

const { inspector, colleague, manager } = accounts;

const field = (scope, name) => shown(scope.getByRole('textbox', { name }));
const logIn = (request, server, data, headers = {}) =>
  request.post(`${server.url}/auth/login`, { data, headers });

test('a locked-out user gets a new password, types it on an Arabic keyboard, and chooses their own', async ({
  openDevice,
  server,
  request,
}) => {
  const { email } = inspector;
  const OWN = 'a password of my own';
  const page = await openDevice();
  for (let guess = 0; guess < 10; guess++) {
    await logIn(request, server, { email, password: `guess ${guess}` });
  }
  await submitSignIn(page, email);
  await expect(page.getByRole('alert')).toContainText(
    'Too many failed attempts',
  );
  const [, generated] = /Password: (\S+)/.exec(
    await server.cli('user', 'set', email, '--generate-password'),
  );
  await signIn(
    page,
    email,
    `${generated.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])} `,
  );

  await tab(page, 'Profile').click();
  await button(page, 'Change password').click();
  const submit = async (current, next, again = next) => {
    await page.getByLabel('Current password').fill(current);
    await page.getByLabel('New password').fill(next);
    await page.getByLabel('Type it again').fill(again);
    await button(page, 'Change password').click();
  };
  for (const [words, ...typed] of [
    ['At least 10 characters', generated, 'short'],
    ['do not match', generated, OWN, `${OWN}!`],
    ['differs from the current', generated, generated],
    ['not your current password', PASSWORD, OWN],
  ]) {
    await submit(...typed);
    await expect(page.getByRole('alert')).toContainText(words);
  }
  await goOffline(page);
  await submit(generated, OWN);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await goOnline(page);
  await submit(generated, OWN);
  await expect(toast(page, 'Password changed')).toBeVisible();
  await expect(heading(page, 'Profile')).toBeVisible();
  await synced(page);
  await signOut(page);
  await signIn(page, email, OWN);
});

test.describe('behind a proxy that forwards ports', () => {
  test.use({ serverArgs: ['serve', '--trust-proxy', '127.0.0.1'] });

  test('guessing from the depot shuts out only those who have not signed in from there', async ({
    openDevice,
    server,
    request,
  }) => {
    const from = port => ({ 'x-forwarded-for': `192.0.2.7:${port}` });
    const page = await openDevice('inspector', {
      extraHTTPHeaders: from(40_000),
    });
    await signOut(page);
    await Promise.all(
      Array.from({ length: 100 }, (_, i) =>
        logIn(
          request,
          server,
          { email: `${i}@example.org`, password: 'a guess' },
          from(50_000 + i),
        ),
      ),
    );
    await submitSignIn(page, colleague.email);
    await expect(page.getByRole('alert')).toContainText(
      'Too many failed attempts',
    );
    await signIn(page, inspector.email);
  });
});

test('a sign-in ends once a copy of its token has gone on, and once its owner is reactivated', async ({
  openDevice,
  server,
  request,
}) => {
  const page = await openDevice();
  const login = page.waitForResponse('**/auth/login');
  await signIn(page, inspector.email);
  const refresh = async ({ refreshToken }) =>
    (
      await request.post(`${server.url}/auth/refresh`, {
        data: { refreshToken },
      })
    ).json();
  const grant = await (await login).json();
  for (const holder of [await refresh(grant), await refresh(grant)]) {
    await refresh(holder);
  }
  await expect(page.getByRole('alert')).toContainText('Session expired');

  await signIn(page, inspector.email);
  await goOffline(page);
  await page.reload();
  await expect(tab(page, 'Map')).toBeVisible();
  await server.cli('user', 'deactivate', inspector.email);
  await server.cli('user', 'activate', inspector.email);
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText('Session expired');
});

test('a half-written report or update outlives the session and a restart, for its author alone', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1');
  const page = await openDevice('inspector');
  page.on('dialog', dialog => dialog.accept());
  const endSession = async () => {
    await server.cli('user', 'sign-out', inspector.email);
    await expect(page.getByRole('alert')).toContainText('Session expired');
  };
  const openForm = async () => {
    await openAsset(page, valve);
    await button(page, 'New report').click();
  };
  await synced(page);
  await openForm();
  await field(page, 'Title').fill('Leaking gland');
  await field(page, 'Description').pressSequentially('Water in the');
  await endSession();

  await signIn(page, colleague.email);
  await openForm();
  await field(page, 'Title').fill('Another matter');
  await expect(field(page, 'Description')).toBeEmpty();
  await button(page, 'Back').click();
  await button(sheet(page), 'Leave').click();
  await button(page, 'New report').click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await expect(field(page, 'Title')).toBeEmpty();
  await signOut(page);

  await signIn(page, inspector.email);
  await button(page, 'Continue writing').click();
  await expect(field(page, 'Description')).toHaveValue('Water in the');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Leaking gland');
  await expect(page.getByTestId('draft-notice')).toBeHidden();
  await button(page, 'File report').click();
  await expect(tab(page, 'Map')).toBeVisible();

  await openAsset(page, valve);
  await reportRows(page).click();
  await button(page, 'Add update').click();
  await expect(page.getByTestId('draft-notice')).toBeHidden();
  await sheet(page).getByRole('textbox').fill('Packing is on');
  const address = page.url();
  await endSession();
  await page.goto(address);
  await signIn(page, inspector.email);
  await button(page, 'Add update').click();
  await expect(sheet(page).getByRole('textbox')).toHaveValue('Packing is on');
  await button(sheet(page), 'Save').click();
  await button(page, 'Add update').click();
  await button(sheet(page), 'Cancel').click();
  await expect(sheet(page)).toBeHidden();
});

test('a change of role or zones is told, and an open form says why it cannot save and keeps its text', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1');
  const page = await openDevice('manager');
  const notice = page.getByTestId('access-notice');
  const change = options =>
    server.cli('user', 'set', manager.email, ...options.split(' '));
  await synced(page);
  await openAsset(page, valve);
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Market gate');

  await change('--role supervisor --zones all');
  await expect(notice).toContainText(
    'Your role is now Supervisor. It was Manager. Your zones are now: North, South.',
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Your role does not allow this',
  );
  await button(notice, 'OK').click();
  await expect(notice).toBeHidden();

  await change('--role manager --zones south');
  await expect(page.getByRole('alert')).toContainText('Outside your zones');
  await change('--zones all');
  await expect(notice).toContainText('You now cover all zones.');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await server.call('manager', '/sync')).assets[0].name)
    .toBe('Market gate');
});

test('the sign-out warning tells unsent work from rejected work', async ({
  openDevice,
  server,
}) => {
  const [first, second] = [
    await server.addAsset('V-1'),
    await server.addAsset('V-2'),
  ];
  const page = await openDevice('inspector');
  const askToSignOut = async () => {
    await page.goto('/profile');
    await button(page, 'Sign out').click();
  };
  await closeOffline(page, [first]);
  await server.operate('colleague', first, 'open');
  await goOnline(page);
  await expect(page.getByTestId('rejection-notice')).toBeVisible();
  await askToSignOut();
  await expect(sheet(page)).toContainText(
    /1 rejected action would be removed.*Close V-1/,
  );
  await expect(sheet(page)).not.toContainText('queued');

  await goOffline(page);
  await openAsset(page, second);
  await operate(page, 'Close');
  await askToSignOut();
  await expect(sheet(page)).toContainText(
    /1 queued action would be lost.*Close V-2.*1 rejected action.*Close V-1/,
  );
});
