import { serverMessageSchema } from '@waterops/domain';
import type { ClientMessage, ServerMessage } from '@waterops/domain';
import { buffers, eventChannel } from 'redux-saga';
import type { EventChannel } from 'redux-saga';
import type { Services } from '../state/types';

// Events that overflow are not lost: the sync that follows brings their rows.
const BUFFERED_EVENTS = 1_000;

export type SocketEvent = ServerMessage | { type: 'closed' };

export interface Connection {
  /** Closing it closes the socket. */
  events: EventChannel<SocketEvent>;
  send(message: ClientMessage): void;
}

/** A message from a later release at least says that something has changed. */
function decode(data: string): ServerMessage {
  try {
    return serverMessageSchema.parse(JSON.parse(data));
  } catch {
    return { type: 'sync.needed' };
  }
}

export function connect(
  { serverUrl, openSocket, credentials }: Services,
  seen: string | null,
): Connection {
  const socket = openSocket(
    `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`,
  );
  const send = (message: ClientMessage): void =>
    socket.send(JSON.stringify(message));
  const events = eventChannel<SocketEvent>(emit => {
    socket.onopen = () =>
      send({
        type: 'auth',
        accessToken: credentials.tokens?.accessToken ?? '',
        seen,
      });
    socket.onmessage = ({ data }) => emit(decode(data));
    socket.onerror = socket.onclose = () => emit({ type: 'closed' });
    return () => socket.close();
  }, buffers.sliding(BUFFERED_EVENTS));
  return { events, send };
}
