import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { inTurn } from './inTurn';
import { settings } from './settings';
import type { Vault } from './types';

const service = 'org.waterops.session';

// iOS keeps keychain entries after an uninstall, but not settings.
const WRITTEN_BY_THIS_INSTALL = 'vaultWritten';

async function clear(): Promise<void> {
  await resetGenericPassword({ service });
}

export const vault: Vault = inTurn({
  async read() {
    // This comes first, so that a locked phone fails here and nothing is cleared.
    const entry = await getGenericPassword({ service });
    if (entry && !(await settings.read<boolean>(WRITTEN_BY_THIS_INSTALL))) {
      await clear();
      return null;
    }
    return entry ? entry.password : null;
  },
  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keystore refused the sign-in.');
    }
    await settings.write(WRITTEN_BY_THIS_INSTALL, true);
  },
  clear,
});
