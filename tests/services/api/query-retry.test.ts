import { InfiniteQueryObserver, type QueryClient, QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, NetworkError } from '@/domain/api/api-error';
import { createQueryClient } from '@/services/api/query-client';
import type { DeviceStatus } from '@/services/device/device-status';

const OUTAGE_ERROR = new ApiError(503, 'unavailable', 'service is unavailable');

let deviceStatus: StoreApi<DeviceStatus>;
let queryClient: QueryClient;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  deviceStatus = createStore<DeviceStatus>(() => ({ isOnline: true, isMetered: false, isForeground: true }));
  queryClient = createQueryClient(deviceStatus);
});

afterEach(() => jest.useRealTimers());

async function observeFailingQuery(error: Error) {
  const fetchTimesSec: number[] = [];
  const fetchValue = jest.fn<Promise<string>, []>().mockRejectedValue(error);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['value'],
    queryFn: () => {
      fetchTimesSec.push(Date.now() / 1000);
      return fetchValue();
    },
  });
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return { fetchTimesSec, fetchValue, observer, unsubscribe };
}

test('reports the first failure without a delay', async () => {
  const { observer } = await observeFailingQuery(OUTAGE_ERROR);

  expect(observer.getCurrentResult().error).toBe(OUTAGE_ERROR);
});

test.each([
  ['status 503', OUTAGE_ERROR],
  ['status 429', new ApiError(429, 'rate_limited', 'limit is reached')],
  ['no response', new NetworkError()],
])('retries %s with a delay that doubles up to 30 s', async (_name, error) => {
  const { fetchTimesSec } = await observeFailingQuery(error);

  await jest.advanceTimersByTimeAsync(90_000);

  expect(fetchTimesSec).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

test.each([
  ['status 404', new ApiError(404, 'not_found', 'item is missing')],
  ['status 403', new ApiError(403, 'entitlement_required', 'plan is too low')],
  ['a programming error', new TypeError()],
])('does not retry %s', async (_name, error) => {
  const { fetchTimesSec } = await observeFailingQuery(error);

  await jest.advanceTimersByTimeAsync(90_000);

  expect(fetchTimesSec).toEqual([0]);
});

test('a successful retry replaces the error with the data', async () => {
  const { fetchValue, observer } = await observeFailingQuery(OUTAGE_ERROR);
  fetchValue.mockResolvedValue('loaded');

  await jest.advanceTimersByTimeAsync(2000);

  expect(observer.getCurrentResult()).toMatchObject({ data: 'loaded', error: null });
});

test('keeps the error while a retry is in flight', async () => {
  const { fetchValue, observer } = await observeFailingQuery(OUTAGE_ERROR);
  fetchValue.mockReturnValue(new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(2000);

  expect(observer.getCurrentResult()).toMatchObject({ error: OUTAGE_ERROR, isPending: false });
});

describe('a manual retry while an automatic one hangs', () => {
  const AUTOMATIC_ATTEMPT_MS = 10_000;
  let query: Awaited<ReturnType<typeof observeFailingQuery>>;

  beforeEach(async () => {
    query = await observeFailingQuery(OUTAGE_ERROR);
    query.fetchValue
      .mockImplementationOnce(
        () => new Promise((_resolve, reject) => setTimeout(reject, AUTOMATIC_ATTEMPT_MS, new NetworkError())),
      )
      .mockResolvedValue('loaded');
    await jest.advanceTimersByTimeAsync(3000);
  });

  test('sends a request at once', async () => {
    await query.observer.refetch();

    expect(query.fetchTimesSec).toEqual([0, 2, 3]);
  });

  test('keeps its result when the automatic one times out', async () => {
    await query.observer.refetch();

    await jest.advanceTimersByTimeAsync(AUTOMATIC_ATTEMPT_MS);

    expect(query.observer.getCurrentResult()).toMatchObject({ data: 'loaded', error: null });
  });
});

test('a success resets the delay', async () => {
  const { fetchTimesSec, fetchValue, observer } = await observeFailingQuery(OUTAGE_ERROR);
  fetchValue.mockResolvedValueOnce('loaded');
  await jest.advanceTimersByTimeAsync(10_000);

  await observer.refetch();
  await jest.advanceTimersByTimeAsync(2000);

  expect(fetchTimesSec).toEqual([0, 2, 10, 12]);
});

test('stops when the query is no longer observed', async () => {
  const { fetchTimesSec, unsubscribe } = await observeFailingQuery(OUTAGE_ERROR);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(90_000);

  expect(fetchTimesSec).toEqual([0]);
});

test.each(['isOnline', 'isForeground'])('waits while %s is false, then fetches at once', async (field) => {
  const { fetchTimesSec } = await observeFailingQuery(new NetworkError());
  deviceStatus.setState({ [field]: false });
  await jest.advanceTimersByTimeAsync(90_000);

  deviceStatus.setState({ [field]: true });

  expect(fetchTimesSec).toEqual([0, 90]);
});

test('retries the failed page of an infinite query', async () => {
  const fetchPage = jest.fn(async ({ pageParam }: { pageParam: number }) => pageParam);
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['pages'],
    queryFn: fetchPage,
    initialPageParam: 1,
    getNextPageParam: (pageNumber) => pageNumber + 1,
  });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  fetchPage.mockRejectedValueOnce(OUTAGE_ERROR);
  await observer.fetchNextPage();

  await jest.advanceTimersByTimeAsync(2000);

  expect(observer.getCurrentResult().data?.pages).toEqual([1, 2]);
});
