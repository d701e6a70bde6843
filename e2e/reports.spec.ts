import { randomUUID } from 'node:crypto';
import {
  button,
  fileReport,
  openAsset,
  operate,
  reportRows,
  sheet,
  shown,
  statusCard,
  toast,
} from './support/assets';
import { expect, test } from './support/fixtures';
import { drawnAsset, tapAsset } from './support/map';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const badges = page => shown(page.getByTestId('report-badges'));
const steps = page =>
  button(page, /^(Assign|Reassign|Start work|Resolve|Close report|Reopen.*)$/);

test('acceptance 7: an urgent report appears under Open and rings the valve', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'closed' });
  const page = await openDevice('inspector');
  await tapAsset(page, valve);
  await fileReport(page, 'Spindle sheared', 'Urgent');
  await expect(shown(page.getByTestId('asset-lock'))).toContainText(
    'Spindle sheared',
  );

  await button(page, 'Show on map').click();
  await expect
    .poll(() => drawnAsset(page, 'V-1'))
    .toMatchObject({ ring: true, unsent: null });
  await tab(page, 'Reports').click();
  await expect(tab(page, 'Open')).toHaveAttribute('aria-selected', 'true');
  await expect(reportRows(page)).toHaveText([
    /Spindle sheared.*V-1 · Just now · Unassigned.*Urgent.*New/,
  ]);
});

test('acceptance 8: an inspector cannot open a valve under maintenance', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'closed' });
  await server.addReport('inspector', valve, { priority: 'urgent' });
  const page = await openDevice('inspector');
  await openAsset(page, valve);

  await button(page, 'Open').click();
  await expect(toast(page, 'Under maintenance')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await expect(statusCard(page)).toContainText('Closed');
  expect((await server.call('manager', '/commands')).commands).toEqual([]);
});

test('acceptance 9: resolving the only report takes the ring away', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { status: 'closed' });
  await server.addReport('inspector', valve, { priority: 'urgent' });
  const page = await openDevice('supervisor');
  await expect
    .poll(() => drawnAsset(page, 'V-1'))
    .toMatchObject({ ring: true });

  await tab(page, 'Reports').click();
  await reportRows(page).click();
  await expect(steps(page)).toHaveText(['Assign', 'Start work', 'Resolve']);
  await operate(page, 'Resolve', { note: 'Gland repacked' });
  await expect(badges(page)).toContainText('Resolved');
  await expect(steps(page)).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(shown(page.getByText('No reports'))).toBeVisible();
  await tab(page, 'Resolved/Closed').click();
  await expect(reportRows(page)).toHaveCount(1);
  await tab(page, 'Map').click();
  await expect
    .poll(() => drawnAsset(page, 'V-1'))
    .toMatchObject({ ring: false, unsent: null });
});

test('the report form finds its asset, states its limits, warns of the lock and files once', async ({
  server,
  openDevice,
}) => {
  await server.addAsset('V-12');
  await server.addAsset('V-77', { zoneId: 'south' });
  const page = await openDevice('inspector');
  await tab(page, 'Reports').click();
  await button(page, 'New report').click();
  await button(page, 'File report').click();
  await expect(shown(page.getByRole('alert'))).toHaveText([
    'Choose the valve or well',
    'At least 3 characters',
  ]);
  await expect(page.getByTestId('form-error')).toHaveText(
    'Asset · Choose the valve or well',
  );

  const search = page.getByRole('searchbox');
  await search.fill('77');
  await button(page, /V-77/).click();
  await expect(
    page.getByRole('alert').getByText('Outside your zones'),
  ).toBeVisible();
  await button(page, 'Change').click();
  await search.fill('v-١٢');
  await button(page, /V-12/).click();

  const warning = page.getByText('This will lock the asset for you');
  await expect(warning).toBeHidden();
  await page.getByRole('radio', { name: 'High' }).click();
  await expect(warning).toBeVisible();

  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Chamber flooded');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(title).toHaveValue('Chamber flooded');
  await button(page, 'File report').dblclick();
  await expect(toast(page, 'Report filed')).toBeVisible();
  await expect(page.getByTestId('connection-banner')).toContainText(
    'All synced',
  );
  expect((await server.call('manager', '/sync')).reports).toMatchObject([
    { title: 'Chamber flooded', priority: 'high' },
  ]);
});

test('a report is assigned, reopened and closed by a manager while an inspector follows it', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1');
  const report = await server.addReport('colleague', valve, {
    priority: 'high',
  });
  const inspector = await openDevice('inspector');
  await tab(inspector, 'Reports').click();
  await tab(inspector, 'Mine').click();
  await expect(shown(inspector.getByText('No reports'))).toBeVisible();

  const manager = await openDevice('manager');
  await manager.goto(`/reports/${report.id}`);
  await button(manager, 'Assign').click();
  await expect(sheet(manager).getByRole('radio')).toHaveText([
    /Day Inspector/,
    /Network Manager/,
    /Night Inspector/,
    /Shift Supervisor/,
  ]);
  await manager.getByRole('radio', { name: 'Day Inspector' }).click();

  await reportRows(inspector).click();
  await expect(badges(inspector)).toContainText('Assigned');
  await expect(steps(inspector)).toHaveCount(0);
  await button(inspector, 'Add update').click();
  await button(inspector, 'Save').click();
  await expect(sheet(inspector)).toContainText('Required');
  await sheet(inspector).getByRole('textbox').fill('Parts ordered');
  await button(inspector, 'Save').dblclick();
  await expect(manager.getByText('Parts ordered')).toBeVisible();

  await operate(manager, 'Resolve');
  await expect(steps(manager)).toHaveText([
    'Reopen and assign',
    'Reopen',
    'Close report',
  ]);
  await button(manager, 'Reopen and assign').click();
  await expect(sheet(manager)).toContainText('under maintenance again');
  await manager.keyboard.press('Escape');
  await expect(sheet(manager)).toBeHidden();
  await operate(manager, 'Reopen');
  await expect(button(inspector, /V-1/)).toContainText('Under maintenance');
  await operate(manager, 'Close report');
  await expect(steps(manager)).toHaveCount(0);
  await expect(inspector.getByRole('listitem')).toHaveText([
    /^Closed.*Network Manager/,
    /^Reopened/,
    /^Resolved/,
    /^Update.*Day Inspector.*Parts ordered/,
    /^Assigned to Day Inspector/,
    /^Filed.*Night Inspector/,
  ]);
});

test('the list puts urgent reports first and pages to its end', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1');
  const items = Array.from({ length: 90 }, (_, age) => ({
    id: randomUUID(),
    kind: 'report',
    payload: {
      assetId: valve.id,
      title: `Fault ${age}.`,
      priority: age === 50 ? 'urgent' : 'low',
      createdAt: new Date(Date.now() - age * 60_000).toISOString(),
    },
  }));
  await server.call('colleague', '/outbox', { items });
  const page = await openDevice('inspector');
  await tab(page, 'Reports').click();
  await expect(reportRows(page).nth(0)).toContainText('Fault 50.');
  await expect(reportRows(page).nth(1)).toContainText('Fault 0.');

  await expect(async () => {
    await page
      .getByTestId('report-list')
      .evaluate(list => list.scrollBy(0, list.scrollHeight));
    expect(await reportRows(page).last().innerText()).toContain('Fault 89.');
  }).toPass({ intervals: [200] });
  await expect.poll(() => reportRows(page).count()).toBeLessThan(90);
});
