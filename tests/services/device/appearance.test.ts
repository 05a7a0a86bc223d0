import { TestDevice } from '../../support/test-device';

const setNativeTheme = jest.fn();
let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  device.adapterOverrides = { setNativeTheme };
  await device.launchApp();
  device.services.appearance.setThemePreference('dark');
});

test('a changed theme preference reaches native controls', () => {
  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('a stored theme preference reaches native controls at launch', async () => {
  setNativeTheme.mockClear();

  await device.launchApp();

  expect(setNativeTheme.mock.calls).toEqual([['dark']]);
});
