import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { test as base, expect } from '@playwright/test';
import webpack from 'webpack';
import { driverContract } from '../mobile/__tests__/drivers/contract';
import appConfig from '../mobile/webpack.config';

/** The app's own storage modules, built as the app builds them, on a page with nothing else. */
async function buildPage(folder) {
  const config = appConfig({}, { mode: 'production', outputPath: folder });
  const stats = await promisify(webpack)({
    ...config,
    mode: 'none',
    entry: {
      drivers: './src/services/database/drivers',
      secrets: './src/services/device/vault',
    },
    output: {
      path: folder,
      publicPath: '/',
      library: { name: '[name]', type: 'self' },
    },
    plugins: [],
  });
  expect(stats.toJson().errors).toEqual([]);
  await writeFile(
    path.join(folder, 'index.html'),
    '<script src="drivers.js"></script><script src="secrets.js"></script>',
  );
}

const types = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

const test = base.extend({
  address: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
    async ({}, use) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'waterops-storage-'));
      await buildPage(folder);
      const server = createServer(({ url }, response) =>
        readFile(path.join(folder, path.basename(url))).then(
          body =>
            response
              .setHeader('content-type', types[path.extname(url)])
              .end(body),
          () => response.writeHead(404).end(),
        ),
      ).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${server.address().port}/index.html`);
      server.close();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  page: async ({ page, address }, use) => {
    await page.goto(address);
    await use(page);
  },
});

// One worker, so that the page is built once.
test.describe.configure({ mode: 'default' });

async function openDriverIn(page) {
  const driver = await page.evaluateHandle(() => window.drivers.openDriver());
  const call =
    method =>
    (...args) =>
      driver.evaluate(
        (real, [name, values]) => real[name](...values),
        [method, args],
      );
  return {
    query: call('query'),
    execute: call('execute'),
    close: call('close'),
  };
}

async function startNotes(page) {
  const driver = await openDriverIn(page);
  await driver.execute([
    { sql: 'CREATE TABLE notes (text TEXT)' },
    { sql: "INSERT INTO notes VALUES ('kept')" },
  ]);
  return driver;
}

const expectKept = async driver =>
  expect(await driver.query('SELECT text FROM notes')).toEqual([
    { text: 'kept' },
  ]);

for (const [title, check] of Object.entries(driverContract)) {
  test(`the browser's database ${title}`, ({ page }) =>
    check(() => openDriverIn(page), expect));
}

test('a second tab is refused until the first closes', async ({
  page,
  address,
}) => {
  const first = await startNotes(page);
  const second = await page.context().newPage();
  await second.goto(address);
  expect(
    await second.evaluate(() =>
      window.drivers.openDriver().catch(error => error.reason),
    ),
  ).toBe('otherTab');
  await expectKept(first);

  await page.close();
  await expectKept(await openDriverIn(second));
});

test('a reload in mid-write is not taken for a second tab, and undoes the write', async ({
  page,
}) => {
  let driver = await startNotes(page);
  for (let reloads = 0; reloads < 3; reloads += 1) {
    await driver.execute([
      // Makes the unfinished transaction spill to the file.
      { sql: 'PRAGMA cache_size = 1' },
      { sql: 'BEGIN' },
      { sql: 'UPDATE notes SET text = hex(randomblob(500000))' },
    ]);
    const endless =
      'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT max(i) FROM n';
    const cutShort = expect(driver.query(endless)).rejects.toThrow();
    await page.reload();
    await cutShort;
    driver = await openDriverIn(page);
    await expectKept(driver);
  }
});

test('tokens are stored sealed, under a key that cannot be read', async ({
  page,
}) => {
  await page.evaluate(() => window.secrets.vault.write('a secret token'));
  await page.reload();
  expect(await page.evaluate(() => window.secrets.vault.read())).toBe(
    'a secret token',
  );

  const stored = await page.evaluate(async () => {
    const resultOf = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await resultOf(indexedDB.open('waterops-vault'));
    const [{ key, ciphertext }] = await resultOf(
      database.transaction('secrets').objectStore('secrets').getAll(),
    );
    return {
      text: new TextDecoder().decode(ciphertext),
      exported: await crypto.subtle
        .exportKey('raw', key)
        .catch(error => error.name),
    };
  });
  expect(stored.text).not.toContain('secret');
  expect(stored.exported).toBe('InvalidAccessError');

  await page.evaluate(() => window.secrets.vault.clear());
  expect(await page.evaluate(() => window.secrets.vault.read())).toBeNull();
});
