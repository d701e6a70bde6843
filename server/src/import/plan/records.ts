import type { EditTarget, RecordOf } from '@waterops/domain';
import { isoTime } from '../../clock';
import { findRecords } from '../../store/records';
import { RowProblem, tryRow } from '../problems';
import type { InvalidRow } from '../problems';
import { drainInChunks } from '../progress';
import type { SourceRow } from '../readers/source';
import type { Entry } from '../rows/interpret';
import { distanceCheck, readZones } from './city';
import { writeEdits } from './edits';
import type { PlannedEdit } from './edits';
import type { Job, Plan } from './plan';
import { zoneChooser } from './zoneChooser';
import { ZoneFinder } from './zoneFinder';

/** What differs between importing assets and importing lines. */
interface RecordKind<C extends 'assets' | 'waterLines', E extends Entry> {
  collection: C;
  target: EditTarget;
  entriesOf(row: SourceRow): E[];
  changesOf(entry: E, zoneId: string, standing?: RecordOf<C>): object;
}

function claimCodes(
  rowsByCode: Map<string, number>,
  row: number,
  entries: readonly Entry[],
): void {
  const taken = entries.find(({ code }) => rowsByCode.has(code));
  if (taken) {
    throw new RowProblem(
      `duplicate code ${taken.code}, which row ${rowsByCode.get(taken.code)} has too`,
    );
  }
  entries.forEach(({ code }) => rowsByCode.set(code, row));
}

/** Matches rows to records by code. The parts of one row stand or fall together. */
export async function planRecords<
  C extends 'assets' | 'waterLines',
  E extends Entry,
>(job: Job, kind: RecordKind<C, E>): Promise<Plan> {
  const { store, progress } = job;
  // Taken before anything is read, so that any edit which the plan misses is the later one.
  const issuedAt = isoTime(Date.now());
  const zones = new ZoneFinder(await readZones(store));
  const zoneOf = zoneChooser(zones, job.options);
  const checkDistance = await distanceCheck(
    job,
    zones,
    row => kind.entriesOf(row)[0].points,
  );
  const rowsByCode = new Map<string, number>();
  const invalid: InvalidRow[] = [];
  const edits: PlannedEdit[] = [];
  let unchanged = 0;

  await drainInChunks('Checking', job.rows, progress, async rows => {
    const entriesByRow = new Map<number, E[]>();
    for (const row of rows) {
      tryRow(row.number, invalid, () => {
        const entries = kind.entriesOf(row);
        claimCodes(rowsByCode, row.number, entries);
        entriesByRow.set(row.number, entries);
      });
    }
    const codes = [...entriesByRow.values()].flat().map(({ code }) => code);
    const found = await findRecords(store, kind.collection, 'code', codes);
    const standingByCode = new Map(found.map(record => [record.code, record]));

    for (const [row, entries] of entriesByRow) {
      tryRow(row, invalid, () => {
        const rowEdits = entries.flatMap(entry => {
          const standing = standingByCode.get(entry.code);
          if (!standing?.retired) {
            checkDistance(entry.points);
          }
          const zoneId = zoneOf(entry, standing?.zoneId);
          const changes = kind.changesOf(entry, zoneId, standing);
          if (Object.keys(changes).length === 0) {
            return [];
          }
          return {
            row,
            targetId: standing?.id,
            baseVersion: standing?.version ?? 0,
            changes,
          };
        });
        edits.push(...rowEdits);
        unchanged += entries.length - rowEdits.length;
      });
    }
  });

  const added = edits.filter(({ baseVersion }) => baseVersion === 0).length;
  return {
    added,
    changed: edits.length - added,
    unchanged,
    invalid: invalid.sort((a, b) => a.row - b.row),
    write: writer => writeEdits(writer, kind.target, edits, issuedAt, progress),
  };
}
