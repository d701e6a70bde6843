export const jobLimits = {
  /** Of one job or one switching list. */
  steps: 500,
  /** A job names its latest workers. Its events name them all. */
  crew: 50,
  jobsOfCommand: 20,
  eventIdLength: 80,
} as const;
