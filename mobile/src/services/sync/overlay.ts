import { applyAct, statedTime, toDense } from '@waterops/domain';
import type {
  Act,
  Actor,
  CommandState,
  Item,
  Ledger,
  RecordOf,
} from '@waterops/domain';
import { readStored } from '../database/records';
import type { Shown } from '../database/records';
import { insertRows, layoutOf } from '../database/rowWrites';
import { forList, LIST, queryList } from '../database/statements';
import { overlaidCollections, overlaidTables } from '../database/tables';
import type { OverlaidCollection } from '../database/tables';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';
import { loadLedger } from './ledger';
import { itemOf, UNSETTLED } from './outbox';
import type { ItemState, OutboxRow } from './outbox';

const TWIN_COLUMNS = ['unsent', 'subjectId'];

const commandStateOf: Record<ItemState, CommandState> = {
  pending: 'queued',
  sending: 'sent',
  failed: 'failed',
  rejected: 'rejected',
};

type Twin = Shown<RecordOf<OverlaidCollection>> & { subjectId: string };

interface Layer {
  item: Item;
  state: ItemState;
  subjectId: string;
}

export function localAct(item: Item, actor: Actor): Act {
  return { item, actor, at: statedTime(item), origin: actor.id };
}

/** Runs the items over the ledger, and writes the rows that they change to the twin tables. */
export async function layOver(
  tx: Transaction,
  actor: Actor,
  layers: readonly Layer[],
  ledger: Ledger,
): Promise<void> {
  const beneath = new Map<string, { version: number; unsent?: unknown }>([
    ...ledger.assets,
    ...ledger.waterLines,
    ...ledger.reports,
  ]);
  const twins = new Map<OverlaidCollection, Map<string, Twin>>();
  for (const { item, state, subjectId } of layers) {
    const changes = applyAct(localAct(item, actor), ledger);
    for (const collection of overlaidCollections) {
      for (const record of changes[collection] ?? []) {
        const rows = twins.get(collection) ?? new Map<string, Twin>();
        const original = beneath.get(record.id);
        const failed =
          state === 'failed' ||
          (rows.get(record.id) ?? original)?.unsent === 'failed';
        const twin = {
          ...record,
          // Only the server counts versions: the next item is based on its last.
          version: original?.version ?? 1,
          state: commandStateOf[state],
          unsent: failed ? 'failed' : 'pending',
          subjectId,
        } as const;
        twins.set(collection, rows.set(record.id, twin));
      }
    }
  }
  await tx.execute(
    [...twins].flatMap(([collection, rows]) => {
      const table = toDense(collection, [...rows.values()], TWIN_COLUMNS);
      const layout = layoutOf(collection, table, TWIN_COLUMNS);
      const { twin } = overlaidTables[collection];
      return insertRows(twin, layout, table.rows, 'REPLACE');
    }),
  );
  tx.publish(tablesChanged([...twins.keys()]));
}

/** Works out again what the user's unsent items do to these assets and lines. */
export async function refreshOverlay(
  tx: Transaction,
  actor: Actor,
  subjectIds: Iterable<string>,
): Promise<void> {
  const subjects = new Set(subjectIds);
  if (subjects.size === 0) {
    return;
  }
  const inUse = await twinsInUse(tx);
  tx.publish(tablesChanged(inUse));
  // Emptying a table costs far less than deleting a whole queue's rows one by one.
  if (!(await hasUnsent(tx, actor.id))) {
    return emptyTwins(tx, inUse);
  }
  await tx.execute(
    inUse.flatMap(collection =>
      forList(
        `DELETE FROM ${overlaidTables[collection].twin} WHERE subjectId IN ${LIST}`,
        subjects,
      ),
    ),
  );
  const rows = await queryList<OutboxRow>(
    tx,
    `SELECT id, kind, payload, state, subjectId FROM outbox
      WHERE +userId = ? AND ${UNSETTLED} AND subjectId IN ${LIST} ORDER BY seq`,
    subjects,
    [actor.id],
  );
  if (rows.length > 0) {
    const layers = rows.map(row => ({ ...row, item: itemOf(row) }));
    const items = layers.map(layer => layer.item);
    await layOver(tx, actor, layers, await loadLedger(tx, readStored, items));
  }
}

async function twinsInUse(tx: Transaction): Promise<OverlaidCollection[]> {
  const [hasRows] = await tx.query<Record<OverlaidCollection, number>>(
    `SELECT ${overlaidCollections.map(
      name => `EXISTS (SELECT 1 FROM ${overlaidTables[name].twin}) AS ${name}`,
    )}`,
  );
  return overlaidCollections.filter(name => hasRows[name]);
}

function emptyTwins(
  tx: Transaction,
  names: readonly OverlaidCollection[],
): Promise<void> {
  return tx.execute(
    names.map(name => ({ sql: `DELETE FROM ${overlaidTables[name].twin}` })),
  );
}

async function hasUnsent(tx: Transaction, userId: string): Promise<boolean> {
  const rows = await tx.query(
    `SELECT 1 FROM outbox WHERE userId = ? AND ${UNSETTLED} LIMIT 1`,
    [userId],
  );
  return rows.length > 0;
}

async function unsentSubjects(
  tx: Transaction,
  userId: string,
): Promise<Set<string>> {
  const rows = await tx.query<Pick<OutboxRow, 'subjectId'>>(
    `SELECT subjectId FROM outbox WHERE userId = ? AND ${UNSETTLED}`,
    [userId],
  );
  return new Set(rows.map(row => row.subjectId));
}

/** For assets and lines whose server rows have changed. */
export async function refreshUnsentAmong(
  tx: Transaction,
  actor: Actor,
  subjectIds: readonly string[],
): Promise<void> {
  if (subjectIds.length > 0) {
    const unsent = await unsentSubjects(tx, actor.id);
    const affected = subjectIds.filter(id => unsent.has(id));
    await refreshOverlay(tx, actor, affected);
  }
}

/** Leaves only this user's unsent work over the server's rows. */
export async function rebuildOverlay(
  tx: Transaction,
  actor: Actor,
): Promise<void> {
  await emptyTwins(tx, overlaidCollections);
  await refreshOverlay(tx, actor, await unsentSubjects(tx, actor.id));
}
