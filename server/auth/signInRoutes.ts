import { codeRequestSchema, tokenRequestSchema, type TokenResponse } from '@boxturtle/domain';
import type { FastifyInstance } from 'fastify';
import { runTransaction } from '../database/database';
import { ApiError } from '../http/apiError';
import { parseBody } from '../http/parseBody';
import type { ServerLimits } from '../limits';
import { countRequest } from '../rateLimits/rateLimits';
import type { ServerContext } from '../serverContext';
import { MINUTE_MS } from '../time';
import { getClientNetwork } from './getClientNetwork';
import { createKeyedHash } from './keyedHash';
import { createSession } from './sessions';
import { generateCode, hashCode, redeemCode, saveCode } from './signInCodes';
import { findOrCreateUser } from './users';

const RATE_LIMIT_WINDOW_MS = 30 * MINUTE_MS;

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, authSecret, limits, sendCode, getNow } = context;

  async function enforceRateLimit(limitName: keyof ServerLimits, subject: string): Promise<void> {
    const key = `${limitName}:${createKeyedHash(authSecret, subject)}`;
    const { requestCount, resetAt } = await countRequest(
      database,
      key,
      RATE_LIMIT_WINDOW_MS,
      getNow(),
    );
    if (requestCount > limits[limitName]) {
      throw new ApiError('rate_limited', 'Too many tries. Please wait a little while.', {
        resetAt,
      });
    }
  }

  server.post('/auth/code', async (request, reply) => {
    const { email } = parseBody(codeRequestSchema, request.body);
    await enforceRateLimit('codeRequestsPerIpAddress', getClientNetwork(request.ip));
    await enforceRateLimit('codeRequestsPerEmail', email);

    const code = generateCode();
    // Sent before it is saved, so a failed resend leaves the previous code valid.
    await sendCode(email, code);
    await saveCode(database, hashCode(authSecret, email, code), getNow());
    return reply.code(204).send();
  });

  server.post('/auth/token', async (request): Promise<TokenResponse> => {
    const { email, code } = parseBody(tokenRequestSchema, request.body);
    await enforceRateLimit('tokenRequestsPerIpAddress', getClientNetwork(request.ip));

    const response = await runTransaction(database, async (transaction) => {
      const isRedeemed = await redeemCode(transaction, hashCode(authSecret, email, code), getNow());
      // Throwing here would roll back the attempt count.
      if (!isRedeemed) return undefined;
      const user = await findOrCreateUser(transaction, email);
      return { token: await createSession(transaction, user.id, getNow()), userId: user.id };
    });
    if (!response) {
      throw new ApiError('invalid_code', 'That code didn’t work. Check it, or ask for a new one.');
    }
    return response;
  });
}
