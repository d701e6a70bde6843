import { openReportStatuses, priorities } from '@waterops/domain';
import type { Cell, Priority, Report, ReportStatus } from '@waterops/domain';
import { readShown } from '../../services/database';
import type { LocalDatabase, Shown } from '../../services/database';
import { withSubjectCodes } from './subjects';

export const reportTabs = ['open', 'mine', 'done'] as const;
export type ReportTab = (typeof reportTabs)[number];

export type ListedReport = Shown<Report> & { subjectCode: string | undefined };

/** The last row of a page, and the run that it belongs to. */
export interface Bookmark extends Pick<Report, 'id' | 'createdAt'> {
  run: number;
}

export interface ReportPage {
  reports: ListedReport[];
  next: Bookmark | null;
}

/** Reports of one priority, which an index gives newest first with nothing to sort. */
interface Run {
  statuses: readonly ReportStatus[];
  priority: Priority;
}

const PAGE_SIZE = 40;
const urgentFirst = [...priorities].reverse();

function runsOf(...stages: (readonly ReportStatus[])[]): Run[] {
  return stages.flatMap(statuses =>
    urgentFirst.map(priority => ({ statuses, priority })),
  );
}

// What still needs someone comes before what is finished.
const runsByTab: Record<ReportTab, Run[]> = {
  open: runsOf(openReportStatuses),
  mine: runsOf(openReportStatuses, ['resolved', 'closed']),
  done: runsOf(['resolved'], ['closed']),
};

function readRun(
  db: LocalDatabase,
  { statuses, priority }: Run,
  userId: string | null,
  after: Bookmark | null,
  limit: number,
): Promise<Shown<Report>[]> {
  // The plus keeps the planner off the index on status, which would need a sort.
  let where = `priority = ? AND +status IN (${statuses.map(() => '?')})`;
  const params: Cell[] = [priority, ...statuses];
  if (userId) {
    where += ' AND ? IN (createdBy, assigneeId)';
    params.push(userId);
  }
  if (after) {
    where += ' AND createdAt <= ? AND (createdAt < ? OR id < ?)';
    params.push(after.createdAt, after.createdAt, after.id);
  }
  return readShown(
    db,
    'reports',
    `WHERE ${where} ORDER BY createdAt DESC, id DESC LIMIT ${limit}`,
    params,
  );
}

export async function readReportPage(
  db: LocalDatabase,
  tab: ReportTab,
  userId: string,
  after: Bookmark | null,
): Promise<ReportPage> {
  const runs = runsByTab[tab];
  const reports: Shown<Report>[] = [];
  let next: Bookmark | null = null;
  for (let run = after?.run ?? 0; run < runs.length && !next; run++) {
    reports.push(
      ...(await readRun(
        db,
        runs[run],
        tab === 'mine' ? userId : null,
        run === after?.run ? after : null,
        PAGE_SIZE - reports.length,
      )),
    );
    if (reports.length === PAGE_SIZE) {
      const { id, createdAt } = reports[PAGE_SIZE - 1];
      next = { run, id, createdAt };
    }
  }

  return { reports: await withSubjectCodes(db, reports), next };
}

/** One asset's open reports, urgent first and then newest first. */
export function readOpenReports(
  db: LocalDatabase,
  assetId: string,
  limit: number,
): Promise<Shown<Report>[]> {
  return readShown(
    db,
    'reports',
    `WHERE assetId = ? AND +status IN (${openReportStatuses.map(() => '?')})
      ORDER BY instr(?, priority), createdAt DESC, id DESC LIMIT ${limit}`,
    [assetId, ...openReportStatuses, urgentFirst.join()],
  );
}
