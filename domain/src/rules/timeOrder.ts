import { limits } from '../limits';
import type { Arrival } from './act';

/** When a change was made, as far as the server can tell. */
export interface Moment {
  itemId: string;
  at: string;
  /** The device's later time, kept when it was clamped by a clock that may itself have been wrong. */
  statedAt?: string;
}

export function isTooFarAhead(time: string, now: string): boolean {
  return time > now && Date.parse(time) - Date.parse(now) > limits.clockSkewMs;
}

/**
 * A recorded time can be in the future only if the server's clock has since gone
 * back. The change was then made before that happened, whichever reading was right.
 */
function believedTime({ at, statedAt }: Moment, arrival: Arrival): string {
  const { receivedAt, clockBehindSince } = arrival;
  const wentBackAt = Date.parse(clockBehindSince ?? receivedAt);
  return (
    [statedAt ?? at, at].find(time => !isTooFarAhead(time, receivedAt)) ??
    new Date(wentBackAt - limits.clockSkewMs).toISOString()
  );
}

function comparableTimes(moments: Moment[], arrival?: Arrival): string[] {
  const stated = moments.map(({ at, statedAt }) => statedAt ?? at);
  const [first, second] = stated.map(
    time => arrival && isTooFarAhead(time, arrival.receivedAt),
  );
  // Two times that are both ahead of the server agree with each other, if not with it.
  return arrival && first !== second
    ? moments.map(moment => believedTime(moment, arrival))
    : stated;
}

/** Of two made at one time, the greater id counts as later. */
export function isLater(
  one: Moment,
  other: Moment,
  arrival?: Arrival,
): boolean {
  const [first, second] = comparableTimes([one, other], arrival);
  return first === second ? one.itemId > other.itemId : first > second;
}
