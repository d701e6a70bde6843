import type {
  Item,
  ItemKind,
  ItemOf,
  Refusal,
  RejectReason,
  Verdict,
} from '@waterops/domain';
import { readStored } from '../database/records';
import type { LocalDatabase } from '../database/types';
import { localApi, localQuery } from '../state/localApi';
import { itemOf } from './outbox';
import type { ItemState, OutboxRow } from './outbox';
import { scheduleOf } from './schedule';

export interface Rejection {
  /** Null, like `detail`, if this release does not know the server's word. */
  reason: RejectReason | null;
  detail: Refusal | null;
  /** `name` is null for the system, and for someone whom the device has not heard of. */
  supersededBy: { userId: string; name: string | null; at: string } | null;
  acknowledged: boolean;
}

export interface QueueEntry {
  id: string;
  item: Item;
  madeAt: string;
  /** The asset or line. Its code and the report's title are kept, as the records may go. */
  subjectId: string;
  subjectCode: string;
  reportTitle: string | null;
  state: ItemState;
  attempts: number;
  lastError: OutboxRow['lastError'];
  nextAttemptAt: string | null;
  heldBack: boolean;
  /** The server had it once, and lost it in a restore. Signing out leaves it queued. */
  isResend: boolean;
  rejection: Rejection | null;
}

export interface Queue {
  /** The signed-in user's, oldest first. */
  entries: QueueEntry[];
  /** Items that wait for another user to sign in. */
  othersCount: number;
}

function rejectionOf(
  { verdict, acknowledged }: OutboxRow,
  names: Map<string, string>,
): Rejection | null {
  if (!verdict) {
    return null;
  }
  const { reason, detail, supersededBy }: Verdict = JSON.parse(verdict);
  return {
    reason: reason ?? null,
    detail: detail ?? null,
    supersededBy: supersededBy
      ? { ...supersededBy, name: names.get(supersededBy.userId) ?? null }
      : null,
    acknowledged: Boolean(acknowledged),
  };
}

async function readQueue(
  db: LocalDatabase,
  userId: string,
  now: number,
): Promise<Queue> {
  const rows = await db.query<OutboxRow>(
    'SELECT * FROM outbox WHERE userId = ? ORDER BY seq',
    [userId],
  );
  const [{ othersCount }] = await db.query<{ othersCount: number }>(
    'SELECT COUNT(*) AS othersCount FROM outbox WHERE userId <> ?',
    [userId],
  );
  const staff = await readStored(db, 'users');
  const names = new Map(staff.map(({ id, fullName }) => [id, fullName]));
  const unsettled = rows.filter(row => row.state !== 'rejected');
  const { heldBack } = scheduleOf(unsettled, now);
  const entries = rows.map(row => ({
    id: row.id,
    item: itemOf(row),
    madeAt: row.madeAt,
    subjectId: row.subjectId,
    subjectCode: row.subjectCode,
    reportTitle: row.reportTitle,
    state: row.state,
    attempts: row.attempts,
    lastError: row.lastError,
    nextAttemptAt:
      row.nextAttemptAt === null
        ? null
        : new Date(row.nextAttemptAt).toISOString(),
    heldBack: heldBack.has(row),
    isResend: row.earlierOutcome !== null,
    rejection: rejectionOf(row, names),
  }));
  return { entries, othersCount };
}

export const queueApi = localApi.injectEndpoints({
  endpoints: build => ({
    queue: localQuery<Queue>(
      build,
      ['outbox', 'users'],
      (db, _, { user, now }) => readQueue(db, user.id, now),
    ),
  }),
});

export const { useQueueQuery } = queueApi;

/** The rejected item that a form was opened to correct: null if there is none, undefined until that is known. */
export function useRejectedItem<K extends ItemKind>(
  kind: K,
  id: string | undefined,
): ItemOf<K> | null | undefined {
  const { data, isError } = useQueueQuery(undefined, { skip: !id });
  if (id && !data && !isError) {
    return undefined;
  }
  const entry = data?.entries.find(one => one.id === id && one.rejection);
  return entry?.item.kind === kind ? (entry.item as ItemOf<K>) : null;
}
