import type { User } from '@waterops/domain';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  race,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';
import { sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import { tablesChanged } from '../state/localApi';
import {
  foregrounded,
  itemQueued,
  itemsRetried,
  selectSending,
  sendingChanged,
  serverRegained,
  syncNow,
} from '../state/syncSlice';
import type { Services } from '../state/types';
import { bothClocks } from '../sync/keptItems';
import { backOffMs } from '../sync/schedule';
import { awaitedPhotoIds, uploadPhoto } from './photoApi';
import { forgetOldPhotos, photosOfArrivedItems, readBase64 } from './records';
import type { PhotoRow } from './records';

interface Uploader {
  services: Services;
  user: User;
  /** The photos that the server is known to hold. */
  confirmed: Set<string>;
}

const outboxBegan = (action: unknown): boolean =>
  sendingChanged.match(action) && action.payload;

async function deliver(
  { services, user, confirmed }: Uploader,
  { id, state }: PhotoRow,
  isAwaited: boolean,
  signal: AbortSignal,
): Promise<void> {
  const base64 = isAwaited && (await readBase64(services.database, id));
  if (base64) {
    await uploadPhoto(services.api, id, base64, signal);
  }
  if (state === 'unsent') {
    await services.commitAs(user.id, async tx => {
      await tx.execute([
        {
          sql: "UPDATE photos SET state = 'sent', keptAt = ? WHERE id = ?",
          params: [Math.max(...bothClocks(services)), id],
        },
      ]);
      tx.publish(tablesChanged(['photos']));
    });
  }
  confirmed.add(id);
}

/**
 * The server says which photos it lacks. That serves a new photo, one whose answer
 * was lost, and one that a restore took away. Fails if any could not be sent.
 */
function* sendAwaited(uploader: Uploader): Saga {
  const { services, user, confirmed } = uploader;
  const held = yield* call(photosOfArrivedItems, services.database, user.id);
  const doubtful = held.filter(
    ({ id, state }) => state === 'unsent' || !confirmed.has(id),
  );
  if (doubtful.length === 0) {
    return;
  }
  const calls = new AbortController();
  const faults: unknown[] = [];
  try {
    const awaited = yield* call(awaitedPhotoIds, services.api, calls.signal);
    for (const photo of doubtful) {
      yield* call(() =>
        deliver(
          uploader,
          photo,
          awaited.includes(photo.id),
          calls.signal,
        ).catch(fault => faults.push(fault)),
      );
    }
  } finally {
    calls.abort();
  }
  if (faults.length > 0) {
    throw faults[0];
  }
}

/** Uses the link only while the outbox does not: a new item cuts an upload short. */
export function* uploadPhotos(services: Services, user: User): Saga {
  const uploader: Uploader = { services, user, confirmed: new Set() };
  // Each of these can follow a restore.
  const doubts = [serverRegained, itemsRetried, syncNow];
  yield* takeEvery(doubts, () => uploader.confirmed.clear());
  // The outbox ends each of its passes with this, also one that had nothing to send.
  const passes = yield* actionChannel(sendingChanged, buffers.sliding(1));
  yield* succeeds(() =>
    services.commitAs(user.id, tx =>
      tx.execute(forgetOldPhotos(Math.min(...bothClocks(services)))),
    ),
  );
  let failures = 0;
  let isRetry = false;
  while (true) {
    if (!isRetry) {
      yield* take(passes);
    }
    isRetry = false;
    if (yield* select(selectSending)) {
      continue;
    }
    const { allSent } = yield* race({
      allSent: call(succeeds, () => sendAwaited(uploader)),
      overtaken: take([itemQueued, outboxBegan]),
    });
    if (allSent) {
      failures = 0;
    } else if (allSent === false) {
      isRetry = true;
      yield* race([
        sleep(services, backOffMs(++failures)),
        take([...doubts, foregrounded, itemQueued]),
      ]);
    }
  }
}
