import { buildBoxDetails, LABEL_SHEETS } from '@boxturtle/domain';
import { expect, test } from '@playwright/test';
import decodeQrCode from 'jsqr';
import noop from 'lodash/noop';
import { PNG } from 'pngjs';
import { openApp } from '../dev/automation/openApp';
import { buildBox, buildMove, buildRoom } from '../dev/samples/recordBuilders';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { buildLabelDocument } from '../mobile/features/labels/labelDocuments';
import { openTab, pressButton, pressByRole } from './support/interactions';
import { scanCode } from './support/moveDay';
import {
  countPdfPages,
  openLabels,
  openPrintedDocument,
  PIXELS_PER_POINT,
} from './support/printing';

test.use({ deviceScaleFactor: 2 });

test('the QR code on a printed label opens its box', async ({ page }) => {
  const room = buildRoom();
  const box = [
    buildBox({ id: '0b6f3c1e-52d7-4a9b-8e40-7c1d9f2a6b35', number: 6, roomId: room.id }),
    buildBox({ id: 'd41c8a77-9e03-4f6c-b2a5-13e8c07f94d2', number: 7, roomId: room.id }),
  ];
  await openApp(page, { records: { move: [buildMove()], room: [room], box } });
  await openLabels(page);
  await pressByRole(page, 'radio', /^Avery 5163/);
  const documentPage = await openPrintedDocument(page, 'Box labels');
  const image = PNG.sync.read(await documentPage.getByLabel('Label for Box 7').screenshot());

  const qrCode = decodeQrCode(image.data, image.width, image.height);
  await pressButton(page, 'Back');
  await openTab(page, 'Boxes');
  await pressButton(page, /^Scan/);
  await scanCode(page, qrCode.data);

  await expect(page.getByRole('textbox', { name: /number/i })).toHaveValue('7');
});

test('skipping 4 cells prints from cell 5, with no blank page', async ({ page }) => {
  await openApp(page, { records: buildSampleMove() });
  await openLabels(page);
  await pressByRole(page, 'radio', /^Avery 5163/);

  await pressByRole(page, 'radio', 'Start at label 5');
  const documentPage = await openPrintedDocument(page, 'Box labels');

  const { x, y, width, height } = await documentPage.getByRole('img').first().boundingBox();
  const boundsInPoints = [x, y, width, height].map((pixels) =>
    Math.round(pixels / PIXELS_PER_POINT),
  );
  expect(boundsInPoints).toEqual([12, 324, 288, 144]);
  expect(await countPdfPages(documentPage)).toBe(2);
});

for (const sheet of Object.values(LABEL_SHEETS).flatMap(Object.values)) {
  test(`the widest room name and box number fit ${sheet.paperSize} ${sheet.media}`, async ({
    page,
  }) => {
    const room = buildRoom({ name: 'W'.repeat(30) });
    const box = buildBox({ number: 99_999, roomId: room.id, fragile: true });
    const boxes = buildBoxDetails({ boxes: [box], rooms: [room], statuses: [], photos: [] });
    const context = { signal: new AbortController().signal, onProgress: noop };

    const { html } = await buildLabelDocument(
      boxes,
      { sheet, startIndex: 0, includeItems: false },
      context,
    );
    await page.setContent(html);

    const band = await page.locator('rect').first().boundingBox();
    const nameLines = page.locator('text', { hasText: 'W' });
    const firstLine = await nameLines.first().boundingBox();
    const lastLine = await nameLines.last().boundingBox();
    const number = await page.getByText('99999').boundingBox();
    const qrCode = await page
      .locator('path')
      .last()
      .evaluate((path) => path.getBoundingClientRect().toJSON());
    expect((await nameLines.allTextContents()).join('')).toBe(room.name);
    expect(firstLine.x + firstLine.width).toBeLessThan(band.x + band.width);
    expect(firstLine.y).toBeGreaterThan(band.y);
    expect(lastLine.y + lastLine.height).toBeLessThan(band.y + band.height);
    expect(number.x + number.width).toBeLessThan(qrCode.x);
  });
}
