import type { ImportOptions } from './options';
import type { InvalidRow } from './problems';

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
}

export interface ImportSummary extends Tally {
  /** `field=column`, for each field that the file has. */
  columns: string[];
  invalid: InvalidRow[];
}

const LISTED_ROWS_MAX = 200;

/** Whether invalid rows stop, or in a dry run would stop, the import. */
export function isRefused(
  { invalid }: Pick<ImportSummary, 'invalid'>,
  { skipInvalid }: ImportOptions,
): boolean {
  return invalid.length > 0 && !skipInvalid;
}

export function describeInvalid(
  invalid: readonly InvalidRow[],
  { dryRun }: ImportOptions,
): string[] {
  const shown = dryRun ? invalid : invalid.slice(0, LISTED_ROWS_MAX);
  const lines = shown.map(({ row, cause }) => `Row ${row}: ${cause}.`);
  return shown.length < invalid.length
    ? [
        ...lines,
        `… and ${invalid.length - shown.length} more. --dry-run lists them all.`,
      ]
    : lines;
}

export function describeSummary(summary: ImportSummary): string[] {
  const { columns, added, changed, unchanged, invalid } = summary;
  return [
    `Columns: ${columns.join(', ')}`,
    `${added} added, ${changed} changed, ${unchanged} unchanged, ${invalid.length} invalid`,
  ];
}
