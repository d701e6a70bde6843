import { marksToMove } from '@waterops/domain';
import { readBrokenHolds, readJob } from '../../../src/services/jobs/records';
import { LINE, lineFields, OPEN_VALVE } from '../support/town';
import { HOUR, MINUTE } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

async function does(action) {
  const result = await action;
  expect(result).toMatchObject({ ok: true });
  await world.time.pass(MINUTE);
  return result.id;
}

const isolate = device =>
  does(
    device.submit('job', {
      type: 'isolation',
      lineId: LINE,
      ...lineFields.points[0],
      marks: [{ assetId: OPEN_VALVE, mark: 'listed' }],
    }),
  );

async function move(device, jobId, stage) {
  const marks = marksToMove(await readJob(device.disk, jobId), stage);
  await does(device.submit('jobUpdate', { jobId, stage, marks }));
}

const turn = (device, action) => does(device.command(OPEN_VALVE, action));

async function returns(device) {
  device.setAttached(true);
  await world.time.pass(3 * MINUTE);
}

async function story(device, jobId) {
  const { job, events } = await readJob(device.disk, jobId);
  return [job.state, ...events.map(one => `${one.what} ${one.createdBy}`)];
}

test('a job that two shifts finished comes back whole from a restore, and outlives the valve’s recent commands', async () => {
  const day = await world.signedIn('inspector');
  const night = await world.signedIn('nightInspector');
  world.server.backUp();
  const jobId = await isolate(day);
  await turn(day, 'close');
  night.setAttached(false);
  await move(night, jobId, 'reopening');
  await turn(night, 'open');
  await move(night, jobId, 'finished');
  const whole = [
    'finished',
    ...['listed', 'closing', 'close'].map(what => `${what} inspector`),
    ...['reopening', 'open', 'finished'].map(what => `${what} nightInspector`),
  ];
  expect(await story(night, jobId)).toEqual(whole);
  await returns(night);

  world.devices.forEach(device => device.setAttached(false));
  await world.time.wait(world.server.restore({ announced: false }));
  await returns(night);
  await returns(day);
  for (let round = 0; round < 6; round++) {
    await turn(day, 'close');
    await turn(day, 'open');
  }
  for (const device of [day, night, await world.signedIn('manager')]) {
    expect(await story(device, jobId)).toEqual(whole);
    expect(await device.entries()).toEqual([]);
  }
});

test('a Close made offline is reopened, though the job was cancelled and the lock refused it', async () => {
  const crew = await world.signedIn('inspector');
  const desk = await world.signedIn('supervisor');
  const jobId = await isolate(crew);
  crew.setAttached(false);
  await move(desk, jobId, 'cancelled');
  await does(
    desk.submit('report', {
      assetId: OPEN_VALVE,
      title: 'Leak',
      description: '',
      priority: 'urgent',
    }),
  );
  await turn(crew, 'close');
  await returns(crew);
  await move(desk, jobId, 'reopening');
  expect((await readJob(crew.disk, jobId)).steps).toMatchObject([
    {
      asset: { status: 'open' },
      status: 'closed',
      state: 'due',
      action: 'open',
    },
  ]);
});

test('a broken hold concerns the crew and those who joined it', async () => {
  const crew = await world.signedIn('inspector');
  const relief = await world.signedIn('nightInspector');
  const other = await world.signedIn('supervisor');
  const jobId = await isolate(crew);
  await turn(crew, 'close');
  await does(relief.submit('jobUpdate', { jobId, marks: [] }));
  await turn(other, 'open');
  for (const userId of ['inspector', 'nightInspector']) {
    expect(await readBrokenHolds(crew.disk, userId)).toMatchObject([
      { job: { id: jobId }, by: 'supervisor' },
    ]);
  }
  expect(await readBrokenHolds(other.disk, 'supervisor')).toEqual([]);
});

test.each([
  ['falls a day behind', 0, -24 * HOUR],
  ['was five days ahead and is put right', 5 * 24 * HOUR, 0],
])(
  'the next shift can carry a job on when the server’s clock %s',
  async (_, before, after) => {
    world.server.clockError = before;
    const day = await world.signedIn('inspector');
    const jobId = await isolate(day);
    await turn(day, 'close');
    world.server.clockError = after;
    const night = await world.signedIn('nightInspector');
    await move(night, jobId, 'reopening');
    await turn(night, 'open');
    expect(await readJob(night.disk, jobId)).toMatchObject({
      job: { state: 'reopening' },
      steps: [{ state: 'done' }],
    });
    await move(night, jobId, 'finished');
    expect((await story(night, jobId))[0]).toBe('finished');
  },
);

test('a job keeps its crew’s order when the server corrects only the later of their times', async () => {
  const crew = await world.signedIn('inspector');
  const jobId = await isolate(crew);
  await turn(crew, 'close');
  crew.setAttached(false);
  crew.clockError = 8 * MINUTE;
  await move(crew, jobId, 'reopening');
  await turn(crew, 'open');
  crew.clockError = 3 * HOUR;
  await move(crew, jobId, 'closing');
  await turn(crew, 'close');
  await returns(crew);
  expect(await readJob(crew.disk, jobId)).toMatchObject({
    job: { state: 'closing', unsent: null },
    steps: [{ state: 'done', isOwed: true }],
  });
});
