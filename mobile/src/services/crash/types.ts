/** Reports name the kind of error and where it arose, never what it said. */
export interface CrashReporter {
  identify(userId: string | null): void;
  record(error: unknown): void;
}
