import { covers } from './pipe';
import type { Cut, Join, Pipe, Place, Span } from './pipe';
import { traceLimits } from './types';
import type { TraceAsset } from './types';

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

type Stops = (valve: TraceAsset) => boolean;

export function isGate(piece: Piece): boolean {
  return piece.cuts.length > 0;
}

export function middleOf({ pipe, from, to }: Piece): Place {
  return { pipe, at: (from + to) / 2 };
}

export function wellsIn(piece: Piece): Cut[] {
  return piece.pipe.wells.filter(({ at }) => covers(piece, at));
}

function pieceAt(pieces: readonly Piece[], at: number): Piece {
  const first = pieces.find(piece => covers(piece, at))!;
  const { next } = first;
  return next && covers(next, at) && isGate(next) ? next : first;
}

function divide(pipe: Pipe, stops: Stops): Piece[] {
  const pieces: Piece[] = [];
  const add = (from: number, to: number, cuts: Cut[]): void => {
    const previous = pieces[pieces.length - 1];
    const piece = {
      pipe,
      from,
      to,
      cuts,
      joins: [],
      previous,
      next: undefined,
    };
    if (previous) {
      previous.next = piece;
    }
    pieces.push(piece);
  };

  let reached = 0;
  const cuts = pipe.cuts.filter(({ asset }) => stops(asset));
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

/** Surveyed pipes as pieces, with a gate at each valve that `stops` picks. */
export class Division {
  private readonly divided = new Map<Pipe, Piece[]>();

  constructor(private readonly stops: Stops) {}

  piecesOf(pipe: Pipe): Piece[] {
    let pieces = this.divided.get(pipe);
    if (!pieces) {
      pieces = divide(pipe, this.stops);
      this.divided.set(pipe, pieces);
    }
    return pieces;
  }

  pieceAt({ pipe, at }: Place): Piece {
    return pieceAt(this.piecesOf(pipe), at);
  }

  neighbours({ previous, next, joins }: Piece): Piece[] {
    return [
      ...[previous, next].filter(piece => piece !== undefined),
      ...joins.map(({ other }) => this.pieceAt(other)),
    ];
  }
}

/** The valves that water meets first on entering a gate from a piece beside it. */
export function firstCuts(gate: Piece, from: Piece): Cut[] {
  if (from.next !== gate && from.previous !== gate) {
    return gate.cuts;
  }
  const depth = (cut: Cut): number => Math.abs(cut.at - from.from);
  const least = Math.min(...gate.cuts.map(depth));
  return gate.cuts.filter(
    cut => depth(cut) <= least + traceLimits.samePlaceMetres,
  );
}
