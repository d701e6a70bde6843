import type { Duplex } from 'node:stream';
import type { ServerMessage } from '@waterops/domain';
import * as ws from 'ws';

const MOST_UNREAD_BYTES = 1024 * 1024;
const WHOLE_TEXT_FRAME = { fin: true, opcode: 1, mask: false };

// The typings of ws leave out its framing and the stream beneath a socket.
declare module 'ws' {
  const Sender: {
    frame(data: Buffer, options: typeof WHOLE_TEXT_FRAME): Buffer[];
  };
}
type WiredSocket = ws.WebSocket & { _socket: Duplex };

/** The bytes on the wire, made once however many sockets get them. */
export function framed(messages: readonly ServerMessage[]): Buffer {
  return Buffer.concat(
    messages.flatMap(message =>
      ws.Sender.frame(Buffer.from(JSON.stringify(message)), WHOLE_TEXT_FRAME),
    ),
  );
}

/** A client that has stopped reading is dropped. It catches up by sync when it returns. */
export function deliver(socket: ws.WebSocket, frames: Buffer): void {
  if (socket.bufferedAmount > MOST_UNREAD_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    (socket as WiredSocket)._socket.write(frames);
  }
}
