import {
  denseAnswerSchema,
  densePageSchema,
  spokenVocabularySchema,
} from '@waterops/domain';
import type {
  DenseAnswer,
  DensePage,
  ItemKind,
  SpokenVocabulary,
} from '@waterops/domain';
import type { ZodType } from 'zod';
import type { Send } from './transport';

const PAGE_TIMEOUT_MS = 60_000;

/** An item whose payload is the JSON text that the outbox holds. */
export interface EncodedItem {
  id: string;
  kind: ItemKind;
  payload: string;
  lostAt: string | null;
}

interface Envelope {
  deviceId: string | null;
  seen: string | null;
}

export interface PageQuery {
  since: string | null;
  until?: string | null;
  seen?: string | null;
  only?: string;
  limit: number;
  nextLimit?: number;
  packed?: boolean;
  deferHistory?: boolean;
}

/** The calls that need a sign-in. */
export interface ServerApi {
  /** For the module of any other resource. */
  send: Send;
  get<Body>(
    path: string,
    schema: ZodType<Body>,
    params?: object,
  ): Promise<Body>;
  vocabulary(signal: AbortSignal): Promise<SpokenVocabulary>;
  syncPage(query: PageQuery, signal: AbortSignal): Promise<DensePage>;
  sendItems(
    envelope: Envelope,
    items: readonly EncodedItem[],
    signal: AbortSignal,
  ): Promise<DenseAnswer>;
  pastVerdicts(
    question: { ids: readonly string[]; seen: string | null },
    signal: AbortSignal,
  ): Promise<DenseAnswer>;
}

function batchBody(envelope: Envelope, items: readonly EncodedItem[]): string {
  const encoded = items.map(({ id, kind, payload, lostAt }) => {
    const lost = lostAt ? `,"lostAt":"${lostAt}"` : '';
    return `{"id":"${id}","kind":"${kind}","payload":${payload}${lost}}`;
  });
  return `${JSON.stringify(envelope).slice(0, -1)},"items":[${encoded}]}`;
}

export function serverApi(send: Send): ServerApi {
  const params = { encoding: 'dense' };
  return {
    send,
    get: (url, schema, query) => send({ url, params: query }, schema),
    vocabulary: signal =>
      send({ url: '/vocabulary', signal }, spokenVocabularySchema),
    syncPage: (query, signal) =>
      send(
        {
          url: '/sync',
          params: { ...query, ...params, joins: query.packed },
          timeout: PAGE_TIMEOUT_MS,
          signal,
        },
        densePageSchema,
      ),
    sendItems: (envelope, items, signal) =>
      send(
        {
          method: 'POST',
          url: '/outbox',
          params,
          data: batchBody(envelope, items),
          headers: { 'Content-Type': 'application/json' },
          transformRequest: [],
          signal,
        },
        denseAnswerSchema,
      ),
    pastVerdicts: (data, signal) =>
      send(
        { method: 'POST', url: '/verdicts', params, data, signal },
        denseAnswerSchema,
      ),
  };
}
