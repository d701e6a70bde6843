import { covers, passesThrough } from './pipe';
import type { Place, Segment, Vertex } from './pipe';
import { distance } from './plane';
import { traceLimits } from './types';

const { joinMetres, samePlaceMetres } = traceLimits;
const ROUNDING_METRES = 1e-6;

function join(one: Place, other: Place): void {
  one.pipe.joins.push({ at: one.at, other });
  other.pipe.joins.push({ at: other.at, other: one });
}

/** Two ends that meet each find the other, and one join serves both. */
function areJoined(end: Place, { pipe, at }: Place): boolean {
  return end.pipe.joins.some(
    made =>
      made.other.pipe === pipe &&
      Math.abs(made.at - end.at) + Math.abs(made.other.at - at) <
        ROUNDING_METRES,
  );
}

export function joinEnd(end: Vertex, segments: readonly Segment[]): void {
  for (const pass of passesThrough(segments, end.xy, joinMetres)) {
    // A pipe may also join itself, as a ring does.
    const isOwnEnd = pass.pipe === end.pipe && covers(pass, end.at);
    if (!isOwnEnd && !areJoined(end, pass)) {
      join(end, pass);
    }
  }
}

/** Joins pipes that share an inner vertex. A pair belongs to the square that owns its western one. */
export function joinSharedVertices(
  segments: readonly Segment[],
  isOwn: (vertex: Vertex) => boolean,
): void {
  const eastwards = segments
    .filter(({ index }) => index > 0)
    .map(({ pipe, index }) => ({
      pipe,
      at: pipe.stations[index],
      xy: pipe.path[index],
    }))
    .sort((a, b) => a.xy[0] - b.xy[0] || a.xy[1] - b.xy[1]);
  eastwards.forEach((one, first) => {
    for (let next = first + 1; next < eastwards.length; next++) {
      const other = eastwards[next];
      if (other.xy[0] - one.xy[0] > samePlaceMetres) {
        break;
      }
      const isRepeat =
        one.pipe === other.pipe && Math.abs(one.at - other.at) <= joinMetres;
      if (
        !isRepeat &&
        distance(one.xy, other.xy) <= samePlaceMetres &&
        isOwn(one)
      ) {
        join(one, other);
      }
    }
  });
}
