import { toPosition } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { useMemo } from 'react';
import type { Overlay, Pin } from '../../../services/map';
import type { MapAddOn } from '../addOns';
import { useSameMembers } from './useSameMembers';

/** All that the add-ons draw, with a dot on the marked place. */
export function useAddOns(
  addOns: readonly MapAddOn[],
  marked: Point | undefined,
): { pins: Pin[]; overlay: Overlay } {
  const pins = useSameMembers(addOns.flatMap(addOn => addOn.pins ?? []));
  const features = useSameMembers(
    addOns.flatMap(addOn => addOn.overlay?.features ?? []),
  );
  const overlay = useMemo(
    (): Overlay => ({
      type: 'FeatureCollection',
      features: marked
        ? features.concat({
            type: 'Feature',
            properties: { look: 'area' },
            geometry: { type: 'Point', coordinates: toPosition(marked) },
          })
        : features,
    }),
    [features, marked],
  );
  return { pins, overlay };
}
