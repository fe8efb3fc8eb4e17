import { createServer, type ServerDependencies } from '@boxturtle/server/createServer';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { verifyFakePurchase } from '../fakes/verifyFakePurchase';

export type DevServerOptions = Partial<ServerDependencies> &
  Pick<ServerDependencies, 'databaseUrl' | 'smtpUrl'>;

export const DEV_AUTH_SECRET = 'boxturtle-development-auth-secret';
export const DEV_MAIL_FROM = 'Boxturtle <sign-in@boxturtle.test>';

/** Builds the API with the fake purchase verifier, and with CORS for the browser preview. */
export function createDevServer(options: DevServerOptions): FastifyInstance {
  const server = createServer({
    authSecret: DEV_AUTH_SECRET,
    mailFrom: DEV_MAIL_FROM,
    verifyPurchase: verifyFakePurchase,
    ...options,
  });
  server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 3600 });
  return server;
}
