import { button, sheet, shown, toast } from './support/assets';
import {
  accounts,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support/fixtures';
import { banner, heading, signOut, synced } from './support/frame';
import {
  isolateAt,
  isolationRows,
  metresFromCentre as at,
} from './support/isolation';
import { drawnIn } from './support/map';

const row = (page, code) => isolationRows(page).filter({ hasText: code });
const text = (page, words) => shown(page.getByText(words));

async function operateRow(page, code, question) {
  await row(page, code).getByRole('button').first().click();
  await expect(sheet(page)).toContainText(question);
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page)).toBeHidden();
}

/** A main from west to east, with a branch to the north. */
async function layMain(server, valves) {
  await server.addLine('L-MAIN', [at(-400, 0), at(400, 0)]);
  await server.addLine('L-BRANCH', [at(50, 0), at(50, 300)]);
  const added = {};
  for (const [code, fields] of Object.entries(valves)) {
    added[code] = await server.addAsset(code, { status: 'open', ...fields });
  }
  return added;
}

test('a burst is isolated, widened, found again and reopened with no signal', async ({
  openDevice,
  server,
}) => {
  test.slow();
  await layMain(server, {
    'V-WEST': at(-60, 0),
    'V-EAST': at(90, 0),
    'V-NORTH': { ...at(50, 120), status: 'closed' },
    'V-FAR': at(200, 0),
    'W-1': { ...at(150, 0), type: 'well', status: 'running' },
  });
  const { lat: latitude, lng: longitude } = at(-200, -100);
  const page = await openDevice('supervisor', {
    permissions: ['geolocation'],
    geolocation: { latitude, longitude },
  });
  await synced(page);
  await goOffline(page);

  await isolateAt(page, at(0, 0));
  await expect(heading(page, '1 of 3 closed')).toBeVisible();
  await expect(isolationRows(page)).toHaveText([
    /V-WEST.*Open.*60 m/,
    /V-EAST.*Open.*90 m/,
    /V-NORTH.*Closed.*Closed beforehand/,
  ]);
  await expect(
    text(page, /Advice from the map’s geometry.*Last sync: /),
  ).toBeVisible();
  await expect
    .poll(() => drawnIn(page, 'overlay-line'))
    .toContainEqual({ look: 'highlight' });
  await expect
    .poll(async () =>
      (await drawnIn(page, 'selectedCode')).map(({ code }) => code).sort(),
    )
    .toEqual(['V-EAST', 'V-NORTH', 'V-WEST']);
  await button(page, 'My location').click();
  await expect.poll(() => drawnIn(page, 'position')).toHaveLength(1);

  await operateRow(page, 'V-WEST', 'Close V-WEST?');
  await expect(row(page, 'V-WEST')).toHaveText(/Closed.*Pending/);
  await expect(heading(page, '2 of 3 closed')).toBeVisible();

  await button(page, 'Can’t close this one · V-EAST').click();
  await expect(isolationRows(page)).toHaveText([
    /V-WEST/,
    /V-NORTH/,
    /V-FAR/,
    /W-1.*Running/,
    /V-EAST/,
  ]);
  await expect(
    text(page, 'Wells in the section still to stop: 1'),
  ).toBeVisible();
  await operateRow(page, 'V-FAR', 'Close V-FAR?');
  await operateRow(page, 'W-1', 'Stop W-1?');
  await expect(heading(page, '3 of 3 closed')).toBeVisible();
  await expect(text(page, 'still to stop')).toBeHidden();

  await page.goto('/');
  await button(page, 'Isolation on L-MAIN').click();
  await expect(heading(page, '3 of 3 closed')).toBeVisible();
  await button(page, 'Finish').click();
  await expect(sheet(page)).toContainText('still shut off for it: 3');
  await button(sheet(page), 'Cancel').click();

  await page.getByRole('radio', { name: 'Reopening' }).click();
  await expect(heading(page, '0 of 2 open again')).toBeVisible();
  await expect(
    isolationRows(page).filter({ hasText: 'Closed beforehand' }),
  ).toHaveText([/V-NORTH/]);
  await expect(
    page.getByRole('button', { name: /^(Open|Start) · / }),
  ).toHaveCount(3);
  await operateRow(page, 'V-WEST', 'Open V-WEST?');
  await operateRow(page, 'V-FAR', 'Open V-FAR?');
  await operateRow(page, 'W-1', 'Start W-1?');
  await expect(heading(page, '2 of 2 open again')).toBeVisible();

  await button(page, 'Finish').click();
  await expect(sheet(page)).toContainText('stays in the history');
  await button(sheet(page), 'Finish').click();
  await expect(page).toHaveURL(/map/);
  await expect(button(page, 'Isolation on L-MAIN')).toBeHidden();

  await expect(banner(page)).toContainText('6 queued');
  await goOnline(page);
  await synced(page);
  const { commands } = await server.call('manager', '/commands');
  expect(
    commands.map(({ action, state }) => `${action} ${state}`).reverse(),
  ).toEqual(
    ['close', 'close', 'stop', 'open', 'open', 'start'].map(
      action => `${action} accepted`,
    ),
  );
});

