import { existsSync, linkSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { isoTime } from '../clock';
import { isLocked } from '../store/sqlite';
import { prepareBackup } from './prepareBackup';
import type { AccountSource, AccountsOutcome } from './returnToService';
import { writeWhole } from './writeWhole';

/**
 * Even an idle connection holds a shared lock on a write-ahead database.
 * Closing the probe also moves a crashed server's log into the file itself.
 */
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

/** The file gains a second name and keeps its first, so there is no moment without a database. */
function keepAs(file: string, keptFile: string): void {
  if (existsSync(file)) {
    requireUnused(file);
    linkSync(file, keptFile);
  }
  // Only a damaged database still has a log, which would be replayed into the restored one.
  for (const suffix of ['-wal', '-shm', '-journal']) {
    if (existsSync(file + suffix)) {
      renameSync(file + suffix, keptFile + suffix);
    }
  }
}

/** Puts a checked copy of the backup in service. `keptFile` holds the replaced database, if there was one. */
export async function restoreSqlite(
  liveFile: string,
  backupFile: string,
  accountSource: AccountSource = { location: { file: liveFile } },
): Promise<{ accounts: AccountsOutcome; keptFile?: string }> {
  const moment = isoTime(Date.now()).replace(/[:.]/g, '-');
  const keptFile = `${liveFile}.replaced-${moment}`;
  mkdirSync(dirname(liveFile), { recursive: true, mode: 0o700 });
  return writeWhole(liveFile, async draft => {
    const accounts = await prepareBackup(backupFile, draft, accountSource);
    keepAs(liveFile, keptFile);
    return { accounts, keptFile: existsSync(keptFile) ? keptFile : undefined };
  });
}
