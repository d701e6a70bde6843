import { z } from 'zod';
import {
  authorInput,
  idInput,
  noteInput,
  optional,
  timeInput,
  versionInput,
} from '../inputs';
import { commandActions } from '../records';
import { commandRule } from '../rules/commands';
import type { KindEntry } from './entry';

const payloadSchema = z.object({
  assetId: idInput,
  action: z.enum(commandActions),
  note: optional(noteInput),
  issuedAt: timeInput,
  baseVersion: versionInput,
  issuedBy: authorInput,
});

export type CommandPayload = z.infer<typeof payloadSchema>;

export const command: KindEntry<CommandPayload> = {
  payload: payloadSchema,
  author: payload => payload.issuedBy,
  subject: ({ payload }) => payload.assetId,
  needs: ({ payload }) => [['assets', payload.assetId]],
  touches: ({ id, payload }) => [
    ['assets', payload.assetId],
    ['commands', id],
  ],
  basedOn: payload => ['assets', payload.assetId],
  rule: commandRule,
};
