import {
  codeInput,
  limits,
  nameInput,
  noteInput,
  toLatinDigits,
  zoneIdInput,
} from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { compile } from 'zod';
import type { z } from 'zod';
import { quoted, RowProblem } from '../problems';

const FORMATTED_NUMBER = /^(\d{1,3}(?:[,٬]\d{3})+|\d+)(?:[.,٫]0+)?$/;
/** What Excel leaves of Arabic when it saves a CSV in a Latin encoding. */
const LOST_LETTERS = /\?{3}/;
const LETTER = /\p{L}/u;

// Every row has a code and most have a name.
const compiledCode = compile(codeInput);
const compiledName = compile(nameInput);

function checked(
  input: z.ZodString,
  text: string,
  field: string,
  rule: string,
): string {
  const result = input.safeParse(text);
  if (!result.success) {
    throw new RowProblem(`${field} ${quoted(text)} must be ${rule}`);
  }
  return result.data;
}

export function readCode(text: string): string {
  const advice =
    text.length < limits.codeMin
      ? 'Use --code-prefix'
      : 'For an id of any other shape, use --map key=COLUMN --map code=';
  return checked(
    compiledCode,
    text,
    'code',
    `${limits.codeMin} to ${limits.codeMax} of A-Z, 0-9 and "-". ${advice}`,
  );
}

/** A spreadsheet may save the id 1001 as "1,001" or "1001.0". */
export function plainKey(text: string): string {
  const key = toLatinDigits(text).replace(/\p{Cf}/gu, '');
  return FORMATTED_NUMBER.exec(key)?.[1].replace(/\D/g, '') ?? key;
}

export function checkLettersKept(text: string, field: string): void {
  if (LOST_LETTERS.test(text) && !LETTER.test(text)) {
    throw new RowProblem(
      `${field} ${quoted(text)} has lost its letters. Save the file again as "CSV UTF-8" or .xlsx`,
    );
  }
}

function textReader(
  input: z.ZodString,
  longest: number,
): (text: string, field: string) => string | undefined {
  const rule = `plain text of at most ${longest} characters`;
  return (text, field) => {
    checkLettersKept(text, field);
    return text ? checked(input, text, field, rule) : undefined;
  };
}

export const readName = textReader(compiledName, limits.nameMax);
export const readNote = textReader(noteInput, limits.noteMax);

/** A name often serves as the id, which cannot hold a comma. */
export function readZoneId(text: string): string {
  return checked(
    zoneIdInput,
    text.replace(/, ?/g, ' '),
    'zone id',
    `plain text of at most ${limits.zoneIdMax} characters`,
  );
}

export function readLinePoints(points: Point[]): Point[] {
  if (
    points.length < limits.linePointsMin ||
    points.length > limits.linePointsMax
  ) {
    throw new RowProblem(
      `a line needs from ${limits.linePointsMin} to ${limits.linePointsMax} points, and this has ${points.length}`,
    );
  }
  return points;
}
