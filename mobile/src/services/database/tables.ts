import { fieldsOf, writtenCollections } from '@waterops/domain';
import type { Collection, WrittenCollection } from '@waterops/domain';
import { derivedColumns } from './derivedColumns';

/**
 * What a user can change has three names: the table of the server's rows, a
 * twin with the rows that unsent work replaces, and a view that joins the two.
 */
export function overlayOf(collection: WrittenCollection): {
  twin: string;
  view: string;
} {
  const name = collection[0].toUpperCase() + collection.slice(1);
  return { twin: `pending${name}`, view: `shown${name}` };
}

export function derivedNames(collection: Collection): readonly string[] {
  return derivedColumns[collection]?.names ?? [];
}

/** Run after any migration, so that the views carry the columns that it added. */
export function viewDefinitions(): string[] {
  return writtenCollections.flatMap(collection => {
    const { twin, view } = overlayOf(collection);
    const columns = [...fieldsOf(collection), ...derivedNames(collection)];
    // Without the cast SQLite cannot use an index to order the view.
    return [
      `DROP VIEW IF EXISTS ${view}`,
      `CREATE VIEW ${view} AS
        SELECT ${columns}, CAST(NULL AS TEXT) AS unsent FROM ${collection}
          WHERE id NOT IN (SELECT id FROM ${twin})
        UNION ALL SELECT ${columns}, unsent FROM ${twin}`,
    ];
  });
}
