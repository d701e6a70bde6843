import type { HeaderScorer } from '../headings';
import { importLimits } from '../options';
import { listed, quoted } from '../problems';

export interface SourceRow {
  /** As a spreadsheet numbers it, or the feature's place in the file from 1. */
  number: number;
  /** Trimmed, in the order of the columns. */
  cells: string[];
  /** Unchecked GeoJSON, in the file's own coordinates. */
  geometry?: unknown;
  /** Why the reader could not make sense of the row. */
  fault?: string;
}

export interface Layout {
  columns: string[];
  /** Whether rows carry a geometry apart from their columns. */
  spatial: boolean;
  /** The coordinate system that the file declares, by name or as WKT. */
  crs?: string;
}

/** What every format is read into. */
export interface Source extends Layout {
  rows: SourceRow[];
}

export interface ReadOptions {
  scoreHeader: HeaderScorer;
  encoding?: string;
  layer?: string;
}

export type Reader = (
  bytes: Uint8Array,
  options: ReadOptions,
) => Source | Promise<Source>;

/** Pasting and saving bring in spaces and line ends that look the same as plain ones. */
export function tidyText(text: string): string {
  return text
    .trim()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/\r\n?/g, '\n');
}

export function cellText(value: unknown): string {
  if (value === null || value === undefined || Number.isNaN(value)) {
    return '';
  }
  return typeof value === 'object'
    ? JSON.stringify(value)
    : tidyText(String(value));
}

export const TOO_MANY_ROWS = `The file has more than the limit of ${importLimits.rows} rows. Split it and import each part.`;

export const ENCODING_ADVICE =
  'Name the encoding with --encoding, such as --encoding windows-1256 for Arabic Windows or --encoding utf-16le for Unicode Text.';

export function decodeText(
  bytes: Uint8Array,
  { encoding = 'utf-8' }: ReadOptions,
): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`The file is not ${encoding} text. ${ENCODING_ADVICE}`);
  }
}

/** Gives a library's failure a message that says what was being read. */
export async function readingAs<T>(
  format: string,
  read: () => T | Promise<T>,
): Promise<T> {
  try {
    return await read();
  } catch (error) {
    throw new Error(
      `The file could not be read as ${format}: ${(error as Error).message}`,
    );
  }
}

/** The one sheet or layer to import, of those that a file holds. */
export function chooseLayer(
  names: readonly string[],
  wanted: string | undefined,
): string {
  const matches = names.filter(
    name => !wanted || name.toLowerCase() === wanted.toLowerCase(),
  );
  if (matches.length !== 1) {
    const found = wanted ? `no layer ${quoted(wanted)}` : 'several layers';
    throw new Error(
      `The file has ${found}. Give --layer one of ${listed(names)}.`,
    );
  }
  return matches[0];
}
