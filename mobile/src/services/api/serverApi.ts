import { denseAnswerSchema, densePageSchema } from '@waterops/domain';
import type { DenseAnswer, DensePage, ItemKind } from '@waterops/domain';
import type { ZodType } from 'zod';
import type { Send } from './transport';

const PAGE_TIMEOUT_MS = 60_000;

/** An item whose payload is the JSON text that the outbox holds. */
export interface EncodedItem {
  id: string;
  kind: ItemKind;
  payload: string;
}

/** The calls that need a sign-in. */
export interface ServerApi {
  get<Body>(
    path: string,
    schema: ZodType<Body>,
    params?: object,
  ): Promise<Body>;
  syncPage(
    since: string | null,
    limit: number,
    signal: AbortSignal,
  ): Promise<DensePage>;
  sendItems(
    deviceId: string | null,
    items: readonly EncodedItem[],
    signal: AbortSignal,
  ): Promise<DenseAnswer>;
}

function batchBody(
  deviceId: string | null,
  items: readonly EncodedItem[],
): string {
  const encoded = items.map(
    ({ id, kind, payload }) =>
      `{"id":"${id}","kind":"${kind}","payload":${payload}}`,
  );
  return `{"deviceId":${JSON.stringify(deviceId)},"items":[${encoded}]}`;
}

export function serverApi(send: Send): ServerApi {
  return {
    get: (url, schema, params) => send({ url, params }, schema),
    syncPage: (since, limit, signal) =>
      send(
        {
          url: '/sync',
          params: { since, limit, encoding: 'dense' },
          timeout: PAGE_TIMEOUT_MS,
          signal,
        },
        densePageSchema,
      ),
    sendItems: (deviceId, items, signal) =>
      send(
        {
          method: 'POST',
          url: '/outbox',
          params: { encoding: 'dense' },
          data: batchBody(deviceId, items),
          headers: { 'Content-Type': 'application/json' },
          transformRequest: [],
          signal,
        },
        denseAnswerSchema,
      ),
  };
}
