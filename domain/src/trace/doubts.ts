import { isShutoff } from '../valves';
import { covers, passesThrough } from './pipe';
import type { Pass, Place, Segment, Vertex } from './pipe';
import { distance } from './plane';
import type { Xy } from './plane';
import { reachable } from './reachable';
import { isInside, touches } from './section';
import type { Section } from './section';
import type { Square } from './squares';
import type { Survey } from './survey';
import { traceLimits } from './types';
import type { Doubt, TraceAsset } from './types';

const { joinMetres, doubtMetres } = traceLimits;

/**
 * Whether pipes lead from one place to another within twice `metres` of the spot,
 * through valves too. Fittings drawn close together are then not taken for faults.
 */
export function arePiped(
  segments: readonly Segment[],
  spot: Xy,
  start: Place,
  goal: Place,
  metres: number = doubtMetres,
): boolean {
  const passes = passesThrough(segments, spot, 2 * metres);
  const passAt = ({ pipe, at }: Place): Pass[] =>
    passes.filter(pass => pass.pipe === pipe && covers(pass, at));
  const reached = reachable(passAt(start), pass =>
    pass.pipe.joins
      .filter(join => covers(pass, join.at))
      .flatMap(join => passAt(join.other)),
  );
  return passAt(goal).some(pass => reached.has(pass));
}

/** A valve on these passes is taken to cut every line there, but is really on only one. */
export function isOnUnjoinedLines(
  segments: readonly Segment[],
  xy: Xy,
  [first, ...others]: Pass[],
): boolean {
  return others.some(pass => !arePiped(segments, xy, first, pass, joinMetres));
}

function isAtGate({ gates }: Section, { pipe, at }: Place): boolean {
  return gates.some(gate => gate.pipe === pipe && covers(gate, at));
}

/** The pipe that this end misses, if a join there would let other water in. */
function gapAt(
  section: Section,
  segments: readonly Segment[],
  end: Vertex,
): Pass | undefined {
  const isEndInside = isInside(section, end);
  return passesThrough(segments, end.xy, doubtMetres).find(
    pass =>
      (isEndInside ? !isInside(section, pass) : touches(section, pass)) &&
      !arePiped(segments, end.xy, end, pass),
  );
}

function assetDoubt(
  section: Section,
  segments: readonly Segment[],
  { asset, xy }: Square<TraceAsset>['assets'][number],
): Doubt | undefined {
  const spot = { at: { lat: asset.lat, lng: asset.lng }, code: asset.code };
  const on = passesThrough(segments, xy, joinMetres);
  if (section.valveIds.has(asset.id)) {
    return isOnUnjoinedLines(segments, xy, on)
      ? { ...spot, kind: 'sharedValve' }
      : undefined;
  }
  if (on.some(pass => isInside(section, pass))) {
    return undefined;
  }
  const isStray = (near: Pass): boolean =>
    on.some(pass => isAtGate(section, pass)) ||
    !on.some(pass => arePiped(segments, xy, pass, near));
  return passesThrough(segments, xy, doubtMetres).some(
    near => touches(section, near) && isStray(near),
  )
    ? { ...spot, kind: asset.type === 'valve' ? 'nearValve' : 'nearWell' }
    : undefined;
}

export function findDoubts(
  survey: Survey<TraceAsset>,
  section: Section,
): Doubt[] {
  const doubts: Doubt[] = [];
  const gaps: Xy[] = [];
  for (const { segments, ends, assets } of survey.squares.values()) {
    const own = segments.filter(({ pipe }) => section.inside.has(pipe));
    const isNear = ({ xy }: { xy: Xy }): boolean =>
      passesThrough(own, xy, doubtMetres).length > 0;
    for (const end of ends.filter(isNear)) {
      const missed = gapAt(section, segments, end);
      // Two ends that face each other are one gap.
      if (missed && gaps.every(gap => distance(gap, end.xy) > doubtMetres)) {
        gaps.push(end.xy);
        doubts.push({
          kind: 'gap',
          at: survey.plane.toPoint(end.xy),
          code: end.pipe.code,
          otherCode: missed.pipe.code,
        });
      }
    }
    doubts.push(
      ...assets
        .filter(({ asset }) => asset.type === 'well' || isShutoff(asset))
        .filter(isNear)
        .flatMap(placed => assetDoubt(section, segments, placed) ?? []),
    );
  }
  return doubts;
}
