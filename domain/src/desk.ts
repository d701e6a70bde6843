import { z } from 'zod';

export const sortOrders = ['asc', 'desc'] as const;
export const historySorts = [
  'time',
  'asset',
  'person',
  'zone',
  'state',
] as const;
/** The states of a command that the server has judged. */
export const outcomes = ['accepted', 'rejected'] as const;

export const monthSummarySchema = z.object({
  reportsFiled: z.int(),
  reportsResolved: z
    .int()
    .describe('Those whose `resolvedAt` is in the period.'),
  medianHoursToResolve: z.number().nullable(),
  isolations: z.int().describe('Those whose water went off in the period.'),
  isolationsStillOff: z.int(),
  isolationHours: z
    .number()
    .describe('Until the water was back, or until now.'),
  valvesTurned: z.int().describe('Each valve counts once.'),
  valvesChecked: z.int().describe('Each valve counts once.'),
});

export type SortOrder = (typeof sortOrders)[number];
export type HistorySort = (typeof historySorts)[number];
export type MonthSummary = z.infer<typeof monthSummarySchema>;
