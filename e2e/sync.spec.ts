import { generateTasks } from '@boxturtle/domain';
import { expect, test as baseTest } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildMove } from '../dev/samples/recordBuilders';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { openMenuEntry, openTab, pressButton, pressByRole } from './support/interactions';
import { signIn } from './support/signIn';
import { signInFromWelcome } from './support/signInScreen';

/** `secondPage` is another device: a browser context with its own storage. */
const test = baseTest.extend({
  secondPage: async ({ browser }, providePage) => {
    const context = await browser.newContext();
    await providePage(await context.newPage());
    await context.close();
  },
});

// Each scenario loads the app on two devices.
test.slow();

function waitForPush(page, text) {
  return page.waitForResponse(
    (response) => response.ok() && Boolean(response.request().postData()?.includes(text)),
  );
}

async function openNewHomeSetup(page) {
  await openMenuEntry(page, /^New home setup/i);
}

test('a New Home Setup task completed on one device is done on the other after one sync', async ({
  page,
  secondPage,
}) => {
  const move = buildMove();
  const { title } = generateTasks(move, [], []).find((task) => task.list === 'newHome');
  await openApp(page, { records: { move: [move] }, isPremium: true });
  const [email] = await Promise.all([signIn(page), waitForPush(page, move.id)]);
  await openApp(secondPage, { isPremium: true });
  await signInFromWelcome(secondPage, email);

  await openNewHomeSetup(page);
  await Promise.all([waitForPush(page, '"done":true'), pressByRole(page, 'checkbox', title)]);
  await secondPage.reload();
  await openNewHomeSetup(secondPage);

  await expect(secondPage.getByRole('checkbox', { name: title })).toBeChecked();
});

test('a photo added on one device appears in the open box list of the other', async ({
  page,
  secondPage,
}) => {
  await openApp(page, { records: buildSampleMove() });
  await openApp(secondPage);
  const [email] = await Promise.all([signIn(page), waitForPush(page, 'Maple Street')]);
  await signIn(secondPage, email);
  await openTab(secondPage, 'Boxes');
  await secondPage.context().setOffline(true);

  await openTab(page, 'Boxes');
  await pressButton(page, /^Box 1,/);
  page.once('filechooser', (chooser) => chooser.setFiles('mobile/assets/icon.png'));
  await pressButton(page, 'Choose photos');
  await page.getByRole('button', { name: 'View photo 1' }).waitFor();
  await Promise.all([page.waitForResponse('**/photos/*'), pressButton(page, 'Save')]);
  await secondPage.context().setOffline(false);

  await expect(secondPage.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 200);
});
