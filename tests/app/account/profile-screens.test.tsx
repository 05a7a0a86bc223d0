import { act, screen } from '@testing-library/react-native';

import {
  deleteUnusedAvatarsEndpoint,
  exportAccountEndpoint,
  setPhoneNumberEndpoint,
} from '@/domain/account/account-endpoints';
import { ApiError, NetworkError } from '@/domain/api/api-error';

import { buildAccount } from '../../support/catalog-builders';
import { fillFields } from '../../support/fill-fields';
import { pressControl, renderApp } from '../../support/render-app';
import { STALE_SIGN_IN_ERROR } from '../../support/sign-in-handlers';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = {
    displayName: 'Maya',
    email: 'member-1@cairnway.test',
    emailVerified: false,
    avatarUrl: 'https://media.test/maya.jpg',
  };
  device.auth.updateProfile.mockImplementation(async (profile) => void Object.assign(device.server.account, profile));
});

describe('Profile', () => {
  beforeEach(() => renderApp('profile', device));

  test('resends the verification email', async () => {
    await pressControl('Resend');

    expect(device.auth.sendVerificationEmail).toHaveBeenCalledTimes(1);
  });

  test('hides the banner when the member returns verified', async () => {
    await screen.findByText('Verify your email');
    await act(() => device.updateStatus({ isForeground: false }));
    device.server.account.emailVerified = true;

    await act(() => device.updateStatus({ isForeground: true }));

    expect(screen.queryByText('Verify your email')).toBeNull();
  });

  test('changes the theme', async () => {
    await pressControl(/Appearance/);

    await pressControl(/Dark/, 'radio');

    expect(device.services.appearance.store.getState()).toEqual({ themePreference: 'dark' });
  });

  test('shares the export as a JSON file', async () => {
    const documents = { 'users/member-1': { phoneNumber: '555 0132' } };
    device.server.setHandler(exportAccountEndpoint, () => ({
      exportedAt: 0,
      account: buildAccount(),
      passkeys: [],
      documents,
    }));

    await pressControl(/Export my data/);

    expect(device.shareSheet.sharedFiles).toEqual([
      { fileName: 'My Cairnway data.json', text: expect.stringContaining('555 0132') },
    ]);
  });

  test('opens the Privacy Policy', async () => {
    await pressControl(/Privacy and terms/);

    expect(screen.getByRole('heading', { name: 'Privacy Policy' })).toBeOnTheScreen();
  });

  test('opens the Terms of Use', async () => {
    await pressControl(/Privacy and terms/);
    await pressControl('Terms', 'radio');

    expect(screen.getByRole('heading', { name: 'Terms of Use' })).toBeOnTheScreen();
  });

  test('signs out to Home', async () => {
    await pressControl(/Sign out/);
    await pressControl('Yes, sign out');

    expect(device.services.uid).toBeNull();
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});

test('Retry loads an account that this device has never fetched', async () => {
  const requestSpy = jest.spyOn(device.server, 'handleRequest').mockRejectedValue(new Error('connection refused'));
  await renderApp('profile', device);
  await screen.findByText('Your details didn’t load');
  requestSpy.mockRestore();

  await pressControl('Retry');

  expect(await screen.findByText('member-1@cairnway.test')).toBeOnTheScreen();
});

describe('Edit profile', () => {
  beforeEach(async () => {
    await renderApp('profile', device);
    await pressControl('Edit profile');
  });

  test('shows the new name on Profile', async () => {
    await fillFields({ Name: 'Maya Oyelaran' });

    await pressControl('Save changes');

    expect(await screen.findByText('Maya Oyelaran')).toBeOnTheScreen();
  });

  test('refuses a name of 51 characters', async () => {
    await fillFields({ Name: 'a'.repeat(51) });

    await pressControl('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 50 characters or fewer.');
  });

  test('saves the phone number', async () => {
    device.server.setHandler(setPhoneNumberEndpoint, () => ({}));
    await fillFields({ 'Phone (optional)': '+1 415 555 0132' });

    await pressControl('Save changes');

    expect(device.server.getRequests(setPhoneNumberEndpoint)).toEqual([{ body: { phoneNumber: '+1 415 555 0132' } }]);
  });

  test('removes the photo from the profile and from the server', async () => {
    device.server.setHandler(deleteUnusedAvatarsEndpoint, () => ({}));
    await pressControl('Remove photo');

    await pressControl('Save changes');

    expect(device.server.account.avatarUrl).toBeNull();
    expect(device.server.getRequests(deleteUnusedAvatarsEndpoint)).toHaveLength(1);
  });

  test('keeps the typed name after a failed save', async () => {
    device.auth.updateProfile.mockRejectedValue(new NetworkError());
    await fillFields({ Name: 'Maya Oyelaran' });

    await pressControl('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Oyelaran');
  });

  test('a change of email continues after the member confirms the password', async () => {
    device.auth.requestEmailChange.mockRejectedValueOnce(STALE_SIGN_IN_ERROR);
    await fillFields({ Email: 'New@cairnway.test' });
    await pressControl('Save changes');

    await fillFields({ Password: 'three stones' });
    await pressControl('Continue');

    expect(await screen.findByText(/^Open the link we sent to new@cairnway\.test/)).toBeOnTheScreen();
  });

  test('“Keep editing” keeps unsaved input', async () => {
    await fillFields({ Name: 'Maya Oyelaran' });

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Oyelaran');
  });

  test('“Discard” returns to an unchanged Profile', async () => {
    await fillFields({ Name: 'Maya Oyelaran' });

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });

  test('“Discard” keeps neither the name nor the photo after a refused change of email', async () => {
    device.auth.requestEmailChange.mockRejectedValue(new ApiError(400, 'email_in_use', 'email has an account'));
    await fillFields({ Name: 'Maya Oyelaran', Email: 'taken@cairnway.test' });
    await pressControl('Remove photo');
    await pressControl('Save changes');

    await pressControl('Back');
    await pressControl('Discard');

    expect(device.server.account).toMatchObject({ displayName: 'Maya', avatarUrl: 'https://media.test/maya.jpg' });
  });

  test('a second attempt sends no second link for the same email', async () => {
    device.auth.updateProfile.mockRejectedValueOnce(new NetworkError());
    await fillFields({ Name: 'Maya Oyelaran', Email: 'new@cairnway.test' });
    await pressControl('Save changes');

    await pressControl('Save changes');

    expect(device.auth.requestEmailChange).toHaveBeenCalledTimes(1);
  });

  test('saving the phone number keeps the name and photo that another device saved', async () => {
    const otherDeviceChanges = { displayName: 'Maya Oyelaran', avatarUrl: 'https://media.test/new.jpg' };
    device.server.setHandler(setPhoneNumberEndpoint, () => ({}));
    Object.assign(device.server.account, otherDeviceChanges);
    await fillFields({ 'Phone (optional)': '+1 415 555 0132' });

    await pressControl('Save changes');

    expect(device.server.account).toMatchObject(otherDeviceChanges);
  });

  test('saving the name keeps a phone number that arrived while the form was open', async () => {
    device.server.setHandler(setPhoneNumberEndpoint, () => ({}));
    device.server.account.phoneNumber = '+1 415 555 0132';
    await act(() => device.services.account.refreshAccount());
    await fillFields({ Name: 'Maya Oyelaran' });

    await pressControl('Save changes');

    expect(device.server.getRequests(setPhoneNumberEndpoint)).toEqual([]);
  });
});
