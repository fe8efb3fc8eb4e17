import { screen, waitFor } from '@testing-library/react-native';
import { buildMove, getDateFromToday } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const NOTICE_TITLE = 'Give your landlord written notice';
const NOTICE_ROW = new RegExp(`^${NOTICE_TITLE},`);

function renderWithDaysLeft(daysLeft) {
  return renderApp({ records: { move: [buildMove({ movingDate: getDateFromToday(daysLeft) })] } });
}

it.each([
  [60, '60 days left'],
  [1, '1 day left'],
  [0, 'Moving day'],
  [-3, 'Moved'],
])('with %i days left the header reads %p', async (daysLeft, name) => {
  await renderWithDaysLeft(daysLeft);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('marks a task with a long lead time when the move is over eight weeks away', async () => {
  await renderWithDaysLeft(90);

  expect(screen.getByRole('button', { name: NOTICE_ROW })).toHaveTextContent(/Start now/);
});

it('selects the overdue filter from the overdue count', async () => {
  await renderWithDaysLeft(10);

  await pressButton(/^\d+ overdue$/);

  expect(screen.getByRole('radio', { name: 'Overdue' })).toBeChecked();
});

it.each([
  ['0 boxes', 'Boxes'],
  ['$0.00 paid', 'Costs'],
])('navigates from %p to the %s tab', async (figureLabel, name) => {
  await renderWithDaysLeft(10);

  await pressButton(figureLabel);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

describe('past weeks', () => {
  async function expandPastWeeks() {
    const app = await renderWithDaysLeft(10);
    await pressButton(/^Catch-up/);
    return app;
  }

  it('start collapsed', async () => {
    await renderWithDaysLeft(10);

    expect(screen.getByRole('button', { name: /^Catch-up/ })).toBeCollapsed();
  });

  it('list critical tasks first', async () => {
    await expandPastWeeks();

    expect(screen.getAllByRole('button', { name: /Overdue/ })[0]).toHaveTextContent(/Don’t miss/);
  });

  it('leave nothing overdue after the bulk reschedule', async () => {
    await expandPastWeeks();

    await pressButton('Spread them out');

    expect(await screen.findByLabelText('0 overdue')).toBeOnTheScreen();
  });

  it('collapse after the bulk reschedule', async () => {
    await expandPastWeeks();
    await pressByRole('checkbox', NOTICE_TITLE);

    await pressButton('Spread them out');

    expect(await screen.findByRole('button', { name: 'Catch-up, all done' })).toBeCollapsed();
  });

  it('are all completed through "Select all"', async () => {
    await expandPastWeeks();
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Mark done');

    expect(await screen.findByRole('button', { name: 'Catch-up, all done' })).toBeOnTheScreen();
  });

  it('return when the bulk reschedule is undone', async () => {
    await expandPastWeeks();
    await pressButton('Spread them out');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /\d+ earlier tasks/ })).toBeOnTheScreen();
  });

  it.each([
    ['Mark done', { done: true }],
    ['Hide', { hidden: true }],
  ])('apply %p to each selected task', async (label, expected) => {
    const { readRecords } = await expandPastWeeks();
    await pressButton('Select');
    await pressByRole('checkbox', `Select ${NOTICE_TITLE}`);
    await pressByRole('checkbox', 'Select Book your movers');

    await pressButton(label);

    expect(await readRecords('task')).toMatchObject([expected, expected]);
  });
});

it('counts a custom New Home Setup task in its own progress only', async () => {
  await renderApp({ isPremium: true });
  await openTab('More');
  await pressButton(/^New home setup/);
  await pressButton('Add task');
  await enterText('Title', 'Hang the porch light');
  await pressButton('Save');

  await pressByRole('checkbox', 'Hang the porch light');

  await waitFor(() =>
    expect(screen.getByRole('progressbar')).toHaveAccessibleName(/^1 of \d+ done$/),
  );
  expect(screen.getByLabelText('0% done', { includeHiddenElements: true })).toBeOnTheScreen();
});
