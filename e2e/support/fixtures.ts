import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test as base } from '@playwright/test';
import {
  accounts,
  addZonesAndAccounts,
  PASSWORD,
  RunningServer,
} from './server';

export { expect };
export { accounts, CENTRE, PASSWORD } from './server';

export const DESK = { viewport: { width: 1280, height: 800 } };
export const ARABIC = { locale: 'ar-JO' };

async function withScratchFolder(use) {
  const folder = await mkdtemp(path.join(tmpdir(), 'waterops-e2e-'));
  await use(folder);
  await rm(folder, { recursive: true, force: true });
}

/** Fills in and submits the sign-in form, in whichever language it is. */
export async function submitSignIn(page, email, password = PASSWORD) {
  await page
    .locator('input[autocomplete="username"], input[autocomplete="email"]')
    .fill(email);
  const passwordField = page.locator('input[autocomplete="current-password"]');
  await passwordField.fill(password);
  await passwordField.press('Enter');
}

export async function signIn(page, email, password = PASSWORD) {
  await submitSignIn(page, email, password);
  await expect(
    page.locator('input[autocomplete="current-password"]'),
  ).toBeHidden();
}

/** Storing the app takes a browser seconds, so it waits for a test that goes offline. */
function deferServiceWorker() {
  const { serviceWorker = {} } = navigator;
  const { register } = serviceWorker;
  serviceWorker.register = async script => {
    window.storeApp = () => register.call(serviceWorker, script);
  };
}

/** The map sizes its canvas by this ratio. The rest of the page stays sharp. */
function scalePixelRatio(factor) {
  window.devicePixelRatio *= factor;
}

/** Cuts the connection, once the app has stored what it needs to reload without one. */
export async function goOffline(page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller ?? window.storeApp?.(),
  );
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
  await page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

export const test = base.extend({
  /** For example `test.use({ serverArgs: ['serve', '--basemap', file] })`. */
  serverArgs: [['serve'], { option: true }],

  /** With no graphics card, each of the map's pixels costs processor time. */
  mapResolution: [0.5, { option: true }],

  preparedData: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
    ({}, use) =>
      withScratchFolder(async folder => {
        await addZonesAndAccounts(folder);
        await use(folder);
      }),
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A server of this test's own, with two zones, the accounts, and no assets. */
  server: ({ preparedData, serverArgs }, use) =>
    withScratchFolder(async folder => {
      await cp(preparedData, folder, { recursive: true });
      const server = new RunningServer(folder, serverArgs);
      await server.start();
      await use(server);
      await server.stop();
    }),

  /** Opens the app in a browser of its own, signed in if an account is named. */
  openDevice: async ({ browser, server, mapResolution }, use) => {
    const contexts = [];
    const uncaught = [];
    await use(async (account = undefined, options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaught.push(error.stack));
      await page.addInitScript(deferServiceWorker);
      await page.addInitScript(scalePixelRatio, mapResolution);
      await page.goto('/');
      if (account) {
        await signIn(page, accounts[account].email);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaught).toEqual([]);
  },
});
