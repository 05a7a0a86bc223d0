import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { createNativeDeviceStatus } from '@/services/device/native-device-status';

import { flushPromises } from '../support/flush-promises';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [NetworkStateType.WIFI, false],
  [NetworkStateType.ETHERNET, false],
  [NetworkStateType.CELLULAR, true],
  [NetworkStateType.UNKNOWN, true],
  [NetworkStateType.VPN, true],
])('a connection of type %s sets isMetered to %s', async (type, isMetered) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isConnected: true });

  const store = createNativeDeviceStatus();
  await flushPromises();

  expect(store.getState().isMetered).toBe(isMetered);
});
