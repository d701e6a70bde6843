import { isShutoff } from '../../valves';
import { arePiped, isOnUnjoinedLines } from '../doubts';
import { covers, passesThrough } from '../pipe';
import type { Pass, Pipe, Place } from '../pipe';
import { distance } from '../plane';
import type { Xy } from '../plane';
import { MARGIN_METRES } from '../squares';
import type { Square } from '../squares';
import { traceLimits } from '../types';
import type { TraceAsset } from '../types';
import type { PlaneFault } from './types';

const { joinMetres, doubtMetres } = traceLimits;

function nearestFirst(passes: Pass[]): Pass[] {
  return passes.sort((a, b) => a.metres - b.metres);
}

/** True of nearly all that passes an end, and far cheaper to tell than whether pipes lead there. */
function isJoinedAt(end: Place, pass: Pass): boolean {
  const isOnPass = ({ pipe, at }: Place): boolean =>
    pipe === pass.pipe && covers(pass, at);
  return (
    isOnPass(end) ||
    end.pipe.joins.some(
      ({ at, other }) => Math.abs(at - end.at) <= joinMetres && isOnPass(other),
    )
  );
}

/** Ends that stop just short of a line, or run just past it. */
export function nearMisses(squares: Square<TraceAsset>[]): PlaneFault[] {
  const faults: PlaneFault[] = [];
  const listed = new Map<Pipe, Xy[]>();
  for (const { segments, ends } of squares) {
    for (const end of ends) {
      const { pipe, xy } = end;
      // Ends that face each other across one gap are one fault.
      const isListed = (at: Pipe): boolean =>
        (listed.get(at) ?? []).some(gap => distance(gap, xy) <= doubtMetres);
      const missed = nearestFirst(
        passesThrough(segments, xy, doubtMetres).filter(
          pass => !isJoinedAt(end, pass),
        ),
      ).find(pass => !arePiped(segments, xy, end, pass));
      if (missed && !isListed(pipe) && !isListed(missed.pipe)) {
        [pipe, missed.pipe].forEach(at =>
          listed.set(at, [...(listed.get(at) ?? []), xy]),
        );
        faults.push({
          kind: 'near_miss',
          xy,
          code: pipe.code,
          otherCode: missed.pipe.code,
          metres: missed.metres,
        });
      }
    }
  }
  return faults;
}

/** Valves and wells on no line, and shut-off valves on several that do not join there. */
export function misplacedAssets({
  segments,
  assets,
}: Square<TraceAsset>): PlaneFault[] {
  return assets.flatMap(({ asset, xy }): PlaneFault | [] => {
    const { code, type } = asset;
    const on = passesThrough(segments, xy, joinMetres);
    if (on.length > 0) {
      return isShutoff(asset) && isOnUnjoinedLines(segments, xy, on)
        ? { kind: 'valve_on_crossing', xy, code }
        : [];
    }
    const near = nearestFirst(passesThrough(segments, xy, MARGIN_METRES));
    return {
      kind: `${type}_off_line`,
      xy,
      code,
      otherCode: near[0]?.pipe.code,
      metres: near[0]?.metres,
    };
  });
}
