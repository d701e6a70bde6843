import { print, printColumns } from '../cli/output';
import type { KeptAccounts } from './keepAccounts';
import type { AccountsOutcome } from './returnToService';

const changeWords = {
  fullName: 'new name',
  role: 'new role',
  zoneIds: 'new zones',
  passwordHash: 'new password',
};

function fateOf({
  now,
  inBackup,
  isKept,
}: KeptAccounts['users'][number]): string {
  if (!isKept) {
    return 'as in the backup: the replaced database had nothing newer';
  }
  if (!inBackup) {
    return 'kept: added since the backup';
  }
  const fields = Object.keys(changeWords) as (keyof typeof changeWords)[];
  const changes = fields
    .filter(field => now[field] !== inBackup[field])
    .map(field => changeWords[field]);
  if (now.active !== inBackup.active) {
    changes.unshift(now.active ? 'activated' : 'deactivated');
  }
  return `kept: ${changes.join(', ') || 'no change'} since the backup`;
}

export function printOutcome(accounts: AccountsOutcome): void {
  if ('unreadBecause' in accounts) {
    print(
      `Could not keep the accounts of a replaced database (${accounts.unreadBecause}).
Recheck the accounts with "waterops user list": passwords, roles and deactivations are as they were in the backup.`,
    );
  } else {
    print('Accounts:');
    printColumns(
      accounts.users.map(user => [`  ${user.now.email}`, fateOf(user)]).sort(),
    );
    if (accounts.addedZoneIds.length > 0) {
      print(`Zones kept for them: ${accounts.addedZoneIds.join(', ')}.`);
    }
  }
  print(
    'Everyone is signed out. As each signs in again, their device sends the work that the backup lacks.',
  );
}
