import { Readable } from 'node:stream';
import { negotiate } from '@fastify/accept-negotiator';
import {
  densePageSchema,
  encodingSchema,
  seenSchema,
  spokenVocabularySchema,
  syncPageSchema,
} from '@waterops/domain';
import { z } from 'zod';
import { isoTime } from '../clock';
import type { Routes } from '../http/types';
import { createPageReader, pageEnding } from './pages';
import { createSharedPages, plainBeginning } from './sharedPages';
import { gzipBeginning } from './splicedGzip';
import { spokenVocabulary } from './vocabulary';

const rowsSchema = z.coerce.number().int().min(1).max(20_000).optional();

const querySchema = z.object({
  since: z.string().optional().describe("The last page's cursor."),
  until: z
    .string()
    .max(100)
    .optional()
    .describe('A cursor at which the pages are to end.'),
  seen: seenSchema,
  only: z
    .string()
    .max(1_000)
    .optional()
    .describe('The collections to read, with commas between. By default, all.'),
  encoding: encodingSchema,
  limit: rowsSchema.describe('The most rows that the page may hold.'),
  nextLimit: rowsSchema.describe(
    'The `limit` that the next page will be asked with, so that it is ready by then.',
  ),
  packed: z
    .stringbool()
    .optional()
    .describe('Lets a dense page give its long tables by column.'),
  joins: z
    .stringbool()
    .optional()
    .describe('Lets packed lines refer to earlier ends that they meet.'),
  deferHistory: z
    .stringbool()
    .optional()
    .describe(
      'Lets a sync from the beginning leave history out. Read the `deferred` collections afterwards, with `only`.',
    ),
});

const response = { 200: z.union([syncPageSchema, densePageSchema]) };

export const syncRoutes: Routes = async (app, { store, clock }) => {
  const readPage = createPageReader(store);
  const gzipPage = createSharedPages(store, readPage, {
    pack: gzipBeginning,
    keptPages: 64,
  });
  const plainPage = createSharedPages(store, readPage, {
    pack: plainBeginning,
    keptPages: 4,
  });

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
    async ({ query: { nextLimit, ...request }, caller, headers }, reply) => {
      const takesGzip = negotiate(headers['accept-encoding'] ?? '', ['gzip']);
      const pageFor = takesGzip ? gzipPage : plainPage;
      const { bytesWith, continuesFrom: since } = await pageFor(request);
      if (since && nextLimit) {
        const next = { ...request, since, seen: null, limit: nextLimit };
        // A failure is reported when that page is asked for.
        reply.raw.once('finish', () => pageFor(next).catch(() => undefined));
      }
      const ending = pageEnding({
        me: caller.user,
        serverTime: isoTime(clock()),
      });
      reply.type('application/json; charset=utf-8');
      const [shared, own] = bytesWith(ending);
      app.unreadAnswers.hold(shared, reply.raw);
      if (takesGzip) {
        reply.header('content-encoding', 'gzip');
      }
      reply.header('content-length', shared.length + own.length);
      return Readable.from([shared, own]);
    },
  );
};
