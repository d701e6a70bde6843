import { button, openAsset, sheet, shown } from './support/assets';
import {
  accounts,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support/fixtures';
import { heading, signOut, synced, tab } from './support/frame';
import {
  isolateAt,
  isolationRows,
  metresFromCentre as at,
  pressAndConfirm,
} from './support/isolation';
import { drawnIn, tapMap } from './support/map';

const SMALL_PHONE = { viewport: { width: 375, height: 667 } };

const row = (page, code) => isolationRows(page).filter({ hasText: code });
const text = (page, words) => shown(page.getByText(words));
const jobRows = page => shown(page.getByTestId('job-row'));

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

test('two bursts share a valve across two phones and a change of shift', async ({
  openDevice,
  server,
}) => {
  test.slow();
  const valves = await layMain(server, {
    'V-WEST': at(-60, 0),
    'V-SHARED': at(50, 100),
    'V-NORTH': at(50, 220),
  });
  const first = await openDevice('inspector', SMALL_PHONE);
  const second = await openDevice('supervisor');
  await server.operate('inspector', valves['V-WEST'], 'close');
  await synced(first);

  await isolateAt(first, at(0, 0));
  await button(first, 'Start isolation').click();
  await pressAndConfirm(first, 'Shut for this job · V-WEST');
  await pressAndConfirm(first, 'Close · V-SHARED');
  await expect(heading(first, '2 of 2 closed')).toBeVisible();
  await synced(first);

  await isolateAt(second, at(20, 0));
  await expect(button(second, 'Go to the one under way')).toBeVisible();
  await expect(button(second, 'Start isolation')).toBeHidden();
  await openAsset(second, valves['V-WEST']);
  await expect(jobRows(second)).toHaveText(/Burst on L-MAIN.*Held shut/);
  await button(second, 'Open').click();
  await expect(sheet(second)).toContainText(
    /Held shut for Burst on L-MAIN.*Day Inspector/,
  );
  await button(sheet(second), 'Open anyway').click();
  await expect(sheet(second)).toContainText('Required');
  await sheet(second).getByRole('textbox').fill('For the fire brigade');
  await button(sheet(second), 'Open anyway').click();
  await expect(
    text(first, 'V-WEST was opened. Water may be coming in.'),
  ).toBeVisible();
  await expect(heading(first, '1 of 2 closed')).toBeVisible();
  await pressAndConfirm(first, 'Close · V-WEST');
  await synced(first);

  await second.goto('/map');
  await isolateAt(second, at(50, 170));
  await button(second, 'Start isolation').click();
  await expect(row(second, 'V-SHARED')).toHaveText(
    /Closed.*Also listed for Burst on L-MAIN/,
  );
  await pressAndConfirm(second, 'Close · V-NORTH');
  await synced(second);

  await signOut(first);
  await signIn(first, accounts.colleague.email);
  await synced(first);
  await goOffline(first);
  await first.goto('/jobs');
  await jobRows(first).filter({ hasText: 'L-MAIN' }).click();
  await pressAndConfirm(first, 'Join the crew');
  await button(first, 'Reopen').click();
  await expect(sheet(first)).toContainText(/Ask them first:Day Inspector/);
  await button(sheet(first), 'Confirm').click();
  await expect(heading(first, '0 of 1 put back')).toBeVisible();
  await expect(row(first, 'V-SHARED')).toContainText(
    'Held for Burst on L-BRANCH',
  );
  await expect(button(first, 'Open · V-SHARED')).toBeHidden();
  await pressAndConfirm(first, 'Open · V-WEST');
  await pressAndConfirm(first, 'Finish');
  await goOnline(first);
  await synced(first);

  await expect(row(second, 'V-SHARED')).not.toContainText('Also listed');
  await pressAndConfirm(second, 'Reopen');
  await expect(heading(second, '0 of 2 put back')).toBeVisible();
  await pressAndConfirm(second, 'Open · V-SHARED');
  await pressAndConfirm(second, 'Open · V-NORTH');
  await pressAndConfirm(second, 'Finish');
  await second.goto('/jobs');
  await expect(heading(second, 'No jobs under way')).toBeVisible();
  await tab(second, 'Finished').click();
  await jobRows(second).filter({ hasText: 'L-MAIN' }).click();
  await expect(second.getByTestId('job-outage')).toHaveText(
    /Water off.*0 h \d min.*Water back/,
  );
  await expect(second.getByTestId('job-event')).toContainText([
    'V-SHARED closedDay Inspector',
    'V-WEST openedShift Supervisor',
    'V-SHARED passed to another jobNight Inspector',
    'V-WEST openedNight Inspector',
  ]);
});

test('with no signal, a section grows past one seized valve, and exactly what was shut is put back', async ({
  openDevice,
  server,
}) => {
  test.slow();
  const valves = await layMain(server, {
    'V-WEST': at(-60, 0),
    'V-EAST': at(90, 0),
    'V-NORTH': { ...at(50, 120), status: 'closed' },
    'V-FAR': at(200, 0),
    'W-1': { ...at(150, 0), type: 'well', status: 'running' },
  });
  const { lat: latitude, lng: longitude } = at(-200, -100);
  const page = await openDevice('supervisor', {
    ...SMALL_PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude, longitude },
  });
  await synced(page);
  await goOffline(page);

  await isolateAt(page, at(0, 0));
  await button(page, 'Start isolation').dblclick();
  await expect(heading(page, '1 of 3 closed')).toBeVisible();
  await expect(row(page, 'V-NORTH')).not.toBeInViewport();
  await tapMap(page, valves['V-NORTH']);
  await expect(row(page, 'V-NORTH')).toBeInViewport({ ratio: 1 });
  await button(page, 'My location').click();
  await expect.poll(() => drawnIn(page, 'position')).toHaveLength(1);
  await pressAndConfirm(page, 'It stays shut · V-NORTH');
  await button(page, 'Hide the map').click();

  await button(page, 'Can’t close this one · V-EAST').click();
  await sheet(page).getByRole('radio', { name: 'Seized' }).click();
  await button(sheet(page), 'Save').dblclick();
  await expect(isolationRows(page)).toHaveText([
    /V-WEST.*Open.*60 m/,
    /V-NORTH.*It stays shut/,
    /W-1.*Running/,
    /V-FAR/,
    /V-EAST.*It can be closed after all/,
  ]);
  await expect(
    text(page, /goes past V-EAST. Last check: Seized/),
  ).toBeVisible();
  await pressAndConfirm(page, 'Close · V-FAR');
  await pressAndConfirm(page, 'Stop · W-1');

  await page.goto('/');
  await button(page, 'Burst on L-MAIN').click();
  await expect(heading(page, '3 of 4 closed')).toBeVisible();
  await pressAndConfirm(page, 'Reopen');
  await expect(heading(page, '0 of 2 put back')).toBeVisible();
  await pressAndConfirm(page, 'Open · V-FAR');
  await button(page, 'Finish').click();
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page)).toContainText(/on no list:W-1.*Required/);
  await sheet(page).getByRole('textbox').fill('The pump will not prime');
  await button(sheet(page), 'Confirm').click();
  await expect(text(page, 'W-1 left as it stood')).toBeVisible();

  await goOnline(page);
  await synced(page);
  const { jobs, checks } = await server.call('manager', '/sync');
  expect(jobs).toMatchObject([{ state: 'finished' }]);
  expect(checks).toMatchObject([{ assetId: valves['V-EAST'].id }]);
});

