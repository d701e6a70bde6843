import {
  boundsAround,
  limits,
  metresBetween,
  openReportStatuses,
} from '@waterops/domain';
import type { Point, Report } from '@waterops/domain';
import { readShown } from '../../services/database';
import type { LocalDatabase, Shown } from '../../services/database';
import { assetsIn } from '../../services/database/map';
import { readOpenReports } from './reportRows';
import type { ListedReport } from './reportRows';
import { withSubjectCodes } from './subjects';

const MOST_NEARBY = 5;

export const OPEN_ON_A_LINE = `lineId IS NOT NULL
  AND status IN ('${openReportStatuses.join("','")}')`;

/** The open reports that someone about to file one at this place may be repeating, nearest first. */
export async function readNearbyReports(
  db: LocalDatabase,
  place: Point,
): Promise<ListedReport[]> {
  const bbox = boundsAround(place, limits.nearbyReportMetres);
  const [west, south, east, north] = bbox;
  const onLines = await readShown(
    db,
    'reports',
    `WHERE ${OPEN_ON_A_LINE} AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?`,
    [south, north, west, east],
  );
  const found: { report: Shown<Report>; metres: number }[] = onLines.map(
    report => ({ report, metres: metresBetween(place, report as Point) }),
  );
  for (const asset of await assetsIn(db, bbox)) {
    for (const report of await readOpenReports(db, asset.id, MOST_NEARBY)) {
      found.push({ report, metres: metresBetween(place, asset) });
    }
  }
  return withSubjectCodes(
    db,
    found
      .filter(({ metres }) => metres <= limits.nearbyReportMetres)
      .sort((one, other) => one.metres - other.metres)
      .slice(0, MOST_NEARBY)
      .map(({ report }) => report),
  );
}
