import { existsSync } from 'node:fs';
import { openBackend } from '../store/openStore';
import type { AccountEventRow, Tables } from '../store/tables';
import type { Reader, StoreLocation } from '../store/types';

export interface Accounts {
  users: Tables['users'][];
  zones: Tables['zones'][];
  /** Oldest first. */
  changes: AccountEventRow[];
}

export function readAccountChanges({ db }: Reader): Promise<AccountEventRow[]> {
  return db
    .selectFrom('accountEvents')
    .selectAll()
    .where('event', 'in', ['created', 'changed', 'password_changed'])
    .orderBy('seq')
    .execute();
}

/** Reads a database as it is: it may be damaged, or of another release. Only `users` must be readable. */
export async function readAccounts(location: StoreLocation): Promise<Accounts> {
  if ('file' in location && !existsSync(location.file)) {
    throw new Error(`there is no database at ${location.file}`);
  }
  const { reader, close } = await openBackend(location);
  const { db } = reader;
  const none = (): never[] => [];
  try {
    const users = await db.selectFrom('users').selectAll().execute();
    if (users.length === 0) {
      throw new Error('the database has no accounts');
    }
    return {
      users,
      zones: await db.selectFrom('zones').selectAll().execute().catch(none),
      changes: await readAccountChanges(reader).catch(none),
    };
  } finally {
    await close();
  }
}
