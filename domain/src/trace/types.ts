import type { Bbox } from '../geometry';
import type { Asset, Point, WaterLine } from '../records';

export const traceLimits = {
  /** How close a line's end, a valve or a well must be to a line to be on it. */
  joinMetres: 0.5,
  /** Vertices this close are one, and the map cannot tell the order of valves this close. */
  samePlaceMetres: 0.05,
  /** Closer than this without being on the line, the map may be wrong. */
  doubtMetres: 3,
  /** How far from the given point a line is looked for. */
  searchMetres: 25,
  lines: 5_000,
  /** The network is read in squares of this size, and in no more than `squares` of them. */
  squareMetres: 250,
  squares: 4_000,
} as const;

export type TraceLine = Pick<
  WaterLine,
  'id' | 'code' | 'zoneId' | 'points' | 'inlet' | 'retired'
>;
export type TraceAsset = Pick<
  Asset,
  | 'id'
  | 'code'
  | 'type'
  | 'lat'
  | 'lng'
  | 'retired'
  | 'kind'
  | 'status'
  | 'statusAt'
  | 'normalStatus'
  | 'condition'
>;

/** Each must give everything that touches the rectangle, and may give more. */
export interface NetworkSource<A extends TraceAsset> {
  linesIn(bbox: Bbox): Promise<readonly TraceLine[]>;
  assetsIn(bbox: Bbox): Promise<readonly A[]>;
  /** Lets other work run. A long trace calls it between reads. */
  pause?(): Promise<void>;
}

export interface SuppliedNetwork<
  A extends TraceAsset,
> extends NetworkSource<A> {
  /** A point of each inlet line and each well that is not stopped, leaving out the retired. */
  sources(): Promise<readonly Point[]>;
  /** A cheaper `assetsIn`, for work that shows no asset. */
  bareAssetsIn?(bbox: Bbox): Promise<readonly TraceAsset[]>;
}

export interface TraceRequest {
  at: Point;
  /** The line that burst, where several are near. Otherwise it is the nearest. */
  lineId?: string;
  /** The ids of valves that cannot be closed, which the trace passes. */
  stuck?: readonly string[];
}

export interface DryRequest extends TraceRequest {
  /**
   * The ids of valves and wells already shut for this burst, which count as open
   * and running beforehand. Without it, those are the section's valves that a
   * crew has closed although they are meant to stand open.
   */
  shut?: readonly string[];
}

/** A spot where the map may be wrong in a way that changes the answer. */
export type Doubt = { at: Point; code: string } & (
  | { kind: 'gap'; otherCode: string }
  | { kind: 'sharedValve' | 'nearValve' | 'nearWell'; otherCode?: undefined }
);

export interface Stretch {
  lineId: string;
  code: string;
  zoneId: string;
  points: Point[];
}

/** An inlet line, and where water enters it. */
export interface Inlet {
  code: string;
  at: Point;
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
  /** Water enters the section by these, and no valve on the map stops it. */
  inlets: Inlet[];
  /** A burst on a valve leaks from both sides of it, so the trace passes these. */
  valvesAtBreak: A[];
  /** Shut-off valves in the section that the trace passed for their `condition`. */
  passedValves: A[];
  doubts: Doubt[];
  /** The parts of lines that make up the section. */
  stretches: Stretch[];
}

/** Past its limits a trace gives no valves: some of them would pass for all. */
export type TraceFailure = { outcome: 'noLine' } | { outcome: 'tooLarge' };

export type Trace<A> = TracedSection<A> | TraceFailure;

/** The parts of lines beyond a section that lose their supply with it. */
export interface DryLines {
  outcome: 'traced';
  stretches: Stretch[];
  metres: number;
  zoneIds: string[];
}

/** `noSource` means that no pipe leads from the section to a known source, so there is no telling. */
export type DryTrace = DryLines | { outcome: 'noSource' } | TraceFailure;
