import { can, coversZone, isOpenStatus } from '@waterops/domain';
import type { Actor, Report } from '@waterops/domain';
import type { SqlRunner } from '../database/types';
import type { Alert, AlertKind, Marks } from './types';

/** The filing of a report or an update to it, beside the report as it now stands. */
interface Happening
  extends
    Pick<Alert, 'id' | 'aboutId' | 'actorId' | 'at'>,
    Pick<Report, 'priority' | 'status' | 'createdBy' | 'assigneeId'> {
  /** 1 if it filed or reopened the report. */
  opened: number;
  assignedTo: string | null;
  takenFrom: string | null;
  zoneId: string | null;
}

const HAPPENINGS = `SELECT happening.*, priority, reports.status, createdBy, assigneeId,
    COALESCE(assets.zoneId, waterLines.zoneId) AS zoneId
  FROM (
    SELECT id, id AS aboutId, createdBy AS actorId, createdAt AS at, 1 AS opened,
      NULL AS assignedTo, NULL AS takenFrom
    FROM reports WHERE rowid > ?
    UNION ALL
    SELECT id, reportId, authorId, createdAt, reopened, assigneeId, (
      SELECT assigneeId FROM reportUpdates AS earlier
      WHERE later.assigneeId IS NOT NULL AND earlier.assigneeId IS NOT NULL
        AND earlier.reportId = later.reportId AND earlier.createdAt < later.createdAt
      ORDER BY earlier.createdAt DESC LIMIT 1)
    FROM reportUpdates AS later WHERE rowid > ?
  ) AS happening
  CROSS JOIN reports ON reports.id = aboutId
  LEFT JOIN assets ON assets.id = reports.assetId
  LEFT JOIN waterLines ON waterLines.id = reports.lineId
  WHERE at > ?`;

function kindFor(user: Actor, happening: Happening): AlertKind | undefined {
  const { actorId, assignedTo, opened, priority, status, zoneId } = happening;
  if (actorId === user.id) {
    return undefined;
  }
  if (assignedTo === user.id) {
    return 'assigned';
  }
  if (
    opened &&
    priority === 'urgent' &&
    isOpenStatus(status) &&
    can(user, 'progressReports') &&
    zoneId &&
    coversZone(user, zoneId)
  ) {
    return 'urgent';
  }
  const { createdBy, assigneeId, takenFrom } = happening;
  const isUpdate = happening.id !== happening.aboutId;
  return isUpdate && [createdBy, assigneeId, takenFrom].includes(user.id)
    ? 'news'
    : undefined;
}

/** What concerns the user among the reports and updates that arrived after the marks. */
export async function reportAlerts(
  db: Pick<SqlRunner, 'query'>,
  user: Actor,
  marks: Marks,
): Promise<Alert[]> {
  const happenings = await db.query<Happening>(HAPPENINGS, [
    marks.reports,
    marks.reportUpdates,
    marks.madeAfter ?? '',
  ]);
  return happenings.flatMap(happening => {
    const { id, aboutId, actorId, at } = happening;
    const kind = kindFor(user, happening);
    return kind ? { id, kind, aboutId, assetId: null, actorId, at } : [];
  });
}
