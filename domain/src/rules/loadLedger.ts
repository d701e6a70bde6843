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
) => Promise<RecordOf<Collection>[]>;

const byId = byCollection<Lookup>(collection => ({ collection, field: 'id' }));

/** The keys that have not been asked for yet, which it adds to those that have. */
function newKeys(
  needs: readonly Need[][],
  asked: Map<Lookup, Set<string>>,
): Map<Lookup, string[]> {
  const wanted = new Map<Lookup, string[]>();
  for (const itemNeeds of needs) {
    for (const [way, key] of itemNeeds) {
      const lookup = typeof way === 'string' ? byId[way] : way;
      if (key && !asked.get(lookup)?.has(key)) {
        const keys = wanted.get(lookup) ?? [];
        keys.push(key);
        wanted.set(lookup, keys);
        asked.set(lookup, (asked.get(lookup) ?? new Set()).add(key));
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
  const asked = new Map<Lookup, Set<string>>();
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
    for (const [lookup, keys] of wanted) {
      for (const row of await source(lookup, keys, ledger)) {
        enterRow(ledger, lookup.collection, row);
      }
    }
  }
}
