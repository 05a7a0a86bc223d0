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

let pressTimeMs = 0;

/** `delayMs` is the time since the previous press. */
export async function pressControl(name: string | RegExp, role = 'button', delayMs = 1000) {
  pressTimeMs += delayMs;
  await fireEvent.press(await screen.findByRole(role, { name }), { timeStamp: pressTimeMs });
  await act(flushPromises);
}

/** The second tap lands on the button `secondName`, which the first tap has put at the same point. */
export async function doubleTapButton(firstName: string, secondName = firstName) {
  await pressControl(firstName);
  await pressControl(secondName, 'button', 150);
}
