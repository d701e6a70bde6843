import { writtenCollections } from '@waterops/domain';
import type { Actor, WrittenCollection } from '@waterops/domain';
import { forList, LIST, queryList } from '../database/statements';
import { overlayOf } from '../database/tables';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';
import { storedLedger } from './ledger';
import { itemOf, UNSETTLED } from './outbox';
import type { OutboxRow } from './outbox';
import { layOver, storedEntanglement } from './twins';

/** What is sent again after a restore is weeks of old work, and would show statuses long past. */
const LAID_OVER = `${UNSETTLED} AND earlierOutcome IS NULL`;
const LAYERS = 'SELECT id, kind, payload, state, subjectId FROM outbox';

async function layAfresh(
  tx: Transaction,
  actor: Actor,
  rows: readonly OutboxRow[],
): Promise<void> {
  if (rows.length > 0) {
    const layers = rows.map(row => ({ ...row, item: itemOf(row) }));
    const items = layers.map(layer => layer.item);
    await layOver(tx, actor, layers, await storedLedger(tx, items));
  }
}

async function twinsInUse(tx: Transaction): Promise<WrittenCollection[]> {
  const [hasRows] = await tx.query<Record<WrittenCollection, number>>(
    `SELECT ${writtenCollections.map(
      name => `EXISTS (SELECT 1 FROM ${overlayOf(name).twin}) AS ${name}`,
    )}`,
  );
  return writtenCollections.filter(name => hasRows[name]);
}

async function hasUnsent(tx: Transaction, userId: string): Promise<boolean> {
  const rows = await tx.query(
    `SELECT 1 FROM outbox WHERE userId = ? AND ${LAID_OVER} LIMIT 1`,
    [userId],
  );
  return rows.length > 0;
}

/** Leaves only this user's unsent work over the server's rows. */
export async function rebuildOverlay(
  tx: Transaction,
  actor: Actor,
): Promise<void> {
  const inUse = await twinsInUse(tx);
  tx.publish(tablesChanged(inUse));
  await tx.execute([
    ...inUse.map(name => ({ sql: `DELETE FROM ${overlayOf(name).twin}` })),
    storedEntanglement.write(false),
  ]);
  const rows = await tx.query<OutboxRow>(
    `${LAYERS} WHERE userId = ? AND ${LAID_OVER} ORDER BY seq`,
    [actor.id],
  );
  await layAfresh(tx, actor, rows);
}

/** Works out again what the user's unsent items do to these subjects. */
export async function refreshOverlay(
  tx: Transaction,
  actor: Actor,
  subjectIds: Iterable<string>,
): Promise<void> {
  // With nothing left to lay over, emptying the twins is far quicker than deleting by subject.
  if (!(await hasUnsent(tx, actor.id)) || (await storedEntanglement.read(tx))) {
    return rebuildOverlay(tx, actor);
  }
  const subjects = new Set(subjectIds);
  if (subjects.size === 0) {
    return;
  }
  const inUse = await twinsInUse(tx);
  tx.publish(tablesChanged(inUse));
  await tx.execute(
    inUse.flatMap(collection =>
      forList(
        `DELETE FROM ${overlayOf(collection).twin} WHERE subjectId IN ${LIST}`,
        subjects,
      ),
    ),
  );
  const rows = await queryList<OutboxRow>(
    tx,
    `${LAYERS} WHERE +userId = ? AND ${LAID_OVER} AND subjectId IN ${LIST} ORDER BY seq`,
    subjects,
    [actor.id],
  );
  await layAfresh(tx, actor, rows);
}

/** For records whose server rows, or the rows about them, have changed. */
export async function refreshUnsentAmong(
  tx: Transaction,
  actor: Actor,
  changedIds: readonly string[],
): Promise<void> {
  if (changedIds.length === 0 || !(await hasUnsent(tx, actor.id))) {
    return;
  }
  const laid = await tx.query<Pick<OutboxRow, 'id' | 'subjectId'>>(
    [
      `SELECT subjectId AS id, subjectId FROM outbox WHERE userId = ? AND ${LAID_OVER}`,
      ...writtenCollections.map(
        name => `SELECT id, subjectId FROM ${overlayOf(name).twin}`,
      ),
    ].join(' UNION '),
    [actor.id],
  );
  const changed = new Set(changedIds);
  const affected = laid.filter(({ id }) => changed.has(id));
  await refreshOverlay(
    tx,
    actor,
    affected.map(row => row.subjectId),
  );
}
