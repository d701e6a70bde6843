const quoted = (name: string): string => `"${name}"`;

export function columnList(columns: readonly string[]): string {
  return columns.map(quoted).join(', ');
}

/** An insert that both databases accept, around each one's own source of rows. */
export function insertSql(
  table: string,
  columns: readonly string[],
  source: string,
  overwrite: readonly string[] = [],
): string {
  const assignments = overwrite
    .map(quoted)
    .map(column => `${column} = excluded.${column}`)
    .join(', ');
  const onConflict =
    assignments && `on conflict (id) do update set ${assignments}`;
  return `insert into ${quoted(table)} (${columnList(columns)}) ${source} ${onConflict}`;
}
