import {
  alertQueries,
  markAlertsSeen,
} from '../../../src/services/alerts/queries';
import { signOut } from '../../../src/services/session';
import { forgetNewerFields } from '../support/releases';
import { LINE, OPEN_VALVE, SOUTH_VALVE } from '../support/town';
import { HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const onLine = { lineId: LINE, lat: 31.95, lng: 35.91 };

async function does(device, kind, payload) {
  const submission = await device.submit(kind, payload);
  expect(submission).toMatchObject({ ok: true });
  await world.time.pass(SECOND);
  return submission.id;
}

const file = (device, title, priority = 'urgent', about = onLine) =>
  does(device, 'report', { title, priority, ...about });
const update = (device, reportId, fields) =>
  does(device, 'reportUpdate', { reportId, ...fields });
const assign = (device, reportId, assigneeId) =>
  update(device, reportId, { statusChange: 'assigned', assigneeId });

async function isolate(device) {
  const marks = [{ assetId: OPEN_VALVE, mark: 'listed' }];
  const id = await does(device, 'job', { type: 'isolation', ...onLine, marks });
  await does(device, 'command', { assetId: OPEN_VALVE, action: 'close' });
  return id;
}

async function listed(device) {
  const options = { subscribe: false, forceRefetch: true };
  const query = alertQueries.endpoints.alerts.initiate(undefined, options);
  return (await device.run(query)).data;
}

/** Oldest first. */
const unread = async device =>
  (await listed(device))
    .filter(({ state }) => state === 'new')
    .map(({ kind, label }) => `${kind}: ${label}`)
    .reverse();

test('an urgent report alerts those who can act on it in its zone, and again on reopening', async () => {
  await world.server.changeUser('supervisor', { zoneIds: ['north'] });
  const crew = await world.signedIn('nightInspector');
  const inspector = await world.signedIn('inspector');
  const supervisor = await world.signedIn('supervisor');
  const manager = await world.signedIn('manager');
  const burst = await file(crew, 'Burst');
  await file(crew, 'Drip', 'high');
  await file(crew, 'Far', 'urgent', { assetId: SOUTH_VALVE });
  await update(manager, burst, { statusChange: 'resolved' });
  await update(manager, burst, { statusChange: 'in_progress' });

  expect(await unread(supervisor)).toEqual(['urgent: Burst', 'urgent: Burst']);
  expect(await unread(manager)).toEqual(['urgent: Burst', 'urgent: Far']);
  expect(await unread(crew)).toEqual(['news: Burst', 'news: Burst']);
  expect(await unread(inspector)).toEqual([]);
});

test('an assignee hears of the assignment, of others’ updates, and of being relieved', async () => {
  const crew = await world.signedIn('inspector');
  const supervisor = await world.signedIn('supervisor');
  const id = await file(supervisor, 'Gland', 'low', { assetId: OPEN_VALVE });
  await assign(supervisor, id, 'inspector');
  await update(crew, id, { text: 'On our way' });
  await update(supervisor, id, { text: 'Bring a key' });
  await assign(supervisor, id, 'nightInspector');
  await update(supervisor, id, { text: 'Tonight, please' });
  expect(await unread(crew)).toEqual([
    'assigned: Gland',
    'news: Gland',
    'news: Gland',
  ]);

  await crew.run(
    markAlertsSeen((await listed(crew)).slice(0, 2).map(one => one.id)),
  );
  await crew.restart();
  await world.time.pass(MINUTE);
  expect(await unread(crew)).toEqual(['assigned: Gland']);
});

test('news counts from its arrival: written offline before a first sync, or spread over pages', async () => {
  const crew = await world.signedIn('inspector');
  const manager = await world.signedIn('manager');
  crew.setAttached(false);
  await file(crew, 'Old');
  world.sleep(HOUR);
  const supervisor = await world.signedIn('supervisor');
  supervisor.setAttached(false);
  crew.setAttached(true);
  await assign(manager, await file(manager, 'Paged', 'low'), 'supervisor');

  supervisor.link.pageRows = 1;
  supervisor.setAttached(true);
  await world.time.pass(MINUTE);
  expect(await unread(supervisor)).toEqual(['urgent: Old', 'assigned: Paged']);
});

test('a first sync, a refill and another user’s first sign-in raise none, and a reset only what is new', async () => {
  const manager = await world.signedIn('manager');
  await assign(manager, await file(manager, 'Burst'), 'supervisor');
  const phone = await world.signedIn('supervisor');
  expect(await listed(phone)).toEqual([]);

  phone.kill();
  await forgetNewerFields(phone);
  await phone.start();
  await world.time.pass(MINUTE);
  expect(await listed(phone)).toEqual([]);

  world.server.backUp();
  await does(phone, 'command', { assetId: OPEN_VALVE, action: 'close' });
  phone.setAttached(false);
  await world.time.wait(world.server.restore({ announced: false }));
  await world.time.pass(MINUTE);
  await file(manager, 'Meanwhile');
  phone.setAttached(true);
  await world.time.pass(MINUTE);
  expect(await phone.stored('reports')).toHaveLength(2);
  await file(manager, 'Later');
  expect(await unread(phone)).toEqual(['urgent: Meanwhile', 'urgent: Later']);

  await phone.run(signOut());
  await phone.signIn('deputy');
  await world.time.pass(SECOND);
  expect(await listed(phone)).toEqual([]);
});

test('what was written offline before the last sync is news when a reset brings it', async () => {
  const crew = await world.signedIn('inspector');
  const known = await file(crew, 'Known');
  await assign(await world.signedIn('manager'), known, 'supervisor');
  const phone = await world.signedIn('supervisor');
  crew.setAttached(false);
  await file(crew, 'Offline');
  await update(crew, known, { text: 'Worse' });
  await world.time.pass(2 * MINUTE);

  world.server.backUp();
  await does(phone, 'command', { assetId: OPEN_VALVE, action: 'close' });
  phone.setAttached(false);
  await world.time.wait(world.server.restore({ announced: false }));
  crew.setAttached(true);
  await world.time.pass(MINUTE);
  phone.link.pageRows = 2;
  phone.setAttached(true);
  await world.time.pass(MINUTE);
  expect(await unread(phone)).toEqual(['urgent: Offline', 'news: Known']);
});

test('a job’s crew hears once when its held valve is opened, though not on a first sync', async () => {
  const crew = await world.signedIn('inspector');
  const other = await world.signedIn('nightInspector');
  const jobId = await isolate(crew);
  await does(other, 'command', { assetId: OPEN_VALVE, action: 'open' });
  const alerts = [
    { kind: 'hold', label: 'V-1', aboutId: jobId, actorId: 'nightInspector' },
  ];
  expect(await listed(crew)).toMatchObject(alerts);

  const spare = await world.signedIn('inspector');
  await world.time.pass(2 * MINUTE);
  expect(await listed(crew)).toMatchObject(alerts);
  expect([await listed(other), await listed(spare)]).toEqual([[], []]);
});

test('a held valve that was opened around a restore still alerts the crew', async () => {
  const crew = await world.signedIn('inspector');
  const other = await world.signedIn('nightInspector');
  await isolate(crew);
  world.server.backUp();
  await file(crew, 'Lost', 'low');
  crew.setAttached(false);
  await world.time.wait(world.server.restore({ announced: false }));
  await world.time.pass(2 * MINUTE);
  await does(other, 'command', { assetId: OPEN_VALVE, action: 'open' });
  crew.setAttached(true);
  await world.time.pass(MINUTE);
  expect(await unread(crew)).toEqual(['hold: V-1']);
});

test.each([
  ['reopening', []],
  ['cancelled', [{ assetId: OPEN_VALVE, mark: 'left' }]],
])(
  'a crew hears once when someone else ends its hold: %s',
  async (stage, marks) => {
    const crew = await world.signedIn('inspector');
    const desk = await world.signedIn('supervisor');
    const relief = await world.signedIn('nightInspector');
    const jobId = await isolate(crew);
    await does(desk, 'jobUpdate', { jobId, stage, marks, note: 'Why' });
    const alerts = [
      { kind: 'released', label: 'L-1', aboutId: jobId, actorId: 'supervisor' },
    ];
    expect(await listed(crew)).toMatchObject(alerts);

    await does(relief, 'command', { assetId: OPEN_VALVE, action: 'open' });
    await does(relief, 'jobUpdate', { jobId, stage: 'finished' });
    await world.time.pass(2 * MINUTE);
    expect(await listed(crew)).toMatchObject(alerts);
    expect([await listed(desk), await listed(relief)]).toEqual([[], []]);
  },
);
