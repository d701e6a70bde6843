import { z } from 'zod';
import { positions } from './codecs';
import type { Cell } from './codecs';
import { collectionEntry, fieldsOf } from './collections';
import type { Collection } from './collections';
import type { DenseTable } from './protocol';
import { inOwnTerms } from './releases/foreignRows';

/** Most coordinates have seven decimals, which is a centimetre. */
const SCALE = 1e7;
/** Up to here, scaled numbers and their differences are exact. */
const LARGEST_SCALED = 1e8;
const ROWS_FOR_EACH_CHOICE = 4;

/** Ten-millionths to add to a sum that starts at 0, or the text of a number that they cannot give exactly. */
type Step = number | string;

// Checking every value would cost more than storing it.
const listOf = <Value>(): z.ZodType<Value[], Value[]> =>
  z.custom<Value[]>(Array.isArray);

const columnSchema = z.union([
  z.object({ same: z.union([z.string(), z.number(), z.null()]) }),
  z
    .object({ choices: listOf<Cell>(), picks: listOf<number>() })
    .describe("Each row's place among the choices."),
  z
    .object({ kept: listOf<number>(), endings: listOf<string>() })
    .describe('The UTF-16 units kept of the text before, and what follows.'),
  z
    .object({ lengths: listOf<number>(), moves: listOf<Step>() })
    .describe(
      "Each line's number of points, and each point's longitude and latitude as steps.",
    ),
  z
    .object({ steps: listOf<Step>() })
    .describe(
      'Ten-millionths to add to a running sum. Text is the number itself.',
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

function stepWriter(): (value: number) => Step {
  let sum = 0;
  return value => {
    const scaled = Math.round(value * SCALE);
    if (scaled / SCALE !== value || Math.abs(value) > LARGEST_SCALED) {
      return String(value);
    }
    const step = scaled - sum;
    sum = scaled;
    return step;
  };
}

function stepReader(): (step: Step) => number {
  let sum = 0;
  return step =>
    typeof step === 'string' ? Number(step) : (sum += step) / SCALE;
}

function asLines(cells: readonly Cell[]): Column {
  const lines: number[][][] = JSON.parse(`[${cells}]`);
  const [lng, lat] = [stepWriter(), stepWriter()];
  const moves: Step[] = [];
  for (const line of lines) {
    line.forEach(point => moves.push(lng(point[0]), lat(point[1])));
  }
  return { lengths: lines.map(line => line.length), moves };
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
  return cells.every(cell => typeof cell === 'number')
    ? { steps: cells.map(stepWriter()) }
    : undefined;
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
    const read = stepReader();
    return row => read(column.steps[row]);
  }
  if ('moves' in column) {
    const { lengths, moves } = column;
    const [lng, lat] = [stepReader(), stepReader()];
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
