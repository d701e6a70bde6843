import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Database from 'better-sqlite3';
import { copyDatabase } from './copyDatabase';

/** Opens the file as it is, so that a newer WaterOps can back it up before upgrading it. */
export async function backUp(liveFile: string, target: string): Promise<void> {
  if (!existsSync(liveFile)) {
    throw new Error(
      `There is no database at ${liveFile}. Set WATEROPS_DATA to the server's data folder.`,
    );
  }
  if (existsSync(target)) {
    throw new Error(`${target} already exists. Give the backup a new name.`);
  }
  const path = resolve(target);
  if (!existsSync(dirname(path))) {
    throw new Error(`The folder ${dirname(path)} does not exist.`);
  }
  const live = new Database(liveFile);
  try {
    await copyDatabase(live, path);
  } finally {
    live.close();
  }
}
