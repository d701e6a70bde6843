export type FailureKind =
  /** No answer, or one from something that is not our server, such as a captive portal. */
  | 'unreachable'
  /** Our server answers health checks, but did not answer this in time. */
  | 'timeout'
  | 'server'
  | 'too_large'
  | 'throttled'
  | 'unauthorised'
  | 'not_activated'
  | 'forbidden'
  | 'bad_request';

/** The only error that a call to the server throws. It holds nothing that was sent. */
export class ApiFailure extends Error {
  override name = 'ApiFailure';

  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export function failureKind(error: unknown): FailureKind | undefined {
  return error instanceof ApiFailure ? error.kind : undefined;
}
