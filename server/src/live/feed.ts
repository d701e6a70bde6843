import { setTimeout as sleep } from 'node:timers/promises';
import type { Collection, RecordOf, ServerMessage } from '@waterops/domain';
import { changedSince, readCounter } from '../store/counter';
import type { Counter } from '../store/counter';
import { readRecords } from '../store/records';
import type { Reader, Store } from '../store/types';
import { collectionsChanged, within } from '../sync/changes';

const SOCKETS_PER_MS_OF_REST = 6;
const LONGEST_REST_MS = 70;

export const SYNC_NEEDED: ServerMessage = { type: 'sync.needed' };

const eventFor: {
  [C in Collection]?: (record: RecordOf<C>) => ServerMessage;
} = {
  assets: asset => ({ type: 'asset.changed', asset }),
  reports: report => ({ type: 'report.changed', report }),
  commands: command => ({ type: 'command.result', command }),
};

export interface Audience {
  size(): number;
  /** Drops those whose account or sign-in no longer lets them listen. */
  recheck(): Promise<void>;
  broadcast(messages: readonly ServerMessage[]): void;
}

async function eventsOf<C extends Collection>(
  reader: Reader,
  collection: C,
  after: number,
  through: number,
): Promise<ServerMessage[]> {
  const toEvent = eventFor[collection];
  if (!toEvent) {
    return [SYNC_NEEDED];
  }
  const records = await readRecords(reader, collection, query =>
    within(query, { after, through }).orderBy('seq'),
  );
  return records.map(record => toEvent(record));
}

/**
 * Beyond this many changes, a page is cheaper than an event for each. A large fleet
 * gets more, or one short stall would make it sync all at once and cause the next.
 */
function mostEventsFor(sockets: number): number {
  return 200 + Math.min(sockets / 2, 500);
}

async function eventsSince(
  reader: Reader,
  counter: Counter,
  after: number,
  sockets: number,
): Promise<ServerMessage[]> {
  const names = collectionsChanged(counter, after);
  if (names.length > 0 && counter.head - after > mostEventsFor(sockets)) {
    return [SYNC_NEEDED];
  }
  const events = new Set<ServerMessage>();
  for (const name of names) {
    for (const event of await eventsOf(reader, name, after, counter.head)) {
      events.add(event);
    }
  }
  return [...events];
}

/**
 * A round costs one write for each socket, however many events it carries. Resting
 * lets events gather, and leaves a large fleet's server time for its requests.
 */
async function restAfterWritingTo(
  sockets: number,
  signal: AbortSignal,
): Promise<void> {
  if (sockets >= SOCKETS_PER_MS_OF_REST) {
    const ms = Math.min(sockets / SOCKETS_PER_MS_OF_REST, LONGEST_REST_MS);
    // Stopping ends the rest, which is no failure.
    await sleep(ms, undefined, { signal }).catch(() => undefined);
  }
}

/**
 * Turns the change counter into events, alike for this process's writes and
 * any other's. Resolves with a way to stop.
 */
export async function followChanges(
  store: Store,
  audience: Audience,
  onFailure: (error: unknown) => void,
): Promise<() => Promise<void>> {
  let seen = (await readCounter(store)).head;
  const stopping = new AbortController();
  let behind = false;
  let running: Promise<void> | undefined;

  async function publish(): Promise<void> {
    const { counter, events } = await store.read(async reader => {
      const now = await readCounter(reader);
      const sockets = audience.size();
      const news = sockets === 0 ? [] : eventsSince(reader, now, seen, sockets);
      return { counter: now, events: await news };
    });
    if (
      changedSince(counter, 'users', seen) ||
      changedSince(counter, 'signIns', seen)
    ) {
      await audience.recheck();
    }
    seen = counter.head;
    if (events.length > 0) {
      audience.broadcast(events);
      await restAfterWritingTo(audience.size(), stopping.signal);
    }
  }

  async function catchUp(): Promise<void> {
    while (behind) {
      behind = false;
      await publish().catch(onFailure);
    }
    running = undefined;
  }

  const stopWatching = store.watch(() => {
    behind = true;
    running ??= catchUp();
  });
  return async () => {
    stopping.abort();
    await stopWatching();
    await running;
  };
}
