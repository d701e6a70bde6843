import { button, operate, reportRows, sheet, toast } from './support/assets';
import { CENTRE, expect, goOffline, goOnline, test } from './support/fixtures';
import { banner, heading, queueRows, synced } from './support/frame';
import { drawnIn, drawnLine, moveMap, tapMap } from './support/map';

const along = metres => ({ ...CENTRE, lng: CENTRE.lng + metres / 94_500 });
const titleField = page => page.getByRole('textbox', { name: 'Title' });
const bell = page => page.getByTestId('alert-bell');

/** As a camera saves it: large, on its side with a tag that says so, and naming its maker. Its top is red. */
async function cameraJpeg(page) {
  const uri = await page.evaluate(() => {
    const size = { width: 4000, height: 3000 };
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d');
    context.fillStyle = 'red';
    context.fillRect(0, 0, 2000, 3000);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(uri.split(',')[1], 'base64');
  const exif = [
    'ffe1002e457869660000',
    '4d4d002a000000080002',
    '010f00020000000443616d00',
    '011200030000000100060000',
    '00000000',
  ];
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exif.join(''), 'hex'),
    jpeg.subarray(2),
  ]);
  return { name: 'leak.jpg', mimeType: 'image/jpeg', buffer };
}

async function choose(page, label, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

function pictureIn(scope) {
  return scope.locator('img').evaluate(async image => {
    await image.decode();
    const context = new OffscreenCanvas(1, 2).getContext('2d');
    context.drawImage(image, 0, 0, 1, 2);
    const { data } = context.getImageData(0, 0, 1, 2);
    return {
      size: [image.naturalWidth, image.naturalHeight],
      isUpright: data[0] > 200 && data[4] < 50,
      hasMetadata: atob(image.src.split(',')[1]).includes('Exif'),
    };
  });
}

test('a leak filed offline with a photo outlives a restart, and alerts a supervisor who sees it', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', along(0));
  await server.addLine('L-1', [along(0), along(200)]);
  await server.addReport('colleague', valve, { priority: 'urgent' });
  const supervisor = await openDevice('supervisor');
  const crew = await openDevice('inspector');
  await synced(crew);
  await synced(supervisor);
  await expect(bell(supervisor)).toHaveAccessibleName('Alerts');

  await goOffline(crew);
  await moveMap(crew, along(45), 18);
  await expect.poll(() => drawnLine(crew, 'L-1')).toBeDefined();
  await tapMap(crew, along(45));
  await button(crew, 'Report here').click();
  await expect(reportRows(crew)).toHaveText([/Leaking gland.*V-1/]);
  await crew.getByRole('radio', { name: 'Urgent' }).click();
  await expect(crew.getByText('This will lock')).toBeHidden();
  await titleField(crew).fill('Burst main');
  const photo = await cameraJpeg(crew);
  await choose(crew, 'Take photo', { ...photo, buffer: Buffer.from('text') });
  await expect(crew.getByTestId('form-error')).toContainText(
    'could not be read',
  );
  await choose(crew, 'Take photo', photo);
  await expect(button(crew, 'Photo 1 of 1')).toBeVisible();
  await button(crew, 'File report').click();
  await expect(toast(crew, 'Report filed')).toBeVisible();

  await crew.reload();
  await moveMap(crew, along(45), 18);
  await expect.poll(() => drawnIn(crew, 'pin')).toHaveLength(1);
  // A pin stands above its place.
  await tapMap(crew, { ...along(45), lat: CENTRE.lat + 0.00004 });
  await expect(button(crew, 'Photo 1 of 1')).toBeVisible();
  await goOnline(crew);

  await expect(bell(supervisor)).toHaveAccessibleName('1 unread alert');
  await bell(supervisor).click();
  await button(supervisor, /Urgent: .?Burst main/).click();
  await expect(bell(supervisor)).toHaveAccessibleName('Alerts');
  await button(supervisor, 'Photo 1 of 1').click();
  expect(await pictureIn(sheet(supervisor))).toEqual({
    size: [960, 1280],
    isUpright: true,
    hasMetadata: false,
  });
  await button(sheet(supervisor), 'Dismiss').click();

  await operate(supervisor, 'Resolve');
  await expect(button(crew, 'Isolate here')).toBeHidden();
  await button(crew, /L-1/).click();
  await moveMap(crew, along(45), 18);
  expect(await drawnIn(crew, 'pin')).toEqual([]);
});

