import type { Bbox } from '../geometry';
import type { Pipe, Segment, Vertex } from './pipe';
import { between, distance, isWithinReach } from './plane';
import type { Plane, Xy } from './plane';
import { traceLimits } from './types';

const { squareMetres } = traceLimits;

/** Everything this close to a surveyed pipe is known, which is as far as a doubt looks. */
export const MARGIN_METRES = 10;
const REACH_METRES = squareMetres / 2 + MARGIN_METRES;
/** More than go round the earth. */
const SQUARES_A_COLUMN = 2 ** 18;

/** An end or an asset belongs to one square. Segments reach a margin beyond it. */
export interface Square<A> {
  segments: Segment[];
  ends: Vertex[];
  assets: { asset: A; xy: Xy }[];
}

/** The first square is centred on the break. */
function squareNumber(metres: number): number {
  return Math.floor(metres / squareMetres + 0.5);
}

export function keyOf([x, y]: Xy): number {
  return squareNumber(x) * SQUARES_A_COLUMN + squareNumber(y);
}

/** A point in each square that the pipe comes within the margin of, many of them repeated. */
export function* placesAlong({ path }: Pipe): Generator<Xy> {
  for (let index = 1; index < path.length; index++) {
    const [a, b] = [path[index - 1], path[index]];
    const steps = Math.ceil(distance(a, b) / (squareMetres / 2)) || 1;
    for (let step = 0; step < steps; step++) {
      const [x1, y1] = between(a, b, step / steps);
      const [x2, y2] = between(a, b, (step + 1) / steps);
      for (const x of widened(x1, x2)) {
        for (const y of widened(y1, y2)) {
          yield [x, y];
        }
      }
    }
  }
}

function widened(one: number, other: number): number[] {
  return [
    Math.min(one, other) - MARGIN_METRES,
    Math.max(one, other) + MARGIN_METRES,
  ];
}

/** The block of `side` by `side` squares that holds a place, with its margin. */
export function blockAround(place: Xy, side: number, plane: Plane): Bbox {
  const [x, y] = place.map(
    metres => Math.floor(squareNumber(metres) / side) * side * squareMetres,
  );
  const far = (side - 1) * squareMetres + REACH_METRES;
  const least = plane.toPoint([x - REACH_METRES, y - REACH_METRES]);
  const most = plane.toPoint([x + far, y + far]);
  return [least.lng, least.lat, most.lng, most.lat];
}

export function areInOneSquare(a: Xy, b: Xy): boolean {
  return (
    squareNumber(a[0]) === squareNumber(b[0]) &&
    squareNumber(a[1]) === squareNumber(b[1])
  );
}

/** Picks from a block's pipes and assets what belongs to the square around a place. */
export function squareFrom<A>(
  place: Xy,
  pipes: Pipe[],
  assets: Square<A>['assets'],
): Square<A> {
  const [x, y] = place.map(metres => squareNumber(metres) * squareMetres);
  const isOwn = ({ xy }: { xy: Xy }): boolean => areInOneSquare(xy, place);
  const segments = segmentsNear(pipes, [x, y]);
  const near = new Set(segments.map(({ pipe }) => pipe));
  return {
    segments,
    ends: [...near].flatMap(endsOf).filter(isOwn),
    assets: assets.filter(isOwn),
  };
}

function endsOf(pipe: Pipe): Vertex[] {
  return [
    { pipe, at: 0, xy: pipe.path[0] },
    { pipe, at: pipe.length, xy: pipe.path[pipe.path.length - 1] },
  ];
}

function segmentsNear(pipes: Pipe[], centre: Xy): Segment[] {
  const segments: Segment[] = [];
  for (const pipe of pipes) {
    const { path } = pipe;
    for (let index = 0; index + 1 < path.length; index++) {
      if (isWithinReach(path[index], path[index + 1], centre, REACH_METRES)) {
        segments.push({ pipe, index });
      }
    }
  }
  return segments;
}
