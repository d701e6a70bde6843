import {
  codeInput,
  limits,
  nameInput,
  pointsInput,
  zoneIdInput,
} from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { z } from 'zod';
import { quoted, RowProblem } from '../problems';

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
  const advice = text.length < limits.codeMin ? '. Use --code-prefix' : '';
  return checked(
    codeInput,
    text,
    'code',
    `${limits.codeMin} to ${limits.codeMax} of A-Z, 0-9 and "-"${advice}`,
  );
}

export function readName(text: string): string {
  return checked(
    nameInput,
    text,
    'name',
    `plain text of at most ${limits.nameMax} characters`,
  );
}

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
  if (!pointsInput.safeParse(points).success) {
    throw new RowProblem(
      `a line needs from ${limits.linePointsMin} to ${limits.linePointsMax} points, and this has ${points.length}`,
    );
  }
  return points;
}
