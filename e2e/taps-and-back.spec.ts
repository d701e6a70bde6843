import { button, sheet, statusCard } from './support/assets';
import { CENTRE, expect, goOnline, test } from './support/fixtures';
import { banner, closeOffline, heading, synced, tab } from './support/frame';
import { drawnLine, moveMap, tapAsset, tapMap } from './support/map';

const SMALL_PHONE = { viewport: { width: 375, height: 667 } };

/** Clicks with the given time stamp, so that a busy machine cannot stretch a double tap. */
async function clickAt(page, { x, y }, time) {
  const input = await page.context().newCDPSession(page);
  for (const type of ['mousePressed', 'mouseReleased']) {
    await input.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      button: 'left',
      clickCount: 1,
      timestamp: time / 1000,
    });
  }
}

function middleOfOverlap(one, other) {
  const middle = (start, size) =>
    (Math.max(one[start], other[start]) +
      Math.min(one[start] + one[size], other[start] + other[size])) /
    2;
  const point = { x: middle('x', 'width'), y: middle('y', 'height') };
  expect(point.y).toBeGreaterThan(Math.max(one.y, other.y));
  return point;
}

test('the second half of a double tap on Sign out confirms nothing, but a tap or key elsewhere counts at once', async ({
  openDevice,
  server,
}) => {
  const valves = [];
  for (const code of ['V-1', 'V-2', 'V-3']) {
    valves.push(await server.addAsset(code));
  }
  const page = await openDevice('inspector', SMALL_PHONE);
  await closeOffline(page, valves);
  await button(page, 'Back').click();
  await tab(page, 'Profile').press('Enter');
  const signOut = button(page.getByRole('main'), 'Sign out');
  const confirm = button(sheet(page), 'Sign out');
  await signOut.press('Enter');
  await expect(sheet(page)).toContainText('Close V-3');
  const confirmBox = await confirm.boundingBox();
  const cancelBox = await button(sheet(page), 'Cancel').boundingBox();
  await button(sheet(page), 'Cancel').press('Enter');
  await expect(sheet(page)).toBeHidden();
  const signOutBox = await signOut.boundingBox();
  const point = middleOfOverlap(signOutBox, confirmBox);

  const start = Date.now();
  await clickAt(page, point, start);
  await expect(sheet(page)).toContainText('Close V-3');
  await clickAt(page, { x: point.x + 6, y: point.y }, start + 200);
  await expect(confirm).toBeVisible();
  await clickAt(page, { x: cancelBox.x + 20, y: point.y }, start + 300);
  await expect(sheet(page)).toBeHidden();
  await expect(banner(page)).toContainText('3 queued');

  // Playwright waits until the same place takes a click again.
  await signOut.click({
    position: { x: point.x - signOutBox.x, y: point.y - signOutBox.y },
  });
  await confirm.click({
    position: { x: point.x - confirmBox.x, y: point.y - confirmBox.y },
  });
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a notice that arrives by itself holds what it put in another control’s place, and nothing else', async ({
  openDevice,
  server,
}) => {
  const valve = await server.addAsset('V-1');
  const page = await openDevice('inspector', SMALL_PHONE);
  await closeOffline(page, [valve]);
  await server.operate('colleague', valve, 'open');
  await page.goto('/profile');
  await expect(heading(page, 'Profile')).toBeVisible();
  const heldOnArrival = page.evaluate(
    () =>
      new Promise(resolve =>
        new MutationObserver(() => {
          if (document.querySelector('[data-testid=rejection-notice]')) {
            resolve(
              [...document.querySelectorAll('button, [role=tab]')]
                .filter(
                  control => getComputedStyle(control).pointerEvents === 'none',
                )
                .map(control => control.textContent)
                .join(),
            );
          }
        }).observe(document.body, { childList: true, subtree: true }),
      ),
  );
  await goOnline(page);
  expect(await heldOnArrival).toContain('Sync Queue');
  expect(await heldOnArrival).not.toContain('Reports');
  await page.getByRole('button', { name: /^Sync Queue/ }).click();
  await expect(heading(page, 'Sync Queue')).toBeVisible();
});

test('the browser’s Back closes the sheet or dialog on top, and otherwise goes back one screen', async ({
  openDevice,
  server,
}) => {
  const onLine = { lat: CENTRE.lat + 0.001, lng: CENTRE.lng };
  const valve = await server.addAsset('V-1', { status: 'open' });
  await server.addLine(
    'L-1',
    [-0.002, 0.002].map(step => ({ ...onLine, lng: onLine.lng + step })),
  );
  const page = await openDevice('inspector');
  await synced(page);
  await moveMap(page, onLine);
  await expect.poll(() => drawnLine(page, 'L-1')).toBeDefined();
  await tapMap(page, onLine);
  await expect(sheet(page)).toContainText('L-1');
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await expect(page).toHaveURL('/map');

  await tapAsset(page, valve);
  await button(page, 'Close').click();
  await sheet(page).getByRole('textbox').fill('Half a note');
  await page.goBack();
  await button(sheet(page), 'Keep editing').click();
  await expect(sheet(page).getByRole('textbox')).toHaveValue('Half a note');
  await page.goBack();
  await button(sheet(page), 'Leave').click();
  await expect(sheet(page)).toBeHidden();

  await button(page, 'New report').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Leak');
  await page.goBack();
  await expect(sheet(page)).toContainText('Leave without saving?');
  await expect(page).toHaveURL(/new-report/);
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Back').click();
  await button(sheet(page), 'Leave').click();
  await expect(page).toHaveURL(`/assets/${valve.id}`);

  // A sheet that was closed by its own button costs no extra Back.
  await button(page, 'Close').click();
  await button(sheet(page), 'Cancel').click();
  await page.goBack();
  await expect(statusCard(page)).toBeHidden();
  await expect(page).toHaveURL(/\/map/);
});
