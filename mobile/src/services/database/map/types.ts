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

export type MarkerRow = Pick<
  Shown<Asset>,
  | 'id'
  | 'code'
  | 'type'
  | 'kind'
  | 'status'
  | 'normalStatus'
  | 'lat'
  | 'lng'
  | 'underMaintenance'
  | 'unsent'
>;

export type Marker = MarkerRow & { toVerify?: boolean };

/** Exceptions that are too close together to tell apart. */
export interface Cluster extends Point {
  count: number;
  bounds: Bbox;
  hasOffNormal: boolean;
  hasLocked: boolean;
  unsent: Marker['unsent'];
}

export interface Dots {
  status: AssetStatus;
  /** JSON of GeoJSON positions. */
  positions: string;
}

export interface DrawnAssets {
  markers: Marker[];
  clusters: Cluster[];
  dots: Dots[];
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
