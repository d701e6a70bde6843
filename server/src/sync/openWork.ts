import { END_OF_TIME, openReportStatuses } from '@waterops/domain';
import type { Collection } from '@waterops/domain';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';

// Literals, because a partial index does not serve a bound value.
const isOpenReport = sql<SqlBool>`status in (${sql.join(
  openReportStatuses.map(status => sql.lit(status)),
)})`;
const isOpenJob = sql<SqlBool>`"countsUntil" = ${sql.lit(END_OF_TIME)}`;

/**
 * For each collection that grows with the years, the rows that a crew needs
 * before it can trust the map. The others are history, and can come later.
 */
export const openWork: Partial<Record<Collection, Expression<SqlBool>>> = {
  reports: isOpenReport,
  reportUpdates: sql`"reportId" in (select id from reports where ${isOpenReport})`,
  // "Verify on site" is worked out from these.
  commands: sql`"rejectDetail" = 'under_maintenance'`,
  // The asset itself carries the result of its last check.
  checks: sql.lit(false),
  jobs: isOpenJob,
  jobEvents: sql`"jobId" in (select id from jobs where ${isOpenJob})`,
};
