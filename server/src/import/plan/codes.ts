import { codeInput, limits } from '@waterops/domain';
import type { Reader } from '../../store/types';
import type { PlannedRecord } from './edits';

/** The key itself, where it is fit to be a code. */
export function keyAsCode(key: string): string | undefined {
  return key.length > limits.codeMax || /[^\w\s#-]/.test(key)
    ? undefined
    : codeInput.safeParse(key.replace(/[\s_#]+/g, '-')).data;
}

/**
 * Gives a code to each new record that has only a key: the key if it is fit and
 * free (a bare 657 as `V-657`), or else the next free number after `stem`.
 */
export async function assignCodes(
  { db }: Reader,
  collection: 'assets' | 'waterLines',
  planned: readonly PlannedRecord[],
  stem: string,
): Promise<void> {
  const uncoded = planned.filter(({ id, changes }) => !id && !changes.code);
  if (uncoded.length === 0) {
    return;
  }
  const standing = await db.selectFrom(collection).select('code').execute();
  const taken = new Set(
    [...standing, ...planned.map(one => one.changes)].map(({ code }) => code),
  );
  for (const { key, changes } of uncoded) {
    const isBare = /^(\d|.$)/.test(key!) && !key!.startsWith(stem);
    const code = keyAsCode(isBare ? stem + key : key!);
    if (code && !taken.has(code)) {
      taken.add((changes.code = code));
    }
  }
  let number = 0;
  for (const { changes } of uncoded) {
    while (!changes.code) {
      const code = keyAsCode(stem + ++number);
      if (!code) {
        throw new Error(
          `The --code-prefix must be of A-Z, 0-9 and "-", and leave room for a number within ${limits.codeMax} characters.`,
        );
      }
      changes.code = taken.has(code) ? undefined : code;
    }
  }
}
