import { emptyRecordSet, subjectOf } from '@waterops/domain';
import type {
  Command,
  Item,
  Ledger,
  RecordSet,
  ReportUpdate,
} from '@waterops/domain';

/** The rows that items wrote under their own ids, now or when first sent. */
export interface OwnRows {
  commands: Map<string, Command>;
  reportUpdates: Map<string, ReportUpdate>;
}

function pick<T>(rows: Map<string, T>, ids: Iterable<string>): T[] {
  const picked: T[] = [];
  for (const id of ids) {
    const row = rows.get(id);
    if (row) {
      picked.push(row);
    }
  }
  return picked;
}

/** The present state of all that the items were about, whatever their verdicts. */
export function touchedRows(
  items: readonly Item[],
  ledger: Ledger,
  own: OwnRows,
): RecordSet {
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
