import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { publicData } from '../scripts/public-data';
import {
  tileTypes,
  writeOneTileFile,
} from '../server/__tests__/basemap/oneTileFile';
import { expect, test } from './support/fixtures';
import { drawnIn, moveMap } from './support/map';
import { shareOfPixels } from './support/pixels';

const realBasemaps = path.join(publicData, 'basemaps');

for (const { name, place, credit } of [
  {
    name: 'monaco-protomaps',
    place: { lat: 43.735, lng: 7.422 },
    credit: '© OpenStreetMap',
  },
  {
    name: 'wedel-openmaptiles',
    place: { lat: 53.592, lng: 9.725 },
    credit: '© OpenMapTiles © OpenStreetMap contributors',
  },
]) {
  test.describe(name, () => {
    const file = path.join(realBasemaps, `${name}.pmtiles`);
    test.skip(!existsSync(file), 'The real basemaps are not here.');
    test.use({ serverArgs: ['serve', '--basemap', file] });

    test('is drawn and credited', async ({ openDevice }) => {
      const page = await openDevice('inspector');
      await expect(page.getByText(credit)).toBeVisible();
      await moveMap(page, place, 16);
      for (const layer of ['buildings', 'minor-roads', 'road-names']) {
        expect(await drawnIn(page, `basemap-${layer}`)).not.toEqual([]);
      }
    });
  });
}

test.describe('a raster file', () => {
  const file = path.join(tmpdir(), `waterops-raster-${process.pid}.pmtiles`);
  const BLACK_PIXEL =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';
  test.beforeAll(() => {
    const tile = Buffer.from(BLACK_PIXEL, 'base64');
    const metadata = { attribution: 'Survey office' };
    writeOneTileFile(file, { type: tileTypes.png, tile, metadata });
  });
  test.afterAll(() => rmSync(file));
  test.use({ serverArgs: ['serve', '--basemap', file] });

  test('is drawn, with its black softened', async ({ openDevice }) => {
    const page = await openDevice('inspector');
    await expect(page.getByText('Survey office')).toBeVisible();
    await moveMap(page, { lat: 0, lng: 0 }, 5);
    expect(await shareOfPixels(page, '#404040')).toBeGreaterThan(0.9);
  });
});

test('with no basemap, Offline Maps says that there is nothing to save', async ({
  openDevice,
}) => {
  const page = await openDevice('inspector');
  await page.goto('/offline-maps');
  await expect(page.getByText(/The server has no basemap/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Save a new area' }),
  ).toBeDisabled();
});
