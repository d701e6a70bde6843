import {
  judgeAct,
  refusedFor,
  statedTime,
  SYSTEM_USER_ID,
} from '@waterops/domain';
import type {
  Actor,
  Command,
  Item,
  ItemResult,
  RecordSet,
  ReportUpdate,
  Verdict,
} from '@waterops/domain';
import { findRecords } from '../store/records';
import type { JudgedItemRow } from '../store/tables';
import type { Reader, Writer } from '../store/types';
import { readBatch } from './intake';
import type { Batch, Entry, Intake } from './intake';
import { loadLedger } from './loadLedger';
import { originalsOf, saveChanges } from './saveChanges';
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

export function itemsOf(entries: readonly Entry[]): Item[] {
  return entries.flatMap(({ act }) => act?.item ?? []);
}

const byId = <T extends { id: string }>(rows: T[]): Map<string, T> =>
  new Map(rows.map(row => [row.id, row]));

function judgedBefore(
  reader: Reader,
  entries: readonly Entry[],
): Promise<JudgedItemRow[]> {
  const ids = entries.flatMap(({ id }) => id ?? []);
  return reader.db
    .selectFrom('judgedItems')
    .selectAll()
    .where(reader.isAnyOf('id', ids))
    .execute();
}

/** The one write path: judges the batches in turn and stores the outcome set-wise. */
export async function applyIntakes(
  writer: Writer,
  intakes: readonly Intake[],
): Promise<Outcome[]> {
  const entries = intakes.flatMap(intake => intake.entries);
  const judged = byId(await judgedBefore(writer, entries));
  const resentIds = [...judged.keys()];
  const ledger = await loadLedger(writer, itemsOf(entries));
  const originals = originalsOf(ledger);
  const records: JudgedItemRow[] = [];
  const commands: Command[] = [];
  const reportUpdates: ReportUpdate[] = [];

  function verdictOn(
    { id, content, act }: Entry,
    { actor, deviceId, receivedAt }: Intake,
  ): Verdict {
    if (!id) {
      return refusedFor('invalid');
    }
    const first = judged.get(id);
    if (first) {
      return first.userId === actor.id && first.content === content
        ? JSON.parse(first.verdict)
        : refusedFor('id_reused');
    }
    const judgement = act && judgeAct(act, ledger, receivedAt);
    const verdict = judgement?.verdict ?? refusedFor('invalid');
    commands.push(...(judgement?.changes.commands ?? []));
    reportUpdates.push(...(judgement?.changes.reportUpdates ?? []));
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

  const judgedIntakes = intakes.map(intake => {
    const results = new Array<ItemResult>(intake.entries.length);
    for (const entry of intake.entries) {
      results[entry.position] = {
        id: entry.sentId,
        ...verdictOn(entry, intake),
      };
    }
    // The rows under a reused id are someone else's doing.
    const own = intake.entries.filter(
      ({ position }) => results[position].detail !== 'id_reused',
    );
    return { results, items: itemsOf(own) };
  });

  await saveChanges(writer, ledger, originals, { commands, reportUpdates });
  await writer.insertRows('judgedItems', records);

  const ownRows = {
    commands: byId([
      ...commands,
      ...(await findRecords(writer, 'commands', 'id', resentIds)),
    ]),
    reportUpdates: byId([
      ...reportUpdates,
      ...(await findRecords(writer, 'reportUpdates', 'id', resentIds)),
    ]),
  };
  return judgedIntakes.map(({ results, items }) => ({
    results,
    changed: touchedRows(items, ledger, ownRows),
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
