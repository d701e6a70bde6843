import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { isoTime } from '../clock';
import { isDemo, markAsRestored } from '../store/counter';
import { openStore } from '../store/openStore';
import { isLocked } from '../store/sqlite';
import { copyDatabase, FILE_SUFFIXES } from './copyDatabase';

function openSoundBackup(file: string): Database.Database {
  if (!existsSync(file)) {
    throw new Error(`There is no file ${file}.`);
  }
  let backup: Database.Database | undefined;
  try {
    backup = new Database(file, { readonly: true });
    const verdict = backup.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') {
      throw new Error(String(verdict));
    }
    backup.prepare('select version, head from "schemaVersion", counter').get();
    return backup;
  } catch (error) {
    backup?.close();
    throw new Error(
      `${file} is damaged, or is not a WaterOps backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}

/** Also upgrades a backup from an older release, and refuses one from a newer. */
async function prepareForService(file: string): Promise<void> {
  const store = await openStore({ file });
  try {
    if (await isDemo(store)) {
      throw new Error('This is a copy of the demo. Nothing was changed.');
    }
    await store.write(markAsRestored);
  } finally {
    await store.close();
  }
}

/** Even an idle connection holds a shared lock on a write-ahead database. */
function requireUnused(file: string): void {
  const probe = new Database(file, { timeout: 0 });
  try {
    probe.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Any other failure is damage, which is what a restore is for.
    if (isLocked(error)) {
      throw new Error(
        'The database is in use by a running server or command. Stop the server, then restore. Nothing was changed.',
      );
    }
  } finally {
    probe.close();
  }
}

function setAside(file: string, keptFile: string): void {
  if (existsSync(file)) {
    requireUnused(file);
  }
  // A log left behind would be replayed into the restored database.
  for (const suffix of FILE_SUFFIXES) {
    if (existsSync(file + suffix)) {
      renameSync(file + suffix, keptFile + suffix);
    }
  }
}

/** Puts a checked copy of the backup in service. Returns where the replaced database is kept, if there was one. */
export async function restore(
  liveFile: string,
  backupFile: string,
): Promise<string | undefined> {
  const moment = isoTime(Date.now()).replace(/[:.]/g, '-');
  const keptFile = `${liveFile}.replaced-${moment}`;
  const backup = openSoundBackup(backupFile);
  try {
    mkdirSync(dirname(liveFile), { recursive: true, mode: 0o700 });
    await copyDatabase(backup, liveFile, async draft => {
      backup.close();
      await prepareForService(draft);
      setAside(liveFile, keptFile);
    });
  } finally {
    backup.close();
  }
  return existsSync(keptFile) ? keptFile : undefined;
}
