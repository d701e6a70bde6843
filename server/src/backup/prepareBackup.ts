import { existsSync } from 'node:fs';
import { isDemo } from '../store/counter';
import { openStore } from '../store/openStore';
import { copySoundDatabase } from './copySoundDatabase';
import { returnToService } from './returnToService';
import type { AccountSource, AccountsOutcome } from './returnToService';

/** Checks a backup and writes a copy of it to `draft`, upgraded and ready to serve. A newer release's is refused. */
export async function prepareBackup(
  backupFile: string,
  draft: string,
  accountSource: AccountSource,
): Promise<AccountsOutcome> {
  if (!existsSync(backupFile)) {
    throw new Error(`There is no file ${backupFile}.`);
  }
  copySoundDatabase(backupFile, draft, {
    readonly: true,
    explain: cause =>
      `${backupFile} is damaged, or is not a WaterOps backup (${cause}). Nothing was changed.`,
  });
  const store = await openStore({ file: draft });
  try {
    if (await isDemo(store)) {
      throw new Error('This is a copy of the demo. Nothing was changed.');
    }
    return await returnToService(store, accountSource);
  } finally {
    await store.close();
  }
}
