import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { ApiProblem } from '../problems';

/** Files under /static/ have their content's hash in their names. */
const isHashed = ({ url }: FastifyRequest): boolean =>
  url.startsWith('/static/');

export const webApp: FastifyPluginAsync<{ root: string }> = async (
  app,
  { root },
) => {
  app.addHook('onRoute', route => {
    route.config = { ...route.config, access: 'public' };
  });
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
  });
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode < 400) {
      reply.headers({
        vary: 'accept-encoding',
        'cache-control': isHashed(request)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      });
    }
  });

  // The app has addresses of its own, such as /assets/:id, which all load its one page.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' &&
      request.headers.accept?.includes('text/html') &&
      !isHashed(request);
    if (!wantsPage) {
      throw new ApiProblem('not_found');
    }
    return reply.sendFile('index.html');
  });
};
