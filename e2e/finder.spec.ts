import { button, openAsset, sheet } from './support/assets';
import { ARABIC, expect, goOffline, test } from './support/fixtures';

// In Narok, south of the equator.
const VALVE = { lat: -1.0875, lng: 35.8711 };
const DEGREES_PER_METRE = { north: 1 / 110_575, east: 1 / 111_300 };

const standing = (north, east, accuracy = 5) => ({
  latitude: VALVE.lat + north * DEGREES_PER_METRE.north,
  longitude: VALVE.lng + east * DEGREES_PER_METRE.east,
  accuracy,
});

const addValve = server =>
  server.addAsset('V-1', { ...VALVE, locationNote: 'Under the kiosk’s step' });

test('with no signal, Find it leads a crew to a valve, and owns up to an approximate position', async ({
  openDevice,
  server,
}) => {
  const valve = await addValve(server);
  const page = await openDevice('inspector', {
    permissions: ['geolocation'],
    geolocation: standing(-3_000, -3_000, 1_500),
  });
  await openAsset(page, valve);
  await goOffline(page);
  await button(page, 'Find it').click();
  await expect(sheet(page)).toContainText('Under the kiosk’s step');
  await expect(sheet(page)).toContainText(/About 4 km.*North-east.*1\.5 km/);
  await expect(sheet(page)).toContainText('Your position is approximate');

  await page.context().setGeolocation(standing(0, 120));
  await expect(sheet(page)).toContainText(/120 m.*West.*Accuracy: 5 m/);
  await expect(sheet(page)).not.toContainText('approximate');
  await page.context().setGeolocation(standing(2.5, 0));
  await expect(sheet(page)).toContainText(/Within 8 m.*Look around you/);

  await page.evaluate(() => {
    window.open = address => (window.opened = address);
  });
  await button(page, 'Directions').click();
  expect(await page.evaluate(() => window.opened)).toBe(
    'geo:-1.087500,35.871100?q=-1.087500,35.871100(V-1)',
  );
});

test('in Arabic and with location refused, the coordinates still copy as plain text', async ({
  openDevice,
  server,
}) => {
  const valve = await addValve(server);
  const page = await openDevice('inspector', {
    ...ARABIC,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openAsset(page, valve);
  await button(page, 'دلّني').click();
  await expect(sheet(page)).toContainText('إذن تحديد الموقع غير ممنوح');
  await button(page, 'نسخ').click();
  await expect(button(page, 'تم النسخ')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '-1.087500, 35.871100',
  );
});
