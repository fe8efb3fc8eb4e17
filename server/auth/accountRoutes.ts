import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../serverContext';
import { deleteSession } from './sessions';
import { deleteUser } from './users';

export function registerAccountRoutes(scope: FastifyInstance, { database }: ServerContext): void {
  scope.delete('/auth/token', async (request, reply) => {
    await deleteSession(database, request.session);
    return reply.code(204).send();
  });

  scope.delete('/account', async (request, reply) => {
    await deleteUser(database, request.session.userId);
    return reply.code(204).send();
  });
}
