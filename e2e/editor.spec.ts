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
import {
  accounts,
  CENTRE,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support/fixtures';
import { banner, queueRows } from './support/frame';
import {
  cameraOf,
  doubleTapMap,
  drawnAsset,
  drawnLine,
  longPressMap,
  moveMap,
  tapMap,
} from './support/map';

const field = (page, name) => page.getByRole('textbox', { name });
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const synced = server => server.call('supervisor', '/sync');
const offset = (north, east) => ({
  lat: CENTRE.lat + north / 111_000,
  lng: CENTRE.lng + east / 94_500,
});

async function typePlace(page, { lat, lng }) {
  await field(page, 'Latitude').fill(String(lat));
  await field(page, 'Longitude').fill(String(lng));
}

const assetOn = (server, code) =>
  expect.poll(async () =>
    (await synced(server)).assets.find(asset => asset.code === code),
  );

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
  await expect(page.getByText('Joins L-1, V-1')).toBeVisible();
  await doubleTapMap(page, offset(-20, -20));
  await expect.poll(async () => (await cameraOf(page)).zoom).toBe(18);

  await typePlace(page, { lat: '35,909', lng: '31,951' });
  await button(page, 'Add this point').click();
  await button(sheet(page), 'Swap them').click();
  // It now runs on across L-1, which a trace does not take for a joint.
  await expect(page.getByText('Joins V-1')).toBeVisible();
  await typePlace(page, offset(42, -50));
  await button(page, 'Add this point').click();
  await button(page, 'Move onto L-1').click();
  await expect(page.getByText('Joins L-1, V-1')).toBeVisible();
  await choose(page, 'Yes');
  await typePlace(page, offset(0, -50));
  await button(page, 'Save').click();
  await button(sheet(page), 'Add and save').click();

  await expect
    .poll(async () =>
      (await synced(server)).waterLines.find(line => line.code === 'L-2'),
    )
    .toMatchObject({
      diameterMm: 200,
      inlet: true,
      points: [
        { lat: valve.lat, lng: valve.lng },
        { lat: expect.closeTo(offset(40, 0).lat, 8) },
        { lat: 31.951, lng: 35.909 },
        { lat: expect.closeTo(offset(40, 0).lat, 8) },
        offset(0, -50),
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
  await server.addAsset('V-1', points[2]);
  await server.addReport('inspector', {}, { lineId: line.id, ...CENTRE });
  const page = await openDevice('manager');
  const address = `/edit?target=waterLine&id=${line.id}`;
  await page.goto(address);
  await expect(page.getByText('3 points · 70 m')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('No longer joins V-1')).toBeVisible();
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
  await expect(sheet(page)).toContainText('Leaking gland');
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
  await expect(banner(page)).toContainText('1 queued');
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
  await expect(banner(page)).toContainText('5 queued');

  await goOnline(page);
  await expect(banner(page)).toContainText('All synced');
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

test('a valve pressed beside a main lands on it, and its facts outlive the session', async ({
  server,
  openDevice,
}) => {
  await server.addLine('L-1', [offset(0, -60), offset(0, 60)]);
  await server.addAsset('V-1', offset(0, 60));
  const page = await openDevice('manager');
  await expect(banner(page)).toContainText('All synced');
  await moveMap(page, CENTRE);
  await longPressMap(page, offset(6, 0));
  await expect(page.getByText('On line L-1')).toBeVisible();
  await longPressMap(page, offset(45, 0));
  await expect(page.getByText('Not on any water line')).toBeVisible();

  await field(page, 'Code').fill('V-2');
  await field(page, 'Name').fill('Pharmacy');
  await choose(page, 'North');
  await field(page, 'word for it').fill('Gate');
  await choose(page, 'Normally closed');
  await field(page, 'Turns').fill('١٩');
  await choose(page, 'Anticlockwise');
  await field(page, 'Location note').fill('2 m from the door');
  await field(page, 'Diameter').fill('1,000');
  await server.cli('user', 'sign-out', accounts.manager.email);
  await signIn(page, accounts.manager.email);
  await page.getByTestId('draft-notice').getByRole('button').first().click();
  await expect(page.getByTestId('form-error')).toContainText('two ways');
  await button(page, '1000').click();

  await typePlace(page, { lat: -31.95, lng: 35.91 });
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Far from the network');
  await button(sheet(page), 'Cancel').click();
  const beside = offset(2, 10);
  await typePlace(page, { lat: beside.lng, lng: beside.lat });
  await button(page, 'Save').click();
  await button(sheet(page), 'Swap them').click();
  await expect(page.getByText('2.0 m from line L-1')).toBeVisible();
  await button(page, 'Move onto L-1').click();
  await button(page, 'Save').click();
  await assetOn(server, 'V-2').toMatchObject({
    kind: 'shutoff',
    kindLabel: 'Gate',
    normalStatus: 'closed',
    diameterMm: 1000,
    turns: 19,
    closes: 'anticlockwise',
    locationNote: '2 m from the door',
  });
  const trace = await server.cli('trace', '--at', '31.95,35.91', '--json');
  expect(JSON.parse(trace).valves).toEqual(['V-2']);

  await button(page, 'Edit').click();
  await choose(page, 'Air valve');
  await expect(page.getByText('“Gate” was removed')).toBeVisible();
  await button(page, 'Save').click();
  await assetOn(server, 'V-2').toMatchObject({ kind: 'air', kindLabel: null });
});

test('rezoning and retiring name the open reports, and the assignee who loses one', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1');
  const report = await server.addReport('inspector', valve);
  await server.send('supervisor', 'reportUpdate', {
    reportId: report.id,
    text: '',
    statusChange: 'assigned',
    assigneeId: report.createdBy,
    createdAt: new Date().toISOString(),
  });
  const page = await openDevice('manager');
  await page.goto(`/edit?id=${valve.id}`);
  await choose(page, 'South');
  await expect(page.getByRole('alert')).toContainText(
    'Leaking gland · Assigned to Day Inspector, who does not cover South',
  );
  await button(page, 'Retire').click();
  await expect(sheet(page)).toContainText(/They stay open.*Leaking gland/);
});

test('an offline edit that agrees with a later command stands, and rejected ones are corrected and resent', async ({
  server,
  openDevice,
}) => {
  const agreed = await server.addAsset('V-1');
  const contested = await server.addAsset('V-2');
  const old = await server.addAsset('V-3', { zoneId: 'south' });
  const page = await openDevice('manager');
  const setZones = zones =>
    server.cli('user', 'set', accounts.manager.email, '--zones', zones);
  const resend = async text => {
    await page.goto('/queue');
    await button(
      queueRows(page).filter({ hasText: text }),
      'Edit and resend',
    ).click();
  };
  await expect(banner(page)).toContainText('All synced');
  await goOffline(page);
  await beginAdding(page, 'Valve', 'V-4');
  await field(page, 'Name').fill('New valve');
  await typePlace(page, CENTRE);
  await button(page, 'Save').click();
  await expect(toast(page, 'V-4 saved')).toBeVisible();
  for (const { id, code } of [agreed, contested]) {
    await page.goto(`/edit?id=${id}`);
    await field(page, 'Name').fill('Renamed');
    await choose(page, 'Closed');
    await button(page, 'Save').click();
    await expect(toast(page, `${code} saved`)).toBeVisible();
  }
  await page.goto(`/edit?id=${old.id}`);
  await button(page, 'Retire').click();
  await button(sheet(page), 'Retire').click();
  await expect(banner(page)).toContainText('4 queued');

  await server.operate('inspector', agreed, 'close');
  await server.operate('inspector', contested, 'open');
  await server.addAsset('V-4');
  await setZones('north');
  await goOnline(page);
  await assetOn(server, 'V-1').toMatchObject({
    name: 'Renamed',
    status: 'closed',
  });
  await expect(banner(page)).toContainText('3');
  await setZones('all');

  await resend('V-2');
  await expect(page.getByText('Someone set the status to Open')).toBeVisible();
  await button(page, 'Save').click();
  await assetOn(server, 'V-2').toMatchObject({
    name: 'Renamed',
    status: 'open',
  });
  await resend('V-4');
  await field(page, 'Code').fill('V-5');
  await button(page, 'Save').click();
  await assetOn(server, 'V-5').toMatchObject({ name: 'New valve', ...CENTRE });
  await resend('V-3');
  await button(sheet(page), 'Retire').click();
  await assetOn(server, 'V-3').toMatchObject({ retired: true });
  await expect(banner(page)).toContainText('All synced');
});

test('setting a held valve to open names the job’s crew, and is not saved', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const line = await server.addLine('L-1', [offset(0, -60), CENTRE]);
  await server.send('inspector', 'job', {
    type: 'isolation',
    lineId: line.id,
    ...line.points[0],
    marks: [{ assetId: valve.id, mark: 'listed' }],
    createdAt: new Date().toISOString(),
  });
  await server.operate('inspector', valve, 'close');
  const page = await openDevice('manager');
  await page.goto(`/edit?id=${valve.id}`);
  await choose(page, 'Open');
  await expect(page.getByTestId('hold-warning')).toContainText('Day Inspector');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText(/^A job holds it/)).toBeVisible();
  await expect(page).toHaveURL(/edit/);
});
