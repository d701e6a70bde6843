import { centerOfMass } from '@turf/center-of-mass';
import { latitudeInput, longitudeInput, toPoint } from '@waterops/domain';
import type { Point, Position } from '@waterops/domain';
import { RowProblem } from '../problems';
import { rounded } from './projection';
import type { Projection } from './projection';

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

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new RowProblem(MALFORMED);
  }
  return value;
}

function isOnEarth([lng, lat]: Position): boolean {
  return (
    latitudeInput.safeParse(lat).success &&
    longitudeInput.safeParse(lng).success
  );
}

function offEarthCause([x, y]: Position, projected: boolean): string {
  if (isOnEarth([y, x])) {
    return 'Latitude and longitude are probably swapped';
  }
  return projected
    ? 'The coordinate system is probably wrong: check --crs'
    : 'These are probably metres, not degrees: name their coordinate system with --crs EPSG:N';
}

function readPosition(value: unknown, project?: Projection): Position {
  const [x, y] = listOf(value);
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    throw new RowProblem(MALFORMED);
  }
  const given = [x, y] as Position;
  const position = project ? project(given) : given;
  if (!isOnEarth(position)) {
    throw new RowProblem(
      `latitude ${y}, longitude ${x} is not on the earth. ${offEarthCause(given, Boolean(project))}`,
    );
  }
  return position;
}

function addParts(
  shape: Shape,
  geometry: LooseGeometry,
  project?: Projection,
): void {
  if (geometry.type === 'GeometryCollection') {
    for (const member of listOf(geometry.geometries)) {
      addParts(shape, member ?? {}, project);
    }
    return;
  }
  const type = String(geometry.type);
  const path = (value: unknown): Position[] =>
    listOf(value).map(position => readPosition(position, project));
  const parts = type.startsWith('Multi')
    ? listOf(geometry.coordinates)
    : [geometry.coordinates];
  for (const part of parts.filter(other => listOf(other).length > 0)) {
    if (type.endsWith('Point')) {
      shape.points.push(readPosition(part, project));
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

export function readShape(geometry: unknown, project?: Projection): Shape {
  const shape: Shape = { points: [], lines: [], polygons: [] };
  if (geometry) {
    addParts(shape, geometry, project);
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
      : `has ${held.join(' and ')} where ${needed} is needed. Check --as, or pick rows with --where`,
  );
}

/** Where a valve or well stands: at its point, or at the centre of its outline. */
export function pointOf(shape: Shape): Point {
  const { points, polygons } = shape;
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
