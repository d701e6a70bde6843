import { limits } from '@waterops/domain';
import { byteLength } from 'base64-js';
import type { AppThunk } from '../state/types';
import { asUser } from '../sync/thunks';
import { deletePhotos, insertPhoto } from './records';
import type { PhotoProblem } from './types';

type Kept = { id: string } | { problem: PhotoProblem };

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
