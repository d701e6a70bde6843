import type { FastifyReply, FastifyRequest } from 'fastify';
import { destination, pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

const MOST_UNWRITTEN_BYTES = 16 * 1024 * 1024;

/** Standard output. While it takes nothing, as on a full disk, lines wait in memory and then are dropped. */
export function logOutput(): DestinationStream {
  const output = destination({ sync: false, maxLength: MOST_UNWRITTEN_BYTES });
  // Each later line tries the disk again, even one that there is no room to keep.
  output.on('error', () => undefined).on('drop', () => output.write(''));
  // On exit, pino would retry the unwritten lines for ever.
  process.prependOnceListener('exit', () => output.destroy());
  return output;
}

/** A database's message can quote the row that it refused, so no message is logged. */
function withoutMessage(error: unknown): object {
  const { name, code, stack, message }: Partial<NodeJS.ErrnoException> =
    Object(error);
  const frames = stack
    ?.replace(message ?? '', '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
  return { name, code, frames };
}

export function createLogger(level: string, output: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: {
        err: withoutMessage,
        req: ({ method }: FastifyRequest) => ({ method }),
      },
    },
    output,
  );
}

/** Names the route, never the address, whose query holds what users typed. */
export async function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const { method, routeOptions } = request;
  const isRoutine = method !== 'POST' && reply.statusCode < 400;
  request.log[isRoutine ? 'debug' : 'info'](
    {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.user.id,
      address: request.socket && request.ip,
    },
    'request',
  );
}
