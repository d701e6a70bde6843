import { z } from 'zod';
import {
  authorInput,
  idInput,
  nameInput,
  optional,
  timeInput,
  versionInput,
} from '../inputs';
import { jobLimits } from '../jobs/limits';
import { switchListRule } from '../jobs/lists';
import { knownStatuses } from '../records';
import type { Need } from '../rules/ledger';
import type { KindEntry } from './entry';

export const stepsInput = z
  .array(z.object({ assetId: idInput, status: z.enum(knownStatuses) }))
  .min(1)
  .max(jobLimits.steps)
  .refine(
    steps => new Set(steps.map(one => one.assetId)).size === steps.length,
  );

const payloadSchema = z.object({
  listId: idInput,
  name: nameInput,
  steps: stepsInput,
  retired: optional(z.boolean()),
  createdAt: timeInput,
  baseVersion: versionInput,
  createdBy: authorInput,
});

export type SwitchListPayload = z.infer<typeof payloadSchema>;

export const switchList: KindEntry<SwitchListPayload> = {
  payload: payloadSchema,
  author: payload => payload.createdBy,
  subject: ({ payload }) => payload.listId,
  needs: ({ payload: { listId, steps } }, { switchLists }) => [
    ['switchLists', listId],
    ...[...steps, ...(switchLists.get(listId)?.steps ?? [])].map(
      ({ assetId }): Need => ['assets', assetId],
    ),
  ],
  touches: ({ payload }) => [['switchLists', payload.listId]],
  basedOn: payload => ['switchLists', payload.listId],
  rule: switchListRule,
};
