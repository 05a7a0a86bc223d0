import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/domain/clock';

import type { DeviceAdapters } from '../adapters';
import { createNativeDeviceStatus } from './native-device-status';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    clock: systemClock,
    createId: randomUUID,
    deviceStatus: createNativeDeviceStatus(),
    fetch: (url, init) => fetch(url, init),
    keyValueStorage: AsyncStorage,
  };
}
