import { readFile, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { button, openAsset, operate, statusCard } from './support/assets';
import { expect, test } from './support/fixtures';

/** SQLite's pool gives its files random names, and begins each with a header that holds the real one. */
const HEADER_BYTES = 4096;

function pooledFile(page, name) {
  return page.evaluateHandle(async wanted => {
    await navigator.locks.request('waterops-files', () => {});
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.waterops');
    const files = await pool.getDirectoryHandle('.opaque');
    for await (const handle of files.values()) {
      const header = await (await handle.getFile()).slice(0, 64).text();
      if (header.startsWith(`/${wanted}\0`)) {
        return handle;
      }
    }
  }, name);
}

async function contentOf(file) {
  const bytes = await file.evaluate(
    async handle =>
      new Uint8Array(await (await handle.getFile()).arrayBuffer()),
  );
  return bytes.subarray(HEADER_BYTES);
}

function replaceContent(file, bytes) {
  return file.evaluate(
    async (handle, [position, data]) => {
      const writer = await handle.createWritable({ keepExistingData: true });
      await writer.truncate(position);
      await writer.write({ type: 'write', position, data });
      await writer.close();
    },
    [HEADER_BYTES, new Uint8Array(bytes)],
  );
}

/** Leaves the app, and overwrites the page from which all of a table's rows are reached. */
async function damage(page, table) {
  await page.route('**/elsewhere', route => route.fulfill({ body: '' }));
  await page.goto('/elsewhere');
  const main = await pooledFile(page, 'waterops.db');
  const log = await pooledFile(page, 'waterops.db-wal');
  const copy = test.info().outputPath('waterops.db');
  await writeFile(copy, await contentOf(main));
  await writeFile(`${copy}-wal`, await contentOf(log));

  const database = new Database(copy);
  const { pgoffset, pgsize } = database
    .prepare("SELECT * FROM dbstat WHERE name = ? AND path = '/'")
    .get(table);
  database.close();
  const bytes = (await readFile(copy)).fill(0, pgoffset, pgoffset + pgsize);
  // The browser frees a stopped worker's files a moment after its lock.
  await expect(async () => {
    await replaceContent(main, bytes);
    await replaceContent(log, []);
  }).toPass();
}

test('a damaged database is repaired with its queue whole, and the user is told once', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1', { status: 'open' });
  const page = await openDevice('inspector', { serviceWorkers: 'block' });
  await openAsset(page, valve);
  await page.route('**/outbox*', route => route.abort());
  await operate(page, 'Close');
  await damage(page, 'assets');

  await page.goto(`/assets/${valve.id}`);
  await expect(page.getByText(/All queued actions were saved/)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(statusCard(page)).toContainText(/Closed.*Pending/);

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(/All synced/)).toBeVisible();
  expect(await server.call('colleague', '/sync')).toMatchObject({
    assets: [{ code: 'V-1', status: 'closed' }],
  });
});
