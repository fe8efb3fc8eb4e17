import { createPrivateKey, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { array, date, number, object, string, type InferType } from 'yup';

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

export interface GoogleSettings {
  packageName: string;
  serviceAccount: ServiceAccount;
  apiUrl: string;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 5_000;
const TOKEN_REFRESH_MARGIN_MS = 60_000;
/** Returned for a purchase token that is malformed, of another app, unknown or long expired. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const serviceAccountSchema = object({
  client_email: string().required(),
  private_key: string().required(),
  token_uri: string().required(),
});
const accessTokenSchema = object({
  access_token: string().required(),
  expires_in: number().required(),
});
const subscriptionSchema = object({
  subscriptionState: string().required(),
  lineItems: array(object({ productId: string().required(), expiryTime: date() })).default([]),
});

export type GoogleSubscription = InferType<typeof subscriptionSchema>;

interface AccessToken {
  value: string;
  refreshAtMs: number;
}

interface GooglePlayClient {
  /** Returns null when the app has no purchase with `purchaseToken`. */
  getSubscription(purchaseToken: string): Promise<GoogleSubscription | null>;
}

/** Its message contains no token. */
export class GoogleResponseError extends Error {
  constructor(endpointName: string, status: number) {
    super(`Google ${endpointName} endpoint returned status ${status}`);
  }
}

export function parseServiceAccount(keyFileJson: string): ServiceAccount {
  const keyFile = serviceAccountSchema.validateSync(JSON.parse(keyFileJson));
  return {
    email: keyFile.client_email,
    privateKey: createPrivateKey(keyFile.private_key),
    tokenUrl: keyFile.token_uri,
  };
}

async function requestAccessToken(serviceAccount: ServiceAccount): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.email)
    .setAudience(serviceAccount.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(serviceAccount.privateKey);
  const response = await fetch(serviceAccount.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new GoogleResponseError('token', response.status);
  const body = await accessTokenSchema.validate(await response.json());
  return {
    value: body.access_token,
    refreshAtMs: Date.now() + body.expires_in * 1000 - TOKEN_REFRESH_MARGIN_MS,
  };
}

export function createGooglePlayClient(settings: GoogleSettings): GooglePlayClient {
  const { apiUrl, packageName, serviceAccount } = settings;
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  let accessToken: AccessToken | null = null;

  return {
    async getSubscription(purchaseToken) {
      if (!accessToken || accessToken.refreshAtMs <= Date.now()) {
        accessToken = await requestAccessToken(serviceAccount);
      }
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await fetch(url, {
        headers: { authorization: `Bearer ${accessToken.value}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) return null;
      if (response.status === 401) accessToken = null;
      if (!response.ok) throw new GoogleResponseError('subscriptionsv2', response.status);
      return subscriptionSchema.validate(await response.json());
    },
  };
}
