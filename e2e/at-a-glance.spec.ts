import { existsSync } from 'node:fs';
import path from 'node:path';
import { publicData } from '../scripts/public-data';
import { button, operate, shown } from './support/assets';
import { DESK, expect, goOffline, test } from './support/fixtures';
import {
  at,
  drawnAsset,
  drawnIn,
  expectCameraAt,
  mapIdle,
  nowButton,
  tapMap,
  visibleMap,
} from './support/map';

const NAROK = path.join(publicData, 'narok');
const SMALL_PHONE = { viewport: { width: 375, height: 667 } };

const rows = page => shown(page.getByTestId('now-row'));
const valuesIn = async (page, layer, property) =>
  [...new Set((await drawnIn(page, layer)).map(one => one[property]))].sort();

/** How much of the screen between the banner and the tabs is map with nothing over it. */
async function shareOfOpenMap(page) {
  const banner = await page
    .getByRole('button', { name: /All synced/ })
    .boundingBox();
  const map = await visibleMap(page).boundingBox();
  return page.evaluate(
    ([top, bottom]) => {
      const tags = [];
      for (let y = top; y < bottom; y += 5) {
        for (let x = 0; x < innerWidth; x += 5) {
          tags.push(document.elementFromPoint(x, y).tagName);
        }
      }
      return tags.filter(tag => tag === 'CANVAS').length / tags.length;
    },
    [banner.y + banner.height, map.y + map.height],
  );
}

test('a supervisor starting a shift sees what stands wrong, on the map and in Now', async ({
  server,
  openDevice,
}) => {
  const valve = (code, north, fields) =>
    server.addAsset(code, { ...at(north), status: 'open', ...fields });
  const burst = await valve('V-1', 0);
  const later = await valve('V-2', 1_000);
  await valve('V-BORDER', 2_000, { status: 'closed', normalStatus: 'closed' });
  const washout = await valve('WO-1', 5_000, {
    kind: 'washout',
    status: 'closed',
  });
  const locked = await valve('V-3', 5_020);
  await valve('V-SOUTH', -50_000, { zoneId: 'south', status: 'closed' });
  await server.send('colleague', 'command', {
    assetId: burst.id,
    action: 'close',
    note: 'Burst by the school',
    issuedAt: new Date().toISOString(),
    baseVersion: burst.version,
  });
  await server.operate('inspector', washout, 'open');
  await server.addReport('inspector', locked, { priority: 'high' });
  const page = await openDevice('supervisor', SMALL_PHONE);

  await expectCameraAt(page, at(2_510));
  await expect(nowButton(page)).toContainText('3');
  await mapIdle(page);
  expect(await shareOfOpenMap(page)).toBeGreaterThan(0.75);
  expect(await valuesIn(page, 'assets-offNormal', 'code')).toEqual(['V-1']);
  expect(await valuesIn(page, 'cluster-ring', 'count')).toEqual([2]);
  await tapMap(page, washout);
  await expect
    .poll(() => valuesIn(page, 'assets-offNormal', 'image'))
    .toEqual(['valve-open-washout']);

  await nowButton(page).click();
  await expect(rows(page)).toHaveText([
    /V-1.*Closed · normally open.*Night Inspector.*Burst by the school/,
    /WO-1.*Washout · Open · normally closed.*Day Inspector/,
    /V-3.*Under maintenance.*Leaking gland/,
  ]);
  await page.getByRole('radio', { name: 'All zones' }).click();
  await server.operate('colleague', later, 'close');
  await expect(rows(page)).toHaveText([/V-SOUTH/, /V-1/, /WO-1/, /V-2/, /V-3/]);

  await goOffline(page);
  await rows(page).nth(1).click();
  await expectCameraAt(page, burst);
  await tapMap(page, burst);
  await operate(page, 'Open');
  await page.goBack();
  await expect(nowButton(page)).toContainText('4');
  await page.goBack();
  await expect(rows(page)).toHaveText([/V-SOUTH/, /WO-1/, /V-2/, /V-3/]);
});

test('Narok opens on its zones and pipes, and a valve that is shut stands out', async ({
  server,
  openDevice,
}) => {
  test.skip(!existsSync(NAROK), 'Narok’s files are not at hand.');
  const load = (file, ...options) =>
    server.cli('import', path.join(NAROK, file), '--as', ...options);
  const network = [
    ...['--map', 'code=fid', '--code-prefix', 'N-'],
    ...['--default-zone', 'north', '--skip-invalid'],
  ];
  await load('dma.geojson', 'zone');
  await load('valve.geojson', 'valve', ...network);
  await load('pipeline.geojson', 'line', ...network);
  const { assets, zones } = await server.call('manager', '/sync');
  const shut = assets.find(({ kind }) => (kind ?? 'shutoff') === 'shutoff');
  await server.operate('manager', shut, 'close');
  const page = await openDevice('manager', DESK);

  await expect
    .poll(() => valuesIn(page, 'zone-outline', 'name'))
    .toHaveLength(zones.filter(({ boundary }) => boundary.length > 0).length);
  await mapIdle(page);
  expect(await drawnIn(page, 'zone-name')).not.toEqual([]);
  expect(await drawnIn(page, 'dots')).not.toEqual([]);
  expect((await drawnIn(page, 'line')).length).toBeGreaterThan(500);
  expect(await drawnAsset(page, shut.code)).toMatchObject({ status: 'closed' });

  await nowButton(page).click();
  await rows(page).filter({ hasText: shut.code }).last().click();
  await expectCameraAt(page, shut);
  await expect(button(page, 'Close the list')).toBeVisible();
});
