import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function openTab(name) {
  return pressByRole('tab', name);
}

export async function openSettings() {
  await openTab('More');
  await pressButton('Settings');
}

export async function openSettingsRow(rowName) {
  await openSettings();
  await pressButton(rowName);
}

/** Sends both presses before the next render. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function triggerAccessibilityAction(name, actionName) {
  const button = await screen.findByRole('button', { name });
  await act(
    async () => void fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function enterText(label, text) {
  const input = (await screen.findAllByLabelText(label)).findLast(
    ({ type }) => type === 'TextInput',
  );
  await act(async () => void fireEvent.changeText(input, text));
}

/** Notifies the listeners that are still subscribed to React Native's AppState mock. */
export async function setAppState(status) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
}