test('a planned shutdown says who loses water, and its list grows only when the crew says so', async ({
  openDevice,
  server,
}) => {
  test.slow();
  await layMain(server, {
    'W-SOURCE': { ...at(-300, 0), type: 'well', status: 'running' },
    'V-WEST': at(-60, 0),
    'V-SOUTH': { ...at(90, 0), zoneId: 'south' },
    'V-ASIDE': at(50, 120),
    'V-STRAY': at(52, 60),
  });
  const page = await openDevice('supervisor', {
    viewport: { width: 1280, height: 1100 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await synced(page);
  await isolateAt(page, at(0, 0));
  await expect(shown(page.getByTestId('who-loses-water'))).toContainText(
    /Beyond it.*2 lines · 490 m · North/,
  );
  await expect.poll(() => drawnIn(page, 'overlay-dry')).not.toEqual([]);
  await expect(page.getByTestId('isolation-doubt')).toHaveText([
    /V-STRAY is near the section/,
  ]);
  expect((await server.call('manager', '/sync')).jobs).toEqual([]);

  await button(page, 'Plan for later').click();
  await sheet(page).getByRole('radio').nth(1).click();
  await page.getByRole('textbox', { name: 'Start time' }).fill('930');
  await page.getByRole('textbox', { name: 'Expected hours' }).fill('4');
  await page.getByRole('textbox', { name: 'Note' }).fill('A new tee');
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Summary to share')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await button(page, 'Summary to share').click();
  await button(sheet(page), 'Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Shutdown on L-MAIN\n.*09:30\n.*13:30\nZones: North[^]*without water: 2 lines · 490 m · L-BRANCH, L-MAIN\nNote: A new tee$/,
  );
  await button(sheet(page), 'Dismiss').click();

  await pressAndConfirm(page, 'Start now');
  await expect(row(page, 'V-SOUTH')).toHaveText(
    /Outside your zones.*Who can:Network Manager/,
  );
  await server.addAsset('V-NEW', { ...at(70, 0), status: 'open' });
  await expect(text(page, 'The map now calls for more')).toBeVisible();
  await expect(row(page, 'V-NEW')).toBeHidden();
  await pressAndConfirm(page, 'Update the list');
  await expect(heading(page, 'No longer needed')).toBeVisible();
  await expect(isolationRows(page)).toHaveText([
    /V-WEST/,
    /V-NEW/,
    /V-ASIDE/,
    /V-SOUTH/,
  ]);
});
