import type {
  Asset,
  AssetStatus,
  AssetType,
  Bbox,
  Point,
  Stored,
  WaterLine,
} from '@waterops/domain';
import type { Shown } from '../records';
import type { PixelBox } from './grid';

/** The part of the network that is loaded: the view and a margin around it. */
export interface MapWindow {
  box: PixelBox;
  /** How far the view is zoomed out from the grid, or null at street zoom, where nothing is merged. */
  levelsOut: number | null;
}

/** What a filter chip can switch off. */
export type MapFilter = AssetType | AssetStatus | 'waterLine';

export type Marker = Pick<
  Shown<Asset>,
  | 'id'
  | 'code'
  | 'type'
  | 'status'
  | 'lat'
  | 'lng'
  | 'underMaintenance'
  | 'unsent'
>;

export interface Cluster extends Point {
  count: number;
  bounds: Bbox;
  hasClosed: boolean;
  hasLocked: boolean;
  unsent: Marker['unsent'];
}

export interface DrawnAssets {
  markers: Marker[];
  clusters: Cluster[];
}

export type DrawnLine = Pick<
  Shown<Stored<WaterLine>>,
  'id' | 'code' | 'zoneId' | 'diameterMm' | 'points' | 'unsent'
>;

export interface DrawnLines {
  lines: DrawnLine[];
  /** JSON of strokes between the grid's pixels, which stand for the lines too small to draw one by one. */
  sketch: string;
}
