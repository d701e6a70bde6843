import { z } from 'zod';
import { positions } from './codecs';
import type { Cell } from './codecs';
import { collectionEntry, fieldsOf } from './collections';
import type { Collection } from './collections';
import type { DenseTable } from './protocol';
import { inOwnTerms } from './releases/foreignRows';

/** An import keeps eight decimals of a degree, and many files have fewer. */
const SCALES = [1e5, 1e6, 1e7, 1e8];
/** A number sent as text costs about as much as one more digit in this many others. */
const STEPS_FOR_EACH_TEXT = 10;
/** Up to here, scaled numbers and their differences are exact. */
const LARGEST_SCALED = 1e7;
const ROWS_FOR_EACH_CHOICE = 4;

/** Added to a sum that starts at 0 and is divided by the scale. Text is a number that no step gives exactly. */
type Step = number | string;

// Checking every value would cost more than storing it.
const listOf = <Value>(): z.ZodType<Value[], Value[]> =>
  z.custom<Value[]>(Array.isArray);

const scaleSchema = z.number().positive();

const columnSchema = z.union([
  z.object({ same: z.union([z.string(), z.number(), z.null()]) }),
  z
    .object({ choices: listOf<Cell>(), picks: listOf<number>() })
    .describe("Each row's place among the choices."),
  z
    .object({ kept: listOf<number>(), endings: listOf<string>() })
    .describe('The UTF-16 units kept of the text before, and what follows.'),
  z
    .object({
      lengths: listOf<number>(),
      moves: listOf<Step>(),
      scale: scaleSchema,
    })
    .describe(
      "Each line's number of points, and each point's longitude and latitude as steps.",
    ),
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

type Column = z.infer<typeof columnSchema>;
export type PackedRows = z.infer<typeof packedRowsSchema>;

function fitsScale(value: number, scale: number): boolean {
  return (
    Math.round(value * scale) / scale === value &&
    Math.abs(value) <= LARGEST_SCALED
  );
}

/** The coarsest that gives nearly all of the values. */
function scaleFor(values: readonly number[]): number {
  const suits = (scale: number): boolean =>
    values.filter(value => !fitsScale(value, scale)).length <=
    values.length / STEPS_FOR_EACH_TEXT;
  return SCALES.find(suits) ?? Math.max(...SCALES);
}

function stepWriter(scale: number): (value: number) => Step {
  let sum = 0;
  return value => {
    if (!fitsScale(value, scale)) {
      return String(value);
    }
    const step = Math.round(value * scale) - sum;
    sum += step;
    return step;
  };
}

function stepReader(scale: number): (step: Step) => number {
  let sum = 0;
  return step =>
    typeof step === 'string' ? Number(step) : (sum += step) / scale;
}

function asLines(cells: readonly Cell[]): Column {
  const lines: number[][][] = JSON.parse(`[${cells}]`);
  const scale = scaleFor(lines.map(line => line[0]?.[0] ?? 0));
  const [lng, lat] = [stepWriter(scale), stepWriter(scale)];
  const moves: Step[] = [];
  for (const line of lines) {
    line.forEach(point => moves.push(lng(point[0]), lat(point[1])));
  }
  return { lengths: lines.map(line => line.length), moves, scale };
}

function asChoices(cells: readonly Cell[]): Column | undefined {
  if (cells.every(cell => cell === cells[0])) {
    return { same: cells[0] ?? null };
  }
  const places = new Map<Cell, number>();
  const picks: number[] = [];
  for (const cell of cells) {
    picks.push(places.get(cell) ?? places.set(cell, places.size).size - 1);
    if (places.size > cells.length / ROWS_FOR_EACH_CHOICE) {
      return undefined;
    }
  }
  return { choices: [...places.keys()], picks };
}

function asEndings(cells: readonly Cell[]): Column | undefined {
  if (!cells.every(cell => typeof cell === 'string')) {
    return undefined;
  }
  const kept = cells.map((text, at) => {
    const before = at > 0 ? cells[at - 1] : '';
    const most = Math.min(text.length, before.length);
    let length = 0;
    while (
      length < most &&
      text.charCodeAt(length) === before.charCodeAt(length)
    ) {
      length += 1;
    }
    return length;
  });
  return { kept, endings: cells.map((text, at) => text.slice(kept[at])) };
}

function asSteps(cells: readonly Cell[]): Column | undefined {
  if (!cells.every(cell => typeof cell === 'number')) {
    return undefined;
  }
  const scale = scaleFor(cells);
  return { steps: cells.map(stepWriter(scale)), scale };
}

/** Each row holds the collection's fields, in order. */
export function packRows(
  collection: Collection,
  rows: readonly Cell[][],
): PackedRows {
  const { codecs } = collectionEntry(collection);
  const columns = fieldsOf(collection).map((field, at) => {
    const cells = rows.map(row => row[at]);
    return codecs[field] === positions
      ? asLines(cells)
      : (asChoices(cells) ?? asEndings(cells) ?? asSteps(cells) ?? { cells });
  });
  return { count: rows.length, columns };
}

/** Gives the cell of each row, when asked for them in order. */
function readerOf(
  column: Exclude<Column, { same: Cell }>,
): (row: number) => Cell {
  if ('picks' in column) {
    return row => column.choices[column.picks[row]];
  }
  if ('kept' in column) {
    let text = '';
    return row =>
      (text = text.slice(0, column.kept[row]) + column.endings[row]);
  }
  if ('steps' in column) {
    const read = stepReader(column.scale);
    return row => read(column.steps[row]);
  }
  if ('moves' in column) {
    const { lengths, moves, scale } = column;
    const [lng, lat] = [stepReader(scale), stepReader(scale)];
    let next = 0;
    return row => {
      const line: number[][] = [];
      while (line.length < lengths[row]) {
        line.push([lng(moves[next++]), lat(moves[next++])]);
      }
      return JSON.stringify(line);
    };
  }
  return row => column.cells[row];
}

/** Gives the rows `size` at a time, and does the work for each slice only when it is asked for. */
function* unpackRows(
  { count, columns }: PackedRows,
  size: number,
): Generator<Cell[][]> {
  // Without a JIT, copying the cells that all rows share is far quicker than setting each.
  const shared = columns.map(column => ('same' in column ? column.same : null));
  const varying = columns.flatMap((column, at) =>
    'same' in column ? [] : { at, read: readerOf(column) },
  );
  for (let start = 0; start < count; start += size) {
    const length = Math.min(size, count - start);
    const rows = Array.from({ length }, () => shared.slice());
    for (const { at, read } of varying) {
      for (let row = 0; row < length; row++) {
        rows[row][at] = read(start + row);
      }
    }
    yield rows;
  }
}

/** A table's rows in this release's terms, `size` at a time, whether or not they came packed. */
export function* slicesOf(
  collection: Collection,
  { fields, rows, packed }: DenseTable,
  size: number,
): Generator<DenseTable> {
  for (let start = 0; start < rows.length; start += size) {
    yield { fields, rows: rows.slice(start, start + size) };
  }
  for (const slice of packed ? unpackRows(packed, size) : []) {
    yield inOwnTerms(collection, { fields, rows: slice });
  }
}
