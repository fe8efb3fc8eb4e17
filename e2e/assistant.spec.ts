import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { askQuestion, openAssistant } from './support/assistant';
import { signIn } from './support/signIn';

test('a premium user gets an answer from the server', async ({ page }) => {
  await openApp(page, { records: buildSampleMove(), isPremium: true });
  await signIn(page);
  await openAssistant(page);

  await askQuestion(page, 'building is asking for a COI?? what is that');

  await expect(page.getByText(/certificate of insurance/i)).toBeInViewport();
});
