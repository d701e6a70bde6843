import type { Item, ItemKind } from '../kinds';
import type { Actor } from '../permissions';

export interface Sent<Payload> {
  id: string;
  kind: ItemKind;
  payload: Payload;
}

/** How things stood on the server when an item reached it. */
export interface Arrival {
  receivedAt: string;
  /** When the database was last put back from a backup. */
  restoredAt?: string | null;
  /** Since when the server's clock has read earlier than times that the database already holds. */
  clockBehindSince?: string | null;
}

/** An item together with who did it, when, and from where. */
export interface Act<Payload = Item['payload']> {
  item: Sent<Payload>;
  actor: Actor;
  /** The time to record. */
  at: string;
  /** One user on one device: their items never supersede each other. */
  origin: string;
  /** Only the server knows it. */
  arrival?: Arrival;
  /** When the history that the item was made in was lost. Its `baseVersion` then means nothing. */
  lostAt?: string | null;
}

type Timed = { issuedAt: string } | { createdAt: string };

/** When the user acted, by the device's clock. */
export function statedTime({ payload }: { payload: Timed }): string {
  return 'issuedAt' in payload ? payload.issuedAt : payload.createdAt;
}
