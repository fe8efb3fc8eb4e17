import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { phoneNetwork } from '../phoneNetwork';

jest.mock('expo-network');

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])('maps the state %j to isOnline = %s', async (state, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await phoneNetwork.isOnline()).toBe(expectedIsOnline);
});

it('reports a lost connection to a subscriber', () => {
  const listener = jest.fn();
  phoneNetwork.subscribeToConnectivity(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = phoneNetwork.subscribeToConnectivity(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
