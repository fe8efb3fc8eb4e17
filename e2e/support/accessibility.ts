import AxeBuilder from '@axe-core/playwright';

export async function listSeriousViolations(page) {
  // This rule concerns the Tab key in a browser, which does not apply to the phone app.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
