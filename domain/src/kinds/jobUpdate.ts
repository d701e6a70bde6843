import { z } from 'zod';
import {
  authorInput,
  idInput,
  noteInput,
  optional,
  orElse,
  textInput,
  timeInput,
} from '../inputs';
import { commandsSince, jobNeeds, jobRows } from '../jobs/events';
import { jobLimits } from '../jobs/limits';
import { latestEventOf } from '../jobs/order';
import { heirsOf, jobUpdateRule } from '../jobs/rules';
import { jobStages, stepMarks } from '../records';
import type { Need } from '../rules/ledger';
import type { KindEntry } from './entry';

const markInput = z
  .object({
    assetId: idInput,
    mark: z.enum(stepMarks),
    jobId: optional(idInput).describe('The job that it passes to or from.'),
  })
  .refine(({ mark, jobId }) => mark !== 'passed' || jobId, { path: ['jobId'] });

export type Mark = z.infer<typeof markInput>;

export const marksInput = orElse(z.array(markInput).max(jobLimits.steps), []);

export const followsInput = optional(
  textInput(1, jobLimits.eventIdLength),
).describe('The id of the latest job event that its author had seen.');

const payloadSchema = z
  .object({
    jobId: idInput,
    stage: optional(z.enum(jobStages)),
    marks: marksInput,
    note: optional(noteInput),
    createdAt: timeInput,
    createdBy: authorInput,
    follows: followsInput,
  })
  .refine(
    ({ marks, note }) => note || marks.every(one => one.mark !== 'left'),
    {
      path: ['note'],
      error: 'required',
    },
  );

export type JobUpdatePayload = z.infer<typeof payloadSchema>;

/** What it takes to list these assets from `time` on. */
export function listingNeeds(
  steps: readonly { assetId: string }[],
  time: string,
): Need[] {
  return [
    ...steps.map(({ assetId }): Need => ['assets', assetId]),
    ...commandsSince(steps, time),
  ];
}

function jobIdsOf({ jobId, marks }: JobUpdatePayload): string[] {
  return [jobId, ...heirsOf(marks)];
}

export const jobUpdate: KindEntry<JobUpdatePayload> = {
  payload: payloadSchema,
  author: payload => payload.createdBy,
  subject: ({ payload }) => payload.jobId,
  needs: ({ payload }, ledger) => [
    ...jobIdsOf(payload).flatMap(id => jobNeeds(id, payload.createdAt, ledger)),
    ...listingNeeds(
      [...(ledger.jobs.get(payload.jobId)?.steps ?? []), ...payload.marks],
      payload.createdAt,
    ),
  ],
  touches: ({ payload }, ledger) =>
    jobIdsOf(payload).flatMap(id => jobRows(id, ledger)),
  context: (payload, ledger) => latestEventOf(jobIdsOf(payload), ledger),
  rule: jobUpdateRule,
};
