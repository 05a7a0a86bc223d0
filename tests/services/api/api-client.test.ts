import { getAccountEndpoint } from '@/domain/account/account';
import { ApiError, NetworkError } from '@/domain/api/api-error';
import { buildAccount } from '@/tests/support/catalog-builders';
import { flushPromises } from '@/tests/support/flush-promises';
import { TestDevice } from '@/tests/support/test-device';

const UNAUTHENTICATED_ERROR = new ApiError(401, 'unauthenticated', 'ID token has expired');

let device: TestDevice;

beforeEach(async () => {
  device = await new TestDevice().launchApp();
});

function requestAccount(timeoutMs?: number) {
  return device.services.api.sendRequest(getAccountEndpoint, {}, timeoutMs);
}

test('fails with a NetworkError after 10 seconds without a response', async () => {
  jest.useFakeTimers();
  device.server.setHandler(getAccountEndpoint, () => new Promise(() => {}));
  const request = requestAccount();

  jest.advanceTimersByTime(10_000);
  jest.useRealTimers();

  await expect(request).rejects.toThrow('exceeded the timeout of 10000 ms');
});

test('applies the timeout without timers when asked to', async () => {
  device.server.setHandler(getAccountEndpoint, () => new Promise(() => {}));
  const request = requestAccount(3_600_000);

  device.server.clock.advanceTime(3_600_000);
  device.services.api.abortExpiredRequests();

  await expect(request).rejects.toThrow(NetworkError);
});

test('the timeout also covers a token refresh that hangs', async () => {
  jest.spyOn(device.auth, 'getIdToken').mockReturnValue(new Promise(() => {}));

  await expect(requestAccount(1)).rejects.toThrow(NetworkError);
});

test('repeats a request with a refreshed token after a 401', async () => {
  const getIdToken = jest.spyOn(device.auth, 'getIdToken');
  device.server.setHandler(
    getAccountEndpoint,
    jest.fn().mockRejectedValueOnce(UNAUTHENTICATED_ERROR).mockResolvedValue(buildAccount()),
  );

  await requestAccount();

  expect(getIdToken.mock.calls.map(([, forceRefresh]) => forceRefresh)).toEqual([false, true]);
});

test('ends the session when the refreshed token is refused too', async () => {
  device.server.setHandler(getAccountEndpoint, () => Promise.reject(UNAUTHENTICATED_ERROR));

  await Promise.allSettled([requestAccount()]);
  await flushPromises();

  expect(device.sessionManager.store.getState()).toMatchObject({ services: { uid: null }, isAfterExpiry: true });
});

test('a client of the previous account never sends the token of the next one', async () => {
  const previousApi = device.services.api;
  await device.switchAccount('member-2');

  await expect(previousApi.sendRequest(getAccountEndpoint, {})).rejects.toThrow('uid "member-1" signed out');
});

test('reports an HTML error page by its status', async () => {
  jest.spyOn(device.server, 'handleRequest').mockResolvedValue(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(requestAccount()).rejects.toMatchObject({ status: 502, code: 'unexpected_response' });
});
