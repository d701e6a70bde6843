import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { copySoundDatabase } from './copySoundDatabase';
import { writeWhole } from './writeWhole';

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
  await writeWhole(path, draft =>
    copySoundDatabase(liveFile, draft, {
      readonly: false,
      explain: cause =>
        `${liveFile} is damaged (${cause}), so no backup was written. Keep your earlier backups. Stop the server, and restore the latest with "waterops restore FILE".`,
    }),
  );
}
