import type { Point, Report } from '@waterops/domain';
import type { Shown } from '../../services/database';
import { localApi, localQuery } from '../../services/state';
import { OPEN_ON_A_LINE, readNearbyReports } from './nearby';
import { readSubject } from './subjects';

type PinnedReport = Shown<
  Pick<Report, 'id' | 'title' | 'priority' | 'status'> & Point
> & { code: string | null; zoneId: string | null };

// A join would read the whole view of lines.
const ofLine = (column: string): string =>
  `COALESCE((SELECT ${column} FROM pendingWaterLines WHERE id = lineId),
    (SELECT ${column} FROM waterLines WHERE id = lineId)) AS ${column}`;

export const { useNearbyReportsQuery, usePinnedReportsQuery, useSubjectQuery } =
  localApi.injectEndpoints({
    endpoints: build => ({
      subject: localQuery(build, ['assets', 'waterLines'], readSubject),
      nearbyReports: localQuery(
        build,
        ['reports', 'assets'],
        readNearbyReports,
      ),
      pinnedReports: localQuery<PinnedReport[]>(
        build,
        ['reports', 'waterLines'],
        db =>
          db.query(
            `SELECT id, title, priority, status, lat, lng, unsent,
              ${ofLine('code')}, ${ofLine('zoneId')}
            FROM shownReports WHERE ${OPEN_ON_A_LINE} ORDER BY +createdAt DESC`,
          ),
      ),
    }),
  });
