import dayjs from 'dayjs';
import type { ConfigType, Dayjs } from 'dayjs';

/**
 * The calendar sends every date through Day.js's time zones, which parse a spelling
 * of dates that Hermes cannot read. Ours are all local, and need no converting.
 * Call it after the calendar's library has loaded.
 */
export function keepDaysLocal(): void {
  dayjs.extend((_options, { prototype }, factory) => {
    Object.assign(prototype, {
      tz(this: Dayjs): Dayjs {
        return this;
      },
    });
    const local = (date: ConfigType): Dayjs => factory(date);
    Object.assign(factory, { tz: Object.assign(local, Object(factory).tz) });
  });
}
