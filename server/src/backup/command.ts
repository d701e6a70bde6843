import { Option } from 'commander';
import type { Command } from 'commander';
import { listUsers } from '../accounts/users';
import { print } from '../cli/output';
import { withStore } from '../cli/withStore';
import { configuredLocation, isPostgresUrl } from '../store/location';
import type { StoreLocation } from '../store/types';
import { printOutcome } from './printOutcome';
import type { AccountSource } from './returnToService';

interface RestoreOptions {
  accountsFrom?: AccountSource;
}

/** A PostgreSQL address, as far as the end of its database's name. */
const THROUGH_NAME = /^\w+:\/\/[^/?]*\/[^?]+/;

const accountsFromOption = new Option(
  '--accounts-from <database>',
  'keep the accounts of this SQLite file or postgres:// address',
).argParser((text): AccountSource => ({
  location: isPostgresUrl(text) ? { url: text } : { file: text },
  isRequired: true,
}));

/** On PostgreSQL, the administrator sets the database aside as NAME_replaced. */
function setAsideBeside(location: StoreLocation): AccountSource {
  return 'url' in location && THROUGH_NAME.test(location.url)
    ? { location: { url: location.url.replace(THROUGH_NAME, '$&_replaced') } }
    : {};
}

async function runBackup(file: string): Promise<void> {
  const location = configuredLocation();
  if ('url' in location) {
    throw new Error(
      'DATABASE_URL selects PostgreSQL. Back it up with: pg_dump --format=custom --file=FILE "$DATABASE_URL"',
    );
  }
  const { backUp } = await import('./backUp');
  await backUp(location.file, file);
  print(`Backed up to ${file}. It holds password hashes: keep it private.`);
}

async function runRestore(
  file: string,
  { accountsFrom }: RestoreOptions,
): Promise<void> {
  const location = configuredLocation();
  if ('url' in location) {
    const { restorePostgres } = await import('./restorePostgres');
    const accounts = await withStore(store =>
      restorePostgres(store, file, accountsFrom ?? setAsideBeside(location)),
    );
    print(`Loaded ${file} into PostgreSQL.`);
    return printOutcome(accounts);
  }
  const { restoreSqlite } = await import('./restoreSqlite');
  const { accounts, keptFile } = await restoreSqlite(
    location.file,
    file,
    accountsFrom,
  );
  print(`Restored ${location.file} from ${file}.`);
  if (keptFile) {
    print(`The database that it replaced is kept as ${keptFile}.`);
  }
  printOutcome(accounts);
}

async function runMarkRestored({
  accountsFrom,
}: RestoreOptions): Promise<void> {
  const { returnToService } = await import('./returnToService');
  await withStore(async store => {
    // Success on the wrong database would leave the right one unmarked.
    if ((await listUsers(store)).length === 0) {
      throw new Error(
        'This database has no accounts, so it is not a restored one. Set DATABASE_URL or WATEROPS_DATA as for the server.',
      );
    }
    const source = accountsFrom ?? setAsideBeside(store.location);
    printOutcome(await returnToService(store, source));
  });
}

export function registerBackupCommands(program: Command): void {
  program
    .command('backup')
    .description(
      'check and copy the SQLite database, also while the server runs',
    )
    .argument('<file>', 'a file that does not exist yet')
    .action(runBackup);

  program
    .command('restore')
    .description(
      'replace the SQLite database with a backup, server stopped; or load one into an empty PostgreSQL database',
    )
    .argument('<file>', 'a file that "waterops backup" wrote')
    .addOption(accountsFromOption)
    .action(runRestore);

  program
    .command('mark-restored')
    .description('run after pg_restore, or any other return to an older copy')
    .addOption(accountsFromOption)
    .action(runMarkRestored);
}
