const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Vowel marks, the stretching stroke, and the invisible direction marks.
const UNSPOKEN_MARKS =
  /[\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Arabic letters in their joined shapes, as text copied from a PDF has them.
const JOINED_FORMS = /[\ufb50-\ufefc]+/g;
// Printable ASCII, and the Arabic letters that have only one spelling.
const NOTHING_TO_FOLD = /^[ -~\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]*$/;

export function toLatinDigits(text: string): string {
  // Both Unicode runs of digits begin at a multiple of 16.
  return text.replace(EASTERN_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Reduces the ways of spelling one word to a single form, for matching only. */
export function foldForSearch(text: string): string {
  const lower = text.trim().toLowerCase();
  if (NOTHING_TO_FOLD.test(lower)) {
    return lower;
  }
  return toLatinDigits(lower)
    .replace(UNSPOKEN_MARKS, '')
    .replace(DASHES, '-')
    .replace(/[آأإٱ]/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه');
}

/**
 * The form in which search compares texts: folded, with each hamza as the
 * letter that carries it, and with no spaces or hyphens.
 */
export function searchForm(text: string): string {
  const folded = NOTHING_TO_FOLD.test(text)
    ? text.toLowerCase()
    : foldForSearch(text.replace(JOINED_FORMS, run => run.normalize('NFKC')))
        // Before a waw it is written in three ways: مسؤول, مسئول, مسءول.
        .replace(/ؤ|[ئء](?=و)/g, 'و')
        .replace(/ئ/g, 'ي');
  return folded.replace(/[\sء-]/g, '');
}

export function searchWords(typed: string): string[] {
  return typed.split(/\s+/).map(searchForm).filter(Boolean);
}

/** Whether a text holds every typed word, in any order. With nothing typed, all do. */
export function searchMatcher(typed: string): (text: string) => boolean {
  const words = searchWords(typed);
  return text => {
    const form = searchForm(text);
    return words.every(word => form.includes(word));
  };
}
