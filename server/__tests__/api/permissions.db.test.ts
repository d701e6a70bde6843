import { randomUUID } from 'node:crypto';
import { itemKinds } from '@waterops/domain';
import {
  at,
  command,
  edit,
  inWord,
  newAsset,
  newLine,
  report,
  update,
} from '../support/items';
import { startTestServer } from '../support/testServer';

const ROLES = ['inspector', 'supervisor', 'manager'];
const EVERYONE = ROLES;
const SENIOR = ['supervisor', 'manager'];
const MANAGER = ['manager'];

const itemOf = (kind, payload) => ({ id: randomUUID(), kind, payload });
const lineReport = (line, more = {}) =>
  report({}, { lineId: line.id, lat: 31.95, lng: 35.91, ...more });
const listOf = asset => ({
  listId: randomUUID(),
  name: 'Rota',
  steps: [
    { assetId: asset.id, status: asset.type === 'well' ? 'stopped' : 'closed' },
  ],
  createdAt: at(0),
});
const run = asset => itemOf('job', { type: 'list', ...listOf(asset) });
const isolation = (line, more = {}) =>
  itemOf('job', {
    type: 'isolation',
    lineId: line.id,
    ...line.points[0],
    createdAt: at(0),
    ...more,
  });
const moveJob = (job, stage) =>
  itemOf('jobUpdate', { jobId: job.id, stage, createdAt: at(0) });

/** Stated here on their own, so that a slip in the product's table shows. */
const deeds = {
  'open a valve': {
    by: EVERYONE,
    operates: true,
    item: s => command(s.asset, 'open'),
  },
  'close a valve': {
    by: EVERYONE,
    operates: true,
    item: s => command(s.asset, 'close'),
  },
  'start a well': {
    by: SENIOR,
    operates: true,
    type: 'well',
    item: s => command(s.asset, 'start'),
  },
  'stop a well': {
    by: SENIOR,
    operates: true,
    type: 'well',
    item: s => command(s.asset, 'stop'),
  },
  'file a report': { by: EVERYONE, item: s => report(s.asset) },
  'report on a line': {
    by: EVERYONE,
    type: 'line',
    item: s => lineReport(s.asset),
  },
  'record a check': {
    by: EVERYONE,
    item: s =>
      itemOf('check', {
        assetId: s.asset.id,
        condition: 'stiff',
        createdAt: at(0),
      }),
  },
  'edit an asset': {
    by: MANAGER,
    item: s => edit(s.asset, { name: 'Renamed' }),
  },
  'retire an asset': {
    by: MANAGER,
    item: s => edit(s.asset, { retired: true }),
  },
  'add text to a report': {
    by: EVERYONE,
    outlivesAsset: true,
    item: s => update(s.open, { text: 'Seen' }),
  },
  'assign a report': {
    by: SENIOR,
    outlivesAsset: true,
    item: s =>
      update(s.open, { statusChange: 'assigned', assigneeId: s.assigneeId }),
  },
  'start on a report': {
    by: SENIOR,
    outlivesAsset: true,
    item: s => update(s.open, { statusChange: 'in_progress' }),
  },
  'resolve a report': {
    by: SENIOR,
    outlivesAsset: true,
    item: s => update(s.open, { statusChange: 'resolved' }),
  },
  'close a report': {
    by: MANAGER,
    outlivesAsset: true,
    item: s => update(s.open, { statusChange: 'closed' }),
  },
  'start an isolation': {
    by: EVERYONE,
    outlivesAsset: true,
    type: 'line',
    item: s => isolation(s.asset),
  },
  'plan a shutdown': {
    by: SENIOR,
    outlivesAsset: true,
    type: 'line',
    item: s => isolation(s.asset, { plannedFor: at(600) }),
  },
  'run a list': { by: EVERYONE, outlivesAsset: true, item: s => run(s.asset) },
  'finish a colleague’s job': {
    by: EVERYONE,
    outlivesAsset: true,
    item: s => moveJob(s.job, 'finished'),
  },
  'cancel a colleague’s job': {
    by: SENIOR,
    outlivesAsset: true,
    item: s => moveJob(s.job, 'cancelled'),
  },
  'save a list': {
    by: SENIOR,
    outlivesAsset: true,
    item: s => itemOf('switchList', { ...listOf(s.asset), baseVersion: 0 }),
  },
};

