import { getDateFromToday } from '../dev/samples/recordBuilders';
import { buildPurchaseProof } from '../dev/server/buildPurchaseProof';
import { generateEmail } from '../dev/server/generateEmail';
import { startSmtpServer } from '../dev/server/startSmtpServer';
import { ApiClient } from '../mobile/services/api/apiClient';
import { setUpDevices } from './support/setUpDevices';

const QUESTION = {
  text: 'How much should I tip movers?',
  type: 'house',
  date: getDateFromToday(30),
  percentDone: 25,
};

const { getServer, createSignedInDevice } = setUpDevices({ codeRequestsPerEmail: 1 });

async function createSignedInClient() {
  return (await createSignedInDevice()).app.transport;
}

it('reads the entitlement of a submitted purchase', async () => {
  const client = await createSignedInClient();
  await client.submitPurchase(buildPurchaseProof());

  const result = await client.getEntitlement();

  expect(result).toMatchObject({ ok: true, data: { premium: true } });
});

it('returns the answer of the assistant', async () => {
  const client = await createSignedInClient();
  await client.submitPurchase(buildPurchaseProof());

  const result = await client.askAssistant(QUESTION);

  expect(result.data.text).toMatch(/tip/i);
});

it('reports a refused request with its code', async () => {
  const client = await createSignedInClient();

  const { failure } = await client.askAssistant(QUESTION);

  expect(failure).toEqual({ kind: 'rejected', code: 'premium_required' });
});

it('reports a rate limit with the instant of its reset', async () => {
  const client = new ApiClient(getServer().url);
  const email = generateEmail();
  await client.requestCode(email);

  const { failure } = await client.requestCode(email);

  expect(failure).toMatchObject({ kind: 'rateLimited', resetAt: expect.stringMatching(/Z$/) });
});

it('reports an SMTP failure as a server error', async () => {
  const smtpServer = await startSmtpServer(() => {
    throw new Error('mailbox unavailable');
  });
  const instance = await getServer().startInstance({ smtpUrl: smtpServer.url });

  const { failure } = await new ApiClient(instance.url).requestCode(generateEmail());
  await instance.close();
  await smtpServer.close();

  expect(failure).toEqual({ kind: 'serverError', code: 'mail_unavailable' });
});

it('reports a stopped server as unreachable', async () => {
  const instance = await getServer().startInstance();
  await instance.close();

  const { failure } = await new ApiClient(instance.url).requestCode(generateEmail());

  expect(failure).toEqual({ kind: 'unreachable' });
});
