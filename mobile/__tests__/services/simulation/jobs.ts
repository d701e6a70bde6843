import assert from 'node:assert';
import { jobStages, marksToList, marksToMove } from '@waterops/domain';
import { readOpenViews } from '../../../src/services/jobs/records';
import { LINE, lineFields } from '../support/town';

/** A step in the life of an isolation, as the job screens would draft it. */
export async function jobDraft(dice, device, assets) {
  const views = await readOpenViews(device.disk);
  const view = dice.pick(views);
  const traced = assets.slice(0, 4).filter(() => dice.chance(0.7));
  if (!view || dice.chance(0.2)) {
    const marks = marksToList([], traced, views);
    return {
      kind: 'job',
      payload: {
        type: 'isolation',
        lineId: LINE,
        ...lineFields.points[0],
        marks,
      },
    };
  }
  const stage = dice.pick(jobStages);
  const answers = view.steps
    .filter(step => step.state === 'ask')
    .map(({ asset }) => ({
      assetId: asset.id,
      mark: dice.pick(['claimed', 'stays']),
    }));
  const update = dice.pick([
    { stage, marks: marksToMove(view, stage) },
    { marks: marksToList(view.steps, traced, views) },
    { marks: answers },
  ]);
  return {
    kind: 'jobUpdate',
    payload: { jobId: view.job.id, note: 'Why', ...update },
  };
}

/** Goes by the order in which the crews truly acted, and by none of the jobs' own rules. */
export async function checkShutValvesAreOwed({
  server,
  devices,
  actions,
  model,
}) {
  const commands = await server.records('commands');
  const jobs = await server.records('jobs');
  const shutForJob = new Set();
  for (const { id, draft } of actions) {
    const command = commands.find(one => one.id === id);
    const servesJob = job =>
      command.jobIds.includes(job.id) &&
      job.steps.some(step => step.assetId === command.assetId);
    if (['open', 'start'].includes(command?.action)) {
      shutForJob.delete(command.assetId);
    } else if (command && jobs.some(servesJob)) {
      shutForJob.add(command.assetId);
    } else if (model.judged.get(id)?.verdict === 'accepted') {
      draft.payload.marks
        ?.filter(({ mark }) => mark === 'left')
        .forEach(({ assetId }) => shutForJob.delete(assetId));
    }
  }
  const owed = (await readOpenViews(devices[0].disk))
    .flatMap(view => view.steps.filter(step => step.isOwed))
    .map(step => step.asset.id);
  for (const assetId of shutForJob) {
    assert.ok(owed.includes(assetId), `${assetId} is on no reopening list`);
  }
}
