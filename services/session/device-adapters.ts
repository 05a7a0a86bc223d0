import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/domain/common/clock';

import type { DeviceAdapters } from './adapters';
import { nativePhotoPicker } from '../account/native-photo-picker';
import { nativePasskeyClient } from '../auth/native-passkey-client';
import { createNativeDeviceStatus } from '../device/native-device-status';
import { ExpoAudioEngine } from '../playback/expo-audio-engine';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    audioEngine: new ExpoAudioEngine(),
    clock: systemClock,
    createId: randomUUID,
    deviceStatus: createNativeDeviceStatus(),
    fetch: (url, init) => fetch(url, init),
    keyValueStorage: AsyncStorage,
    passkeyClient: nativePasskeyClient,
    photoPicker: nativePhotoPicker,
  };
}
