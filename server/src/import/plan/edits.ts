import { isoTime } from '../../clock';
import { applyBatch, systemActor } from '../../outbox/applyBatches';
import type { ImportedRow } from '../../store/importedRow';
import { orderedIds } from '../../store/orderedIds';
import type { Writer } from '../../store/types';
import { drainInChunks } from '../progress';
import type { ProgressStream } from '../progress';
import type { Fields } from '../rows/interpret';
import { assignIds } from './ids';

export interface PlannedRecord extends Pick<
  ImportedRow,
  'type' | 'key' | 'code'
> {
  row: number;
  /** None for a new record. */
  id?: string;
  baseVersion: number;
  /** Empty where only what was last brought needs to be noted. */
  changes: Fields;
  /** None for a new record, whose changes are what was brought. */
  brought?: Fields;
  source?: string;
}

interface Run {
  issuedAt: string;
  /** For the records that have none yet. */
  source: string;
  progress?: ProgressStream;
}

/** The device that the server's record shows for an import. */
const IMPORT_DEVICE = 'import';

export function hasChanges({ id, changes }: PlannedRecord): boolean {
  return !id || Object.keys(changes).length > 0;
}

/**
 * Sends the edits down the path that the app's take. They were valid when
 * planned, so a refusal means that someone has edited the same record since.
 */
export function writeRecords(
  writer: Writer,
  planned: PlannedRecord[],
  run: Run,
): Promise<void> {
  const nextItemId = orderedIds();
  return drainInChunks('Writing ', planned, run.progress, async chunk => {
    const edits = chunk.filter(hasChanges);
    await assignIds(
      writer,
      chunk.filter(({ id }) => !id),
    );
    const importedRows = chunk.map(record => ({
      id: record.id!,
      type: record.type,
      key: record.key,
      code: record.code,
      source: record.source ?? run.source,
      fields: record.brought ? JSON.stringify(record.brought) : null,
    }));
    const { results } = await applyBatch(writer, {
      actor: systemActor,
      deviceId: IMPORT_DEVICE,
      receivedAt: isoTime(Date.now()),
      items: edits.map(({ type, id: targetId, baseVersion, changes }) => ({
        id: baseVersion === 0 ? targetId : nextItemId(),
        kind: 'assetEdit',
        payload: {
          target: type === 'line' ? 'waterLine' : 'asset',
          targetId,
          baseVersion,
          changes,
          issuedAt: run.issuedAt,
        },
      })),
    });
    const refused = results.findIndex(({ status }) => status !== 'accepted');
    if (refused >= 0) {
      const { reason, detail } = results[refused];
      throw new Error(
        `Row ${edits[refused].row} clashes with an edit made while the import ran (${detail ?? reason}). Nothing was written. Run the import again.`,
      );
    }
    await writer.insertRows('importedRows', importedRows, [
      'key',
      'code',
      'fields',
    ]);
  });
}
