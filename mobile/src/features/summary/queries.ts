import { monthSummarySchema } from '@waterops/domain';
import { localApi, localQuery } from '../../services/state';

interface SummaryRequest {
  from: string;
  to: string;
  zoneId?: string;
}

export const { useMonthSummaryQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    // No tags: a busy city would have the server sum the month up at every command.
    monthSummary: localQuery(
      build,
      [],
      (_db, request: SummaryRequest, { api }) =>
        api.get('/summary', monthSummarySchema, request),
    ),
  }),
});
