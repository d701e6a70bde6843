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
  private readonly places: Vertex[] = [];
  private turn = 0;
  private nearest = Infinity;
  private fruitlessSteps = 0;

  constructor(private readonly targets: readonly Xy[]) {}

  add({ pipe, at }: Place): void {
    const place = { pipe, at, xy: xyAt(pipe, at) };
    const metres = this.metresLeft(place);
    let [low, high] = [0, this.places.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.metresLeft(this.places[middle]) < metres) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    this.places.splice(low, 0, place);
  }

  take(): Place | undefined {
    if (++this.fruitlessSteps > PATIENCE) {
      this.turn++;
      this.nearest = Infinity;
      this.places.sort((a, b) => this.metresLeft(b) - this.metresLeft(a));
    }
    const place = this.places.pop();
    if (place && this.metresLeft(place) < this.nearest) {
      this.nearest = this.metresLeft(place);
      this.fruitlessSteps = 0;
    }
    return place;
  }

  private metresLeft({ xy }: Vertex): number {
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
  frontier.add(middleOf(start));
  for (let place = frontier.take(); place; place = frontier.take()) {
    if (!(await survey.extendAlong([place.pipe]))) {
      return undefined;
    }
    const piece = division.pieceAt(place);
    if (reached.has(piece) || !mayEnter(piece)) {
      continue;
    }
    reached.add(piece);
    if (isGoal(piece)) {
      return { found: true, reached };
    }
    for (const beside of [piece.previous, piece.next]) {
      if (beside && mayEnter(beside)) {
        frontier.add(middleOf(beside));
      }
    }
    piece.joins.forEach(({ other }) => frontier.add(other));
  }
  return { found: false, reached };
}
