import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStatus } from './device-status';

export function createNativeDeviceStatus(): StoreApi<DeviceStatus> {
  // The connection counts as cellular until it is known, so a Wi-Fi-only download cannot start early.
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, isCellular: true, isForeground: true }));

  function applyNetworkState({ isConnected, type }: NetworkState): void {
    store.setState({ isOnline: isConnected !== false, isCellular: type === NetworkStateType.CELLULAR });
  }

  void getNetworkStateAsync().then(applyNetworkState);
  addNetworkStateListener(applyNetworkState);
  // iOS can terminate an app from the app switcher while it is only "inactive", so that counts as the background.
  AppState.addEventListener('change', (appState) => store.setState({ isForeground: appState === 'active' }));
  return store;
}
