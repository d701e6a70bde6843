import { middleOf } from './pieces';
import type { Division, Piece } from './pieces';
import { xyAt } from './pipe';
import type { Place, Vertex } from './pipe';
import { distance } from './plane';
import type { Xy } from './plane';
import type { Survey } from './survey';
import type { TraceAsset } from './types';

/** After this many steps that bring its target no nearer, a search heads for the next one. */
const PATIENCE = 200;

interface Search {
  start: Piece;
  /** Where a goal is likely to be. They set the order of the search, never its result. */
  targets: readonly Xy[];
  mayEnter(piece: Piece): boolean;
  isGoal(piece: Piece): boolean;
}

/** The places still to visit, giving first the one nearest to a target. */
class Frontier {
  /** Nearest last. */
  private readonly places: (Vertex & { metres: number })[] = [];
  private turn = 0;
  private nearest = Infinity;
  private fruitlessSteps = 0;

  constructor(private readonly targets: readonly Xy[]) {}

  add({ pipe, at }: Place): void {
    const xy = xyAt(pipe, at);
    const metres = this.metresLeft(xy);
    let [low, high] = [0, this.places.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.places[middle].metres < metres) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    this.places.splice(low, 0, { pipe, at, xy, metres });
  }

  take(): Place | undefined {
    if (++this.fruitlessSteps > PATIENCE && this.targets.length > 1) {
      this.turn++;
      this.nearest = Infinity;
      this.places.forEach(place => (place.metres = this.metresLeft(place.xy)));
      this.places.sort((a, b) => b.metres - a.metres);
    }
    const place = this.places.pop();
    if (place && place.metres < this.nearest) {
      this.nearest = place.metres;
      this.fruitlessSteps = 0;
    }
    return place;
  }

  private metresLeft(xy: Xy): number {
    return distance(xy, this.targets[this.turn % this.targets.length] ?? xy);
  }
}

/**
 * Follows the pipes until it meets a goal or runs out of them. It heads for the
 * targets, so a far goal costs the road to it and not the whole city around.
 * Undefined if it meets a line too long to follow.
 */
export async function search(
  survey: Survey<TraceAsset>,
  division: Division,
  { start, targets, mayEnter, isGoal }: Search,
): Promise<{ found: boolean; reached: Set<Piece> } | undefined> {
  const origin = xyAt(start.pipe, start.from);
  const frontier = new Frontier(
    [...targets].sort((a, b) => distance(a, origin) - distance(b, origin)),
  );
  const reached = new Set<Piece>();
  const isWanted = (piece: Piece): boolean =>
    !reached.has(piece) && mayEnter(piece);
  // A pipe cannot be divided into pieces until it is complete.
  const isSpent = (place: Place): boolean =>
    survey.isComplete(place.pipe) && !isWanted(division.pieceAt(place));
  frontier.add(middleOf(start));
  for (let place = frontier.take(); place; place = frontier.take()) {
    if (isSpent(place)) {
      continue;
    }
    if (!(await survey.extendAlong([place.pipe]))) {
      return undefined;
    }
    const piece = division.pieceAt(place);
    if (!isWanted(piece)) {
      continue;
    }
    reached.add(piece);
    if (isGoal(piece)) {
      return { found: true, reached };
    }
    for (const beside of [piece.previous, piece.next]) {
      if (beside && isWanted(beside)) {
        frontier.add(middleOf(beside));
      }
    }
    for (const { other } of piece.joins) {
      if (!isSpent(other)) {
        frontier.add(other);
      }
    }
  }
  return { found: false, reached };
}
