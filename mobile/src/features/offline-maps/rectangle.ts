import { boundsOf, metresBetween, toPoint, toPosition } from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { ringOf } from '../../services/basemap';
import type { Overlay, OverlayLook } from '../../services/map';

type Shape = Overlay['features'][number];

// Leaves the rectangle's edges on screen.
const VIEW_MARGIN = 0.06;

function allCorners(corners: Point[]): Point[] {
  return corners.length < 2
    ? corners
    : ringOf(boundsOf(corners)).slice(1).map(toPoint);
}

/** Two taps give opposite corners, and each later tap moves the nearest of the four. */
export function cornersAfterTap(corners: Point[], tap: Point): Point[] {
  if (corners.length < 2) {
    return [...corners, tap];
  }
  const [farthest] = allCorners(corners).sort(
    (a, b) => metresBetween(tap, b) - metresBetween(tap, a),
  );
  return [farthest, tap];
}

export function cornersInView([west, south, east, north]: Bbox): Point[] {
  const across = (east - west) * VIEW_MARGIN;
  const down = (north - south) * VIEW_MARGIN;
  return [
    { lat: south + down, lng: west + across },
    { lat: north - down, lng: east - across },
  ];
}

function shape(geometry: Shape['geometry'], look: OverlayLook): Shape {
  return { type: 'Feature', geometry, properties: { look } };
}

function box(bbox: Bbox, look: OverlayLook): Shape {
  return shape({ type: 'Polygon', coordinates: [ringOf(bbox)] }, look);
}

export function rectangleOverlay(
  saved: Bbox[],
  corners: Point[],
  look: OverlayLook,
): Overlay {
  return {
    type: 'FeatureCollection',
    features: [
      ...saved.map(bbox => box(bbox, 'area')),
      ...(corners.length === 2 ? [box(boundsOf(corners), look)] : []),
      ...allCorners(corners).map(corner =>
        shape({ type: 'Point', coordinates: toPosition(corner) }, look),
      ),
    ],
  };
}
