import { button, operate, sheet, shown, statusCard } from './support/assets';
import {
  accounts,
  ARABIC,
  CENTRE,
  DESK,
  expect,
  goOffline,
  signIn,
  test,
} from './support/fixtures';
import {
  at,
  cameraOf,
  doubleTapMap,
  drawnAsset,
  drawnIn,
  drawnLine,
  expectCameraAt,
  longPressMap,
  mapIdle,
  moveMap,
  nowButton,
  onMap,
  pixelOf,
  tapAsset,
  tapMap,
  visibleMap,
} from './support/map';

function expectDrawn(page, code, looks = {}) {
  return expect.poll(() => drawnAsset(page, code)).toMatchObject(looks);
}

async function searchFor(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

/** The strongest channel of the pixel a little below the middle of a marker. */
async function hueOnScreen(page, point) {
  const { x, y } = await pixelOf(page, point);
  const picture = await visibleMap(page).screenshot();
  const [red, green, blue] = await page.evaluate(
    async ([bytes, left, top]) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(
        await createImageBitmap(new Blob([new Uint8Array(bytes)])),
        -left,
        -top,
      );
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    [[...picture], Math.round(x), Math.round(y + 10)],
  );
  const strongest = Object.entries({ red, green, blue }).sort(
    (a, b) => b[1] - a[1],
  );
  return strongest[0][1] - strongest[1][1] > 50 ? strongest[0][0] : 'grey';
}

test('a cold start offline with no basemap draws markers, codes and lines where the map was left', async ({
  server,
  openDevice,
}) => {
  const assets = {
    green: await server.addAsset('V-1', { ...at(60), status: 'open' }),
    red: await server.addAsset('V-2', { ...at(20), status: 'closed' }),
    grey: await server.addAsset('V-3', { ...at(-20), status: 'unknown' }),
    blue: await server.addAsset('W-1', {
      ...at(-60),
      type: 'well',
      status: 'running',
    }),
  };
  await server.addAsset('V-FAR', at(9_000));
  await server.addReport('inspector', assets.red, { priority: 'urgent' });
  await server.addLine('L-1', [at(0, -5_000), at(0, 5_000)]);
  const page = await openDevice('inspector');
  await moveMap(page, CENTRE);
  await goOffline(page);
  await page.reload();

  await expectDrawn(page, 'V-2', {
    status: 'closed',
    ring: true,
    unsent: null,
  });
  await expectDrawn(page, 'V-1', { ring: false });
  await expectCameraAt(page, CENTRE);
  await mapIdle(page);
  expect(await drawnLine(page, 'L-1')).toEqual({ diameter: 150, unsent: null });
  expect(await drawnIn(page, 'code')).toHaveLength(4);
  for (const [hue, asset] of Object.entries(assets)) {
    expect([asset.code, await hueOnScreen(page, asset)]).toEqual([
      asset.code,
      hue,
    ]);
  }
});

test('a tap lists valves one metre apart, and opens a line that stands alone, which a double tap does not', async ({
  server,
  openDevice,
}) => {
  await server.addAsset('V-1', { status: 'open' });
  await server.addAsset('V-2', { ...at(1), status: 'closed' });
  await server.addLine('L-1', [at(-100), at(150)], {
    diameterMm: 300,
    inlet: true,
    attributes: { Material: 'Ductile iron' },
  });
  const page = await openDevice('inspector');
  await moveMap(page, CENTRE);

  await doubleTapMap(page, at(70, 5));
  await expect.poll(() => cameraOf(page)).toMatchObject({ zoom: 18 });
  await tapMap(page, at(35, 35));
  await expect(sheet(page)).toBeHidden();

  await moveMap(page, CENTRE);
  await tapMap(page, at(70, 5));
  await expect(sheet(page)).toContainText(
    /L-1.*Inlet.*300 mm.*250 m.*North.*Material.*Ductile iron/,
  );
  await expect(button(sheet(page), 'Edit')).toBeHidden();
  await button(sheet(page), 'Dismiss').click();

  await tapMap(page, at(-3));
  await expect(sheet(page).getByRole('button', { name: /^[VL]-/ })).toHaveText([
    /V-1.*Open/,
    /V-2.*Closed/,
    /L-1/,
  ]);
  await sheet(page).getByRole('button', { name: 'V-2' }).click();
  await expect(statusCard(page)).toContainText('Closed');
});

test('filters hide types and statuses, and are remembered, but never hide what was searched for', async ({
  server,
  openDevice,
}) => {
  const open = await server.addAsset('V-1', { ...at(40), status: 'open' });
  await server.addAsset('V-2', { status: 'closed' });
  await server.addAsset('W-1', { ...at(-40), type: 'well', status: 'running' });
  await server.addLine('L-1', [at(-100), at(100)]);
  const page = await openDevice('inspector');
  const drawn = async () =>
    [
      ...(await drawnIn(page, 'assets-marker')),
      ...(await drawnIn(page, 'line')),
    ].map(({ code }) => code);
  await moveMap(page, CENTRE);

  await page.getByRole('checkbox', { name: 'Only closed' }).click();
  await expect
    .poll(async () => new Set(await drawn()))
    .toEqual(new Set(['V-2', 'L-1']));
  await button(page, 'Filters and legend').click();
  await expect(page.getByRole('checkbox', { name: 'Wells' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Lines' }).click();
  await button(sheet(page), 'Dismiss').click();
  await expect.poll(drawn).toEqual(['V-2']);
  await page.reload();
  await expect.poll(drawn).toEqual(['V-2']);

  await searchFor(page, 'V-1');
  await expectCameraAt(page, open);
  await tapMap(page, open);
  await expect(statusCard(page)).toContainText('Open');
  await page.goBack();

  await button(page, 'Show all').click();
  await expect
    .poll(async () => new Set(await drawn()))
    .toEqual(new Set(['V-1', 'V-2', 'W-1', 'L-1']));
});

test('in Arabic and offline, search moves the map to a valve, a line, a place and a zone, and every control suits a glove', async ({
  server,
  openDevice,
}) => {
  await server.addAsset('V-120');
  const wanted = await server.addAsset('V-12', at(3_000, 2_000));
  const south = await server.addAsset('S-1', {
    ...at(-3_000),
    zoneId: 'south',
  });
  await server.addLine('L-7', [at(1_000), at(1_400)]);
  const page = await openDevice('manager', {
    ...ARABIC,
    viewport: { width: 360, height: 640 },
  });
  await expectDrawn(page, 'V-12');
  await goOffline(page);

  await page.getByRole('searchbox').fill('v-١٢');
  const results = page
    .getByRole('region', { name: 'نتائج البحث' })
    .getByRole('button');
  await expect(results).toHaveText([/V-12\D/, /V-120/]);
  await results.first().click();
  await expectCameraAt(page, wanted);
  await expect
    .poll(() => drawnIn(page, 'selectedCode'))
    .toMatchObject([{ code: 'V-12' }]);

  const controls = shown(page.locator('input, [role=button], [role=checkbox]'));
  const sides = await controls.evaluateAll(all =>
    all.map(control => Math.min(control.offsetWidth, control.offsetHeight)),
  );
  expect(sides.length).toBeGreaterThan(10);
  expect(Math.min(...sides)).toBeGreaterThanOrEqual(48);

  await searchFor(page, 'l٧');
  await expectCameraAt(page, at(1_200));
  await expect.poll(() => drawnIn(page, 'selectedLine-halo')).not.toEqual([]);
  await searchFor(page, '31.9512, 35.9134');
  await expectCameraAt(page, { lat: 31.9512, lng: 35.9134 });
  await expect.poll(() => drawnIn(page, 'overlay-point')).toHaveLength(1);
  await searchFor(page, 'south');
  await expectCameraAt(page, south);
});

test('on a wide screen the detail is a panel with an address, and a change resends no line or code', async ({
  server,
  openDevice,
}) => {
  const first = await server.addAsset('V-1', { status: 'open' });
  const second = await server.addAsset('V-2', { ...at(60), status: 'unknown' });
  await server.addLine('L-1', [at(-100), at(100)]);
  const page = await openDevice('inspector', DESK);
  await tapAsset(page, first);
  await expect(statusCard(page)).toContainText('Open');
  await tapMap(page, second);
  await expect(page).toHaveURL(new RegExp(second.id));
  await expect(statusCard(page)).toContainText('Unknown');

  await goOffline(page);
  await mapIdle(page);
  await onMap(page, map => {
    map.resent = new Set();
    map.on(
      'sourcedata',
      ({ sourceId, sourceDataType }) =>
        sourceDataType === 'content' && map.resent.add(sourceId),
    );
  });
  await operate(page, 'Close');
  await expectDrawn(page, 'V-2', { status: 'closed', unsent: 'pending' });
  const resent = await onMap(page, map => [...map.resent]);
  expect(resent).toContain('assets');
  expect(resent).not.toContain('lines');
  expect(resent).not.toContain('labels');

  await button(page, 'Open').click();
  await sheet(page).getByRole('textbox').fill('Half a note');
  await page.goBack();
  await button(sheet(page), 'Keep editing').click();
  await expect(sheet(page)).toContainText('Open V-2?');
  await expect(sheet(page).getByRole('textbox')).toHaveValue('Half a note');
  await button(sheet(page), 'Cancel').click();
  await button(sheet(page), 'Leave').click();
  await expect(sheet(page)).toBeHidden();
  await page.goBack();
  await expect(statusCard(page)).toContainText('Open');
  await button(page, 'Close').click();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await page.goBack();
  await expect(statusCard(page)).toBeHidden();
  await page.goForward();
  await page.reload();
  await expect(statusCard(page)).toContainText('Open');
  await expectCameraAt(page, first);
});

test('My location moves the map, and is gone once permission is refused', async ({
  server,
  openDevice,
}) => {
  await server.addAsset('V-1');
  const here = at(800, -800);
  const page = await openDevice('inspector', {
    permissions: ['geolocation'],
    geolocation: { latitude: here.lat, longitude: here.lng, accuracy: 20 },
  });
  await expectDrawn(page, 'V-1');
  await button(page, 'My location').click();
  await expectCameraAt(page, here);
  await expect.poll(() => drawnIn(page, 'position')).toHaveLength(1);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await moveMap(page, CENTRE);
  await expectDrawn(page, 'V-1');
  await expect(button(page, 'My location')).toBeHidden();
});

test('the map says "No assets yet" only after a whole sync, and offers managers "Add asset"', async ({
  server,
  openDevice,
}) => {
  const inspector = await openDevice();
  const empty = page => page.getByText('No assets yet');
  await inspector.context().route('**/sync?*', route => route.abort());
  await signIn(inspector, accounts.inspector.email);
  await expect(
    inspector.getByRole('progressbar', { name: 'Loading the network' }),
  ).toBeVisible();
  await expect(empty(inspector)).toBeHidden();
  await inspector.context().unrouteAll();
  await inspector.reload();
  await expect(empty(inspector)).toBeVisible();
  await expect(button(inspector, 'Add asset')).toBeHidden();

  const manager = await openDevice('manager');
  await expect(empty(manager)).toBeVisible();
  await expect(button(manager, 'Add asset')).toBeVisible();

  await server.addAsset('V-1');
  await expectDrawn(manager, 'V-1');
  await expect(empty(manager)).toBeHidden();
  await expect(button(manager, 'Add asset')).toBeVisible();
  await longPressMap(manager, at(50));
  await expect(manager).toHaveURL(/\/edit\?lat=31\.9504\d*&lng=35\.9/);
});

test('a browser that cannot draw the map says so, and search still leads to a line and an asset', async ({
  server,
  openDevice,
}) => {
  await server.addAsset('V-1', { status: 'closed' });
  await server.addLine('L-1', [at(-100), at(100)]);
  const page = await openDevice();
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await signIn(page, accounts.inspector.email);
  await expect(page.getByText('This device cannot draw the map')).toBeVisible();

  await expect(nowButton(page)).toContainText('1');
  await searchFor(page, 'L-1');
  await page
    .getByTestId('network-map')
    .getByRole('button', { name: 'L-1' })
    .click();
  await expect(button(sheet(page), 'Isolate here')).toBeVisible();
  await button(sheet(page), 'Dismiss').click();

  await page.getByRole('searchbox').fill('v1');
  await page
    .getByRole('region', { name: 'Search results' })
    .getByRole('button')
    .click();
  await page.getByRole('button', { name: 'V-1' }).click();
  await expect(statusCard(page)).toContainText('Closed');
});
