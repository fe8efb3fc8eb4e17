import type { Page } from '@playwright/test';
import type { RecordSet } from '../samples/seedRecords';

export interface InitialState {
  /** Defaults to none, as on a fresh install. */
  records?: RecordSet;
  isPremium?: boolean;
}

/** Opens the preview at the page's base URL and applies the initial state. */
export async function openApp(
  page: Page,
  { records = {}, isPremium = false }: InitialState = {},
): Promise<void> {
  await page.goto('/');
  await page.waitForFunction(() => 'boxturtle' in globalThis);
  if (isPremium) await page.evaluate(() => globalThis.boxturtle.billing.grantPremium());
  await page.evaluate((recordSet) => globalThis.boxturtle.seedRecords(recordSet), records);
}
