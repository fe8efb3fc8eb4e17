import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openScreenState, SCREEN_STATES } from './screens/screenStates';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);

    // This rule concerns the Tab key in a browser, which does not apply to the phone app.
    const { violations } = await new AxeBuilder({ page })
      .disableRules('scrollable-region-focusable')
      .setLegacyMode()
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(seriousViolations).toEqual([]);
  });
}
