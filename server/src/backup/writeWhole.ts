import {
  closeSync,
  fsyncSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

/** A draft, or a file that SQLite keeps beside one, with its writer's process id. */
const DRAFT_NAME = /\.waterops-(\d+)\.partial(-\w+)?$/;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return Object(error).code !== 'ESRCH';
  }
}

/** Removes this process's drafts, and those that a killed one left. */
function removeDrafts(folder: string): void {
  for (const name of readdirSync(folder)) {
    const pid = Number(DRAFT_NAME.exec(name)?.[1]);
    if (pid && (pid === process.pid || !isRunning(pid))) {
      rmSync(join(folder, name), { force: true });
    }
  }
}

function flush(path: string, flags: string): void {
  const descriptor = openSync(path, flags);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Writes a database that only its owner can read. It takes the name `target` in one step, once it is whole and on disk. */
export async function writeWhole<T>(
  target: string,
  write: (draft: string) => T | Promise<T>,
): Promise<T> {
  const folder = dirname(target);
  const draft = `${target}.waterops-${process.pid}.partial`;
  removeDrafts(folder);
  closeSync(openSync(draft, 'wx', 0o600));
  try {
    const result = await write(draft);
    flush(draft, 'r+');
    renameSync(draft, target);
    // Windows cannot open a folder, and needs no flush for a new name to last.
    if (process.platform !== 'win32') {
      flush(folder, 'r');
    }
    return result;
  } finally {
    removeDrafts(folder);
  }
}
