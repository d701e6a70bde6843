import { expect } from '@playwright/test';
import { button, sheet } from './assets';

/** Sets a filter, whose chip comes before any column of the same name. */
export async function choose(page, filter, choice) {
  await button(page, filter).first().click();
  await sheet(page).getByRole('radio', { name: choice }).click();
  await expect(sheet(page)).toBeHidden();
}
