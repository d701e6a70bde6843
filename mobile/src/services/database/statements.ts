import type { Cell } from '@waterops/domain';
import type { SqlRunner, Statement } from './types';

export const MAX_VARIABLES = 999;

/** Stands in SQL for a list of any length. It must come after every `?`. */
export const LIST = '(…)';

export function placeholders(count: number): string {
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
