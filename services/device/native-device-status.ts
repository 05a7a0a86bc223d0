import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStatus } from './device-status';

/** Any other type may be mobile data: iOS reports `UNKNOWN` for every connection through a VPN. */
const UNMETERED_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

export function createNativeDeviceStatus(unmeteredTypes = UNMETERED_TYPES): StoreApi<DeviceStatus> {
  // `isMetered` is true until the type is known, so a Wi-Fi-only download cannot start early.
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, isMetered: true, isForeground: true }));

  function applyNetworkState({ isConnected, type }: NetworkState): void {
    const isOnline = isConnected !== false;
    store.setState({
      isOnline,
      isMetered: isOnline && !unmeteredTypes.some((unmeteredType) => unmeteredType === type),
    });
  }

  void getNetworkStateAsync().then(applyNetworkState);
  addNetworkStateListener(applyNetworkState);
  // iOS can terminate an app from the app switcher while it is only "inactive", so that counts as the background.
  AppState.addEventListener('change', (appState) => store.setState({ isForeground: appState === 'active' }));
  return store;
}
