import { statedTime } from '../items';
import type { Item } from '../items';
import { limits } from '../limits';
import type { Actor } from '../permissions';
import type { Act } from './ledger';

/** An item as the server receives it. A time too far ahead becomes the time of arrival. */
export function receivedAct(
  item: Item,
  actor: Actor,
  deviceId: string,
  receivedAt: string,
): Act {
  const stated = statedTime(item);
  const believable =
    stated <= receivedAt ||
    Date.parse(stated) - Date.parse(receivedAt) <= limits.clockSkewMs;
  // Two people who share a phone have separate queues, which can arrive out of order.
  return {
    item,
    actor,
    at: believable ? stated : receivedAt,
    origin: `${actor.id}/${deviceId}`,
  };
}

/** Times that were too far ahead all become one, but still tell their own order. */
function timeOrderKey({ at, item }: Act): string {
  return at + statedTime(item) + item.id;
}

/**
 * For a batch from no known device: each asset's commands swap places among
 * themselves until they are in order of time. Other items stay where they are.
 */
export function commandsInTimeOrder<A extends Act>(acts: readonly A[]): A[] {
  const latestFirst = new Map<string, A[]>();
  const queueOf = ({ item }: A): A[] | undefined => {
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
