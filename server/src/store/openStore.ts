import pLimit from 'p-limit';
import { withCounter } from './counter';
import { migrate } from './migrations';
import { StorageWatch } from './storageWatch';
import type { Backend, Store, StoreLocation } from './types';

interface StoreOptions {
  /** How often to look for other processes' writes. */
  pollMs?: number;
}

/** Opens a database as it is, with no upgrade. */
export async function openBackend(location: StoreLocation): Promise<Backend> {
  return 'url' in location
    ? (await import('./postgres')).openPostgres(location.url)
    : (await import('./sqlite')).openSqlite(location.file);
}

/** Opens a database, creating or upgrading it as needed. */
export async function openStore(
  location: StoreLocation,
  options: StoreOptions = {},
): Promise<Store> {
  const backend = await openBackend(location);
  try {
    await migrate(backend);
  } catch (error) {
    await backend.close();
    throw error;
  }
  // Writers queue here, so that waiting ones hold no connection that reads need.
  const inTurn = pLimit(1);
  const watchers = new Set<() => void>();
  const storage = new StorageWatch(location);
  const commit: Store['write'] = work =>
    inTurn(() =>
      backend.exclusively(transaction => withCounter(transaction, work)),
    );

  return {
    ...backend.reader,
    location,
    read: backend.snapshot,
    async write(work) {
      const result = await storage.observe(commit, work);
      watchers.forEach(onChange => onChange());
      return result;
    },
    storageFault: () => storage.fault(),
    watch(onChange) {
      watchers.add(onChange);
      const poll = setInterval(onChange, options.pollMs ?? backend.pollMs);
      const stopListening = backend.listen?.(onChange);
      return async () => {
        watchers.delete(onChange);
        clearInterval(poll);
        await stopListening?.();
      };
    },
    close: () => inTurn(backend.close),
  };
}
