import { metresBetween } from '../geometry';
import type { Point } from '../records';
import { findDoubts } from './doubts';
import { firstCuts } from './pieces';
import type { Piece } from './pieces';
import { covers, passesThrough, pathAlong, xyAt } from './pipe';
import type { Span } from './pipe';
import { findSection, isInside } from './section';
import type { Section } from './section';
import { Survey } from './survey';
import { traceLimits } from './types';
import type { NetworkSource, Trace, TraceAsset, TraceRequest } from './types';

/** Runs of adjoining pieces, each drawn on up to the valves at its ends. */
function spansOf(pieces: readonly Piece[]): Span[] {
  const edge = (piece: Piece, gate: Piece | undefined): number | undefined =>
    gate && firstCuts(gate, piece)[0]?.at;
  const firsts = pieces.filter((piece, i) => pieces[i - 1]?.next !== piece);
  const lasts = pieces.filter((piece, i) => pieces[i + 1]?.previous !== piece);
  return firsts.map((first, run) => ({
    from: edge(first, first.previous) ?? first.from,
    to: edge(lasts[run], lasts[run].next) ?? lasts[run].to,
  }));
}

function wellsOn<A extends TraceAsset>(
  survey: Survey<A>,
  section: Section,
): A[] {
  return [...survey.squares.values()].flatMap(({ segments, assets }) =>
    assets
      .filter(
        ({ asset, xy }) =>
          asset.type === 'well' &&
          passesThrough(segments, xy, traceLimits.joinMetres).some(pass =>
            isInside(section, pass),
          ),
      )
      .map(({ asset }) => asset),
  );
}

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

/** Finds the valves that shut off a burst. Every valve counts, whatever its status. */
export async function traceSection<A extends TraceAsset>(
  source: NetworkSource<A>,
  request: TraceRequest,
): Promise<Trace<A>> {
  const survey = new Survey(source, request.at);
  const { segments } = await survey.start();
  const near = passesThrough(segments, [0, 0], traceLimits.searchMetres).sort(
    (a, b) => a.metres - b.metres || (a.pipe.code < b.pipe.code ? -1 : 1),
  );
  const burst = near.find(({ pipe }) => pipe.id === request.lineId) ?? near[0];
  if (!burst) {
    return { outcome: 'noLine' };
  }
  if (!(await survey.extendAlong([burst.pipe]))) {
    return { outcome: 'tooLarge' };
  }
  const atBreak = burst.pipe.cuts
    .filter(cut => covers(cut, burst.at))
    .map(cut => cut.valveId);
  const passed = new Set([...atBreak, ...(request.stuck ?? [])]);
  const section = await findSection(survey, burst, passed);
  if (!section) {
    return { outcome: 'tooLarge' };
  }

  const { toPoint } = survey.plane;
  const at = toPoint(xyAt(burst.pipe, burst.at));
  const ordered = (assets: A[]): A[] => nearestFirst(at, assets, own => own);
  const valvesOf = (ids: Iterable<string>): A[] =>
    ordered([...ids].flatMap(id => survey.valves.get(id) ?? []));
  return {
    outcome: 'traced',
    at,
    lineCode: burst.pipe.code,
    valves: valvesOf(section.valveIds),
    wells: ordered(wellsOn(survey, section)),
    valvesAtBreak: valvesOf(atBreak),
    doubts: nearestFirst(at, findDoubts(survey, section), doubt => doubt.at),
    stretches: [...section.inside].flatMap(([pipe, pieces]) =>
      spansOf(pieces).map(span => ({
        code: pipe.code,
        points: pathAlong(pipe, span).map(toPoint),
      })),
    ),
  };
}
