import {
  emptyLedger,
  fromDense,
  ledgerNeeds,
  openReportStatuses,
} from '@waterops/domain';
import type {
  Item,
  Ledger,
  RecordOf,
  VersionedCollection,
} from '@waterops/domain';
import { findRecords, fromCollection, selectFields } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Reader } from '../store/types';

async function loadVersioned<C extends VersionedCollection>(
  reader: Reader,
  ledger: Ledger,
  collection: C,
  column: 'id' | 'assetId',
  values: Set<string>,
  narrow: (query: CollectionQuery) => CollectionQuery = query => query,
): Promise<void> {
  if (values.size === 0) {
    return;
  }
  const query = selectFields(fromCollection(reader, collection), collection)
    .select('stamps')
    .where(reader.isAnyOf(column, values));
  const rows = await reader.selectCells(narrow(query));
  const records = ledger[collection] as Map<string, RecordOf<C>>;
  fromDense(collection, rows).forEach((record, index) => {
    const stamps = String(rows[index].at(-1));
    records.set(record.id, record);
    ledger.stamps[collection].set(record.id, JSON.parse(stamps));
  });
}

async function codeOwners(
  reader: Reader,
  collection: 'assets' | 'waterLines',
  codes: Set<string>,
): Promise<Map<string, string>> {
  if (codes.size === 0) {
    return new Map();
  }
  const pairs = await reader.selectCells(
    fromCollection(reader, collection)
      .select(['code', 'id'])
      .where(reader.isAnyOf('code', codes)),
  );
  return new Map(pairs as [string, string][]);
}

/** Everything that the rules can read for these items, in a fixed number of statements. */
export async function loadLedger(
  reader: Reader,
  items: readonly Item[],
): Promise<Ledger> {
  const needs = ledgerNeeds(items);
  const ledger = emptyLedger();
  const filed = items.filter(item => item.kind === 'report');

  // A report that is sent again is answered with its present row.
  const reportIds = new Set([...needs.reportIds, ...filed.map(({ id }) => id)]);
  await loadVersioned(reader, ledger, 'reports', 'id', reportIds);
  const reportedAssetIds = new Set(
    [...ledger.reports.values(), ...filed.map(({ payload }) => payload)].map(
      ({ assetId }) => assetId,
    ),
  );
  if (needs.reportIds.size > 0) {
    await loadVersioned(
      reader,
      ledger,
      'reports',
      'assetId',
      reportedAssetIds,
      query => query.where('status', 'in', openReportStatuses),
    );
  }
  const assetIds = new Set([...needs.assetIds, ...reportedAssetIds]);
  await loadVersioned(reader, ledger, 'assets', 'id', assetIds);
  await loadVersioned(reader, ledger, 'waterLines', 'id', needs.lineIds);

  for (const user of await findRecords(reader, 'users', 'id', needs.userIds)) {
    ledger.users.set(user.id, user);
  }
  for (const zone of await findRecords(reader, 'zones', 'id', needs.zoneIds)) {
    ledger.zoneIds.add(zone.id);
  }
  ledger.codeOwners = {
    asset: await codeOwners(reader, 'assets', needs.codes.asset),
    waterLine: await codeOwners(reader, 'waterLines', needs.codes.waterLine),
  };
  return ledger;
}
