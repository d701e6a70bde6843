import { randomBytes } from 'node:crypto';
import { limits } from '@waterops/domain';
import {
  CACHE_BYTES,
  photoQueries,
} from '../../../src/services/photos/queries';
import { unsentPhotoIds } from '../../../src/services/photos/records';
import { submitWithPhotos } from '../../../src/services/photos/submit';
import { keepPhoto } from '../../../src/services/photos/thunks';
import { signOut } from '../../../src/services/session';
import { localApi } from '../../../src/services/state';
import { discardItem } from '../../../src/services/sync';
import { ageServer } from '../support/releases';
import { LINE, OPEN_VALVE, SOUTH_VALVE } from '../support/town';
import { DAY, HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const leak = {
  lineId: LINE,
  lat: 31.95,
  lng: 35.91,
  title: 'Leak',
  priority: 'high',
};
const jpegOf = (size = 3_000) =>
  `/9j/${randomBytes(size - 3).toString('base64')}`;

async function fileWith(device, ...jpegs) {
  const photoIds = [];
  for (const jpeg of jpegs) {
    photoIds.push((await device.run(keepPhoto(jpeg))).id);
  }
  await device.run(
    submitWithPhotos({ kind: 'report', payload: { ...leak, photoIds } }),
  );
  return photoIds;
}

async function onServer(id) {
  const rows = await world.server.rows('photos');
  return rows.find(row => row.id === id)?.jpeg?.toString('base64');
}

const unsent = device => unsentPhotoIds(device.disk, 'inspector');
const held = async ({ disk }) =>
  (await disk.query('SELECT id FROM photoData ORDER BY rowid')).map(
    row => row.id,
  );
const uploads = ({ link }) =>
  link.requests.filter(({ method }) => method === 'PUT');

async function look(device, id) {
  const { data, error } = await device.run(
    photoQueries.endpoints.photoUri.initiate(id, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
  return error ?? data.split(',')[1];
}

/** Bodies leave one after another at 64 kbit/s, until their call is aborted. */
function narrowUplink(link) {
  const { adapter } = link;
  let line = Promise.resolve();
  link.adapter = async config => {
    const bytes = config.data?.byteLength ?? config.data?.length ?? 0;
    await (line = line.then(
      () =>
        new Promise(free => {
          setTimeout(free, bytes / 8);
          config.signal?.addEventListener('abort', free);
        }),
    ));
    return config.signal?.aborted
      ? Promise.reject(new Error())
      : adapter(config);
  };
}

test('a 1 MB photo on a slow link delays no command, and still arrives', async () => {
  const crew = world.addDevice();
  narrowUplink(crew.link);
  await crew.start();
  await crew.signIn('inspector');
  await world.time.pass(SECOND);
  const jpeg = jpegOf(limits.photoBytes);
  const [id] = await fileWith(crew, jpeg);
  await world.time.pass(10 * SECOND);
  expect(await world.server.records('reports')).toHaveLength(1);

  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(200);
  expect(await crew.asset(OPEN_VALVE)).toMatchObject({
    status: 'closed',
    unsent: null,
  });
  expect(await unsent(crew)).toEqual([id]);

  await world.time.pass(3 * MINUTE);
  expect((await onServer(id)) === jpeg).toBe(true);
  expect(await unsent(crew)).toEqual([]);
});

test('killing the app at any step of sending loses no photo', async () => {
  const crew = await world.signedIn('inspector');
  let died = true;
  for (let steps = 1; died; steps += 2) {
    const jpeg = jpegOf();
    const [id] = await fileWith(crew, jpeg);
    crew.stepsToLive = steps;
    await world.time.pass(SECOND);
    died = !crew.app.alive;
    await crew.restart();
    await world.time.pass(SECOND);
    expect(await onServer(id)).toBe(jpeg);
  }
  expect(await unsent(crew)).toEqual([]);
  expect(crew.errors).toEqual([]);
});

test('a photo that fails holds back no other, and one whose answer was lost goes once', async () => {
  const crew = await world.signedIn('inspector');
  const [first, second] = await fileWith(crew, jpegOf(), jpegOf());
  crew.link.spoil(`/photos/${first}`, { status: 502, data: 'Bad gateway' });
  crew.link.spoil(`/photos/${second}`, 'replyLost');
  await world.time.pass(HOUR);
  expect(await unsent(crew)).toEqual([first]);
  expect(crew.link.calls(`/photos/${second}`)).toHaveLength(1);
  expect(uploads(crew).length).toBeLessThan(15);

  crew.link.mend();
  await world.time.pass(11 * MINUTE);
  expect(await onServer(first)).toBeDefined();
});

test.each([
  ['the report', false],
  ['only the photo', true],
])(
  'after a restore that lost %s, just the lost photo is sent again',
  async (_, keepsReport) => {
    const crew = await world.signedIn('inspector');
    const [safe] = await fileWith(crew, jpegOf());
    await world.time.pass(SECOND);
    world.server.backUp();
    const jpeg = jpegOf();
    crew.link.spoil('/photos', { status: 502 }, 1);
    const [lost] = await fileWith(crew, jpeg);
    await world.time.pass(SECOND);
    if (keepsReport) {
      world.server.backUp();
    }
    await world.time.pass(MINUTE);
    expect(await unsent(crew)).toEqual([]);

    await world.time.wait(world.server.restore({ announced: true }));
    expect(await onServer(lost)).toBeUndefined();
    await world.time.pass(MINUTE);
    await crew.signIn('inspector');
    await world.time.pass(MINUTE);
    expect(await onServer(lost)).toBe(jpeg);
    expect(crew.link.calls(`/photos/${safe}`)).toHaveLength(1);
  },
);

test('with an older server the report goes at once, and its photo after the upgrade', async () => {
  let isOld = true;
  const crew = world.addDevice();
  ageServer(crew.link, () => isOld);
  await crew.start();
  await crew.signIn('inspector');
  await world.time.pass(SECOND);
  const { id } = await crew.run(keepPhoto(jpegOf()));
  const payload = {
    assetId: OPEN_VALVE,
    title: 'Leak',
    priority: 'low',
    photoIds: [id],
  };
  await crew.run(submitWithPhotos({ kind: 'report', payload }));
  await world.time.pass(MINUTE);
  expect(await world.server.records('reports')).toMatchObject([
    { title: 'Leak' },
  ]);
  expect(await unsent(crew)).toEqual([id]);

  isOld = false;
  await world.time.pass(2 * MINUTE);
  expect(await world.server.records('reportUpdates')).toMatchObject([
    { photoIds: [id] },
  ]);
  expect(await onServer(id)).toBeDefined();
});

test('a rejected report’s photos go with its correction, or stop counting when it is discarded', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const [resent] = await fileWith(crew, jpegOf());
  const [dropped] = await fileWith(crew, jpegOf());
  await world.server.changeUser('inspector', { zoneIds: ['south'] });
  crew.setAttached(true);
  await world.time.pass(MINUTE);
  expect(await unsent(crew)).toEqual([resent, dropped]);

  await world.server.changeUser('inspector', { zoneIds: ['north'] });
  await world.time.pass(MINUTE);
  const [{ item }, other] = await crew.entries();
  await crew.run(submitWithPhotos({ ...item, replaces: item.id }));
  await crew.run(discardItem(other.id));
  await world.time.pass(SECOND);
  expect(uploads(crew)).toMatchObject([{ path: `/photos/${resent}` }]);
  expect([await unsent(crew), await crew.entries()]).toEqual([[], []]);
});

test('an update that was rejected with its report follows the corrected one', async () => {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const { id } = await crew.submit('report', leak);
  await crew.submit('reportUpdate', { reportId: id, text: 'Worse' });
  await world.server.changeUser('inspector', { zoneIds: ['south'] });
  crew.setAttached(true);
  await world.time.pass(MINUTE);
  const payload = { assetId: SOUTH_VALVE, title: 'Leak', priority: 'low' };
  const corrected = await crew.run(
    submitWithPhotos({ kind: 'report', payload, replaces: id }),
  );
  const [{ item }] = await crew.entries();
  expect(item.payload).toMatchObject({ reportId: corrected.id, text: 'Worse' });
});

test('what cannot be kept is refused with its cause', async () => {
  const crew = await world.signedIn('inspector');
  const refusal = async base64 => (await crew.run(keepPhoto(base64))).problem;
  expect(await refusal('iVBORw0KGgo=')).toBe('unreadable');
  expect(await refusal(jpegOf(limits.photoBytes + 1))).toBe('tooLarge');
  crew.diskFails = sql => sql.includes('photoData');
  expect(await refusal(jpegOf())).toBe('storage');
  expect(await crew.disk.query('SELECT id FROM photos')).toEqual([]);
});

test('sent photos are kept for 35 days, and unsent ones until their author signs out', async () => {
  const crew = await world.signedIn('inspector');
  const [sent] = await fileWith(crew, jpegOf());
  await world.time.pass(SECOND);
  crew.link.spoil('/photos', { status: 502 });
  const [waiting] = await fileWith(crew, jpegOf());
  for (const kept of [[sent, waiting], [waiting]]) {
    world.sleep(20 * DAY);
    await crew.restart();
    await crew.signIn('inspector');
    await world.time.pass(SECOND);
    expect(await held(crew)).toEqual(kept);
  }
  await crew.run(signOut());
  expect(await held(crew)).toEqual([]);
});

test('a colleague fetches a photo on looking at it, into a cache that is bounded', async () => {
  const crew = await world.signedIn('inspector');
  const office = await world.signedIn('supervisor');
  const jpegs = [jpegOf(), jpegOf()];
  const [first, second] = await fileWith(crew, ...jpegs);
  expect(await look(office, first)).toBe('not_found');
  expect(office.connection.online).toBe(true);
  await world.time.pass(SECOND);
  expect(await held(office)).toEqual([]);

  office.link.state = 'portal';
  expect(await look(office, first)).toBe('unreachable');
  office.link.mend();
  // Its access token has expired by now.
  world.sleep(HOUR);
  expect(await look(office, first)).toBe(jpegs[0]);
  office.setAttached(false);
  expect(await look(office, first)).toBe(jpegs[0]);

  office.setAttached(true);
  await office.disk.execute([
    { sql: `UPDATE photos SET size = ${CACHE_BYTES}` },
  ]);
  expect(await look(office, second)).toBe(jpegs[1]);
  expect(await held(office)).toEqual([second]);
});

test('a photo that hangs on a weak signal keeps no change off the screen', async () => {
  const crew = await world.signedIn('inspector');
  const supervisor = await world.signedIn('supervisor');
  const [id] = await fileWith(crew, jpegOf());
  const { asset } = localApi.endpoints;
  await supervisor.run(asset.initiate(OPEN_VALVE));
  supervisor.link.spoil(`/photos/${id}`, 'swallowed');
  supervisor.app.engine.store.dispatch(
    photoQueries.endpoints.photoUri.initiate(id),
  );

  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  expect(supervisor.link.calls(`/photos/${id}`)).toHaveLength(1);
  expect(asset.select(OPEN_VALVE)(supervisor.state).data.status).toBe('closed');
});
