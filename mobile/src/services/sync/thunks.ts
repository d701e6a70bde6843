import type { User } from '@waterops/domain';
import { forList, LIST } from '../database/statements';
import { selectUser } from '../state/sessionSlice';
import type { AppThunk, Services, Transaction } from '../state/types';
import { enqueue } from './enqueue';
import type { Draft, Submission } from './enqueue';
import { publishQueue, UNSETTLED } from './outbox';
import type { OutboxRow } from './outbox';
import { refreshOverlay } from './overlay';
import { itemsRetried } from '../state/syncSlice';

/** One transaction as the signed-in user, which gives `unstored` if it cannot be made. */
function asUser<Result>(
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

/** Starts afresh with the item and with the others on its asset or line, which keep their order. */
export function retryItem(id: string): AppThunk<Promise<boolean>> {
  return changeQueue(async (tx, user) => {
    const rows = await tx.query<Pick<OutboxRow, 'subjectId'>>(
      `SELECT subjectId FROM outbox WHERE id = ? AND userId = ? AND ${UNSETTLED}`,
      [id, user.id],
    );
    const subjects = rows.map(row => row.subjectId);
    await tx.execute(
      forList(
        `UPDATE outbox SET nextAttemptAt = NULL, state = 'pending',
          attempts = CASE state WHEN 'failed' THEN 0 ELSE attempts END
        WHERE userId = ? AND state IN ('pending', 'failed') AND subjectId IN ${LIST}`,
        subjects,
        [user.id],
      ),
    );
    await refreshOverlay(tx, user, subjects);
    tx.publish(itemsRetried());
  });
}

/** Only a rejected item can be discarded. */
export function discardItem(id: string): AppThunk<Promise<boolean>> {
  return changeQueue((tx, user) =>
    tx.execute([
      {
        sql: "DELETE FROM outbox WHERE id = ? AND userId = ? AND state = 'rejected'",
        params: [id, user.id],
      },
    ]),
  );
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
