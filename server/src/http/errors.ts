import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiProblem } from '../problems';
import type { ProblemCode } from '../problems';

const codeByStatus: Partial<Record<number, ProblemCode>> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

function asProblem(error: FastifyError): ApiProblem {
  if (error instanceof ApiProblem) {
    return error;
  }
  if (error.validation) {
    return new ApiProblem('bad_request', { message: error.message });
  }
  const { statusCode = 500 } = error;
  return statusCode < 500
    ? new ApiProblem(codeByStatus[statusCode] ?? 'bad_request')
    : new ApiProblem('internal', { cause: error });
}

export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfterSeconds, cause } = asProblem(error);
  if (status >= 500) {
    request.log.error({ err: cause }, 'request failed');
  }
  if (retryAfterSeconds) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.code(status).send({ code, message });
}
