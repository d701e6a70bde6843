import {
  collectionsLacking,
  emptyLedger,
  firstVocabulary,
  itemKinds,
  kindEntry,
  ownVocabulary,
  sharedTerms,
  understands,
} from '@waterops/domain';
import type { Item, RecordTerms, SpokenVocabulary } from '@waterops/domain';
import { metaEntry } from '../database/meta';
import { itemsRetried } from '../state/syncSlice';
import type { Transaction } from '../state/types';
import { itemOf, publishQueue } from './outbox';
import type { OutboxRow } from './outbox';
import { moveTo, storedPosition, withRefillOf } from './position';

/** What the server spoke at the last sync. */
export const storedVocabulary = metaEntry<SpokenVocabulary>('vocabulary');

/** What both sides knew of each collection while its rows were stored. */
const storedTerms = metaEntry<RecordTerms>('heldTerms');

/** Plans a refill if an upgrade, of either side, has added to what both know. */
export async function adoptVocabulary(
  tx: Transaction,
  userId: string,
  vocabulary: SpokenVocabulary,
): Promise<void> {
  const shared = sharedTerms(vocabulary);
  const held = (await storedTerms.read(tx)) ?? firstVocabulary.collections;
  const before = await storedVocabulary.read(tx);
  const lacking = collectionsLacking(held, shared);
  if (before?.id === vocabulary.id && lacking.length === 0) {
    return;
  }
  const position = await storedPosition.read(tx);
  if (position?.cursor) {
    await moveTo(tx, withRefillOf(position, lacking));
  }
  await tx.execute([
    storedVocabulary.write(vocabulary),
    storedTerms.write(shared),
    {
      sql: `UPDATE outbox SET nextAttemptAt = NULL, lastError = NULL
        WHERE lastError = 'newer_server'`,
    },
  ]);
  await publishQueue(tx, userId);
  tx.publish(itemsRetried());
}

type Row = Pick<OutboxRow, 'id' | 'kind' | 'payload'>;

function idsCreatedBy({ id, kind, payload }: Item): unknown[] {
  const isCreation = 'baseVersion' in payload && payload.baseVersion === 0;
  return isCreation ? [id, kindEntry(kind).basedOn?.(payload)[1]] : [id];
}

/** The items that this server would refuse or cut short, and those about what they create. */
export function itemsBeyond<R extends Row>(
  server: SpokenVocabulary,
  rows: readonly R[],
): Set<R> {
  const doubtful = itemKinds.filter(
    kind => `${server.kinds[kind]}` !== `${ownVocabulary().kinds[kind]}`,
  );
  const beyond = new Set<R>();
  const uncreated = new Set<unknown>();
  const noRows = emptyLedger();
  for (const row of rows) {
    if (beyond.size > 0 || doubtful.includes(row.kind)) {
      const item = itemOf(row);
      const needs = kindEntry(item.kind).needs(item, noRows);
      if (
        !understands(server, item) ||
        needs.some(([, key]) => uncreated.has(key))
      ) {
        beyond.add(row);
        idsCreatedBy(item).forEach(id => uncreated.add(id));
      }
    }
  }
  return beyond;
}
