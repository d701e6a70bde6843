import type { ImportOptions } from './options';
import { printable, quoted } from './problems';
import type { InvalidRow, Word } from './problems';
import type { Difference, ImportSummary } from './summary';

const LISTED_ROWS_MAX = 200;
const CODES_A_LINE = 8;
/** A word with any other character could do something else if pasted into a shell. */
const SAFE_TO_PASTE = /^[\p{L}\p{N} ._/()+-]{1,60}$/u;

function capped(lines: string[], { dryRun }: ImportOptions): string[] {
  const more = lines.length - LISTED_ROWS_MAX;
  return dryRun || more <= 0
    ? lines
    : [
        ...lines.slice(0, LISTED_ROWS_MAX),
        `… and ${more} more. --dry-run lists them all.`,
      ];
}

function describeWords(invalid: readonly InvalidRow[]): string[] {
  const counts = new Map<string, Word & { count: number }>();
  for (const { cause, word } of invalid) {
    if (word) {
      counts.set(cause, {
        ...word,
        count: (counts.get(cause)?.count ?? 0) + 1,
      });
    }
  }
  return [...counts.values()]
    .sort((a, b) => b.count - a.count)
    .map(
      ({ field, text, meanings, count }) =>
        `Unknown ${field} ${quoted(text)}: ${count} ${count === 1 ? 'row' : 'rows'}. Give --value "${field}:${SAFE_TO_PASTE.test(text) ? text : 'TEXT'}=VALUE", with one of ${meanings.join(', ')}.`,
    );
}

export function describeInvalid(
  invalid: readonly InvalidRow[],
  options: ImportOptions,
): string[] {
  const rows = invalid.map(({ row, cause }) => `Row ${row}: ${cause}.`);
  return [...capped(rows, options), ...capped(describeWords(invalid), options)];
}

function shown(value: unknown): string {
  if (!Array.isArray(value)) {
    return typeof value === 'string' ? quoted(value) : String(value ?? 'none');
  }
  const [first] = value;
  if (!first || Array.isArray(first)) {
    return `${value.flat(2).length} corners`;
  }
  const place = `(${first.lat}, ${first.lng})`;
  return value.length === 1 ? place : `${value.length} points from ${place}`;
}

function describeDifference({
  outcome,
  row,
  code,
  field,
  held,
  offered,
}: Difference): string {
  const subject = `  ${row ? `Row ${row}, ` : ''}${code}: ${field}`;
  if (field === 'retired') {
    return subject;
  }
  return outcome === 'changed' || outcome === 'overwritten'
    ? `${subject} from ${shown(held)} to ${shown(offered)}`
    : `${subject} is ${shown(held)} in the app and ${shown(offered)} in the file`;
}

function inLines(codes: readonly string[]): string[] {
  return Array.from(
    { length: Math.ceil(codes.length / CODES_A_LINE) },
    (_, line) =>
      `  ${codes.slice(line * CODES_A_LINE, (line + 1) * CODES_A_LINE).join(', ')}`,
  );
}

export function describeSummary(
  summary: ImportSummary,
  options: ImportOptions,
): string[] {
  const { columns, added, changed, unchanged, invalid } = summary;
  const section = (title: string, lines: string[]): string[] =>
    lines.length > 0 ? [title, ...capped(lines, options)] : [];
  const differing = (wanted: Difference['outcome']): string[] =>
    summary.differences
      .filter(({ outcome }) => outcome === wanted)
      .map(describeDifference);
  return [
    ...section('Would add:', options.dryRun ? inLines(summary.additions) : []),
    ...section('Would change:', differing('changed')),
    ...section(
      'Set in the app, and replaced under --overwrite:',
      differing('overwritten'),
    ),
    ...section(
      options.overwrite
        ? 'Changed in the app only, and kept. --overwrite takes only what the file has changed:'
        : 'Changed in the app since the last import, and kept:',
      differing('corrected'),
    ),
    ...section(
      "Changed in both the file and the app. The app's value is kept, unless you give --overwrite:",
      differing('clash'),
    ),
    ...section(
      'No longer in the file. They stay until they are retired in the app:',
      inLines(summary.absent),
    ),
    ...summary.notes,
    `Columns: ${columns.join(', ')}`,
    `${added} added, ${changed} changed, ${unchanged} unchanged, ${invalid.length} invalid`,
  ].map(printable);
}
