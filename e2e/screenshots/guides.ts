// Works a shift in the demo town and saves the pictures that the docs show.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  button,
  openAsset,
  operate,
  reportRows,
  sheet,
  statusCard,
} from '../support/assets';
import {
  ARABIC,
  DESK,
  expect,
  goOffline,
  signIn,
  test,
} from '../support/fixtures';
import { banner, historyRows, queueRows, synced, tab } from '../support/frame';
import { isolateAt, isolationRows } from '../support/isolation';
import { mapIdle, moveMap } from '../support/map';

const PHONE = { viewport: { width: 390, height: 760 }, deviceScaleFactor: 1.5 };

test.use({ serverArgs: ['demo'], mapResolution: 1 });

async function save(page, name) {
  await page.mouse.move(0, 0);
  // Lets sheets and toasts finish moving.
  await page.waitForTimeout(800);
  await page.screenshot({
    path: path.join(__dirname, `../../docs/images/${name}.png`),
  });
}

async function openDemo(server, openDevice, role, options) {
  const file = path.join(
    server.dataFolder,
    'waterops-demo/1500-assets/passwords.json',
  );
  const email = `${role}@demo.example`;
  const password = JSON.parse(await readFile(file, 'utf8'))[email];
  const page = await openDevice(undefined, options);
  await signIn(page, email, password);
  await synced(page);
  const { accessToken } = await (
    await page.request.post('/auth/login', { data: { email, password } })
  ).json();
  const town = await (
    await page.request.get('/sync?limit=20000', {
      headers: { authorization: `Bearer ${accessToken}` },
    })
  ).json();
  const valve = town.assets.find(
    asset =>
      asset.zoneId === 'centre' &&
      asset.status === 'open' &&
      asset.locationNote &&
      asset.turns &&
      !asset.underMaintenance,
  );
  return { page, town, valve };
}

test('inspector', async ({ server, openDevice }) => {
  const { page, valve } = await openDemo(
    server,
    openDevice,
    'inspector',
    PHONE,
  );
  await mapIdle(page);
  await save(page, 'map');
  await goOffline(page);
  await openAsset(page, valve);
  await button(page, 'Close').click();
  await save(page, 'confirm');
  await button(sheet(page), 'Cancel').click();
  await expect(sheet(page)).toBeHidden();
  await operate(page, 'Close', { note: 'Burst outside the school' });
  await expect(statusCard(page)).toContainText('Pending');
  await page.reload();
  await expect(statusCard(page)).toContainText('Pending');
  await save(page, 'pending');
  await banner(page).click();
  await expect(queueRows(page)).toHaveCount(1);
  await save(page, 'queue');
});

test('supervisor', async ({ server, openDevice }) => {
  const { page, town } = await openDemo(
    server,
    openDevice,
    'supervisor',
    PHONE,
  );
  await tab(page, 'Reports').click();
  await expect(reportRows(page).first()).toBeVisible();
  await save(page, 'reports');
  await reportRows(page).first().click();
  await save(page, 'report');
  await openAsset(
    page,
    town.assets.find(asset => asset.status === 'running'),
  );
  await save(page, 'well');

  const { points } = town.waterLines.find(line => line.code === 'L-40');
  await page.goto('/map');
  await isolateAt(page, {
    lat: (points[0].lat + points[1].lat) / 2,
    lng: (points[0].lng + points[1].lng) / 2,
  });
  await expect(isolationRows(page).first()).toBeVisible();
  await mapIdle(page);
  await save(page, 'isolation');
});

test('manager', async ({ server, openDevice }) => {
  const { page, valve } = await openDemo(server, openDevice, 'manager', DESK);
  await page.goto(`/map?assetId=${valve.id}`);
  await moveMap(page, valve, 16);
  await save(page, 'desk');
  await button(page, 'Edit').click();
  await mapIdle(page);
  await save(page, 'editor');
  await page.goto('/history');
  await expect(historyRows(page).first()).toBeVisible();
  await save(page, 'history');
});

test('Arabic at night', async ({ server, openDevice }) => {
  const options = { ...PHONE, ...ARABIC, colorScheme: 'dark' };
  const { page, valve } = await openDemo(
    server,
    openDevice,
    'inspector',
    options,
  );
  await moveMap(page, valve, 16.2);
  await save(page, 'arabic-night');
});
