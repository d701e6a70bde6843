import { randomUUID } from 'node:crypto';

const COUNTER_DIGITS = 8;

/**
 * Gives UUIDs for one bulk job, in rising order. They sit together in every
 * index, here and on devices, where random ones would rewrite all of its pages.
 */
export function orderedIds(): () => string {
  const prefix = randomUUID().slice(0, -COUNTER_DIGITS);
  let count = 0;
  return () => prefix + (count++).toString(16).padStart(COUNTER_DIGITS, '0');
}
