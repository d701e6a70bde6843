import uuid from 'react-native-uuid';

/** Unique, but guessable: never use it as a secret. */
export function newId(): string {
  return uuid.v4();
}
