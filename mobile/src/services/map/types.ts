import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Bbox, Point } from '@waterops/domain';
import type { FeatureCollection, Geometry } from 'geojson';
import type { Basemap } from '../basemap';
import type { Cluster, DrawnLine, Marker } from '../database/map';

export interface Camera {
  centre: Point;
  zoom: number;
}

export interface Viewport extends Camera {
  bbox: Bbox;
}

/** Where to move the map. */
export type Focus = Camera | { bounds: Bbox };

export interface Fix {
  point: Point;
  accuracyMetres: number;
}

export type OverlayLook =
  'draft' | 'area' | 'highlight' | 'warning' | 'doubt' | 'dry';
export type Overlay = FeatureCollection<Geometry, { look: OverlayLook }>;

/** Work at a place. It is drawn at every zoom, and listed in Now. */
export interface Pin extends Point {
  id: string;
  kind: 'job' | 'report';
  /** For a job that no one has started yet. */
  isPlanned?: boolean;
  title: string;
  meta?: string;
  zoneIds: readonly string[];
  open(): void;
}

/** What lies within a thumb's reach of a tap, nearest first. */
export interface Hits {
  assets: Marker[];
  lines: DrawnLine[];
  pins: Pin[];
  cluster: Cluster | undefined;
  /** Whether there are assets in reach that are drawn only as dots. */
  hasDots: boolean;
  /** Whether the map is further out than street zoom. */
  isOverview: boolean;
}

export type SourceId =
  | 'mask'
  | 'zones'
  | 'zoneNames'
  | 'lines'
  | 'dots'
  | 'pins'
  | 'selectedLine'
  | 'overlay'
  | 'position'
  | 'assets'
  | 'selectedAsset'
  | 'labels'
  | 'selectedLabel';

/** A renderer resends only the collections whose identity has changed. */
export type Shapes = Record<SourceId, FeatureCollection>;

/** What the phone's and the web's renderer both take. */
export interface MapCanvasProps {
  basemapStyle: Basemap['style'];
  layers: LayerSpecification[];
  shapes: Shapes;
  /** The first view's shapes are being read. The view must be reported all the same. */
  awaitsShapes?: boolean;
  /** The map opens here, and moves again whenever this is a new object. */
  focus: Focus;
  label: string;
  onPress(point: Point): void;
  onLongPress(point: Point): void;
  /** The map has begun to zoom under a finger, so the last presses were a double tap. */
  onZoomGesture(): void;
  /** Called on every frame of a drag. */
  onPan(viewport: Viewport): void;
  onSettle(viewport: Viewport): void;
  /** A hosted style has not loaded, and the network waits for it. */
  onStyleStall(): void;
}
