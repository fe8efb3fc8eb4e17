import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { pressButton } from './support/interactions';
import { openMoveDayBoard, scanCode } from './support/moveDay';

const LONG_PRESS_DURATION_MS = 1000;

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: buildSampleMove(), isPremium: true });
  await openMoveDayBoard(page);
});

test('four taps advance a box from packed to unpacked', async ({ page }) => {
  for (const statusLabel of ['Packed', 'Loaded', 'Unloaded', 'In room']) {
    await page.getByRole('button', { name: `Box 2, Kitchen, ${statusLabel}` }).tap();
  }

  await expect(page.getByRole('button', { name: 'Box 2, Kitchen, Unpacked' })).toBeVisible();
});

test('long presses move a box back to packed and no further', async ({ page }) => {
  const card = page.getByRole('button', { name: /^Box 7,/ });

  await card.click({ delay: LONG_PRESS_DURATION_MS });
  await card.click({ delay: LONG_PRESS_DURATION_MS });

  await expect(page.getByText('Box 7 is already packed')).toBeVisible();
  await expect(card).toHaveAccessibleName('Box 7, Kitchen, Packed');
});

test('a scan while unloading shows the destination and counts the box', async ({ page }) => {
  await pressButton(page, 'Scan boxes');

  await scanCode(page, 'boxturtle://box/move-1-box-7');

  await expect(page.getByRole('heading', { name: 'Goes to Kitchen' })).toBeVisible();
  await expect(page.getByLabel('4 of 14 unloaded')).toBeVisible();
});
