import uuid from 'react-native-uuid';

/**
 * A version 7 UUID. It begins with the time, so new rows sit together in every
 * index. The rest is from `Math.random`: good for an id, never for a secret.
 */
export function newId(): string {
  const time = Math.max(Date.now(), 0).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${uuid.v4().slice(15)}`;
}
