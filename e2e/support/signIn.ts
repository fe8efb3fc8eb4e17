import { randomUUID } from 'node:crypto';
import { fetchBody } from '../../dev/server/sendRequest';

export function generateEmail() {
  return `mover-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the latest code that the test server has mailed to `email`. */
export async function readCode(email) {
  const query = new URLSearchParams({ email });
  return (await fetchBody(process.env.TEST_INBOX_URL, `GET /code?${query}`)).code;
}

/** Signs the open app in to the test server without the sign-in screen. Returns `email`. */
export async function signIn(page, email = generateEmail()) {
  await fetchBody(process.env.TEST_API_URL, 'POST /auth/code', { body: { email } });
  const body = { email, code: await readCode(email) };
  const tokenResponse = await fetchBody(process.env.TEST_API_URL, 'POST /auth/token', { body });
  await page.evaluate(
    (parameters) => globalThis.boxturtle.startSession(...parameters),
    [email, tokenResponse],
  );
  return email;
}
