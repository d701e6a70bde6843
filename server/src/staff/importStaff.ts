import type { User } from '@waterops/domain';
import { generatePassword, hashPassword } from '../accounts/passwords';
import { addUser, changeUser, listUsers } from '../accounts/users';
import { listZones } from '../accounts/zones';
import type { Reader, Store } from '../store/types';
import { readStaffList } from './staffList';
import type { ListedUser, ListOptions } from './staffList';

const fields = ['fullName', 'role', 'zoneIds', 'active'] as const;

export type Field = (typeof fields)[number];

export interface StaffOptions extends ListOptions {
  dryRun?: boolean;
}

interface Differences {
  added: ListedUser[];
  changed: { before: User; after: User; fields: Field[] }[];
  unchanged: number;
  /** Active accounts that the list does not name. They are left alone. */
  unlisted: User[];
}

export interface StaffImport extends Differences {
  /** By e-mail address. A dry run makes none. */
  passwords?: Map<string, { text: string }>;
}

const comparable = (value: User[Field]): string =>
  String(Array.isArray(value) ? [...value].sort() : value);

async function compare(
  reader: Reader,
  list: readonly ListedUser[],
): Promise<Differences> {
  const stored = new Map(
    (await listUsers(reader)).map(user => [user.email, user]),
  );
  const added = list.filter(({ email }) => !stored.has(email));
  const changed = list.flatMap(listed => {
    const before = stored.get(listed.email);
    if (!before) {
      return [];
    }
    const after = {
      ...before,
      ...listed,
      active: listed.active ?? before.active,
    };
    const differing = fields.filter(
      field => comparable(before[field]) !== comparable(after[field]),
    );
    return differing.length > 0 ? { before, after, fields: differing } : [];
  });
  list.forEach(({ email }) => stored.delete(email));
  return {
    added,
    changed,
    unchanged: list.length - added.length - changed.length,
    unlisted: [...stored.values()].filter(user => user.active),
  };
}

/** Makes the accounts match the list, all or nothing. */
export async function importStaff(
  store: Store,
  path: string,
  { dryRun, ...options }: StaffOptions,
): Promise<StaffImport> {
  const list = await readStaffList(path, options, await listZones(store));
  const foreseen = await compare(store, list);
  if (dryRun) {
    return foreseen;
  }
  // Hashing is slow, so it is done before the write, which the crews' work waits behind.
  const passwords = new Map(
    await Promise.all(
      foreseen.added.map(async ({ email }) => {
        const text = generatePassword();
        return [email, { text, hash: await hashPassword(text) }] as const;
      }),
    ),
  );
  return store.write(async writer => {
    const differences = await compare(writer, list);
    for (const user of differences.added) {
      await addUser(writer, {
        ...user,
        passwordHash: passwords.get(user.email)?.hash,
      });
    }
    for (const { after } of differences.changed) {
      await changeUser(writer, after.email, after);
    }
    return { ...differences, passwords };
  });
}
