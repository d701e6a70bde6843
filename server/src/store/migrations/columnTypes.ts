export const columnTypes = {
  sqlite: { text: 'text', long: 'integer' },
  // Ids and times must sort by their bytes, whatever the database's language.
  postgres: { text: 'text collate "C"', long: 'bigint' },
};

export function addColumns(table: string, columns: string[]): string[] {
  return columns.map(column => `alter table "${table}" add column ${column}`);
}
