import Papa from 'papaparse';
import { checkRowCount, readWhole, textDecoder } from './source';
import type { ReadOptions, Source } from './source';
import { findHeader, HEADER_SEARCH_ROWS, tableSource } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 100_000;
/** Excel can pad a short table with empty rows to the end of its sheet. */
const SHEET_ROWS = 2 ** 20;

/** Costs next to nothing, where parsing millions of rows would take gigabytes. */
function hasMoreLinesThanASheet(text: string): boolean {
  return text.split('\n', SHEET_ROWS + 2).length > SHEET_ROWS + 1;
}

/** Counting separators is misled by decimal commas and titles, so the best header decides. */
function findSeparator(text: string, options: ReadOptions): string {
  const head = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const scores = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(head, {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
    });
    return findHeader(data, options).score;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

export async function readCsv(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  const decode = textDecoder(options);
  const text = decode(await readWhole(path)).replace(/\r\n?/g, '\n');
  if (hasMoreLinesThanASheet(text)) {
    checkRowCount(SHEET_ROWS);
  }
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findSeparator(text, options),
  });
  if (errors.length > 0) {
    throw new Error(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark out of place, so the rows after it cannot be told apart. Inside a quoted value, write " as "".`,
    );
  }
  return tableSource(data, options);
}
