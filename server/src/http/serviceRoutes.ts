import { z } from 'zod';
import { ApiProblem } from '../problems';
import { readCounter } from '../store/counter';
import type { Routes } from './types';

const config = { access: 'public' } as const;
const response = { 204: z.null() };

export const serviceRoutes: Routes = async (app, { store }) => {
  app.get(
    '/health',
    { config, schema: { summary: 'Whether the server runs', response } },
    async (_request, reply) => reply.code(204).send(null),
  );

  app.get(
    '/ready',
    {
      config,
      schema: {
        summary: 'Whether the database answers and takes writes',
        response,
      },
    },
    async (request, reply) => {
      await readCounter(store).catch(cause => {
        throw new ApiProblem('unavailable', { cause });
      });
      const message = await store.storageFault();
      if (message) {
        request.log.error(message);
        throw new ApiProblem('unavailable', { message });
      }
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/openapi.json',
    { config, schema: { summary: 'This description' } },
    async () => app.swagger(),
  );
};
