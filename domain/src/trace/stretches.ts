import { firstCuts } from './pieces';
import type { Piece } from './pieces';
import { pathAlong } from './pipe';
import type { Plane } from './plane';
import type { Stretch } from './types';

function valveBeside(piece: Piece, gate?: Piece): number | undefined {
  return gate && firstCuts(gate, piece)[0]?.at;
}

/** Runs of adjoining pieces, each drawn on up to the valves at its ends. */
export function stretchesOf(
  pieces: readonly Piece[],
  { toPoint }: Plane,
): Stretch[] {
  const all = new Set<Piece | undefined>(pieces);
  return pieces
    .filter(first => !all.has(first.previous))
    .map(first => {
      let last = first;
      while (last.next && all.has(last.next)) {
        last = last.next;
      }
      const { id, code, zoneId } = first.pipe;
      const path = pathAlong(first.pipe, {
        from: valveBeside(first, first.previous) ?? first.from,
        to: valveBeside(last, last.next) ?? last.to,
      });
      return { lineId: id, code, zoneId, points: path.map(toPoint) };
    });
}
