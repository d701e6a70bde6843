import { distance } from '../plane';
import type { Square } from '../squares';
import { traceLimits } from '../types';
import type { TraceAsset } from '../types';
import type { PlaneFault } from './types';

type Placed = Square<TraceAsset>['assets'][number];

const { joinMetres } = traceLimits;

/** Valves, or wells, at one place. Each is given once, beside the first that was found there. */
export function doubledAssets(squares: Square<TraceAsset>[]): PlaneFault[] {
  const westFirst = squares
    .flatMap(({ assets }) => assets)
    .sort((a, b) => a.xy[0] - b.xy[0]);
  const faults: PlaneFault[] = [];
  const inReach: Placed[] = [];
  for (const placed of westFirst) {
    const { asset, xy } = placed;
    while (inReach.length > 0 && xy[0] - inReach[0].xy[0] > joinMetres) {
      inReach.shift();
    }
    const first = inReach.find(
      other =>
        Math.abs(other.xy[1] - xy[1]) <= joinMetres &&
        other.asset.type === asset.type &&
        distance(other.xy, xy) <= joinMetres,
    );
    if (first) {
      const [code, otherCode] = [first.asset.code, asset.code].sort();
      const metres = distance(first.xy, xy);
      const kind = `${asset.type}s_at_one_place` as const;
      faults.push({ kind, xy, code, otherCode, metres });
    } else {
      inReach.push(placed);
    }
  }
  return faults;
}
