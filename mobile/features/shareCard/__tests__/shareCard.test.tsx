import { screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { buildBox, buildCost, buildMove } from '../../../../dev/samples/recordBuilders';
import { openTab, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { silenceConsoleErrors } from '../../../__tests__/support/silenceConsoleErrors';
import { buildShareCardContent } from '../shareCardContent';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///cache/capture.png'),
  releaseCapture: jest.fn(),
}));

async function openShareCard() {
  const records = {
    move: [buildMove({ movingDate: '2026-06-01' })],
    box: [buildBox({ roomId: 'kitchen' })],
    cost: [buildCost({ paidCents: 70_000 })],
  };
  const app = await renderApp({ records, isPremium: true });
  await openTab('More');
  await pressButton('Share card');
  return app;
}

it('previews the name, date, progress, box count and total paid', async () => {
  await openShareCard();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Moved in!, Maple Street, Monday, June 1, 2026, 0% done, 1 box, $700.00 paid',
  );
});

it('omits the amount from the captured view when the switch is off', async () => {
  await openShareCard();

  await pressByRole('switch', 'Show amount paid');

  const cardTexts = screen
    .getAllByText(/^(\$700\.00|box)$/, { includeHiddenElements: true })
    .filter(({ props }) => props.allowFontScaling === false);
  expect(cardTexts.map(({ props }) => props.children)).toEqual(['box', 'box']);
});

it('passes the captured PNG to the share sheet', async () => {
  const { services } = await openShareCard();

  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toEqual([
      { uri: 'file:///cache/capture.png', fileName: 'Maple Street.png', mimeType: 'image/png' },
    ]),
  );
});

it('requests 1,080 pixels in the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const expectedSize = { ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } };
  await openShareCard();

  await pressButton('Share');

  expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize[Platform.OS]);
});

it('reports a failed capture', async () => {
  silenceConsoleErrors();
  captureRef.mockRejectedValueOnce(new Error('capture failed'));
  await openShareCard();

  await pressButton('Share');

  expect(await screen.findByText('We couldn’t share the picture. Try again.')).toBeOnTheScreen();
});

it.each([
  [26, 'Moving in 26 days'],
  [1, 'Moving in 1 day'],
  [0, 'It’s moving day!'],
  [-1, 'Moved in!'],
])('announces daysLeft %d as "%s"', (daysLeft, expectedText) => {
  const summary = { daysLeft, percentDone: 0, boxCount: 0 };

  const content = buildShareCardContent(buildMove(), summary, null);

  expect(content.announcement).toBe(expectedText);
});
