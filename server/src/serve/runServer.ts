import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { buildServer } from './buildServer';
import type { ServerOptions } from './buildServer';
import { createLogger, logOutput } from '../http/logging';
import type { Store } from '../store/types';
import type { ListenOptions } from './listenOptions';
import { describeFailure, print } from '../cli/output';

const STOP_WITHIN_MS = 10_000;
const IDLE_CHECK_MS = 50;
/** Room for a whole fleet that reconnects at once. */
const CONNECTION_BACKLOG = 4_096;
const LOOPBACK = /^(127\.|::1$)/;
const stopSignals = ['SIGINT', 'SIGTERM'];

async function readTls({
  tlsCert,
  tlsKey,
}: ListenOptions): Promise<ServerOptions['tls']> {
  if (tlsCert && tlsKey) {
    const tls = { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
    try {
      createSecureContext(tls);
    } catch (error) {
      throw new Error(
        `${tlsCert} and ${tlsKey} must be a PEM certificate and its unencrypted key (${describeFailure(error)}).`,
      );
    }
    return tls;
  }
  if (tlsCert || tlsKey) {
    throw new Error('HTTPS needs both --tls-cert and --tls-key.');
  }
  return undefined;
}

async function stopOnSignal(app: FastifyInstance): Promise<void> {
  // The handlers stay, because npm passes on a Ctrl-C that we have already had.
  await new Promise(resolve =>
    stopSignals.forEach(signal => process.on(signal, resolve)),
  );
  app.log.info('stopping');
  // Nothing unanswered has been promised, so a device simply sends it again.
  setTimeout(() => process.exit(), STOP_WITHIN_MS).unref();
  // A connection that was busy would otherwise be kept alive after its answer.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  await app.close();
  app.log.info('stopped');
}

/** Resolves once listening. `stopped` follows when a signal has come and requests have finished. */
export async function runServer(
  store: Store,
  options: ListenOptions & { plugins?: FastifyPluginAsync[] },
): Promise<{ url: string; stopped: Promise<void> }> {
  const { host, port, plugins } = options;
  const tls = await readTls(options);
  const app = buildServer({
    store,
    tls,
    plugins,
    trustedProxies: options.trustProxy,
    webRoot: join(__dirname, '../web'),
    logger: createLogger(options.logLevel, logOutput()),
  });
  try {
    await app.listen({ host, port, backlog: CONNECTION_BACKLOG });
  } catch (error) {
    await app.close();
    throw error;
  }
  const stopped = stopOnSignal(app);
  const bound = app.server.address() as AddressInfo;
  const url = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
  print(`Listening on ${url}`);
  if (!tls && !options.trustProxy && !LOOPBACK.test(bound.address)) {
    app.log.warn(
      'Passwords cross the network unencrypted, and the web app needs HTTPS. Use --tls-cert and --tls-key, or a proxy with --trust-proxy.',
    );
  }
  return { url, stopped };
}
