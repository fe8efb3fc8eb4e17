import { expect, test } from '@playwright/test';
import { openApp } from '../dev/automation/openApp';
import { buildCustomTask, buildMove } from '../dev/samples/recordBuilders';

const TITLE = 'Give your landlord written notice';

function getCheckbox(page) {
  return page.getByRole('checkbox', { name: TITLE });
}

async function swipeRow(page, distance) {
  const { y, height } = await getCheckbox(page).boundingBox();
  await page.mouse.move(195, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(195 + distance, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('a task due today becomes overdue at midnight with the app open', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 8, 23, 59) });
  const records = {
    move: [buildMove({ movingDate: '2027-03-09' })],
    task: [buildCustomTask({ dayOffset: -60 })],
  };
  await openApp(page, { records });
  await expect(page.getByLabel('0 overdue')).toBeVisible();

  await page.clock.fastForward('02:00');

  await expect(page.getByLabel('1 overdue')).toBeVisible();
});

test.describe('with a new move', () => {
  test.beforeEach(({ page }) => openApp(page, { records: { move: [buildMove()] } }));

  test('a completed row keeps its position', async ({ page }) => {
    await page.getByRole('radio', { name: 'Open' }).click();
    const { y } = await getCheckbox(page).boundingBox();

    await getCheckbox(page).click();

    await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
    await expect.poll(async () => (await getCheckbox(page).boundingBox()).y).toBeCloseTo(y, 0);
  });

  test('a swipe to the right completes a task', async ({ page }) => {
    await swipeRow(page, 150);

    await expect(getCheckbox(page)).toBeChecked();
  });

  test('a swipe to the left hides a task', async ({ page }) => {
    await swipeRow(page, -150);

    await expect(page.getByText('1 task hidden')).toBeVisible();
  });

  test('the running total stays visible after the header scrolls away', async ({ page }) => {
    await getCheckbox(page).hover();

    await page.mouse.wheel(0, 800);

    await expect(page.getByText('$0.00 paid')).toBeInViewport();
  });
});
