import {
  brokenHolds,
  holdRelease,
  jobsHolding,
  openingsByOthers,
  reverseOf,
} from '../../src';
import { inspector, manager, minute, supervisor, uuid } from '../network';
import { A, B, C, SOUTH, Town, WELL } from './town';

const colleague = { ...inspector, id: 'colleague' };
const southerner = { ...inspector, id: 'southerner', zoneIds: ['south'] };

let town;
beforeEach(() => (town = new Town()));

test('a finished job keeps who did what, and how long the water was off', () => {
  const { id } = town.isolate([A, B]);
  town.turn('close', A);
  expect(town.view(id).job.waterOffAt).toBeNull();
  const off = town.turn('close', B);
  town.move(id, 'reopening', colleague);
  town.turn('open', A, colleague);
  const back = town.turn('open', B, colleague);
  const end = town.move(id, 'finished', colleague);
  town.turn('close', A);

  const { job, events } = town.view(id);
  expect(job).toMatchObject({
    state: 'finished',
    crew: ['colleague', 'inspector'],
    waterOffAt: off.time,
    waterBackAt: back.time,
    endedAt: end.time,
  });
  expect(events.map(event => event.what).join(' ')).toBe(
    'listed listed closing close close reopening open open finished',
  );
});

test('a valve that two bursts share is held by the second, which reopens it', () => {
  const offline = town.copy();
  const first = town.isolate([A, B]).id;
  town.turn('close', A);
  town.turn('close', B);
  const second = offline.isolate([B, C]).id;
  offline.mark(second, 'stays', B);
  town.hear(offline).move(first, 'reopening');

  expect(town.states(first)).toEqual({ A: 'due', B: 'passed' });
  expect(jobsHolding(town.openJobs(), A)).toEqual([]);
  expect(jobsHolding(town.openJobs(), B)).toMatchObject([{ id: second }]);
  town.move(second, 'reopening');
  expect(town.states(second)).toEqual({ B: 'due', C: 'idle' });
});

test('when two crews each pass a valve to the other, one job comes back with it', () => {
  const first = town.isolate([A]).id;
  town.turn('close', A);
  const second = town.isolate([A]).id;
  const offline = town.copy();
  town.move(first, 'finished');
  offline.move(second, 'finished');
  expect(town.hear(offline).openViews()).toMatchObject([
    { job: { id: first }, steps: [{ isOwed: true }] },
  ]);
});

test('a valve passed to a crew that had finished is due again, unless they leave it shut', () => {
  const first = town.isolate([A]).id;
  town.turn('close', A);
  const second = town.isolate([A]).id;
  const offline = town.copy();
  town.move(first, 'reopening');
  town.move(first, 'finished');
  offline.move(second, 'reopening');
  expect(town.hear(offline).states(second)).toEqual({ A: 'due' });
  town.mark(first, 'left', A);
  expect(town.states(second)).toEqual({ A: 'passed' });
});

test('of valves that are closed already, only those closed for the job are reopened', () => {
  [A, B, C].forEach(valve => town.turn('close', valve));
  const { id } = town.isolate([A, B, C]);
  expect(town.states(id)).toEqual({ A: 'ask', B: 'ask', C: 'ask' });
  town.mark(id, 'claimed', A);
  town.mark(id, 'stays', B);
  town.move(id, 'reopening');
  expect(town.states(id)).toEqual({ A: 'due', B: 'stays', C: 'ask' });
});

test('a valve that was to stay closed is due again once a colleague opens it', () => {
  town.turn('close', A);
  const { id } = town.isolate([A]);
  town.mark(id, 'stays', A);
  expect(town.turn('open', A, colleague).outcome).toBe('accepted');
  expect(town.states(id)).toEqual({ A: 'due' });
  expect(town.view(id).job.crew).toEqual(['inspector']);
  expect(brokenHolds(town.view(id), 'inspector')).toMatchObject([
    { asset: { id: A }, by: 'colleague' },
  ]);
  town.turn('close', A);
  expect(brokenHolds(town.view(id), 'inspector')).toEqual([]);
});

test('the crew is also alerted by an Open from before the job that arrives late', () => {
  town.turn('close', A);
  const offline = town.copy();
  offline.turn('open', A, colleague);
  const { id } = town.isolate([A, B]);
  town.mark(id, 'stays', A);
  expect(town.hear(offline).states(id)).toEqual({ A: 'due', B: 'due' });
  expect(brokenHolds(town.view(id), 'inspector')).toMatchObject([
    { asset: { id: A }, by: 'colleague' },
  ]);
});

