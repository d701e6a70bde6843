import {
  readJobsOfReport,
  readReportsOfJob,
} from '../../../src/services/jobs/reportLinks';
import { LINE, OPEN_VALVE } from '../support/town';
import { SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const onLine = { lineId: LINE, lat: 31.95, lng: 35.91 };

test('an isolation from the map and the reports open on its line while it runs lead to each other', async () => {
  const crew = await world.signedIn('supervisor');
  async function does(kind, payload) {
    const submission = await crew.submit(kind, payload);
    expect(submission).toMatchObject({ ok: true });
    await world.time.pass(SECOND);
    return submission.id;
  }
  const file = title => does('report', { title, priority: 'low', ...onLine });
  const resolve = reportId =>
    does('reportUpdate', { reportId, statusChange: 'resolved' });

  const mended = await file('Mended');
  await resolve(mended);
  const before = await file('Before');
  crew.setAttached(false);
  const marks = [{ assetId: OPEN_VALVE, mark: 'listed' }];
  const jobId = await does('job', { type: 'isolation', ...onLine, marks });
  const during = await file('During');
  await resolve(before);
  await does('jobUpdate', { jobId, stage: 'cancelled', note: 'Clamped' });
  const after = await file('After');

  const reports = await readReportsOfJob(crew.disk, jobId);
  expect(reports.map(({ title }) => title)).toEqual(['Before', 'During']);
  const jobs = await Promise.all(
    [mended, before, during, after].map(id => readJobsOfReport(crew.disk, id)),
  );
  expect(jobs.map(({ length }) => length)).toEqual([0, 1, 1, 0]);
});
