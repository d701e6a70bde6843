import type { DenseTable, DenseTables } from './protocol';
import { collections, collectionSchemas } from './records';
import type { Collection, Point, RecordOf, RecordSet } from './records';
import { isSyncedCommand } from './rules/commands';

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

export function toDense<C extends Collection>(
  collection: C,
  records: readonly RecordOf<C>[],
  otherFields: readonly string[] = [],
): DenseTable {
  const fields = [...fieldsOf(collection), ...otherFields];
  const encoders = fields.map(field => codecs[collection]?.[field]?.encode);
  const rows = records.map((record: Record<string, unknown>) =>
    fields.map((field, at) => encoders[at]?.(record[field]) ?? record[field]),
  );
  return { fields, rows: rows as Cell[][] };
}

/** Each row begins with the collection's fields, in order. */
export function fromDense<C extends Collection>(
  collection: C,
  rows: readonly Cell[][],
): RecordOf<C>[] {
  const fields = fieldsOf(collection);
  const decoders = fields.map(field => codecs[collection]?.[field]?.decode);
  return rows.map(row => {
    const record: Record<string, unknown> = {};
    fields.forEach((field, at) => {
      record[field] = decoders[at]?.(row[at]) ?? row[at];
    });
    return record as RecordOf<C>;
  });
}

/** Those of the records that devices keep, in the form that they store. */
export function denseTablesOf(records: RecordSet): DenseTables {
  const kept = {
    ...records,
    commands: records.commands.filter(isSyncedCommand),
  };
  return Object.fromEntries(
    collections.map(name => [name, toDense<Collection>(name, kept[name])]),
  ) as DenseTables;
}
