import { historyPageSchema, monthSummarySchema } from '@waterops/domain';
import { isoTime } from '../clock';
import type { Routes } from '../http/types';
import { historyQuerySchema, readHistory } from './commandHistory';
import { readSummary, summaryQuerySchema } from './summary';

export const historyRoutes: Routes = async (app, { store, clock }) => {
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

  app.get(
    '/summary',
    {
      config: { permission: 'reviewHistory' },
      schema: {
        summary: 'Sum up a month of work in your zones, as a manager',
        querystring: summaryQuerySchema,
        response: { 200: monthSummarySchema },
      },
    },
    ({ caller, query }) =>
      store.read(reader =>
        readSummary(reader, caller.user, query, isoTime(clock())),
      ),
  );
};
