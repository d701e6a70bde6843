import { boundsOf, decodePoints } from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { sql } from 'kysely';
import type { Reader } from '../../store/types';
import { tryRow } from '../problems';
import type { SourceRow } from '../readers/source';
import type { Job } from './plan';
import { cornersOf, reachCheck } from './reach';
import type { BoundedZone, ZoneFinder } from './zoneFinder';

const SAMPLE_SIZE = 1_000;

export async function readZones({ db }: Reader): Promise<BoundedZone[]> {
  const rows = await db
    .selectFrom('zones')
    .select(['id', 'name', 'boundary'])
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    ...row,
    boundary: JSON.parse(row.boundary ?? '[]'),
  }));
}

/** Points that span the network: exactly for assets and zones, by a sample for lines. */
async function networkCorners(
  { db }: Reader,
  zones: ZoneFinder,
): Promise<Point[]> {
  const { rows: assetBounds } = await sql<Record<string, number>>`
    select min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north
    from assets where retired = 0 having count(*) > 0
  `.execute(db);
  const lines = await db
    .selectFrom('waterLines')
    .select('points')
    .where('retired', '=', 0)
    .orderBy('id')
    .limit(SAMPLE_SIZE)
    .execute();
  return [
    ...assetBounds.map(row => Object.values(row) as Bbox),
    ...lines.map(({ points }) => boundsOf(decodePoints(points))),
    ...zones.outlines.map(({ bounds }) => bounds),
  ].flatMap(cornersOf);
}

/** Returns a check that throws for points too far away to belong to this city. */
export async function distanceCheck(
  { store, options, rows }: Job,
  zones: ZoneFinder,
  pointsOf: (row: SourceRow) => Point[],
): Promise<(points: readonly Point[]) => void> {
  const sample: Point[] = [];
  const step = Math.ceil(rows.length / SAMPLE_SIZE);
  for (let index = 0; index < rows.length; index += step) {
    tryRow(0, [], () => sample.push(...pointsOf(rows[index]).slice(0, 1)));
  }
  const network = await networkCorners(store, zones);
  return options.allowFar || network.length + sample.length === 0
    ? () => {}
    : reachCheck(network, sample);
}
