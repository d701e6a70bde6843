import { randomUUID } from 'node:crypto';
import {
  commandsInTimeOrder,
  idInput,
  itemKinds,
  itemSchema,
  receivedAct,
} from '@waterops/domain';
import type { Act, Actor, Item, ItemResult } from '@waterops/domain';
import stableStringify from 'fast-json-stable-stringify';
import { compile, z } from 'zod';
import { digest } from '../digest';
import { recordClock } from '../store/clockRecord';
import type { Writer } from '../store/types';

const compiledItemSchema = compile(itemSchema, { strict: true });

const itemOfUnknownKind = z.object({
  kind: z
    .string()
    .regex(/^[\w .-]{1,64}$/)
    .refine(kind => !itemKinds.some(known => known === kind)),
});
const LONGEST_FIELD_PATH = 200;

/** Items from one user, in the order they acted. The items are checked here. */
export interface Batch {
  actor: Actor;
  deviceId?: string | null;
  items: readonly unknown[];
  receivedAt: string;
}

export interface Entry {
  /** Where the item stood in its batch. */
  position: number;
  /** The id as it was spelt, to answer with. */
  sentId: string;
  /** None if the item has no UUID. */
  id?: string;
  /** The same for two items exactly when they say the same. */
  content: string;
  /** None if the item is malformed. */
  act?: Act & { item: Item };
  /** Where a malformed item first goes wrong. */
  field?: string;
  /** A later release may know it, so it is not called malformed. */
  isOfUnknownKind?: boolean;
}

/** A batch that has been read, with its entries in the order to judge them. */
export interface Intake {
  actor: Actor;
  deviceId: string;
  receivedAt: string;
  entries: Entry[];
}

export function itemsOf(entries: readonly Entry[]): Item[] {
  return entries.flatMap(({ act }) => act?.item ?? []);
}

/** The items whose rows go into the answer. Those under a reused id are some other item's doing. */
export function answeredItems(
  { entries }: Intake,
  results: readonly ItemResult[],
): Item[] {
  return itemsOf(
    entries.filter(({ position }) => results[position].detail !== 'id_reused'),
  );
}

export function idsOf(entries: readonly Entry[]): string[] {
  return entries.flatMap(({ id }) => id ?? []);
}

function fingerprintOf(malformed: object): string {
  try {
    return digest(stableStringify({ ...malformed, id: undefined }));
  } catch {
    return 'nested too deeply to read';
  }
}

function inTimeOrder(entries: readonly Entry[]): Entry[] {
  const sorted = commandsInTimeOrder(
    entries.flatMap(entry => (entry.act ? [{ ...entry.act, entry }] : [])),
  );
  let next = 0;
  return entries.map(entry => (entry.act ? sorted[next++].entry : entry));
}

export function readBatch({ counter }: Writer, batch: Batch): Intake {
  const { actor, receivedAt } = batch;
  recordClock(counter, receivedAt);
  const { restoredAt, clockBehindSince } = counter;
  const arrival = { receivedAt, restoredAt, clockBehindSince };
  const deviceId = batch.deviceId ?? randomUUID();
  const entries = batch.items.map((sent, position): Entry => {
    const fields: { id?: unknown } = Object(sent);
    const sentId = typeof fields.id === 'string' ? fields.id : '';
    const { data: item, error } = compiledItemSchema.safeParse(sent);
    if (error) {
      const id = idInput.safeParse(sentId).data;
      const content = id ? fingerprintOf(fields) : '';
      const path = error.issues[0].path.join('.');
      const field = path.slice(0, LONGEST_FIELD_PATH) || undefined;
      const isOfUnknownKind = itemOfUnknownKind.safeParse(sent).success;
      return { position, sentId, id, content, field, isOfUnknownKind };
    }
    return {
      position,
      sentId,
      id: item.id,
      // Parsing has put the keys in the schema's order.
      content: JSON.stringify(item.payload),
      act: receivedAct(item, actor, deviceId, arrival),
    };
  });
  return {
    actor,
    deviceId,
    receivedAt,
    entries: batch.deviceId ? entries : inTimeOrder(entries),
  };
}
