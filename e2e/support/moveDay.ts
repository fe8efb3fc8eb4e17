import { enterText, openMenuEntry } from './interactions';

export async function openMoveDayBoard(page) {
  await openMenuEntry(page, /^Move Day/);
}

export async function scanCode(page, text) {
  await enterText(page, 'QR code text', text);
  await page.keyboard.press('Enter');
}
