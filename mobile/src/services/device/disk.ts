import { getFreeDiskStorage } from 'react-native-device-info';
import type { Disk } from './types';

export const disk: Disk = {
  async freeBytes() {
    const bytes = await getFreeDiskStorage();
    // The library answers -1 or 0 when it cannot tell.
    return bytes > 0 ? bytes : null;
  },
  // Phones never evict an app's database.
  keepData: () => Promise.resolve(),
};
