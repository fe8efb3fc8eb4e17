import { createPublicKey } from 'node:crypto';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { decodeJwt, decodeProtectedHeader, jwtVerify, type JWTPayload } from 'jose';

/** Apple's root also anchors developers' certificates; these extensions mark the App Store's. */
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

/** Its message contains no part of the token. */
export class CertificateChainError extends Error {}

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true })
  );
}

/** Returns the leaf certificate. The third entry of `x5c` is ignored: only `root` is trusted. */
async function verifyCertificateChain(
  x5c: string[],
  root: X509Certificate,
  signedAt: Date,
): Promise<X509Certificate> {
  const [encodedLeaf, encodedIntermediate] = x5c;
  if (x5c.length !== 3 || !encodedLeaf || !encodedIntermediate) {
    throw new CertificateChainError('x5c must contain 3 certificates');
  }
  const leaf = new X509Certificate(encodedLeaf);
  const intermediate = new X509Certificate(encodedIntermediate);
  if (!(await isIssuedBy(intermediate, root)) || !(await isIssuedBy(leaf, intermediate))) {
    throw new CertificateChainError('x5c does not chain to the configured root certificate');
  }
  if (!leaf.getExtension(LEAF_MARKER_OID) || !intermediate.getExtension(INTERMEDIATE_MARKER_OID)) {
    throw new CertificateChainError('x5c lacks an App Store marker extension');
  }
  const chain = [leaf, intermediate, root];
  if (!chain.every(({ notBefore, notAfter }) => notBefore <= signedAt && signedAt <= notAfter)) {
    throw new CertificateChainError('a certificate is not valid at signedDate');
  }
  return leaf;
}

/**
 * Returns the payload of `jws`; rejects unless the App Store signed it. Certificate validity is
 * checked at `signedDate`, because a yearly transaction can outlast its signing certificate.
 */
export async function verifyAppleSignature(
  jws: string,
  root: X509Certificate,
): Promise<JWTPayload> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const signedAt = new Date(Number(decodeJwt(jws).signedDate));
  const leaf = await verifyCertificateChain(x5c, root, signedAt);
  const publicKey = createPublicKey(leaf.publicKey.toString('pem'));
  const { payload } = await jwtVerify(jws, publicKey, { algorithms: ['ES256'] });
  return payload;
}
