import type { HistorySort } from '@waterops/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import type { Sort } from '../desk';

/** As `GET /commands` takes it. `from` and `to` are inclusive times. */
export interface HistoryFilter {
  assetId?: string;
  userId?: string;
  zoneId?: string;
  state?: string;
  from?: string;
  to?: string;
}

export interface HistoryQuery {
  filter: HistoryFilter;
  sort: Sort<HistorySort>;
}

export type Period = Pick<HistoryFilter, 'from' | 'to'>;

/** A first pick is that whole day where the user is. A second stretches it, and a third starts again. */
export function withPickedDay({ from, to }: Period, day: Date): Period {
  const days = from && to && isSameDay(from, to) ? [from, day] : [day];
  return {
    from: startOfDay(min(days)).toISOString(),
    to: endOfDay(max(days)).toISOString(),
  };
}
