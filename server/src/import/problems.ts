/** Spoils one row. Any other error stops the import. */
export class RowProblem extends Error {}

export interface InvalidRow {
  row: number;
  cause: string;
}

const LONGEST_QUOTE = 60;

/** A file's text as a message shows it: short, and with no control characters. */
export function quoted(text: string): string {
  const shown =
    text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  return `"${shown.replace(/\p{Cc}/gu, ' ')}"`;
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
    invalid.push({ row, cause: error.message });
  }
}
