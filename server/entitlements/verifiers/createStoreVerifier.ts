import type { Store } from '@boxturtle/domain';
import { X509Certificate } from '@peculiar/x509';

import type { PurchaseVerifier } from '../purchaseVerifier';
import { createAppleVerifier } from './appleVerifier';
import { parseServiceAccount } from './googlePlayClient';
import { createGoogleVerifier } from './googleVerifier';

const GOOGLE_API_URL = 'https://androidpublisher.googleapis.com';

function readVariable(environment: NodeJS.ProcessEnv, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`environment variable ${name} is missing`);
  return value;
}

function parseVariable<Value>(
  environment: NodeJS.ProcessEnv,
  name: string,
  expectedFormat: string,
  parseValue: (text: string) => Value,
): Value {
  const text = readVariable(environment, name);
  try {
    return parseValue(text);
  } catch {
    // The parser's error is omitted because it can quote a private key.
    throw new Error(`environment variable ${name} must be ${expectedFormat}`);
  }
}

function configureAppleVerifier(environment: NodeJS.ProcessEnv): PurchaseVerifier | null {
  if (!environment.APPLE_BUNDLE_ID && !environment.APPLE_ROOT_CERTIFICATE) return null;
  return createAppleVerifier({
    bundleId: readVariable(environment, 'APPLE_BUNDLE_ID'),
    rootCertificate: parseVariable(
      environment,
      'APPLE_ROOT_CERTIFICATE',
      'a certificate in base64-encoded DER format',
      (text) => new X509Certificate(Buffer.from(text, 'base64')),
    ),
  });
}

function configureGoogleVerifier(
  environment: NodeJS.ProcessEnv,
  apiUrl: string,
): PurchaseVerifier | null {
  if (!environment.GOOGLE_PACKAGE_NAME && !environment.GOOGLE_SERVICE_ACCOUNT_KEY) return null;
  return createGoogleVerifier({
    apiUrl,
    packageName: readVariable(environment, 'GOOGLE_PACKAGE_NAME'),
    serviceAccount: parseVariable(
      environment,
      'GOOGLE_SERVICE_ACCOUNT_KEY',
      'JSON with client_email, private_key and token_uri',
      parseServiceAccount,
    ),
  });
}

/**
 * Throws when a store's variables are incomplete or malformed. Every proof for a store with no
 * variables is invalid.
 */
export function createStoreVerifier(
  environment: NodeJS.ProcessEnv,
  googleApiUrl: string = GOOGLE_API_URL,
): PurchaseVerifier {
  const verifiers: Record<Store, PurchaseVerifier | null> = {
    apple: configureAppleVerifier(environment),
    google: configureGoogleVerifier(environment, googleApiUrl),
  };

  return async (proof) => {
    const verifyPurchase = verifiers[proof.store];
    return verifyPurchase
      ? verifyPurchase(proof)
      : { status: 'invalid', reason: `store "${proof.store}" is not configured` };
  };
}
