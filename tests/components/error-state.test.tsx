import { render, screen } from '@testing-library/react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { ApiError } from '@/domain/api/api-error';

test('offers no Retry for something that does not exist', async () => {
  await render(
    <ErrorState error={new ApiError(404, 'not_found', 'no item has itemId "missing"')} onRetry={() => {}} />,
  );

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
