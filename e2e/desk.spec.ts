import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { button, reportRows, shown } from './support/assets';
import { choose } from './support/desk';
import { DESK, expect, goOffline, test } from './support/fixtures';
import { heading, historyRows, synced, tab } from './support/frame';

const item = (kind, payload) => ({ id: randomUUID(), kind, payload });
const inJanuary = minutes =>
  new Date(Date.UTC(2025, 0, 1, 9, minutes)).toISOString();

function sortBy(page, name) {
  return button(page.getByRole('table'), name).click();
}

async function savedRows(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save as CSV').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text[0]).toBe('\ufeff');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('reports sort, filter and save beyond the loaded page, and a month is summed up', async ({
  openDevice,
  server,
}) => {
  const north = await server.addAsset('V-1');
  const south = await server.addAsset('V-2', { zoneId: 'south' });
  const items = Array.from({ length: 90 }, (_, number) =>
    item('report', {
      assetId: north.id,
      title: number ? `Fault ${number}` : '=SUM(1) تسرب',
      description: '',
      priority: 'low',
      createdAt: inJanuary(number),
    }),
  );
  await server.call('inspector', '/outbox', { items });
  const burst = await server.addReport('manager', south, { title: 'Burst' });
  for (const { id } of [burst, items[1]]) {
    await server.send('manager', 'reportUpdate', {
      reportId: id,
      text: '',
      statusChange: 'resolved',
      createdAt: new Date().toISOString(),
    });
  }
  const page = await openDevice('manager', DESK);
  await synced(page);
  await tab(page, 'Reports').click();
  const rows = reportRows(page);
  await expect(rows.first()).toContainText('Fault 89');

  await sortBy(page, 'Title');
  await expect(rows.first()).toContainText('تسرب');
  const saved = await savedRows(page);
  expect(saved).toHaveLength(89);
  expect(saved[0]).toMatchObject({
    Code: 'V-1',
    Title: "'=SUM(1) تسرب",
    Zone: 'North',
    Filed: '2025-01-01 12:00:00',
  });

  await tab(page, 'Resolved/Closed').click();
  await expect(rows).toHaveText([/Fault 1/, /Burst/]);
  await choose(page, 'Zone', 'South');
  await expect(rows).toHaveText([/Burst/]);
  await shown(page.getByRole('searchbox')).fill('v-١');
  await expect(page.getByText('No reports match')).toBeVisible();
  await choose(page, 'South', 'All');
  await expect(rows).toHaveText([/Fault 1/]);
  await rows.press('Enter');
  await expect(heading(page, 'Timeline')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Monthly summary').click();
  const figures = page.getByTestId('summary-figure');
  await expect(figures).toContainText(['Reports filed1', 'Reports resolved2']);
  await choose(page, 'Zone', 'North');
  await expect(figures).toContainText(['Reports filed0', 'Reports resolved1']);
  await button(page, 'Previous month').click();
  await expect(figures).toContainText(['Reports resolved0']);
});

test('the history sorts and saves whole, or not at all', async ({
  openDevice,
  server,
}) => {
  const [first, second] = [
    await server.addAsset('V-1'),
    await server.addAsset('V-2'),
  ];
  const items = Array.from({ length: 1_000 }, (_, number) =>
    item('command', {
      assetId: (number === 5 ? first : second).id,
      action: 'close',
      note: `+${number}`,
      issuedAt: inJanuary(number),
      baseVersion: 1,
    }),
  );
  await server.call('inspector', '/outbox', { items });
  await server.operate('supervisor', second, 'open');
  const page = await openDevice('manager', DESK);
  await synced(page);
  await tab(page, 'History').click();
  const top = historyRows(page).first();
  await expect(top).toContainText('Shift Supervisor');

  await sortBy(page, 'Asset');
  await expect(top).toContainText('V-1');
  const saved = await savedRows(page);
  expect(saved).toHaveLength(1_001);
  expect(saved[0]).toMatchObject({ Asset: 'V-1', Remarks: "'+5" });

  await page
    .context()
    .route(/commands.*cursor/, route => route.fulfill({ status: 500 }));
  await button(page, 'Save as CSV').click();
  await expect(page.getByText('no file was saved')).toBeVisible();

  await goOffline(page);
  await expect(button(page, 'Save as CSV')).toBeDisabled();
  await expect(top).toContainText('V-1');
  for (const column of ['Zone', 'Outcome', 'Done']) {
    await sortBy(page, column);
    await expect(top).toContainText('Shift Supervisor');
  }
  await sortBy(page, 'Person');
  await expect(top).toContainText('Day Inspector');
});
