import { emptyRecordSet, subjectOf } from '@waterops/domain';
import type {
  Command,
  ItemResult,
  Ledger,
  RecordSet,
  ReportUpdate,
} from '@waterops/domain';
import { findRecords } from '../store/records';
import type { Reader } from '../store/types';
import { itemsOf } from './intake';
import type { Intake } from './intake';

/** The rows that items write under their own ids, and that a ledger does not hold. */
interface OwnRows {
  commands: Map<string, Command>;
  reportUpdates: Map<string, ReportUpdate>;
}

export function byId<T extends { id: string }>(rows: T[]): Map<string, T> {
  return new Map(rows.map(row => [row.id, row]));
}

export async function loadOwnRows(
  reader: Reader,
  ids: readonly string[],
): Promise<OwnRows> {
  return {
    commands: byId(await findRecords(reader, 'commands', 'id', ids)),
    reportUpdates: byId(await findRecords(reader, 'reportUpdates', 'id', ids)),
  };
}

function pick<T>(rows: Map<string, T>, ids: Set<string>): T[] {
  return [...ids].map(id => rows.get(id)).filter(row => row !== undefined);
}

/** The present state of all that the items were about, whatever their verdicts. */
export function touchedRows(
  { entries }: Intake,
  results: readonly ItemResult[],
  ledger: Ledger,
  own: OwnRows,
): RecordSet {
  // The rows under a reused id are some other item's doing.
  const items = itemsOf(
    entries.filter(({ position }) => results[position].detail !== 'id_reused'),
  );
  const ids = new Set(items.map(item => item.id));
  const subjects = new Set(items.map(item => subjectOf(item, ledger)));
  const reportIds = new Set(
    items.map(item =>
      item.kind === 'reportUpdate' ? item.payload.reportId : item.id,
    ),
  );
  return {
    ...emptyRecordSet(),
    assets: pick(ledger.assets, subjects),
    waterLines: pick(ledger.waterLines, subjects),
    reports: pick(ledger.reports, reportIds),
    reportUpdates: pick(own.reportUpdates, ids),
    commands: pick(own.commands, ids),
  };
}
