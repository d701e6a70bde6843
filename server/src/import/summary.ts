import type { ImportOptions } from './options';
import type { InvalidRow } from './problems';

/** One field in which a file and a record disagree. */
export interface Difference {
  /**
   * `changed` takes the file's value, and `overwritten` takes it in place of one set in the app.
   * The app's stands if only the app has changed it (`corrected`), or both have (`clash`).
   */
  outcome: 'changed' | 'overwritten' | 'corrected' | 'clash';
  row?: number;
  code: string;
  field: string;
  held: unknown;
  offered: unknown;
}

export interface Outcome {
  added: number;
  changed: number;
  unchanged: number;
  invalid: InvalidRow[];
  /** The codes of the new records. */
  additions: string[];
  /** Only a dry run collects those that are `changed`. */
  differences: Difference[];
  /** The codes of what the file no longer has. Only a dry run looks. */
  absent: string[];
  notes: string[];
}

export interface ImportSummary extends Outcome {
  /** `field=column`, for each field that the file has. */
  columns: string[];
}

/** Whether invalid rows stop, or in a dry run would stop, the import. */
export function isRefused(
  { invalid }: Pick<ImportSummary, 'invalid'>,
  { skipInvalid }: ImportOptions,
): boolean {
  return invalid.length > 0 && !skipInvalid;
}
