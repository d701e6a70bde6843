import { SphericalMercator } from '@mapbox/sphericalmercator';
import type { Bbox, Position } from '@waterops/domain';

/*
 * Places are filed by their pixel on a map of the world at one zoom. The grid
 * is fixed to the earth, so panning regroups nothing, and its cells nest, so a
 * level further out is a shift by one bit.
 */

/** The closest zoom that has clusters. A pixel is under 5 m. */
export const GRID_ZOOM = 14;
/** The side of a cluster's cell. */
export const CELL_PIXELS = 72;

export type Pixel = [x: number, y: number];
/** All four edges are inside it. */
export type PixelBox = [
  left: number,
  top: number,
  right: number,
  bottom: number,
];

const mercator = new SphericalMercator({ size: 512 });

export function pixelOf(position: Position): Pixel {
  return mercator.px(position, GRID_ZOOM);
}

export function positionOf(pixel: Pixel): Position {
  return mercator.ll(pixel, GRID_ZOOM);
}

export function boxOf([west, south, east, north]: Bbox): PixelBox {
  return [...pixelOf([west, north]), ...pixelOf([east, south])];
}

export function cellAt(pixels: number): number {
  return Math.floor(pixels / CELL_PIXELS);
}
