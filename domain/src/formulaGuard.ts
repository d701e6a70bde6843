// A spreadsheet set to semicolons overlooks our quotes, and starts a cell after one or a line break.
// Apostrophes already there get one more, so that an import can undo exactly one.
const FORMULA_START = /(^|[;\r\n])(?=['"]*[=+\-@\t＝＋－＠])/g;
const GUARD = /(^|[;\r\n])'(?=['"]*[=+\-@\t＝＋－＠])/g;

/** Puts an apostrophe before whatever a spreadsheet would run as a formula. */
export function guardFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function unguardFormulas(text: string): string {
  return text.includes("'") ? text.replace(GUARD, '$1') : text;
}
