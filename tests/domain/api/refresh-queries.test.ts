import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshQueries } from '@/domain/api/refresh-queries';

function observePendingQuery(options: { staleTime?: 'static' } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('after the change');
  const observer = new QueryObserver(queryClient, { ...options, queryKey: ['jobs'], queryFn });
  observer.subscribe(() => {});
  return { queryClient, observer };
}

test('restarts a first fetch that is in progress', async () => {
  const { queryClient, observer } = observePendingQuery();

  await refreshQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('after the change');
});

test('restarts the first fetch of a static query too', async () => {
  const { queryClient, observer } = observePendingQuery({ staleTime: 'static' });

  await refreshQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('after the change');
});

test('continues a first fetch under another queryKey', async () => {
  const { queryClient, observer } = observePendingQuery();

  await refreshQueries(queryClient, ['authors']);

  expect(observer.getCurrentResult().isFetching).toBe(true);
});
