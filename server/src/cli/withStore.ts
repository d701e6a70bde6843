import { configuredLocation } from '../store/location';
import type { Store } from '../store/types';

/** Runs a command on the database that the environment names. */
export async function withStore<T>(
  work: (store: Store) => Promise<T>,
): Promise<T> {
  const { openStore } = await import('../store/openStore');
  const store = await openStore(configuredLocation());
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
