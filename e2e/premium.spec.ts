import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { openTab, pressButton, pressByRole } from './support/interactions';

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
  await page.goto('/?devPanel');
  await runPanelAction(page, 'Load sample move');
  await openTab(page, 'More');
}

test('a purchase unlocks a share card of 1,080 by 1,350 pixels', async ({ page }) => {
  await openApp(page, { records: buildSampleMove() });
  await openTab(page, 'More');
  await pressButton(page, 'Share card, locked');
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

test('the developer panel expires premium', async ({ page }) => {
  await openSampleMoveWithPanel(page);
  await runPanelAction(page, 'Grant premium');
  await page.getByText('You have Premium').waitFor();

  await runPanelAction(page, 'Expire premium');

  await expect(page.getByRole('button', { name: 'Move Day, locked' })).toBeVisible();
});
