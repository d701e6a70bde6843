import { isTooFarAhead } from '@waterops/domain';
import type { Counter } from './types';

/** What `clockBehindSince` should be when the server's clock reads `now`. */
export function clockBehindSince(counter: Counter, now: string): string | null {
  if (!counter.latestTime || !isTooFarAhead(counter.latestTime, now)) {
    return null;
  }
  const since = counter.clockBehindSince;
  return since && since < now ? since : now;
}

export function recordClock(counter: Counter, now: string): void {
  counter.clockBehindSince = clockBehindSince(counter, now);
  if (now > (counter.latestTime ?? '')) {
    counter.latestTime = now;
  }
}
