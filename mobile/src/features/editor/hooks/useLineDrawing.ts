import type { Point } from '@waterops/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { Snap } from '../snapping';
import type { Fields } from './useAssetForm';

interface Stroke {
  before: Point[];
  joins?: string;
}

export interface LineDrawing {
  points: Point[];
  /** What the newest point was snapped to. */
  joins: string | undefined;
  error: string | undefined;
  canUndo: boolean;
  add(snap: Snap): void;
  move(index: number, to: Point): void;
  undo(): void;
  clear(): void;
}

export function useLineDrawing({ control }: Fields): LineDrawing {
  const { field, fieldState } = useController({ control, name: 'points' });
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const points = field.value;
  const lastStroke: Stroke | undefined = strokes[strokes.length - 1];

  const draw = (next: Point[], joins?: string): void => {
    setStrokes([...strokes, { before: points, joins }]);
    field.onChange(next);
  };

  return {
    points,
    joins: lastStroke?.joins,
    error: fieldState.error?.message,
    canUndo: points.length > 0 || lastStroke !== undefined,
    add: ({ point, joins }) => {
      // Two taps on one marker would otherwise pass for a line.
      const last: Point | undefined = points[points.length - 1];
      if (last?.lat !== point.lat || last.lng !== point.lng) {
        draw([...points, point], joins);
      }
    },
    move: (index, to) =>
      draw(points.map((point, at) => (at === index ? to : point))),
    // With nothing of its own to take back, it shortens the line that was opened.
    undo: () => {
      setStrokes(strokes.slice(0, -1));
      field.onChange(lastStroke?.before ?? points.slice(0, -1));
    },
    clear: () => draw([]),
  };
}
