import { positions } from '../codecs';
import type { Cell } from '../codecs';
import { collectionEntry, fieldsOf } from '../collections';
import type { Collection } from '../collections';
import { linesIn } from '../columns';
import { fitsScale, isLineEnd, RunningSum } from './format';
import type { PackedColumn, PackedRows, Step } from './format';

/** An import keeps eight decimals of a degree, and many files have fewer. */
const SCALES = [1e5, 1e6, 1e7, 1e8];
/** A number sent as text costs about as much as one more digit in this many others. */
const STEPS_FOR_EACH_TEXT = 10;
const ROWS_FOR_EACH_CHOICE = 4;

/** The coarsest that gives nearly all of the values. */
function scaleFor(values: readonly number[]): number {
  const suits = (scale: number): boolean =>
    values.filter(value => !fitsScale(value, scale)).length <=
    values.length / STEPS_FOR_EACH_TEXT;
  return SCALES.find(suits) ?? Math.max(...SCALES);
}

/** Takes the ends of lines in turn, and says how many ends ago each was last met, or 0. */
function joinFinder(): (end: number[]) => number {
  const ends: number[][] = [];
  const latestByLng = new Map<number, number>();
  return end => {
    const latest = latestByLng.get(end[0]);
    const isMet = latest !== undefined && ends[latest][1] === end[1];
    latestByLng.set(end[0], ends.length);
    ends.push(end);
    return isMet ? ends.length - 1 - latest : 0;
  };
}

function asLines(cells: readonly Cell[], withJoins: boolean): PackedColumn {
  const lines = linesIn(cells);
  const scale = scaleFor(lines.map(line => line[0]?.[0] ?? 0));
  const [lng, lat] = [new RunningSum(scale), new RunningSum(scale)];
  const findJoin = joinFinder();
  const joins: number[] | undefined = withJoins ? [] : undefined;
  const moves: Step[] = [];
  for (const line of lines) {
    line.forEach((point, at) => {
      const [east, north] = [lng.stepTo(point[0]), lat.stepTo(point[1])];
      if (joins && isLineEnd(at, line.length)) {
        const join = findJoin(point);
        joins.push(join);
        if (join > 0) {
          return;
        }
      }
      moves.push(east, north);
    });
  }
  return { lengths: lines.map(line => line.length), moves, scale, joins };
}

function asChoices(cells: readonly Cell[]): PackedColumn | undefined {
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

function asEndings(cells: readonly Cell[]): PackedColumn | undefined {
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

function asSteps(cells: readonly Cell[]): PackedColumn | undefined {
  if (!cells.every(cell => typeof cell === 'number')) {
    return undefined;
  }
  const scale = scaleFor(cells);
  const sum = new RunningSum(scale);
  return { steps: cells.map(cell => sum.stepTo(cell)), scale };
}

/** `columns` holds the cells of each of the collection's fields, in order. */
export function packColumns(
  collection: Collection,
  columns: readonly Cell[][],
  { joins = false }: { joins?: boolean } = {},
): PackedRows {
  const { codecs } = collectionEntry(collection);
  return {
    count: columns[0].length,
    columns: fieldsOf(collection).map((field, at) => {
      const cells = columns[at];
      return codecs[field] === positions
        ? asLines(cells, joins)
        : (asChoices(cells) ?? asEndings(cells) ?? asSteps(cells) ?? { cells });
    }),
  };
}
