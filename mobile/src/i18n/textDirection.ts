import type { Direction } from './languages';

const RTL_LETTERS =
  '\\u05d0-\\u05ea\\u0620-\\u064a\\u066e-\\u06d3\\u0750-\\u077f\\ufb50-\\ufdfb\\ufe70-\\ufefc';
const LTR_LETTERS =
  'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0391-\\u04ff';
const RTL_LETTER = new RegExp(`[${RTL_LETTERS}]`);
const LETTER = new RegExp(`[${RTL_LETTERS}${LTR_LETTERS}]`);
const LETTER_OR_MARK = new RegExp(
  `[${RTL_LETTERS}${LTR_LETTERS}\\u200e\\u200f]`,
);
const WORD = new RegExp(
  `[${RTL_LETTERS}]\\S*|[${LTR_LETTERS}\\d][^\\s${RTL_LETTERS}]*`,
  'g',
);
/** Such as K-31, DN150, 150mm or PRV: written alike in both languages. */
const CODE = /^[^a-z]*[A-Z][^a-z]*$|\d/;
const INNERMOST_ISOLATE =
  /[\u200e\u200f]?[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;
const LATIN_TOKEN = /[A-Za-z\d]+(?:[-./:][A-Za-z\d]+)*/g;
const BEFORE_ANOTHER_CODE = new RegExp(
  `[^${RTL_LETTERS}${LTR_LETTERS}\\d]+[A-Za-z-]*\\d`,
  'y',
);

const marks = { ltr: '\u200e', rtl: '\u200f' };
const isolateOpeners = { ltr: '\u2066', rtl: '\u2067' };

export function hasRtlLetters(text: string): boolean {
  return RTL_LETTER.test(text);
}

function withoutIsolates(text: string): string {
  const outer = text.replace(INNERMOST_ISOLATE, ' ');
  return outer === text ? text : withoutIsolates(outer);
}

/**
 * The direction of most of a text's words, or of the first in a tie. Codes,
 * numbers and isolated values have no say. A line that holds only isolated
 * values was put together by the app, and runs as its language does.
 */
export function directionOfText(text: string, ofApp: Direction): Direction {
  const own = withoutIsolates(text);
  if (own === text && !hasRtlLetters(text)) {
    return 'ltr';
  }
  const votes = (own.match(WORD) ?? []).flatMap(word =>
    hasRtlLetters(word) ? 1 : CODE.test(word) ? [] : -1,
  );
  const lead = votes.reduce((sum, vote) => sum + vote, 0) || votes[0];
  if (!lead) {
    return ofApp;
  }
  return lead > 0 ? 'rtl' : 'ltr';
}

export function isolated(text: string, direction: Direction): string {
  return `${isolateOpeners[direction]}${text}\u2069`;
}

/** In Arabic, "K-31، K-32" would be drawn as one left-to-right run, and "12-V" as "V-12". */
function withCodesApart(line: string): string {
  return line.replace(LATIN_TOKEN, (token, at) => {
    BEFORE_ANOTHER_CODE.lastIndex = at + token.length;
    const isAtRisk =
      /^\d+-/.test(token) ||
      (/\d/.test(token) &&
        LETTER.test(token) &&
        BEFORE_ANOTHER_CODE.test(line));
    return isAtRisk ? isolated(token, 'ltr') : token;
  });
}

/** Isolates the lines and codes that would be misread in a text of this direction, and nothing else. */
export function inReadingOrder(text: string, direction: Direction): string {
  if (!hasRtlLetters(text)) {
    return text;
  }
  return text.replace(/.+/g, line => {
    if (withoutIsolates(line) !== line) {
      return line;
    }
    const own = directionOfText(line, direction);
    const ordered = own === 'rtl' ? withCodesApart(line) : line;
    return own === direction ? ordered : isolated(ordered, own);
  });
}

/** A value that is to stand in a sentence. Where it cannot upset the order, it is left as it is. */
export function embedded(value: string, around: Direction): string {
  const isSafe =
    around === 'ltr'
      ? !hasRtlLetters(value)
      : !/[a-z]|\d-\d|^[-+]\d/i.test(value);
  if (isSafe) {
    return value;
  }
  // An isolate ends with its line. The mark serves whatever goes by a text's first letter.
  return value.replace(/.+/g, line => {
    const own = directionOfText(line, around);
    return marks[around] + isolated(inReadingOrder(line, own), own);
  });
}

/** For phones, which lay each line out by its first letter, or else as the layout runs. */
export function withLeadingMarks(
  text: string,
  direction: Direction,
  ofLayout: Direction,
): string {
  return text.replace(/.+/g, line => {
    const [first] = LETTER_OR_MARK.exec(line) ?? [marks[ofLayout]];
    const startsRtl = first === marks.rtl || hasRtlLetters(first);
    return startsRtl === (direction === 'rtl') ? line : marks[direction] + line;
  });
}

export function withoutMarks(text: string): string {
  return text.replace(/[\u200e\u200f]/g, '');
}
