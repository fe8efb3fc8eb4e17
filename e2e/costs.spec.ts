import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildMove } from '../dev/samples/recordBuilders';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { enterText, openTab, pressButton } from './support/interactions';

/** Uses the DevTools protocol, because `page.touchscreen` supports only taps. */
async function swipeRightByTouch(page, locator) {
  await locator.hover();
  const { x, y } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x, y }]);
  for (const offset of [30, 60, 120, 180, 240]) {
    await dispatchTouch('touchMove', [{ x: x + offset, y }]);
  }
  await dispatchTouch('touchEnd', []);
}

test.describe('with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('a logged cost is in the total after a reload', async ({ page }) => {
    await openApp(page, { records: { move: [buildMove({ currency: 'EUR' })] } });
    await openTab(page, 'Costs');
    await pressButton(page, 'Add cost');
    await enterText(page, 'Title', 'Truck');
    await enterText(page, 'Paid', '1.659,84');
    await pressButton(page, 'Save');
    await page.getByText('Added to Movers').waitFor();

    await page.reload();
    await openTab(page, 'Costs');

    await expect(page.getByLabel('Paid so far, 1.659,84 €')).toBeVisible();
  });
});

test('a swipe to the right pays a cost in full', async ({ page }) => {
  await openApp(page, { records: buildSampleMove() });
  await openTab(page, 'Costs');

  await swipeRightByTouch(page, page.getByText('Crew and truck'));

  await expect(page.getByLabel('Outstanding, $0.00')).toBeVisible();
});

test('the budget report is shared as an image', async ({ page }) => {
  await openApp(page, { records: buildSampleMove(), isPremium: true });
  await openTab(page, 'Costs');
  await pressButton(page, 'Budget report');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share report'),
  ]);

  expect(download.suggestedFilename()).toBe('Budget report.png');
});
