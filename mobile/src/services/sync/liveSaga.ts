import { denseTablesOf, emptyRecordSet } from '@waterops/domain';
import type { RecordSet, User } from '@waterops/domain';
import { flush, put, race, take } from 'typed-redux-saga';
import { retryDelay, sleep, succeeds } from '../state/effects';
import type { Saga } from '../state/effects';
import type { Services } from '../state/types';
import { storeTables } from './incoming';
import { refreshUnsentAmong } from './overlay';
import {
  cursorFellBehind,
  foregrounded,
  pullWanted,
  serverLost,
  syncNow,
} from '../state/syncSlice';
import { connect } from './socket';
import type { Connection, SocketEvent } from './socket';

const PING_AFTER_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;

/** These leave the device short of something that only a sync brings. */
const NEED_A_SYNC = ['ready', 'sync.needed', 'report.changed'];

function lastOfEach<Row extends { id: string }>(records: Row[]): Row[] {
  return [...new Map(records.map(record => [record.id, record])).values()];
}

function recordsIn(events: readonly SocketEvent[]): RecordSet | null {
  const records = {
    ...emptyRecordSet(),
    assets: lastOfEach(
      events.flatMap(one => ('asset' in one ? one.asset : [])),
    ),
    reports: lastOfEach(
      events.flatMap(one => ('report' in one ? one.report : [])),
    ),
    commands: lastOfEach(
      events.flatMap(one => ('command' in one ? one.command : [])),
    ),
  };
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
    yield* succeeds(() =>
      services.commitAs(user.id, async tx => {
        const changed = await storeTables(tx, denseTablesOf(records));
        await refreshUnsentAmong(tx, user, changed);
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
  const connection = connect(services);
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
