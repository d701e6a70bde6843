import type { Piece } from './pieces';
import { covers } from './pipe';
import type { Pipe } from './pipe';
import { traceLimits } from './types';

/** The ends of an inlet that join nothing, and so lead off the map. */
function openEnds({ inlet, length, joins }: Pipe): number[] {
  return (inlet ? [0, length] : []).filter(end =>
    joins.every(({ at }) => Math.abs(at - end) > traceLimits.joinMetres),
  );
}

export function holdsOpenEnd(piece: Piece): boolean {
  return openEnds(piece.pipe).some(end => covers(piece, end));
}

/**
 * Where water enters the network within a piece, if it does. It enters an inlet
 * at its one open end. Where the drawing shows no such end, it may enter anywhere.
 */
export function entryIn(piece: Piece): number | undefined {
  if (!piece.pipe.inlet) {
    return undefined;
  }
  const ends = openEnds(piece.pipe);
  const end = ends.find(at => covers(piece, at));
  return ends.length === 1 ? end : (end ?? (piece.from + piece.to) / 2);
}
