import { foldForSearch } from '@waterops/domain';
import { listed, quoted } from './problems';

/** Counts the fields that a row names, which tells the header from a title or data. */
export type HeaderScorer = (cells: readonly string[]) => number;

/** Case, spaces and punctuation do not count in a heading. */
export function headingKey(heading: string): string {
  return foldForSearch(heading.normalize('NFKC')).replace(
    /[^\p{L}\p{N}]/gu,
    '',
  );
}

/** Takes the spellings of each field. */
export function headerScorer(fields: readonly string[][]): HeaderScorer {
  const wanted = fields.map(spellings => spellings.map(headingKey));
  return cells => {
    const keys = new Set(cells.map(headingKey));
    return wanted.filter(spellings => spellings.some(key => keys.has(key)))
      .length;
  };
}

/** The column with the first of these spellings that the file uses. */
export function findHeading(
  headings: readonly string[],
  spellings: readonly string[],
): number | undefined {
  const keys = headings.map(heading => heading && headingKey(heading));
  const key = spellings.map(headingKey).find(one => one && keys.includes(one));
  const matches = headings.filter((_, column) => keys[column] === key);
  if (matches.length > 1) {
    throw new Error(
      `The columns ${listed(matches)} have the same name. Choose one with --map, or rename the others.`,
    );
  }
  return key ? keys.indexOf(key) : undefined;
}

export function missingColumn(
  what: string,
  headings: readonly string[],
  fix: string,
): Error {
  return new Error(
    `No column for ${what} was found. The file's columns are: ${listed(headings) || 'none'}. ${fix}`,
  );
}

/** The column that an option names: in its exact spelling, or else in any. */
export function namedColumn(
  headings: readonly string[],
  name: string,
  option: string,
): number {
  const exact = headings.filter(other => other === name).length === 1;
  const column = exact ? headings.indexOf(name) : findHeading(headings, [name]);
  if (column === undefined) {
    throw missingColumn(quoted(name), headings, `Give ${option} one of those.`);
  }
  return column;
}
