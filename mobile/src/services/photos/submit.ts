import { firstVocabulary } from '@waterops/domain';
import { forList, LIST, queryList } from '../database/statements';
import type { Statement } from '../database/types';
import { tablesChanged } from '../state/localApi';
import type { AppThunk, Transaction } from '../state/types';
import { enqueue } from '../sync/enqueue';
import type { Draft, Submission } from '../sync/enqueue';
import { asUser } from '../sync/thunks';
import { storedVocabulary } from '../sync/vocabulary';

type ReportDraft = Extract<Draft, { kind: 'report' | 'reportUpdate' }>;

/** A form can be left half-written for longer than its photos are kept. */
async function stillHeld(
  tx: Transaction,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await queryList<{ id: string }>(
    tx,
    `SELECT id FROM photos WHERE id IN ${LIST}`,
    ids,
  );
  return ids.filter(id => rows.some(row => row.id === id));
}

async function serverTakesPhotos(tx: Transaction): Promise<boolean> {
  const { collections } = (await storedVocabulary.read(tx)) ?? firstVocabulary;
  return collections.reports.includes('photoIds');
}

function hasWords({ kind, payload }: ReportDraft): boolean {
  return kind === 'report' || Boolean(payload.text || payload.statusChange);
}

/** Updates that were rejected with their report can then be corrected too. */
function repointUpdates(fromId: string, toId: string): Statement {
  return {
    sql: `UPDATE outbox SET payload = replace(payload, ?, ?)
      WHERE kind = 'reportUpdate' AND state = 'rejected'`,
    params: [fromId, toId],
  };
}

async function enqueueNaming(
  tx: Transaction,
  queue: (draft: Draft) => Promise<Submission>,
  draft: ReportDraft,
  ids: string[],
): Promise<Submission> {
  const photoIds = ids.length > 0 ? ids : undefined;
  const payload = { ...draft.payload, photoIds };
  const submission = await queue({ ...draft, payload } as Draft);
  if (submission.ok && photoIds) {
    await tx.execute(
      forList(
        `UPDATE photos SET state = 'unsent', itemId = ? WHERE id IN ${LIST}`,
        photoIds,
        [submission.id],
      ),
    );
    tx.publish(tablesChanged(['photos']));
  }
  return submission;
}

/** Queues a report or an update, and its photos to follow it. */
export function submitWithPhotos(
  draft: ReportDraft,
): AppThunk<Promise<Submission>> {
  const unstored: Submission = { ok: false, problem: 'storage' };
  return asUser<Submission>(unstored, async (tx, user, services) => {
    const queue = (one: Draft): Promise<Submission> =>
      enqueue(tx, services, user, one);
    const ids = await stillHeld(tx, draft.payload.photoIds ?? []);
    // An item that names photos would wait for an older server's upgrade. The words
    // go at once, and an update of its own waits with the photos.
    const splits =
      ids.length > 0 && hasWords(draft) && !(await serverTakesPhotos(tx));
    const main = await enqueueNaming(tx, queue, draft, splits ? [] : ids);
    if (!main.ok) {
      return main;
    }
    if (draft.kind === 'report' && draft.replaces) {
      await tx.execute([repointUpdates(draft.replaces, main.id)]);
    }
    if (splits) {
      const reportId =
        draft.kind === 'report' ? main.id : draft.payload.reportId;
      const payload = { reportId, text: '' };
      await enqueueNaming(tx, queue, { kind: 'reportUpdate', payload }, ids);
    }
    return main;
  });
}
