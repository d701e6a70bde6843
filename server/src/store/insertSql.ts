const quoted = (name: string): string => `"${name}"`;

/** An insert that both databases accept, around each one's own source of rows. */
export function insertSql(
  table: string,
  columns: readonly string[],
  source: (columnList: string) => string,
  overwrite: readonly string[] = [],
): string {
  const columnList = columns.map(quoted).join(', ');
  const assignments = overwrite
    .map(quoted)
    .map(column => `${column} = excluded.${column}`)
    .join(', ');
  const onConflict =
    assignments && `on conflict (id) do update set ${assignments}`;
  return `insert into ${quoted(table)} (${columnList}) ${source(columnList)} ${onConflict}`;
}
