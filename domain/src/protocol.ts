import { z } from 'zod';
import {
  assetSchema,
  collections,
  collectionSchemas,
  commandSchema,
  refusals,
  rejectReasons,
  reportSchema,
  userSchema,
} from './records';
import type { Collection } from './records';
import type { Cell } from './stored';

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
});

export const sessionGrantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  mapToken: z.string(),
  user: userSchema,
  serverTime: z.iso.datetime(),
});

const recordSetSchema = z.object({
  zones: z.array(collectionSchemas.zones),
  users: z.array(collectionSchemas.users),
  assets: z.array(collectionSchemas.assets),
  waterLines: z.array(collectionSchemas.waterLines),
  reports: z.array(collectionSchemas.reports),
  reportUpdates: z.array(collectionSchemas.reportUpdates),
  commands: z.array(collectionSchemas.commands),
});

const pageHeaderSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
  progress: z
    .number()
    .describe('How far this page reaches through all changes, from 0 to 1.'),
  serverTime: z.iso.datetime(),
  me: userSchema,
});

export const syncPageSchema = pageHeaderSchema.extend(recordSetSchema.shape);

const denseTableSchema = z.object({
  fields: z.array(z.string()),
  // Checking every cell would cost more than storing it; the table's constraints do that.
  rows: z.custom<Cell[][]>(Array.isArray),
});

/** What `encoding=dense` asks for: rows of stored values in place of records. */
const denseTablesSchema = z.object(
  Object.fromEntries(
    collections.map(name => [name, denseTableSchema]),
  ) as Record<Collection, typeof denseTableSchema>,
);

export const encodingSchema = z.enum(['records', 'dense']).default('records');

export const densePageSchema = pageHeaderSchema.extend(denseTablesSchema.shape);

const itemResultSchema = z.object({
  id: z.string(),
  status: z.enum(['accepted', 'rejected', 'error']),
  reason: z.enum(rejectReasons).optional(),
  detail: z.enum(refusals).optional(),
  field: z
    .string()
    .optional()
    .describe('The first fault in a malformed item, such as payload.issuedAt.'),
  supersededBy: z.object({ userId: z.string(), at: z.string() }).optional(),
});

export const outboxAnswerSchema = z.object({
  results: z.array(itemResultSchema),
  changed: recordSetSchema,
  serverTime: z.iso.datetime(),
});

export const denseAnswerSchema = outboxAnswerSchema.extend({
  changed: denseTablesSchema,
});

export const historyPageSchema = z.object({
  commands: z.array(commandSchema),
  cursor: z.string().nullable(),
  hasMore: z.boolean(),
});

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('asset.changed'), asset: assetSchema }),
  z.object({ type: z.literal('report.changed'), report: reportSchema }),
  z.object({ type: z.literal('command.result'), command: commandSchema }),
  z.object({ type: z.literal('sync.needed') }),
]);

export type Problem = z.infer<typeof problemSchema>;
export type SessionGrant = z.infer<typeof sessionGrantSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
export type DenseTable = z.infer<typeof denseTableSchema>;
export type DenseTables = z.infer<typeof denseTablesSchema>;
export type DensePage = z.infer<typeof densePageSchema>;
export type ItemResult = z.infer<typeof itemResultSchema>;
export type Verdict = Omit<ItemResult, 'id'>;
export type DenseAnswer = z.infer<typeof denseAnswerSchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
