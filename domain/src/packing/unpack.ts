import type { Cell } from '../codecs';
import { pointsColumnOf } from '../columns';
import type { Position } from '../geometry';
import { isLineEnd, RunningSum } from './format';
import type { PackedColumn, PackedLines } from './format';

/** Gives a column's cells from `start` up to `end`. Each call must begin where the last one ended. */
export type ColumnReader = (start: number, end: number) => Cell[];

function linesReader({
  lengths,
  moves,
  scale,
  joins,
}: PackedLines): ColumnReader {
  const [east, north] = [new RunningSum(scale), new RunningSum(scale)];
  const ends: Position[] = [];
  let next = 0;

  function move(): Position {
    return [east.take(moves[next++]), north.take(moves[next++])];
  }

  function lineEnd(): Position {
    const join = joins?.[ends.length];
    const end = join ? ends[ends.length - join] : move();
    // The sums go on from a joined end as from any other point.
    east.stepTo(end[0]);
    north.stepTo(end[1]);
    ends.push(end);
    return end;
  }

  function line(length: number): Position[] {
    const points: Position[] = [];
    for (let at = 0; at < length; at++) {
      points.push(isLineEnd(at, length) ? lineEnd() : move());
    }
    return points;
  }

  return (start, end) => pointsColumnOf(lengths.slice(start, end).map(line));
}

export function readerOf(column: PackedColumn): ColumnReader {
  if ('same' in column) {
    return (start, end) => new Array<Cell>(end - start).fill(column.same);
  }
  if ('picks' in column) {
    const { choices, picks } = column;
    return (start, end) => picks.slice(start, end).map(pick => choices[pick]);
  }
  if ('kept' in column) {
    const { kept, endings } = column;
    let text = '';
    return (start, end) =>
      kept
        .slice(start, end)
        .map(
          (count, at) => (text = text.slice(0, count) + endings[start + at]),
        );
  }
  if ('steps' in column) {
    const sum = new RunningSum(column.scale);
    return (start, end) =>
      column.steps.slice(start, end).map(step => sum.take(step));
  }
  return 'moves' in column
    ? linesReader(column)
    : (start, end) => column.cells.slice(start, end);
}
