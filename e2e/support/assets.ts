import { expect } from '@playwright/test';

/** Only what is on top: the screens beneath a pushed one stay mounted. */
export function shown(locator) {
  return locator.filter({ visible: true });
}

export function button(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** The sheet or dialog that is open. */
export function sheet(page) {
  return page.getByRole('dialog');
}

/** The card on Asset Detail with the status and its "Pending" or "Not sent" mark. */
export function statusCard(page) {
  return shown(page.getByTestId('asset-status'));
}

/** Asset Detail's recent commands, newest first. */
export function commandRows(page) {
  return shown(page.getByTestId('asset-command'));
}

export function reportRows(page) {
  return shown(page.getByTestId('report-row'));
}

export function toast(page, text) {
  return page.getByRole('status').getByText(text, { exact: true });
}

/** Loads the asset's own address. Offline, the page must have been through `goOffline`. */
export async function openAsset(page, asset) {
  await page.goto(`/assets/${asset.id}`);
  await expect(statusCard(page)).toBeVisible();
}

/** Presses a button that opens a sheet with a note, and confirms it. */
export async function operate(
  page,
  action,
  { note = '', confirm = 'Confirm' } = {},
) {
  await button(page, action).click();
  await sheet(page).getByRole('textbox').fill(note);
  await button(sheet(page), confirm).click();
  await expect(sheet(page)).toBeHidden();
}

/** From Asset Detail, to which it returns. */
export async function fileReport(page, title, priority) {
  await button(page, 'New report').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: priority }).click();
  await button(page, 'File report').click();
  await expect(statusCard(page)).toBeVisible();
}
