import { metresBetween, rulerAt, toPosition } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { Fix } from '../../services/map';

const compassPoints = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** A position less exact than this cannot tell one street from the next. */
const APPROXIMATE_FROM_METRES = 50;

export interface Guidance {
  metres: number;
  isApproximate: boolean;
  /** Null where the position's error is greater than the distance, so any direction may be right. */
  direction: { degrees: number; name: (typeof compassPoints)[number] } | null;
}

export function guidanceTo(
  target: Point,
  { point, accuracyMetres }: Fix,
): Guidance {
  const metres = metresBetween(point, target);
  const isApproximate = accuracyMetres > APPROXIMATE_FROM_METRES;
  const step = isApproximate ? 10 ** Math.floor(Math.log10(accuracyMetres)) : 1;
  if (metres <= accuracyMetres) {
    const farthest = Math.ceil((metres + accuracyMetres) / step) * step;
    return { metres: Math.max(farthest, 1), isApproximate, direction: null };
  }
  const bearing = rulerAt(point).bearing(toPosition(point), toPosition(target));
  const degrees = (bearing + 360) % 360;
  return {
    metres: Math.round(metres / step) * step,
    isApproximate,
    direction: { degrees, name: compassPoints[Math.round(degrees / 45) % 8] },
  };
}
