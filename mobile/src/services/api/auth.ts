import { sessionGrantSchema } from '@waterops/domain';
import type { SessionGrant } from '@waterops/domain';
import type { Send } from './transport';

const AUTH_TIMEOUT_MS = 15_000;

/** The calls that need no sign-in. */
export interface AuthApi {
  health(): Promise<void>;
  login(email: string, password: string): Promise<SessionGrant>;
  refresh(refreshToken: string): Promise<SessionGrant>;
  logout(refreshToken: string): Promise<void>;
}

export function authApi(send: Send): AuthApi {
  const post = { method: 'POST', timeout: AUTH_TIMEOUT_MS };
  return {
    health: () => send({ url: '/health', timeout: AUTH_TIMEOUT_MS }, null),
    login: (email, password) =>
      send(
        { ...post, url: '/auth/login', data: { email, password } },
        sessionGrantSchema,
      ),
    refresh: refreshToken =>
      send(
        { ...post, url: '/auth/refresh', data: { refreshToken } },
        sessionGrantSchema,
      ),
    logout: refreshToken =>
      send({ ...post, url: '/auth/logout', data: { refreshToken } }, null),
  };
}
