import { formatDate, generateTasks } from '@boxturtle/domain';
import { screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../../../../dev/samples/recordBuilders';
import { pressButton, pressByRole } from '../../../../__tests__/support/interactions';

/** Presses `monthButtonName` until the calendar shows today + `dayCount`, and selects that date. */
export async function selectDate(dayCount, monthButtonName = 'Next month') {
  const date = getDateFromToday(dayCount);
  await screen.findByRole('button', { name: monthButtonName });
  while (!screen.queryByText(formatDate(date, 'monthYear'))) await pressButton(monthButtonName);
  await pressByRole('radio', new RegExp(formatDate(date, 'full')));
}

/** Returns the moving list that the stored records of the only move generate. */
export async function readTasks({ readRecords }) {
  const [move] = await readRecords('move');
  const tasks = generateTasks(move, await readRecords('room'), await readRecords('task'));
  return tasks.filter((task) => task.list === 'moving');
}
