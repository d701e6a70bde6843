import { fieldsOf } from '@waterops/domain';
import type { Collection } from '@waterops/domain';
import { derivedColumns } from './derivedColumns';

/**
 * What a user can change has three names: the table of the server's rows, a
 * twin with the rows that unsent work replaces, and a view that joins the two.
 */
export const overlaidTables = {
  assets: { twin: 'pendingAssets', view: 'shownAssets' },
  waterLines: { twin: 'pendingWaterLines', view: 'shownWaterLines' },
  reports: { twin: 'pendingReports', view: 'shownReports' },
  reportUpdates: { twin: 'pendingReportUpdates', view: 'shownReportUpdates' },
  commands: { twin: 'pendingCommands', view: 'shownCommands' },
} as const;

export type OverlaidCollection = keyof typeof overlaidTables;

export const overlaidCollections = Object.keys(
  overlaidTables,
) as OverlaidCollection[];

export function derivedNames(collection: Collection): readonly string[] {
  return derivedColumns[collection]?.names ?? [];
}

/** Run after any migration, so that the views carry the columns that it added. */
export function viewDefinitions(): string[] {
  return overlaidCollections.flatMap(collection => {
    const { twin, view } = overlaidTables[collection];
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
