import { isoTime } from '../../clock';
import { quoted, RowProblem, tryRow } from '../problems';
import type { InvalidRow } from '../problems';
import { drainInChunks } from '../progress';
import type { SourceRow } from '../readers/source';
import type { Entry } from '../rows/interpret';
import type { Difference } from '../summary';
import { absentCodes } from './absent';
import { distanceCheck, readZones } from './city';
import { assignCodes } from './codes';
import { hasChanges, writeRecords } from './edits';
import type { PlannedRecord } from './edits';
import { planNew, planStanding } from './entries';
import type { EntryPlan } from './entries';
import { giveUpKeys } from './formerKeys';
import { KeySwitch } from './keySwitch';
import { matcherFor } from './matches';
import type { Match, NetworkCollection } from './candidates';
import type { Job, Plan } from './plan';
import { zoneChooser } from './zoneChooser';
import { ZoneFinder } from './zoneFinder';

/** What differs between importing assets and importing lines. */
interface RecordKind {
  collection: NetworkCollection;
  /** Begins the codes that the import makes up. */
  codeStem: string;
  entriesOf(row: SourceRow): Entry[];
  onValid?(row: SourceRow, entry: Entry, match: Match | undefined): void;
}

function claim(
  rowsByName: Map<string, number>,
  name: string | undefined,
  row: number,
  describe: () => string,
): void {
  if (name && rowsByName.has(name)) {
    throw new RowProblem(
      `${describe()}, which row ${rowsByName.get(name)} has too`,
    );
  }
  if (name) {
    rowsByName.set(name, row);
  }
}

/** Matches rows to records by key or code. The parts of one row stand or fall together. */
export async function planRecords(job: Job, kind: RecordKind): Promise<Plan> {
  const { store, options, interpreter, identities, progress } = job;
  const { collection } = kind;
  // Taken before anything is read, so that any edit which the plan misses is the later one.
  const issuedAt = isoTime(Date.now());
  const zones = new ZoneFinder(await readZones(store));
  const zoneOf = zoneChooser(zones, options);
  const checkDistance = await distanceCheck(
    job,
    zones,
    row => kind.entriesOf(row)[0].points,
  );
  const keySwitch = new KeySwitch(store, collection, interpreter);
  const [rowsByCode, rowsByKey, rowsByRecord] = [1, 2, 3].map(
    () => new Map<string, number>(),
  );
  const sources = new Set<string>();
  const invalid: InvalidRow[] = [];
  const toWrite: PlannedRecord[] = [];
  const displacedIds: string[] = [];
  const differences: Difference[] = [];
  let validCount = 0;

  function claimedEntries(row: SourceRow): Entry[] {
    const entries = kind.entriesOf(row);
    for (const { code, key } of entries) {
      claim(rowsByCode, code, row.number, () => `duplicate code ${code}`);
      claim(
        rowsByKey,
        key && entries[0].type + key,
        row.number,
        () => `duplicate key ${quoted(key!)}`,
      );
    }
    return entries;
  }

  function planEntry(
    row: number,
    entry: Entry,
    match: Match | undefined,
  ): EntryPlan {
    if (!match?.record.retired) {
      checkDistance(entry.points);
    }
    const zoneId = zoneOf(entry, !match);
    if (!match) {
      return planNew(row, entry, zoneId);
    }
    claim(
      rowsByRecord,
      match.record.id,
      row,
      () => `is the record ${match.record.code}`,
    );
    if (match.imported) {
      sources.add(match.imported.source);
    }
    return planStanding(row, entry, zoneId, match, job);
  }

  await drainInChunks('Checking', job.rows, progress, async rows => {
    const entriesByRow = new Map<SourceRow, Entry[]>();
    for (const row of rows) {
      tryRow(row.number, invalid, () =>
        entriesByRow.set(row, claimedEntries(row)),
      );
    }
    const { matchOf, holderOf } = await matcherFor(
      store,
      collection,
      [...entriesByRow.values()].flat(),
      interpreter,
      keySwitch,
    );
    for (const [row, entries] of entriesByRow) {
      tryRow(row.number, invalid, () => {
        const matches = entries.map(matchOf);
        const plans = entries.map((entry, part) =>
          planEntry(row.number, entry, matches[part]),
        );
        for (const [part, plan] of plans.entries()) {
          if (plan.planned) {
            toWrite.push(plan.planned);
            const holder = holderOf(entries[part]);
            if (holder && holder.record.id !== plan.planned.id) {
              displacedIds.push(holder.record.id);
            }
          }
          for (const difference of plan.differences) {
            if (options.dryRun || difference.outcome !== 'changed') {
              differences.push({ ...difference, row: row.number });
            }
          }
        }
        validCount += entries.length;
        kind.onValid?.(row, entries[0], matches[0]);
      });
    }
  });

  await assignCodes(store, collection, toWrite, kind.codeStem);
  const additions = toWrite.flatMap(({ id, changes }) =>
    id ? [] : changes.code!,
  );
  const edited = toWrite.filter(hasChanges).length;
  const [source = issuedAt] = sources;
  const seen = identities && { sources, recordIds: rowsByRecord, identities };
  return {
    added: additions.length,
    changed: edited - additions.length,
    unchanged: validCount - edited,
    invalid: invalid.sort((a, b) => a.row - b.row),
    additions,
    differences,
    absent: seen ? await absentCodes(store, collection, seen) : [],
    notes: [],
    write:
      toWrite.length === 0
        ? undefined
        : async writer => {
            await giveUpKeys(writer, displacedIds);
            await writeRecords(writer, toWrite, { issuedAt, source, progress });
          },
  };
}
