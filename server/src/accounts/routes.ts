import { sessionGrantSchema } from '@waterops/domain';
import { z } from 'zod';
import type { Routes } from '../http/types';
import { dropForwardedPorts } from './addresses';
import { changeOwnPassword, logIn } from './login';
import { refreshSignIn, signOut } from './signIns';

const config = { access: 'public' } as const;
const refreshBody = z.object({ refreshToken: z.string() });

export const signInRoutes: Routes = async (app, { store, clock }) => {
  app.addHook('onRequest', dropForwardedPorts);

  app.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in',
        body: z.object({ email: z.string(), password: z.string() }),
        response: { 200: sessionGrantSchema },
      },
    },
    ({ body, ip }) => logIn(store, { ...body, address: ip }, clock),
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change your own password, and end your other sign-ins',
        body: z.object({ current: z.string(), next: z.string() }),
        response: { 204: z.null() },
      },
    },
    async (
      { body: { current, next }, caller: { user, signInId }, ip },
      reply,
    ) => {
      await changeOwnPassword(
        store,
        { email: user.email, address: ip, password: current, next, signInId },
        clock,
      );
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshBody,
        response: { 200: sessionGrantSchema },
      },
    },
    ({ body }) => refreshSignIn(store, body.refreshToken, clock),
  );

  app.post(
    '/auth/logout',
    {
      config,
      schema: {
        summary: 'End a sign-in',
        body: refreshBody,
        response: { 204: z.null() },
      },
    },
    async ({ body }, reply) => {
      await signOut(store, body.refreshToken, clock());
      return reply.code(204).send(null);
    },
  );
};
