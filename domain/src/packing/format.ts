import { z } from 'zod';
import type { Cell } from '../codecs';

/** Added to a sum that starts at 0 and is divided by the scale. Text is a number that no step gives exactly. */
export type Step = number | string;

/** Up to here, scaled numbers and their differences are exact. */
const LARGEST_SCALED = 1e7;

// Checking every value would cost more than storing it.
const listOf = <Value>(): z.ZodType<Value[], Value[]> =>
  z.custom<Value[]>(Array.isArray);

const scaleSchema = z.number().positive();

const linesSchema = z
  .object({
    lengths: listOf<number>(),
    moves: listOf<Step>(),
    scale: scaleSchema,
    joins: listOf<number>()
      .optional()
      .describe(
        'On request, one for each first and last point. If not 0, the point has no steps: it is that many such points back, and the sums go on from it.',
      ),
  })
  .describe(
    "Each line's number of points, and each point's longitude and latitude as steps.",
  );

const columnSchema = z.union([
  z.object({ same: z.union([z.string(), z.number(), z.null()]) }),
  z
    .object({ choices: listOf<Cell>(), picks: listOf<number>() })
    .describe("Each row's place among the choices."),
  z
    .object({ kept: listOf<number>(), endings: listOf<string>() })
    .describe('The UTF-16 units kept of the text before, and what follows.'),
  linesSchema,
  z
    .object({ steps: listOf<Step>(), scale: scaleSchema })
    .describe(
      'Add each to a running sum, and divide that by the scale. Text is the number itself.',
    ),
  z.object({ cells: listOf<Cell>() }),
]);

/** Dense rows by column, which gzip takes to half the bytes. */
export const packedRowsSchema = z.object({
  count: z.int().min(0),
  columns: z.array(columnSchema),
});

export type PackedLines = z.infer<typeof linesSchema>;
export type PackedColumn = z.infer<typeof columnSchema>;
export type PackedRows = z.infer<typeof packedRowsSchema>;

export function fitsScale(value: number, scale: number): boolean {
  return (
    Math.round(value * scale) / scale === value &&
    Math.abs(value) <= LARGEST_SCALED
  );
}

/** Whether the point at this place in a line has an entry in `joins`. */
export function isLineEnd(at: number, length: number): boolean {
  return at === 0 || at === length - 1;
}

/** Turns numbers into steps, or steps back into numbers. */
export class RunningSum {
  private sum = 0;

  constructor(private readonly scale: number) {}

  stepTo(value: number): Step {
    if (!fitsScale(value, this.scale)) {
      return String(value);
    }
    const step = Math.round(value * this.scale) - this.sum;
    this.sum += step;
    return step;
  }

  take(step: Step): number {
    return typeof step === 'string'
      ? Number(step)
      : (this.sum += step) / this.scale;
  }
}
