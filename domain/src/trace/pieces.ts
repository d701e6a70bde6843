import { covers } from './pipe';
import type { Cut, Join, Pipe, Span } from './pipe';

/**
 * A pipe is divided into gates, which are the parts within reach of a valve,
 * and the free pieces between them. A junction at a valve therefore lies in a
 * gate, and so is cut off from every arm.
 */
export interface Piece extends Span {
  pipe: Pipe;
  /** None in a free piece, and more than one where valves stand close together. */
  cuts: Cut[];
  joins: Join[];
  previous?: Piece;
  next?: Piece;
}

/** The map cannot tell in which order valves this close together stand. */
const SAME_PLACE_METRES = 0.05;

export function isGate(piece: Piece): boolean {
  return piece.cuts.length > 0;
}

export function pieceAt(pieces: readonly Piece[], at: number): Piece {
  const [first, second] = pieces.filter(piece => covers(piece, at));
  return second && isGate(second) ? second : first;
}

export function divide(pipe: Pipe, passed: ReadonlySet<string>): Piece[] {
  const pieces: Piece[] = [];
  const add = (from: number, to: number, cuts: Cut[]): void => {
    const previous = pieces[pieces.length - 1];
    const piece = { pipe, from, to, cuts, joins: [], previous };
    if (previous) {
      previous.next = piece;
    }
    pieces.push(piece);
  };

  let reached = 0;
  const cuts = pipe.cuts.filter(cut => !passed.has(cut.valveId));
  for (const cut of cuts.sort((a, b) => a.from - b.from)) {
    const last = pieces[pieces.length - 1];
    if (last && cut.from <= reached) {
      last.cuts.push(cut);
      last.to = Math.max(reached, cut.to);
    } else {
      if (cut.from > reached) {
        add(reached, cut.from, []);
      }
      add(cut.from, cut.to, [cut]);
    }
    reached = Math.max(reached, cut.to);
  }
  if (reached < pipe.length || pieces.length === 0) {
    add(reached, pipe.length, []);
  }
  for (const join of pipe.joins) {
    pieceAt(pieces, join.at).joins.push(join);
  }
  return pieces;
}

/** The valves that water meets first on entering a gate from a piece beside it. */
export function firstCuts(gate: Piece, from: Piece): Cut[] {
  if (from.next !== gate && from.previous !== gate) {
    return gate.cuts;
  }
  const depth = (cut: Cut): number => Math.abs(cut.at - from.from);
  const least = Math.min(...gate.cuts.map(depth));
  return gate.cuts.filter(cut => depth(cut) <= least + SAME_PLACE_METRES);
}
