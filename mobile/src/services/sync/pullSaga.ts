import { firstVocabulary } from '@waterops/domain';
import type { DensePage, User } from '@waterops/domain';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  put,
  race,
  select,
  take,
  takeLeading,
} from 'typed-redux-saga';
import { failureKind } from '../api/failure';
import type { PageQuery } from '../api/serverApi';
import { retryDelay, sleep } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';
import { storePage, storeRefillPage } from './pages';
import { latestSeen } from './position';
import { catchUpDelay } from './schedule';
import {
  cursorFellBehind,
  foregrounded,
  pullEnded,
  pullingChanged,
  pullWanted,
  selectPosition,
  selectSending,
  sendingChanged,
  syncNow,
  timerFired,
} from '../state/syncSlice';
import { adoptVocabulary, storedVocabulary } from './vocabulary';

const YIELD_TO_BATCH_MS = 500;
const FEWEST_ROWS = 250;
const USUAL_ROWS = 5_000;
const MOST_ROWS = 20_000;
/** The app is in use during a refill, and each of its reads and writes waits for the page being stored. */
const REFILL_ROWS = 2_000;
/** Each page costs a round trip, so pages grow while a lost one would waste only seconds. */
const QUICK_PAGE_MS = 4_000;

interface Pull {
  services: Services;
  user: User;
  signal: AbortSignal;
  /** Larger pages share a commit. Smaller ones fit through a slow link in time. */
  pageRows: number;
  /** Whether the last page came quickly. */
  isQuick: boolean;
  /** The id of the server's vocabulary, once it has been compared with the device's rows. */
  speaks?: string;
}

function nextPageRows({ pageRows, isQuick }: Pull): number {
  return isQuick ? Math.min(pageRows * 2, MOST_ROWS) : pageRows;
}

function requestPage(
  pull: Pull,
  query: Omit<PageQuery, 'limit'>,
  mostRows = MOST_ROWS,
): Promise<DensePage> {
  const { services, signal, pageRows } = pull;
  const limit = Math.min(pageRows, mostRows);
  const nextLimit = query.packed
    ? Math.min(nextPageRows(pull), mostRows)
    : undefined;
  const request = services.api.syncPage({ ...query, limit, nextLimit }, signal);
  request.catch(error => {
    if (failureKind(error) === 'timeout') {
      pull.pageRows = Math.max(Math.ceil(pull.pageRows / 4), FEWEST_ROWS);
    }
  });
  return request;
}

async function learnVocabulary(pull: Pull, page: DensePage): Promise<void> {
  const { services, user, signal } = pull;
  const { speaks = firstVocabulary.id } = page;
  if (speaks !== pull.speaks) {
    const known = [
      await storedVocabulary.read(services.database),
      firstVocabulary,
    ];
    const vocabulary =
      known.find(one => one?.id === speaks) ??
      (await services.api.vocabulary(signal));
    await services.commitAs(user.id, tx =>
      adoptVocabulary(tx, user.id, vocabulary),
    );
    pull.speaks = vocabulary.id;
  }
}

function* pullPages(pull: Pull): Saga {
  const { services, user } = pull;
  const position = yield* select(selectPosition);
  if (!position.complete) {
    yield* put(pullingChanged(true));
  }
  let requestedAt = services.clock.uptime();
  let request = requestPage(pull, {
    since: position.cursor,
    seen: position.seen,
    packed: !position.complete,
    deferHistory: true,
  });
  /** The next page travels while this one is stored. */
  function* requestAfter(page: DensePage): Saga {
    if (!page.hasMore) {
      return;
    }
    pull.isQuick = services.clock.uptime() - requestedAt < QUICK_PAGE_MS;
    pull.pageRows = nextPageRows(pull);
    yield* put(pullingChanged(true));
    // Each pause lets a request leave. This page may need the vocabulary, so that goes first.
    yield* sleep(services, 0);
    requestedAt = services.clock.uptime();
    const { seen } = yield* select(selectPosition);
    request = requestPage(pull, {
      since: page.cursor,
      seen: page.reset ? null : seen,
      packed: true,
      deferHistory: true,
    });
    yield* sleep(services, 0);
  }

  while (true) {
    const page = yield* call(() => request);
    yield* all([call(learnVocabulary, pull, page), call(requestAfter, page)]);
    yield* call(() =>
      services.commitAs(user.id, tx => storePage(tx, services, page)),
    );
    if (!page.hasMore) {
      return;
    }
  }
}

/** One page at a time, so that new changes need not wait for all of it. */
function* refillOnce(pull: Pull): Saga {
  const { services, user } = pull;
  const position = yield* select(selectPosition);
  if (position.refill) {
    const query = {
      since: position.refill.cursor,
      // What is newer is news, and comes with the main sync.
      until: position.cursor,
      seen: latestSeen(position),
      only: position.refill.collections.join(),
      packed: true,
    };
    const page = yield* call(requestPage, pull, query, REFILL_ROWS);
    yield* call(() =>
      services.commitAs(user.id, tx => storeRefillPage(tx, page)),
    );
    yield* put(pullWanted());
  }
}

/** True if it succeeded. */
function* syncOnce(pull: Pull): Saga<boolean> {
  try {
    yield* pullPages(pull);
    yield* put(pullEnded('succeeded'));
    yield* refillOnce(pull);
    return true;
  } catch (error) {
    // The committer has reported what the disk refused.
    yield* put(pullEnded(failureKind(error) ?? 'storage'));
    return false;
  }
}

/** One sync at a time: any number of reasons that arise during one lead to one more. */
export function* pullChanges(
  services: Services,
  user: User,
  signal: AbortSignal,
): Saga {
  const wakes = yield* actionChannel(
    [pullWanted, timerFired, foregrounded, syncNow],
    buffers.sliding(1),
  );
  yield* takeLeading(cursorFellBehind, function* () {
    yield* sleep(services, catchUpDelay(services.random()));
    yield* put(pullWanted());
  });
  const pull = { services, user, signal, pageRows: USUAL_ROWS, isQuick: true };
  let failures = 0;
  while (true) {
    if (yield* select(selectSending)) {
      // Its answer brings the same rows, and is cheaper to store first.
      yield* race([take(sendingChanged), sleep(services, YIELD_TO_BATCH_MS)]);
    }
    const pulled = yield* syncOnce(pull);
    failures = pulled ? 0 : failures + 1;
    yield* pulled
      ? take(wakes)
      : race([take(wakes), sleep(services, retryDelay(services, failures))]);
  }
}
