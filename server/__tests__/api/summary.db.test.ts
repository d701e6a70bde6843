import { randomUUID } from 'node:crypto';
import { outcome } from '../support/client';
import {
  at,
  command,
  newAsset,
  newLine,
  report,
  update,
} from '../support/items';
import { startTestServer } from '../support/testServer';

/** February in Amman, whose last hour is the 16th before the server's noon. */
const FEBRUARY = {
  from: '2026-01-31T21:00:00.000Z',
  to: '2026-02-28T20:59:59.999Z',
};
const ago = hours => at(-60 * hours);
const made = (kind, hours, payload) => ({
  id: randomUUID(),
  kind,
  payload: { createdAt: ago(hours), ...payload },
});
const turn = (asset, action, hours) =>
  command(asset, action, { issuedAt: ago(hours) });

let server, manager;
beforeAll(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  const [north, refused, south, well, line] = await Promise.all(
    [
      newAsset(),
      newAsset({ zoneId: 'south' }),
      newAsset({ zoneId: 'south' }),
      newAsset({ type: 'well' }),
      newLine({ zoneId: 'south' }),
    ].map(item => manager.save(item)),
  );
  const onLine = { lineId: line.id, ...line.points[0] };
  const repair = (subject, filedAgo, resolvedAgo) => {
    const filed = report({}, { ...subject, createdAt: ago(filedAgo) });
    return [
      filed,
      update(filed, { statusChange: 'resolved', createdAt: ago(resolvedAgo) }),
    ];
  };
  const isolation = (valve, hours) =>
    made('job', hours, {
      type: 'isolation',
      ...onLine,
      marks: [{ assetId: valve.id, mark: 'listed' }],
    });
  const check = (asset, hours) =>
    made('check', hours, { assetId: asset.id, condition: 'ok' });
  const finished = isolation(north, 100);

  const verdicts = await manager.verdicts(
    ...repair({ assetId: north.id }, 700, 600),
    ...repair({ assetId: north.id }, 50, 48),
    ...repair({ assetId: north.id }, 16, 15),
    ...repair(onLine, 40, 30),
    finished,
    turn(north, 'close', 99),
    made('jobUpdate', 97, { jobId: finished.id, stage: 'reopening' }),
    turn(north, 'open', 96.5),
    isolation(south, 21),
    turn(south, 'close', 20),
    turn(well, 'start', 20),
    check(north, 30),
    check(north, 20),
    check(well, 20),
    check(south, 15),
  );
  expect(new Set(verdicts)).toEqual(new Set(['accepted']));
  const inspector = await server.signIn('inspector');
  expect(await inspector.verdicts(turn(refused, 'close', 20))).toEqual([
    'zone',
  ]);
});

const ask = (query, reviewer = manager) =>
  reviewer.call(`/summary?${new URLSearchParams({ ...FEBRUARY, ...query })}`);

test('a month is summed up between its local edges', async () => {
  expect((await ask({})).body).toEqual({
    reportsFiled: 3,
    reportsResolved: 3,
    medianHoursToResolve: 10,
    isolations: 2,
    isolationsStillOff: 1,
    isolationHours: 2.5 + 20,
    valvesTurned: 2,
    valvesChecked: 1,
  });
});

test('it keeps to the zone asked for, and to the manager’s own', async () => {
  const northern = await server.signIn('manager', { zoneIds: ['north'] });
  const { body } = await ask({ zoneId: 'north' });
  expect(body).toMatchObject({
    reportsFiled: 2,
    medianHoursToResolve: 51,
    isolations: 0,
    valvesTurned: 1,
  });
  expect((await ask({}, northern)).body).toEqual(body);
  const elsewhere = await ask({ zoneId: 'south' }, northern);
  expect(new Set(Object.values(elsewhere.body))).toEqual(new Set([0, null]));
});

test.each([{ from: '2025-01-01' }, { to: '2026-01-01' }, { from: '' }])(
  '%j is refused',
  async query => {
    expect(outcome(await ask(query))).toBe('400 bad_request');
  },
);
