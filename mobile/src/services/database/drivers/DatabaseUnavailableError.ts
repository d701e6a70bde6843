type Reason = 'otherTab' | 'insecurePage';

const messages: Record<Reason, string> = {
  otherTab: 'The database is open in another tab.',
  insecurePage: 'Browsers offer a database only over HTTPS or on localhost.',
};

/** The database is sound, and the user can remove what keeps it shut. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(readonly reason: Reason) {
    super(messages[reason]);
  }
}
