import { createHash } from 'node:crypto';

import maxBy from 'lodash/maxBy';

import type { PurchaseVerifier, VerificationResult } from '../purchaseVerifier';
import {
  createGooglePlayClient,
  GoogleResponseError,
  type GoogleSettings,
  type GoogleSubscription,
} from './googlePlayClient';
import { validatePurchase } from './validatePurchase';

/** A canceled subscription does not renew, but stays paid until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

function validateSubscription(
  { subscriptionState, lineItems }: GoogleSubscription,
  purchaseToken: string,
): VerificationResult {
  if (!ENTITLED_STATES.includes(subscriptionState)) {
    return { status: 'invalid', reason: `subscriptionState is ${subscriptionState}` };
  }
  const lineItem = maxBy(lineItems, ({ expiryTime }) => expiryTime);
  if (!lineItem?.expiryTime) return { status: 'invalid', reason: 'no line item has an expiryTime' };
  return validatePurchase({
    // The token is constant across renewals. Its hash has a fixed length and is not a proof.
    purchaseId: createHash('sha256').update(purchaseToken).digest('hex'),
    productId: lineItem.productId,
    expiresAt: lineItem.expiryTime,
  });
}

export function createGoogleVerifier(settings: GoogleSettings): PurchaseVerifier {
  const client = createGooglePlayClient(settings);

  return async ({ purchaseToken }) => {
    try {
      const subscription = await client.getSubscription(purchaseToken);
      return subscription
        ? validateSubscription(subscription, purchaseToken)
        : { status: 'invalid', reason: `purchaseToken is unknown for "${settings.packageName}"` };
    } catch (error) {
      const reason =
        error instanceof GoogleResponseError ? error.message : 'Google returned no valid response';
      return { status: 'unavailable', reason };
    }
  };
}
