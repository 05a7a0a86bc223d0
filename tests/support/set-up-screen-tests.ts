import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import nodeTimers from 'node:timers';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-teleport', () => jest.requireActual('react-native-teleport/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo has no mock of `performAndroidHapticsAsync`.
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `cairnway://${path}`,
}));

afterEach(() => jest.clearAllTimers());

configure({ asyncUtilTimeout: 10_000 });
// Query updates then arrive inside `act`, and garbage collection timers do not keep Jest running.
notifyManager.setScheduler(queueMicrotask);
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => nodeTimers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => nodeTimers.setInterval(callback, delayMs).unref(),
  clearTimeout: nodeTimers.clearTimeout,
  clearInterval: nodeTimers.clearInterval,
});
