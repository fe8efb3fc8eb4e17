import type { X509Certificate } from '@peculiar/x509';
import { number, object, string } from 'yup';

import type { PurchaseVerifier, VerificationResult } from '../purchaseVerifier';
import { CertificateChainError, verifyAppleSignature } from './appleSignature';
import { validatePurchase } from './validatePurchase';

export interface AppleSettings {
  bundleId: string;
  rootCertificate: X509Certificate;
}

const transactionSchema = object({
  bundleId: string().required(),
  productId: string().required(),
  originalTransactionId: string().required(),
  expiresDate: number().required(),
  revocationDate: number(),
});

function validateTransaction(transaction: unknown, bundleId: string): VerificationResult {
  if (!transactionSchema.isValidSync(transaction, { strict: true })) {
    return { status: 'invalid', reason: 'payload is not a subscription transaction' };
  }
  if (transaction.bundleId !== bundleId) {
    return { status: 'invalid', reason: `bundleId "${transaction.bundleId}" is not "${bundleId}"` };
  }
  if (transaction.revocationDate !== undefined) {
    return { status: 'invalid', reason: 'transaction has a revocationDate' };
  }
  return validatePurchase({
    purchaseId: transaction.originalTransactionId,
    productId: transaction.productId,
    expiresAt: new Date(transaction.expiresDate),
  });
}

export function createAppleVerifier({
  bundleId,
  rootCertificate,
}: AppleSettings): PurchaseVerifier {
  return async ({ purchaseToken }) => {
    try {
      const payload = await verifyAppleSignature(purchaseToken, rootCertificate);
      return validateTransaction(payload, bundleId);
    } catch (error) {
      const reason =
        error instanceof CertificateChainError
          ? error.message
          : 'purchaseToken is not a valid ES256 JWS';
      return { status: 'invalid', reason };
    }
  };
}
