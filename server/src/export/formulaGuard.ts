// A spreadsheet set to semicolons starts a new cell after one, even inside quotes.
// Apostrophes already there get one more, so that an import can undo exactly one.
const FORMULA_START = /(^|;)(?='*[=+\-@\t\r＝＋－＠])/g;
const GUARD = /(^|;)'(?='*[=+\-@\t\r＝＋－＠])/g;

/** Puts an apostrophe before whatever a spreadsheet would run as a formula. */
export function guardFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function unguardFormulas(text: string): string {
  return text.includes("'") ? text.replace(GUARD, '$1') : text;
}
