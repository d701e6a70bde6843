import type { Point } from '@waterops/domain';
import { useEffect, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { typedPoint, typedPointSchema } from '../formValues';
import type { Fields } from './useAssetForm';

interface Position {
  /** Undefined until both coordinates can be read. */
  point: Point | undefined;
  /** Fills in the coordinates from the map, which therefore stays where it is. */
  place(point: Point): void;
}

const TYPING_PAUSE_MS = 600;

/** The place in the coordinate fields. `onTyped` hears of a new one once the typing pauses. */
export function usePosition(
  { control, setValue, formState }: Fields,
  onTyped: (point: Point) => void,
): Position {
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const point = useMemo(
    () => typedPointSchema.safeParse({ lat, lng }).data,
    [lat, lng],
  );
  const inView = useRef({ lat, lng });

  useEffect(() => {
    if (!point || (lat === inView.current.lat && lng === inView.current.lng)) {
      return undefined;
    }
    const pause = setTimeout(() => {
      inView.current = { lat, lng };
      onTyped(point);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [lat, lng, point, onTyped]);

  return {
    point,
    place: pressed => {
      inView.current = typedPoint(pressed);
      for (const axis of ['lat', 'lng'] as const) {
        setValue(axis, inView.current[axis], {
          shouldDirty: true,
          shouldValidate: formState.isSubmitted,
        });
      }
    },
  };
}
