import {
  applyAct,
  collectionEntry,
  columnsOf,
  statedTime,
  toDense,
  writtenCollections,
} from '@waterops/domain';
import type {
  Act,
  Actor,
  CommandState,
  Item,
  Ledger,
  RecordOf,
  WrittenCollection,
} from '@waterops/domain';
import { metaEntry } from '../database/meta';
import type { Unsent } from '../database/records';
import { insertRows, withDerived } from '../database/rowWrites';
import { overlayOf } from '../database/tables';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';
import type { ItemState } from './outbox';

const TWIN_COLUMNS = ['unsent', 'subjectId'];

/**
 * Whether an unsent item has revised a record outside its own subject. Items of
 * several subjects may then share a twin, so no subject can be worked out alone.
 */
export const storedEntanglement = metaEntry<boolean>('subjectsAreEntangled');

const commandStateOf: Record<ItemState, CommandState> = {
  pending: 'queued',
  sending: 'sent',
  failed: 'failed',
  rejected: 'rejected',
};

type Row = RecordOf<WrittenCollection> & Record<string, unknown>;
type Twin = Row & { unsent: Unsent; subjectId: string };

interface Layer {
  item: Item;
  state: ItemState;
  subjectId: string;
}

export function localAct(item: Item, actor: Actor): Act {
  return { item, actor, at: statedTime(item), origin: actor.id };
}

function liesOutsideSubject(
  collection: WrittenCollection,
  twin: Twin,
): boolean {
  const { nature, subject } = collectionEntry(collection);
  const own = subject.map(field => twin[field]).find(Boolean);
  return nature === 'versioned' && own !== twin.subjectId;
}

/** Runs the items over the ledger, and writes the rows that they change to the twin tables. */
export async function layOver(
  tx: Transaction,
  actor: Actor,
  layers: readonly Layer[],
  ledger: Ledger,
): Promise<void> {
  const beneath = new Map(
    writtenCollections.map(name => [name, new Map<string, Row>(ledger[name])]),
  );
  const twins = new Map<WrittenCollection, Map<string, Twin>>();
  let isEntangled = false;
  for (const { item, state, subjectId } of layers) {
    const { changes } = applyAct(localAct(item, actor), ledger);
    for (const collection of writtenCollections) {
      for (const record of changes[collection] ?? []) {
        const rows = twins.get(collection) ?? new Map<string, Twin>();
        const original = beneath.get(collection)?.get(record.id);
        const failed =
          state === 'failed' ||
          (rows.get(record.id) ?? original)?.unsent === 'failed';
        const twin = {
          ...record,
          ...(collection === 'commands' && { state: commandStateOf[state] }),
          // Only the server counts versions: the next item is based on its last.
          version: original?.version ?? 1,
          unsent: failed ? 'failed' : 'pending',
          subjectId,
        } as Twin;
        isEntangled ||= liesOutsideSubject(collection, twin);
        twins.set(collection, rows.set(record.id, twin));
      }
    }
  }
  await tx.execute([
    ...[...twins].flatMap(([collection, rows]) => {
      const table = toDense(collection, [...rows.values()], TWIN_COLUMNS);
      const columns = withDerived(collection, columnsOf(table));
      return insertRows(overlayOf(collection).twin, columns, 'REPLACE');
    }),
    ...(isEntangled ? [storedEntanglement.write(true)] : []),
  ]);
  tx.publish(tablesChanged([...twins.keys()]));
}
