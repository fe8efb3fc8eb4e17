import { enterText, pressButton } from './interactions';
import { readCode } from './signIn';

export async function submitEmail(page, email) {
  await enterText(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
}

export async function signInFromWelcome(page, email) {
  await pressButton(page, 'I already have an account');
  await submitEmail(page, email);
  await enterText(page, 'Six-digit code', await readCode(email));
}
