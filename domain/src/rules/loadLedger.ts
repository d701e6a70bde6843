import { byCollection } from '../collections';
import type { Collection, RecordOf } from '../collections';
import { kindEntry } from '../kinds';
import type { Item } from '../kinds';
import { emptyLedger, enterRow } from './ledger';
import type { Ledger, Lookup, Need } from './ledger';

/** One database's way to read rows. It adds their stamps to the ledger, if it has any. */
export type RowSource = (
  lookup: Lookup,
  keys: readonly string[],
  ledger: Ledger,
  since: string,
) => Promise<RecordOf<Collection>[]>;

const byId = byCollection<Lookup>(collection => ({ collection, field: 'id' }));

/** For each key, the earliest time from which its rows are wanted. */
type Requests = Map<Lookup, Map<string, string>>;

/** The keys that have not been asked for yet, which it adds to those that have. */
function newKeys(needs: readonly Need[][], asked: Requests): Requests {
  const wanted: Requests = new Map();
  for (const itemNeeds of needs) {
    for (const [way, key, since = ''] of itemNeeds) {
      const lookup = typeof way === 'string' ? byId[way] : way;
      const before = key ? asked.get(lookup)?.get(key) : undefined;
      if (key && (before === undefined || since < before)) {
        wanted.set(lookup, (wanted.get(lookup) ?? new Map()).set(key, since));
        asked.set(lookup, (asked.get(lookup) ?? new Map()).set(key, since));
      }
    }
  }
  return wanted;
}

/**
 * All that the rules read for `items`, and all that `judgedBefore` touched. The
 * number of reads depends on the kinds of item, not on how many there are.
 */
export async function loadLedger(
  source: RowSource,
  items: readonly Item[],
  judgedBefore: readonly Item[] = [],
): Promise<Ledger> {
  const ledger = emptyLedger();
  const asked: Requests = new Map();
  while (true) {
    const wanted = newKeys(
      [
        ...items.map(item => kindEntry(item.kind).needs(item, ledger)),
        ...judgedBefore.map(item => kindEntry(item.kind).touches(item, ledger)),
      ],
      asked,
    );
    if (wanted.size === 0) {
      return ledger;
    }
    for (const [lookup, times] of wanted) {
      const since = [...times.values()].reduce((a, b) => (a < b ? a : b));
      for (const row of await source(
        lookup,
        [...times.keys()],
        ledger,
        since,
      )) {
        enterRow(ledger, lookup.collection, row);
      }
    }
  }
}
