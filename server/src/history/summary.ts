import { outcomes } from '@waterops/domain';
import type { Actor, MonthSummary } from '@waterops/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { fromCollection } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader } from '../store/types';
import { historyQuerySchema, timeOrDay } from './commandHistory';
import { matchingCommands, reviewedZones } from './matching';

const HOUR_MS = 3_600_000;
const LONGEST_DAYS = 32;

function hoursBetween(start: string, end: string): number {
  // Two devices' clocks can put an end just before its start.
  return Math.max(Date.parse(end) - Date.parse(start), 0) / HOUR_MS;
}

export const summaryQuerySchema = z
  .object({
    from: timeOrDay('00:00:00.000'),
    to: timeOrDay('23:59:59.999'),
    zoneId: historyQuerySchema.shape.zoneId,
  })
  .refine(
    ({ from, to }) => from <= to && hoursBetween(from, to) <= LONGEST_DAYS * 24,
    { path: ['to'], error: `must be within ${LONGEST_DAYS} days after "from"` },
  );

function median(values: number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return sorted.length > 0
    ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
    : null;
}

/** What was done in the reviewer's zones between two times, both included. */
export async function readSummary(
  reader: Reader,
  reviewer: Actor,
  { from, to, zoneId }: z.infer<typeof summaryQuerySchema>,
  now: string,
): Promise<MonthSummary> {
  const zoneIds = await reviewedZones(reader, reviewer, zoneId);
  const inZones = reader.isAnyOf('zoneId', zoneIds);
  const during = (
    table: 'reports' | 'checks' | 'jobs',
    time: string,
  ): CollectionQuery =>
    fromCollection(reader, table).where(time, '>=', from).where(time, '<=', to);
  const reports = (time: string): CollectionQuery =>
    during('reports', time).where(sql<boolean>`(
      (select ${inZones} from assets where id = "assetId") or
      (select ${inZones} from "waterLines" where id = "lineId")
    )`);
  const countOf = async (
    column: string,
    rows: CollectionQuery,
  ): Promise<number> => {
    const [[count]] = await reader.selectCells(
      rows.select(eb => eb.fn.count(column).distinct().as('count')),
    );
    return Number(count);
  };
  const spansOf = (
    rows: CollectionQuery,
    start: string,
    end: string,
  ): Promise<{ start: string; end: string | null }[]> =>
    rows
      .select([
        sql.raw<string>(start).as('start'),
        sql.raw<string | null>(end).as('end'),
      ])
      .execute();

  const repairs = await spansOf(
    reports('resolvedAt'),
    '"createdAt"',
    '"resolvedAt"',
  );
  const outages = await spansOf(
    during('jobs', 'waterOffAt').where(inZones),
    '"waterOffAt"',
    'coalesce("waterBackAt", "endedAt")',
  );
  const [repairHours, outageHours] = [repairs, outages].map(spans =>
    spans.map(({ start, end }) => hoursBetween(start, end ?? now)),
  );
  return {
    reportsFiled: await countOf('seq', reports('createdAt')),
    reportsResolved: repairs.length,
    medianHoursToResolve: median(repairHours),
    isolations: outages.length,
    isolationsStillOff: outages.filter(outage => !outage.end).length,
    isolationHours: outageHours.reduce((sum, hours) => sum + hours, 0),
    valvesTurned: await countOf(
      'assetId',
      matchingCommands(reader, { zoneId: zoneIds, state: outcomes, from, to })
        .where('action', 'in', ['open', 'close'])
        // A superseded command was carried out too.
        .where(sql`coalesce("rejectReason", 'superseded')`, '=', 'superseded'),
    ),
    valvesChecked: await countOf(
      'assetId',
      during('checks', 'createdAt').where(
        sql<boolean>`(select type = 'valve' and ${inZones} from assets where id = "assetId")`,
      ),
    ),
  };
}