test('the list follows other crews, names who can, marks doubts, and is its maker’s alone', async ({
  openDevice,
  server,
}) => {
  test.slow();
  const valves = await layMain(server, {
    'V-LOCKED': at(-60, 0),
    'V-SOUTH': { ...at(90, 0), zoneId: 'south' },
    'V-ASIDE': at(50, 120),
    'V-STRAY': at(52, 60),
  });
  await server.addReport('inspector', valves['V-LOCKED'], {
    priority: 'urgent',
  });
  await server.addLine('L-SHORT', [at(-40, -1.5), at(-40, -80)]);
  const page = await openDevice('inspector', {
    viewport: { width: 1280, height: 1100 },
  });
  await synced(page);
  await isolateAt(page, at(0, 0));

  await expect(row(page, 'V-LOCKED')).toHaveText(
    /Under maintenance.*Who can:Shift SupervisorNetwork Manager/,
  );
  await expect(row(page, 'V-SOUTH')).toHaveText(
    /Outside your zones.*Who can:Network Manager/,
  );
  await row(page, 'V-LOCKED').getByRole('button').first().click();
  await expect(toast(page, 'Under maintenance')).toBeVisible();
  await expect(page.getByTestId('isolation-doubt')).toHaveText([
    /L-SHORT ends close to L-MAIN/,
    /V-STRAY is near the section/,
  ]);
  await expect.poll(() => drawnIn(page, 'overlay-ring')).toHaveLength(2);

  await server.operate('manager', valves['V-SOUTH'], 'close');
  await expect(heading(page, '1 of 3 closed')).toBeVisible();
  await server.addAsset('V-NEW', { ...at(70, 0), status: 'open' });
  await expect(heading(page, '0 of 3 closed')).toBeVisible();
  await expect(heading(page, 'No longer needed')).toBeVisible();
  await expect(isolationRows(page)).toHaveText([
    /V-LOCKED/,
    /V-NEW/,
    /V-ASIDE/,
    /V-SOUTH.*Closed/,
  ]);

  const address = page.url();
  await signOut(page);
  await signIn(page, accounts.colleague.email);
  await expect(button(page, 'Zoom in')).toBeVisible();
  await expect(button(page, 'Isolation on L-MAIN')).toBeHidden();
  await page.goto(address);
  await expect(heading(page, 'This isolation is not here')).toBeVisible();
});

test('a section with no valve says so, and a valve shared by two isolations is not taken to be kept closed', async ({
  openDevice,
  server,
}) => {
  test.slow();
  await layMain(server, { 'V-1': at(-60, 0) });
  const page = await openDevice('inspector');
  await synced(page);
  await isolateAt(page, at(0, 0));
  await button(page, 'Can’t close this one · V-1').click();
  await expect(text(page, 'No valve bounds this section')).toBeVisible();
  await button(page, 'It can be closed after all · V-1').click();
  await expect(heading(page, '0 of 1 closed')).toBeVisible();
  await operateRow(page, 'V-1', 'Close V-1?');

  await button(page, 'Back').click();
  await isolateAt(page, at(50, 100));
  await expect(row(page, 'V-1')).toHaveText(/Closed.*Also listed for L-MAIN/);
  await expect(row(page, 'V-1')).not.toContainText('beforehand');
  await button(page, 'Back').click();
  await button(page, 'Isolations (2)').click();
  await sheet(page)
    .getByRole('button', { name: /Burst on L-MAIN/ })
    .click();
  await expect(row(page, 'V-1')).toContainText('Also listed for L-BRANCH');
});
