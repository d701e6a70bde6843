import { emptyLedger, ledgerNeeds, openReportStatuses } from '@waterops/domain';
import type { Collection, Item, Ledger, RecordOf } from '@waterops/domain';
import type { readStored } from '../database/records';
import { forList, LIST } from '../database/statements';
import type { SqlRunner } from '../database/types';

// The plus keeps SQLite from walking every open report by the status index.
const OPEN_ON_ASSET = `+status IN ('${openReportStatuses.join("','")}') AND assetId`;

/** The rows that the rules need for these items: the server's, or those on screen. */
export async function loadLedger(
  sql: SqlRunner,
  read: typeof readStored,
  items: readonly Item[],
): Promise<Ledger> {
  async function load<C extends Collection>(
    collection: C,
    column: string,
    values: Iterable<string>,
  ): Promise<Map<string, RecordOf<C>>> {
    const found = new Map<string, RecordOf<C>>();
    for (const part of forList(`WHERE ${column} IN ${LIST}`, values)) {
      for (const record of await read(sql, collection, part.sql, part.params)) {
        found.set(record.id, record);
      }
    }
    return found;
  }

  async function owners(
    collection: 'assets' | 'waterLines',
    codes: Set<string>,
  ): Promise<Map<string, string>> {
    const records = await load(collection, 'code', codes);
    return new Map([...records.values()].map(({ code, id }) => [code, id]));
  }

  const needs = ledgerNeeds(items);
  const named = await load('reports', 'id', needs.reportIds);
  // An update may be to a report that is itself still among the items.
  const reported = new Set([
    ...[...named.values()].map(report => report.assetId),
    ...items.flatMap(item =>
      item.kind === 'report' && needs.reportIds.has(item.id)
        ? [item.payload.assetId]
        : [],
    ),
  ]);
  return {
    ...emptyLedger(),
    assets: await load('assets', 'id', [...needs.assetIds, ...reported]),
    waterLines: await load('waterLines', 'id', needs.lineIds),
    reports: new Map([
      ...named,
      ...(await load('reports', OPEN_ON_ASSET, reported)),
    ]),
    users: await load('users', 'id', needs.userIds),
    zoneIds: new Set((await load('zones', 'id', needs.zoneIds)).keys()),
    codeOwners: {
      asset: await owners('assets', needs.codes.asset),
      waterLine: await owners('waterLines', needs.codes.waterLine),
    },
  };
}
