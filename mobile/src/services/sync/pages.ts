import { collections } from '@waterops/domain';
import type { DensePage } from '@waterops/domain';
import {
  restoreNetworkIndexes,
  suspendNetworkIndexes,
} from '../database/indexes';
import { userChanged } from '../state/sessionSlice';
import { storedSession } from '../state/storedSession';
import { tablesChanged } from '../state/localApi';
import type { Services, Transaction } from '../state/types';
import { storeTables } from './incoming';
import { rebuildOverlay, refreshUnsentAmong } from './overlay';
import { itemsRetried, positionChanged } from '../state/syncSlice';
import type { Position } from '../state/syncSlice';
import { requeueKeptItems } from './keptItems';
import { publishQueue } from './outbox';
import { noteSeen, storedPosition } from './position';
import { storedRefill } from './vocabulary';

function positionAfter(page: DensePage, before: Position | null): Position {
  const wasComplete = !page.reset && before !== null && before.complete;
  return {
    cursor: page.cursor,
    seen: page.reset ? undefined : before?.seen,
    complete: wasComplete || !page.hasMore,
    progress: page.progress,
    lastSyncAt: page.hasMore ? (before?.lastSyncAt ?? null) : page.serverTime,
  };
}

/** A page and its cursor are stored together or not at all. */
export async function storePage(
  tx: Transaction,
  services: Services,
  page: DensePage,
): Promise<void> {
  const { me } = page;
  const before = await storedPosition.read(tx);
  const position = positionAfter(page, before);
  const startsAfresh = page.reset || !before?.cursor;
  if (startsAfresh && page.hasMore) {
    await suspendNetworkIndexes(tx);
  }
  if (page.reset) {
    await tx.execute([
      ...collections.map(name => ({ sql: `DELETE FROM ${name}` })),
      { sql: 'DELETE FROM alertMarks' },
      ...requeueKeptItems(services),
      storedRefill.write(null),
    ]);
    tx.publish(tablesChanged(collections));
  }
  // Before the first page, an event may have brought a row that an older release stored in part.
  const changed = await storeTables(
    tx,
    page,
    before?.complete ? 'older' : 'same',
  );
  if (position.complete && !before?.complete) {
    await restoreNetworkIndexes(tx);
  }
  await (page.reset
    ? rebuildOverlay(tx, me)
    : refreshUnsentAmong(tx, me, changed));

  await tx.execute([
    storedPosition.write(position),
    services.serverClock.save(),
  ]);
  tx.publish(positionChanged(position));
  if (page.reset) {
    await publishQueue(tx, me.id);
    tx.publish(itemsRetried());
  }

  const session = await storedSession.read(tx);
  if (session && JSON.stringify(session.user) !== JSON.stringify(me)) {
    await tx.execute([storedSession.write({ ...session, user: me })]);
    tx.publish(userChanged(me));
  }
}

/** Writes rows over those that the device has, which stay on the map meanwhile. */
export async function storeRefillPage(
  tx: Transaction,
  page: DensePage,
): Promise<void> {
  const refill = await storedRefill.read(tx);
  // A reset is left to the main sync, which meets it too.
  if (refill && !page.reset) {
    await refreshUnsentAmong(tx, page.me, await storeTables(tx, page, 'same'));
    await noteSeen(tx, page.cursor);
    const rest = page.hasMore ? { ...refill, cursor: page.cursor } : null;
    await tx.execute([storedRefill.write(rest)]);
  }
}
