import type { Socket } from 'node:net';
import type { ServerMessage } from '@waterops/domain';
import type { WebSocket } from 'ws';
import type { Caller } from '../accounts/callers';

const MOST_UNREAD_BYTES = 1024 * 1024;

export const closeCodes = {
  goingAway: 1001,
  fault: 1011,
  badMessage: 4400,
  unauthorized: 4401,
  notActivated: 4403,
} as const;

/** A socket whose user has been let in. */
export interface Listener {
  socket: WebSocket;
  /** The connection beneath, unless the socket is an in-process one. */
  wire?: Socket;
  caller: Caller;
}

export function encode(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** A client that has stopped reading is dropped. It catches up by sync when it returns. */
export function deliver(
  { socket, wire }: Listener,
  frames: readonly Buffer[],
): void {
  if (socket.bufferedAmount > MOST_UNREAD_BYTES) {
    return socket.terminate();
  }
  wire?.cork();
  for (const frame of frames) {
    socket.send(frame, { binary: false });
  }
  wire?.uncork();
}
