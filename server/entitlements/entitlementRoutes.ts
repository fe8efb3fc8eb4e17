import { STORES, type EntitlementStatus } from '@boxturtle/domain';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { lockUser } from '../auth/users';
import { runTransaction } from '../database/database';
import { ApiError } from '../http/apiError';
import { parseBody } from '../http/parseBody';
import type { ServerContext } from '../serverContext';
import {
  claimPurchase,
  getEntitlementStatus,
  revokePurchase,
  updatePurchase,
} from './purchaseQueries';
import { reverifyPurchases } from './reverifyPurchases';

const purchaseProofSchema = object({
  store: string().required().oneOf(STORES),
  purchaseToken: string()
    .strict()
    .required()
    .matches(/^[ -~]*$/, 'purchaseToken must be printable ASCII'),
});

export function registerEntitlementRoutes(scope: FastifyInstance, context: ServerContext): void {
  const { database, verifyPurchase, getNow } = context;

  scope.post('/entitlement', async (request): Promise<EntitlementStatus> => {
    const { userId } = request.session;
    const proof = parseBody(purchaseProofSchema, request.body);
    const result = await verifyPurchase(proof);
    if (result.status !== 'valid') {
      request.log.warn({ store: proof.store, ...result }, 'purchase verification failed');
    }
    if (result.status === 'unavailable') {
      throw new ApiError('store_unavailable', 'We couldn’t reach the store. Try again shortly.');
    }
    if (result.status === 'invalid') {
      await revokePurchase(database, userId, proof, getNow());
      throw new ApiError('invalid_purchase', 'The store couldn’t confirm this purchase.');
    }

    const purchase = { ...proof, ...result.purchase, userId, verifiedAt: getNow() };
    return runTransaction(database, async (transaction) => {
      await lockUser(transaction, userId);
      await claimPurchase(transaction, purchase);
      await updatePurchase(transaction, purchase);
      return getEntitlementStatus(transaction, userId, getNow());
    });
  });

  scope.get('/entitlement', async ({ session }): Promise<EntitlementStatus> => {
    await reverifyPurchases(context, session.userId);
    return getEntitlementStatus(database, session.userId, getNow());
  });
}
