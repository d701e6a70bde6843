import { problemSchema, PROTOCOL, PROTOCOL_HEADER } from '@waterops/domain';
import type { Problem } from '@waterops/domain';
import axios from 'axios';
import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { ApiFailure } from './failure';
import type { FailureKind } from './failure';

const REQUEST_TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 5_000;
const NO_CONTENT = 204;
const CAPTIVE_PORTAL = 511;
/** Timers are not exact, so a call that lasted this share of its time has run out of it. */
const NEARLY_ALL = 0.95;

const kindsNamedByCode: readonly FailureKind[] = [
  'not_activated',
  'not_found',
  'history_lost',
  'upgrade_app',
  'upgrade_server',
];

export interface TransportOptions {
  serverUrl: string;
  adapter?: AxiosAdapter;
  /** Told after each call whether it was our server that answered. */
  onReach(reached: boolean): void;
  uptime(): number;
  expectTime(): (serverTime: string) => void;
}

/** Makes a call and returns its checked body. With a null schema it expects none. */
export type Send = <Body = void>(
  request: AxiosRequestConfig,
  schema: ZodType<Body> | null,
) => Promise<Body>;

function kindOf(status: number, problem: Problem | undefined): FailureKind {
  // A proxy in front of our server gives these in its own words.
  if (status >= 500 && status !== CAPTIVE_PORTAL) {
    return 'server';
  }
  if (status === 413 || status === 429) {
    return status === 413 ? 'too_large' : 'throttled';
  }
  if (!problem || status < 400 || status === CAPTIVE_PORTAL) {
    return 'unreachable';
  }
  const byStatus: Partial<Record<number, FailureKind>> = {
    401: 'unauthorised',
    403: 'forbidden',
  };
  return (
    kindsNamedByCode.find(kind => kind === problem.code) ??
    byStatus[status] ??
    'bad_request'
  );
}

export function createTransport(options: TransportOptions): Send {
  const http = axios.create({
    baseURL: options.serverUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [PROTOCOL_HEADER]: PROTOCOL },
    validateStatus: null,
  });

  function answersProbe(): Promise<boolean> {
    return http.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
      ({ status }) => status === NO_CONTENT,
      () => false,
    );
  }

  async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const startedAt = options.uptime();
    try {
      return await http.request(request);
    } catch {
      // Android reports a timeout as a broken connection, so only the time tells them apart.
      const hasTimedOut =
        options.uptime() - startedAt >=
        NEARLY_ALL * (request.timeout ?? REQUEST_TIMEOUT_MS);
      // A network that swallows every packet also ends in a timeout.
      const reached = hasTimedOut && (await answersProbe());
      if (!request.signal?.aborted) {
        options.onReach(reached);
      }
      throw new ApiFailure(reached ? 'timeout' : 'unreachable');
    }
  }

  return async <Body>(
    request: AxiosRequestConfig,
    schema: ZodType<Body> | null,
  ) => {
    const learnTime = options.expectTime();
    const { status, data } = await exchange(request);
    const parsed = status === 200 ? schema?.safeParse(data) : undefined;
    if (schema ? parsed?.success : status === NO_CONTENT) {
      if (typeof data?.serverTime === 'string') {
        learnTime(data.serverTime);
      }
      options.onReach(true);
      return parsed?.data as Body;
    }
    const problem = problemSchema.safeParse(data).data;
    const kind = kindOf(status, problem);
    if (kind === 'unreachable' || (!problem && !request.data)) {
      // A proxy's error on a write says too little, but on a read it means that we are down.
      options.onReach(false);
    } else if (problem && kind !== 'unauthorised') {
      // After a 401 comes a refresh, whose outcome decides.
      options.onReach(true);
    }
    throw new ApiFailure(kind);
  };
}