test('a rejected report and update are corrected with their text and photos', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1');
  const earlier = await server.addReport('colleague', valve);
  const moveTo = zone =>
    server.cli('user', 'set', 'inspector@example.org', '--zones', zone);
  const page = await openDevice('inspector');
  const photo = await cameraJpeg(page);
  await synced(page);
  await goOffline(page);

  await page.goto(`/reports/${earlier.id}`);
  await button(page, 'Add update').click();
  await sheet(page).getByRole('textbox').fill('Worse today');
  await choose(page, 'Take photo', photo);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, /V-1/).click();
  await button(page, 'New report').click();
  await titleField(page).fill('Lid cracked');
  await choose(page, 'Choose photo', Array(6).fill(photo));
  await expect(page.getByTestId('form-error')).toContainText('the limit is 5');
  await button(page, 'Remove photo 5').click();
  await button(page, 'File report').click();
  await expect(toast(page, 'Report filed')).toBeVisible();

  await moveTo('south');
  await goOnline(page);
  await banner(page).click();
  await button(
    queueRows(page).filter({ hasText: 'Lid cracked' }),
    /^Edit and resend/,
  ).click();
  await expect(page.getByTestId('form-error')).toContainText(
    'Outside your zones',
  );
  await moveTo('north');
  await expect(page.getByTestId('form-error')).toBeHidden();
  await expect(titleField(page)).toHaveValue('Lid cracked');
  await button(page, 'File report').click();
  await expect(queueRows(page)).toHaveCount(1);
  await button(queueRows(page), /^Edit and resend/).click();
  await expect(sheet(page).getByRole('textbox')).toHaveValue('Worse today');
  await button(page, 'Save').click();

  await synced(page);
  const { reports, reportUpdates } = await server.call('manager', '/sync');
  expect(
    reports.find(one => one.title === 'Lid cracked').photoIds,
  ).toHaveLength(4);
  expect(reportUpdates).toMatchObject([
    { text: 'Worse today', photoIds: [expect.any(String)] },
  ]);
  await expect
    .poll(() => server.call('inspector', '/photos'))
    .toEqual({ ids: [] });
});

test('a leak and its isolation lead to each other, and the crew is told of a held valve opened', async ({
  server,
  openDevice,
}) => {
  const valve = await server.addAsset('V-1', { ...along(0), status: 'open' });
  await server.addLine('L-0', [along(-100), along(0)]);
  const line = await server.addLine('L-1', [along(0), along(200)]);
  const leak = await server.addReport(
    'colleague',
    {},
    { lineId: line.id, ...along(45) },
  );
  const page = await openDevice('inspector');
  await synced(page);
  await page.goto(`/reports/${leak.id}`);
  await button(page, 'Isolate here').click();
  await button(page, 'Start isolation').click();
  await button(page, /^Open its report/).click();
  await expect(page).toHaveURL(`/reports/${leak.id}`);
  await expect(button(page, /Burst on .?L-1/)).toBeVisible();

  await synced(page);
  const { assets } = await server.operate('colleague', valve, 'close');
  await server.operate('colleague', assets[0], 'open');
  const notice = page.getByTestId('alert-notice');
  await expect(notice).toContainText(/V-1.* was opened.*Night Inspector/);
  await button(notice, 'View job').click();
  await expect(notice).toBeHidden();

  await server.addReport(
    'colleague',
    {},
    { lineId: line.id, ...along(60), title: 'Second crack' },
  );
  await button(page, /^Open its report.*Second crack/).click();
  await expect(heading(page, 'Second crack')).toBeVisible();
  await expect(button(page, /Burst on .?L-1/)).toBeVisible();
});
