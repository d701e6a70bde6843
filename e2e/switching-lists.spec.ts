import { button, shown } from './support/assets';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { heading, synced, tab } from './support/frame';
import { isolationRows, pressAndConfirm } from './support/isolation';

test('a supervisor saves a list, and a crew runs it and its reverse offline', async ({
  openDevice,
  server,
}) => {
  test.slow();
  await server.addAsset('V-HILL', { status: 'closed' });
  await server.addAsset('V-TOWN', { status: 'open' });
  const desk = await openDevice('supervisor');
  await synced(desk);
  await desk.goto('/jobs');
  await tab(desk, 'Switching lists').click();
  await button(desk, 'New list').click();
  await desk
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Hill’s turn');
  await button(desk, 'Save').click();
  await expect(desk.getByTestId('form-error')).toContainText('at least one');
  for (const code of ['V-HILL', 'V-TOWN']) {
    await shown(desk.getByRole('searchbox')).fill(code);
    await desk.getByRole('button', { name: new RegExp(`^${code}`) }).click();
  }
  await desk
    .getByRole('radiogroup', { name: 'Set V-HILL to' })
    .getByRole('radio', { name: 'Open' })
    .click();
  await button(desk, 'Move V-TOWN up').click();
  await button(desk, 'Save').click();
  await expect(desk.getByText('2 steps')).toBeVisible();
  await synced(desk);

  const page = await openDevice('inspector');
  await synced(page);
  await goOffline(page);
  await page.goto('/jobs');
  await tab(page, 'Switching lists').click();
  await expect(button(page, 'New list')).toBeHidden();
  await page.getByRole('button', { name: /Hill’s turn/ }).click();
  for (const [run, toClose, toOpen] of [
    ['Run', 'V-TOWN', 'V-HILL'],
    ['Run in reverse', 'V-HILL', 'V-TOWN'],
  ]) {
    await button(page, run).click();
    await expect(isolationRows(page)).toContainText([
      `1 · ${toClose}`,
      `2 · ${toOpen}`,
    ]);
    await pressAndConfirm(page, `Close · ${toClose}`);
    await pressAndConfirm(page, `Open · ${toOpen}`);
    await expect(heading(page, '2 of 2 done')).toBeVisible();
    await pressAndConfirm(page, 'Finish');
    await button(page, 'Back').click();
  }

  await goOnline(page);
  await synced(page);
  const { jobs, commands } = await server.call('manager', '/sync');
  expect(jobs.map(job => job.state)).toEqual(['finished', 'finished']);
  expect(commands.map(command => command.state)).toEqual(
    Array(4).fill('accepted'),
  );
});
