import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { negotiate } from '@fastify/accept-negotiator';
import {
  densePageSchema,
  encodingSchema,
  seenSchema,
  spokenVocabularySchema,
  syncPageSchema,
} from '@waterops/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { isoTime } from '../clock';
import type { Routes } from '../http/types';
import { createPageReader, pageEnding } from './pages';
import type { PageReader } from './pages';
import { createSharedPages } from './sharedPages';
import { spokenVocabulary } from './vocabulary';

const querySchema = z.object({
  since: z.string().optional().describe("The last page's cursor."),
  seen: seenSchema,
  only: z
    .string()
    .max(1_000)
    .optional()
    .describe('The collections to read, with commas between. By default, all.'),
  encoding: encodingSchema,
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(20_000)
    .optional()
    .describe('The most rows that the page may hold.'),
});

const response = { 200: z.union([syncPageSchema, densePageSchema]) };

export const syncRoutes: Routes = async (app, { store, clock }) => {
  const readBeginning = createPageReader(store);
  const sharedPage = createSharedPages(store, readBeginning);
  const inTurn = pLimit(2);
  // The pause lets earlier pages leave memory, and other requests in.
  const plainPage: PageReader = request =>
    inTurn(() => nextTurn(request).then(readBeginning));

  app.get(
    '/vocabulary',
    {
      schema: {
        summary:
          'The kinds, collections, fields and words that the server knows',
        response: { 200: spokenVocabularySchema },
      },
    },
    async () => spokenVocabulary,
  );

  app.get(
    '/sync',
    {
      compress: false,
      config: { documented: { response } },
      schema: {
        summary: 'Read the next page of changes',
        querystring: querySchema,
      },
    },
    async ({ query, caller, headers }, reply) => {
      const takesGzip = negotiate(headers['accept-encoding'] ?? '', ['gzip']);
      const page = await (takesGzip ? sharedPage(query) : plainPage(query));
      const ending = pageEnding({
        me: caller.user,
        serverTime: isoTime(clock()),
      });
      reply.type('application/json; charset=utf-8');
      if (typeof page === 'string') {
        return page + ending;
      }
      const [shared, own] = page(ending);
      app.unreadAnswers.hold(shared, reply.raw);
      reply.header('content-encoding', 'gzip');
      reply.header('content-length', shared.length + own.length);
      return Readable.from([shared, own]);
    },
  );
};
