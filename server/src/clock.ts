/** Milliseconds since 1970, like `Date.now`. */
export type Clock = () => number;

export const MINUTE_MS = 60_000;

export function isoTime(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
