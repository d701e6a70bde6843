import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import type { Tables } from '../store/tables';
import type { Store, Writer } from '../store/types';
import { prepareBackup } from './prepareBackup';
import type { AccountSource, AccountsOutcome } from './returnToService';

type Table = keyof Tables;

const BYTES_PER_INSERT = 1024 * 1024;
/** About what a column's name, or a number, takes in an insert. */
const BYTES_PER_CELL = 16;

/** The table's rows, about a megabyte at a time, with binary values in PostgreSQL's notation. */
function* batchesOf(
  source: Database.Database,
  table: Table,
): Generator<Tables[Table][]> {
  let batch: Tables[Table][] = [];
  let bytes = 0;
  const query = source.prepare<[], Tables[Table]>(`select * from "${table}"`);
  for (const row of query.iterate()) {
    for (const [column, cell] of Object.entries(row)) {
      if (Buffer.isBuffer(cell)) {
        Object.assign(row, { [column]: `\\x${cell.toString('hex')}` });
      }
      bytes += BYTES_PER_CELL + (cell?.length ?? 0);
    }
    batch.push(row);
    if (bytes >= BYTES_PER_INSERT) {
      yield batch;
      [batch, bytes] = [[], 0];
    }
  }
  yield batch;
}

async function copyEveryTable(file: string, writer: Writer): Promise<void> {
  if (writer.counter.head > 0) {
    throw new Error(
      'The PostgreSQL database already holds records. Restore into a new, empty one. Nothing was changed.',
    );
  }
  const source = new Database(file);
  try {
    // In the order of their creation, so that each follows those that it refers to.
    const tables = source
      .prepare<[], Table>(
        "select name from sqlite_master where type = 'table' and name not like 'sqlite%' order by rowid",
      )
      .pluck()
      .all();
    // Creating the schema has put a few rows there.
    await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(writer.db);
    for (const table of tables) {
      for (const batch of batchesOf(source, table)) {
        await writer.insertRows(table, batch);
      }
    }
  } finally {
    source.close();
  }
}

/** Loads a SQLite backup into an empty PostgreSQL database, in one transaction. */
export async function restorePostgres(
  store: Store,
  backupFile: string,
  accountSource: AccountSource,
): Promise<AccountsOutcome> {
  const folder = mkdtempSync(join(tmpdir(), 'waterops-restore-'));
  try {
    const draft = join(folder, 'upgraded.sqlite');
    const accounts = await prepareBackup(backupFile, draft, accountSource);
    await store.write(writer => copyEveryTable(draft, writer));
    return accounts;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
