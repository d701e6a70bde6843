import { divide, firstCuts, isGate, pieceAt } from './pieces';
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

/** Undefined if the section passes the limits. Valves in `passed` stop nothing. */
export async function findSection(
  survey: Survey<TraceAsset>,
  burst: Place,
  passed: ReadonlySet<string>,
): Promise<Section | undefined> {
  const divided = new Map<Pipe, Piece[]>();
  const pieceOn = (pipe: Pipe, at: number): Piece => {
    const pieces = divided.get(pipe) ?? divide(pipe, passed);
    divided.set(pipe, pieces);
    return pieceAt(pieces, at);
  };
  const neighbours = (piece: Piece): Piece[] => [
    ...[piece.previous, piece.next].filter(next => next !== undefined),
    ...piece.joins.map(({ other, otherAt }) => pieceOn(other, otherAt)),
  ];

  // A wave at a time, so that each wave's squares are asked for together.
  async function flood(
    starts: Piece[],
    mayEnter: (piece: Piece) => boolean,
  ): Promise<Set<Piece> | undefined> {
    const reached = new Set(starts);
    for (let wave = [...reached]; wave.length > 0;) {
      const joined = wave.flatMap(({ joins }) => joins.map(join => join.other));
      if (!(await survey.extendAlong(joined))) {
        return undefined;
      }
      wave = [...new Set(wave.flatMap(neighbours))].filter(
        piece => mayEnter(piece) && !reached.has(piece),
      );
      wave.forEach(piece => reached.add(piece));
    }
    return reached;
  }

  const wet = await flood([pieceOn(burst.pipe, burst.at)], p => !isGate(p));
  const met =
    wet && (await flood([...wet].flatMap(neighbours).filter(isGate), isGate));
  if (!wet || !met) {
    return undefined;
  }

  // A gate bounds the section if a pipe outside it leads there, if only through other gates.
  const gates = new Set(
    [...met].filter(gate =>
      neighbours(gate).some(piece => !isGate(piece) && !wet.has(piece)),
    ),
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
      .map(cut => cut.valveId),
  );
  const inside = new Map<Pipe, Piece[]>();
  for (const [pipe, pieces] of divided) {
    const own = pieces.filter(
      piece => wet.has(piece) || (met.has(piece) && !gates.has(piece)),
    );
    if (own.length > 0) {
      inside.set(pipe, own);
    }
  }
  return { inside, gates: [...gates], valveIds };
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
