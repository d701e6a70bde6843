import readWorkbook from 'read-excel-file/universal';
import { checkUnzippedSize } from './archive';
import { cellText, chooseLayer, readingAs } from './source';
import type { ReadOptions, Source } from './source';
import { findHeader, tableSource } from './table';

export async function readXlsx(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<Source> {
  await checkUnzippedSize(bytes);
  const workbook = await readingAs('an Excel workbook', () =>
    readWorkbook(new Blob([bytes])),
  );
  const sheets = workbook.map(({ sheet, data }) => {
    const grid = data.map(cells => cells.map(cellText));
    const { index, score } = findHeader(grid, options);
    // What stands beside the table, under no heading, is not part of it.
    const table = grid.map(cells => cells.slice(0, grid[index].length));
    return { name: sheet, grid: table, score };
  });
  // A cover page or a sheet of notes names one field at most.
  const neededScore = Math.min(
    2,
    Math.max(...sheets.map(({ score }) => score)),
  );
  const offered = sheets.filter(
    ({ score }) => options.layer || score >= neededScore,
  );
  const names = offered.map(({ name }) => name);
  const chosen = names.indexOf(chooseLayer(names, options.layer));
  return tableSource(offered[chosen].grid, options);
}
