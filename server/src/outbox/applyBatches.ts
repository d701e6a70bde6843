import {
  judgeAct,
  loadLedger,
  refusedFor,
  statedTime,
  SYSTEM_USER_ID,
} from '@waterops/domain';
import type { Actor, ItemResult, RecordSet, Verdict } from '@waterops/domain';
import type { JudgedItemRow } from '../store/tables';
import type { Writer } from '../store/types';
import { answeredItems, idsOf, itemsOf, readBatch } from './intake';
import type { Batch, Entry, Intake } from './intake';
import { findJudged } from './pastVerdicts';
import { originalsOf, saveChanges } from './saveChanges';
import { storedRows } from './storedRows';
import { touchedRows } from './touchedRows';

/** The command line, which may do anything that a manager of all zones may. */
export const systemActor: Actor = {
  id: SYSTEM_USER_ID,
  role: 'manager',
  zoneIds: [],
};

export interface Outcome {
  /** One for each item, in the order sent. */
  results: ItemResult[];
  changed: RecordSet;
}

/** The one write path: judges the batches in turn and stores the outcome set-wise. */
export async function applyIntakes(
  writer: Writer,
  intakes: readonly Intake[],
): Promise<Outcome[]> {
  const entries = intakes.flatMap(intake => intake.entries);
  const judged = await findJudged(writer, idsOf(entries));
  const items = itemsOf(entries);
  const resent = items.filter(({ id }) => judged.has(id));
  const ledger = await loadLedger(storedRows(writer), items, resent);
  const originals = originalsOf(ledger);
  const records: JudgedItemRow[] = [];

  function verdictOn(
    { id, content, act, field, isOfUnknownKind }: Entry,
    { actor, deviceId, receivedAt }: Intake,
  ): Verdict {
    if (!id) {
      return { ...refusedFor('invalid'), field };
    }
    if (isOfUnknownKind) {
      return { status: 'error', waitsFor: 'newer_server' };
    }
    const first = judged.get(id);
    if (first) {
      return first.userId === actor.id && first.content === content
        ? JSON.parse(first.verdict)
        : refusedFor('id_reused');
    }
    const verdict: Verdict = act
      ? judgeAct(act, ledger)
      : { ...refusedFor('invalid'), field };
    if (verdict.status !== 'error') {
      const record: JudgedItemRow = {
        id,
        userId: actor.id,
        role: actor.role,
        deviceId,
        kind: act?.item.kind ?? null,
        content,
        statedAt: act ? statedTime(act.item) : null,
        receivedAt,
        verdict: JSON.stringify(verdict),
      };
      judged.set(id, record);
      records.push(record);
    }
    return verdict;
  }

  const answers = intakes.map(intake => {
    const results = new Array<ItemResult>(intake.entries.length);
    for (const entry of intake.entries) {
      const verdict = verdictOn(entry, intake);
      results[entry.position] = { id: entry.sentId, ...verdict };
    }
    return results;
  });

  await saveChanges(writer, ledger, originals);
  await writer.insertRows('judgedItems', records);
  return answers.map((results, index) => ({
    results,
    changed: touchedRows(answeredItems(intakes[index], results), ledger),
  }));
}

/** Memory follows the size of the batch, so give a large job in many. */
export async function applyBatch(
  writer: Writer,
  batch: Batch,
): Promise<Outcome> {
  const [outcome] = await applyIntakes(writer, [readBatch(writer, batch)]);
  return outcome;
}
