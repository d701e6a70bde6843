import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import fastify, { LogController } from 'fastify';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyPluginAsync,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { signInRoutes } from '../accounts/routes';
import { MINUTE_MS } from '../clock';
import type { Clock } from '../clock';
import { historyRoutes } from '../history/routes';
import { liveRoutes, socketOptions } from '../live/routes';
import { outboxRoutes } from '../outbox/routes';
import { photoRoutes } from '../photos/routes';
import { ApiProblem } from '../problems';
import type { Store } from '../store/types';
import { syncRoutes } from '../sync/routes';
import { refuseOtherProtocols } from '../sync/vocabulary';
import { closeRoutes } from '../accounts/access';
import { answerWithProblem } from '../http/errors';
import { setDefaultHeaders } from '../http/headers';
import { logRequest } from '../http/logging';
import { openApiOptions } from '../http/openApi';
import { serviceRoutes } from '../http/serviceRoutes';
import { dropStalledReaders } from '../http/unreadAnswers';
import type { ReaderLimits } from '../http/unreadAnswers';
import { webApp } from '../http/webApp';

export interface ServerOptions {
  store: Store;
  clock?: Clock;
  logger?: FastifyBaseLogger;
  /** The folder of the built web app. */
  webRoot?: string;
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses or ranges whose forwarded headers are believed. */
  trustedProxies?: string[];
  readerLimits?: ReaderLimits;
  /** More routes, closed like all others unless they say otherwise. */
  plugins?: FastifyPluginAsync[];
}

const apiRoutes = [
  serviceRoutes,
  signInRoutes,
  syncRoutes,
  outboxRoutes,
  historyRoutes,
  photoRoutes,
  liveRoutes,
];

/** The server, not yet started. Closing it leaves the store open. */
export function buildServer(options: ServerOptions): FastifyInstance {
  const { store, clock = Date.now, webRoot, plugins = [] } = options;
  const app = fastify({
    https: options.tls ?? null,
    loggerInstance: options.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: 16 * 1024,
    requestTimeout: 5 * MINUTE_MS,
    // Refusing these keys would let one item fail its whole batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: answerWithProblem,
    // Requests on open connections are still served while the server stops.
    return503OnClosing: false,
  }) as unknown as FastifyInstance;

  // fetch() labels a body as plain text unless told otherwise; its sender should hear that.
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(validatorCompiler);
  // Answers are typed by their schemas. Checking each row again would double a sync's cost.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  app.setErrorHandler(answerWithProblem);
  app.addHook('onRequest', setDefaultHeaders);
  app.addHook('onRequest', refuseOtherProtocols);
  app.addHook('onResponse', logRequest);
  dropStalledReaders(app, options.readerLimits);

  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 },
    globalDecompression: false,
  });
  app.register(swagger, openApiOptions);
  app.register(websocket, socketOptions);
  app.after(() => closeRoutes(app, store, clock));

  apiRoutes.forEach(routes => app.register(routes, { store, clock }));
  plugins.forEach(plugin => app.register(plugin));
  if (webRoot) {
    app.register(webApp, { root: webRoot });
  } else {
    app.setNotFoundHandler(() => {
      throw new ApiProblem('not_found');
    });
  }
  return app;
}
