import {
  boundsAround,
  metresBetween,
  nearestPointOnLine,
  traceLimits,
} from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { LocalDatabase } from '../../services/database';
import { linesIn } from '../../services/database/map';
import { assetsNear, linesNear } from '../../services/database/map/bands';
import { boxOf } from '../../services/database/map/grid';

export const FAR_KILOMETRES = 5;

interface Spot {
  point: Point;
  /** The record being edited, whose old place does not count. */
  ownId?: string;
}

export interface NearLine {
  code: string;
  /** Its nearest point. */
  at: Point;
  metres: number;
  /** Whether a trace takes the spot to be on it. */
  isJoined: boolean;
}

export async function nearestLine(
  db: LocalDatabase,
  { point, ownId }: Spot,
): Promise<NearLine | null> {
  const { searchMetres, joinMetres } = traceLimits;
  const [nearest] = (await linesIn(db, boundsAround(point, searchMetres)))
    .filter(({ id }) => id !== ownId)
    .map(({ code, points }) => {
      const at = nearestPointOnLine(points, point);
      const metres = metresBetween(point, at);
      return { code, at, metres, isJoined: metres <= joinMetres };
    })
    .filter(({ metres }) => metres <= searchMetres)
    .sort((a, b) => a.metres - b.metres);
  return nearest ?? null;
}

/** Why a place may be a slip of the hand, if it may. The first record of a network is never doubted. */
export async function doubtAbout(
  db: LocalDatabase,
  { point, ownId }: Required<Spot>,
): Promise<'swapped' | 'far' | null> {
  const hasAny = async (assets: string, lines: string): Promise<boolean> => {
    const rows = await db.query(
      `SELECT 1 FROM shownAssets WHERE ${assets} AND id != ? UNION ALL
       SELECT 1 FROM shownWaterLines WHERE ${lines} AND id != ? LIMIT 1`,
      [ownId, ownId],
    );
    return rows.length > 0;
  };
  const isNear = (place: Point): Promise<boolean> => {
    const box = boxOf(boundsAround(place, FAR_KILOMETRES * 1_000));
    return hasAny(assetsNear(box), linesNear(box));
  };

  if ((await isNear(point)) || !(await hasAny('retired = 0', 'retired = 0'))) {
    return null;
  }
  const swapped = { lat: point.lng, lng: point.lat };
  return Math.abs(swapped.lat) < 90 && (await isNear(swapped))
    ? 'swapped'
    : 'far';
}
