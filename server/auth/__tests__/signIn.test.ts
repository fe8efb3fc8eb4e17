import { generateEmail } from '../../../dev/server/generateEmail';
import { sendRequest } from '../../../dev/server/sendRequest';
import { startSmtpServer } from '../../../dev/server/startSmtpServer';
import { countParallelStatuses } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';
import { MINUTE_MS } from '../../time';

const api = setUpApi();

async function requestCode(email = generateEmail()) {
  await api.sendRequest('POST /auth/code', { body: { email } });
  const code = api.server.readCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function requestToken(email, code) {
  return api.sendRequest('POST /auth/token', { body: { email, code } });
}

describe('POST /auth/code', () => {
  it('responds identically for an existing and an unknown account', async () => {
    const { email } = await api.signIn();

    const existing = await api.sendRequest('POST /auth/code', { body: { email } });
    const unknown = await api.sendRequest('POST /auth/code', { body: { email: generateEmail() } });

    expect([existing.status, existing.body.length]).toEqual([204, 0]);
    expect([unknown.status, unknown.body.length]).toEqual([204, 0]);
  });

  it.each([
    [{}],
    [null],
    [['mover@example.com']],
    [{ email: 'mover' }],
    [{ email: ['mover@example.com'] }],
    [{ email: { toString: 1 } }],
    [{ email: 'one@example.com, two@example.com' }],
    [{ email: 'one@example.com\r\nBcc: two@example.com' }],
    [{ email: 'mo\u0000ver@example.com' }],
  ])('rejects the body %j', async (body) => {
    const response = await api.sendRequest('POST /auth/code', { body });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('POST /auth/code when the SMTP server rejects mail', () => {
  let smtpServer;
  let instance;

  beforeAll(async () => {
    smtpServer = await startSmtpServer(() => {
      throw new Error('mailbox unavailable');
    });
    instance = await api.server.startInstance({ smtpUrl: smtpServer.url });
  });
  afterAll(() => smtpServer.close());

  it('responds with mail_unavailable', async () => {
    const body = { email: generateEmail() };

    const response = await sendRequest(instance.url, 'POST /auth/code', { body });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it('keeps the previous code valid', async () => {
    const { email, code } = await requestCode();

    await sendRequest(instance.url, 'POST /auth/code', { body: { email } });

    expect((await requestToken(email, code)).status).toBe(200);
  });
});

describe('POST /auth/token', () => {
  it('returns a token that authenticates requests', async () => {
    const { email, code } = await requestCode();

    const { token } = (await requestToken(email, code)).body;

    expect((await api.sendRequest('GET /entitlement', { token })).status).toBe(200);
  });

  it('ignores the case and surrounding spaces of the email', async () => {
    const firstClient = await api.signIn('mover@example.com');

    const secondClient = await api.signIn('  Mover@Example.COM ');

    expect(secondClient.userId).toBe(firstClient.userId);
  });

  it('accepts a code pasted with spaces', async () => {
    const { email, code } = await requestCode();

    const response = await requestToken(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('responds to a code aged %i ms with %i', async (ageMs, expectedStatus) => {
    const { email, code } = await requestCode();
    api.advanceClock(ageMs);

    const response = await requestToken(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects a code that was sent to another email', async () => {
    const { code } = await requestCode();

    const response = await requestToken(generateEmail(), code);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it('accepts a code once among parallel requests', async () => {
    const { email, code } = await requestCode();

    const statusCounts = await countParallelStatuses(4, () => requestToken(email, code));

    expect(statusCounts).toEqual({ 200: 1, 400: 3 });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i parallel wrong attempts responds with %i', async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await requestCode();
    await countParallelStatuses(attemptCount, () => requestToken(email, wrongCode));

    const response = await requestToken(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts a new code after the attempts of the previous one are exhausted', async () => {
    const { email, wrongCode } = await requestCode();
    await countParallelStatuses(5, () => requestToken(email, wrongCode));
    const { code } = await requestCode(email);

    const response = await requestToken(email, code);

    expect(response.status).toBe(200);
  });

  it('cannot verify a stored code without the same authSecret', async () => {
    const { email, code } = await requestCode();
    const instance = await api.server.startInstance({ authSecret: 'another-secret' });

    const response = await sendRequest(instance.url, 'POST /auth/token', { body: { email, code } });

    expect(response.status).toBe(400);
  });
});
