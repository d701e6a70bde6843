import type { WordField } from './options';

/** Spoils one row. Any other error stops the import. */
export class RowProblem extends Error {}

export interface Word {
  field: WordField;
  text: string;
  /** What it could be said to mean. */
  meanings: readonly string[];
}

/** A word of the file's own, which `--value` can explain. */
export class UnknownWord extends RowProblem {
  constructor(readonly word: Word) {
    super(`${word.field} ${quoted(word.text)} is not recognised`);
  }
}

export interface InvalidRow {
  row: number;
  cause: string;
  word?: Word;
}

const LONGEST_QUOTE = 60;

/** Control characters in a file must not reach the terminal. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

/** A file's text as a message shows it. */
export function quoted(text: string): string {
  const shown =
    text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  return `"${printable(shown)}"`;
}

export function listed(names: readonly string[]): string {
  return names.filter(Boolean).map(quoted).join(', ');
}

/** Runs one row's work, and notes the row in `invalid` if it is at fault. */
export function tryRow(
  row: number,
  invalid: InvalidRow[],
  work: () => void,
): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RowProblem)) {
      throw error;
    }
    const { message: cause, word } = error as Partial<UnknownWord> & Error;
    invalid.push({ row, cause, word });
  }
}
