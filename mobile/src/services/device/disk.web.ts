import type { Disk } from './types';

export const disk: Disk = {
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  async keepData() {
    await navigator.storage.persist();
  },
};
