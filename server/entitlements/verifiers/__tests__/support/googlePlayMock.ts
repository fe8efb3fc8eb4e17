import { generateKeyPairSync } from 'node:crypto';

import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const CLIENT_EMAIL = 'verifier@example.com';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Starts a loopback mock of Google's token and subscriptionsv2 endpoints. */
export async function startGooglePlayMock() {
  const server = Fastify({ forceCloseConnections: true });
  const state = {
    purchases: new Map(),
    accessTokenCount: 0,
    expiresInSeconds: 3600,
    sendResponse: null,
  };

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, body) => new URLSearchParams(body),
  );

  server.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${server.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    if (
      body.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    state.accessTokenCount += 1;
    return { access_token: `access-${state.accessTokenCount}`, expires_in: state.expiresInSeconds };
  });

  server.get(
    '/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token',
    async ({ headers, params }, reply) => {
      if (state.sendResponse) return state.sendResponse(reply);
      if (headers.authorization !== `Bearer access-${state.accessTokenCount}`) {
        return reply.code(401).send();
      }
      const purchase = state.purchases.get(params.token);
      if (!purchase) return reply.code(404).send();
      if (purchase.packageName !== params.packageName) return reply.code(400).send();
      return purchase.subscription;
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const keyFile = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return { server, state, url, keyFile };
}
