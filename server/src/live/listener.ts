import type { Socket } from 'node:net';
import type { ServerMessage } from '@waterops/domain';
import type { WebSocket } from 'ws';

const MOST_UNREAD_BYTES = 1024 * 1024;
const AS_TEXT = { binary: false };

export interface Listener {
  socket: WebSocket;
  /** The connection beneath the socket, unless both ends are in this process. */
  wire: Socket | undefined;
}

/** Made once, however many sockets get them. */
export function encoded(messages: readonly ServerMessage[]): Buffer[] {
  return messages.map(message => Buffer.from(JSON.stringify(message)));
}

/** A client that has stopped reading is dropped. It catches up by sync when it returns. */
export function deliver(
  { socket, wire }: Listener,
  messages: readonly Buffer[],
): void {
  if (socket.bufferedAmount > MOST_UNREAD_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    // The messages leave in one write.
    wire?.cork();
    messages.forEach(message => socket.send(message, AS_TEXT));
    wire?.uncork();
  }
}
