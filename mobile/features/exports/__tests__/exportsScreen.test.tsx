import { act, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildBoxPhoto } from '../../../../dev/samples/buildBoxPhoto';
import {
  buildBox,
  buildBoxStatus,
  buildCost,
  buildCustomTask,
  buildRoom,
} from '../../../../dev/samples/recordBuilders';
import { openTab, pressButton } from '../../../__tests__/support/interactions';
import { createTestServices, renderApp } from '../../../__tests__/support/renderApp';
import { silenceConsoleErrors } from '../../../__tests__/support/silenceConsoleErrors';

const ROOM = buildRoom();
const BOX = buildBox({ number: 7, roomId: ROOM.id, items: ['<b>mugs</b>'], notes: '=SUM(A1)' });
const RECORDS = { room: [ROOM], box: [BOX], boxStatus: [buildBoxStatus(BOX, 'loaded')] };

async function openExports(options = {}) {
  const { services } = await renderApp({ records: RECORDS, ...options });
  await openTab('More');
  await pressButton(/^Exports/);
  return services;
}

async function sharePdf({ printing }, documentName) {
  await pressButton(`Share PDF: ${documentName}`);
  await waitFor(() => expect(printing.sharedPdfs).toHaveLength(1));
  return printing.sharedPdfs[0];
}

function createServicesWithPhotoReader(readPhoto) {
  const services = createTestServices();
  return {
    ...services,
    openPhotoStorage: (name) => ({ ...services.openPhotoStorage(name), readPhoto }),
  };
}

/** Starts an inventory of 40 photos whose last read stays pending until `resolveRead` is called. */
async function startLargeInventory() {
  const box = times(40, (index) => buildBox({ number: index + 1, roomId: ROOM.id }));
  const boxPhoto = box.map(({ id, number }) => buildBoxPhoto({ id: `photo-${number}`, boxId: id }));
  let resolvePendingRead;
  const pendingRead = new Promise((resolve) => (resolvePendingRead = resolve));
  const services = createServicesWithPhotoReader(async (id) =>
    id === 'photo-40' ? pendingRead : null,
  );
  await openExports({ records: { room: [ROOM], box, boxPhoto }, services });
  await pressButton('Share PDF: Inventory');
  return { services, resolveRead: () => act(async () => resolvePendingRead(null)) };
}

it('names the inventory file after the move', async () => {
  const services = await openExports();

  const { fileName } = await sharePdf(services, 'Inventory');

  expect(fileName).toBe('Inventory - Maple Street.pdf');
});

it('escapes markup in the inventory', async () => {
  const services = await openExports();

  const { html } = await sharePdf(services, 'Inventory');

  expect(html).toContain('&lt;b&gt;mugs&lt;/b&gt;');
});

it('embeds the thumbnails that are on the device and counts the rest', async () => {
  const boxPhoto = ['stored', 'missing'].map((id) => buildBoxPhoto({ id, boxId: BOX.id }));
  const services = createServicesWithPhotoReader(async (id) =>
    id === 'stored' ? Uint8Array.of(0xff, 0xd8, 0xff) : null,
  );
  await openExports({ records: { ...RECORDS, boxPhoto }, services });

  const { html } = await sharePdf(services, 'Inventory');

  expect(html.match(/src="[^"]*"/g)).toEqual(['src="data:image/jpeg;base64,/9j/"']);
  expect(html).toContain('<b>1 of 2</b>Photos');
});

describe.each([true, false])('with isPremium %s', (isPremium) => {
  it('includes box statuses in the inventory only with premium', async () => {
    const services = await openExports({ isPremium });

    const { html } = await sharePdf(services, 'Inventory');

    expect(html.includes('Loaded')).toBe(isPremium);
  });

  it('includes box statuses in the CSV file only with premium', async () => {
    const services = await openExports({ isPremium });

    await pressButton(/^Share spreadsheet: Boxes/);

    expect(services.sharing.sharedTextFiles[0].text.includes('Loaded')).toBe(isPremium);
  });
});

it('shows the progress of a large inventory', async () => {
  await startLargeInventory();

  expect(await screen.findByText('Getting ready… 50%')).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { services, resolveRead } = await startLargeInventory();

  await pressButton('Cancel');
  await resolveRead();

  expect(await screen.findByRole('button', { name: 'Share PDF: Inventory' })).toBeOnTheScreen();
  expect(services.printing.sharedPdfs).toEqual([]);
});

it('omits hidden tasks from the checklist', async () => {
  const task = [
    buildCustomTask({ title: 'Return the ladder' }),
    buildCustomTask({ title: 'Sell the canoe', hidden: true }),
  ];
  const services = await openExports({ records: { task } });

  const { html } = await sharePdf(services, 'Checklist');

  expect(html).toContain('Return the ladder');
  expect(html).not.toContain('Sell the canoe');
});

it('shares costs with semicolons and decimal commas in a decimal-comma locale', async () => {
  const services = createTestServices();
  services.device.setLocale({ languageTag: 'de-DE', decimalSeparator: ',' });
  const cost = [buildCost({ title: 'Möbel', paidCents: 123_450, date: '2027-01-15' })];
  await openExports({ records: { cost }, services });

  await pressButton(/^Share spreadsheet: Costs/);

  const [, row] = services.sharing.sharedTextFiles[0].text.split('\r\n');
  expect(row).toBe('2027-01-15;Möbel;Movers;USD;0;1234,50;0;No;0;0');
});

it('shows a message when an export fails, and allows a retry', async () => {
  silenceConsoleErrors();
  const services = await openExports();
  jest.spyOn(services.printing, 'printDocument').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Print: Checklist');
  await screen.findByText(/^That didn’t work/);
  await pressButton('Print: Checklist');

  expect(services.printing.printedDocuments).toHaveLength(1);
});

it('starts no second export while one is running', async () => {
  const { services } = await startLargeInventory();
  await screen.findByRole('progressbar');

  await pressButton(/^Share spreadsheet: Boxes/);

  expect(services.sharing.sharedTextFiles).toEqual([]);
});
