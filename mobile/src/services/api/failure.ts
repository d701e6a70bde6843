/** The app and the server cannot work together until this one is upgraded. */
export type Mismatch = 'upgrade_app' | 'upgrade_server';

export type FailureKind =
  | Mismatch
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
  /** Our server has no such thing, or is too old to have the route. */
  | 'not_found'
  /** Its database has gone back in time, and the device must sync first. */
  | 'history_lost'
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
