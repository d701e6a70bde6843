import { metresBetween } from '../geometry';
import type { Point } from '../records';
import { cannotStopWater, isShutoff } from '../valves';
import { findDoubts } from './doubts';
import { entryIn } from './inlets';
import { isolate } from './isolate';
import { wellsIn } from './pieces';
import type { Piece } from './pieces';
import { xyAt } from './pipe';
import type { Cut } from './pipe';
import type { Plane } from './plane';
import { isInside, piecesOf } from './section';
import { stretchesOf } from './stretches';
import type {
  Inlet,
  NetworkSource,
  Trace,
  TraceAsset,
  TraceRequest,
} from './types';

function nearestFirst<Thing extends { code: string }>(
  origin: Point,
  things: readonly Thing[],
  placeOf: (thing: Thing) => Point,
): Thing[] {
  return things
    .map(thing => ({ thing, metres: metresBetween(origin, placeOf(thing)) }))
    .sort(
      (a, b) => a.metres - b.metres || (a.thing.code < b.thing.code ? -1 : 1),
    )
    .map(({ thing }) => thing);
}

function inletsIn(pieces: readonly Piece[], { toPoint }: Plane): Inlet[] {
  const inlets = new Map<string, Inlet>();
  for (const piece of pieces) {
    const entry = entryIn(piece);
    if (entry !== undefined) {
      const { code } = piece.pipe;
      inlets.set(code, { code, at: toPoint(xyAt(piece.pipe, entry)) });
    }
  }
  return [...inlets.values()];
}

/** Finds the valves that shut off a burst: shut-off valves that can stop water, open or closed. */
export async function traceSection<A extends TraceAsset>(
  source: NetworkSource<A>,
  request: TraceRequest,
): Promise<Trace<A>> {
  const isolated = await isolate(source, request);
  if (isolated.outcome !== 'traced') {
    return isolated;
  }
  const { survey, burst, atBreak, section } = isolated;
  const pieces = piecesOf(section);
  const at = survey.plane.toPoint(xyAt(burst.pipe, burst.at));
  const assetsOf = (ids: Iterable<string>): A[] =>
    nearestFirst(
      at,
      [...new Set(ids)].flatMap(id => survey.assets.get(id)?.asset ?? []),
      asset => asset,
    );
  const assetsAt = (cuts: Cut[]): A[] =>
    assetsOf(cuts.map(({ asset }) => asset.id));
  const isPassed = (cut: Cut): boolean =>
    isShutoff(cut.asset) &&
    cannotStopWater(cut.asset) &&
    isInside(section, cut);
  return {
    outcome: 'traced',
    at,
    lineCode: burst.pipe.code,
    valves: assetsOf(section.valveIds),
    wells: assetsAt(pieces.flatMap(wellsIn)),
    inlets: nearestFirst(at, inletsIn(pieces, survey.plane), own => own.at),
    valvesAtBreak: assetsAt(atBreak),
    passedValves: assetsAt(
      [...section.inside.keys()].flatMap(({ cuts }) => cuts.filter(isPassed)),
    ),
    doubts: nearestFirst(at, findDoubts(survey, section), doubt => doubt.at),
    stretches: stretchesOf(pieces, survey.plane),
  };
}
