import { forgetFailures } from '../accounts/throttle';
import type { AccountEventRow, Tables } from '../store/tables';
import type { Writer } from '../store/types';
import { readAccountChanges } from './readAccounts';
import type { Accounts } from './readAccounts';

type UserRow = Tables['users'];

export interface KeptAccounts {
  /** Each account of the restored database, with its row in the backup. */
  users: { now: UserRow; inBackup?: UserRow; isKept: boolean }[];
  addedZoneIds: string[];
}

const holds = (changes: AccountEventRow[], change: AccountEventRow): boolean =>
  changes.some(
    ({ at, event, detail }) =>
      at === change.at && event === change.event && detail === change.detail,
  );

/** As when today's backup is restored on a standby machine that still has last month's database. */
function isBackupNewer(
  inBackup: AccountEventRow[],
  inReplaced: AccountEventRow[],
): boolean {
  const [backups, replaceds] = [inBackup.at(-1), inReplaced.at(-1)];
  return (
    backups !== undefined &&
    replaceds !== undefined &&
    !holds(inReplaced, backups) &&
    backups.at >= replaceds.at
  );
}

/** Stores a row as a new change, without the columns that only a newer release has. */
async function carryOver<T extends 'users' | 'zones' | 'accountEvents'>(
  writer: Writer,
  table: T,
  rows: Tables[T][],
): Promise<void> {
  const tables = await writer.db.introspection.getTables();
  const known = tables.find(({ name }) => name === table)?.columns ?? [];
  const columns = Object.keys(rows[0] ?? {}).filter(column =>
    known.some(({ name }) => name === column),
  );
  const renumbered = rows.map(row => ({
    ...Object.fromEntries(
      Object.entries(row).filter(([column]) => columns.includes(column)),
    ),
    seq: writer.nextSeq(table),
  }));
  const overwrite = table === 'users' ? columns : [];
  await writer.insertRows(table, renumbered as Tables[T][], overwrite);
}

async function addMissingZones(
  writer: Writer,
  users: UserRow[],
  zones: Accounts['zones'],
): Promise<string[]> {
  const missing = new Set<string>(
    users.flatMap(({ zoneIds }) => JSON.parse(String(zoneIds))),
  );
  const present = await writer.db.selectFrom('zones').select('id').execute();
  present.forEach(({ id }) => missing.delete(id));
  for (const id of missing) {
    const unreadable = { id, name: id } as Tables['zones'];
    const zone = zones.find(one => one.id === id) ?? unreadable;
    await carryOver(writer, 'zones', [zone]);
  }
  return [...missing];
}

/** Brings the replaced database's accounts into the restored one, with their changes and the zones that they need. */
export async function keepAccounts(
  writer: Writer,
  replaced: Accounts,
): Promise<KeptAccounts> {
  const restored = await writer.db.selectFrom('users').selectAll().execute();
  const restoredChanges = await readAccountChanges(writer);
  const byEmail = new Map<string, KeptAccounts['users'][number]>(
    restored.map(row => [
      row.email,
      { now: row, inBackup: row, isKept: false },
    ]),
  );
  const kept: UserRow[] = [];
  const lostChanges: AccountEventRow[] = [];

  for (const user of replaced.users) {
    const inBackup = byEmail.get(user.email)?.inBackup;
    // An account that was made again has a new id, but its history names the old one.
    const id = inBackup?.id ?? user.id;
    const known = restoredChanges.filter(({ userId }) => userId === id);
    const changes = replaced.changes.filter(({ userId }) => userId === user.id);
    if (!isBackupNewer(known, changes)) {
      const now = { ...user, id };
      kept.push(now);
      if (now.passwordHash !== inBackup?.passwordHash) {
        await forgetFailures(writer, user.email);
      }
      byEmail.set(user.email, { now, inBackup, isKept: true });
      changes
        .filter(change => !holds(known, change))
        .forEach(change => lostChanges.push({ ...change, userId: id }));
    }
  }

  const addedZoneIds = await addMissingZones(writer, kept, replaced.zones);
  await carryOver(writer, 'users', kept);
  await carryOver(writer, 'accountEvents', lostChanges);
  return { users: [...byEmail.values()], addedZoneIds };
}
