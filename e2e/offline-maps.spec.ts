import { blankColours } from '@waterops/domain';
import { expect, goOffline, goOnline, signIn, test } from './support/fixtures';
import {
  cameraOf,
  doubleTapMap,
  drawnIn,
  mapIdle,
  moveMap,
  tapMap,
} from './support/map';
import { shareOfPixels } from './support/pixels';

const INSIDE = { lat: 31.455, lng: 36.452 };
const OUTSIDE = { lat: 31.455, lng: 36.46 };
const TILES = '**/basemap/tiles/**';

test.use({ serverArgs: ['demo', '--assets', '600'] });

async function openDemo(openDevice, server, options = {}) {
  const page = await openDevice(undefined, options);
  const [, email, password] = /^inspector +(\S+) +(\S+)/m.exec(server.output);
  await signIn(page, email, password);
  return page;
}

const button = (page, name) => page.getByRole('button', { name, exact: true });
const areaRow = (page, name) =>
  page.getByTestId('offline-area').filter({ hasText: name });
const deleteButton = (page, name) =>
  areaRow(page, name).getByRole('button', { name: /Delete|Cancel/ });

async function startDrawing(page) {
  if (!page.url().endsWith('/offline-maps')) {
    await page.getByRole('button', { name: /Offline maps/i }).click();
  }
  await button(page, 'Save a new area').click();
}

async function drawAround(page, { lat, lng }, reach = 0.002) {
  await startDrawing(page);
  await moveMap(page, { lat, lng }, 14);
  await tapMap(page, { lat: lat - reach, lng: lng - reach });
  await expect(page.getByText('Now tap the opposite corner.')).toBeVisible();
  await tapMap(page, { lat: lat + reach, lng: lng + reach });
}

async function download(page, name) {
  await button(page, 'Save area').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Download').click();
}

async function saveAround(page, point, name) {
  await drawAround(page, point);
  await download(page, name);
  await expect(areaRow(page, name)).toContainText('Saved');
}

const blankShare = page => shareOfPixels(page, blankColours.light);

async function expectStreetsAt(page, point, zoom = 17) {
  await moveMap(page, point, zoom);
  await expect.poll(() => drawnIn(page, 'basemap-buildings')).not.toEqual([]);
  expect(await blankShare(page)).toBeLessThan(0.02);
}

async function reloadMapOffline(page) {
  await goOffline(page);
  await page.goto('/map');
}

test('acceptance 6: offline, streets show inside a saved area and only markers outside it', async ({
  openDevice,
  server,
}) => {
  const page = await openDemo(openDevice, server);
  await expectStreetsAt(page, OUTSIDE);
  await saveAround(page, INSIDE, 'Old town');
  await reloadMapOffline(page);

  await expectStreetsAt(page, INSIDE);
  expect(await drawnIn(page, 'basemap-minor-roads')).not.toEqual([]);
  expect(await drawnIn(page, 'basemap-road-names')).not.toEqual([]);

  await test.step('streets stay past the saved levels', () =>
    expectStreetsAt(page, INSIDE, 19));

  // At zoom 15 a saved tile reaches outside the area too.
  for (const zoom of [15.9, 17]) {
    await moveMap(page, OUTSIDE, zoom);
    expect(await blankShare(page)).toBeGreaterThan(0.75);
    expect(await drawnIn(page, 'assets-marker')).not.toEqual([]);
  }

  await test.step('the rest returns with the connection', async () => {
    await goOnline(page);
    await expectStreetsAt(page, OUTSIDE);
  });
});

test('deleting an area frees its storage and leaves an overlapping one whole', async ({
  openDevice,
  server,
}) => {
  const page = await openDemo(openDevice, server);
  await saveAround(page, INSIDE, 'Kept');
  await saveAround(page, { ...INSIDE, lng: INSIDE.lng + 0.001 }, 'Dropped');
  await deleteButton(page, 'Dropped').click();
  await button(page, 'Delete').click();
  await expect(areaRow(page, 'Dropped')).toBeHidden();

  const stores = await page.evaluate(() => caches.keys());
  expect(stores.filter(name => name.startsWith('offline-area'))).toHaveLength(
    1,
  );
  await reloadMapOffline(page);
  await expectStreetsAt(page, INSIDE);
});

