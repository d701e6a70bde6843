import type { Columns } from '../columns';
import type { ImportOptions, WordField } from '../options';
import type { SourceRow } from '../readers/source';
import type { Field } from '../spellings';
import { explainedBy, filled, isMissing, remembering } from './words';

/** A file's cells, by the field that each holds. */
export class Cells {
  constructor(
    readonly headings: readonly string[],
    readonly columns: Columns,
    readonly options: ImportOptions,
  ) {}

  /** `field=column`, as `--map` would spell it. */
  columnsInUse(): string[] {
    return Object.entries(this.columns).flatMap(([field, column]) =>
      column === undefined ? [] : `${field}=${this.headings[column]}`,
    );
  }

  heading(field: Field): string {
    return this.headings[this.columns[field] ?? -1] ?? '';
  }

  text({ cells }: SourceRow, field: Field): string {
    const column = this.columns[field];
    return column === undefined ? '' : filled(cells[column]);
  }

  /** Reads a field, or gives none for an empty cell. A meaning from `--value` holds whatever the heading says. */
  reader<T>(
    field: WordField,
    read: (text: string, heading: string) => T,
    isEmpty = isMissing,
  ): (row: SourceRow) => T | undefined {
    const explained = explainedBy(this.options, field);
    const valueOf = remembering(text => {
      const meaning = explained(text);
      return isEmpty(meaning ?? text)
        ? undefined
        : read(meaning ?? text, meaning ? field : this.heading(field));
    });
    return row => valueOf(this.text(row, field));
  }
}
