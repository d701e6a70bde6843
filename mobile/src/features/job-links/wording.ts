import type { Job, JobView } from '@waterops/domain';
import { joinFacts } from '../../i18n';
import type { TFunction } from '../../i18n';
import type { Formats } from '../../shared/utils';

export type Progress = Pick<JobView, 'job'> &
  Partial<Pick<JobView, 'done' | 'total'>>;

export function jobTitle(t: TFunction, job: Job): string {
  const { type, title, reversed, plannedFor } = job;
  if (type === 'list') {
    return reversed ? t('jobs.title.reversed', { title }) : title;
  }
  return t(`jobs.title.${plannedFor ? 'planned' : 'burst'}`, { title });
}

export function progressText(
  t: TFunction,
  { job: { state }, done, total }: Progress,
): string {
  const isCounted =
    state === 'closing' || state === 'reopening' || state === 'running';
  return isCounted && total
    ? t(`jobs.progress.${state}`, { done: done ?? 0, total })
    : t(`jobs.state.${state}`);
}

/** How far it has got, and when it is due, began or ended. */
export function jobFacts(
  t: TFunction,
  format: Formats,
  progress: Progress,
): string {
  const { endedAt, startedAt, plannedFor, createdAt } = progress.job;
  return joinFacts(
    progressText(t, progress),
    format.dateTime(endedAt ?? startedAt ?? plannedFor ?? createdAt),
  );
}
