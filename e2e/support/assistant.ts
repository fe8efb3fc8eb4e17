import { enterText, openMenuEntry, pressButton } from './interactions';

export async function openAssistant(page) {
  await openMenuEntry(page, /^Assistant/);
}

export async function askQuestion(page, text) {
  await enterText(page, 'Your question', text);
  const answer = page.waitForResponse(
    (response) => response.url().endsWith('/assistant') && response.ok(),
  );
  await pressButton(page, 'Send');
  await answer;
}
