import { act, screen } from '@testing-library/react-native';

import { getAccountEndpoint } from '@/domain/account/account';
import { ApiError } from '@/domain/api/api-error';
import { MEMBER_UID } from '@/tests/support/fake-server';
import { pressControl, renderApp } from '@/tests/support/render-app';
import { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

test('"Start again" opens the app after storage failed to load', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp('', device);

  await pressControl('Start again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('navigating does not extend the duration of a toast', async () => {
  await renderApp('progress', device);
  await act(() => device.services.toasts.showToast({ message: 'Copied' }));
  await act(() => jest.advanceTimersByTime(3000));

  await pressControl('Back');
  await act(() => jest.advanceTimersByTime(500));

  expect(screen.queryByText('Copied')).toBeNull();
});

describe('when the server refuses a refreshed token', () => {
  beforeEach(async () => {
    await renderApp('progress', device);
    device.server.setHandler(getAccountEndpoint, () =>
      Promise.reject(new ApiError(401, 'unauthenticated', 'token was revoked')),
    );
    await act(() => device.services.account.refreshInBackground());
  });

  async function signInOffline(uid: string) {
    await screen.findByLabelText('Password');
    await act(() => device.updateStatus({ isOnline: false }));
    await act(() => device.switchAccount(uid));
  }

  test('Sign-in opens', async () => {
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('the same member returns to the open screen', async () => {
    await signInOffline(MEMBER_UID);

    expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
  });

  test('another member starts on Home', async () => {
    await signInOffline('member-2');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
