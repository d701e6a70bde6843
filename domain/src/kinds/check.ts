import { z } from 'zod';
import {
  authorInput,
  idInput,
  noteInput,
  optional,
  timeInput,
} from '../inputs';
import { limits } from '../limits';
import { conditions } from '../records';
import { checkRule } from '../rules/checks';
import type { KindEntry } from './entry';

const payloadSchema = z.object({
  assetId: idInput,
  condition: z.enum(conditions),
  // A seized valve makes no turns at all.
  turns: optional(z.number().min(0).max(limits.turnsMax)),
  note: optional(noteInput),
  createdAt: timeInput,
  createdBy: authorInput,
});

export type CheckPayload = z.infer<typeof payloadSchema>;

export const check: KindEntry<CheckPayload> = {
  payload: payloadSchema,
  author: payload => payload.createdBy,
  subject: ({ payload }) => payload.assetId,
  needs: ({ payload }) => [['assets', payload.assetId]],
  touches: ({ id, payload }) => [
    ['assets', payload.assetId],
    ['checks', id],
  ],
  rule: checkRule,
};
