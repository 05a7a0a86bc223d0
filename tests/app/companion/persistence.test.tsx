import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { askQuestionEndpoint, getThreadEndpoint } from '@/domain/companion/companion-endpoints';

import { BOOK_PATH, createCompanionDevice, sendQuestion, typeQuestion } from './companion-device';
import { fillFields } from '../../support/fill-fields';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import type { TestDevice } from '../../support/test-device';

const QUESTION = 'How do I delegate?';

let device: TestDevice;

const findInput = () => screen.findByLabelText('Your question');

beforeEach(async () => {
  device = createCompanionDevice();
  await renderApp(BOOK_PATH, device);
});

describe('an unsent question', () => {
  test('survives a restart', async () => {
    await typeQuestion(QUESTION);

    await restartApp('companion', device);

    expect(await findInput()).toHaveDisplayValue(QUESTION);
  });

  test('survives a restart while it is being sent', async () => {
    device.server.setHandler(askQuestionEndpoint, () => new Promise(() => {}));
    await sendQuestion(QUESTION);

    await restartApp('companion', device);

    expect(await findInput()).toHaveDisplayValue(QUESTION);
  });

  test('survives a change of scope', async () => {
    await typeQuestion(QUESTION);

    await pressControl(/^Scope/);
    await pressControl(/^General/, 'radio');

    expect(await findInput()).toHaveDisplayValue(QUESTION);
  });

  test('survives a tap on a suggestion', async () => {
    await typeQuestion(QUESTION);

    await pressControl(/How do I build trust/);

    expect(await findInput()).toHaveDisplayValue(QUESTION);
  });

  test('survives an expired sign-in', async () => {
    device.server.setHandler(askQuestionEndpoint, () => Promise.reject(new ApiError(401, 'unauthenticated', '')));
    await sendQuestion(QUESTION);

    await fillFields({ Email: 'member-1@cairnway.test', Password: 'three stones' });
    await pressControl('Sign in');

    expect(await findInput()).toHaveDisplayValue(QUESTION);
  });

  test('is cleared once it is answered', async () => {
    await sendQuestion(QUESTION);

    expect(await findInput()).toHaveDisplayValue('');
  });
});

describe('the last thread', () => {
  beforeEach(() => sendQuestion(QUESTION));

  test('reopens in its scope after a restart', async () => {
    await restartApp('companion', device);

    await screen.findByText('“Name the outcome.”');
    expect(screen.getByRole('button', { name: 'Scope: Handing Over' })).toBeOnTheScreen();
  });

  test('reopens offline', async () => {
    await act(() => device.updateStatus({ isOnline: false }));

    await restartApp('companion', device);

    await screen.findByText('You’re offline');
    expect(screen.getByText('“Name the outcome.”')).toBeOnTheScreen();
  });

  test('does not reopen after "New conversation"', async () => {
    await pressControl('New conversation');

    await restartApp('companion', device);

    expect(await screen.findByRole('heading', { name: 'Ask this book' })).toBeOnTheScreen();
  });

  test('closes when another device has deleted it', async () => {
    device.server.setHandler(getThreadEndpoint, () => Promise.reject(new ApiError(404, 'not_found', '')));

    await restartApp('companion', device);

    expect(await screen.findByRole('heading', { name: 'Ask this book' })).toBeOnTheScreen();
  });
});
