import { namedColumn } from '../headings';
import type { ImportOptions } from '../options';
import { listed, quoted } from '../problems';
import type { Source, SourceRow } from '../readers/source';

const VALUES_SHOWN = 20;

function someValues(rows: readonly SourceRow[], column: number): string {
  const values = [...new Set(rows.map(({ cells }) => cells[column]))];
  const shown = listed(values.slice(0, VALUES_SHOWN)) || 'nothing';
  return values.length > VALUES_SHOWN ? `${shown} and more` : shown;
}

/** The rows that match `--where`: any of the values given for a column, in every column named. */
export function selectRows(
  { columns, rows }: Source,
  { where = [] }: ImportOptions,
): SourceRow[] {
  const wanted = new Map<number, string[]>();
  for (const [name, value] of where) {
    const column = namedColumn(columns, name, '--where');
    wanted.set(column, [...(wanted.get(column) ?? []), value]);
  }
  const conditions = [...wanted];
  const selected = rows.filter(
    ({ cells, fault }) =>
      fault ||
      conditions.every(([column, values]) =>
        values.includes(cells[column] ?? ''),
      ),
  );
  if (selected.length === 0) {
    const held = conditions.map(
      ([column]) =>
        `${quoted(columns[column])} holds ${someValues(rows, column)}.`,
    );
    throw new Error(
      `No row matches --where, which compares values exactly. ${held.join(' ')}`,
    );
  }
  return selected;
}
