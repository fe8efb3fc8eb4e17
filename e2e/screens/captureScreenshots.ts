import { expect, test } from '@playwright/test';
import { listSeriousViolations } from '../support/accessibility';
import { openScreenState, SCREEN_STATES, waitForAnimations } from './screenStates';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

test.use({ deviceScaleFactor: 2 });

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }) => {
    await openScreenState(page, state);
    expect.soft(await listSeriousViolations(page)).toEqual([]);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForAnimations(page);
        await page.screenshot({
          path: `screenshots/${state.name}.${viewport.width}.${colorScheme}.png`,
        });
      }
    }
  });
}
