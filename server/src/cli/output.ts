export function print(line: string): void {
  console.log(line);
}

export function printColumns(rows: readonly (readonly string[])[]): void {
  const widths = rows[0].map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column].length), 0),
  );
  for (const row of rows) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column]));
    print(cells.join('  ').trimEnd());
  }
}

/** A failure in words. A refused connection has no message of its own, only causes. */
export function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeFailure).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
