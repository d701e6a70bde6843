import type { EditTarget } from '@waterops/domain';
import { isoTime } from '../../clock';
import { applyBatch, systemActor } from '../../outbox/applyBatches';
import { orderedIds } from '../../store/orderedIds';
import type { Writer } from '../../store/types';
import { drainInChunks } from '../progress';
import type { ProgressStream } from '../progress';

export interface PlannedEdit {
  row: number;
  /** None for a new record. */
  targetId?: string;
  baseVersion: number;
  changes: object;
}

/** The device that the server's record shows for an import. */
const IMPORT_DEVICE = 'import';

/**
 * Sends the edits down the path that the app's take. They were valid when
 * planned, so a refusal means that someone has edited the same record since.
 */
export function writeEdits(
  writer: Writer,
  target: EditTarget,
  edits: PlannedEdit[],
  issuedAt: string,
  progress?: ProgressStream,
): Promise<void> {
  const [nextItemId, nextRecordId] = [orderedIds(), orderedIds()];
  return drainInChunks('Writing ', edits, progress, async chunk => {
    const { results } = await applyBatch(writer, {
      actor: systemActor,
      deviceId: IMPORT_DEVICE,
      receivedAt: isoTime(Date.now()),
      items: chunk.map(
        ({ targetId = nextRecordId(), baseVersion, changes }) => ({
          id: nextItemId(),
          kind: 'assetEdit',
          payload: { target, targetId, baseVersion, changes, issuedAt },
        }),
      ),
    });
    const refused = results.findIndex(({ status }) => status !== 'accepted');
    if (refused >= 0) {
      const { reason, detail } = results[refused];
      throw new Error(
        `Row ${chunk[refused].row} clashes with an edit made while the import ran (${detail ?? reason}). Nothing was written. Run the import again.`,
      );
    }
  });
}
