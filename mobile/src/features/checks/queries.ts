import { readShown } from '../../services/database';
import { localApi, localQuery } from '../../services/state';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const IN_ZONE = "WHERE zoneId = ? AND type = 'valve' AND retired = 0";
const LAST_VISIT = "MAX(IFNULL(checkedAt, ''), IFNULL(statusAt, ''))";

export const { useValvesByAgeQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    valvesByAge: localQuery(
      build,
      ['assets'],
      async (
        db,
        { zoneId, most }: { zoneId: string; most: number },
        { now },
      ) => {
        const [valves, [counts]] = await Promise.all([
          // The length puts V-9 before V-10.
          readShown(
            db,
            'assets',
            `${IN_ZONE} ORDER BY ${LAST_VISIT}, LENGTH(code), code LIMIT ${most}`,
            [zoneId],
          ),
          db.query<{ total: number; withinYear: number }>(
            `SELECT COUNT(*) AS total, TOTAL(${LAST_VISIT} > ?) AS withinYear
              FROM shownAssets ${IN_ZONE}`,
            [new Date(now - YEAR_MS).toISOString(), zoneId],
          ),
        ]);
        return { zoneId, valves, ...counts };
      },
    ),
  }),
});
