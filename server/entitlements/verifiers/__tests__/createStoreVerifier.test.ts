import { createStoreVerifier } from '../createStoreVerifier';

const APP_ID = 'app.boxturtle.mobile';

it.each(['apple', 'google'])('rejects a proof when %s is not configured', async (store) => {
  const verifyPurchase = createStoreVerifier({});

  const result = await verifyPurchase({ store, purchaseToken: 'abc' });

  expect(result).toEqual({ status: 'invalid', reason: `store "${store}" is not configured` });
});

it.each([
  ['APPLE_ROOT_CERTIFICATE', { APPLE_BUNDLE_ID: APP_ID }],
  ['APPLE_BUNDLE_ID', { APPLE_ROOT_CERTIFICATE: 'MIIC' }],
  ['GOOGLE_SERVICE_ACCOUNT_KEY', { GOOGLE_PACKAGE_NAME: APP_ID }],
  ['GOOGLE_PACKAGE_NAME', { GOOGLE_SERVICE_ACCOUNT_KEY: '{}', GOOGLE_PACKAGE_NAME: ' ' }],
])('names the missing variable %s', (name, environment) => {
  expect(() => createStoreVerifier(environment)).toThrow(`environment variable ${name} is missing`);
});

it('names a malformed root certificate', () => {
  const environment = { APPLE_BUNDLE_ID: APP_ID, APPLE_ROOT_CERTIFICATE: 'AppleRootCA-G3.cer' };

  expect(() => createStoreVerifier(environment)).toThrow(
    'APPLE_ROOT_CERTIFICATE must be a certificate',
  );
});

it.each(['secret', '{"private_key":"secret"}'])(
  'names the malformed service account key %s without quoting it',
  (key) => {
    const environment = { GOOGLE_PACKAGE_NAME: APP_ID, GOOGLE_SERVICE_ACCOUNT_KEY: key };

    expect(() => createStoreVerifier(environment)).toThrow(
      new Error(
        'environment variable GOOGLE_SERVICE_ACCOUNT_KEY must be JSON with client_email, private_key and token_uri',
      ),
    );
  },
);
