import { can } from '@waterops/domain';
import type { Permission } from '@waterops/domain';
import type { FastifyInstance } from 'fastify';
import { admissionProblem, findCaller } from './callers';
import type { Caller } from './callers';
import type { Clock } from '../clock';
import { ApiProblem } from '../problems';
import type { Store } from '../store/types';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unless this says otherwise, a route needs an access token. `map` also takes a map token. */
    access?: 'public' | 'map';
    permission?: Permission;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Runs before the body is read, so a stranger cannot make the server parse one. */
export function closeRoutes(
  app: FastifyInstance,
  store: Store,
  clock: Clock,
): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { access, permission } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const [, token] =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const caller = token
      ? await findCaller(store, token, ['access', access ?? 'access'], clock())
      : undefined;
    if (!caller?.user.active) {
      throw admissionProblem(caller?.user);
    }
    request.caller = caller;
    if (permission && !can(caller.user, permission)) {
      throw new ApiProblem('forbidden');
    }
  });
}
