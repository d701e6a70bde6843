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

export function setCoordinates(
  { setValue, clearErrors }: Fields,
  { lat, lng }: Record<keyof Point, string>,
): void {
  setValue('lat', lat);
  setValue('lng', lng);
  clearErrors(['lat', 'lng']);
}

export function swapCoordinates(fields: Fields): void {
  const { lat, lng } = fields.getValues();
  setCoordinates(fields, { lat: lng, lng: lat });
}

/** The place in the coordinate fields. `onTyped` hears of a new one once the typing pauses. */
export function usePosition(
  fields: Fields,
  onTyped: (point: Point) => void,
): Position {
  const [lat, lng] = useWatch({
    control: fields.control,
    name: ['lat', 'lng'],
  });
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
      setCoordinates(fields, inView.current);
    },
  };
}
