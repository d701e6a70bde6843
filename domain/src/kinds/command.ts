import { z } from 'zod';
import {
  authorInput,
  idInput,
  noteInput,
  optional,
  timeInput,
  versionInput,
} from '../inputs';
import {
  commandContext,
  commandJobNeeds,
  commandJobRows,
  countedCommandRule,
} from '../jobs/commands';
import { jobLimits } from '../jobs/limits';
import { commandActions } from '../records';
import type { KindEntry } from './entry';
import { followsInput } from './jobUpdate';

const payloadSchema = z.object({
  assetId: idInput,
  action: z.enum(commandActions),
  note: optional(noteInput),
  issuedAt: timeInput,
  baseVersion: versionInput,
  issuedBy: authorInput,
  jobIds: optional(z.array(idInput).max(jobLimits.jobsOfCommand)),
  follows: followsInput,
});

export type CommandPayload = z.infer<typeof payloadSchema>;

export const command: KindEntry<CommandPayload> = {
  payload: payloadSchema,
  author: payload => payload.issuedBy,
  subject: ({ payload }) => payload.assetId,
  needs: ({ payload }, ledger) => [
    ['assets', payload.assetId],
    ...commandJobNeeds(payload, ledger),
  ],
  touches: (item, ledger) => [
    ['assets', item.payload.assetId],
    ['commands', item.id],
    ...commandJobRows(item, ledger),
  ],
  basedOn: payload => ['assets', payload.assetId],
  context: commandContext,
  rule: countedCommandRule,
};
