import { randomUUID } from 'node:crypto';
import { at, command, newAsset, newLine } from '../support/items';
import { startTestServer } from '../support/testServer';

const item = (kind, minutes, payload) => ({
  id: randomUUID(),
  kind,
  payload: { ...payload, createdAt: at(minutes) },
});
const isolation = (more = {}) =>
  item('job', -60, {
    type: 'isolation',
    lineId: line.id,
    ...line.points[0],
    marks: [{ assetId: valve.id, mark: 'listed' }],
    ...more,
  });
const move = (job, stage, minutes = 0) =>
  item('jobUpdate', minutes, { jobId: job.id, stage });
const turn = (action, minutes, more = {}) =>
  command(valve, action, { issuedAt: at(minutes), ...more });

let server, owner, line, valve;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signIn('manager');
  line = await owner.save(newLine());
});
beforeEach(async () => (valve = await owner.save(newAsset())));

test.each([
  ['first', [1, 3, 5, 6, 0, 2, 4]],
  ['in turn', [6, 0, 1, 2, 3, 4, 5]],
  ['last', [0, 4, 2, 6, 5, 3, 1]],
])(
  'the commands of a job’s hours count for it when they arrive %s',
  async (_, order) => {
    const job = isolation();
    const items = [
      job,
      turn('close', -50),
      move(job, 'reopening', -40),
      turn('open', -30),
      move(job, 'finished', -20),
      turn('close', -10),
      turn('open', -70),
    ];
    for (const place of order) {
      await owner.send(items[place]);
    }
    expect(await owner.current(job)).toMatchObject({
      state: 'finished',
      waterOffAt: at(-50),
      waterBackAt: at(-30),
    });
  },
);

test('a Close that names a cancelled job brings it back, in the answer and live', async () => {
  const job = isolation();
  await owner.send(job, move(job, 'cancelled', -50));
  const live = await owner.listen();
  const { changed } = await owner.send(
    turn('close', -40, { jobIds: [job.id] }),
  );
  expect(changed).toMatchObject({
    jobs: [{ id: job.id, state: 'closing', endedAt: null }],
    jobEvents: [{ what: 'close', outside: false }],
  });
  await live.hears({ type: 'job.changed', job: changed.jobs[0] });
  await live.hears({ type: 'job.event', event: changed.jobEvents[0] });
});

test('an item counts after the event that it follows, whatever time it states', async () => {
  const job = isolation();
  const close = turn('close', -50);
  const reopening = move(job, 'reopening', -90);
  reopening.payload.follows = `${close.id}/${job.id}`;
  await owner.send(job, close);
  await owner.send(reopening);
  expect(await owner.current(job)).toMatchObject({
    state: 'reopening',
    startedAt: at(-60),
  });
});

test('nothing is left without a note, or passed to a job that does not list it', async () => {
  const [job, other] = [isolation(), isolation({ marks: [] })];
  const marking = mark =>
    item('jobUpdate', 0, {
      jobId: job.id,
      marks: [{ assetId: valve.id, ...mark }],
    });
  expect(
    await owner.verdicts(
      job,
      other,
      marking({ mark: 'left' }),
      marking({ mark: 'passed' }),
      marking({ mark: 'passed', jobId: job.id }),
      marking({ mark: 'passed', jobId: other.id }),
    ),
  ).toEqual([
    'accepted',
    'accepted',
    'invalid',
    'invalid',
    'invalid',
    'not_found',
  ]);
});
