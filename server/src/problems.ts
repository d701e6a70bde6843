import { limits } from '@waterops/domain';

/** Every error that the API gives. Programs rely on the codes, so they never change. */
const catalogue = {
  bad_request: [400, 'The address is garbled, or the body is not plain JSON.'],
  bad_credentials: [401, 'The e-mail address or password is wrong.'],
  refused: [401, 'This sign-in has ended. Sign in again.'],
  unauthorized: [401, 'A valid access token is needed.'],
  not_activated: [403, 'Account not activated. Contact system administration.'],
  forbidden: [403, 'Your role does not allow this.'],
  not_found: [404, 'There is nothing at this address.'],
  history_lost: [
    409,
    'The server has lost changes that you have seen. Sync, then send again.',
  ],
  too_large: [
    413,
    `The request is too large. A batch holds up to ${limits.batchItems} items and ${limits.batchBytes / 2 ** 20} MB, a photo 1 MB, and any other body 16 kB.`,
  ],
  unsupported_type: [415, 'Send the body as application/json.'],
  upgrade_app: [426, 'This app is too old for the server. Upgrade the app.'],
  upgrade_server: [
    426,
    'The server is too old for this app. Upgrade the server.',
  ],
  throttled: [429, 'Too many failed sign-ins. Try again later.'],
  busy: [429, 'Too many requests are waiting. Try again shortly.'],
  internal: [500, 'The server failed. Send the request again later.'],
  unavailable: [503, 'The database is not available. Try again later.'],
} satisfies Record<string, [status: number, message: string]>;

export type ProblemCode = keyof typeof catalogue;

interface ProblemOptions {
  message?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** Thrown anywhere under a route, it becomes the answer `{code, message}`. */
export class ApiProblem extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ProblemCode, options: ProblemOptions = {}) {
    const [status, message] = catalogue[code];
    super(options.message ?? message, { cause: options.cause });
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
