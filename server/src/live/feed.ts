import { setTimeout as sleep } from 'node:timers/promises';
import { collectionEntry } from '@waterops/domain';
import type { Collection, ServerMessage } from '@waterops/domain';
import { hasLost, latestCheckpoint } from '../store/checkpoints';
import { changedSince, readCounter } from '../store/counter';
import { readRecords } from '../store/records';
import type { Counter, Reader, Store } from '../store/types';
import { collectionsChanged, within } from '../sync/changes';

const SOCKETS_PER_MS_OF_REST = 6;
const LONGEST_REST_MS = 70;

export const SYNC_NEEDED: ServerMessage = { type: 'sync.needed' };

export interface Audience {
  size(): number;
  /** Drops those whose account or sign-in no longer lets them listen. */
  recheck(): Promise<void>;
  /** Each device then connects again, and learns whether it must reset. */
  dropAll(): void;
  broadcast(messages: readonly ServerMessage[]): void;
}

async function eventsOf(
  reader: Reader,
  collection: Collection,
  after: number,
  counter: Counter,
): Promise<ServerMessage[]> {
  const { event } = collectionEntry(collection);
  if (!event) {
    return [SYNC_NEEDED];
  }
  const records = await readRecords(reader, collection, query =>
    within(query, { after, through: counter.head }).orderBy('seq'),
  );
  const checkpoint = latestCheckpoint(counter);
  return records.map(
    record =>
      ({ type: event.type, [event.key]: record, checkpoint }) as ServerMessage,
  );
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
    for (const event of await eventsOf(reader, name, after, counter)) {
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
  let seen = await readCounter(store);
  const stopping = new AbortController();
  let behind = false;
  let running: Promise<void> | undefined;

  async function publish(): Promise<void> {
    const { counter, events } = await store.read(async reader => {
      const now = await readCounter(reader);
      const sockets = audience.size();
      if (sockets === 0 || now.mark === seen.mark) {
        return { counter: now, events: [] };
      }
      if (await hasLost(reader, latestCheckpoint(seen))) {
        audience.dropAll();
      }
      const news = eventsSince(reader, now, seen.head, sockets);
      return { counter: now, events: await news };
    });
    if (
      changedSince(counter, 'users', seen.head) ||
      changedSince(counter, 'signIns', seen.head)
    ) {
      await audience.recheck();
    }
    seen = counter;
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
