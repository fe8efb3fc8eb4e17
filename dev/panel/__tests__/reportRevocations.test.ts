import { ApiClient } from '../../../mobile/services/api/apiClient';
import { createFakeBilling } from '../../fakes/fakeBilling';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { startTestServer } from '../../server/startTestServer';
import { reportRevocations } from '../reportRevocations';

let server;
let apiClient;
let billing;

async function submitNewPurchase() {
  const { entitlement } = await billing.buy('boxturtle.premium.monthly');
  await apiClient.submitPurchase(entitlement.proof);
}

beforeEach(async () => {
  server = await startTestServer();
  const { token } = await server.signIn('mover@example.com');
  apiClient = new ApiClient(server.url, { getToken: async () => token });
  billing = createFakeBilling(createMemoryStorage());
  await submitNewPurchase();
});

afterEach(() => server.close());

it('ends the account entitlement after expirePremium', async () => {
  await billing.expirePremium();

  await reportRevocations(apiClient, await billing.getRevokedTokens());

  expect((await apiClient.getEntitlement()).data.premium).toBe(false);
});

it('keeps a purchase made after expirePremium', async () => {
  await billing.expirePremium();
  await submitNewPurchase();

  await reportRevocations(apiClient, await billing.getRevokedTokens());

  expect((await apiClient.getEntitlement()).data.premium).toBe(true);
});
