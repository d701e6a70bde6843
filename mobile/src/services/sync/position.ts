import { readCheckpoint } from '@waterops/domain';
import { metaEntry } from '../database/meta';
import { firstPosition, positionChanged } from '../state/syncSlice';
import type { Position } from '../state/syncSlice';
import type { Transaction } from '../state/types';

export const storedPosition = metaEntry<Position>('position');

function seqOf(checkpoint: string | null | undefined): number {
  return readCheckpoint(checkpoint ?? '')?.seq ?? -1;
}

/**
 * The latest point in the server's history that the device has rows from. Every call
 * that brings rows names it first, so rows from two histories are never mixed.
 */
export function latestSeen({ cursor, seen }: Position): string | null {
  return seen && seqOf(seen) > seqOf(cursor) ? seen : cursor;
}

export async function noteSeen(
  tx: Transaction,
  checkpoint: string | undefined,
): Promise<void> {
  const before = (await storedPosition.read(tx)) ?? firstPosition;
  if (seqOf(checkpoint) > seqOf(latestSeen(before))) {
    const position = { ...before, seen: checkpoint };
    await tx.execute([storedPosition.write(position)]);
    tx.publish(positionChanged(position));
  }
}
