import { z } from 'zod';
import { limits } from './limits';
import { foldForSearch, toLatinDigits } from './text';

/** The message of each input rule is one of these keys, put into words by the caller. */
export type InputProblem =
  | 'required'
  | 'tooShort'
  | 'tooLong'
  | 'badCharacters'
  | 'badCode'
  | 'badLatitude'
  | 'badLongitude'
  | 'badDiameter'
  | 'badTurns'
  | 'tooFewPoints'
  | 'tooManyPoints';

const problem = (key: InputProblem): { error: InputProblem } => ({
  error: key,
});

// PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function textInput(min: number, max: number): z.ZodString {
  return z
    .string(problem('required'))
    .trim()
    .min(min, problem(min > 1 ? 'tooShort' : 'required'))
    .max(max, problem('tooLong'))
    .refine(text => !UNSTORABLE.test(text), problem('badCharacters'));
}

/** The same password, whichever keyboard typed it and whatever a paste brought along. */
export function plainPassword(typed: string): string {
  return toLatinDigits(typed.normalize('NFKC'))
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim();
}

export const passwordLength = { min: 10, max: 256 };

export const passwordInput = z
  .string()
  .overwrite(plainPassword)
  .min(passwordLength.min, problem('tooShort'))
  .max(passwordLength.max, problem('tooLong'));

export const idInput = z.guid().toLowerCase();

const zonedTime = { offset: true, abort: true };
const STORED_TIME = /\.\d{3}Z$/;

/** Java leaves out the seconds when they are zero. */
export const timeInput = z
  .union([
    z.iso.datetime(zonedTime),
    z.iso.datetime({ ...zonedTime, precision: z.TimePrecision.Minute }),
  ])
  .overwrite(text =>
    STORED_TIME.test(text) ? text : new Date(text).toISOString(),
  )
  // An offset can carry year 0000 or 9999 past the range that sorts as text.
  .refine(text => /^\d{4}-/.test(text));

export const versionInput = z.int().min(0);

export const codeInput = z
  .string(problem('required'))
  // Also drops the invisible direction marks that Arabic text leaves around a Latin code.
  .overwrite(code => foldForSearch(code).trim().toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9-]{${limits.codeMin},${limits.codeMax}}$`),
    problem('badCode'),
  );

export const nameInput = textInput(1, limits.nameMax);
export const zoneIdInput = textInput(1, limits.zoneIdMax);
export const noteInput = textInput(0, limits.noteMax);
export const titleInput = textInput(limits.titleMin, limits.titleMax);
export const descriptionInput = textInput(0, limits.descriptionMax);
export const updateTextInput = textInput(0, limits.updateMax);

export const latitudeInput = z.number(problem('badLatitude')).min(-90).max(90);
export const longitudeInput = z
  .number(problem('badLongitude'))
  .min(-180)
  .max(180);
export const diameterInput = z
  .int(problem('badDiameter'))
  .min(1)
  .max(limits.diameterMaxMm)
  .nullable();

export const turnsInput = z
  .number(problem('badTurns'))
  .positive()
  .max(limits.turnsMax)
  .nullable();

export const attributesInput = z
  .record(nameInput, textInput(0, limits.attributeTextMax))
  .refine(
    attributes =>
      Object.keys(attributes).length <= limits.attributeCountMax &&
      JSON.stringify(attributes).length <= limits.attributesLengthMax,
    problem('tooLong'),
  );

export const pointsInput = z
  .array(z.object({ lat: latitudeInput, lng: longitudeInput }))
  .min(limits.linePointsMin, problem('tooFewPoints'))
  .max(limits.linePointsMax, problem('tooManyPoints'));

/** Many programs write null for a field that they leave out. */
export function optional<T extends z.ZodType>(
  input: T,
): z.ZodOptional<z.ZodNullable<T>> {
  return input.nullish().overwrite(value => value ?? undefined);
}

export function orElse<T>(input: z.ZodType<T>, fallback: T): z.ZodType<T> {
  return input.nullish().transform(value => value ?? fallback);
}

/** An item may name its author, who must then be the one who sends it. */
export const authorInput = optional(z.string().max(limits.nameMax));
