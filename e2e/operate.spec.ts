import { randomUUID } from 'node:crypto';
import {
  button,
  commandRows,
  openAsset,
  operate,
  sheet,
  shown,
  statusCard,
  toast,
} from './support/assets';
import {
  ARABIC,
  DESK,
  expect,
  goOffline,
  goOnline,
  test,
} from './support/fixtures';
import { drawnAsset, tapAsset } from './support/map';

const banner = page => page.getByTestId('connection-banner');
const history = async server =>
  (await server.call('manager', '/commands')).commands;

async function closeOffline(page, valve) {
  await tapAsset(page, valve);
  await expect(statusCard(page)).toContainText('Open');
  await goOffline(page);
  await operate(page, 'Close', { note: 'Burst at the corner' });
  await expect(statusCard(page)).toContainText('Closed');
  await expect(statusCard(page)).toContainText('Pending');
}

test('acceptance 2: a valve closed offline shows closed and pending, with 1 queued', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  await closeOffline(page, valve);
  await expect(commandRows(page)).toHaveText([/Close.*Burst at the corner/]);

  await button(page, 'Show on map').click();
  await expect
    .poll(() => drawnAsset(page, 'V-1'))
    .toMatchObject({ status: 'closed', unsent: 'pending' });
  await expect(banner(page)).toContainText('1 queued');
  expect(await history(server)).toEqual([]);
});

test('acceptance 3: the command is accepted when the network returns, and another device sees it', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  const desk = await openDevice('supervisor', DESK);
  await tapAsset(desk, valve);
  await closeOffline(page, valve);
  await expect(statusCard(desk)).toContainText('Open');

  await goOnline(page);
  await expect(commandRows(page)).toHaveText([/Accepted/], { timeout: 60_000 });
  await expect(statusCard(page)).not.toContainText('Pending');
  await expect(statusCard(desk)).toContainText(/Closed.*Day Inspector/);
  await expect
    .poll(() => drawnAsset(desk, 'V-1'))
    .toMatchObject({ status: 'closed', unsent: null });
  expect(await history(server)).toMatchObject([
    { action: 'close', state: 'accepted', note: 'Burst at the corner' },
  ]);
});

test('acceptance 4: an inspector gets no Start or Stop on a well, and a supervisor does', async ({
  server,
  openDevice,
}) => {
  const well = await server.addAsset('W-1', {
    type: 'well',
    status: 'stopped',
  });
  const inspector = await openDevice('inspector');
  await tapAsset(inspector, well);
  await expect(statusCard(inspector)).toContainText('Stopped');
  await expect(button(inspector, 'New report')).toBeVisible();
  await expect(button(inspector, /^(Start|Stop|Open|Close|Edit)$/)).toHaveCount(
    0,
  );

  const supervisor = await openDevice('supervisor');
  await openAsset(supervisor, well);
  await expect(button(supervisor, /^(Start|Stop|Open|Close|Edit)$/)).toHaveText(
    [/Start/, /Stop/],
  );
  await operate(supervisor, 'Start');
  await expect(statusCard(inspector)).toContainText('Running');
});

test('a queued command survives a reload while offline', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  await closeOffline(page, valve);

  await page.reload();
  await expect(statusCard(page)).toContainText(/Closed.*Pending/);
  await expect(banner(page)).toContainText('1 queued');
  await goOnline(page);
  await expect(commandRows(page)).toHaveText([/Accepted/]);
  expect(await history(server)).toHaveLength(1);
});

test('a valve is closed offline and synced in Arabic, laid out from the right', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', {
    status: 'open',
    name: 'محبس شارع السوق',
  });
  const page = await openDevice('inspector', ARABIC);
  await tapAsset(page, valve);
  await expect(statusCard(page)).toContainText('مفتوح');
  const open = await button(page, 'فتح').boundingBox();
  const close = await button(page, 'إغلاق').boundingBox();
  expect(open.x - (close.x + close.width)).toBeGreaterThanOrEqual(48);

  await goOffline(page);
  await operate(page, 'إغلاق', { note: 'كسر في الخط', confirm: 'تأكيد' });
  await expect(statusCard(page)).toContainText(/مغلق.*بانتظار الإرسال/);
  await goOnline(page);
  await expect(commandRows(page)).toHaveText([/مقبول/]);
  expect(await history(server)).toMatchObject([{ note: 'كسر في الخط' }]);
});

