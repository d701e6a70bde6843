import { toPosition } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { Map as WebMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import type { MapMouseEvent } from 'maplibre-gl';
import { IMAGE_PIXELS, TAPPABLE_LAYERS } from './layers';
import { markerImages } from './markerImages';
import type { Focus, Viewport } from './types';
import { FIT_MARGIN_PIXELS, zooms } from './viewport';

export type { WebMap };

const HOLD_MS = 500;

setWorkerUrl(
  new URL('maplibre-gl/dist/maplibre-gl-worker.mjs', import.meta.url).href,
);
// The worker starts up while the database opens, and outlives each map.
prewarm();

/** WebGL shrinks images coarsely, so they are brought near their drawn size first. */
async function bitmapOf(address: string): Promise<ImageBitmap> {
  const image = new Image();
  await new Promise((onload, onerror) =>
    Object.assign(image, { onload, onerror, src: address }),
  );
  const side = Math.min(IMAGE_PIXELS, Math.round(40 * devicePixelRatio));
  return createImageBitmap(image, {
    resizeWidth: side,
    resizeHeight: side,
    resizeQuality: 'high',
  });
}

// All are decoded now, since markers wait for theirs.
const bitmaps = new Map(
  Object.entries(markerImages).map(([name, source]) => [
    name,
    bitmapOf(String(source)),
  ]),
);

export function createWebMap(container: HTMLElement, focus: Focus): WebMap {
  const map = new WebMap({
    container,
    ...('bounds' in focus
      ? {
          bounds: focus.bounds,
          fitBoundsOptions: { padding: FIT_MARGIN_PIXELS },
        }
      : { center: toPosition(focus.centre), zoom: focus.zoom }),
    maxZoom: zooms.closest,
    attributionControl: false,
    renderWorldCopies: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    fadeDuration: 0,
    validateStyle: __DEV__,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(async name => {
    const bitmap = await bitmaps.get(name);
    if (bitmap && !map.hasImage(name)) {
      map.addImage(name, bitmap, { pixelRatio: bitmap.width / IMAGE_PIXELS });
    }
  });
  const setCursor = (cursor: string) => () => {
    map.getCanvas().style.cursor = cursor;
  };
  map.on('mouseenter', TAPPABLE_LAYERS, setCursor('pointer'));
  map.on('mouseleave', TAPPABLE_LAYERS, setCursor(''));
  // Browser tests and benchmarks read what is drawn through this.
  Object.assign(container, { map });
  return map;
}

export function viewportOf(map: WebMap): Viewport {
  const { lat, lng } = map.getCenter();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    centre: { lat, lng },
    zoom: map.getZoom(),
    bbox: [west, south, east, north],
  };
}

/** MapLibre reports a held finger and a right click as `contextmenu`, and a held mouse button not at all. */
export function watchPresses(
  map: WebMap,
  onPress: (point: Point) => void,
  onLongPress: (point: Point) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  const pointOf = ({ lngLat: { lat, lng } }: MapMouseEvent): Point => ({
    lat,
    lng,
  });

  map.on('mousedown', event => {
    held = false;
    if (event.originalEvent.button === 0) {
      timer = setTimeout(() => {
        held = true;
        onLongPress(pointOf(event));
      }, HOLD_MS);
    }
  });
  for (const end of ['mouseup', 'mouseout', 'dragstart', 'remove'] as const) {
    map.on(end, () => clearTimeout(timer));
  }
  map.on('contextmenu', event => onLongPress(pointOf(event)));
  map.on('click', event => {
    if (!held) {
      onPress(pointOf(event));
    }
  });
}
