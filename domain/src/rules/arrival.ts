import type { Item } from '../kinds';
import type { Actor } from '../permissions';
import { statedTime } from './act';
import type { Act, Arrival } from './act';
import { isTooFarAhead } from './timeOrder';

/** An item as the server receives it. A time too far ahead becomes the time of arrival. */
export function receivedAct(
  item: Item,
  actor: Actor,
  deviceId: string,
  arrival: Arrival,
): Act & { item: Item } {
  const { receivedAt, restoredAt } = arrival;
  const stated = statedTime(item);
  const predatesRestore = restoredAt && stated < restoredAt;
  return {
    item,
    actor,
    at: isTooFarAhead(stated, receivedAt) ? receivedAt : stated,
    // The user is part of the origin because each user of a shared phone has their
    // own queue. One user's older work can arrive after the other's newer work.
    origin: `${actor.id}/${deviceId}`,
    arrival,
    lostAt: item.lostAt ?? (predatesRestore ? restoredAt : null),
  };
}

/** Items that were clamped share one `at`, so the times that they stated break the tie. */
function timeOrderKey({ at, item }: Act): string {
  return at + statedTime(item) + item.id;
}

/**
 * For a batch from no known device: each asset's commands swap places among
 * themselves until they are in order of time. Other items stay where they are.
 */
export function commandsInTimeOrder<A extends Act & { item: Item }>(
  acts: readonly A[],
): A[] {
  const latestFirst = new Map<string, A[]>();
  const queueOf = ({ item }: { item: Item }): A[] | undefined => {
    if (item.kind !== 'command') {
      return undefined;
    }
    const queue = latestFirst.get(item.payload.assetId) ?? [];
    latestFirst.set(item.payload.assetId, queue);
    return queue;
  };
  for (const act of acts) {
    queueOf(act)?.push(act);
  }
  for (const queue of latestFirst.values()) {
    queue.sort((a, b) => (timeOrderKey(a) < timeOrderKey(b) ? 1 : -1));
  }
  return acts.map(act => queueOf(act)?.pop() ?? act);
}
