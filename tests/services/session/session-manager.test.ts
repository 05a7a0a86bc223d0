import { flushPromises } from '../../support/flush-promises';
import { buildHighlight } from '../../support/record-builders';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(async () => {
  device = await new TestDevice().launchApp();
});

test('launches into the stored account while Firebase Auth has not answered', async () => {
  jest.spyOn(device.auth, 'subscribeToUid').mockReturnValue(() => {});
  await device.updateStatus({ isOnline: false });

  await device.launchApp();

  expect(device.services.account.store.getState().account?.displayName).toBe('Maya');
});

test('launches when the notification permission cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(device.push, 'getPermission').mockRejectedValueOnce(new Error('notification service is unavailable'));

  await device.launchApp();

  expect(device.services.uid).toBe('member-1');
});

test('retryLoading completes an account switch that failed', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await device.switchAccount('member-2');

  device.sessionManager.store.getState().retryLoading?.();
  await flushPromises();

  expect(device.services.uid).toBe('member-2');
});

test('signing out dismisses a toast that has an action', async () => {
  device.services.toasts.showToast({ message: 'Highlight deleted', action: { label: 'Undo', onPress: () => {} } });

  await device.switchAccount(null);

  expect(device.services.toasts.store.getState().toast).toBeNull();
});

describe('after signing out with an unsynced highlight', () => {
  beforeEach(async () => {
    await device.updateStatus({ isOnline: false });
    device.services.records.addRecord(buildHighlight());
    await device.switchAccount(null);
    await device.updateStatus({ isOnline: true });
  });

  test('the next account does not see it', async () => {
    await device.switchAccount('member-2');

    expect(device.services.records.store.getState().highlight.size).toBe(0);
  });

  test('it syncs at the next sign-in of its own account', async () => {
    await device.switchAccount('member-1');

    expect(device.server.getSyncStore('member-1').getRecords('highlight')).toHaveLength(1);
  });
});
