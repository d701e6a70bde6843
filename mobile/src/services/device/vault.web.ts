import { createStore, del, get, set } from 'idb-keyval';
import { inTurn } from './inTurn';
import type { Vault } from './types';

/** The key travels with what it sealed: scripts can use it, but never read it. */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const ENTRY = 'session';
const store = createStore('waterops-vault', 'secrets');

async function seal(secret: string): Promise<Sealed> {
  const key = await crypto.subtle.generateKey(
    { name: CIPHER, length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt(
    { name: CIPHER, iv },
    key,
    new TextEncoder().encode(secret),
  );
  return { key, iv, ciphertext };
}

async function unseal({ key, iv, ciphertext }: Sealed): Promise<string> {
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: CIPHER, iv }, key, ciphertext),
  );
}

export const vault: Vault = inTurn({
  async read() {
    const sealed = await get<Sealed>(ENTRY, store);
    return sealed ? unseal(sealed) : null;
  },
  write: async secret => set(ENTRY, await seal(secret), store),
  clear: () => del(ENTRY, store),
});
