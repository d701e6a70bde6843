import type { Bbox } from '../geometry';
import type { Point } from '../records';
import { isInLine } from '../valves';
import { joinEnd, joinSharedVertices } from './junctions';
import { layPipe, passesThrough } from './pipe';
import type { Join, Pass, Pipe, Segment, Vertex } from './pipe';
import { between, distance, isWithinReach, planeAround } from './plane';
import type { Plane, Xy } from './plane';
import { traceLimits } from './types';
import type { NetworkSource, TraceAsset, TraceLine } from './types';

const { joinMetres, squareMetres } = traceLimits;

/** Everything this close to a surveyed pipe is known, which is as far as a doubt looks. */
export const MARGIN_METRES = 10;
const REACH_METRES = squareMetres / 2 + MARGIN_METRES;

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

function keyOf([x, y]: Xy): string {
  return `${squareNumber(x)},${squareNumber(y)}`;
}

/** A point in each square that the pipe comes within the margin of, many of them repeated. */
function* placesAlong({ path }: Pipe): Generator<Xy> {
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

/** The part of the network that a trace has read so far, with its connections worked out. */
export class Survey<A extends TraceAsset> {
  readonly plane: Plane;
  readonly squares = new Map<string, Square<A>>();
  /** Every asset read, with where it stands on pipes. */
  readonly assets = new Map<string, { asset: A; on: Pass[] }>();
  private readonly pipes = new Map<string, Pipe>();
  private readonly surveyed = new Set<Pipe>();

  constructor(
    private readonly source: NetworkSource<A>,
    origin: Point,
  ) {
    this.plane = planeAround(origin);
  }

  async squareAt(place: Xy): Promise<Square<A>> {
    return this.squares.get(keyOf(place)) ?? this.read(place);
  }

  /** Whether more has been read than one section may need. */
  isPastLimits(): boolean {
    return (
      this.squares.size > traceLimits.squares ||
      this.surveyed.size > traceLimits.lines
    );
  }

  /** Completes every pipe that joins one of these pieces. */
  extendAround(pieces: readonly { joins: Join[] }[]): Promise<boolean> {
    return this.extendAlong(
      pieces.flatMap(({ joins }) => joins.map(({ other }) => other.pipe)),
    );
  }

  /** Completes the cuts, wells and joins of these pipes. False if they cross too many squares. */
  async extendAlong(pipes: Iterable<Pipe>): Promise<boolean> {
    const wanted = new Map<string, Xy>();
    for (const pipe of pipes) {
      if (this.surveyed.has(pipe)) {
        continue;
      }
      this.surveyed.add(pipe);
      for (const place of placesAlong(pipe)) {
        const key = keyOf(place);
        if (!this.squares.has(key)) {
          wanted.set(key, place);
        }
        if (wanted.size > traceLimits.squares) {
          return false;
        }
      }
    }
    await Promise.all([...wanted.values()].map(place => this.read(place)));
    return true;
  }

  private async read(place: Xy): Promise<Square<A>> {
    const key = keyOf(place);
    const [x, y] = place.map(metres => squareNumber(metres) * squareMetres);
    const least = this.plane.toPoint([x - REACH_METRES, y - REACH_METRES]);
    const most = this.plane.toPoint([x + REACH_METRES, y + REACH_METRES]);
    const bbox: Bbox = [least.lng, least.lat, most.lng, most.lat];
    const [lines, assets] = await Promise.all([
      this.source.linesIn(bbox),
      this.source.assetsIn(bbox),
    ]);
    const pipes = lines.flatMap(line =>
      line.retired ? [] : this.pipeOf(line),
    );
    const isOwn = ({ xy }: { xy: Xy }): boolean => keyOf(xy) === key;
    const square: Square<A> = {
      segments: pipes.flatMap(pipe => segmentsNear(pipe, [x, y])),
      ends: pipes.flatMap(endsOf).filter(isOwn),
      assets: assets
        .filter(asset => !asset.retired)
        .map(asset => ({ asset, xy: this.plane.toXy(asset) }))
        .filter(isOwn),
    };
    square.ends.forEach(end => joinEnd(end, square.segments));
    joinSharedVertices(square.segments, isOwn);
    this.placeAssets(square);
    this.squares.set(key, square);
    return square;
  }

  pipeOf(line: TraceLine): Pipe {
    const pipe = this.pipes.get(line.id) ?? layPipe(line, this.plane);
    this.pipes.set(line.id, pipe);
    return pipe;
  }

  private placeAssets({ segments, assets }: Square<A>): void {
    for (const { asset, xy } of assets) {
      const on = passesThrough(segments, xy, joinMetres);
      this.assets.set(asset.id, { asset, on });
      for (const pass of on) {
        if (asset.type === 'well') {
          pass.pipe.wells.push({ ...pass, asset });
        } else if (isInLine(asset)) {
          pass.pipe.cuts.push({ ...pass, asset });
        }
      }
    }
  }
}

function endsOf(pipe: Pipe): Vertex[] {
  return [
    { pipe, at: 0, xy: pipe.path[0] },
    { pipe, at: pipe.length, xy: pipe.path[pipe.path.length - 1] },
  ];
}

function segmentsNear(pipe: Pipe, centre: Xy): Segment[] {
  const segments: Segment[] = [];
  for (let index = 0; index + 1 < pipe.path.length; index++) {
    const { path } = pipe;
    if (isWithinReach(path[index], path[index + 1], centre, REACH_METRES)) {
      segments.push({ pipe, index });
    }
  }
  return segments;
}
