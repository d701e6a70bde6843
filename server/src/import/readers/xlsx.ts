import readWorkbook from 'read-excel-file/universal';
import { importLimits } from '../options';
import { sizeOf, withArchive } from './parts';
import {
  cellText,
  checkSize,
  chooseLayer,
  readingAs,
  readWhole,
} from './source';
import type { ReadOptions, Source } from './source';
import { findHeader, tableSource } from './table';

export async function readXlsx(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  const bytes = await readWhole(path);
  checkSize(await withArchive(path, sizeOf), importLimits.unzippedMegabytes);
  const workbook = await readingAs('an Excel workbook', () =>
    readWorkbook(new Blob([bytes])),
  );
  const sheets = workbook.map(({ sheet, data }) => {
    const grid = data.splice(0).map(cells => cells.map(cellText));
    const { index, score } = findHeader(grid, options);
    // What stands beside the table, under no heading, is not part of it.
    grid.forEach(cells => cells.splice(grid[index].length));
    return { name: sheet, grid, score };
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
