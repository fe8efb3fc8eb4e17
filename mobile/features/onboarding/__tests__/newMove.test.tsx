import { act, fireEvent, screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { DeviceEventEmitter, Platform } from 'react-native';
import { enterText, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { readTasks, selectDate } from '../../moves/__tests__/support/moveSupport';

async function startOnboarding() {
  const app = await renderApp({ records: { move: [] } });
  await pressButton('Plan my move');
  return app;
}

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressButton('Continue');
}

it('generates the checklist of an apartment move 60 days out (acceptance check 1)', async () => {
  const app = await startOnboarding();
  await selectDate(60);
  await advanceSteps(3);

  await pressButton('Create');

  expect(await screen.findByRole('heading', { name: '60 days left' })).toBeOnTheScreen();
  expect(screen.getByText('Week 8 – 56 to 50 days out')).toBeOnTheScreen();
  const tasks = await readTasks(app);
  expect(uniq(tasks.map((task) => task.weekOffset))).toEqual([8, 7, 6, 5, 4, 3, 2, 1, 0, -1]);
  expect(tasks.filter((task) => /closing/i.test(task.title))).toEqual([]);
});

it.each([
  ['a blank name', '   ', 'Give your move a name'],
  ['a 41-character name', 'a'.repeat(41), 'Keep it to 40 characters (1 too many)'],
])('rejects %s inline', async (_, name, message) => {
  await startOnboarding();
  await enterText('Move name', name);

  await pressButton('Continue');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

it.each([
  ['yesterday', -1, 'Previous month', /^That day has passed/],
  ['today + 366', 366, 'Next month', /^That’s too far ahead/],
])('rejects %s inline', async (_, dayCount, monthButtonName, message) => {
  await startOnboarding();
  await selectDate(dayCount, monthButtonName);

  await pressButton('Continue');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

it('keeps the input after going back a step', async () => {
  await startOnboarding();
  await enterText('Move name', 'Oak Lane');
  await advanceSteps(1);

  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButton('Back');

  expect(screen.getByDisplayValue('Oak Lane')).toBeOnTheScreen();
});

it('selects a locked type after a purchase, with the input intact', async () => {
  const { readRecords } = await startOnboarding();
  await enterText('Move name', 'Freshman year');
  await advanceSteps(1);
  await pressByRole('radio', /^College move-in.*locked$/);
  await pressButton('Get Premium');
  await advanceSteps(2);

  await pressButton('Create');

  expect(await readRecords('move')).toMatchObject([{ name: 'Freshman year', moveType: 'college' }]);
});

it('keeps the previous type when the Paywall closes without a purchase', async () => {
  await startOnboarding();
  await advanceSteps(1);
  await pressByRole('radio', /^Downsizing/);

  await pressButton('Close');

  expect(await screen.findByRole('radio', { name: /^Apartment/ })).toBeChecked();
});

it('saves the edited household, rooms and currency', async () => {
  const { readRecords } = await startOnboarding();
  await advanceSteps(2);
  await pressByRole('switch', /^Pets/);
  await advanceSteps(1);
  await pressButton('Delete Storage closet');
  await pressButton('Bedroom');
  await enterText('Room name', 'Nursery');
  await pressButton('Save room');
  await pressButton('Currency, USD');
  await pressByRole('radio', 'Euro, EUR');

  await pressButton('Create');

  const roomNames = (await readRecords('room')).map((room) => room.name);
  expect(roomNames).toEqual(['Kitchen', 'Living room', 'Nursery', 'Bathroom']);
  expect(await readRecords('move')).toMatchObject([{ hasPets: false, currency: 'EUR' }]);
});

it('creates the rooms once on a double press', async () => {
  const { readRecords } = await startOnboarding();
  await advanceSteps(3);
  const createButton = screen.getByRole('button', { name: 'Create' });

  await act(() => Promise.all([fireEvent.press(createButton), fireEvent.press(createButton)]));

  expect(await readRecords('room')).toHaveLength(5);
});

it('stays on the last step after a failed write', async () => {
  const { failWrites } = await startOnboarding();
  await advanceSteps(3);
  await failWrites();

  await pressButton('Create');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
});
