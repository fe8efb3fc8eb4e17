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
