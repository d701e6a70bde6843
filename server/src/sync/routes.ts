import { densePageSchema, syncPageSchema } from '@waterops/domain';
import { z } from 'zod';
import { isoTime } from '../clock';
import type { Routes } from '../http/types';
import { readPage } from './pages';

const querySchema = z.object({
  since: z.string().optional().describe("The last page's cursor."),
  encoding: z.enum(['records', 'dense']).default('records'),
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
  app.get(
    '/sync',
    {
      config: { documented: { response } },
      schema: {
        summary: 'Read the next page of changes',
        querystring: querySchema,
      },
    },
    async ({ query, caller }, reply) => {
      const page = await store.read(reader =>
        readPage(reader, query, caller.user, isoTime(clock())),
      );
      reply.type('application/json');
      return page;
    },
  );
};
