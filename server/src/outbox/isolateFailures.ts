import { loadLedger, subjectOf } from '@waterops/domain';
import type { Item, ItemResult } from '@waterops/domain';
import { sql } from 'kysely';
import type { Writer } from '../store/types';
import { applyIntakes } from './applyBatches';
import type { Outcome } from './applyBatches';
import { answeredItems } from './intake';
import type { Entry, Intake } from './intake';
import { storedRows } from './storedRows';
import { touchedRows } from './touchedRows';

/**
 * The slow way, for a batch that the database would not take whole. An item
 * that fails is an `error`, and so is each later one about the same subject,
 * which keeps the order in which the user acted. The rest are judged.
 */
export async function applyOneByOne(
  writer: Writer,
  intake: Intake,
  onFailure: (error: unknown) => void,
): Promise<Outcome> {
  const results = new Array<ItemResult>(intake.entries.length);
  const held = new Set<string>();

  const subject = async (item: Item): Promise<string> =>
    subjectOf(item, await loadLedger(storedRows(writer), [item]));

  async function attempt(entry: Entry): Promise<ItemResult | undefined> {
    await sql`savepoint item`.execute(writer.db);
    try {
      const alone = { ...intake, entries: [{ ...entry, position: 0 }] };
      const [outcome] = await applyIntakes(writer, [alone]);
      return outcome.results[0];
    } catch (error) {
      onFailure(error);
      await sql`rollback to savepoint item`.execute(writer.db);
      return undefined;
    } finally {
      await sql`release savepoint item`.execute(writer.db);
    }
  }

  for (const entry of intake.entries) {
    const item = entry.act?.item;
    const isHeld = item && held.size > 0 && held.has(await subject(item));
    const result = isHeld ? undefined : await attempt(entry);
    if (item && !result) {
      // Updates to a report that was not stored have the report as their subject.
      held.add(await subject(item)).add(item.id);
    }
    results[entry.position] = result ?? { id: entry.sentId, status: 'error' };
  }

  const items = answeredItems(intake, results);
  const ledger = await loadLedger(storedRows(writer), items, items);
  return { results, changed: touchedRows(items, ledger) };
}
