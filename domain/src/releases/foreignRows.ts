import type { z } from 'zod';
import type { Cell } from '../codecs';
import { collectionEntry, fieldsOf } from '../collections';
import type { Collection } from '../collections';
import type { DenseTable } from '../protocol';
import { ownVocabulary } from './vocabulary';

/** The words that each of the collection's fields may hold, for those that hold words. */
function wordsByField(collection: Collection): Map<string, Set<Cell>> {
  const words = new Map<string, Set<Cell>>();
  for (const term of ownVocabulary().collections[collection]) {
    const [field, word] = term.split('=');
    if (word && !field.includes('.')) {
      words.set(field, (words.get(field) ?? new Set<Cell>([null])).add(word));
    }
  }
  return words;
}

/** What the field's schema makes of a value that is missing or unknown, if anything. */
function standIn(
  collection: Collection,
  field: string,
  cell?: Cell,
): Cell | undefined {
  const { schema, codecs } = collectionEntry(collection);
  const { data } = (schema.shape[field] as z.ZodType).safeParse(cell);
  return data !== undefined && field in codecs
    ? codecs[field].encode(data)
    : (data as Cell | undefined);
}

function withMissingFields(
  collection: Collection,
  table: DenseTable,
): DenseTable {
  const missing = fieldsOf(collection).filter(
    field => !table.fields.includes(field),
  );
  const defaults = missing.map(field => standIn(collection, field) ?? null);
  return missing.length === 0
    ? table
    : {
        fields: [...table.fields, ...missing],
        rows: table.rows.map(row => row.concat(defaults)),
      };
}

/**
 * Does for dense rows from any release what the record's schema does for one record,
 * at a fraction of the cost. Fields that we do not know stay, and are never read.
 */
export function inOwnTerms(
  collection: Collection,
  table: DenseTable,
): DenseTable {
  if (table.rows.length === 0) {
    return table;
  }
  const { fields, rows } = withMissingFields(collection, table);
  const unreadable = new Set<Cell[]>();
  for (const [field, words] of wordsByField(collection)) {
    const at = fields.indexOf(field);
    for (const row of rows.filter(cells => !words.has(cells[at]))) {
      const cell = standIn(collection, field, row[at]);
      if (cell === undefined) {
        unreadable.add(row);
      } else {
        row[at] = cell;
      }
    }
  }
  return {
    fields,
    rows: unreadable.size > 0 ? rows.filter(row => !unreadable.has(row)) : rows,
  };
}
