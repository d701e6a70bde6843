import type { z } from 'zod';
import type { Cell } from '../codecs';
import { byCollection, collectionEntry, fieldsOf } from '../collections';
import type { Collection } from '../collections';
import { rowsAt } from '../columns';
import type { Columns } from '../columns';
import { ownVocabulary } from './vocabulary';

let wordsByCollection: Record<Collection, Map<string, Set<Cell>>> | undefined;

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

/**
 * Does for dense rows from any release what the record's schema does for one record,
 * at a fraction of the cost. It changes the columns that it is given.
 */
export function inOwnTerms(collection: Collection, sent: Columns): Columns {
  const { length } = sent.id;
  const columns = Object.fromEntries(
    fieldsOf(collection).map(field => [
      field as string,
      sent[field] ??
        new Array<Cell>(length).fill(standIn(collection, field) ?? null),
    ]),
  );
  const unreadable = new Set<number>();
  wordsByCollection ??= byCollection(wordsByField);
  wordsByCollection[collection].forEach((words, field) => {
    const cells = columns[field];
    for (let at = 0; at < length; at++) {
      if (!words.has(cells[at])) {
        const cell = standIn(collection, field, cells[at]);
        if (cell === undefined) {
          unreadable.add(at);
        } else {
          cells[at] = cell;
        }
      }
    }
  });
  return unreadable.size > 0
    ? rowsAt(
        columns,
        [...columns.id.keys()].filter(at => !unreadable.has(at)),
      )
    : columns;
}
