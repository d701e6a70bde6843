import { fieldsOf, isSyncedCommand, limits, toStored } from '@waterops/domain';
import type {
  Command,
  Ledger,
  RecordOf,
  ReportUpdate,
  VersionedCollection,
} from '@waterops/domain';
import { sql } from 'kysely';
import { extentColumns, lineExtent } from '../store/lineExtent';
import type { Tables } from '../store/tables';
import type { Writer } from '../store/types';

type Originals = { [C in VersionedCollection]: Map<string, RecordOf<C>> };

/** Rules replace rows and never alter one, so a shallow copy shows later what changed. */
export function originalsOf(ledger: Ledger): Originals {
  return {
    assets: new Map(ledger.assets),
    waterLines: new Map(ledger.waterLines),
    reports: new Map(ledger.reports),
  };
}

async function saveVersioned<C extends VersionedCollection>(
  writer: Writer,
  ledger: Ledger,
  collection: C,
  originals: Originals[C],
): Promise<void> {
  const records = ledger[collection] as Map<string, RecordOf<C>>;
  const changed = [...records.values()].filter(
    record => record !== originals.get(record.id),
  );
  const revisions = changed.flatMap(after => {
    const before = originals.get(after.id);
    return before ? { before, after } : [];
  });
  // Leaving the other columns alone spares their indexes.
  const changedFields = fieldsOf(collection).filter(field =>
    revisions.some(({ before, after }) => before[field] !== after[field]),
  );
  const rows = changed.map(record =>
    Object.assign(
      toStored(collection, record),
      {
        seq: writer.nextSeq(collection),
        stamps: JSON.stringify(ledger.stamps[collection].get(record.id) ?? {}),
      },
      'points' in record && lineExtent(record.points),
    ),
  );
  await writer.insertRows(collection, rows as unknown as Tables[C][], [
    ...changedFields,
    ...(collection === 'waterLines' ? extentColumns : []),
    'stamps',
    'seq',
  ]);
}

/** History only grows, so a command that leaves its asset's last few never returns to them. */
async function keepRecentCommands(
  writer: Writer,
  assetIds: Set<string>,
): Promise<void> {
  await sql`
    update commands set recent = 0 where seq in (
      select seq from (
        select seq, row_number() over (
          partition by "assetId" order by "issuedAt" desc, id desc
        ) as place
        from commands
        where recent = 1 and "assetId" in (
          select "assetId" from commands
          where recent = 1 and ${writer.isAnyOf('assetId', assetIds)}
          group by "assetId" having count(*) > ${limits.recentCommands}
        )
      ) as ranked where place > ${limits.recentCommands}
    )
  `.execute(writer.db);
}

export async function saveChanges(
  writer: Writer,
  ledger: Ledger,
  originals: Originals,
  added: { commands: Command[]; reportUpdates: ReportUpdate[] },
): Promise<void> {
  for (const collection of ['assets', 'waterLines', 'reports'] as const) {
    await saveVersioned(writer, ledger, collection, originals[collection]);
  }
  await writer.insertRows(
    'reportUpdates',
    added.reportUpdates.map(update => ({
      seq: writer.nextSeq('reportUpdates'),
      ...update,
    })),
  );
  if (added.commands.length > 0) {
    await writer.insertRows(
      'commands',
      added.commands.map(command => ({
        ...command,
        seq: writer.nextSeq('commands'),
        recent: Number(isSyncedCommand(command)),
      })),
    );
    const assetIds = new Set(added.commands.map(({ assetId }) => assetId));
    await keepRecentCommands(writer, assetIds);
  }
}
