const { availableParallelism } = require('node:os');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/browser');

const launch = launchOptions();
// A test's page is closed before optimising its code has paid off.
const NO_OPTIMISING =
  '--js-flags=--no-opt --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering';

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: path.join(process.env.BUILD_DIR ?? '.', 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // On a busy runner a control can move under a click. Such tests are listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: { ...launch, args: [...launch.args, NO_OPTIMISING] },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Amman',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
