import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { openMenuEntry, openTab, pressButton, pressByRole } from './support/interactions';
import { signIn } from './support/signIn';

async function readPngSize(filePath) {
  const bytes = await readFile(filePath);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

async function runPanelAction(page, name) {
  await pressButton(page, 'Developer panel');
  await pressButton(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openSampleMoveWithPanel(page) {
  // openApp sets the address of the test server for this and every later page load.
  await openApp(page);
  await page.goto('/?devPanel');
  await runPanelAction(page, 'Load sample move');
  await openTab(page, 'More');
}

async function signInWithPremium(page) {
  await openSampleMoveWithPanel(page);
  await runPanelAction(page, 'Grant premium');
  const proofResponse = page.waitForResponse(
    (response) => response.url().endsWith('/entitlement') && response.request().method() === 'POST',
  );
  const email = await signIn(page);
  await proofResponse;
  return email;
}

test('a purchase unlocks a share card of 1,080 by 1,350 pixels', async ({ page }) => {
  await openApp(page, { records: buildSampleMove() });
  await openMenuEntry(page, 'Share card, locked');
  await pressButton(page, 'Get Premium');
  const imagePath = test.info().outputPath('card.png');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  await download.saveAs(imagePath);

  expect(await readPngSize(imagePath)).toEqual({ width: 1080, height: 1350 });
});

test('the developer panel sets the next purchase outcome', async ({ page }) => {
  await openSampleMoveWithPanel(page);
  await pressButton(page, 'Developer panel');
  await pressByRole(page, 'radio', 'Pending');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Go Premium');

  await pressButton(page, 'Get Premium');

  await expect(page.getByText('Waiting for approval')).toBeVisible();
});

test('a purchase unlocks a second device of the account', async ({ page, browser }) => {
  const email = await signInWithPremium(page);
  const secondPage = await browser.newPage();
  await openApp(secondPage);

  await signIn(secondPage, email);
  await openTab(secondPage, 'More');

  await expect(secondPage.getByText('Included with your account')).toBeVisible();
  await secondPage.close();
});

test('the developer panel expires the premium of a signed-in user', async ({ page }) => {
  await signInWithPremium(page);

  await runPanelAction(page, 'Expire premium');

  await expect(page.getByRole('button', { name: 'Move Day, locked' })).toBeVisible();
});
