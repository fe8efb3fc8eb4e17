import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ASN1_NULL = new Uint8Array([5, 0]);

const CERTIFICATE_DEFAULTS = {
  root: { namedCurve: 'P-384', isAuthority: true, oids: [] },
  intermediate: { namedCurve: 'P-384', isAuthority: true, oids: ['1.2.840.113635.100.6.2.1'] },
  leaf: { namedCurve: 'P-256', isAuthority: false, oids: ['1.2.840.113635.100.6.11.1'] },
};

async function createCertificate(role, overrides, issuer) {
  const {
    namedCurve,
    isAuthority,
    oids,
    notBefore = '2020-01-01',
    notAfter = '2045-01-01',
  } = { ...CERTIFICATE_DEFAULTS[role], ...overrides[role] };
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve },
    true,
    ['sign', 'verify'],
  );
  const subject = `CN=Test ${role}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(notBefore),
    notAfter: new Date(notAfter),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...oids.map((oid) => new Extension(oid, false, ASN1_NULL)),
    ],
  });
  return { certificate, privateKey };
}

/** Creates a chain structured like the App Store's. `overrides` is keyed by certificate role. */
export async function createCertificateChain(overrides = {}) {
  const root = await createCertificate('root', overrides);
  const intermediate = await createCertificate('intermediate', overrides, root);
  const leaf = await createCertificate('leaf', overrides, intermediate);
  return { root, intermediate, leaf };
}
