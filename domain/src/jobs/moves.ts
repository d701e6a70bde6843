import type { Mark } from '../kinds/jobUpdate';
import type { Asset, JobStage } from '../records';
import type { JobView, StepView } from './view';

function isHeldElsewhere({ isOwed, heldBy }: StepView): boolean {
  return isOwed && heldBy.length > 0;
}

/** The steps that ending the job now would leave undone, which takes a note. */
export function looseEnds<A extends Asset>(
  { job, steps }: JobView<A>,
  stage: JobStage,
): StepView<A>[] {
  if (stage !== 'finished' && stage !== 'cancelled') {
    return [];
  }
  return steps.filter(step =>
    job.type === 'list'
      ? step.state === 'due' && stage === 'finished'
      : step.state === 'ask' || (step.isOwed && !isHeldElsewhere(step)),
  );
}

/** What goes with a move to `stage`: held valves pass on, and loose ends are left. */
export function marksToMove(view: JobView, stage: JobStage): Mark[] {
  const passes = view.job.type === 'isolation' && stage !== 'closing';
  return [
    ...(passes ? view.steps.filter(isHeldElsewhere) : []).map(
      ({ asset, heldBy }): Mark => ({
        assetId: asset.id,
        mark: 'passed',
        jobId: heldBy[0].id,
      }),
    ),
    ...looseEnds(view, stage).map(({ asset }): Mark => ({
      assetId: asset.id,
      mark: 'left',
    })),
  ];
}

/**
 * What makes an isolation's `steps` agree with a trace that `needed` these assets.
 * One that is already shut for another isolation is shut for this one too.
 */
export function marksToList(
  steps: readonly StepView[],
  needed: readonly { id: string }[],
  openJobs: readonly JobView[],
): Mark[] {
  const needs = new Map(steps.map(({ asset, need }) => [asset.id, need]));
  const neededIds = new Set(needed.map(({ id }) => id));
  const owedBy = new Map(
    openJobs
      .filter(({ job }) => job.type === 'isolation')
      .flatMap(other =>
        other.steps
          .filter(step => step.isOwed)
          .map(step => [step.asset.id, other.job.id] as const),
      ),
  );
  const added = [...neededIds]
    .filter(assetId => needs.get(assetId) !== 'listed')
    .map((assetId): Mark => {
      const jobId = !needs.has(assetId) && owedBy.get(assetId);
      return jobId
        ? { assetId, mark: 'inherited', jobId }
        : { assetId, mark: 'listed' };
    });
  const spared = [...needs]
    .filter(([assetId, need]) => need === 'listed' && !neededIds.has(assetId))
    .map(([assetId]): Mark => ({ assetId, mark: 'spare' }));
  return [...added, ...spared];
}
