import { randomUUID } from 'node:crypto';
import { button, sheet } from './support/assets';
import { choose } from './support/desk';
import { expect, goOffline, test } from './support/fixtures';
import { historyRows, synced, tab } from './support/frame';

function command(asset, action, issuedAt) {
  return {
    id: randomUUID(),
    kind: 'command',
    payload: {
      assetId: asset.id,
      action,
      issuedAt,
      baseVersion: asset.version,
    },
  };
}

async function stepBackTo(calendar, month, year) {
  const shown = calendar.getByTestId('shown-month');
  for (const [unit, wanted] of Object.entries({ month, year })) {
    while (!(await shown.textContent()).includes(wanted)) {
      await button(calendar, `Previous ${unit}`).click();
    }
  }
}

test('each filter narrows the history, from the server and offline from the device', async ({
  openDevice,
  server,
}) => {
  const north = await server.addAsset('V-1');
  const south = await server.addAsset('V-2', { zoneId: 'south' });
  await server.operate('inspector', north, 'close');
  await server.operate('manager', south, 'open');
  await server.call('colleague', '/outbox', {
    items: [
      command(north, 'open', '2025-03-09T22:30:00Z'),
      command(south, 'close', '2025-03-01T10:00:00Z'),
    ],
  });
  await server.send('manager', 'assetEdit', {
    target: 'asset',
    targetId: north.id,
    changes: { retired: true },
    issuedAt: new Date().toISOString(),
    baseVersion: north.version,
  });
  const [opened, closed, superseded, refused] = [
    /Open V-2.*Accepted.*Network Manager · South/,
    /Close V-1.*Accepted.*Day Inspector · North/,
    /Open V-1.*Rejected.*Superseded.*Done 10 Mar 2025, 01:30Received/,
    /Close V-2.*Rejected.*Not permitted · Outside your zones/,
  ];
  const page = await openDevice('manager');
  await synced(page);
  await tab(page, 'History').click();
  const rows = historyRows(page);

  const tryFilters = async onlyOnServer => {
    await expect(rows).toHaveText([
      opened,
      closed,
      superseded,
      ...onlyOnServer,
    ]);
    await choose(page, 'Outcome', 'Rejected');
    await expect(rows).toHaveText([superseded, ...onlyOnServer]);
    await choose(page, 'Person', 'Day Inspector');
    await expect(page.getByText('No commands match')).toBeVisible();
    await button(page, 'Clear filters').click();

    await choose(page, 'Zone', 'South');
    await expect(rows).toHaveText([opened, ...onlyOnServer]);
    await button(page, 'Clear filters').click();

    await button(page, 'Asset').click();
    await sheet(page).getByRole('searchbox').fill('v-1');
    await sheet(page)
      .getByRole('button', { name: /V-1.*Retired/ })
      .click();
    await expect(rows).toHaveText([closed, superseded]);
    // The strip scrolls back as the focus returns, and would carry the next chip away.
    await expect(button(page, 'V-1')).toBeFocused();

    await button(page, 'Dates').click();
    await stepBackTo(sheet(page), 'March', '2025');
    await button(sheet(page), '12').click();
    await button(sheet(page), '10').click();
    await expect(sheet(page)).toContainText('10 Mar 2025 to 12 Mar 2025');
    await button(sheet(page), 'Apply').click();
    await expect(rows).toHaveText([superseded]);
    await button(page, 'Clear filters').click();
  };

  await tryFilters([refused]);
  await goOffline(page);
  await expect(
    page.getByText('Showing only what this device holds'),
  ).toBeVisible();
  await tryFilters([]);
});

test('the history pages back to its oldest command, and shows a new one as it arrives', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1');
  const items = Array.from({ length: 70 }, (_, day) =>
    command(valve, 'close', new Date(Date.UTC(2025, 0, 1 + day)).toISOString()),
  );
  await server.call('inspector', '/outbox', { items });
  const page = await openDevice('manager');
  await synced(page);
  await tab(page, 'History').click();
  await expect(historyRows(page).first()).toContainText('11 Mar 2025');

  await server.operate('supervisor', valve, 'open');
  await expect(historyRows(page).first()).toContainText('Shift Supervisor');

  await historyRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(historyRows(page).last()).toContainText('Done 1 Jan 2025', {
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});
