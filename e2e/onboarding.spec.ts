import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { enterText, openMenuEntry, pressButton, pressByRole } from './support/interactions';

const TASK_TITLE = 'Read your lease’s move-out terms';
const MOVING_DATE_LABEL = 'Tuesday, March 9, 2027';

/** `instant` must fall on 2027-01-08 in the page's time zone, 60 days before the moving date. */
async function createApartmentMove(page, instant) {
  await page.clock.setSystemTime(instant);
  await openApp(page);
  await pressButton(page, 'Plan my move');
  await enterText(page, 'Move name', 'Oak Lane');
  await pressByRole(page, 'radio', MOVING_DATE_LABEL);
  for (const name of ['Continue', 'Continue', 'Skip', 'Create']) await pressButton(page, name);
}

test('a task completed after onboarding is still done after a reload', async ({ page }) => {
  await createApartmentMove(page, new Date(2027, 0, 8, 12));
  await pressButton(page, new RegExp(`^${TASK_TITLE}`));
  await expect(page.getByText(/^Many leases want 60 days’ notice/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressByRole(page, 'checkbox', TASK_TITLE);
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: '60 days left' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: TASK_TITLE })).toBeChecked();
});

// At each instant the local date differs from the UTC date.
for (const [timezoneId, instant] of [
  ['Pacific/Honolulu', '2027-01-08T23:00:00-10:00'],
  ['Pacific/Tongatapu', '2027-01-08T01:00:00+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a moving date saved three times is unchanged', async ({ page }) => {
      await createApartmentMove(page, instant);
      await openMenuEntry(page, 'Settings');

      for (let saveCount = 0; saveCount < 3; saveCount += 1) {
        await pressButton(page, `Moving date, ${MOVING_DATE_LABEL}`);
        await page.getByRole('dialog').getByRole('radio', { checked: true }).click();
        await pressButton(page, 'Save');
        await expect(page.getByRole('dialog')).toBeHidden();
      }
      await page.reload();

      await expect(page.getByText('Week 8 · Moving Tue, Mar 9')).toBeVisible();
      await expect(page.getByRole('heading', { name: '60 days left' })).toBeVisible();
    });
  });
}
