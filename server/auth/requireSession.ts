import type { FastifyInstance } from 'fastify';
import { createUnauthorizedError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that was passed to `requireSession`. */
    session: Session;
  }
}

/** Answers 401, before the body is read, to requests in `scope` without a valid bearer token. */
export function requireSession(scope: FastifyInstance, { database, getNow }: ServerContext): void {
  scope.decorateRequest('session');
  scope.addHook('preParsing', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await resumeSession(database, token, getNow()));
    if (!session) throw createUnauthorizedError();
    request.session = session;
    // URLs are the same for every account, so a device's HTTP cache must not store responses.
    reply.header('cache-control', 'no-store');
  });
}
