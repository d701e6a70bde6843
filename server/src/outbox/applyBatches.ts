import {
  judgeAct,
  refusedFor,
  statedTime,
  SYSTEM_USER_ID,
} from '@waterops/domain';
import type {
  Actor,
  Command,
  ItemResult,
  RecordSet,
  ReportUpdate,
  Verdict,
} from '@waterops/domain';
import type { JudgedItemRow } from '../store/tables';
import type { Writer } from '../store/types';
import { idsOf, itemsOf, readBatch } from './intake';
import type { Batch, Entry, Intake } from './intake';
import { loadLedger } from './loadLedger';
import { originalsOf, saveChanges } from './saveChanges';
import { byId, loadOwnRows, touchedRows } from './touchedRows';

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
  const judged = byId(
    await writer.db
      .selectFrom('judgedItems')
      .select(['id', 'userId', 'content', 'verdict'])
      .where(writer.isAnyOf('id', idsOf(entries)))
      .execute(),
  );
  const own = await loadOwnRows(writer, [...judged.keys()]);
  const ledger = await loadLedger(writer, itemsOf(entries));
  const originals = originalsOf(ledger);
  const records: JudgedItemRow[] = [];
  const commands: Command[] = [];
  const reportUpdates: ReportUpdate[] = [];

  function verdictOn(
    { id, content, act, field }: Entry,
    { actor, deviceId, receivedAt }: Intake,
  ): Verdict {
    if (!id) {
      return { ...refusedFor('invalid'), field };
    }
    const first = judged.get(id);
    if (first) {
      return first.userId === actor.id && first.content === content
        ? JSON.parse(first.verdict)
        : refusedFor('id_reused');
    }
    const { verdict, changes } = act
      ? judgeAct(act, ledger, receivedAt)
      : { verdict: { ...refusedFor('invalid'), field } };
    commands.push(...(changes?.commands ?? []));
    reportUpdates.push(...(changes?.reportUpdates ?? []));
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

  await saveChanges(writer, ledger, originals, { commands, reportUpdates });
  await writer.insertRows('judgedItems', records);

  commands.forEach(row => own.commands.set(row.id, row));
  reportUpdates.forEach(row => own.reportUpdates.set(row.id, row));
  return answers.map((results, index) => ({
    results,
    changed: touchedRows(intakes[index], results, ledger, own),
  }));
}

/** Memory follows the size of the batch, so give a large job in many. */
export async function applyBatch(
  writer: Writer,
  batch: Batch,
): Promise<Outcome> {
  const [outcome] = await applyIntakes(writer, [readBatch(batch)]);
  return outcome;
}