test('a crew that has gone back to closing is alerted by an Open that it had not heard of', () => {
  const { id } = town.isolate([A, B]);
  [A, B].forEach(valve => town.turn('close', valve));
  town.move(id, 'reopening');
  const offline = town.copy();
  offline.turn('open', A, colleague);
  town.turn('open', B);
  town.move(id, 'closing');
  expect(brokenHolds(town.hear(offline).view(id), 'inspector')).toMatchObject([
    { asset: { id: A }, by: 'colleague' },
  ]);
});

test('a finished job comes back when its crew, unaware, has gone back to closing', () => {
  const { id } = town.isolate([A]);
  town.turn('close', A);
  town.move(id, 'reopening');
  const offline = town.copy();
  town.turn('open', A, colleague);
  town.move(id, 'finished', colleague);
  offline.move(id, 'closing');
  expect(brokenHolds(town.hear(offline).view(id), 'inspector')).toMatchObject([
    { asset: { id: A }, by: 'colleague' },
  ]);
});

test('a crew is told of a valve that was opened and shut again, unless it had itself begun reopening', () => {
  const { id } = town.isolate([A]);
  town.turn('close', A);
  town.move(id, 'reopening');
  ['open', 'close'].forEach(action => town.turn(action, A, colleague));
  town.move(id, 'closing');
  expect(openingsByOthers(town.view(id), 'inspector')).toEqual([]);

  const { time } = town.turn('open', A, colleague);
  const whileOpen = openingsByOthers(town.view(id), 'inspector');
  town.turn('close', A, colleague);
  expect(whileOpen).toMatchObject([{ at: time }]);
  expect(openingsByOthers(town.view(id), 'inspector')).toMatchObject([
    { id: whileOpen[0].id },
  ]);
});

test('going back to closing hides an open valve only from the one who opened it', () => {
  const { id } = town.isolate([A]);
  town.turn('close', A, colleague);
  town.move(id, 'reopening');
  town.turn('open', A);
  town.move(id, 'closing');
  expect(brokenHolds(town.view(id), 'inspector')).toEqual([]);
  expect(brokenHolds(town.view(id), 'colleague')).toMatchObject([
    { by: 'inspector' },
  ]);
});

test('a shift that joins before a release has reached it is told of the release', () => {
  const { id } = town.isolate([A]);
  town.turn('close', A);
  const offline = town.copy();
  offline.move(id, 'reopening');
  town.act('jobUpdate', { jobId: id }, colleague);
  expect(holdRelease(town.hear(offline).view(id), 'colleague').what).toBe(
    'reopening',
  );
});

test('a job that ends with everything shut does not say that the water is back, and takes late notes', () => {
  const { id } = town.isolate([A]);
  const { time } = town.turn('close', A);
  town.move(id, 'cancelled');
  town.act('jobUpdate', { jobId: id, note: 'The gland leaks' }, colleague);
  const { job, events } = town.view(id);
  expect(job).toMatchObject({
    state: 'cancelled',
    waterOffAt: time,
    waterBackAt: null,
  });
  expect(events.at(-1).note).toBe('The gland leaks');
});

describe('a command from before the job that the lock refused', () => {
  const lock = () =>
    town.act('report', { assetId: A, title: 'Leak', priority: 'urgent' });

  test('leaves the valve to be closed, though the map says that it is', () => {
    town.turn('close', A);
    lock();
    expect(town.turn('open', A, colleague).outcome).toBe('under_maintenance');
    expect(town.states(town.isolate([A]).id)).toEqual({ A: 'due' });
  });

  test('alerts the crew if it arrives after they took the valve for shut', () => {
    town.turn('close', A);
    const offline = town.copy();
    offline.turn('open', A, colleague);
    lock();
    const { id } = town.isolate([A]);
    town.mark(id, 'stays', A);
    expect(brokenHolds(town.hear(offline).view(id), 'inspector')).toMatchObject(
      [{ by: 'colleague' }],
    );
  });

  test('is asked about if it was a Close, and raises no false alarm', () => {
    lock();
    town.turn('close', A);
    const { id } = town.isolate([A]);
    expect(town.states(id)).toEqual({ A: 'ask' });
    town.mark(id, 'claimed', A);
    expect(brokenHolds(town.view(id), 'inspector')).toEqual([]);
  });
});

test('a refused or superseded Close is reopened, and a refused Open must be confirmed', () => {
  const { id } = town.isolate([A, SOUTH]);
  const offline = town.copy();
  const late = offline.turn('close', A);
  const edit = { target: 'asset', targetId: A, changes: { status: 'unknown' } };
  town.act('assetEdit', edit, manager);
  expect(town.judge(offline.sent.get(late.id))).toBe('superseded');
  expect(town.turn('close', SOUTH).outcome).toBe('zone');
  town.move(id, 'reopening');
  expect(town.states(id)).toEqual({ A: 'due', SOUTH: 'due' });

  town.turn('open', SOUTH);
  expect(town.states(id).SOUTH).toBe('due');
  town.turn('open', SOUTH, southerner);
  expect(town.states(id).SOUTH).toBe('done');
});

