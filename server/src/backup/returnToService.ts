import { describeFailure } from '../cli/output';
import { markAsRestored } from '../store/counter';
import type { Store, StoreLocation } from '../store/types';
import { keepAccounts } from './keepAccounts';
import type { KeptAccounts } from './keepAccounts';
import { readAccounts } from './readAccounts';
import type { Accounts } from './readAccounts';

export interface AccountSource {
  location?: StoreLocation;
  /** The administrator named it, so failing to read it is an error. */
  isRequired?: boolean;
}

type Unread = { unreadBecause: string };
export type AccountsOutcome = KeptAccounts | Unread;

async function readSource({
  location,
  isRequired,
}: AccountSource): Promise<Accounts | Unread> {
  if (!location) {
    return { unreadBecause: 'none was named with --accounts-from' };
  }
  return readAccounts(location).catch(error => {
    const unreadBecause = describeFailure(error);
    if (isRequired) {
      throw new Error(
        `--accounts-from could not be read (${unreadBecause}). Nothing was changed.`,
      );
    }
    return { unreadBecause };
  });
}

/** Readies a database that has gone back in time: it takes today's accounts, and every sign-in ends. */
export async function returnToService(
  store: Store,
  source: AccountSource,
): Promise<AccountsOutcome> {
  const accounts = await readSource(source);
  return store.write(async writer => {
    await markAsRestored(writer);
    return 'users' in accounts ? keepAccounts(writer, accounts) : accounts;
  });
}
