import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deleteAccountEndpoint } from '@/domain/account/account-endpoints';
import {
  addPasskeyEndpoint,
  createRegistrationOptionsEndpoint,
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  type Passkey,
} from '@/domain/auth/passkeys';
import { requestSignInCodeEndpoint, signInWithCodeEndpoint } from '@/domain/auth/sign-in';
import { PasskeyError } from '@/services/auth/passkey-client';

import { MEMBER_UID } from '../../support/fake-server';
import { fillFields } from '../../support/fill-fields';
import { pressControl, renderApp } from '../../support/render-app';
import {
  REGISTRATION_OPTIONS,
  setSignInHandlers,
  STALE_SIGN_IN_ERROR,
  VALID_SIGN_IN_CODE,
} from '../../support/sign-in-handlers';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  setSignInHandlers(device.server, MEMBER_UID);
});

describe('Passkeys', () => {
  beforeEach(async () => {
    let passkeys: Passkey[] = [];
    device.server.setHandler(listPasskeysEndpoint, () => ({ passkeys }));
    device.server.setHandler(createRegistrationOptionsEndpoint, () => REGISTRATION_OPTIONS);
    device.server.setHandler(addPasskeyEndpoint, ({ body }) => {
      const passkey = { id: 'passkey-1', deviceName: body.deviceName, createdAt: 0, lastUsedAt: null };
      passkeys.push(passkey);
      return passkey;
    });
    device.server.setHandler(deletePasskeyEndpoint, ({ params }) => {
      passkeys = passkeys.filter(({ id }) => id !== params.passkeyId);
      return {};
    });
    await renderApp('profile/passkeys', device);
  });

  test('lists an added passkey', async () => {
    await pressControl('Add a passkey');

    expect(await screen.findByText('iPhone')).toBeOnTheScreen();
  });

  test('removes a passkey after confirmation', async () => {
    await pressControl('Add a passkey');

    await pressControl('Remove iPhone passkey');
    await pressControl('Remove passkey');

    expect(await screen.findByText('Skip the password')).toBeOnTheScreen();
  });

  test('explains that the device already has one', async () => {
    jest
      .spyOn(device.services.passkeyClient, 'createRegistration')
      .mockRejectedValue(new PasskeyError('alreadyRegistered'));

    await pressControl('Add a passkey');

    expect(screen.getByRole('alert')).toHaveTextContent('This device already has a passkey for your account.');
  });

  test('asks for a sign-in when the last one is old', async () => {
    device.server.setHandler(createRegistrationOptionsEndpoint, () => Promise.reject(STALE_SIGN_IN_ERROR));

    await pressControl('Add a passkey');

    expect(screen.getByText('Confirm it’s you')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  const DELETED_MESSAGE = 'Your account has been deleted.';
  const handleDeletion = jest.fn();

  beforeEach(async () => {
    device.server.setHandler(deleteAccountEndpoint, handleDeletion.mockReset().mockResolvedValue({}));
    await renderApp('profile/delete', device);
  });

  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete permanently');
  }

  test('says in which store a subscription must be cancelled', () => {
    expect(
      screen.getByText(Platform.OS === 'ios' ? /cancel it in the App Store/ : /cancel it in Google Play/),
    ).toBeOnTheScreen();
  });

  test('deletes nothing without confirmation', async () => {
    await pressControl('Delete my account');
    await pressControl('Keep my account');

    expect(handleDeletion).not.toHaveBeenCalled();
  });

  test('ends on Home as a guest', async () => {
    await confirmDeletion();

    expect(device.services.uid).toBeNull();
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  describe('after an old sign-in', () => {
    beforeEach(async () => {
      handleDeletion.mockRejectedValueOnce(STALE_SIGN_IN_ERROR);
      await confirmDeletion();
    });

    test('continues after an emailed code', async () => {
      await pressControl('Email me a code');
      await fillFields({ 'Six-digit code': VALID_SIGN_IN_CODE });
      await pressControl('Continue');

      expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    });

    test('continues after a passkey', async () => {
      await pressControl('Use a passkey');

      expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    });

    test('refuses the passkey of another account', async () => {
      setSignInHandlers(device.server, 'another-member');

      await pressControl('Use a passkey');

      expect(screen.getByRole('alert')).toHaveTextContent('That passkey belongs to a different account.');
      expect(device.auth.uid).toBe(MEMBER_UID);
    });
  });
});

describe('confirming by code while the email is unverified', () => {
  beforeEach(async () => {
    device.server.account = { emailVerified: false };
    device.server.setHandler(signInWithCodeEndpoint, () => {
      device.server.account.emailVerified = true;
      return { customToken: MEMBER_UID, wereCredentialsRemoved: true };
    });
    device.auth.requestEmailChange.mockRejectedValueOnce(STALE_SIGN_IN_ERROR);
    await renderApp('profile', device);
    await pressControl('Edit profile');
    await fillFields({ Email: 'new@cairnway.test' });
    await pressControl('Save changes');
    await pressControl('Email me a code');
  });

  test('warns that the password is removed before a code is sent', () => {
    expect(screen.getByText('A code removes your password')).toBeOnTheScreen();
    expect(device.server.getRequests(requestSignInCodeEndpoint)).toEqual([]);
  });

  test('“Use my password” returns to the password field', async () => {
    await pressControl('Use my password');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  test('removes the verification banner, even when the repeated action never finishes', async () => {
    device.auth.requestEmailChange.mockReturnValue(new Promise(() => {}));
    expect(screen.getAllByText('Verify your email', { includeHiddenElements: true })).not.toEqual([]);
    await pressControl('Email me a code anyway');

    await fillFields({ 'Six-digit code': VALID_SIGN_IN_CODE });
    await pressControl('Continue');

    expect(screen.queryAllByText('Verify your email', { includeHiddenElements: true })).toEqual([]);
  });
});
