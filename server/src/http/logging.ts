import type { FastifyReply, FastifyRequest } from 'fastify';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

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

export function createLogger(
  level: string,
  destination: DestinationStream,
): Logger {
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
    destination,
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
