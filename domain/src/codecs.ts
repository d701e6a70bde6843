import type { Point } from './records';

export type Cell = string | number | null;

/** How a value that is neither text nor a number is kept in one column. */
export interface Codec {
  encode(value: unknown): Cell;
  decode(cell: Cell): unknown;
}

export function encodePoints(points: readonly Point[]): string {
  return JSON.stringify(points.map(({ lat, lng }) => [lng, lat]));
}

export function decodePoints(text: string): Point[] {
  const coordinates: [number, number][] = JSON.parse(text);
  return coordinates.map(([lng, lat]) => ({ lat, lng }));
}

export const flag: Codec = { encode: Number, decode: Boolean };
export const json: Codec = { encode: JSON.stringify, decode: JSON.parse };
/** The JSON text of GeoJSON coordinates. */
export const positions: Codec = { encode: encodePoints, decode: decodePoints };

/**
 * For text that was once required. Older apps store dense rows in a NOT NULL
 * column, so one null would stop their sync for good.
 */
export const blankIfNull: Codec = {
  encode: value => String(value ?? ''),
  decode: cell => cell || null,
};

/** For a field that is mostly empty, which is then NULL. */
export function jsonUnless(empty: '[]' | '{}'): Codec {
  return {
    encode(value) {
      const text = JSON.stringify(value);
      return text === empty ? null : text;
    },
    decode: cell => JSON.parse(String(cell ?? empty)),
  };
}
