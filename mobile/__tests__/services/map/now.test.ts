import { countNow, readNow } from '../../../src/services/database/map';
import { asset, command, deviceWith, LOCKED_OUT, planOf } from './network';

const day = number => `2026-03-0${number}T00:00:00.000Z`;
const LIMITS = { offNormal: 10, stopped: 10, locked: 10, toVerify: 10 };
const closedOn = number => ({
  status: 'closed',
  statusAt: day(number),
  statusBy: 'crew',
});

function report(title, priority, createdAt, status = 'new') {
  return {
    id: title,
    assetId: 'id-LOCKED',
    title,
    description: '',
    priority,
    status,
    createdBy: 'reporter',
    assigneeId: null,
    createdAt,
    updatedAt: createdAt,
    version: 1,
  };
}

const town = () =>
  deviceWith({
    assets: [
      asset('FINE'),
      asset('UNKNOWN', { status: 'unknown' }),
      asset('BOUNDARY', { ...closedOn(1), normalStatus: 'closed' }),
      asset('RETIRED', { ...closedOn(1), retired: true }),
      asset('REOPENING', closedOn(1)),
      asset('REOPENING', { statusAt: day(6), unsent: 'pending' }),
      asset('CLOSING'),
      asset('CLOSING', { ...closedOn(6), unsent: 'pending' }),
      asset('BURST', closedOn(3)),
      asset('IMPORTED', { status: 'closed' }),
      asset('WASHOUT', { kind: 'washout', statusAt: day(2), zoneId: 'south' }),
      asset('WELL', { type: 'well', status: 'stopped', statusAt: day(4) }),
      asset('LOCKED', { underMaintenance: true }),
      asset('CONFIRMED', { statusAt: day(6) }),
    ],
    commands: [
      command('BURST', 'close', day(1), { note: 'Last time' }),
      command('BURST', 'close', day(3), { note: 'Burst main' }),
      command('CLOSING', 'close', day(6), {
        note: 'No signal',
        state: 'queued',
        unsent: 'pending',
      }),
      command('LOCKED', 'close', day(5), { ...LOCKED_OUT, note: 'Shut it' }),
      command('CONFIRMED', 'close', day(5), LOCKED_OUT),
    ],
    reports: [
      report('Mended', 'urgent', day(1), 'resolved'),
      report('Paint', 'low', day(2)),
      report('Cracked', 'high', day(3)),
      report('Worse', 'urgent', day(4)),
    ],
  });

const brief = entries =>
  entries.map(entry => [entry.asset.code, entry.since, entry.by, entry.note]);

test('Now says what stands wrong, since when, by whom and why, longest first and with unsent work', async () => {
  const now = await readNow(await town(), null, LIMITS);
  expect(brief(now.offNormal)).toEqual([
    ['IMPORTED', null, null, null],
    ['WASHOUT', day(2), null, null],
    ['BURST', day(3), 'crew', 'Burst main'],
    ['CLOSING', day(6), 'crew', 'No signal'],
  ]);
  expect(brief(now.stopped)).toEqual([['WELL', day(4), null, null]]);
  expect(brief(now.locked)).toEqual([
    ['LOCKED', day(3), 'reporter', 'Cracked'],
  ]);
  expect(brief(now.toVerify)).toEqual([['LOCKED', day(5), 'crew', 'Shut it']]);
});

test('it keeps to the chosen zones, and counts past the rows that it reads', async () => {
  const db = await town();
  const { offNormal } = await readNow(db, ['north'], {
    ...LIMITS,
    offNormal: 2,
  });
  expect(offNormal.map(entry => entry.asset.code)).toEqual([
    'IMPORTED',
    'BURST',
  ]);
  expect(await countNow(db, ['north'])).toEqual({
    offNormal: 3,
    stopped: 1,
    locked: 1,
    toVerify: 1,
  });
  expect(await countNow(db, ['south'])).toEqual({
    offNormal: 1,
    stopped: 0,
    locked: 0,
    toVerify: 0,
  });
});

test('it reads no asset that stands as it should', async () => {
  const steps = await planOf(await town(), async db => {
    await countNow(db, ['north']);
    await readNow(db, null, LIMITS);
  });
  expect(new Set(steps.filter(step => step.startsWith('SCAN')))).toEqual(
    new Set([
      'SCAN assets USING COVERING INDEX assetsWithTraits',
      'SCAN commands USING INDEX commandsLockedOut',
    ]),
  );
});
