import { expect } from '@playwright/test';
import { sheet, shown } from './assets';
import { CENTRE } from './fixtures';
import { drawnIn, moveMap, tapMap } from './map';

export function metresFromCentre(east, north) {
  return { lat: CENTRE.lat + north / 110_886, lng: CENTRE.lng + east / 94_544 };
}

export function isolationRows(page) {
  return shown(page.getByTestId('isolation-row'));
}

/** Taps the line at a place on the map, and chooses to isolate there. */
export async function isolateAt(page, point) {
  await expect
    .poll(async () => {
      await moveMap(page, point, 18);
      return drawnIn(page, 'line');
    })
    .not.toEqual([]);
  await tapMap(page, point);
  await sheet(page)
    .getByRole('button', { name: /^(Isolate here|اعزل هنا)$/ })
    .click();
  await expect(page).toHaveURL(/isolations/);
  await expect(sheet(page)).toBeHidden();
}
