import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Defines a test in the Android project only. */
export function testOnAndroid(name: string, runTest: () => Promise<void>) {
  if (Platform.OS === 'android') test(name, runTest);
}

export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
