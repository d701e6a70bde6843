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
import { rewindAlertMarks } from './alertMarks';
import { storeTables } from './incoming';
import { rebuildOverlay, refreshUnsentAmong } from './overlay';
import { itemsRetried } from '../state/syncSlice';
import type { Position } from '../state/syncSlice';
import { requeueKeptItems } from './keptItems';
import { publishQueue } from './outbox';
import { moveTo, noteSeen, storedPosition, withRefillOf } from './position';

function positionAfter(page: DensePage, before: Position | null): Position {
  const standing = page.reset ? null : before;
  const position = {
    ...standing,
    cursor: page.cursor,
    complete: standing?.complete || !page.hasMore,
    progress: page.progress,
    lastSyncAt: page.hasMore ? (before?.lastSyncAt ?? null) : page.serverTime,
  };
  return withRefillOf(position, page.deferred);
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
      ...rewindAlertMarks(
        before?.lastSyncAt ?? page.serverTime,
        services.serverClock.now(),
      ),
      ...collections.map(name => ({ sql: `DELETE FROM ${name}` })),
      ...requeueKeptItems(services),
    ]);
    tx.publish(tablesChanged(collections));
  }
  // Before the first page, an event may have brought a row that an older release stored in part.
  const changed = await storeTables(
    tx,
    page,
    before?.complete ? 'changes' : 'firstSync',
  );
  if (position.complete && !before?.complete) {
    await restoreNetworkIndexes(tx);
  }
  await (page.reset
    ? rebuildOverlay(tx, me)
    : refreshUnsentAmong(tx, me, changed));

  await tx.execute([services.serverClock.save()]);
  await moveTo(tx, position);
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
  const position = await storedPosition.read(tx);
  // A reset is left to the main sync, which meets it too.
  if (position?.refill && !page.reset) {
    const { cursor, progress, hasMore, me } = page;
    await refreshUnsentAmong(tx, me, await storeTables(tx, page, 'refill'));
    const refill = hasMore
      ? { ...position.refill, cursor, progress }
      : undefined;
    await moveTo(tx, { ...position, refill });
    await noteSeen(tx, cursor);
  }
}
