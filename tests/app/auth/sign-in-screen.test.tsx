import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/domain/api/api-error';
import { preparePasswordResetEndpoint } from '@/domain/auth/sign-in';
import { PasskeyError } from '@/services/auth/passkey-client';

import { pressAndroidBack, testOnAndroid } from '../../support/android-back';
import { fillFields } from '../../support/fill-fields';
import { pressControl, renderApp } from '../../support/render-app';
import { setSignInHandlers, VALID_SIGN_IN_CODE } from '../../support/sign-in-handlers';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice(undefined, null);
  setSignInHandlers(device.server, 'maya');
});

async function signInWithPassword() {
  await fillFields({ Email: ' Maya@Cairnway.test ', Password: 'three stones' });
  await pressControl('Sign in');
}

async function signInWithCode(code: string) {
  await fillFields({ Email: 'maya@cairnway.test' });
  await pressControl('Email me a code');
  await pressControl('Send code');
  await fillFields({ 'Six-digit code': code });
  await pressControl('Continue');
}

test('returns to the screen that asked for a sign-in', async () => {
  await renderApp('profile', device);
  await pressControl('Sign in');

  await signInWithPassword();

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

describe('opened on its own', () => {
  beforeEach(() => renderApp('sign-in', device));

  test('navigates to Home', async () => {
    await signInWithPassword();

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('accepts an address typed with capitals and spaces', async () => {
    await signInWithPassword();

    expect(device.auth.uid).toBe('maya');
  });

  test('names each empty field', async () => {
    await pressControl('Sign in');

    expect(screen.getAllByText(/^Enter your (email address|password)\.$/)).toHaveLength(2);
  });

  test.each([
    [new ApiError(400, 'invalid_credentials', ''), 'That email and password don’t match.'],
    [new NetworkError(), 'You’re offline. Check your connection and try again.'],
  ])('explains the failure %p', async (error, expectedMessage) => {
    jest.spyOn(device.auth, 'signInWithPassword').mockRejectedValue(error);

    await signInWithPassword();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('creates an account', async () => {
    const signUpSpy = jest.spyOn(device.auth, 'signUp');
    await pressControl('Create an account');
    await fillFields({ Name: ' Noor ', Email: 'Noor@cairnway.test', Password: 'three stones' });

    await pressControl('Create account');

    expect(signUpSpy).toHaveBeenCalledWith({
      displayName: 'Noor',
      email: 'noor@cairnway.test',
      password: 'three stones',
    });
  });

  testOnAndroid('Android’s Back returns from sign-up to the password step', async () => {
    await pressControl('Create an account');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  test('keeps the sign-up form while the terms are open', async () => {
    await pressControl('Create an account');
    await fillFields({ Name: 'Noor' });

    await pressControl('Terms of Use', 'link');
    await pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  test('sends a reset link to the address that was already typed', async () => {
    await fillFields({ Email: 'maya@cairnway.test' });
    await pressControl('Forgot password?');

    await pressControl('Send reset link');

    expect(device.auth.sendPasswordResetEmail).toHaveBeenCalledWith('maya@cairnway.test');
  });

  test('lets the server confirm the passkeys of the address before the reset link is sent', async () => {
    await fillFields({ Email: 'maya@cairnway.test' });
    await pressControl('Forgot password?');

    await pressControl('Send reset link');

    expect(device.server.getRequests(preparePasswordResetEndpoint)).toEqual([
      { body: { email: 'maya@cairnway.test' } },
    ]);
  });

  test('says that a code removes the password of an unverified account', async () => {
    await pressControl('Email me a code');

    expect(screen.getByText(/removes your password and passkeys/)).toBeOnTheScreen();
  });

  test('signs in with an emailed code', async () => {
    await signInWithCode(VALID_SIGN_IN_CODE);

    expect(device.auth.uid).toBe('maya');
  });

  test('explains a wrong code', async () => {
    await signInWithCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right. Check the latest email.');
  });

  test('a new code clears the refused one and its error', async () => {
    await signInWithCode('000000');

    await pressControl('Send a new code');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
    expect(screen.getByText(/^A new code is on its way/)).toBeOnTheScreen();
  });

  test('signs in with a passkey', async () => {
    await pressControl('Use a passkey');

    expect(device.auth.uid).toBe('maya');
  });

  test('shows no error when the passkey prompt is cancelled', async () => {
    jest.spyOn(device.services.passkeyClient, 'createAssertion').mockRejectedValue(new PasskeyError('cancelled'));

    await pressControl('Use a passkey');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
