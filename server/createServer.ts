import fastify, { type FastifyInstance } from 'fastify';
import { registerAssistantRoute } from './assistant/assistantRoute';
import { registerAccountRoutes } from './auth/accountRoutes';
import { createCodeSender } from './auth/codeSender';
import { requireSession } from './auth/requireSession';
import { registerSignInRoutes } from './auth/signInRoutes';
import { scheduleCleanup } from './cleanup';
import type { Configuration } from './configuration';
import { openDatabase } from './database/database';
import { registerHealthRoute } from './database/healthRoute';
import { runMigrations } from './database/runMigrations';
import { registerEntitlementRoutes } from './entitlements/entitlementRoutes';
import type { PurchaseVerifier } from './entitlements/purchaseVerifier';
import { drainConnectionsOnClose } from './http/drainConnections';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { DEFAULT_LIMITS, type ServerLimits } from './limits';
import { registerPhotoRoutes } from './photos/photoRoutes';
import type { ServerContext } from './serverContext';
import { MAX_RECORD_ID_LENGTH } from './sync/recordId';
import { registerSyncRoute } from './sync/syncRoute';
import { MINUTE_MS } from './time';

export interface ServerDependencies extends Omit<Configuration, 'host' | 'port'> {
  verifyPurchase: PurchaseVerifier;
  getNow?: () => Date;
  limits?: Partial<ServerLimits>;
  log?: LogOptions;
}

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

/** Builds the API. `listen()` migrates the database first; `close()` releases every resource. */
export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const server = fastify({
    logger: createLoggerOptions(dependencies.log),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default of 10 s also applies to the onReady hook, which a long migration would exceed.
    pluginTimeout: 0,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_RECORD_ID_LENGTH },
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: handleError,
  });
  const database = openDatabase(dependencies.databaseUrl, (error) =>
    server.log.warn({ err: error }, 'database connection lost'),
  );
  const context: ServerContext = {
    database,
    authSecret: dependencies.authSecret,
    limits: { ...DEFAULT_LIMITS, ...dependencies.limits },
    sendCode: createCodeSender(dependencies.smtpUrl, dependencies.mailFrom),
    verifyPurchase: dependencies.verifyPurchase,
    getNow: dependencies.getNow ?? (() => new Date()),
  };

  server.addHook('onReady', () => runMigrations(database));
  server.addHook('onClose', () => database.$client.end());
  drainConnectionsOnClose(server);
  scheduleCleanup(server, context);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.removeContentTypeParser('text/plain');

  registerHealthRoute(server, database);
  registerSignInRoutes(server, context);
  server.register(async (authenticatedScope) => {
    requireSession(authenticatedScope, context);
    registerAccountRoutes(authenticatedScope, context);
    registerSyncRoute(authenticatedScope, context);
    registerEntitlementRoutes(authenticatedScope, context);
    registerAssistantRoute(authenticatedScope, context);
    authenticatedScope.register(async (photoScope) => registerPhotoRoutes(photoScope, context));
  });
  return server;
}
