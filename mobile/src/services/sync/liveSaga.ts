import { byCollection, collectionEntry, denseTablesOf } from '@waterops/domain';
import type { RecordSet, User } from '@waterops/domain';
import { flush, put, race, select, take } from 'typed-redux-saga';
import { retryDelay, sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';
import { storeTables } from './incoming';
import { refreshUnsentAmong } from './overlay';
import { latestSeen, noteSeen } from './position';
import {
  cursorFellBehind,
  foregrounded,
  pullWanted,
  selectPosition,
  serverLost,
  syncNow,
} from '../state/syncSlice';
import { connect } from './socket';
import type { Connection, SocketEvent } from './socket';

const PING_AFTER_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;

/** These leave the device short of something that only a sync brings. */
const NEED_A_SYNC = ['ready', 'sync.needed'];

/** The last of each record that the events carry. */
function recordsIn(events: readonly SocketEvent[]): RecordSet | null {
  const records = byCollection(name => {
    const { event } = collectionEntry(name);
    const carried = events.flatMap(one =>
      one.type === event?.type ? Object(one)[event.key] : [],
    );
    return [...new Map(carried.map(record => [record.id, record])).values()];
  });
  return Object.values(records).some(list => list.length > 0) ? records : null;
}

/** All that has arrived, waiting for it if need be. Empty if the time runs out. */
function* nextEvents(
  services: Services,
  { events }: Connection,
  withinMs: number,
): Saga<SocketEvent[]> {
  const { first } = yield* race({
    first: take(events),
    silence: sleep(services, withinMs),
  });
  return first ? [first, ...(yield* flush(events))] : [];
}

function* applyEvents(
  services: Services,
  user: User,
  events: readonly SocketEvent[],
): Saga {
  const records = recordsIn(events);
  if (records) {
    const checkpoints = events.flatMap(event =>
      'checkpoint' in event ? (event.checkpoint ?? []) : [],
    );
    yield* succeeds(() =>
      services.commitAs(user.id, async tx => {
        const changed = await storeTables(tx, denseTablesOf(records));
        await refreshUnsentAmong(tx, user, changed);
        await noteSeen(tx, checkpoints.at(-1));
      }),
    );
    yield* put(cursorFellBehind());
  }
  if (events.some(({ type }) => NEED_A_SYNC.includes(type))) {
    yield* put(pullWanted());
  }
}

/** Listens until the socket closes or falls silent. True if the server had let it in. */
function* listen(services: Services, user: User): Saga<boolean> {
  const connection = connect(
    services,
    latestSeen(yield* select(selectPosition)),
  );
  let ready = false;
  try {
    while (true) {
      let events = yield* nextEvents(services, connection, PING_AFTER_MS);
      if (events.length === 0 && ready) {
        connection.send({ type: 'ping' });
        events = yield* nextEvents(services, connection, ANSWER_WITHIN_MS);
        if (events.length === 0) {
          yield* put(serverLost());
        }
      }
      ready ||= events.some(({ type }) => type === 'ready');
      yield* applyEvents(services, user, events);
      if (events.length === 0 || events.some(({ type }) => type === 'closed')) {
        return ready;
      }
    }
  } finally {
    connection.events.close();
  }
}

export function* stayLive(services: Services, user: User): Saga {
  let failures = 0;
  while (true) {
    try {
      failures = (yield* listen(services, user)) ? 0 : failures + 1;
    } catch (error) {
      services.crashReporter.record(error);
      failures += 1;
    }
    // A sync finds out why: no route, a token to refresh, or an account that is closed.
    yield* put(pullWanted());
    yield* race([
      take([foregrounded, syncNow]),
      sleep(services, retryDelay(services, failures)),
    ]);
  }
}
