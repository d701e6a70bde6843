import { toLatinDigits } from '@waterops/domain';
import { z } from 'zod';

/** As `GET /commands` takes it. `from` and `to` are inclusive times. */
export interface HistoryFilter {
  assetId?: string;
  userId?: string;
  zoneId?: string;
  state?: string;
  from?: string;
  to?: string;
}

export const outcomes = ['accepted', 'rejected'] as const;

const DAY = /^([1-9]\d{3})\D(\d{1,2})\D(\d{1,2})$/;

/** The first or last moment of a typed day where the user is. Null if there is no such day. */
function momentOf(typed: string, edge: 'start' | 'end'): string | null {
  const [year, month, day] = (DAY.exec(toLatinDigits(typed)) ?? [])
    .slice(1)
    .map(Number);
  const start = new Date(year, month - 1, day);
  if (start.getMonth() !== month - 1) {
    return null;
  }
  return (
    edge === 'start'
      ? start
      : new Date(new Date(year, month - 1, day + 1).getTime() - 1)
  ).toISOString();
}

/** Either day may be left empty, for a period that is open at that end. */
export function periodSchema(problems: {
  badDay: string;
  backwards: string;
}): z.ZodType<Period, TypedPeriod> {
  const day = (edge: 'start' | 'end'): z.ZodType<string | undefined, string> =>
    z
      .string()
      .trim()
      .transform(typed => (typed === '' ? undefined : momentOf(typed, edge)))
      .pipe(z.string(problems.badDay).optional());
  return z
    .object({ from: day('start'), to: day('end') })
    .refine(({ from, to }) => !from || !to || from <= to, {
      path: ['to'],
      error: problems.backwards,
    });
}

export type Period = Pick<HistoryFilter, 'from' | 'to'>;
export type TypedPeriod = Required<Period>;
