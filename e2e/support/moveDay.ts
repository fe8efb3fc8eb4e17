import { enterText, openTab, pressButton } from './interactions';

export async function openMoveDayBoard(page) {
  await openTab(page, 'More');
  await pressButton(page, /^Move Day/);
}

export async function scanCode(page, text) {
  await enterText(page, 'QR code text', text);
  await page.keyboard.press('Enter');
}
