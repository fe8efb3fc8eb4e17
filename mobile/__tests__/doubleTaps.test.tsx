import { screen, userEvent } from '@testing-library/react-native';
import { buildRoom } from '../../dev/samples/recordBuilders';
import { openTab, pressButton, pressByRole } from './support/interactions';
import { renderApp } from './support/renderApp';

let touchTime = Date.now();

/** Touches the same coordinates twice, `intervalMs` apart. */
async function tapTwice(name, intervalMs) {
  for (const delayMs of [1000, intervalMs]) {
    const button = await screen.findByRole('button', { name });
    touchTime += delayMs;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(touchTime);
    await userEvent.press(button);
    clock.mockRestore();
  }
}

it.each([
  [150, 'What kind of move?'],
  [500, 'Who’s coming along?'],
])('after two taps on Continue %i ms apart, shows %p', async (intervalMs, name) => {
  await renderApp({ records: { move: [] } });
  await pressButton('Plan my move');

  await tapTwice('Continue', intervalMs);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('saves one box for a double tap on "Save and add next"', async () => {
  const { readRecords } = await renderApp({ records: { room: [buildRoom({ name: 'Kitchen' })] } });
  await openTab('Boxes');
  await pressButton('Add box');
  await pressByRole('radio', 'Kitchen');

  await tapTwice('Save and add next', 150);

  expect(await readRecords('box')).toHaveLength(1);
});
