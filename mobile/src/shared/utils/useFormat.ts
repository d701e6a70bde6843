import { SYSTEM_USER_ID } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { useMemo } from 'react';
import { leftToRight, useLanguage, useTranslation } from '../../i18n';
import { ageText } from './ageText';
import { useMinute } from './useMinute';
import { useNow } from './useNow';

/** An ISO 8601 time, or milliseconds since 1970. */
type Time = string | number;

export interface Formats {
  dateTime(time: Time): string;
  date(time: Time): string;
  month(time: Time): string;
  time(time: Time): string;
  /** "5 minutes ago". */
  age(time: Time): string;
  number(value: number): string;
  coordinates(point: Point): string;
  /** Who did something, given their name if the staff directory has it. */
  person(userId: string, fullName: string | null | undefined): string;
}

const dateLocales = { en: enGB, ar };
const datePatterns = { en: 'd MMM yyyy', ar: 'd MMMM yyyy' };
const dateTimePatterns = {
  en: `${datePatterns.en}, HH:mm`,
  ar: `${datePatterns.ar}، HH:mm`,
};
// Both languages use the digits that are stamped on the valves.
const numbers = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

/** Formats for the app's language. The caller redraws each minute, so that ages stay true. */
export function useFormat(): Formats {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const minute = useMinute();

  return useMemo(() => {
    const locale = dateLocales[language];
    return {
      dateTime: time => format(time, dateTimePatterns[language], { locale }),
      date: time => format(time, datePatterns[language], { locale }),
      month: time => format(time, 'LLLL yyyy', { locale }),
      time: time => format(time, 'HH:mm:ss'),
      age: time =>
        ageText(t, Math.max(minute, now()) - new Date(time).getTime()),
      number: value => numbers.format(value),
      coordinates: ({ lat, lng }) =>
        leftToRight(`${lat.toFixed(6)}, ${lng.toFixed(6)}`),
      person: (userId, fullName) =>
        fullName ??
        t(userId === SYSTEM_USER_ID ? 'common.system' : 'common.unknownPerson'),
    };
  }, [language, minute, now, t]);
}
