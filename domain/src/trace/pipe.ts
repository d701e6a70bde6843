import { between, clamp, distance, isWithinReach } from './plane';
import type { Plane, Xy } from './plane';
import type { TraceAsset, TraceLine } from './types';

/** Part of a pipe, in metres from its first point. */
export interface Span {
  from: number;
  to: number;
}

export interface Place {
  pipe: Pipe;
  at: number;
}

export interface Vertex extends Place {
  xy: Xy;
}

/** One run of a pipe through a circle. `at` is where it is nearest to the centre, `metres` away. */
export interface Pass extends Span, Place {
  metres: number;
}

/** Where a valve or a well stands on a pipe. */
export interface Cut extends Pass {
  asset: TraceAsset;
}

export interface Join {
  at: number;
  other: Place;
}

/** A line on the plane. Its cuts, wells and joins are complete once the squares along it are read. */
export interface Pipe extends Pick<
  TraceLine,
  'id' | 'code' | 'zoneId' | 'inlet'
> {
  path: Xy[];
  /** How far along the pipe each point of the path is. */
  stations: number[];
  length: number;
  /** The valves that its water runs through. */
  cuts: Cut[];
  wells: Cut[];
  joins: Join[];
}

/** From `path[index]` to the next point. */
export interface Segment {
  pipe: Pipe;
  index: number;
}

export function layPipe(
  { id, code, zoneId, inlet, points }: TraceLine,
  plane: Plane,
): Pipe {
  const path = points.map(plane.toXy);
  let length = 0;
  const stations = path.map((xy, index) => {
    length += index && distance(path[index - 1], xy);
    return length;
  });
  return {
    id,
    code,
    zoneId,
    inlet,
    path,
    stations,
    length,
    cuts: [],
    wells: [],
    joins: [],
  };
}

export function covers({ from, to }: Span, at: number): boolean {
  return from <= at && at <= to;
}

export function xyAt({ path, stations }: Pipe, at: number): Xy {
  const next = stations.findIndex(station => station > at);
  if (next < 0) {
    return path[path.length - 1];
  }
  const start = stations[next - 1];
  return between(
    path[next - 1],
    path[next],
    (at - start) / (stations[next] - start),
  );
}

export function pathAlong(pipe: Pipe, { from, to }: Span): Xy[] {
  const inner = pipe.path.filter(
    (_, index) => from < pipe.stations[index] && pipe.stations[index] < to,
  );
  return [xyAt(pipe, from), ...inner, xyAt(pipe, to)];
}

function passOf(
  { pipe, index }: Segment,
  centre: Xy,
  radius: number,
): Pass | undefined {
  const a = pipe.path[index];
  const b = pipe.path[index + 1];
  if (!isWithinReach(a, b, centre, radius)) {
    return undefined;
  }
  const length = distance(a, b);
  const [x, y] = [centre[0] - a[0], centre[1] - a[1]];
  const along = length && (x * (b[0] - a[0]) + y * (b[1] - a[1])) / length;
  const share = length && clamp(along / length, 0, 1);
  const metres = distance(centre, between(a, b, share));
  if (metres > radius) {
    return undefined;
  }
  const halfChord =
    length &&
    Math.sqrt(Math.max(radius ** 2 - (x * x + y * y - along ** 2), 0));
  const station = (offset: number): number =>
    pipe.stations[index] + clamp(offset, 0, length);
  return {
    pipe,
    from: station(along - halfChord),
    to: station(along + halfChord),
    at: station(along),
    metres,
  };
}

/** A pipe that leaves the circle and comes back passes twice. Each pipe's segments must be in order. */
export function passesThrough(
  segments: readonly Segment[],
  centre: Xy,
  radius: number,
): Pass[] {
  const passes: Pass[] = [];
  for (const segment of segments) {
    const pass = passOf(segment, centre, radius);
    if (!pass) {
      continue;
    }
    const last = passes[passes.length - 1];
    if (last?.pipe === pass.pipe && pass.from <= last.to) {
      passes[passes.length - 1] = {
        ...(pass.metres < last.metres ? pass : last),
        from: last.from,
        to: pass.to,
      };
    } else {
      passes.push(pass);
    }
  }
  return passes;
}
