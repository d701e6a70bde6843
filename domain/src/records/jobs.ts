import { z } from 'zod';
import { commandActions, refusals } from './commands';
import { knownStatuses } from './network';
import { time } from './time';

export const jobTypes = ['isolation', 'list'] as const;
/** Those that a user can move a job to. */
export const jobStages = [
  'closing',
  'reopening',
  'finished',
  'cancelled',
] as const;
export const jobStates = ['planned', 'running', ...jobStages] as const;

/**
 * What a crew can say of a listed asset.
 * `listed`: it is needed. `stuck`: it will not close. `spare`: it is no longer needed.
 * `claimed` and `stays`: found closed, it was closed for this job, or is to stay closed.
 * `passed` and `inherited`: its reopening goes to another job, or comes from one.
 * `left`: it is left as it stands, with a note.
 */
export const stepMarks = [
  'listed',
  'stuck',
  'spare',
  'claimed',
  'stays',
  'passed',
  'inherited',
  'left',
] as const;

const target = { assetId: z.string(), status: z.enum(knownStatuses) };

export const jobSchema = z.object({
  id: z.string(),
  type: z.enum(jobTypes),
  title: z.string().describe("The line's code, or the list's name."),
  zoneId: z.string(),
  lat: z.number(),
  lng: z.number(),
  lineId: z.string().nullable(),
  reportId: z.string().nullable(),
  listId: z.string().nullable(),
  reversed: z.boolean(),
  plannedFor: time.nullable(),
  plannedUntil: time.nullable(),
  steps: z.array(z.object({ ...target, listedAt: time })),
  createdBy: z.string(),
  createdAt: time,
  state: z.enum(jobStates),
  crew: z.array(z.string()).describe('Who has worked on it, the latest first.'),
  startedAt: time.nullable(),
  waterOffAt: time.nullable(),
  waterBackAt: time.nullable(),
  endedAt: time.nullable(),
  countsUntil: time.describe(
    'Later commands do not count for it. In the year 9999 until it ends.',
  ),
  updatedAt: time,
  version: z.int(),
});

/** One thing that someone did for a job. A job's state follows from these alone. */
export const jobEventSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  assetId: z.string().nullable(),
  what: z.enum([...jobStates, 'joined', ...stepMarks, ...commandActions]),
  note: z.string().nullable(),
  otherJobId: z.string().nullable(),
  refusal: z.enum(refusals).nullable().catch('invalid'),
  outside: z
    .boolean()
    .describe(
      'A command that did not name this job, or what another job passed to it.',
    ),
  createdBy: z.string(),
  createdAt: time,
  clampedFrom: time.nullable(),
});

export const switchListSchema = z.object({
  id: z.string(),
  name: z.string(),
  steps: z.array(z.object(target)),
  retired: z.boolean(),
  updatedAt: time,
  updatedBy: z.string(),
  version: z.int(),
});

export type JobStage = (typeof jobStages)[number];
export type JobState = (typeof jobStates)[number];
export type Job = z.infer<typeof jobSchema>;
export type JobStep = Job['steps'][number];
export type JobEvent = z.infer<typeof jobEventSchema>;
export type SwitchList = z.infer<typeof switchListSchema>;
export type ListStep = SwitchList['steps'][number];
