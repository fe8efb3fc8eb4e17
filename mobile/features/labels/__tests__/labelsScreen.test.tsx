import { screen, waitFor } from '@testing-library/react-native';
import { buildBox, buildRoom } from '../../../../dev/samples/recordBuilders';
import { openTab, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { createTestServices, renderApp } from '../../../__tests__/support/renderApp';

const RECORDS = {
  room: ['Kitchen', 'Office', 'Hall'].map((name, sortIndex) =>
    buildRoom({ id: name, name, sortIndex }),
  ),
  box: [
    buildBox({ number: 1, roomId: 'Kitchen', items: ['Silver spoons'], fragile: true }),
    buildBox({ number: 2, roomId: 'Office' }),
  ],
};

async function navigateToLabels() {
  await openTab('More');
  await pressButton(/^Labels/);
}

async function openLabels(options = {}) {
  const app = await renderApp({ records: RECORDS, ...options });
  await navigateToLabels();
  return app;
}

async function printDocument({ printing }) {
  await pressButton(/^Print: /);
  await waitFor(() => expect(printing.printedDocuments).toHaveLength(1));
  return printing.printedDocuments[0];
}

function listDescriptions({ html }) {
  return [...html.matchAll(/aria-label="([^"]*)"/g)].map(([, description]) => description);
}

it('prints every box without its items by default', async () => {
  const { services } = await openLabels();

  const printedDocument = await printDocument(services);

  expect(listDescriptions(printedDocument)).toEqual([
    'Label for Box 1, Kitchen, Fragile',
    'Label for Box 2, Office',
  ]);
  expect(printedDocument.html).not.toContain('spoons');
});

it('prints FRAGILE on fragile boxes only', async () => {
  const { services } = await openLabels();

  const { html } = await printDocument(services);

  expect(html.match(/>FRAGILE</g)).toHaveLength(1);
});

it('lists items in the preview and on paper when the switch is on', async () => {
  const { services } = await openLabels();

  await pressByRole('switch', /^List the first items/);
  const { html } = await printDocument(services);

  expect(screen.getByRole('img', { name: /Silver spoons$/ })).toBeOnTheScreen();
  expect(html).toContain('>Silver spoons<');
});

it('prints the selected room only', async () => {
  const { services } = await openLabels();

  await pressByRole('radio', 'Office');

  expect(listDescriptions(await printDocument(services))).toEqual(['Label for Box 2, Office']);
});

it('prints a door sign for each room, including one without boxes', async () => {
  const { services } = await openLabels();

  await pressByRole('radio', 'Door signs');

  expect(listDescriptions(await printDocument(services))).toEqual([
    'Door sign for Kitchen',
    'Door sign for Office',
    'Door sign for Hall',
  ]);
});

it('defaults to A4 in Germany', async () => {
  const services = createTestServices();
  services.device.setLocale({ regionCode: 'DE' });

  await openLabels({ services });

  expect(await printDocument(services)).toMatchObject({ pageWidth: 595, pageHeight: 842 });
});

it('keeps the paper choice after a restart', async () => {
  const { restartApp } = await openLabels();
  await pressByRole('radio', 'A4');
  await pressByRole('radio', /^Avery L7165/);

  await restartApp();
  await navigateToLabels();

  expect(await screen.findByRole('radio', { name: /^Avery L7165/ })).toBeChecked();
});

it('starts at the first cell after a change of sheet', async () => {
  await openLabels();
  await pressByRole('radio', /^Avery 5163/);
  await pressByRole('radio', 'Start at label 10');

  await pressByRole('radio', 'A4');

  expect(screen.getByRole('radio', { name: 'Start at label 1' })).toBeChecked();
});

it('shows an empty state without boxes', async () => {
  await openLabels({ records: {} });

  expect(await screen.findByText('No boxes to label yet')).toBeOnTheScreen();
});

it('prints one label when opened from a box', async () => {
  const { services } = await renderApp({ records: RECORDS });
  await openTab('Boxes');
  await pressButton(/^Box 2/);

  await pressButton(/^Print label/);

  expect(listDescriptions(await printDocument(services))).toEqual(['Label for Box 2, Office']);
});
