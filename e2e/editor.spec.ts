import {
  button,
  fileReport,
  openAsset,
  operate,
  reportRows,
  sheet,
  shown,
  statusCard,
  toast,
} from './support/assets';
import { CENTRE, expect, goOffline, goOnline, test } from './support/fixtures';
import {
  cameraOf,
  drawnAsset,
  drawnLine,
  longPressMap,
  moveMap,
  tapMap,
} from './support/map';

const field = (page, name) => page.getByRole('textbox', { name });
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const synced = server => server.call('manager', '/sync');
const offset = (north, east) => ({
  lat: CENTRE.lat + north / 111_000,
  lng: CENTRE.lng + east / 94_500,
});

async function beginAdding(page, type, code) {
  await button(page, 'Add asset').first().click();
  await choose(page, type);
  await field(page, 'Code').fill(code);
  await choose(page, 'North');
}

test('acceptance 10: a water line with one point is refused', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice('manager');
  await beginAdding(page, 'Water line', 'L-1');
  await moveMap(page, CENTRE);
  await tapMap(page, CENTRE);
  await expect(page.getByText('1 point', { exact: true })).toBeVisible();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('At least 2 points');
  await expect(page.getByTestId('form-error')).toContainText(
    'At least 2 points',
  );
  expect((await synced(server)).waterLines).toEqual([]);

  await tapMap(page, offset(30, -30));
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await synced(server)).waterLines)
    .toMatchObject([{ code: 'L-1', diameterMm: null, points: [{}, {}] }]);
});

test('a line snaps to assets and lines, and takes undo, typed points and a diameter', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1');
  await server.addLine('L-1', [offset(40, -60), offset(40, 20)]);
  const page = await openDevice('manager');
  await beginAdding(page, 'Water line', 'l-2');
  await field(page, 'Diameter').fill('٢٠٠');
  await moveMap(page, CENTRE);
  await expect.poll(() => drawnLine(page, 'L-1')).toBeDefined();

  await tapMap(page, offset(3, 3));
  await expect(page.getByText('1 point · joined to V-1')).toBeVisible();
  await tapMap(page, offset(-20, -40));
  await expect(page.getByText(/^2 points/)).toBeVisible();
  await button(page, 'Undo').click();
  await tapMap(page, offset(36, -30));
  await expect(page.getByText(/^2 points.*joined to L-1/)).toBeVisible();
  await button(page, 'Clear').click();
  await button(page, 'Undo').click();
  await field(page, 'Latitude').fill('31,951');
  await field(page, 'Longitude').fill('35,909');
  await button(page, 'Add this point').click();
  await button(page, 'Save').click();

  await expect
    .poll(async () =>
      (await synced(server)).waterLines.find(line => line.code === 'L-2'),
    )
    .toMatchObject({
      diameterMm: 200,
      points: [
        { lat: valve.lat, lng: valve.lng },
        { lat: expect.closeTo(offset(40, 0).lat, 8) },
        { lat: 31.951, lng: 35.909 },
      ],
    });
});

test('a line is shortened, moved to one of many zones, and retired', async ({
  server,
  openDevice,
}) => {
  for (const name of ['East', 'West', 'Hills', 'Valley', 'Old town']) {
    await server.cli('zone', 'add', name.toLowerCase().replace(' ', '-'), name);
  }
  const points = [offset(0, -40), CENTRE, offset(30, 0)];
  const line = await server.addLine('L-1', points);
  const page = await openDevice('manager');
  const address = `/edit?target=waterLine&id=${line.id}`;
  await page.goto(address);
  await expect(page.getByText('3 points · 70 m')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'North').click();
  await choose(page, 'Old town');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await synced(server)).waterLines)
    .toMatchObject([
      { zoneId: 'old-town', diameterMm: 150, points: points.slice(0, 2) },
    ]);

  await page.goto(address);
  await button(page, 'Retire').click();
  await button(sheet(page), 'Retire').click();
  await expect
    .poll(async () => (await synced(server)).waterLines)
    .toMatchObject([{ retired: true }]);
});

