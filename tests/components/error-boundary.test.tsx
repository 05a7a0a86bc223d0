import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Text } from '@/components/ui/Text';

test('"Start again" renders the children once they no longer throw', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn((): React.ReactElement => {
    throw new Error('render failed');
  });
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
