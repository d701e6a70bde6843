import { boundsOf } from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { useMemo, useRef, useState } from 'react';
import { planArea } from '../../../services/basemap';
import type {
  AreaPlan,
  OfflineArea,
  TileSource,
} from '../../../services/basemap';
import type { Overlay, Viewport } from '../../../services/map';
import { cornersAfterTap, cornersInView, rectangleOverlay } from '../rectangle';

const steps = ['firstCorner', 'secondCorner', 'adjust'] as const;

interface AreaDrawing {
  step: (typeof steps)[number];
  plan: AreaPlan | undefined;
  overlay: Overlay;
  tap(point: Point): void;
  followView(viewport: Viewport): void;
  takeView(): void;
}

export function useAreaDrawing(
  source: TileSource,
  areas: OfflineArea[],
): AreaDrawing {
  const [corners, setCorners] = useState<Point[]>([]);
  const view = useRef<Bbox>(undefined);
  const plan =
    corners.length === 2 ? planArea(boundsOf(corners), source) : undefined;
  const look = plan?.problem ? 'warning' : 'draft';
  const overlay = useMemo(
    () =>
      rectangleOverlay(
        areas.filter(area => area.sourceId === source.id).map(a => a.bbox),
        corners,
        look,
      ),
    [areas, source.id, corners, look],
  );

  return {
    step: steps[corners.length],
    plan,
    overlay,
    tap: point => setCorners(before => cornersAfterTap(before, point)),
    followView({ bbox }) {
      view.current = bbox;
    },
    takeView: () => view.current && setCorners(cornersInView(view.current)),
  };
}
