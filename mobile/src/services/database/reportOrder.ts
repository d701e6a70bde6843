import { isOpenStatus, priorities, searchForm } from '@waterops/domain';
import type { Cell, Report } from '@waterops/domain';

/** An open report's `listOrder` is at least this, and a finished one's is less. */
export const OPEN_FROM = '1';

/** Reports that a device stored before `resolvedAt` existed have only their last change. */
export function finishedAtOf(
  report: Pick<Report, 'status' | 'resolvedAt' | 'updatedAt'>,
): string | null {
  return isOpenStatus(report.status)
    ? null
    : (report.resolvedAt ?? report.updatedAt);
}

/**
 * `listOrder` and `searchText`. From the greatest down, the order is: open reports,
 * urgent and then newest first, and after them the rest, latest finished first.
 */
export function reportListCells(
  report: Pick<
    Report,
    'title' | 'priority' | 'status' | 'createdAt' | 'updatedAt' | 'resolvedAt'
  >,
): Cell[] {
  const finishedAt = finishedAtOf(report);
  return [
    finishedAt
      ? `0${finishedAt}`
      : `${OPEN_FROM}${priorities.indexOf(report.priority)}${report.createdAt}`,
    searchForm(report.title),
  ];
}
