import type { User } from '@waterops/domain';
import { forList, LIST } from '../database/statements';
import { selectUser } from '../state/sessionSlice';
import type { AppThunk, Services, Transaction } from '../state/types';
import { enqueue } from './enqueue';
import type { Draft, Submission } from './enqueue';
import { discardRejected, publishQueue } from './outbox';
import type { OutboxRow } from './outbox';
import { refreshOverlay } from './overlay';
import { itemsRetried } from '../state/syncSlice';

/** One transaction as the signed-in user, which gives `unstored` if it cannot be made. */
export function asUser<Result>(
  unstored: Result,
  work: (tx: Transaction, user: User, services: Services) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, services) => {
    const user = selectUser(getState());
    return user
      ? services
          .commitAs(user.id, tx => work(tx, user, services))
          .catch(() => unstored)
      : unstored;
  };
}

/** Resolves to whether the change was stored. */
function changeQueue(
  change: (tx: Transaction, user: User) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return asUser(false, async (tx, user) => {
    await change(tx, user);
    await publishQueue(tx, user.id);
    return true;
  });
}

/** Checks an action against what is on screen and queues it. `ok` means that it is on disk. */
export function submitItem(draft: Draft): AppThunk<Promise<Submission>> {
  return asUser<Submission>(
    { ok: false, problem: 'storage' },
    (tx, user, services) => enqueue(tx, services, user, draft),
  );
}

/**
 * Gives failed items ten new attempts, and sends all that waits at once. With an `id`,
 * only the failed items that share its subject start afresh.
 */
export function retryItems(id?: string): AppThunk<Promise<boolean>> {
  return changeQueue(async (tx, user) => {
    const failed = await tx.query<Pick<OutboxRow, 'seq' | 'subjectId'>>(
      `SELECT seq, subjectId FROM outbox WHERE userId = ? AND state = 'failed'
        ${id ? 'AND subjectId = (SELECT subjectId FROM outbox WHERE id = ?)' : ''}`,
      id ? [user.id, id] : [user.id],
    );
    await tx.execute(
      forList(
        `UPDATE outbox SET state = 'pending', attempts = 0 WHERE seq IN ${LIST}`,
        failed.map(row => row.seq),
      ),
    );
    await refreshOverlay(
      tx,
      user,
      failed.map(row => row.subjectId),
    );
    tx.publish(itemsRetried());
  });
}

/** Only a rejected item can be discarded. */
export function discardItem(id: string): AppThunk<Promise<boolean>> {
  return changeQueue((tx, user) => discardRejected(tx, user.id, id));
}

export function acknowledgeRejections(
  ids: readonly string[],
): AppThunk<Promise<boolean>> {
  return changeQueue((tx, user) =>
    tx.execute(
      forList(
        `UPDATE outbox SET acknowledged = 1
          WHERE userId = ? AND state = 'rejected' AND id IN ${LIST}`,
        ids,
        [user.id],
      ),
    ),
  );
}