test('reopening counts exactly what must be put back', () => {
  const { id } = town.isolate([A, B, WELL]);
  town.turn('close', A);
  town.turn('stop', WELL, supervisor);
  expect(town.view(id)).toMatchObject({ done: 2, total: 3 });
  town.move(id, 'reopening');
  expect(town.states(id)).toEqual({ A: 'due', B: 'idle', WELL: 'due' });
  expect(town.view(id)).toMatchObject({ done: 0, total: 2 });
});

test('what two devices add offline is merged, with commands from one that knew of no job', () => {
  const unaware = town.copy();
  const { id } = town.isolate([A]);
  const offline = town.copy();
  town.relist(id, [A, B]);
  offline.relist(id, [A, C]);
  unaware.turn('close', C);
  expect(unaware.hear(town, offline).states(id)).toEqual({
    A: 'due',
    B: 'due',
    C: 'done',
  });
});

test('a cancelled job comes back when its crew, unaware, has shut a valve', () => {
  const { id } = town.isolate([A]);
  const offline = town.copy();
  expect(town.move(id, 'cancelled', colleague).outcome).toBe('role');
  town.move(id, 'cancelled', supervisor);
  expect(town.openJobs()).toEqual([]);
  offline.turn('close', A);
  expect(jobsHolding(town.hear(offline).openJobs(), A)).toMatchObject([{ id }]);
  town.move(id, 'reopening', colleague);
  expect(holdRelease(town.view(id), 'inspector').createdBy).toBe('colleague');
});

test('an inspector may cancel their own job', () => {
  town.move(town.isolate([A]).id, 'cancelled');
  expect(town.openJobs()).toEqual([]);
});

test('a plan holds and counts nothing until it starts', () => {
  const when = { plannedFor: minute(900) };
  expect(town.isolate([], when).outcome).toBe('role');
  const { id } = town.isolate([], when, supervisor);
  town.turn('close', A);
  expect(town.view(id).job).toMatchObject({ state: 'planned', steps: [] });
  town.relist(id, [A, B], { stage: 'closing' });
  expect(town.states(id)).toEqual({ A: 'ask', B: 'due' });
});

test('a job is open to the zones of its line and of its assets', () => {
  expect(town.isolate([A], {}, southerner).outcome).toBe('zone');
  expect(town.isolate([A, SOUTH], {}, southerner).outcome).toBe('accepted');
  expect(town.move(town.isolate([B]).id, 'reopening', southerner).outcome).toBe(
    'zone',
  );
});

describe('switching lists', () => {
  const steps = [
    { assetId: B, status: 'closed' },
    { assetId: A, status: 'open' },
    { assetId: WELL, status: 'stopped' },
  ];
  const list = { listId: uuid(50), name: 'Rota', steps };
  const save = (fields, on = town) =>
    on.act('switchList', { ...list, ...fields }, supervisor);

  test('a run keeps its order, holds nothing, and leaves what is undone with a note', () => {
    const { id } = town.act('job', { type: 'list', ...list });
    town.turn('close', B);
    expect(Object.entries(town.states(id)).join(' ')).toBe(
      'B,done A,done WELL,due',
    );
    expect(jobsHolding(town.openJobs(), B)).toEqual([]);
    expect(town.move(id, 'closing').outcome).toBe('invalid');
    town.move(id, 'finished');
    expect(town.states(id)).toEqual({ B: 'done', A: 'idle', WELL: 'left' });
    expect(reverseOf(steps).map(step => step.status)).toEqual([
      'running',
      'closed',
      'open',
    ]);
  });

  test('the later save wins whole, and a list must suit its assets and zones', () => {
    save({});
    const offline = town.copy();
    const early = save({ name: 'Early' }, offline);
    save({});
    expect(town.judge(offline.sent.get(early.id))).toBe('superseded');
    expect(save({ steps: [{ assetId: A, status: 'running' }] }).outcome).toBe(
      'wrong_action',
    );
    expect(save({ steps: [{ assetId: SOUTH, status: 'open' }] }).outcome).toBe(
      'zone',
    );
    expect(() => save({ steps: [steps[0], steps[0]] })).toThrow();
    expect(town.ledger.switchLists.get(list.listId)).toMatchObject({
      name: 'Rota',
      steps,
    });
  });
});
