import { expect } from '@playwright/test';
import { button, sheet, shown } from './assets';
import { CENTRE } from './fixtures';
import { drawnIn, moveMap, tapMap } from './map';

export function metresFromCentre(east, north) {
  return { lat: CENTRE.lat + north / 110_886, lng: CENTRE.lng + east / 94_544 };
}

export function isolationRows(page) {
  return shown(page.getByTestId('isolation-row'));
}

/** Taps the line at a place on the map, and opens the trace from there. */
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
  await expect(page).toHaveURL(/trace/);
  await expect(sheet(page)).toBeHidden();
}

/** The two taps of a step, or of any other change to a job. Ends once the page shows the change. */
export async function pressAndConfirm(page, name) {
  await button(page, name).click();
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, name)).toBeHidden();
}
