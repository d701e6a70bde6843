import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { HeaderScorer } from '../headings';
import { importLimits } from '../options';
import { listed, printable, quoted } from '../problems';

export interface SourceRow {
  /** As a spreadsheet numbers it, or the feature's place in the file from 1. */
  number: number;
  /** Trimmed, in the order of the columns. */
  cells: string[];
  /** Unchecked GeoJSON, in the file's own coordinates until the rows are reprojected. */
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
  /** A column that holds the format's own numbering of rows. It is read only when an option names it. */
  rowIdColumn?: string;
  /** The column by which this format knows a row, such as a waypoint's name. */
  keyColumn?: string;
}

/** What every format is read into. */
export interface Source extends Layout {
  rows: SourceRow[];
}

export interface ReadOptions {
  scoreHeader: HeaderScorer;
  encoding?: string;
  layer?: string;
  crs?: string;
}

export type Reader = (path: string, options: ReadOptions) => Promise<Source>;

const UNTIDY = /[\u00a0\u202f\r]/;

/** Pasting and saving bring in spaces and line ends that look the same as plain ones. */
export function tidyText(text: string): string {
  const trimmed = text.trim();
  return UNTIDY.test(trimmed)
    ? trimmed.replace(/[\u00a0\u202f]/g, ' ').replace(/\r\n?/g, '\n')
    : trimmed;
}

export function cellText(value: unknown): string {
  if (value === null || value === undefined || Number.isNaN(value)) {
    return '';
  }
  if (value instanceof Date) {
    return value.toJSON()?.replace(/(T00:00:00)?\.\d+Z$/, '') ?? '';
  }
  return typeof value === 'object'
    ? JSON.stringify(value)
    : tidyText(String(value));
}

/** Says in full what is wrong with a file and what to do. */
export class FileProblem extends Error {}

export function checkRowCount(count: number): void {
  if (count > importLimits.rows) {
    throw new FileProblem(
      `The file has more than the limit of ${importLimits.rows} rows. Split it and import each part.`,
    );
  }
}

export function checkSize(bytes: number, megabytes: number): void {
  if (bytes > megabytes * 2 ** 20) {
    throw new FileProblem(
      `The file holds more than the limit of ${megabytes} MB. Split it and import each part.`,
    );
  }
}

export async function readWhole(path: string): Promise<Buffer> {
  checkSize((await stat(path)).size, importLimits.fileMegabytes);
  return readFile(path);
}

export function wrongEncoding(encoding: string): FileProblem {
  return new FileProblem(
    `The file is not ${encoding} text. Name the encoding with --encoding, such as --encoding windows-1256 for Arabic Windows or --encoding utf-16le for Unicode Text.`,
  );
}

/** Decodes a file whole, or piece by piece with `stream` set on all but the last. */
export function textDecoder({
  encoding = 'utf-8',
}: Partial<ReadOptions>): (bytes?: Uint8Array, stream?: boolean) => string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  return (bytes, stream = false) => {
    try {
      return decoder.decode(bytes, { stream });
    } catch {
      throw wrongEncoding(encoding);
    }
  };
}

/** Gives a library's failure a message that says what was being read. */
export async function readingAs<T>(
  format: string,
  read: () => T | Promise<T>,
): Promise<T> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof FileProblem
      ? error
      : new FileProblem(
          `The file could not be read as ${format}: ${printable((error as Error).message)}`,
        );
  }
}

/** The one sheet or layer to import, of those that a file holds. A name may be given without its folder. */
export function chooseLayer(
  names: readonly string[],
  wanted: string | undefined,
): string {
  const isWanted = (name: string): boolean =>
    !wanted || name.toLowerCase() === wanted.toLowerCase();
  const matches = names.some(isWanted)
    ? names.filter(isWanted)
    : names.filter(name => isWanted(basename(name)));
  if (matches.length !== 1) {
    const found =
      wanted && matches.length === 0
        ? `no layer ${quoted(wanted)}`
        : 'several layers';
    throw new FileProblem(
      `The file has ${found}. Give --layer one of ${listed(names)}.`,
    );
  }
  return matches[0];
}
