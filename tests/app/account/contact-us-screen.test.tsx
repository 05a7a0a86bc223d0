import { act, screen } from '@testing-library/react-native';

import { sendContactMessageEndpoint } from '@/domain/account/account-endpoints';
import { ApiError } from '@/domain/api/api-error';

import { fillFields } from '../../support/fill-fields';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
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
