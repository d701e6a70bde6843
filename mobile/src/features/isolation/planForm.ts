import { foldForSearch, parseDecimal } from '@waterops/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { z } from 'zod';
import type { TFunction } from '../../i18n';

export interface Plan {
  plannedFor: string;
  plannedUntil: string;
}

const MOST_HOURS = 240;
// A number pad has no colon, so 22.30 and 2230 will do.
const CLOCK_TIME = /^([01]?\d|2[0-3])(?:[:.,٫]?([0-5]\d))?$/;

/** `day` is the start of the chosen day, and `time` is by the device's time zone. */
export function planForm(
  t: TFunction,
  now: () => number,
): z.ZodType<Plan, { day: string; time: string; hours: string }> {
  const badHours = t('jobs.plan.badHours', { most: MOST_HOURS });
  return z
    .object({
      day: z.string().min(1, 'required'),
      time: z
        .string()
        .overwrite(foldForSearch)
        .regex(CLOCK_TIME, t('jobs.plan.badTime')),
      hours: z
        .string()
        .transform(parseDecimal)
        .pipe(z.number(badHours).positive().max(MOST_HOURS)),
    })
    .transform(({ day, time, hours }) => {
      const [, hour, minute = 0] = CLOCK_TIME.exec(time) ?? [];
      const start = set(day, { hours: Number(hour), minutes: Number(minute) });
      return {
        plannedFor: start.toISOString(),
        plannedUntil: addMinutes(start, Math.ceil(hours * 60)).toISOString(),
      };
    })
    .refine(({ plannedFor }) => Date.parse(plannedFor) > now(), {
      path: ['time'],
      error: t('jobs.plan.past'),
    });
}
