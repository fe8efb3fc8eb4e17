import {
  DOUBLE_TAP_INTERVAL_MS,
  DOUBLE_TAP_RADIUS,
} from '../../mobile/shared/hooks/useDoubleTapGuard';

let previousCenter = { x: Infinity, y: Infinity };

/** Waits before a press at the previous press's coordinates, which would count as a double tap. */
export async function pressByRole(page, role, name) {
  const control = page.getByRole(role, { name, exact: true }).first();
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const center = { x: x + width / 2, y: y + height / 2 };
  if (Math.hypot(center.x - previousCenter.x, center.y - previousCenter.y) < DOUBLE_TAP_RADIUS) {
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }
  previousCenter = center;
  await control.click();
}

export function pressButton(page, name) {
  return pressByRole(page, 'button', name);
}

export function openTab(page, name) {
  return pressByRole(page, 'tab', name);
}

export async function openMenuEntry(page, name) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

export function enterText(page, label, text) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}
