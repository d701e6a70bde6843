import { z } from 'zod';
import {
  authorInput,
  idInput,
  latitudeInput,
  longitudeInput,
  nameInput,
  noteInput,
  optional,
  timeInput,
} from '../inputs';
import { jobNeeds, jobRows } from '../jobs/events';
import { jobRule } from '../jobs/rules';
import type { RowKey } from '../rules/ledger';
import type { KindEntry } from './entry';
import { listingNeeds, marksInput } from './jobUpdate';
import { stepsInput } from './switchList';

const common = {
  note: optional(noteInput),
  createdAt: timeInput,
  createdBy: authorInput,
};

const isolation = z
  .object({
    type: z.literal('isolation'),
    lineId: idInput,
    lat: latitudeInput,
    lng: longitudeInput,
    marks: marksInput,
    reportId: optional(idInput),
    plannedFor: optional(timeInput),
    plannedUntil: optional(timeInput),
    ...common,
  })
  // A plan gets its list when it starts, and a new job has nothing to pass on or leave.
  .refine(
    ({ marks, plannedFor }) =>
      marks.every(
        ({ mark }) => !plannedFor && mark !== 'passed' && mark !== 'left',
      ),
    { path: ['marks'] },
  )
  .refine(
    ({ plannedFor, plannedUntil }) =>
      !plannedUntil || (plannedFor && plannedFor < plannedUntil),
    { path: ['plannedUntil'] },
  );

const run = z.object({
  type: z.literal('list'),
  listId: idInput,
  name: nameInput,
  steps: stepsInput.describe('In the order to work them.'),
  reversed: optional(z.boolean()),
  ...common,
});

const payloadSchema = z.discriminatedUnion('type', [isolation, run]);

export type JobPayload = z.infer<typeof payloadSchema>;

function lineOf(payload: JobPayload): RowKey {
  return ['waterLines', payload.type === 'list' ? null : payload.lineId];
}

export const job: KindEntry<JobPayload> = {
  payload: payloadSchema,
  author: payload => payload.createdBy,
  subject: ({ id }) => id,
  needs: ({ id, payload }, ledger) => [
    lineOf(payload),
    ...jobNeeds(id, payload.createdAt, ledger),
    ...listingNeeds(
      payload.type === 'list' ? payload.steps : payload.marks,
      payload.createdAt,
    ),
  ],
  touches: ({ id }, ledger) => jobRows(id, ledger),
  rule: jobRule,
};
