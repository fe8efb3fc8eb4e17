import { generateEmail } from '../../../dev/server/generateEmail';
import { sendRequest } from '../../../dev/server/sendRequest';
import { countParallelStatuses } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';
import { MINUTE_MS } from '../../time';
import { getClientNetwork } from '../getClientNetwork';

const api = setUpApi({ limits: { codeRequestsPerIpAddress: 8, tokenRequestsPerIpAddress: 3 } });

beforeEach(() => api.runQuery('delete from rate_limits'));

function requestCode({ url = api.server.url, email = generateEmail(), headers = {} } = {}) {
  return sendRequest(url, 'POST /auth/code', { body: { email }, headers });
}

it('shares the limit of 5 codes per email between instances', async () => {
  const urls = [api.server.url, (await api.server.startInstance()).url];
  const email = generateEmail();

  const statusCounts = await countParallelStatuses(8, (index) =>
    requestCode({ url: urls[index % 2], email }),
  );

  expect(statusCounts).toEqual({ 204: 5, 429: 3 });
});

it('reports when the limit resets', async () => {
  const email = generateEmail();
  await countParallelStatuses(5, () => requestCode({ email }));

  const response = await requestCode({ email });

  expect(response.body).toMatchObject({
    code: 'rate_limited',
    resetAt: '2027-03-01T12:30:00.000Z',
  });
  expect(response.headers.get('retry-after')).toBe('Mon, 01 Mar 2027 12:30:00 GMT');
});

it('resets the limit after 30 minutes', async () => {
  const email = generateEmail();
  await countParallelStatuses(6, () => requestCode({ email }));
  api.advanceClock(30 * MINUTE_MS);

  const response = await requestCode({ email });

  expect(response.status).toBe(204);
});

it('limits token requests per IP address', async () => {
  const statusCounts = await countParallelStatuses(5, () =>
    api.sendRequest('POST /auth/token', { body: { email: generateEmail(), code: '123456' } }),
  );

  expect(statusCounts).toEqual({ 400: 3, 429: 2 });
});

it.each([
  ['ignores X-Forwarded-For by default', undefined, { 204: 8, 429: 2 }],
  ['uses X-Forwarded-For from a trusted proxy', '127.0.0.1', { 204: 10 }],
])('%s', async (_title, trustedProxies, expectedCounts) => {
  const { url } = await api.server.startInstance({ trustedProxies });

  const statusCounts = await countParallelStatuses(10, (index) =>
    requestCode({ url, headers: { 'x-forwarded-for': `203.0.113.${index}` } }),
  );

  expect(statusCounts).toEqual(expectedCounts);
});

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
])('counts requests from %s under %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});
