import type { Bbox } from '../geometry';
import type { Asset, Point, WaterLine } from '../records';

export const traceLimits = {
  /** How close a line's end, a valve or a well must be to a line to be on it. */
  joinMetres: 0.5,
  /** Closer than this without being on the line, the map may be wrong. */
  doubtMetres: 3,
  /** How far from the given point a line is looked for. */
  searchMetres: 25,
  lines: 5_000,
  /** The network is read in squares of this size, and in no more than `squares` of them. */
  squareMetres: 250,
  squares: 4_000,
} as const;

export type TraceLine = Pick<WaterLine, 'id' | 'code' | 'points' | 'retired'>;
export type TraceAsset = Pick<
  Asset,
  'id' | 'code' | 'type' | 'lat' | 'lng' | 'retired'
>;

/** Each must give everything that touches the rectangle, and may give more. */
export interface NetworkSource<A extends TraceAsset> {
  linesIn(bbox: Bbox): Promise<readonly TraceLine[]>;
  assetsIn(bbox: Bbox): Promise<readonly A[]>;
}

export interface TraceRequest {
  at: Point;
  /** The line that burst, where several are near. Otherwise it is the nearest. */
  lineId?: string;
  /** The ids of valves that cannot be closed, which the trace passes. */
  stuck?: readonly string[];
}

/** A spot where the map may be wrong in a way that changes the answer. */
export type Doubt = { at: Point; code: string } & (
  | { kind: 'gap'; otherCode: string }
  | { kind: 'sharedValve' | 'nearValve' | 'nearWell'; otherCode?: undefined }
);

export interface Stretch {
  code: string;
  points: Point[];
}

export interface TracedSection<A> {
  outcome: 'traced';
  /** The given point, moved on to the line. */
  at: Point;
  lineCode: string;
  /** Those that bound the section, nearest first, like the other lists. */
  valves: A[];
  /** All that are on the section, whatever their status. */
  wells: A[];
  /** A burst on a valve leaks from both sides of it, so the trace passes these. */
  valvesAtBreak: A[];
  doubts: Doubt[];
  /** The parts of lines that make up the section. */
  stretches: Stretch[];
}

/** Past its limits a trace gives no valves: some of them would pass for all. */
export type Trace<A> =
  TracedSection<A> | { outcome: 'noLine' } | { outcome: 'tooLarge' };
