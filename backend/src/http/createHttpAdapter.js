import { randomUUID } from 'node:crypto';
import { maxHeaderSize } from 'node:http';
import { ProblemError } from '@badlo/domain/errors';
import multipart from '@fastify/multipart';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { sendProblem, serializeProblemResponse } from './problem.filter';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 180_000;

/** Only a parser error is answered: a phone would take a 400 after a timeout as a final refusal. */
function handleClientError(error, socket) {
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const problem =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new ProblemError('request_too_large')
        : new ProblemError('request_malformed', { cause: error.reason });
    socket.write(serializeProblemResponse(problem, randomUUID()));
  }
  socket.destroy();
}

export function createHttpAdapter({ tls, trustProxy }) {
  const adapter = new FastifyAdapter({
    https: tls,
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // No Express-style middleware is used.
    skipMiddie: true,
    genReqId: () => randomUUID(),
    // Each route's schema limits its own parameters, and names the one that is too long.
    routerOptions: { maxParamLength: maxHeaderSize },
    // Refusing the whole body instead would let one event sink its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    clientErrorHandler: handleClientError,
    frameworkErrors: (error, request, reply) =>
      sendProblem(
        request,
        reply,
        new ProblemError('request_malformed', { cause: error.message }),
      ),
  });
  const fastify = adapter.getInstance();

  fastify.register(multipart);
  fastify.decorateRequest('caller', null);

  // A route raises its own limit with @RouteConfig({ bodyLimit }).
  fastify.addHook('onRoute', route => {
    route.bodyLimit = route.config?.bodyLimit;
  });

  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-request-id', request.id);
    if (request.method === 'DELETE') {
      sendProblem(
        request,
        reply.header('allow', 'GET, HEAD, POST, PATCH'),
        new ProblemError('deletion_refused'),
      );
    } else {
      done();
    }
  });

  // At shutdown, a connection kept alive after its last response would delay the exit.
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    if (!fastify.server.listening) reply.header('connection', 'close');
    done();
  });

  return adapter;
}
