import { z } from 'zod';
import type { Cell } from './codecs';
import { byCollection, collectionEntry, collections } from './collections';
import type { RecordSet, RowEvent } from './collections';
import { packedRowsSchema } from './packing/format';
import { commandSchema, refusals, rejectReasons, userSchema } from './records';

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

const recordSetSchema = z.object(
  byCollection<z.ZodType>(name => z.array(collectionEntry(name).schema)) as {
    [C in keyof RecordSet]: z.ZodType<RecordSet[C], RecordSet[C]>;
  },
);

const checkpoint = z
  .string()
  .optional()
  .describe(
    'The point in history that these rows are from. Give it as `seen`.',
  );

export const seenSchema = z
  .string()
  .max(100)
  .nullish()
  .describe('The latest checkpoint or cursor that the caller has had.');

const pageHeaderSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
  progress: z
    .number()
    .describe('How far this page reaches through all changes, from 0 to 1.'),
  serverTime: z.iso.datetime(),
  me: userSchema,
  speaks: z
    .string()
    .optional()
    .describe("The id of the server's vocabulary, which changes with it."),
  deferred: z
    .array(z.string())
    .optional()
    .describe('The collections whose history this page leaves out.'),
});

export const syncPageSchema = pageHeaderSchema.extend(recordSetSchema.shape);

const denseTableSchema = z.object({
  fields: z.array(z.string()),
  // Checking every cell would cost more than storing it; the table's constraints do that.
  rows: z.custom<Cell[][]>(Array.isArray),
  packed: packedRowsSchema
    .optional()
    .describe('In place of `rows`, on request.'),
});

/** What `encoding=dense` asks for: rows of stored values in place of records. */
const denseTablesSchema = z.object(
  byCollection(() => denseTableSchema.default({ fields: [], rows: [] })),
);

export const encodingSchema = z.enum(['records', 'dense']).default('records');

export const densePageSchema = pageHeaderSchema.extend(denseTablesSchema.shape);

/** What an item can wait for, through no fault of its own or of the server's. */
export const waits = ['newer_server', 'subject'] as const;

// A later release's word is dropped, so that it cannot fail the whole answer.
const itemResultSchema = z.object({
  id: z.string(),
  status: z.enum(['accepted', 'rejected', 'error']).catch('error'),
  reason: z.enum(rejectReasons).optional().catch(undefined),
  detail: z.enum(refusals).optional().catch(undefined),
  waitsFor: z
    .enum(waits)
    .optional()
    .catch(undefined)
    .describe('Beside `error`: nothing failed, but it cannot be judged yet.'),
  duplicate: z
    .boolean()
    .optional()
    .describe('Beside `superseded`: the later change did the same.'),
  field: z
    .string()
    .optional()
    .describe('The first fault in a malformed item, such as payload.issuedAt.'),
  supersededBy: z.object({ userId: z.string(), at: z.string() }).optional(),
});

export const outboxAnswerSchema = z.object({
  results: z.array(itemResultSchema),
  changed: recordSetSchema,
  checkpoint,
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
  z.object({
    type: z.literal('auth'),
    accessToken: z.string(),
    seen: seenSchema,
  }),
  z.object({ type: z.literal('ping') }),
]);

export type ServerMessage =
  | { type: 'ready' | 'pong' | 'sync.needed' }
  | (RowEvent & { checkpoint?: string });

const rowEventSchemas = collections.flatMap(name => {
  const { event, schema } = collectionEntry(name);
  return event
    ? z.object({ type: z.literal(event.type), [event.key]: schema, checkpoint })
    : [];
});

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['ready', 'pong', 'sync.needed']) }),
  ...rowEventSchemas,
]) as z.ZodType as z.ZodType<ServerMessage>;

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
export type Wait = (typeof waits)[number];
