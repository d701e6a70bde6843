import { expect } from '@playwright/test';
import { button, openAsset, operate, sheet, shown } from './assets';
import { goOffline } from './fixtures';

export function banner(page) {
  return page.getByTestId('connection-banner');
}

export function tab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

export function heading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function queueRows(page) {
  return shown(page.getByTestId('queue-row'));
}

export function historyRows(page) {
  return shown(page.getByTestId('history-row'));
}

/** Waits until the device holds the network and has nothing left to send. */
export function synced(page) {
  return expect(banner(page)).toContainText(/All synced|اكتملت المزامنة/);
}

/** Loses the connection, and then closes each of the valves. */
export async function closeOffline(page, valves, options = {}) {
  await synced(page);
  await goOffline(page);
  for (const valve of valves) {
    await openAsset(page, valve);
    await operate(page, 'Close', options);
  }
  await expect(banner(page)).toContainText(`${valves.length} queued`);
}

export async function signOut(page) {
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}
