import { collections } from '@waterops/domain';
import type { DensePage } from '@waterops/domain';
import {
  restoreNetworkIndexes,
  suspendNetworkIndexes,
} from '../database/indexes';
import { metaEntry } from '../database/meta';
import { userChanged } from '../state/sessionSlice';
import { storedSession } from '../state/storedSession';
import { tablesChanged } from '../state/localApi';
import type { Services, Transaction } from '../state/types';
import { storeTables } from './incoming';
import { rebuildOverlay, refreshUnsentAmong } from './overlay';
import { positionChanged } from '../state/syncSlice';
import type { Position } from '../state/syncSlice';

export const storedPosition = metaEntry<Position>('position');

function positionAfter(page: DensePage, before: Position | null): Position {
  const wasComplete = !page.reset && before !== null && before.complete;
  return {
    cursor: page.cursor,
    complete: wasComplete || !page.hasMore,
    progress: page.progress,
    lastSyncAt: page.hasMore ? (before?.lastSyncAt ?? null) : page.serverTime,
  };
}

/** A page and its cursor are stored together or not at all. */
export async function storePage(
  tx: Transaction,
  { serverClock }: Services,
  page: DensePage,
): Promise<void> {
  const { me } = page;
  const before = await storedPosition.read(tx);
  const position = positionAfter(page, before);
  const startsAfresh = page.reset || before === null;
  if (startsAfresh && page.hasMore) {
    await suspendNetworkIndexes(tx);
  }
  if (page.reset) {
    await tx.execute(collections.map(name => ({ sql: `DELETE FROM ${name}` })));
    tx.publish(tablesChanged(collections));
  }
  const changed = await storeTables(tx, page);
  if (position.complete && !before?.complete) {
    await restoreNetworkIndexes(tx);
  }
  await (page.reset
    ? rebuildOverlay(tx, me)
    : refreshUnsentAmong(tx, me, changed));

  await tx.execute([storedPosition.write(position), serverClock.save()]);
  tx.publish(positionChanged(position));

  const session = await storedSession.read(tx);
  if (session && JSON.stringify(session.user) !== JSON.stringify(me)) {
    await tx.execute([storedSession.write({ ...session, user: me })]);
    tx.publish(userChanged(me));
  }
}
