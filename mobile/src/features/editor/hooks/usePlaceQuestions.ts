import type { Point } from '@waterops/domain';
import { useState } from 'react';
import { typedPointSchema } from '../formValues';
import type { FormValues } from '../formValues';
import { useLazyPlaceDoubtQuery } from '../queries';
import type { Fields } from './useAssetForm';
import type { LineDrawing } from './useLineDrawing';
import { setCoordinates, swapCoordinates } from './usePosition';

type Question = 'swapped' | 'far' | 'unadded';
type Answer = 'yes' | 'no' | 'cancel';

export interface Asking {
  /** The last one stays, for as long as its dialog fades. */
  question: Question;
  isOpen: boolean;
  answer(answer: Answer): void;
}

interface PlaceQuestions {
  asking: Asking;
  /** Moves the typed coordinates on to the end of the line. False if they stay in their fields. */
  addTypedPoint(): Promise<boolean>;
  /** Whether the form may be saved as it then stands. */
  settlePlace(): Promise<boolean>;
}

/** Asks about coordinates that look like a slip, or that saving would drop. */
export function usePlaceQuestions(
  fields: Fields,
  line: LineDrawing,
  ownId: string,
  opened: FormValues,
): PlaceQuestions {
  const [findDoubt] = useLazyPlaceDoubtQuery();
  const [{ question, resolve }, setAsked] = useState<{
    question: Question;
    resolve?(answer: Answer): void;
  }>({ question: 'far' });

  const ask = (next: Question): Promise<Answer> =>
    new Promise(done => setAsked({ question: next, resolve: done }));

  /** The same point, the swapped one, or none if the user backs out. */
  const meantPlace = async (point: Point): Promise<Point | undefined> => {
    const { data: doubt } = await findDoubt({ point, ownId });
    const answer = doubt && (await ask(doubt));
    if (doubt === 'swapped' && answer === 'yes') {
      swapCoordinates(fields);
      return { lat: point.lng, lng: point.lat };
    }
    return answer === 'cancel' ? undefined : point;
  };

  const addTypedPoint = async (): Promise<boolean> => {
    const { data, error } = typedPointSchema.safeParse(fields.getValues());
    fields.clearErrors(['lat', 'lng']);
    for (const { path, message } of error?.issues ?? []) {
      fields.setError(path[0] as keyof Point, { message });
    }
    const point = data && (await meantPlace(data));
    if (point) {
      line.add({ point });
      setCoordinates(fields, { lat: '', lng: '' });
    }
    return point !== undefined;
  };

  const settlePlace = async (): Promise<boolean> => {
    const { type, lat, lng } = fields.getValues();
    if (!`${lat}${lng}`.trim() || (lat === opened.lat && lng === opened.lng)) {
      return true;
    }
    if (type === 'waterLine') {
      const answer = await ask('unadded');
      return answer === 'yes' ? addTypedPoint() : answer === 'no';
    }
    // After a swap the form stays, to show where the asset has landed.
    const point = typedPointSchema.safeParse({ lat, lng }).data;
    return !point || (await meantPlace(point)) === point;
  };

  return {
    asking: {
      question,
      isOpen: resolve !== undefined,
      answer: answer => {
        setAsked({ question });
        resolve?.(answer);
      },
    },
    addTypedPoint,
    settlePlace,
  };
}
