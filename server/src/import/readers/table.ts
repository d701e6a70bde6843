import { unguardFormulas } from '@waterops/domain';
import { tidyText } from './source';
import type { ReadOptions, Source, SourceRow } from './source';

/** How far down a header is looked for, past titles and notes. */
export const HEADER_SEARCH_ROWS = 30;

interface Header {
  index: number;
  /** Higher for a row that names more fields, and then for a wider one. 1 for each field. */
  score: number;
}

const filledCount = (cells: readonly string[]): number =>
  cells.filter(cell => cell.trim()).length;

export function findHeader(
  grid: readonly string[][],
  options: ReadOptions,
): Header {
  let best: Header = { index: 0, score: 0 };
  grid.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
    const width = filledCount(cells);
    const score = options.scoreHeader(cells) + width / (width + 1);
    if (score > best.score) {
      best = { index, score };
    }
  });
  return best;
}

/** The rows under the header, without empty ones and repeats of the header. Empties the grid to free memory. */
export function tableSource(grid: string[][], options: ReadOptions): Source {
  const { index: headerIndex } = findHeader(grid, options);
  const columns = (grid[headerIndex] ?? []).map(tidyText);
  const rows: SourceRow[] = [];
  for (let index = headerIndex + 1; index < grid.length; index++) {
    const cells = grid[index].map(cell => unguardFormulas(tidyText(cell)));
    grid[index] = [];
    if (
      !cells.some(Boolean) ||
      columns.every((name, column) => name === cells[column])
    ) {
      continue;
    }
    const fault = cells.slice(columns.length).some(Boolean)
      ? `has ${cells.length} cells where the header has ${columns.length}. Put quotes around a value that holds the separator`
      : undefined;
    rows.push({ number: index + 1, cells, fault });
  }
  return { columns, rows, spatial: false };
}
