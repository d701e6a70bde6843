import { Camera, Images, MapView, Style } from '@rnmapbox/maps';
import type { CameraStop, MapState } from '@rnmapbox/maps';
import { toPoint, toPosition } from '@waterops/domain';
import type { Position } from '@waterops/domain';
import { useEffect, useMemo, useRef } from 'react';
import type { ComponentProps, ComponentRef, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { markerImages } from './markerImages';
import { sourcesOf } from './shapes';
import type { Focus, MapCanvasProps, Viewport } from './types';
import { FIT_MARGIN_PIXELS, MOVE_MS, zooms } from './viewport';

type StyleJson = ComponentProps<typeof Style>['json'];

/** `onMapIdle` waits for tiles, which may never come, so rest is judged by the camera alone. */
const REST_MS = 120;
/** Android never calls `onMapLoadingError`, so a failed style is known only by its silence. */
const STYLE_PATIENCE_MS = 10_000;
// The Mapbox logo and its credits must stay visible, and our buttons take both bottom corners.
const LOGO_POSITION = { top: 8, left: 8 };
const CREDITS_POSITION = { top: 8, right: 8 };

function stopFor(focus: Focus): CameraStop {
  // The camera keeps a padding until it is given another.
  const margin =
    'bounds' in focus
      ? FIT_MARGIN_PIXELS
      : { top: 0, bottom: 0, left: 0, right: 0 };
  const padding = {
    paddingTop: margin.top,
    paddingRight: margin.right,
    paddingBottom: margin.bottom,
    paddingLeft: margin.left,
  };
  if ('bounds' in focus) {
    const [west, south, east, north] = focus.bounds;
    return { padding, bounds: { sw: [west, south], ne: [east, north] } };
  }
  return {
    padding,
    centerCoordinate: toPosition(focus.centre),
    zoomLevel: focus.zoom,
  };
}

function viewportOf({ properties }: MapState): Viewport {
  const { center, zoom, bounds } = properties;
  return {
    centre: toPoint(center as Position),
    zoom,
    bbox: [bounds.sw[0], bounds.sw[1], bounds.ne[0], bounds.ne[1]],
  };
}

export function MapCanvas({
  basemapStyle,
  layers,
  shapes,
  focus,
  label,
  onPress,
  onLongPress,
  onZoomGesture,
  onPan,
  onSettle,
  onStyleStall,
}: MapCanvasProps): ReactElement {
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  // The camera is mounted only after layout, and must then start at the latest focus.
  const opening = useMemo(() => stopFor(focus), [focus]);
  const shownFocus = useRef(focus);
  const lastZoom = useRef<number>(undefined);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const styleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMapboxStyle = typeof basemapStyle === 'string';

  const base = useMemo(
    () =>
      typeof basemapStyle === 'string'
        ? { styleURL: basemapStyle }
        : { styleJSON: JSON.stringify(basemapStyle) },
    [basemapStyle],
  );
  // `Style` gives its sources no children, so an unchanged one is not serialised again.
  const network = useMemo(
    () => ({ sources: sourcesOf(shapes), layers }) as unknown as StyleJson,
    [shapes, layers],
  );

  useEffect(() => {
    if (shownFocus.current !== focus) {
      shownFocus.current = focus;
      camera.current?.setCamera({
        ...stopFor(focus),
        animationDuration: MOVE_MS,
      });
    }
  }, [focus]);

  useEffect(() => () => clearTimeout(restTimer.current), []);

  useEffect(() => {
    if (isMapboxStyle) {
      styleTimer.current = setTimeout(onStyleStall, STYLE_PATIENCE_MS);
    }
    return () => clearTimeout(styleTimer.current);
  }, [isMapboxStyle, onStyleStall]);

  const followCamera = (state: MapState): void => {
    const viewport = viewportOf(state);
    if (viewport.zoom !== (lastZoom.current ?? viewport.zoom)) {
      onZoomGesture();
    }
    lastZoom.current = viewport.zoom;
    if (state.gestures.isGestureActive) {
      onPan(viewport);
    }
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => onSettle(viewport), REST_MS);
  };

  return (
    <MapView
      {...base}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      projection="mercator"
      // Or a form that scrolls around the map would take its vertical drags on Android.
      requestDisallowInterceptTouchEvent
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={LOGO_POSITION}
      attributionEnabled
      attributionPosition={CREDITS_POSITION}
      onCameraChanged={followCamera}
      onDidFinishLoadingStyle={() => clearTimeout(styleTimer.current)}
      onMapIdle={followCamera}
      onPress={({ geometry }) =>
        onPress(toPoint(geometry.coordinates as Position))
      }
      onLongPress={({ geometry }) =>
        onLongPress(toPoint(geometry.coordinates as Position))
      }
    >
      <Camera
        ref={camera}
        defaultSettings={opening}
        maxZoomLevel={zooms.closest}
      />
      <Images images={markerImages} />
      <Style json={network} />
    </MapView>
  );
}
