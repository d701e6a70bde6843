import { collections, readCheckpoint } from '@waterops/domain';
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

/** Starts the refill afresh, with these collections added. */
export function withRefillOf(
  position: Position,
  lacking: readonly string[] = [],
): Position {
  const wanted = [...(position.refill?.collections ?? []), ...lacking];
  const refill = {
    collections: collections.filter(name => wanted.includes(name)),
    cursor: null,
    progress: 0,
  };
  return lacking.length > 0 ? { ...position, refill } : position;
}

export function moveTo(tx: Transaction, position: Position): Promise<void> {
  tx.publish(positionChanged(position));
  return tx.execute([storedPosition.write(position)]);
}

export async function noteSeen(
  tx: Transaction,
  checkpoint: string | undefined,
): Promise<void> {
  const before = (await storedPosition.read(tx)) ?? firstPosition;
  if (seqOf(checkpoint) > seqOf(latestSeen(before))) {
    await moveTo(tx, { ...before, seen: checkpoint });
  }
}
