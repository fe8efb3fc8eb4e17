import { codeRequestSchema, type TokenResponse } from '@boxturtle/domain';
import type { ServerDependencies } from '@boxturtle/server/createServer';
import type { ServerLimits } from '@boxturtle/server/limits';
import type { FastifyInstance } from 'fastify';
import { createDevServer } from './createDevServer';
import { createTemporaryDatabase } from './postgres';
import { fetchBody } from './sendRequest';
import { startSmtpServer } from './startSmtpServer';

export interface TestServerOptions extends Partial<ServerDependencies> {
  /** Defaults to a free port. */
  port?: number;
}

export interface ServerInstance {
  url: string;
  close(): Promise<void>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  smtpUrl: string;
  /** Returns the latest code sent to `email`; throws when there is none. */
  readCode(email: string): string;
  signIn(email: string): Promise<TokenResponse>;
  /** Starts another API instance on the same database and SMTP server. */
  startInstance(overrides?: TestServerOptions): Promise<ServerInstance>;
  /** Stops every instance and the SMTP server, and drops the database. */
  close(): Promise<void>;
}

/** Pass as `limits` to sign in any number of times. */
export const UNLIMITED_SIGN_INS: Partial<ServerLimits> = {
  codeRequestsPerEmail: Infinity,
  codeRequestsPerIpAddress: Infinity,
  tokenRequestsPerIpAddress: Infinity,
};

/** Starts the API on loopback with a database and an SMTP server of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const codesByEmail = new Map<string, string>();
  const smtpServer = await startSmtpServer((email, code) => codesByEmail.set(email, code));
  const serviceUrls = { databaseUrl: database.url, smtpUrl: smtpServer.url };
  const instances: FastifyInstance[] = [];

  async function startInstance(overrides: TestServerOptions = {}): Promise<ServerInstance> {
    const instance = createDevServer({
      ...serviceUrls,
      log: { level: 'silent' },
      ...options,
      ...overrides,
    });
    instances.push(instance);
    const url = await instance.listen({ host: '127.0.0.1', port: overrides.port ?? 0 });
    return { url, close: () => instance.close() };
  }

  async function close(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.close()));
    await smtpServer.close();
    await database.drop();
  }

  const { url } = await startInstance(options).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  function readCode(email: string): string {
    const code = codesByEmail.get(codeRequestSchema.cast({ email }).email);
    if (code === undefined) throw new Error(`no sign-in code was sent to email "${email}"`);
    return code;
  }

  async function signIn(email: string): Promise<TokenResponse> {
    await fetchBody(url, 'POST /auth/code', { body: { email } });
    return fetchBody(url, 'POST /auth/token', { body: { email, code: readCode(email) } });
  }

  return { url, ...serviceUrls, readCode, signIn, startInstance, close };
}
