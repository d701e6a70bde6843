import { SphericalMercator } from '@mapbox/sphericalmercator';
import { offlineLimits } from '@waterops/domain';
import type { Bbox } from '@waterops/domain';
import { overlapOf } from './rectangles';
import type { OfflineArea, TileSource } from './types';

export type Pyramid = Pick<OfflineArea, 'bbox' | 'minZoom' | 'maxZoom'>;
export type Tile = [z: number, x: number, y: number];

export interface AreaPlan extends Pyramid {
  sourceId: string;
  tileCount: number;
  estimatedBytes: number;
  problem: 'tooLarge' | 'offBasemap' | null;
}

interface Level {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

const mercator = new SphericalMercator();

function levelsOf({ bbox, minZoom, maxZoom }: Pyramid): Level[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => {
    const z = minZoom + index;
    return { z, ...mercator.xyz(bbox, z) };
  });
}

function countTiles(pyramid: Pyramid): number {
  return levelsOf(pyramid).reduce(
    (sum, { minX, maxX, minY, maxY }) =>
      sum + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

/** Always in the same order, so that a count is enough to resume from. */
export function listTiles(pyramid: Pyramid): Tile[] {
  const tiles: Tile[] = [];
  for (const { z, minX, maxX, minY, maxY } of levelsOf(pyramid)) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        tiles.push([z, x, y]);
      }
    }
  }
  return tiles;
}

/** What saving a rectangle would take. Levels that the source lacks are not counted. */
export function planArea(bbox: Bbox, source: TileSource): AreaPlan {
  const { maxZoom } = source;
  const minZoom = Math.min(
    Math.max(offlineLimits.minZoom, source.minZoom),
    maxZoom,
  );
  const pyramid = { bbox, minZoom, maxZoom };
  const tileCount = countTiles(pyramid);
  const covered = overlapOf(bbox, source.bounds ?? bbox);
  const filledTiles = covered ? countTiles({ ...pyramid, bbox: covered }) : 0;
  const isTooLarge = tileCount > offlineLimits.tilesPerArea;
  return {
    ...pyramid,
    sourceId: source.id,
    tileCount,
    estimatedBytes: filledTiles * source.bytesPerTile,
    problem: isTooLarge ? 'tooLarge' : covered ? null : 'offBasemap',
  };
}
