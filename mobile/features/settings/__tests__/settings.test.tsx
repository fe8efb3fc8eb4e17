import { countDaysBetween } from '@boxturtle/domain';
import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { buildCost, buildMove, getDateFromToday } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openSettings,
  openSettingsRow,
  pressButton,
  pressByRole,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { readTasks, selectDate } from '../../moves/__tests__/support/moveSupport';

const LEASE_TASK_TITLE = 'Read your lease’s move-out terms';

async function readDoneTitles(app) {
  return (await readTasks(app)).filter((task) => task.done).map((task) => task.title);
}

it('shifts due dates by 14 days and keeps the done task (acceptance check 2)', async () => {
  const app = await renderApp();
  await pressByRole('checkbox', LEASE_TASK_TITLE);
  const previousTasks = await readTasks(app);
  await openSettingsRow(/^Moving date/);
  await selectDate(74);

  await pressButton('Save');

  const dayOffsets = (await readTasks(app)).map((task, index) =>
    countDaysBetween(previousTasks[index].dueDate, task.dueDate),
  );
  expect(uniq(dayOffsets)).toEqual([14]);
  expect(await readDoneTitles(app)).toEqual([LEASE_TASK_TITLE]);
});

it('renames a move whose date has passed', async () => {
  await renderApp({ records: { move: [buildMove({ movingDate: getDateFromToday(-10) })] } });
  await openSettingsRow(/^Name/);
  await enterText('Move name', ' Oak Lane ');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name, Oak Lane' })).toBeOnTheScreen();
});

it('keeps a done task that the new move type does not generate', async () => {
  const app = await renderApp();
  await pressByRole('checkbox', LEASE_TASK_TITLE);
  await openSettingsRow(/^Move type/);
  await pressByRole('radio', /^House to house/);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Move type, House to house' });
  expect(await readDoneTitles(app)).toEqual([LEASE_TASK_TITLE]);
});

it('warns a free user before leaving a premium move type', async () => {
  await renderApp({ records: { move: [buildMove({ moveType: 'military' })] } });
  await openSettingsRow(/^Move type/);

  await pressByRole('radio', /^House to house/);

  expect(screen.getByText(/^Adds \d+ tasks .* Switching back needs Premium\.$/)).toBeOnTheScreen();
});

it('saves a household option immediately', async () => {
  const { readRecords } = await renderApp();
  await openSettingsRow(/^Household/);

  await pressByRole('switch', /^Kids/);

  expect(await readRecords('move')).toMatchObject([{ hasKids: false, hasPets: true }]);
});

it('changes the currency without converting amounts', async () => {
  const { readRecords } = await renderApp({ records: { cost: [buildCost({ paidCents: 500 })] } });
  await openSettingsRow(/^Currency/);
  await enterText('Search currencies', 'sweden');

  await pressByRole('radio', 'Swedish Krona, SEK');

  expect(await readRecords('move')).toMatchObject([{ currency: 'SEK' }]);
  expect(await readRecords('cost')).toMatchObject([{ paidCents: 500 }]);
});

it('applies the selected appearance', async () => {
  const { services } = await renderApp();
  await openSettings();

  await pressByRole('radio', 'Dark');

  expect(services.device.getAppearance()).toBe('dark');
});

it('opens onboarding after the only move is deleted', async () => {
  await renderApp();
  await openSettingsRow('Delete this move');

  await pressButton('Delete move');

  expect(await screen.findByRole('button', { name: 'Plan my move' })).toBeOnTheScreen();
});

it('activates the next upcoming move after the active move is deleted', async () => {
  const pastMove = buildMove({ id: 'past', name: 'Dorm', movingDate: getDateFromToday(-90) });
  const upcomingMove = buildMove({ id: 'upcoming', name: 'Oak Lane' });
  await renderApp({ records: { move: [buildMove(), pastMove, upcomingMove] } });
  await openSettingsRow('Delete this move');

  await pressButton('Delete move');

  expect(await screen.findByRole('button', { name: 'Oak Lane, switch move' })).toBeOnTheScreen();
});
