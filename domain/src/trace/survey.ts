import type { Bbox } from '../geometry';
import type { Point } from '../records';
import { isInLine } from '../valves';
import { joinEnd, joinSharedVertices } from './junctions';
import { layPipe, passesThrough } from './pipe';
import type { Join, Pass, Pipe } from './pipe';
import { planeAround } from './plane';
import type { Plane, Xy } from './plane';
import {
  areInOneSquare,
  blockAround,
  keyOf,
  placesAlong,
  squareFrom,
} from './squares';
import type { Square } from './squares';
import { traceLimits } from './types';
import type { NetworkSource, TraceAsset, TraceLine } from './types';

const { joinMetres } = traceLimits;

/** A survey that has read this many squares will want many more, and asks for them in blocks. */
const WIDE_SURVEY_SQUARES = 256;
const BLOCK_SIDE = 4;
const STEPS_PER_PAUSE = 2_000;

interface Block<A> {
  pipes: Pipe[];
  assets: Square<A>['assets'];
}

/** The part of the network that a trace has read so far, with its connections worked out. */
export class Survey<A extends TraceAsset> {
  readonly plane: Plane;
  readonly squares = new Map<number, Square<A>>();
  /** Every asset read, with where it stands on pipes. */
  readonly assets = new Map<string, { asset: A; on: Pass[] }>();
  private readonly pipes = new Map<string, Pipe>();
  private readonly surveyed = new Set<Pipe>();
  private readonly blocks = new Map<string, Promise<Block<A>>>();
  private steps = 0;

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

  isComplete(pipe: Pipe): boolean {
    return this.surveyed.has(pipe);
  }

  /** Completes every pipe that joins one of these pieces. */
  extendAround(pieces: readonly { joins: Join[] }[]): Promise<boolean> {
    const pipes: Pipe[] = [];
    for (const { joins } of pieces) {
      joins.forEach(({ other }) => pipes.push(other.pipe));
    }
    return this.extendAlong(pipes);
  }

  /** Completes the cuts, wells and joins of these pipes. False if they cross too many squares. */
  async extendAlong(pipes: Iterable<Pipe>): Promise<boolean> {
    await this.step();
    const wanted = new Map<number, Xy>();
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
    if (wanted.size > 0) {
      await Promise.all([...wanted.values()].map(place => this.read(place)));
    }
    return true;
  }

  /** Counts a step of work, and now and then lets the screen draw. */
  async step(): Promise<void> {
    if (++this.steps % STEPS_PER_PAUSE === 0) {
      await this.source.pause?.();
    }
  }

  private async readBlock(bbox: Bbox): Promise<Block<A>> {
    const [lines, assets] = await Promise.all([
      this.source.linesIn(bbox),
      this.source.assetsIn(bbox),
    ]);
    return {
      pipes: lines.filter(line => !line.retired).map(line => this.pipeOf(line)),
      assets: assets
        .filter(asset => !asset.retired)
        .map(asset => ({ asset, xy: this.plane.toXy(asset) })),
    };
  }

  private async read(place: Xy): Promise<Square<A>> {
    const side = this.squares.size < WIDE_SURVEY_SQUARES ? 1 : BLOCK_SIDE;
    const bbox = blockAround(place, side, this.plane);
    const name = String(bbox);
    const block = this.blocks.get(name) ?? this.readBlock(bbox);
    this.blocks.set(name, block);
    const { pipes, assets } = await block;
    const square = squareFrom(place, pipes, assets);
    square.ends.forEach(end => joinEnd(end, square.segments));
    joinSharedVertices(square.segments, ({ xy }) => areInOneSquare(xy, place));
    this.placeAssets(square);
    this.squares.set(keyOf(place), square);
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
