import 'maplibre-gl/dist/maplibre-gl.css';
import { toPosition } from '@waterops/domain';
import type {
  GeoJSONSource,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { createWebMap, viewportOf, watchPresses } from './webMap';
import type { WebMap } from './webMap';
import { sourcesOf } from './shapes';
import type { MapCanvasProps, Shapes, SourceId } from './types';
import { FIT_MARGIN_PIXELS, MOVE_MS } from './viewport';

function sourceOf(layer: LayerSpecification): SourceId | undefined {
  return 'source' in layer ? (layer.source as SourceId) : undefined;
}

/** MapLibre cuts tiles from every source that a visible layer reads, even from an empty one. */
function hiddenIfEmpty(
  layer: LayerSpecification,
  shapes: Shapes,
): LayerSpecification {
  const source = sourceOf(layer);
  return source && shapes[source].features.length === 0
    ? ({
        ...layer,
        layout: { ...layer.layout, visibility: 'none' },
      } as LayerSpecification)
    : layer;
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { basemapStyle, layers, shapes, awaitsShapes, focus, label } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap>();
  const sent = useRef<Partial<Shapes>>({});
  // Frames and tiles of an empty map would only hold up the first real ones.
  const [hasStarted, setStarted] = useState(false);
  if (!hasStarted && !awaitsShapes) {
    setStarted(true);
  }
  const shownFocus = useRef(focus);
  const latest = useEffectEvent(() => props);

  const sendChangedShapes = useEffectEvent(() => {
    for (const id of Object.keys(shapes) as SourceId[]) {
      const source = map?.getSource<GeoJSONSource>(id);
      if (source && sent.current[id] !== shapes[id]) {
        sent.current[id] = shapes[id];
        void source.setData(shapes[id]);
        for (const layer of layers.filter(one => sourceOf(one) === id)) {
          map?.setLayoutProperty(layer.id, 'visibility', 'visible');
        }
      }
    }
  });

  useEffect(() => {
    const created = createWebMap(container.current!, latest().focus);
    const settle = (): void => {
      // A screen beneath another has no size, and so no view to report.
      if (created.getContainer().clientWidth > 0) {
        latest().onSettle(viewportOf(created));
      }
    };
    created.on('moveend', settle);
    created.on('drag', () => latest().onPan(viewportOf(created)));
    created.on('zoomstart', ({ originalEvent }) => {
      if (originalEvent && originalEvent.type !== 'wheel') {
        latest().onZoomGesture();
      }
    });
    created.on('style.load', () => sendChangedShapes());
    watchPresses(
      created,
      point => latest().onPress(point),
      point => latest().onLongPress(point),
    );
    settle();
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!hasStarted) {
      return;
    }
    const base = basemapStyle as StyleSpecification;
    const current = latest().shapes;
    sent.current = { ...current };
    map?.setStyle({
      ...base,
      sources: { ...base.sources, ...sourcesOf(current) },
      layers: [
        ...base.layers,
        ...layers.map(layer => hiddenIfEmpty(layer, current)),
      ],
    });
  }, [map, hasStarted, basemapStyle, layers]);

  useEffect(() => sendChangedShapes(), [shapes]);

  useEffect(() => {
    if (!map || shownFocus.current === focus) {
      return;
    }
    shownFocus.current = focus;
    // A panel that has just opened changes where the middle is.
    map.resize();
    if ('bounds' in focus) {
      map.fitBounds(focus.bounds, {
        padding: FIT_MARGIN_PIXELS,
        duration: MOVE_MS,
        linear: true,
      });
    } else {
      map.easeTo({
        center: toPosition(focus.centre),
        zoom: focus.zoom,
        duration: MOVE_MS,
      });
    }
  }, [map, focus]);

  useEffect(
    () => map?.getCanvas().setAttribute('aria-label', label),
    [map, label],
  );

  return <div ref={container} dir="ltr" style={fill} />;
}

const fill = { position: 'absolute', inset: 0 } as const;
