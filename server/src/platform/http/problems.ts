import { Problem, commonProblems } from '@school-safety/core/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable } from '../database';

const MAX_FIELDS_REPORTED = 20;

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) {
    return error;
  }
  if (error.validation) {
    const fields = error.validation.slice(0, MAX_FIELDS_REPORTED).map(issue => ({
      path: issue.instancePath.slice(1).replaceAll('/', '.'),
      message: issue.message ?? 'invalid',
    }));
    return commonProblems.invalid_request({ fields });
  }
  if (isUnavailable(error)) {
    return commonProblems.unavailable();
  }
  const { statusCode = 500 } = error;
  const byStatus: Record<number, () => Problem> = {
    404: commonProblems.not_found,
    413: commonProblems.too_large,
    415: commonProblems.unsupported_type,
  };
  const otherwise = statusCode < 500 ? commonProblems.invalid_request : commonProblems.internal;
  return (byStatus[statusCode] ?? otherwise)();
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const problem = toProblem(error);
  const { status, code } = problem;
  // The route's pattern, not the address, which can hold a search for a name.
  const event = {
    route: `${request.method} ${request.routeOptions.url}`,
    userId: request.caller?.userId,
    code,
  };
  if (status >= 500) {
    request.log.error({ ...event, err: error }, 'request failed');
  } else {
    request.log[status === 403 || status === 429 ? 'warn' : 'info'](event, 'request refused');
  }
  return reply
    .status(status)
    .type('application/problem+json')
    .send(JSON.stringify(problem.toDocument()));
}
