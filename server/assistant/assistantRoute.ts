import {
  assistantRequestSchema,
  DAILY_QUESTION_LIMIT,
  type AssistantResponse,
} from '@boxturtle/domain';
import type { FastifyInstance } from 'fastify';
import { runTransaction } from '../database/database';
import { getEntitlementStatus } from '../entitlements/purchaseQueries';
import { ApiError } from '../http/apiError';
import { parseBody } from '../http/parseBody';
import { countRequest } from '../rateLimits/rateLimits';
import type { ServerContext } from '../serverContext';
import { DAY_MS } from '../time';
import { answerQuestion } from './answerQuestion';

export function registerAssistantRoute(scope: FastifyInstance, context: ServerContext): void {
  const { database, getNow } = context;

  scope.post('/assistant', async (request): Promise<AssistantResponse> => {
    const { userId } = request.session;
    const { premium } = await getEntitlementStatus(database, userId, getNow());
    if (!premium) throw new ApiError('premium_required', 'The assistant is part of Premium.');
    const question = parseBody(assistantRequestSchema, request.body);

    // Any error rolls the transaction back, so only answered questions count.
    return runTransaction(database, async (transaction) => {
      const quota = await countRequest(transaction, `questionsPerUser:${userId}`, DAY_MS, getNow());
      if (quota.requestCount > DAILY_QUESTION_LIMIT) {
        const message = `You’ve asked all ${DAILY_QUESTION_LIMIT} of today’s questions.`;
        throw new ApiError('daily_limit_reached', message, { resetAt: quota.resetAt });
      }
      return answerQuestion(question);
    });
  });
}
