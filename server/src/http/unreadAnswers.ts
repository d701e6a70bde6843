import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    unreadAnswers: UnreadAnswers;
  }
}

export interface ReaderLimits {
  /** A caller that takes nothing for this long is dropped, after twice as long at most. */
  stallMs: number;
  unreadBytes: number;
}

const defaultLimits: ReaderLimits = {
  stallMs: 30_000,
  unreadBytes: 128 * 1024 * 1024,
};

/** The system takes a shorter answer off our hands at once. */
const LONG_ANSWER = 16 * 1024;

/** Bounds the memory that slow readers hold. Past the bound, those that have held it longest are dropped. */
class UnreadAnswers {
  private bytes = 0;
  private readonly readersOf = new Map<Buffer, Set<ServerResponse>>();

  constructor(private readonly mostBytes: number) {}

  /** A buffer that many are reading counts once. */
  hold(buffer: Buffer, response: ServerResponse): void {
    if (response.destroyed) {
      return;
    }
    const readers = this.readersOf.get(buffer) ?? this.admit(buffer);
    readers.add(response);
    response.once('close', () => {
      if (readers.delete(response) && readers.size === 0) {
        this.release(buffer);
      }
    });
  }

  private admit(buffer: Buffer): Set<ServerResponse> {
    this.bytes += buffer.length;
    for (const [oldest, stalled] of this.readersOf) {
      if (this.bytes <= this.mostBytes) {
        break;
      }
      stalled.forEach(response => response.destroy());
      stalled.clear();
      this.release(oldest);
    }
    const readers = new Set<ServerResponse>();
    this.readersOf.set(buffer, readers);
    return readers;
  }

  private release(buffer: Buffer): void {
    this.readersOf.delete(buffer);
    this.bytes -= buffer.length;
  }
}

/** Covers every route. One that streams from memory must `hold` that memory itself. */
export function dropStalledReaders(
  app: FastifyInstance,
  { stallMs, unreadBytes } = defaultLimits,
): void {
  app.decorate('unreadAnswers', new UnreadAnswers(unreadBytes));
  app.addHook('onSend', (_request, { raw }, payload, done) => {
    raw.setTimeout(stallMs, () => raw.destroy());
    // The socket would keep both a string and its bytes.
    const body =
      typeof payload === 'string' && payload.length > LONG_ANSWER
        ? Buffer.from(payload)
        : payload;
    if (Buffer.isBuffer(body)) {
      app.unreadAnswers.hold(body, raw);
    }
    done(null, body);
  });
}
