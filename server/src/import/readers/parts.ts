import { createReadStream } from 'node:fs';
import { lstat } from 'node:fs/promises';
import { basename } from 'node:path';
import StreamZip from 'node-stream-zip';
import { quoted } from '../problems';
import { FileProblem, readingAs } from './source';

/** A file on disk or in an archive. */
export interface Part {
  name: string;
  size: number;
  open(): Promise<NodeJS.ReadableStream>;
}

export function sizeOf(parts: readonly Part[]): number {
  return parts.reduce((total, { size }) => total + size, 0);
}

/** Never gives more than the size that the part declares. */
export async function* contentOf(part: Part): AsyncGenerator<Buffer> {
  let left = part.size;
  for await (const bytes of await part.open()) {
    left -= bytes.length;
    if (left < 0) {
      throw new Error(`${quoted(part.name)} is longer than it claims to be.`);
    }
    yield bytes as Buffer;
  }
}

/** A link among a dataset's files could lead to any file on the server, so it is refused. */
export async function partAt(
  path: string,
  name = basename(path),
): Promise<Part> {
  const stats = await lstat(path);
  if (!stats.isFile()) {
    throw new FileProblem(
      `${quoted(name)} is a link or a folder. Put the file itself in its place.`,
    );
  }
  return { name, size: stats.size, open: async () => createReadStream(path) };
}

/** Reads only the archive's directory, until a part is opened. */
export async function withArchive<T>(
  path: string,
  work: (parts: Part[]) => T | Promise<T>,
): Promise<T> {
  // An entry's name is never used as a path, and Windows writes backslashes in it.
  const zip = new StreamZip.async({
    file: path,
    skipEntryNameValidation: true,
  });
  const entries = await readingAs('a zip archive', () => zip.entries());
  try {
    return await work(
      Object.values(entries)
        .filter(({ isFile, name }) => isFile && !name.includes('__MACOSX/'))
        .map(entry => ({
          name: entry.name.replaceAll('\\', '/'),
          size: entry.size,
          open: () => zip.stream(entry),
        })),
    );
  } finally {
    await zip.close();
  }
}
