import { fieldsOf } from '@waterops/domain';
import type { Cell, Collection, DenseTable } from '@waterops/domain';
import { derivedColumns } from './derivedColumns';
import { derivedNames } from './tables';
import type { SqlRunner, Statement } from './types';

const MAX_VARIABLES = 999;

/** Stands in SQL for a list of any length. It must come after every `?`. */
export const LIST = '(…)';

function placeholders(count: number): string {
  return `(${'?,'.repeat(count - 1)}?)`;
}

/** As many statements as the list needs, and none for an empty one. */
export function forList(
  sql: string,
  list: Iterable<Cell>,
  params: readonly Cell[] = [],
): Statement[] {
  const values = [...list];
  const size = MAX_VARIABLES - params.length;
  const statements: Statement[] = [];
  for (let start = 0; start < values.length; start += size) {
    const part = values.slice(start, start + size);
    statements.push({
      sql: sql.replace(LIST, placeholders(part.length)),
      params: [...params, ...part],
    });
  }
  return statements;
}

export async function queryList<Row>(
  db: Pick<SqlRunner, 'query'>,
  sql: string,
  list: Iterable<Cell>,
  params?: readonly Cell[],
): Promise<Row[]> {
  const parts: Row[][] = [];
  for (const statement of forList(sql, list, params)) {
    parts.push(await db.query<Row>(statement.sql, statement.params));
  }
  return parts.flat();
}

/**
 * Writes rows with their derived columns. There are only two shapes of
 * statement, full and single, so that a driver prepares each once.
 */
export function replaceRows(
  table: string,
  collection: Collection,
  { fields, rows }: DenseTable,
  ownColumns: readonly string[] = [],
): Statement[] {
  const given = [...fieldsOf(collection), ...ownColumns];
  const positions = given.map(field => fields.indexOf(field));
  const columns = [...given, ...derivedNames(collection)];
  const derive = derivedColumns[collection]?.compute as
    ((row: Record<string, Cell>) => Cell[]) | undefined;
  const fullSize = Math.floor(MAX_VARIABLES / columns.length);
  const tuple = placeholders(columns.length);
  const single = `INSERT OR REPLACE INTO ${table} (${columns}) VALUES ${tuple}`;
  const full = single + `,${tuple}`.repeat(fullSize - 1);

  const statements: Statement[] = [];
  const named: Record<string, Cell> = {};
  for (let next = 0; next < rows.length;) {
    const isFull = rows.length - next >= fullSize;
    const params: Cell[] = [];
    for (const end = next + (isFull ? fullSize : 1); next < end; next++) {
      const row = rows[next];
      for (let column = 0; column < given.length; column++) {
        const cell = row[positions[column]];
        named[given[column]] = cell;
        params.push(cell);
      }
      if (derive) {
        params.push(...derive(named));
      }
    }
    statements.push({ sql: isFull ? full : single, params });
  }
  return statements;
}
