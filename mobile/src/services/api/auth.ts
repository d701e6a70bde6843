import { sessionGrantSchema } from '@waterops/domain';
import type { SessionGrant } from '@waterops/domain';
import type { Send } from './transport';

const AUTH_TIMEOUT_MS = 15_000;

/** The calls that need no sign-in, or that are not to be repeated after a 401. */
export interface AuthApi {
  health(): Promise<void>;
  login(email: string, password: string): Promise<SessionGrant>;
  refresh(refreshToken: string): Promise<SessionGrant>;
  logout(refreshToken: string): Promise<void>;
  changePassword(
    accessToken: string,
    passwords: { current: string; next: string },
  ): Promise<void>;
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
    changePassword: (accessToken, data) =>
      send(
        {
          ...post,
          url: '/auth/password',
          data,
          headers: { Authorization: `Bearer ${accessToken}` },
        },
        null,
      ),
  };
}