test('a blocked button says why, and the sheet queues once and keeps its note', async ({
  server,
  openDevice,
}) => {
  const elsewhere = await server.addAsset('V-2', { zoneId: 'south' });
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector');
  await openAsset(page, elsewhere);
  await button(page, 'Close').click();
  await expect(toast(page, 'Outside your zones')).toBeVisible();

  await openAsset(page, valve);
  const note = sheet(page).getByRole('textbox');
  await button(page, 'Close').click();
  await expect(sheet(page)).toContainText('does not move any equipment');
  await note.fill('x'.repeat(501));
  await button(page, 'Confirm').click();
  await expect(
    sheet(page).getByText('At most 500 characters').last(),
  ).toBeInViewport();
  await note.fill('Stiff spindle');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();

  // The valve is closed elsewhere while the sheet is open.
  await server.operate('colleague', valve, 'close');
  await expect(page.getByTestId('asset-status')).toContainText('Closed');
  await button(page, 'Confirm').click();
  await expect(sheet(page)).toContainText('Already closed');
  await expect(note).toHaveValue('Stiff spindle');

  await server.operate('colleague', valve, 'open');
  await expect(page.getByTestId('asset-status')).toContainText('Open');
  await button(page, 'Confirm').dblclick();
  await expect(commandRows(page)).toHaveText([
    /Accepted.*Stiff spindle|Stiff spindle.*Accepted/,
    /Open/,
    /Close/,
  ]);
});

test('a command that the lock refused asks for verification until the status is confirmed', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  await server.addReport('colleague', valve, { priority: 'urgent' });
  await server.call('inspector', '/outbox', {
    items: [
      {
        id: randomUUID(),
        kind: 'command',
        payload: {
          assetId: valve.id,
          action: 'close',
          issuedAt: new Date().toISOString(),
          baseVersion: 1,
        },
      },
    ],
  });
  const lockedOut = await openDevice('inspector');
  await openAsset(lockedOut, valve);
  await expect(
    lockedOut.getByRole('alert').filter({ hasText: 'Verify on site' }),
  ).toContainText(
    /Who can confirm the status:Shift SupervisorNetwork Manager$/,
  );
  await expect(button(lockedOut, 'Confirm status')).toHaveCount(0);

  const page = await openDevice('supervisor');
  await openAsset(page, valve);
  const notice = page.getByRole('alert').filter({ hasText: 'Verify on site' });
  await expect(notice).toContainText('Day Inspector recorded “Close”');
  await expect(commandRows(page)).toContainText(['Under maintenance']);

  await button(page, 'Confirm status').click();
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page).getByRole('alert')).toContainText(
    'Choose the status',
  );
  await sheet(page).getByRole('radio', { name: 'Open' }).click();
  await button(sheet(page), 'Confirm').click();
  await expect(notice).toBeHidden();
  await expect(commandRows(page)).toHaveText([/Open.*Accepted/, /Rejected/]);
  await expect(statusCard(page)).toContainText(/Open.*Shift Supervisor/);
});

test('Asset Detail lists the last 10 commands, and says so when an address names no asset', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1');
  for (let turn = 0; turn < 12; turn++) {
    await server.operate('colleague', valve, turn % 2 ? 'close' : 'open');
  }
  const page = await openDevice('manager');
  await openAsset(page, valve);
  await expect(commandRows(page)).toHaveCount(10);
  await expect(commandRows(page).first()).toContainText('Close');
  await expect(button(page, /^(Start|Stop|Open|Close|Edit)$/)).toHaveText([
    /Edit/,
    /Open/,
    /Close/,
  ]);

  await page.goto(`/assets/${randomUUID()}`);
  await expect(shown(page.getByText('Asset not found'))).toBeVisible();
});