const postings = {
  'its zone': ['north'],
  'another zone': ['south'],
  'no zones': [],
};
const STATES = ['in service', 'under maintenance', 'retired'];

function expectedVerdict(role, posting, deed, state) {
  if (state === 'retired' && !deed.outlivesAsset) {
    return 'retired';
  }
  if (!deed.by.includes(role)) {
    return 'role';
  }
  if (
    posting === 'another zone' ||
    (posting === 'no zones' && role !== 'manager')
  ) {
    return 'zone';
  }
  return state === 'under maintenance' && deed.operates && role === 'inspector'
    ? 'under_maintenance'
    : 'accepted';
}

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signIn('manager');
});

function scene(deed, state) {
  const isLine = deed.type === 'line';
  const creation = isLine
    ? newLine()
    : newAsset({ type: deed.type ?? 'valve' });
  const { targetId, changes } = creation.payload;
  const asset = { ...changes, id: targetId, version: 1 };
  const open = (isLine ? lineReport : report)(asset, {
    priority: state === 'under maintenance' ? 'urgent' : 'low',
  });
  const retirement =
    state === 'retired' ? [edit(asset, { retired: true })] : [];
  const later = { issuedAt: '2026-03-01T12:01:00Z' };
  const job = (isLine ? isolation : run)(asset);
  const item = deed.item({ asset, open, job, assigneeId: owner.user.id });
  Object.assign(item.payload, item.payload.issuedAt && later);
  return { setUp: [creation, open, job, ...retirement], item };
}

test('every kind of item has a row', () => {
  const kinds = Object.values(deeds).map(deed => scene(deed).item.kind);
  expect([...new Set(kinds)].sort()).toEqual([...itemKinds].sort());
});

describe.each(ROLES)('%s', role => {
  test.each(Object.keys(postings))(
    'with %s: every action on an asset in every state',
    async posting => {
      const actor = await server.signIn(role, { zoneIds: postings[posting] });
      const cases = Object.entries(deeds).flatMap(([name, deed]) =>
        STATES.map(state => ({
          name: `${name}, ${state}`,
          expected: expectedVerdict(role, posting, deed, state),
          ...scene(deed, state),
        })),
      );
      const setUp = await owner.verdicts(...cases.flatMap(c => c.setUp));
      expect(new Set(setUp)).toEqual(new Set(['accepted']));

      const { results } = await actor.send(...cases.map(c => c.item));
      expect(cases.map((c, i) => `${c.name}: ${inWord(results[i])}`)).toEqual(
        cases.map(c => `${c.name}: ${c.expected}`),
      );
      for (const result of results.filter(r => r.detail)) {
        expect(result).toMatchObject({
          status: 'rejected',
          reason: 'not permitted',
        });
      }
    },
  );

  test('creating, editing a line and reopening a report are for managers', async () => {
    const actor = await server.signIn(role, { zoneIds: ['north'] });
    const line = await owner.save(newLine());
    const filed = await owner.save(report(await owner.save(newAsset())));
    const resolved = await owner.save(
      update(filed, { statusChange: 'resolved' }),
    );

    const verdicts = await actor.verdicts(
      newAsset(),
      newLine(),
      edit(line, { diameterMm: 200 }),
      update(resolved, { statusChange: 'in_progress' }),
    );
    expect(verdicts).toEqual(
      Array(4).fill(role === 'manager' ? 'accepted' : 'role'),
    );
  });
});

test('moving an asset needs both zones', async () => {
  const valve = await owner.save(newAsset());
  const verdictWith = async zoneIds =>
    (await server.signIn('manager', { zoneIds })).verdicts(
      edit(valve, { zoneId: 'south' }),
    );
  expect(await verdictWith(['north'])).toEqual(['zone']);
  expect(await verdictWith(['south'])).toEqual(['zone']);
  expect(await verdictWith(['north', 'south'])).toEqual(['accepted']);
});

test('a change of role or zones holds from the next request', async () => {
  const well = await owner.save(newAsset({ type: 'well' }));
  const user = await server.signIn('supervisor');
  const start = async () => (await user.verdicts(command(well, 'start')))[0];

  expect(await start()).toBe('accepted');
  await server.change(user, { zoneIds: ['south'] });
  expect(await start()).toBe('zone');
  await server.change(user, { role: 'inspector' });
  expect(await start()).toBe('role');
  expect((await user.sync()).me).toMatchObject({
    role: 'inspector',
    zoneIds: ['south'],
  });
});
