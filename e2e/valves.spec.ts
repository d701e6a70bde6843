import {
  button,
  commandRows,
  openAsset,
  operate,
  sheet,
  shown,
  statusCard,
} from './support/assets';
import { DESK, expect, goOffline, goOnline, test } from './support/fixtures';
import { historyRows, synced } from './support/frame';

const GATE = {
  status: 'open',
  kindLabel: 'Gate',
  diameterMm: 150,
  turns: 19,
  closes: 'anticlockwise',
  normalStatus: 'closed',
  locationNote: '2 m from the pharmacy',
  attributes: { MAKER: '<b>AVK</b>', installed: '2014-08-01' },
};

const OUTBOX = /\/outbox/;

const part = (page, testId) => shown(page.getByTestId(testId));

test('a valve shows its facts, and a crew can record that the map was wrong', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', GATE);
  const page = await openDevice('inspector');
  await openAsset(page, valve);
  await expect(part(page, 'asset-summary')).toHaveText(
    'Gate, 150 mm, 19 turns, closes anticlockwise, normally closed, 2 m from the pharmacy',
  );
  await expect(statusCard(page)).toContainText('Off normal');
  await expect(part(page, 'other-columns')).toHaveText(
    'MAKER<b>AVK</b>installed2014-08-01',
  );

  await button(page, 'Open').click();
  await expect(sheet(page)).toContainText(
    /Already open.*19 turns, closes anticlockwise/,
  );
  await sheet(page).getByRole('textbox').fill('Cover was off');
  await button(sheet(page), 'I found it closed and opened it').click();
  await expect(commandRows(page)).toHaveText([
    /Accepted.*I found it closed and opened it\sCover was off/,
  ]);

  await operate(page, 'Close');
  await expect(statusCard(page)).toContainText('Closed');
  await expect(statusCard(page)).not.toContainText('Off normal');
});

test("a colleague's later change shows beside an unsent one, and the same action becomes a duplicate", async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('manager', { serviceWorkers: 'block' });
  await openAsset(page, valve);
  await page.route(OUTBOX, route => route.fulfill({ status: 503 }));
  await operate(page, 'Close');

  await server.operate('colleague', valve, 'open');
  await expect(statusCard(page)).toContainText(/Open.*Night Inspector/);
  await expect(part(page, 'asset-unsent')).toContainText(
    'You recorded “Close”',
  );

  await server.operate('colleague', valve, 'close');
  await page.unroute(OUTBOX);
  await page.reload();
  const duplicate = /Close.*Duplicate.*Night Inspector recorded the same/;
  await expect(commandRows(page).last()).toHaveText(duplicate);
  await expect(part(page, 'asset-unsent')).toHaveCount(0);
  await synced(page);

  await page.goto('/history');
  await expect(historyRows(page).last()).toHaveText(duplicate);
  await expect(historyRows(page).last()).not.toContainText('Superseded');
});

test("a check made offline reaches everyone, and moves the valve down the supervisor's list", async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', GATE);
  const checked = await server.addAsset('V-2');
  await server.operate('colleague', await server.addAsset('V-3'), 'open');
  await server.addAsset('V-4', { zoneId: 'south' });
  await server.send('colleague', 'check', {
    assetId: checked.id,
    condition: 'ok',
    createdAt: '2020-01-01T00:00:00Z',
  });
  const desk = await openDevice('supervisor', DESK);
  await desk.goto('/profile');
  await desk.getByRole('button', { name: /Valve checks/ }).click();
  await expect(part(desk, 'valve-age')).toHaveText([
    /V-1.*No check or turn/,
    /V-2.*Last checked: \d+ years ago/,
    /V-3.*Last turned/,
  ]);

  const page = await openDevice('inspector');
  await openAsset(page, valve);
  await goOffline(page);
  await button(page, 'Record check').click();
  const turns = sheet(page).getByRole('textbox', { name: /Turns/ });
  await turns.fill('many');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toContainText(/Required.*Enter a number/);
  await sheet(page).getByRole('radio', { name: 'Seized' }).click();
  await turns.fill('٣٫٥');
  await button(sheet(page), 'Save').click();
  await expect(part(page, 'asset-condition')).toContainText(
    /Seized.*Isolations go past it/,
  );
  await expect(part(page, 'asset-check')).toHaveText([
    /Seized · 3.5 turns.*Pending.*Day Inspector/,
  ]);

  await goOnline(page);
  await expect(part(desk, 'valve-age')).toHaveText([
    /V-2/,
    /V-3/,
    /V-1.*Seized/,
  ]);
  await expect(desk.getByText('in the last year: 2 of 3')).toBeVisible();
});
