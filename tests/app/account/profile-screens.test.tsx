import { act, screen } from '@testing-library/react-native';

import {
  deleteUnusedAvatarsEndpoint,
  exportAccountEndpoint,
  sendContactMessageEndpoint,
  setPhoneNumberEndpoint,
} from '@/domain/account/account-endpoints';
import { ApiError, NetworkError } from '@/domain/api/api-error';

import { buildAccount } from '../../support/catalog-builders';
import { fillFields } from '../../support/fill-fields';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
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
});

describe('Contact us', () => {
  beforeEach(async () => {
    device.server.setHandler(sendContactMessageEndpoint, () => ({}));
    await renderApp('profile/contact', device);
    await fillFields({ Message: 'Chapter 3 is silent.' });
  });

  test('sends the message and confirms it', async () => {
    await pressControl('Send message');

    expect(device.server.getRequests(sendContactMessageEndpoint)).toEqual([
      { body: { message: 'Chapter 3 is silent.' } },
    ]);
    expect(screen.getByText('Message sent')).toBeOnTheScreen();
  });

  test('keeps the message while offline', async () => {
    await act(() => device.updateStatus({ isOnline: false }));

    await pressControl('Send message');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Chapter 3 is silent.');
  });

  test('asks before discarding the message', async () => {
    await pressControl('Back');

    expect(screen.getByText('Discard your message?')).toBeOnTheScreen();
  });

  test('restores the message after the sign-in has expired', async () => {
    device.server.setHandler(sendContactMessageEndpoint, () => {
      throw new ApiError(401, 'unauthenticated', 'ID token is revoked');
    });
    await pressControl('Send message');

    await fillFields({ Email: 'member-1@cairnway.test', Password: 'three stones' });
    await pressControl('Sign in');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Chapter 3 is silent.');
  });

  test('restores the message after a restart', async () => {
    await restartApp('profile/contact', device);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Chapter 3 is silent.');
  });

  test('does not show the message to the next account', async () => {
    await act(() => device.switchAccount('member-2'));

    await restartApp('profile/contact', device);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('does not restore a sent message', async () => {
    await pressControl('Send message');

    await restartApp('profile/contact', device);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('does not restore a discarded message', async () => {
    await pressControl('Back');
    await pressControl('Discard');

    await restartApp('profile/contact', device);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});
