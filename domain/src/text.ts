const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Vowel marks, the stretching stroke, and the invisible direction marks.
const UNSPOKEN_MARKS =
  /[\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;

export function toLatinDigits(text: string): string {
  // Both Unicode runs of digits begin at a multiple of 16.
  return text.replace(EASTERN_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Reduces the ways of spelling one word to a single form, for matching only. */
export function foldForSearch(text: string): string {
  const lower = text.trim().toLowerCase();
  if (PRINTABLE_ASCII.test(lower)) {
    return lower;
  }
  return toLatinDigits(lower)
    .replace(UNSPOKEN_MARKS, '')
    .replace(DASHES, '-')
    .replace(/[آأإٱ]/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه');
}
