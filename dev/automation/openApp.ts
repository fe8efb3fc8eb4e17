import type { Page } from '@playwright/test';
import type { RecordSet } from '../samples/seedRecords';

export interface InitialState {
  /** Defaults to none, as on a fresh install. */
  records?: RecordSet;
  isPremium?: boolean;
}

/** Opens the preview at the page's base URL in the initial state, using the API at TEST_API_URL. */
export async function openApp(
  page: Page,
  { records = {}, isPremium = false }: InitialState = {},
): Promise<void> {
  await page.addInitScript((apiUrl) => {
    globalThis.boxturtleApiUrl = apiUrl;
  }, process.env.TEST_API_URL);
  await page.goto('/');
  await page.waitForFunction(() => 'boxturtle' in globalThis);
  if (isPremium) await page.evaluate(() => globalThis.boxturtle.billing.grantPremium());
  await page.evaluate((recordSet) => globalThis.boxturtle.seedRecords(recordSet), records);
}
