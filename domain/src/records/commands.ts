import { z } from 'zod';
import { time } from './time';

export const commandActions = ['open', 'close', 'start', 'stop'] as const;
export const commandStates = [
  'queued',
  'sent',
  'accepted',
  'rejected',
  'failed',
] as const;
export const rejectReasons = ['superseded', 'not permitted'] as const;
export const refusals = [
  'role',
  'zone',
  'under_maintenance',
  'retired',
  'wrong_action',
  'bad_transition',
  'duplicate_code',
  'not_found',
  'id_reused',
  'invalid',
] as const;

export const commandSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  action: z.enum(commandActions),
  note: z.string().nullable(),
  issuedBy: z.string(),
  issuedAt: time,
  clampedFrom: time
    .nullable()
    .describe("The device's time, when it was too far ahead to be believed."),
  receivedAt: time.nullable(),
  state: z.enum(commandStates),
  rejectReason: z.enum(rejectReasons).nullable().catch(null),
  rejectDetail: z.enum(refusals).nullable().catch(null),
  baseVersion: z.int(),
  duplicateOf: z
    .string()
    .nullable()
    .default(null)
    .describe('The colleague who superseded it by doing the same.'),
  jobIds: z
    .array(z.string())
    .default([])
    .describe(
      "The jobs that called for it, as far as its author's device knew.",
    ),
});

export type CommandAction = (typeof commandActions)[number];
export type CommandState = (typeof commandStates)[number];
export type RejectReason = (typeof rejectReasons)[number];
export type Refusal = (typeof refusals)[number];
export type Command = z.infer<typeof commandSchema>;
