import type { Point } from '@waterops/domain';
import { useCallback, useEffect, useRef } from 'react';
import type { Marker } from '../../../services/database/map';
import type { Hits } from '../../../services/map';

export interface PressHandlers {
  /** Called a moment after a tap, unless a second one has zoomed the map. */
  onPress?(point: Point, hits: Hits): void;
  /** Called at once, in place of `onPress`, for a tap that reaches one asset. */
  onAssetPress?(asset: Marker): void;
}

interface Presses {
  press(point: Point, hits: Hits): void;
  dropWaiting(): void;
}

/** From the end of the first tap to the end of the second. */
const DOUBLE_TAP_MS = 400;

export function usePresses(handlers: PressHandlers): Presses {
  const waiting = useRef(new Set<ReturnType<typeof setTimeout>>());
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  const dropWaiting = useCallback(() => {
    waiting.current.forEach(timer => clearTimeout(timer));
    waiting.current.clear();
  }, []);
  useEffect(() => dropWaiting, [dropWaiting]);

  const press = (point: Point, hits: Hits): void => {
    // A valve always sits on a line, so lines do not compete with it.
    const isAlone =
      hits.assets.length === 1 && hits.pins.length === 0 && !hits.cluster;
    if (handlers.onAssetPress && isAlone) {
      handlers.onAssetPress(hits.assets[0]);
      return;
    }
    const timer = setTimeout(() => {
      waiting.current.delete(timer);
      latest.current.onPress?.(point, hits);
    }, DOUBLE_TAP_MS);
    waiting.current.add(timer);
  };
  return { press, dropWaiting };
}
