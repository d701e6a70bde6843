import { fieldsOf, packColumns } from '@waterops/domain';
import type { Cell, Collection } from '@waterops/domain';
import type { AliasedRawBuilder } from 'kysely';
import { recordsOf } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader } from '../store/types';

/** Shorter rows than these fit in a packet or two as they are. */
const WORTH_PACKING_CHARACTERS = 8_000;

/** How a caller wants the tables of a page written. */
export interface Encoding {
  encoding: 'records' | 'dense';
  packed?: boolean;
  joins?: boolean;
}

/** A stretch of JSON text, in parts. */
export type Json = (string | Buffer)[];

export function denseTable(name: Collection, rows: Json): Json {
  return [`{"fields":${JSON.stringify(fieldsOf(name))},"rows":`, ...rows, '}'];
}

export function emptyTable(name: Collection, { encoding }: Encoding): Json {
  return encoding === 'dense' ? denseTable(name, ['[]']) : ['[]'];
}

async function aggregated(
  reader: Reader,
  query: CollectionQuery,
  aggregates: AliasedRawBuilder<string, string>[],
): Promise<string[]> {
  const [texts] = await reader.selectCells(
    reader.db.selectFrom(query.selectAll().as('page')).select(aggregates),
  );
  return texts as string[];
}

/** The database writes the text, so no row ever becomes a JavaScript value. */
async function plainTable(
  reader: Reader,
  name: Collection,
  query: CollectionQuery,
): Promise<Json> {
  const [rows] = await aggregated(reader, query, [
    reader.cellsAsJson(fieldsOf(name)).as('cells'),
  ]);
  return denseTable(name, [rows]);
}

async function packedTable(
  reader: Reader,
  name: Collection,
  query: CollectionQuery,
  encoding: Encoding,
): Promise<Json> {
  const fields = fieldsOf(name);
  const texts = await aggregated(
    reader,
    query,
    fields.map(field => reader.columnAsJson(field).as(field)),
  );
  const characters = texts.reduce((sum, text) => sum + text.length, 0);
  if (characters < WORTH_PACKING_CHARACTERS) {
    return plainTable(reader, name, query);
  }
  const columns = texts.map((text): Cell[] => JSON.parse(text));
  const packed = packColumns(name, columns, encoding);
  return [JSON.stringify({ fields, rows: [], packed })];
}

/** The JSON text of the query's rows, as they stand in a page. */
export async function readTable(
  reader: Reader,
  name: Collection,
  query: CollectionQuery,
  encoding: Encoding,
): Promise<Json> {
  if (encoding.encoding === 'records') {
    return [JSON.stringify(await recordsOf(reader, name, query))];
  }
  return encoding.packed
    ? packedTable(reader, name, query, encoding)
    : plainTable(reader, name, query);
}
