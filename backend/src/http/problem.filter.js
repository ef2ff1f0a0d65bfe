import { STATUS_CODES } from 'node:http';
import { ProblemError } from '@badlo/domain/errors';
import { Catch, Dependencies, HttpException } from '@nestjs/common';
import { LOGGER } from '../config/tokens';

const PROBLEM_MEDIA_TYPE = 'application/problem+json';

function buildProblemBody({ status, code, message, params }, requestId) {
  return {
    type: 'about:blank',
    title: STATUS_CODES[status],
    status,
    code,
    detail: message,
    params,
    requestId,
  };
}

export function sendProblem(request, reply, problem) {
  const { status, params } = problem;
  if (params.retryAfterSeconds)
    reply.header('retry-after', params.retryAfterSeconds);
  reply
    .status(status)
    .type(PROBLEM_MEDIA_TYPE)
    .header('cache-control', 'no-store')
    .send(buildProblemBody(problem, request.id));
}

/** Returns a whole HTTP response, for a request that Node refused before Fastify could reply. */
export function serializeProblemResponse(problem, requestId) {
  const body = JSON.stringify(buildProblemBody(problem, requestId));
  return [
    `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
    `content-type: ${PROBLEM_MEDIA_TYPE}`,
    `content-length: ${Buffer.byteLength(body)}`,
    'cache-control: no-store',
    'connection: close',
    '',
    body,
  ].join('\r\n');
}

function toProblem(error) {
  if (error instanceof ProblemError) return error;
  // Nest and Fastify raise these before a handler runs.
  const status =
    error instanceof HttpException ? error.getStatus() : error.statusCode;
  if (status === 404) return new ProblemError('route_not_found');
  if (status === 413) return new ProblemError('request_too_large');
  if (status >= 400 && status < 500)
    return new ProblemError('request_malformed', { cause: error.message });
  return new ProblemError('internal_error');
}

/** Turns every error into problem JSON. An unexpected one is logged and reveals nothing. */
@Catch()
@Dependencies(LOGGER)
export class ProblemFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const http = host.switchToHttp();
    const request = http.getRequest();
    const problem = toProblem(error);
    if (problem.status >= 500)
      this.logger.error(
        { requestId: request.id, err: error },
        'request failed',
      );
    sendProblem(request, http.getResponse(), problem);
  }
}
