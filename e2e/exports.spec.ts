import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import times from 'lodash/times';
import { openApp } from '../dev/automation/openApp';
import { buildBox, buildMove, buildRoom } from '../dev/samples/recordBuilders';
import { pressButton } from './support/interactions';
import { countPdfPages, openExports, openPrintedDocument } from './support/printing';

async function openExportsWithBox(page, boxFields) {
  const room = buildRoom({ name: 'Küche' });
  const box = buildBox({ number: 7, roomId: room.id, ...boxFields });
  await openApp(page, { records: { move: [buildMove()], room: [room], box: [box] } });
  await openExports(page);
}

test('a box with 200 long items continues over pages and loses none', async ({ page }) => {
  const items = times(
    200,
    (index) => `<b>Heirloom</b> dinner plate with the gold rim ${index + 1}`,
  );
  await openExportsWithBox(page, { items });

  const documentPage = await openPrintedDocument(page, 'Inventory');

  const lines = await documentPage.locator('.content p').allTextContents();
  expect(lines.join(' ')).toBe(items.join(', '));
  await expect(documentPage.locator('footer').last()).toContainText('Page 4 of 4');
  expect(await countPdfPages(documentPage)).toBe(4);
});

test('the boxes spreadsheet is UTF-8 with a byte order mark and no formula', async ({ page }) => {
  await openExportsWithBox(page, { items: ['crêpe pan', 'mugs'], notes: '=SUM(A1)' });
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, /^Share spreadsheet: Boxes/);

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Boxes - Maple Street.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\ufeffBox,Room,Items,Item count,Fragile,Notes,Photos',
    `7,Küche,"crêpe pan, mugs",2,No,"'=SUM(A1)",0`,
  ]);
});
