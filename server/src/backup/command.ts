import type { Command } from 'commander';
import { listUsers } from '../accounts/users';
import { print } from '../cli/output';
import { withStore } from '../cli/withStore';
import { markAsRestored } from '../store/counter';
import { configuredLocation } from '../store/location';
import type { Writer } from '../store/types';

const AFTER_RESTORE = `Everyone is signed out. Each device will load the network again, and keeps its unsent work.
Recheck the accounts with "waterops user list": passwords, roles and deactivations are back as they were in the backup.`;

function sqliteFile(stepsOnPostgres: string): string {
  const location = configuredLocation();
  if ('url' in location) {
    throw new Error(`DATABASE_URL selects PostgreSQL. ${stepsOnPostgres}`);
  }
  return location.file;
}

/** Success on the wrong database would leave the right one unmarked. */
async function markRestoredCity(writer: Writer): Promise<void> {
  if ((await listUsers(writer)).length === 0) {
    throw new Error(
      'This database has no accounts, so it is not a restored one. Set DATABASE_URL or WATEROPS_DATA as for the server.',
    );
  }
  await markAsRestored(writer);
}

export function registerBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the SQLite database, also while the server runs')
    .argument('<file>', 'a file that does not exist yet')
    .action(async (file: string) => {
      const live = sqliteFile(
        'Back it up with: pg_dump --format=custom --file=FILE "$DATABASE_URL"',
      );
      const { backUp } = await import('./backUp');
      await backUp(live, file);
      print(`Backed up to ${file}. It holds password hashes: keep it private.`);
    });

  program
    .command('restore')
    .description('replace the SQLite database with a backup, server stopped')
    .argument('<file>', 'a file that "waterops backup" wrote')
    .action(async (file: string) => {
      const live = sqliteFile(
        'Restore it with pg_restore, then run: waterops mark-restored',
      );
      const { restore } = await import('./restore');
      const kept = await restore(live, file);
      print(`Restored ${live} from ${file}.`);
      if (kept) {
        print(`The database that it replaced is kept as ${kept}.`);
      }
      print(AFTER_RESTORE);
    });

  program
    .command('mark-restored')
    .description('run after pg_restore, or any other return to an older copy')
    .action(async () => {
      await withStore(store => store.write(markRestoredCity));
      print(AFTER_RESTORE);
    });
}
