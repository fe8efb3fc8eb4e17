import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  setAppState,
  triggerAccessibilityAction,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const NOTICE_TITLE = 'Give your landlord written notice';
const NOTICE_ROW = new RegExp(`^${NOTICE_TITLE},`);

async function openNoticeTask() {
  const app = await renderApp();
  await pressButton(NOTICE_ROW);
  return app;
}

describe('hiding', () => {
  it('removes the task from the list', async () => {
    await openNoticeTask();

    await pressButton('Hide task');

    await screen.findByRole('button', { name: 'Add task' });
    expect(screen.queryByRole('checkbox', { name: NOTICE_TITLE })).toBeNull();
  });

  it('is available as a screen reader action', async () => {
    const { readRecords } = await renderApp();

    await triggerAccessibilityAction(NOTICE_ROW, 'Hide');

    await screen.findByText('1 task hidden');
    expect(await readRecords('task')).toMatchObject([{ hidden: true }]);
  });

  it('is reversible from the task', async () => {
    const { readRecords } = await openNoticeTask();
    await pressButton('Hide task');
    await pressButton('Search tasks');
    await enterText('Search tasks', 'written notice');
    await pressButton(NOTICE_ROW);

    await pressButton('Unhide task');

    expect(await readRecords('task')).toMatchObject([{ hidden: false }]);
  });
});

describe('notes', () => {
  it('are saved on leaving the screen', async () => {
    const { readRecords } = await openNoticeTask();
    await enterText('Your notes', 'Sent by email');

    await pressButton('Back');

    expect(await readRecords('task')).toMatchObject([{ notes: 'Sent by email' }]);
  });

  it('are saved when the app moves to the background', async () => {
    const { readRecords } = await openNoticeTask();
    await enterText('Your notes', 'Sent by email');

    await setAppState('background');

    expect(await readRecords('task')).toMatchObject([{ notes: 'Sent by email' }]);
  });

  it('show an inline message above 1,000 characters', async () => {
    await openNoticeTask();

    await enterText('Your notes', 'x'.repeat(1001));

    expect(screen.getByText('Keep it to 1,000 characters (1 too many)')).toBeOnTheScreen();
  });

  it('ask before unsaved text is discarded', async () => {
    await openNoticeTask();
    await enterText('Your notes', 'x'.repeat(1001));

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('links the essentials task to the Essentials tab', async () => {
  await renderApp();
  await pressButton('Search tasks');
  await enterText('Search tasks', 'pack essentials bag');
  await pressButton(/^Pack .*essentials bag/);

  await pressButton('Open your essentials bag');

  expect(await screen.findByRole('tab', { name: 'Essentials' })).toBeSelected();
});