test('a broken download is not saved, and resumes after a restart from where it stopped', async ({
  openDevice,
  server,
}) => {
  const page = await openDemo(openDevice, server, { serviceWorkers: 'block' });
  await drawAround(page, INSIDE, 0.005);
  await page.route('**/basemap/tiles/*/17/**', route =>
    route.fulfill({ contentType: 'text/html', body: 'Sign in to this Wi-Fi' }),
  );
  await download(page, 'Centre');
  const row = areaRow(page, 'Centre');
  await expect(row).toContainText('Interrupted');
  await expect(row.getByRole('progressbar')).toHaveText(/^[1-9]\d%$/);

  await page.unrouteAll();
  const zooms = new Set();
  page.on('request', request => zooms.add(request.url().split('/').at(-3)));
  await page.reload();
  await expect(row).toContainText('Saved');
  expect([...zooms]).toContain('17');
  expect([...zooms]).not.toContain('10');
});

test('a download keeps to 20,000 tiles and to the free storage, and can be cancelled', async ({
  openDevice,
  server,
}) => {
  const page = await openDemo(openDevice, server, { serviceWorkers: 'block' });
  const setFreeBytes = quota =>
    page.evaluate(bytes => {
      navigator.storage.estimate = async () => ({ quota: bytes, usage: 0 });
    }, quota);
  await startDrawing(page);
  await moveMap(page, INSIDE, 8);
  await button(page, 'Use this view').click();
  await expect(page.getByText(/Make it smaller/)).toBeVisible();
  await expect(button(page, 'Save area')).toBeDisabled();

  await moveMap(page, INSIDE, 14);
  await button(page, 'Use this view').click();
  await expect(page.getByText(/tiles.*about.*MB/)).toBeVisible();
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await setFreeBytes(199e6);
  await download(page, 'Centre');
  const row = areaRow(page, 'Centre');
  await expect(row).toContainText('Stopped: storage is low');
  await expect(button(page, 'Save a new area')).toBeDisabled();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  await setFreeBytes(5e9);
  await page.route(TILES, () => {});
  await button(page, 'Resume').click();
  await expect(row).toContainText('Downloading');
  await deleteButton(page, 'Centre').click();
  await button(page, 'Cancel download').click();
  await expect(page.getByText('No saved areas')).toBeVisible();
});

test('a double tap moves no corner, a tile that fails is tried again, and suggested names differ', async ({
  openDevice,
  server,
}) => {
  const page = await openDemo(openDevice, server, { serviceWorkers: 'block' });
  await drawAround(page, INSIDE);
  const estimate = page.getByText(/tiles.*about/);
  const drawn = await estimate.textContent();
  await doubleTapMap(page, { lat: INSIDE.lat + 0.006, lng: INSIDE.lng });
  await expect.poll(async () => (await cameraOf(page)).zoom).toBe(15);
  await mapIdle(page);
  await expect(estimate).toHaveText(drawn);

  await page.route(
    '**/basemap/tiles/*/17/**',
    route => route.fulfill({ status: 502 }),
    { times: 1 },
  );
  await button(page, 'Save area').click();
  await button(page, 'Download').click();
  await expect(areaRow(page, 'Area 1')).toContainText(/trying again.*502/);
  await expect(areaRow(page, 'Area 1')).toContainText('Saved');
  await expect(areaRow(page, 'Area 1')).toContainText(drawn.split(' · ')[0]);

  await saveAround(page, OUTSIDE, 'Area 2');
  await deleteButton(page, 'Area 1').click();
  await button(page, 'Delete').click();
  await expect(areaRow(page, 'Area 1')).toBeHidden();
  await drawAround(page, INSIDE);
  await button(page, 'Save area').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Area 3',
  );
});
