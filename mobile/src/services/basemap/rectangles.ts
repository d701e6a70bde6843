import type { Bbox, Position } from '@waterops/domain';
import type { Feature, MultiPolygon } from 'geojson';

const WORLD: Bbox = [-180, -85, 180, 85];

function hasArea([west, south, east, north]: Bbox): boolean {
  return west < east && south < north;
}

export function overlapOf(a: Bbox, b: Bbox): Bbox | null {
  const overlap: Bbox = [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ];
  return hasArea(overlap) ? overlap : null;
}

export function ringOf([west, south, east, north]: Bbox): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function without(piece: Bbox, area: Bbox): Bbox[] {
  const hole = overlapOf(piece, area);
  if (!hole) {
    return [piece];
  }
  const [west, south, east, north] = piece;
  const strips: Bbox[] = [
    [west, south, hole[0], north],
    [hole[2], south, east, north],
    [hole[0], south, hole[2], hole[1]],
    [hole[0], hole[3], hole[2], north],
  ];
  return strips.filter(hasArea);
}

/** The world less the areas, in strips, since holes that overlap do not draw properly. */
export function everywhereBut(areas: readonly Bbox[]): Feature<MultiPolygon> {
  const strips = areas.reduce(
    (pieces, area) => pieces.flatMap(piece => without(piece, area)),
    [WORLD],
  );
  return {
    type: 'Feature',
    properties: {},
    geometry: {
      type: 'MultiPolygon',
      coordinates: strips.map(strip => [ringOf(strip)]),
    },
  };
}
