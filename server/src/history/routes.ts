import { historyPageSchema } from '@waterops/domain';
import type { Routes } from '../http/types';
import { historyQuerySchema, readHistory } from './commandHistory';

export const historyRoutes: Routes = async (app, { store }) => {
  app.get(
    '/commands',
    {
      config: { permission: 'reviewHistory' },
      schema: {
        summary: 'Review the command history of your zones, as a manager',
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    ({ caller, query }) => readHistory(store, caller.user, query),
  );
};
