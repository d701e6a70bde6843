import type { WebsocketPluginOptions } from '@fastify/websocket';
import { clientMessageSchema } from '@waterops/domain';
import type { ClientMessage } from '@waterops/domain';
import type { RawData } from 'ws';
import type { Routes } from '../http/types';
import { followChanges } from './feed';
import { closeCodes, createHub } from './hub';
import type { Hub } from './hub';
import { deliver, encoded } from './listener';
import type { Listener } from './listener';

const AUTH_WITHIN_MS = 5_000;
const EXPIRY_CHECK_MS = 1_000;
const LONGEST_MESSAGE_BYTES = 4_096;
const CLOSE_WITHIN_MS = 2_000;

function readMessage(data: RawData): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

function converse(
  hub: Hub,
  listener: Listener,
  onFailure: (error: unknown) => void,
): void {
  const { socket } = listener;
  const silence = setTimeout(
    () => socket.close(closeCodes.unauthorized),
    AUTH_WITHIN_MS,
  );
  socket.once('close', () => clearTimeout(silence));
  let admission: Promise<void> | undefined;

  socket.on('message', async data => {
    const message = readMessage(data);
    if (message?.type === 'auth' && !admission) {
      clearTimeout(silence);
      admission = hub.admit(listener, message).catch(error => {
        onFailure(error);
        socket.close(closeCodes.fault);
      });
    } else if (message?.type === 'ping' && admission) {
      await admission;
      deliver(listener, encoded([{ type: 'pong' }]));
    } else {
      socket.close(closeCodes.badMessage);
    }
  });
}

export const liveRoutes: Routes = async (app, { store, clock }) => {
  const hub = createHub(store, clock);
  const onFailure = (err: unknown): void =>
    app.log.error({ err }, 'live updates failed');

  const stopFollowing = await followChanges(store, hub, onFailure);
  const expiryCheck = setInterval(hub.closeExpired, EXPIRY_CHECK_MS);
  app.addHook('onClose', async () => {
    clearInterval(expiryCheck);
    await stopFollowing();
  });

  // Public, because the token comes in the first message rather than in the address.
  app.get(
    '/live',
    { websocket: true, config: { access: 'public' } },
    (socket, request) =>
      converse(hub, { socket, wire: request.socket }, onFailure),
  );
};

// Apart, because the typings of ws lack closeTimeout.
const socketLimits = {
  maxPayload: LONGEST_MESSAGE_BYTES,
  closeTimeout: CLOSE_WITHIN_MS,
};

export const socketOptions: WebsocketPluginOptions = {
  options: socketLimits,
  errorHandler: (_error, socket) => socket.terminate(),
  preClose(done) {
    for (const socket of this.websocketServer.clients) {
      socket.close(closeCodes.goingAway);
    }
    done();
  },
};
