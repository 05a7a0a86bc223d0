import { NetworkError } from '@/domain/api/api-error';

import { FakeServer } from '../../support/fake-server';
import { flushPromises } from '../../support/flush-promises';
import { TestDevice } from '../../support/test-device';

const SIGN_UP_INPUT = { displayName: 'Noor', email: 'noor@cairnway.test', password: 'three stones' };

let device: TestDevice;

function acceptProfileUpdates() {
  device.auth.updateProfile.mockImplementation(async (changes) => void Object.assign(device.server.account, changes));
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  device = await new TestDevice(new FakeServer(), null).launchApp();
  device.server.account = { displayName: '', email: 'noor@cairnway.test' };
});

afterEach(() => jest.useRealTimers());

describe('while the name cannot be saved', () => {
  beforeEach(async () => {
    device.auth.updateProfile.mockRejectedValue(new NetworkError());
    await device.services.signIn.signUp(SIGN_UP_INPUT);
    await flushPromises();
  });

  test('the account shows it', () => {
    expect(device.services.account.store.getState().account?.displayName).toBe('Noor');
  });

  test('the password is not stored with it', () => {
    expect([...device.storage.values.values()].join()).not.toContain('three stones');
  });

  test('it is sent again after 2 s', async () => {
    acceptProfileUpdates();

    await jest.advanceTimersByTimeAsync(2000);
    await flushPromises();

    expect(device.server.account.displayName).toBe('Noor');
  });

  test('it is sent at the next launch', async () => {
    acceptProfileUpdates();

    await device.launchApp();

    expect(device.server.account.displayName).toBe('Noor');
  });

  test('it does not replace a name that another device has saved', async () => {
    acceptProfileUpdates();
    device.server.account.displayName = 'Noor Haddad';

    await device.launchApp();

    expect(device.server.account.displayName).toBe('Noor Haddad');
  });

  test('it is not given to another account', async () => {
    acceptProfileUpdates();
    device.server.account = { displayName: '', email: 'omar@cairnway.test' };

    await device.switchAccount('omar');

    expect(device.server.account.displayName).toBe('');
  });
});

test('the name is sent at sign-in when the response that created the account was lost', async () => {
  acceptProfileUpdates();
  jest.spyOn(device.auth, 'signUp').mockRejectedValue(new NetworkError());
  await expect(device.services.signIn.signUp(SIGN_UP_INPUT)).rejects.toThrow(NetworkError);

  await device.switchAccount('noor');

  expect(device.server.account.displayName).toBe('Noor');
});
