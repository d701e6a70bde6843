import { z } from 'zod';
import { time } from './time';

export const conditions = [
  'ok',
  'stiff',
  'seized',
  'passing',
  'not_found',
] as const;

/** What a crew found at an asset. */
export const checkSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  condition: z.enum(conditions),
  turns: z.number().nullable(),
  note: z.string().nullable(),
  createdBy: z.string(),
  createdAt: time,
});

export type Condition = (typeof conditions)[number];
export type Check = z.infer<typeof checkSchema>;
