import { SignJWT } from 'jose';

import { createStoreVerifier } from '../createStoreVerifier';
import { createCertificateChain } from './support/certificateChain';

const TRANSACTION = {
  bundleId: 'app.boxturtle.mobile',
  productId: 'boxturtle.premium.yearly',
  transactionId: '2002',
  originalTransactionId: '2001',
  environment: 'Production',
  signedDate: Date.parse('2025-06-01'),
  expiresDate: Date.parse('2100-01-01'),
};
const INVALID_JWS = 'purchaseToken is not a valid ES256 JWS';
const UNTRUSTED_CHAIN = 'x5c does not chain to the configured root certificate';
const MISSING_MARKER = 'x5c lacks an App Store marker extension';
const INVALID_DATE = 'a certificate is not valid at signedDate';

let chain;
let untrustedChain;

function signTransaction({ leaf, intermediate, root }, overrides = {}) {
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return new SignJWT({ ...TRANSACTION, ...overrides })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey);
}

function verifyToken(purchaseToken, rootCertificate = chain.root.certificate.toString('base64')) {
  const verifyPurchase = createStoreVerifier({
    APPLE_BUNDLE_ID: 'app.boxturtle.mobile',
    APPLE_ROOT_CERTIFICATE: rootCertificate,
  });
  return verifyPurchase({ store: 'apple', purchaseToken });
}

function modifySegment(jws, index, overrides) {
  const segments = jws.split('.');
  const fields = JSON.parse(Buffer.from(segments[index], 'base64url').toString());
  segments[index] = Buffer.from(JSON.stringify({ ...fields, ...overrides })).toString('base64url');
  return segments.join('.');
}

beforeAll(async () => {
  chain = await createCertificateChain();
  untrustedChain = await createCertificateChain();
});

it.each(['Production', 'Sandbox'])('accepts a %s transaction', async (environment) => {
  const token = await signTransaction(chain, { environment });

  expect(await verifyToken(token)).toEqual({
    status: 'valid',
    purchase: {
      purchaseId: '2001',
      productId: 'boxturtle.premium.yearly',
      expiresAt: new Date('2100-01-01'),
    },
  });
});

it('reads a root certificate that contains line breaks', async () => {
  const rootCertificate = chain.root.certificate.toString('base64').replace(/.{76}/g, '$&\n');
  const token = await signTransaction(chain);

  const result = await verifyToken(token, rootCertificate);

  expect(result.status).toBe('valid');
});

it('accepts a leaf certificate that expired after signedDate', async () => {
  const expiredChain = await createCertificateChain({ leaf: { notAfter: '2025-07-01' } });
  const token = await signTransaction(expiredChain);

  const result = await verifyToken(token, expiredChain.root.certificate.toString('base64'));

  expect(result.status).toBe('valid');
});

it.each([
  [{ expiresDate: Date.parse('2025-07-01') }, 'purchase expired at 2025-07-01T00:00:00.000Z'],
  [{ revocationDate: Date.parse('2025-06-01') }, 'transaction has a revocationDate'],
  [{ bundleId: 'com.example' }, 'bundleId "com.example" is not "app.boxturtle.mobile"'],
  [{ productId: 'other.product' }, 'productId "other.product" is not a premium product'],
  [{ expiresDate: undefined }, 'payload is not a subscription transaction'],
  [{ signedDate: undefined }, INVALID_DATE],
])('rejects a transaction with %p', async (overrides, reason) => {
  const token = await signTransaction(chain, overrides);

  expect(await verifyToken(token)).toEqual({ status: 'invalid', reason });
});

it.each([
  [{ leaf: { oids: [] } }, MISSING_MARKER],
  [{ intermediate: { oids: [] } }, MISSING_MARKER],
  [{ intermediate: { isAuthority: false } }, UNTRUSTED_CHAIN],
  [{ leaf: { notAfter: '2025-05-31' } }, INVALID_DATE],
  [{ leaf: { notBefore: '2025-06-02' } }, INVALID_DATE],
  [{ intermediate: { notAfter: '2025-05-31' } }, INVALID_DATE],
  [{ root: { notAfter: '2025-05-31' } }, INVALID_DATE],
])('rejects a chain with %j', async (overrides, reason) => {
  const invalidChain = await createCertificateChain(overrides);
  const token = await signTransaction(invalidChain);

  const result = await verifyToken(token, invalidChain.root.certificate.toString('base64'));

  expect(result).toEqual({ status: 'invalid', reason });
});

it.each([[['leaf']], [['leaf', 'intermediate']], [['leaf', 'intermediate', 'root']]])(
  'rejects forged certificates for %j',
  async (roles) => {
    const forgedCertificates = Object.fromEntries(
      roles.map((role) => [role, untrustedChain[role]]),
    );
    const token = await signTransaction({ ...chain, ...forgedCertificates });

    expect(await verifyToken(token)).toEqual({ status: 'invalid', reason: UNTRUSTED_CHAIN });
  },
);

it('rejects a signature by a key other than the leaf key', async () => {
  const leaf = { ...chain.leaf, privateKey: untrustedChain.leaf.privateKey };
  const token = await signTransaction({ ...chain, leaf });

  expect(await verifyToken(token)).toEqual({ status: 'invalid', reason: INVALID_JWS });
});

it('rejects a payload modified after signing', async () => {
  const token = modifySegment(await signTransaction(chain), 1, { originalTransactionId: '3001' });

  expect(await verifyToken(token)).toEqual({ status: 'invalid', reason: INVALID_JWS });
});

it.each([
  [{ alg: 'none' }, INVALID_JWS],
  [{ x5c: ['a', 'b', 'c'] }, INVALID_JWS],
  [{ x5c: undefined }, 'x5c must contain 3 certificates'],
])('rejects a header with %p', async (overrides, reason) => {
  const token = modifySegment(await signTransaction(chain), 0, overrides);

  expect(await verifyToken(token)).toEqual({ status: 'invalid', reason });
});

it.each(['', 'a.b.c', 'fake:a1:boxturtle.premium.yearly:9999999999999'])(
  'rejects the token %j',
  async (token) => {
    expect(await verifyToken(token)).toEqual({ status: 'invalid', reason: INVALID_JWS });
  },
);
