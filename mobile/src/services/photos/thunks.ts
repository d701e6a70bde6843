import { firstVocabulary, limits } from '@waterops/domain';
import { byteLength } from 'base64-js';
import { forList, LIST, queryList } from '../database/statements';
import { tablesChanged } from '../state/localApi';
import type { AppThunk, Transaction } from '../state/types';
import { enqueue } from '../sync/enqueue';
import type { Draft, Submission } from '../sync/enqueue';
import { asUser } from '../sync/thunks';
import { storedVocabulary } from '../sync/vocabulary';
import { deletePhotos, insertPhoto } from './records';
import type { PhotoProblem } from './types';

type Kept = { id: string } | { problem: PhotoProblem };
type ReportDraft = Extract<Draft, { kind: 'report' | 'reportUpdate' }>;

/** The first three bytes of every JPEG. */
const JPEG_BASE64 = '/9j/';

/** Puts a picked photo on disk, where it waits for the form to be saved. */
export function keepPhoto(base64: string): AppThunk<Promise<Kept>> {
  return asUser<Kept>({ problem: 'storage' }, async (tx, user, services) => {
    if (!base64.startsWith(JPEG_BASE64)) {
      return { problem: 'unreadable' };
    }
    if (byteLength(base64) > limits.photoBytes) {
      return { problem: 'tooLarge' };
    }
    const id = services.newId();
    const now = services.serverClock.now();
    await tx.execute(insertPhoto({ id, state: 'draft' }, user.id, base64, now));
    return { id };
  });
}

/** For a photo taken off a form. One that a rejected item still names stays. */
export function dropPhoto(id: string): AppThunk<Promise<void>> {
  return asUser(undefined, tx =>
    tx.execute(deletePhotos("id = ? AND state = 'draft'", [id])),
  );
}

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

function naming(draft: ReportDraft, photoIds?: string[]): ReportDraft {
  return { ...draft, payload: { ...draft.payload, photoIds } } as ReportDraft;
}

/** Queues a report or an update, and its photos to follow it. */
export function submitWithPhotos(
  draft: ReportDraft,
): AppThunk<Promise<Submission>> {
  const unstored: Submission = { ok: false, problem: 'storage' };
  return asUser<Submission>(unstored, async (tx, user, services) => {
    const queue = (one: Draft): Promise<Submission> =>
      enqueue(tx, services, user, one);
    const photoIds = await stillHeld(tx, draft.payload.photoIds ?? []);
    if (photoIds.length === 0) {
      return queue(naming(draft));
    }
    // An item that names photos would wait for an older server's upgrade. The words
    // go at once, and an update of its own waits with the photos.
    const goesWhole = !hasWords(draft) || (await serverTakesPhotos(tx));
    const main = await queue(naming(draft, goesWhole ? photoIds : undefined));
    if (!main.ok) {
      return main;
    }
    const reportId = draft.kind === 'report' ? main.id : draft.payload.reportId;
    const carrier = goesWhole
      ? main
      : await queue({
          kind: 'reportUpdate',
          payload: { reportId, text: '', photoIds },
        });
    if (carrier.ok) {
      await tx.execute(
        forList(
          `UPDATE photos SET state = 'unsent', itemId = ? WHERE id IN ${LIST}`,
          photoIds,
          [carrier.id],
        ),
      );
      tx.publish(tablesChanged(['photos']));
    }
    return main;
  });
}

function hasWords({ kind, payload }: ReportDraft): boolean {
  return kind === 'report' || Boolean(payload.text || payload.statusChange);
}