test('coordinates are typed in any spelling, and a duplicate code is caught offline', async ({
  server,
  openDevice,
}) => {
  await server.addAsset('V-1', offset(500, 500));
  const page = await openDevice('manager');
  await expect.poll(() => drawnAsset(page, 'V-1')).toBeDefined();
  await goOffline(page);

  await beginAdding(page, 'Valve', ' v-١ ');
  await field(page, 'Latitude').fill('95');
  await field(page, 'Longitude').fill('35°54\'36"N');
  await button(page, 'Save').click();
  await expect(shown(page.getByRole('alert'))).toHaveText([
    'Required',
    'Enter a latitude from -90 to 90',
    'Enter a longitude from -180 to 180',
  ]);
  await expect(page.getByTestId('form-error')).toHaveText('Name · Required');
  await field(page, 'Name').fill('Market valve');
  await field(page, 'Latitude').fill('٣١٫٩٥');
  await field(page, 'Longitude').fill('35°54\'36"E');
  await expect
    .poll(async () => (await cameraOf(page)).lat)
    .toBeCloseTo(31.95, 5);
  await button(page, 'Save').click();
  await expect(field(page, 'Code')).toHaveAccessibleDescription(
    'This code is already in use',
  );
  await field(page, 'Code').fill('V-2');
  await button(page, 'Save').click();
  await expect(shown(page.getByText('31.950000, 35.910000'))).toBeVisible();

  // Another spelling of the same place is no change, so nothing more is queued.
  for (const spelling of ['31,95', '31°57\'00"N']) {
    await button(page, 'Edit').click();
    await field(page, 'Latitude').fill(spelling);
    await button(page, 'Save').click();
    await expect(statusCard(page)).toBeVisible();
  }
  await expect(page.getByTestId('connection-banner')).toContainText('1 queued');
});

test('an asset is created, operated, reported, assigned and resolved wholly offline', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice('manager');
  await expect(page.getByText('No assets yet')).toBeVisible();
  await goOffline(page);

  await beginAdding(page, 'Well', 'W-1');
  await field(page, 'Name').fill('Orchard well');
  await choose(page, 'Stopped');
  await moveMap(page, CENTRE);
  await longPressMap(page, CENTRE);
  await expect(field(page, 'Latitude')).toHaveValue(/^31\.9(500|499)/);
  await button(page, 'Save').click();
  await expect(statusCard(page)).toContainText(/Stopped.*Pending/);

  await operate(page, 'Start');
  await fileReport(page, 'Pump is noisy', 'Urgent');
  await reportRows(page).click();
  await button(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Day Inspector' }).click();
  await expect(sheet(page)).toBeHidden();
  await operate(page, 'Resolve');
  const banner = page.getByTestId('connection-banner');
  await expect(banner).toContainText('5 queued');

  await goOnline(page);
  await expect(banner).toContainText('All synced');
  expect(await synced(server)).toMatchObject({
    assets: [{ code: 'W-1', status: 'running', underMaintenance: false }],
    reports: [{ status: 'resolved', assigneeId: expect.any(String) }],
    commands: [{ state: 'accepted' }],
  });
});

test('an edit sends only what changed, leaving asks first, and retiring is confirmed', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('manager');
  await openAsset(page, valve);
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Abandoned name');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();

  await button(page, 'Edit').click();
  await expect(field(page, 'Name')).toHaveValue('Asset V-1');
  await field(page, 'Name').fill('School valve');
  await server.operate('inspector', valve, 'close');
  await expect(page.getByTestId('asset-status')).toContainText('Closed');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await synced(server)).assets)
    .toMatchObject([{ name: 'School valve', status: 'closed' }]);

  await button(page, 'Edit').click();
  await button(page, 'Retire').click();
  await button(sheet(page), 'Retire').click();
  await expect(shown(page.getByText('Retired', { exact: true }))).toBeVisible();
  await expect(button(page, /^(Edit|New report)$/)).toHaveCount(0);
  await button(page, 'Open').click();
  await expect(toast(page, 'This asset is retired')).toBeVisible();
  await expect
    .poll(async () => (await synced(server)).assets)
    .toMatchObject([{ retired: true }]);

  await page.goto(`/edit?id=${valve.id}`);
  await expect(page.getByText('This asset is retired')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
});
