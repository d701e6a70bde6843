import { centerOfMass } from '@turf/center-of-mass';
import { lengthInMetres, rulerAt, toPoint, toPosition } from '@waterops/domain';
import type { Point, Position } from '@waterops/domain';
import { importLimits } from '../options';
import { RowProblem } from '../problems';

/** The coordinates of a GeoJSON MultiPolygon. */
export type Boundary = Position[][][];

/** A geometry's parts in longitude and latitude, without heights. */
export interface Shape {
  points: Position[];
  lines: Position[][];
  polygons: Boundary;
}

interface LooseGeometry {
  type?: unknown;
  coordinates?: unknown;
  geometries?: unknown;
}

const RING_POINTS_MIN = 4;
const MALFORMED = 'has a geometry that is not well formed';
const SHAPE_ADVICE = 'Check --as, or pick rows with --where';

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new RowProblem(MALFORMED);
  }
  return value;
}

/** About a millimetre: the digits beyond are noise that every device would have to download. */
export function rounded([lng, lat]: number[]): Position {
  return [Math.round(lng * 1e8) / 1e8, Math.round(lat * 1e8) / 1e8];
}

function isOnEarth(lng: number, lat: number): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
}

function readPosition(value: unknown): Position {
  const [x, y] = listOf(value) as number[];
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    throw new RowProblem(MALFORMED);
  }
  if (!isOnEarth(x, y)) {
    const cause = isOnEarth(y, x)
      ? 'Latitude and longitude are probably swapped'
      : 'These are probably metres, not degrees: name their coordinate system with --crs EPSG:N';
    throw new RowProblem(
      `latitude ${y}, longitude ${x} is not on the earth. ${cause}`,
    );
  }
  return [x, y];
}

function addParts(shape: Shape, geometry: LooseGeometry): void {
  if (geometry.type === 'GeometryCollection') {
    for (const member of listOf(geometry.geometries)) {
      addParts(shape, member ?? {});
    }
    return;
  }
  const type = String(geometry.type);
  const path = (value: unknown): Position[] => listOf(value).map(readPosition);
  const parts = type.startsWith('Multi')
    ? listOf(geometry.coordinates)
    : [geometry.coordinates];
  for (const part of parts.filter(other => listOf(other).length > 0)) {
    if (type.endsWith('Point')) {
      shape.points.push(readPosition(part));
    } else if (type.endsWith('LineString')) {
      shape.lines.push(path(part));
    } else if (type.endsWith('Polygon')) {
      shape.polygons.push(listOf(part).map(ring => closedRing(path(ring))));
    } else {
      throw new RowProblem(MALFORMED);
    }
  }
}

function closedRing(ring: Position[]): Position[] {
  const closed =
    String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]];
  if (closed.length < RING_POINTS_MIN) {
    throw new RowProblem('has a polygon with fewer than 3 corners');
  }
  return closed;
}

export function readShape(geometry: unknown): Shape {
  const shape: Shape = { points: [], lines: [], polygons: [] };
  if (geometry) {
    addParts(shape, geometry);
  }
  return shape;
}

function wrongShape(shape: Shape, needed: string): RowProblem {
  const held = Object.entries(shape)
    .filter(([, parts]) => parts.length > 0)
    .map(([kind]) => kind);
  return new RowProblem(
    held.length === 0
      ? 'has no position: its geometry or coordinates are empty'
      : `has ${held.join(' and ')} where ${needed} is needed. ${SHAPE_ADVICE}`,
  );
}

/** A hydraulic model draws a valve or pump as a short link between two pipes. */
export function linkOf({
  points,
  lines,
  polygons,
}: Shape): Point[] | undefined {
  if (lines.length !== 1 || points.length + polygons.length > 0) {
    return undefined;
  }
  const link = lines[0].map(toPoint);
  const metres = lengthInMetres(link);
  if (metres > importLimits.linkMetres) {
    throw new RowProblem(
      `is a line of ${Math.ceil(metres)} m, where a point or a link of up to ${importLimits.linkMetres} m is needed. ${SHAPE_ADVICE}`,
    );
  }
  return link;
}

/** Where a valve or well stands: at its point, the middle of its link or the centre of its outline. */
export function pointOf(shape: Shape, link: Point[] | undefined): Point {
  const { points, polygons } = shape;
  if (link) {
    const half = lengthInMetres(link) / 2;
    return toPoint(rounded(rulerAt(link[0]).along(link.map(toPosition), half)));
  }
  if (points.length === 1) {
    return toPoint(points[0]);
  }
  if (polygons.length === 0) {
    throw wrongShape(shape, 'one point or a polygon');
  }
  const centre = centerOfMass(
    polygons.length === 1
      ? { type: 'Polygon', coordinates: [polygons[0][0]] }
      : { type: 'MultiPolygon', coordinates: polygons },
  );
  return toPoint(rounded(centre.geometry.coordinates));
}

export function linesOf(shape: Shape): Point[][] {
  if (shape.lines.length === 0) {
    throw wrongShape(shape, 'a line');
  }
  return shape.lines.map(line => line.map(toPoint));
}

/** A zone may have no outline, but not one of another kind. */
export function boundaryOf(shape: Shape): Boundary {
  const { points, lines, polygons } = shape;
  if (polygons.length === 0 && points.length + lines.length > 0) {
    throw wrongShape(shape, 'a polygon');
  }
  return polygons;
}
