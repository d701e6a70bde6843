import type { Bbox, Point } from '@waterops/domain';
import type { MapWindow } from '../database/map';
import { boxOf, CELL_PIXELS, GRID_ZOOM } from '../database/map/grid';
import type { PixelBox } from '../database/map/grid';
import type { Camera, Focus, Viewport } from './types';

export const zooms = {
  world: 1,
  /** A whole city fits a desk's screen. */
  town: 11,
  /** From here on every asset and line is drawn by itself. */
  street: GRID_ZOOM + 1,
  codes: 16,
  /** Where the map goes to show one asset. */
  asset: 17,
  closest: 22,
} as const;

export const MOVE_MS = 450;
export const FIT_MARGIN_PIXELS = { top: 36, bottom: 36, left: 28, right: 28 };

const WORLD_PIXELS_AT_ZOOM_0 = 512;
const EQUATOR_METRES = 40_075_017;
const MARGIN_CELLS = 3;
const SMALLEST_FIT_PIXELS = 200;
const CLUSTER_SHARE_OF_VIEW = 0.7;

const cosine = (degrees: number): number => Math.cos((degrees * Math.PI) / 180);

const worldPixels = (zoom: number): number =>
  WORLD_PIXELS_AT_ZOOM_0 * 2 ** zoom;

export function metresPerPixel({ lat }: Point, zoom: number): number {
  return (EQUATOR_METRES * cosine(lat)) / worldPixels(zoom);
}

/** The zoom at which so many degrees of longitude take so many pixels. */
export function zoomShowing(degrees: number, pixels: number): number {
  return Math.log2((360 * pixels) / (degrees * WORLD_PIXELS_AT_ZOOM_0));
}

function middleOf([west, south, east, north]: Bbox): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Bounds too small to fit, such as those of one asset, become a camera on their middle. */
export function withinZoomLimit(focus: Focus): Focus {
  if (!('bounds' in focus)) {
    return focus;
  }
  const [west, south, east, north] = focus.bounds;
  const degrees = Math.max(east - west, north - south);
  return (degrees / 360) * worldPixels(zooms.asset) < SMALLEST_FIT_PIXELS
    ? { centre: middleOf(focus.bounds), zoom: zooms.asset }
    : focus;
}

/** The camera for a tapped cluster: around its members, and always at least a level closer. */
export function closerOn(bounds: Bbox, { bbox, zoom }: Viewport): Camera {
  const share = Math.max(
    (bounds[2] - bounds[0]) / (bbox[2] - bbox[0]),
    (bounds[3] - bounds[1]) / (bbox[3] - bbox[1]),
  );
  const fitting = Math.min(
    zoom + Math.log2(CLUSTER_SHARE_OF_VIEW / share),
    zooms.asset,
  );
  return {
    centre: middleOf(bounds),
    zoom: Math.max(fitting, Math.floor(zoom) + 1),
  };
}

function contains(outer: PixelBox, inner: PixelBox): boolean {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] >= inner[2] &&
    outer[3] >= inner[3]
  );
}

/** What to load for a view: whole grid cells, with a margin to pan into. */
export function windowFor({ bbox, zoom }: Viewport): MapWindow {
  const levelsOut = GRID_ZOOM - Math.floor(zoom);
  const side = Math.ceil(CELL_PIXELS * 2 ** levelsOut);
  const edge = (pixels: number, cellsOut: number): number =>
    side * (Math.floor(pixels / side) + cellsOut);
  const [left, top, right, bottom] = boxOf(bbox);
  return {
    box: [
      edge(left, -MARGIN_CELLS),
      edge(top, -MARGIN_CELLS),
      edge(right, MARGIN_CELLS + 1) - 1,
      edge(bottom, MARGIN_CELLS + 1) - 1,
    ],
    levelsOut: levelsOut < 0 ? null : levelsOut,
  };
}

/** Keeps the loaded window for as long as it serves the view. */
export function nextWindow(
  loaded: MapWindow | undefined,
  viewport: Viewport,
): MapWindow {
  const needed = windowFor(viewport);
  return loaded &&
    loaded.levelsOut === needed.levelsOut &&
    contains(loaded.box, boxOf(viewport.bbox))
    ? loaded
    : needed;
}
