import { buildPurchaseProof } from '../../../dev/server/buildPurchaseProof';
import { sendRequest } from '../../../dev/server/sendRequest';
import { countParallelStatuses } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';
import { DAY_MS } from '../../time';
import { answerQuestion } from '../answerQuestion';

jest.mock('../answerQuestion', () => ({
  answerQuestion: jest.fn(jest.requireActual('../answerQuestion').answerQuestion),
}));

const QUESTION = {
  text: 'How do I pack plates?',
  type: 'apartment',
  date: '2027-04-15',
  percentDone: 20,
};

const api = setUpApi();
let client;

async function createPremiumClient() {
  const premiumClient = await api.signIn();
  await premiumClient.sendRequest('POST /entitlement', buildPurchaseProof());
  return premiumClient;
}

function askQuestion(overrides = {}) {
  return client.sendRequest('POST /assistant', { ...QUESTION, ...overrides });
}

function askQuestions(questionCount) {
  return countParallelStatuses(questionCount, () => askQuestion());
}

beforeEach(async () => {
  client = await createPremiumClient();
});

it('returns the result of answerQuestion to a premium user', async () => {
  const response = await askQuestion();

  expect(response).toMatchObject({ status: 200, body: answerQuestion(QUESTION) });
});

it('passes the move context to answerQuestion', async () => {
  const moveContext = { clientDate: '2027-03-02', openTaskKeys: ['book-movers'] };

  await askQuestion(moveContext);

  expect(answerQuestion).toHaveBeenLastCalledWith({ ...QUESTION, ...moveContext });
});

it('responds to a free user with 403', async () => {
  const freeClient = await api.signIn();

  const response = await freeClient.sendRequest('POST /assistant', { ...QUESTION, premium: true });

  expect(response).toMatchObject({ status: 403, body: { code: 'premium_required' } });
});

it.each([
  ['1,000 characters', { text: 'a'.repeat(1000) }, 200],
  ['1,001 characters', { text: 'a'.repeat(1001) }, 400],
  ['only whitespace', { text: ' \n' }, 400],
  ['an unknown move type', { type: 'office' }, 400],
  ['an impossible date', { date: '2027-02-30' }, 400],
  ['a malformed clientDate', { clientDate: 'today' }, 400],
  ['percentDone over 100', { percentDone: 101 }, 400],
  ['a null task key', { openTaskKeys: [null] }, 400],
])('validates a question with %s', async (_title, overrides, expectedStatus) => {
  const response = await askQuestion(overrides);

  expect(response.status).toBe(expectedStatus);
});

describe('daily quota', () => {
  it('answers exactly 50 of 60 parallel questions across two instances', async () => {
    const urls = [api.server.url, (await api.server.startInstance()).url];

    const statusCounts = await countParallelStatuses(60, (index) =>
      sendRequest(urls[index % 2], 'POST /assistant', { token: client.token, body: QUESTION }),
    );

    expect(statusCounts).toEqual({ 200: 50, 429: 10 });
  });

  it('reports the reset time', async () => {
    await askQuestions(50);

    const response = await askQuestion();

    expect(response.body).toMatchObject({
      code: 'daily_limit_reached',
      resetAt: '2027-03-02T12:00:00.000Z',
    });
  });

  it('resets after 24 hours', async () => {
    await askQuestions(50);

    api.advanceClock(DAY_MS);

    expect(await askQuestions(51)).toEqual({ 200: 50, 429: 1 });
  });

  it('is counted per user', async () => {
    await askQuestions(50);

    const response = await (await createPremiumClient()).sendRequest('POST /assistant', QUESTION);

    expect(response.status).toBe(200);
  });

  it('does not count invalid or failed requests', async () => {
    answerQuestion.mockImplementationOnce(() => {
      throw new Error('retrieval failed');
    });

    const responses = [await askQuestion(), await askQuestion({ text: '' })];

    expect(responses.map((response) => response.status)).toEqual([500, 400]);
    expect(await askQuestions(50)).toEqual({ 200: 50 });
  });
});
