import { emptyRecordSet, findRow, kindEntry } from '@waterops/domain';
import type { Item, Ledger, RecordSet } from '@waterops/domain';

/** The present state of all that the items were about, whatever their verdicts. */
export function touchedRows(items: readonly Item[], ledger: Ledger): RecordSet {
  const touched = emptyRecordSet();
  const listed = new Set<object>();
  for (const item of items) {
    for (const key of kindEntry(item.kind).touches(item, ledger)) {
      const row = findRow(ledger, key);
      if (row && !listed.has(row)) {
        const rows: object[] = touched[key[0]];
        rows.push(row);
        listed.add(row);
      }
    }
  }
  return touched;
}
