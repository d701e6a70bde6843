import { randomUUID } from 'node:crypto';
import {
  fieldsOf,
  fromStored,
  limits,
  nameInput,
  roles,
  textInput,
  toStored,
} from '@waterops/domain';
import type { Role, Stored, User } from '@waterops/domain';
import { z } from 'zod';
import type { Reader, Writer } from '../store/types';
import { checked } from './checked';
import { endSignIns } from './endSignIns';
import { recordAccountEvent } from './events';
import { requireZones } from './zones';

/** An address copied out of Arabic text brings invisible direction marks with it. */
export function plainEmail(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

// Pasting also brings along punctuation that no one would type to sign in.
const ADDRESS_PART = '[^\\s@,;:<>()"\\p{C}]+';
export const emailInput = textInput(3, 254)
  .overwrite(plainEmail)
  .regex(new RegExp(`^${ADDRESS_PART}@${ADDRESS_PART}$`, 'u'));

export const userColumns = [...fieldsOf('users'), 'email' as const].map(
  field => `users.${field}` as const,
);

export interface Account {
  user: User;
  passwordHash: string | null;
}

interface NewUser {
  id?: string;
  email: string;
  fullName: string;
  role: Role;
  zoneIds?: string[];
  active?: boolean;
  /** From `hashPassword`. Without one, no password opens the account. */
  passwordHash?: string;
}

type UserChanges = Partial<Omit<User, 'id' | 'email'>>;

export function userFromRow(row: Stored<User>): User {
  const { id, email, fullName, role, active, zoneIds } = row;
  return {
    ...fromStored('users', { id, fullName, role, active, zoneIds }),
    email,
  };
}

export async function findAccount(
  { db }: Reader,
  typedEmail: string,
): Promise<Account | undefined> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', emailInput.safeParse(typedEmail).data ?? '')
    .executeTakeFirst();
  return row && { user: userFromRow(row), passwordHash: row.passwordHash };
}

export async function requireUser(
  reader: Reader,
  email: string,
): Promise<User> {
  const account = await findAccount(reader, email);
  if (!account) {
    throw new Error(`There is no account for ${email}.`);
  }
  return account.user;
}

export async function listUsers({ db }: Reader): Promise<User[]> {
  const rows = await db
    .selectFrom('users')
    .select(userColumns)
    .orderBy('email')
    .execute();
  return rows.map(userFromRow);
}

async function checkedUser(reader: Reader, user: User): Promise<User> {
  const zoneIds = [...new Set(user.zoneIds)];
  await requireZones(reader, zoneIds);
  return {
    id: user.id,
    email: checked(
      emailInput,
      user.email,
      `"${user.email}" is not an e-mail address.`,
    ),
    fullName: checked(
      nameInput,
      user.fullName,
      `A name needs 1 to ${limits.nameMax} characters.`,
    ),
    role: checked(
      z.enum(roles),
      user.role,
      `The role must be one of ${roles.join(', ')}.`,
    ),
    active: user.active,
    zoneIds,
  };
}

async function saveUser(
  writer: Writer,
  user: User,
  event: 'created' | 'changed',
  now: number,
  passwordHash: string | null = null,
): Promise<User> {
  const { id, email, ...profile } = user;
  const row = {
    ...toStored('users', user),
    email,
    passwordHash,
    seq: writer.nextSeq('users'),
  };
  const overwrite = event === 'changed' ? [...Object.keys(profile), 'seq'] : [];
  await writer.insertRows('users', [row], overwrite);
  await recordAccountEvent(writer, id, event, now, JSON.stringify(profile));
  return user;
}

export async function addUser(
  writer: Writer,
  { id = randomUUID(), zoneIds = [], active = true, ...given }: NewUser,
  now = Date.now(),
): Promise<User> {
  const user = await checkedUser(writer, { ...given, id, zoneIds, active });
  if (await findAccount(writer, user.email)) {
    throw new Error(`An account for ${user.email} already exists.`);
  }
  return saveUser(writer, user, 'created', now, given.passwordHash);
}

export async function changeUser(
  writer: Writer,
  email: string,
  changes: UserChanges,
  now = Date.now(),
): Promise<User> {
  const before = await requireUser(writer, email);
  const user = await checkedUser(writer, {
    ...before,
    fullName: changes.fullName ?? before.fullName,
    role: changes.role ?? before.role,
    active: changes.active ?? before.active,
    zoneIds: changes.zoneIds ?? before.zoneIds,
  });
  // Until now the old tokens were kept, so that their holder could be told why they are shut out.
  if (user.active && !before.active) {
    await endSignIns(writer, { userId: user.id }, 'signed_out_everywhere', now);
  }
  return saveUser(writer, user, 'changed', now);
}
