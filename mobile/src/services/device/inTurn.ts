import { Mutex } from 'async-mutex';
import type { Vault } from './types';

/** Runs calls one at a time, so that a slow write cannot land after a later clear. */
export function inTurn(vault: Vault): Vault {
  const mutex = new Mutex();
  return {
    read: () => mutex.runExclusive(vault.read),
    write: secret => mutex.runExclusive(() => vault.write(secret)),
    clear: () => mutex.runExclusive(vault.clear),
  };
}
