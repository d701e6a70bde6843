import { collectionSchemas } from './records';
import type { Collection, Point, RecordOf } from './records';

export type Cell = string | number | null;

/**
 * A record as both databases and the dense sync page hold it, so that a first
 * sync converts nothing: booleans are 0 or 1, `zoneIds` is JSON text, and
 * `points` is the JSON text of GeoJSON coordinates.
 */
export type Stored<T> = {
  [F in keyof T]: T[F] extends boolean
    ? number
    : T[F] extends unknown[]
      ? string
      : T[F];
};

export function fieldsOf<C extends Collection>(
  collection: C,
): (keyof RecordOf<C> & string)[] {
  return Object.keys(
    collectionSchemas[collection].shape,
  ) as (keyof RecordOf<C> & string)[];
}

export function encodePoints(points: readonly Point[]): string {
  return JSON.stringify(points.map(({ lat, lng }) => [lng, lat]));
}

export function decodePoints(text: string): Point[] {
  const positions: [number, number][] = JSON.parse(text);
  return positions.map(([lng, lat]) => ({ lat, lng }));
}

interface FieldCodec {
  encode(value: unknown): Cell;
  decode(cell: Cell): unknown;
}

const flag: FieldCodec = { encode: Number, decode: Boolean };
const jsonList: FieldCodec = { encode: JSON.stringify, decode: JSON.parse };
const positions: FieldCodec = { encode: encodePoints, decode: decodePoints };

const codecs: Partial<Record<Collection, Record<string, FieldCodec>>> = {
  users: { active: flag, zoneIds: jsonList },
  assets: { underMaintenance: flag, retired: flag },
  waterLines: { points: positions, retired: flag },
};

function convert(
  collection: Collection,
  source: object,
  direction: keyof FieldCodec,
): unknown {
  const converted: Record<string, unknown> = { ...source };
  for (const [field, codec] of Object.entries(codecs[collection] ?? {})) {
    converted[field] = codec[direction](converted[field] as Cell);
  }
  return converted;
}

export function toStored<C extends Collection>(
  collection: C,
  record: RecordOf<C>,
): Stored<RecordOf<C>> {
  return convert(collection, record, 'encode') as Stored<RecordOf<C>>;
}

/** Other columns of the row pass through: select only what may be seen. */
export function fromStored<C extends Collection>(
  collection: C,
  row: Stored<RecordOf<C>>,
): RecordOf<C> {
  return convert(collection, row, 'decode') as RecordOf<C>;
}
