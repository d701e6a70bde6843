import { isoTime, MINUTE_MS } from '../clock';
import { digest } from '../digest';
import { ApiProblem } from '../problems';
import type { Reader, Writer } from '../store/types';
import { subscriberOf } from './addresses';
import { findAccount, plainEmail } from './users';

const WINDOW_MS = 15 * MINUTE_MS;
const FAMILIAR_MS = 30 * 24 * 60 * MINUTE_MS;
const FAILURES_PER_EMAIL = 10;
const FAILURES_PER_ADDRESS = 100;

export interface Attempt {
  email: string;
  address: string;
}

// People type passwords into the wrong field, so the text itself is not kept.
const emailHashOf = (email: string): string => digest(plainEmail(email));

/** Whether the account has signed in from this address lately. */
async function isFamiliar(
  reader: Reader,
  { email, address }: Attempt,
  now: number,
): Promise<boolean> {
  const account = await findAccount(reader, email);
  const signIns = await reader.db
    .selectFrom('accountEvents')
    .select('detail')
    .distinct()
    .where('userId', '=', account?.user.id ?? '')
    .where('event', '=', 'signed_in')
    .where('at', '>', isoTime(now - FAMILIAR_MS))
    .execute();
  return signIns.some(
    ({ detail }) => subscriberOf(detail) === subscriberOf(address),
  );
}

export async function refuseIfThrottled(
  reader: Reader,
  attempt: Attempt,
  now: number,
): Promise<void> {
  const { email, address } = attempt;
  const newestFirst = await reader.db
    .selectFrom('signInFailures')
    .select(['emailHash', 'at'])
    .where('address', '=', subscriberOf(address))
    .where('at', '>', now - WINDOW_MS)
    .orderBy('at', 'desc')
    .execute();
  const emailHash = emailHashOf(email);
  const ofEmail = newestFirst.filter(row => row.emailHash === emailHash);
  const capping = newestFirst.at(FAILURES_PER_ADDRESS - 1);
  // A depot shares one address, and one guesser there must not shut its crews out.
  const isSpared = capping && (await isFamiliar(reader, attempt, now));
  const blocking =
    ofEmail.at(FAILURES_PER_EMAIL - 1) ?? (isSpared ? undefined : capping);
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

export async function forgetFailures(
  writer: Writer,
  email: string,
): Promise<void> {
  await writer.db
    .deleteFrom('signInFailures')
    .where('emailHash', '=', emailHashOf(email))
    .execute();
}
