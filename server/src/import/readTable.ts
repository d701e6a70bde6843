import { findHeading, headerScorer } from './headings';
import { readSource, tableReaders } from './readers';
import type { ReadOptions, SourceRow } from './readers/source';

export interface TableRow<Field extends string> extends Pick<
  SourceRow,
  'number' | 'fault'
> {
  values: Record<Field, string>;
}

export interface Table<Field extends string> {
  headings: string[];
  /** The fields that have a column. The others are empty in every row. */
  found: Field[];
  rows: TableRow<Field>[];
}

/** Reads a CSV file or a workbook, given each field's usual headings with spaces between them. */
export async function readTable<Field extends string>(
  path: string,
  spellings: Record<Field, string>,
  options: Pick<ReadOptions, 'encoding' | 'layer'> = {},
): Promise<Table<Field>> {
  const fields = Object.keys(spellings) as Field[];
  const wanted = fields.map(field => spellings[field].split(' '));
  const { columns: headings, rows } = await readSource(
    path,
    { ...options, scoreHeader: headerScorer(wanted) },
    tableReaders,
  );
  const columns = wanted.map(usual => findHeading(headings, usual) ?? -1);
  return {
    headings,
    found: fields.filter((_, at) => columns[at] >= 0),
    rows: rows.map(({ number, fault, cells }) => ({
      number,
      fault,
      values: Object.fromEntries(
        fields.map((field, at) => [field, cells[columns[at]] ?? '']),
      ) as Record<Field, string>,
    })),
  };
}
