import { closeSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import type Database from 'better-sqlite3';

/** The database's own file, and those that SQLite keeps beside it. */
export const FILE_SUFFIXES = ['', '-wal', '-shm'];

function flush(path: string, flags: string): void {
  const descriptor = openSync(path, flags);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/**
 * Copies one moment of a database while others write to it. The copy is for its
 * owner's eyes alone, and takes the name `target` only when it is whole and on disk.
 */
export async function copyDatabase(
  source: Database.Database,
  target: string,
  beforeNaming?: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${target}.${process.pid}.partial`;
  closeSync(openSync(draft, 'wx', 0o600));
  try {
    source.prepare('vacuum into ?').run(draft);
    await beforeNaming?.(draft);
    flush(draft, 'r+');
    renameSync(draft, target);
    // Windows cannot open a folder, and needs no flush for a new name to last.
    if (process.platform !== 'win32') {
      flush(dirname(target), 'r');
    }
  } finally {
    FILE_SUFFIXES.forEach(suffix => rmSync(draft + suffix, { force: true }));
  }
}
