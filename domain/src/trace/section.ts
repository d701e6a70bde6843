import { holdsOpenEnd } from './inlets';
import { Division, firstCuts, isGate } from './pieces';
import type { Piece } from './pieces';
import type { Pass, Pipe, Place } from './pipe';
import type { Survey } from './survey';
import type { TraceAsset } from './types';

/** What a flood from the break reaches, and what stops it. */
export interface Section {
  /** Each pipe's pieces in the section. */
  inside: Map<Pipe, Piece[]>;
  /** The gates that keep other water out. */
  gates: Piece[];
  valveIds: Set<string>;
}

/** Whether an inlet, or a pipe outside the section, leads straight to a gate. */
export function keepsWaterOut(
  division: Division,
  gate: Piece,
  wet: ReadonlySet<Piece>,
): boolean {
  return (
    holdsOpenEnd(gate) ||
    division.neighbours(gate).some(piece => !isGate(piece) && !wet.has(piece))
  );
}

/** Undefined if the section passes the limits. Only the valves that `stops` picks can bound it. */
export async function findSection(
  survey: Survey<TraceAsset>,
  burst: Place,
  stops: (valve: TraceAsset) => boolean,
): Promise<Section | undefined> {
  const division = new Division(stops);
  const neighbours = (piece: Piece): Piece[] => division.neighbours(piece);

  // A wave at a time, so that each wave's squares are asked for together.
  async function flood(
    starts: Piece[],
    mayEnter: (piece: Piece) => boolean,
  ): Promise<Set<Piece> | undefined> {
    const reached = new Set(starts);
    for (let wave = [...reached]; wave.length > 0;) {
      if (!(await survey.extendAround(wave)) || survey.isPastLimits()) {
        return undefined;
      }
      wave = [...new Set(wave.flatMap(neighbours))].filter(
        piece => mayEnter(piece) && !reached.has(piece),
      );
      wave.forEach(piece => reached.add(piece));
    }
    return reached;
  }

  const wet = await flood([division.pieceAt(burst)], p => !isGate(p));
  const met =
    wet && (await flood([...wet].flatMap(neighbours).filter(isGate), isGate));
  if (!wet || !met) {
    return undefined;
  }

  // Water may also come to a gate through other gates.
  const gates = new Set(
    [...met].filter(gate => keepsWaterOut(division, gate, wet)),
  );
  for (const gate of gates) {
    neighbours(gate)
      .filter(isGate)
      .forEach(linked => gates.add(linked));
  }

  const valveIds = new Set(
    [...wet]
      .flatMap(piece =>
        neighbours(piece)
          .filter(next => gates.has(next))
          .flatMap(gate => firstCuts(gate, piece)),
      )
      .map(({ asset }) => asset.id),
  );
  const inside = new Map<Pipe, Piece[]>();
  for (const piece of [...wet, ...met].filter(own => !gates.has(own))) {
    inside.set(piece.pipe, [...(inside.get(piece.pipe) ?? []), piece]);
  }
  return { inside, gates: [...gates], valveIds };
}

export function piecesOf({ inside }: Section): Piece[] {
  return [...inside.values()].flat();
}

/** Whether any of a pass lies in the section. */
export function touches(
  { inside }: Section,
  { pipe, from, to }: Pick<Pass, 'pipe' | 'from' | 'to'>,
): boolean {
  return (inside.get(pipe) ?? []).some(
    piece => piece.from <= to && from <= piece.to,
  );
}

export function isInside(section: Section, { pipe, at }: Place): boolean {
  return touches(section, { pipe, from: at, to: at });
}
