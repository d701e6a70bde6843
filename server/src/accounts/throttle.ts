import ipaddr from 'ipaddr.js';
import { MINUTE_MS } from '../clock';
import { digest } from '../digest';
import { ApiProblem } from '../problems';
import type { Reader, Writer } from '../store/types';
import { plainEmail } from './users';

const WINDOW_MS = 15 * MINUTE_MS;
const FAILURES_PER_EMAIL = 10;
const FAILURES_PER_ADDRESS = 100;

export interface Attempt {
  email: string;
  address: string;
}

// People type passwords into the wrong field, so the text itself is not kept.
const emailHashOf = (email: string): string => digest(plainEmail(email));

/** One IPv6 subscriber holds a whole /64, and could guess from a new address each time. */
function subscriberOf(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return 'parts' in parsed ? parsed.parts.slice(0, 4).join() : String(parsed);
}

export async function refuseIfThrottled(
  { db }: Reader,
  { email, address }: Attempt,
  now: number,
): Promise<void> {
  const newestFirst = await db
    .selectFrom('signInFailures')
    .select(['emailHash', 'at'])
    .where('address', '=', subscriberOf(address))
    .where('at', '>', now - WINDOW_MS)
    .orderBy('at', 'desc')
    .execute();
  const emailHash = emailHashOf(email);
  const ofEmail = newestFirst.filter(row => row.emailHash === emailHash);
  const blocking =
    ofEmail.at(FAILURES_PER_EMAIL - 1) ??
    newestFirst.at(FAILURES_PER_ADDRESS - 1);
  if (blocking) {
    throw new ApiProblem('throttled', {
      retryAfterSeconds: Math.ceil((blocking.at + WINDOW_MS - now) / 1000),
    });
  }
}

export async function recordFailure(
  writer: Writer,
  { email, address }: Attempt,
  now: number,
): Promise<void> {
  await writer.insertRows('signInFailures', [
    { address: subscriberOf(address), emailHash: emailHashOf(email), at: now },
  ]);
  await writer.db
    .deleteFrom('signInFailures')
    .where('at', '<=', now - WINDOW_MS)
    .execute();
}
