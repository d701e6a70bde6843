import { existsSync } from 'node:fs';
import { configuredLocation } from '../store/location';
import type { Store, StoreLocation } from '../store/types';
import { describeFailure } from './output';

const DAMAGED = /^SQLITE_(NOTADB|CORRUPT)/;

function explained(error: unknown, location: StoreLocation): unknown {
  return 'file' in location && DAMAGED.test(Object(error).code)
    ? new Error(
        `${location.file} is damaged (${describeFailure(error)}). Stop the server, and replace it from a backup with "waterops restore FILE".`,
      )
    : error;
}

/** Runs a command on the database that the environment names. */
export async function withStore<T>(
  work: (store: Store) => Promise<T>,
): Promise<T> {
  const { openStore } = await import('../store/openStore');
  const location = configuredLocation();
  // A missing or mistyped setting would otherwise look like an empty city.
  if ('file' in location && !existsSync(location.file)) {
    console.error(`Starting a new, empty database at ${location.file}.`);
  }
  let store: Store | undefined;
  try {
    store = await openStore(location);
    return await work(store);
  } catch (error) {
    throw explained(error, location);
  } finally {
    await store?.close();
  }
}
