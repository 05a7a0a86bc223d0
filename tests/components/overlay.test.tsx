import { act, render, screen } from '@testing-library/react-native';

import { Dialog } from '@/components/ui/Dialog';
import { ServicesContext } from '@/contexts/ServicesContext';
import { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

function Dialogs({ titles }: { titles: string[] }) {
  return (
    <ServicesContext value={device.services}>
      {titles.map((title) => (
        <Dialog key={title} title={title} message="" onClose={() => {}} />
      ))}
    </ServicesContext>
  );
}

beforeEach(async () => {
  device = await new TestDevice().launchApp();
  await render(<Dialogs titles={['First']} />);
});

test('a second dialog is not presented while the first is open', async () => {
  await screen.rerender(<Dialogs titles={['Second', 'First']} />);

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

test('a queued dialog is presented when the first closes', async () => {
  await screen.rerender(<Dialogs titles={['Second', 'First']} />);

  await screen.rerender(<Dialogs titles={['Second']} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('an open dialog hosts the toast', async () => {
  await act(() => device.services.toasts.showError('Couldn’t save'));

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});
