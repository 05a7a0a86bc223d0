import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';

import { flushPromises } from './flush-promises';
import { TestDevice } from './test-device';

/** Launches the whole app on `device`, opened by the deep link `cairnway://<path>`. */
export async function renderApp(path = '', device = new TestDevice()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`cairnway://${path}`);
  await device.launchApp();
  await render(<App sessionManager={device.sessionManager} />);
  await act(flushPromises);
  return device;
}

/** Kills the rendered app and launches it again with the same storage. */
export async function restartApp(path: string, device: TestDevice) {
  await act(async () => device.killApp());
  await screen.unmount();
  await renderApp(path, device);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}
