import { itemKinds, loadLedger } from '@waterops/domain';
import type { Item, ItemResult, RecordSet } from '@waterops/domain';
import type { JudgedItemRow } from '../store/tables';
import type { Reader } from '../store/types';
import { storedRows } from './storedRows';
import { touchedRows } from './touchedRows';

type Judged = Pick<
  JudgedItemRow,
  'id' | 'userId' | 'kind' | 'content' | 'verdict'
>;

export async function findJudged(
  reader: Reader,
  ids: readonly string[],
): Promise<Map<string, Judged>> {
  const rows = await reader.db
    .selectFrom('judgedItems')
    .select(['id', 'userId', 'kind', 'content', 'verdict'])
    .where(reader.isAnyOf('id', ids))
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

/** What a resend would be told, for those of the user's items that have been judged. */
export async function pastVerdicts(
  reader: Reader,
  userId: string,
  ids: readonly string[],
): Promise<{ results: ItemResult[]; changed: RecordSet }> {
  const own = [...(await findJudged(reader, ids)).values()].filter(
    row => row.userId === userId,
  );
  const items = own.flatMap(({ id, kind, content }): Item[] =>
    kind && itemKinds.includes(kind)
      ? [{ id, kind, payload: JSON.parse(content) }]
      : [],
  );
  const ledger = await loadLedger(storedRows(reader), items, items);
  return {
    results: own.map(({ id, verdict }) => ({ id, ...JSON.parse(verdict) })),
    changed: touchedRows(items, ledger),
  };
}
