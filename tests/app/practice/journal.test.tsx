import { fireEvent, screen } from '@testing-library/react-native';

import { buildCommitment } from '@/tests/support/record-builders';
import { pressControl, renderApp } from '@/tests/support/render-app';
import { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.clock.nowMs = new Date('2027-03-01T12:00').getTime();
});

function saveCommitments(count: number) {
  const commitments = Array.from({ length: count }, (_, index) =>
    buildCommitment({
      id: `commitment-${index}`,
      action: `Action ${index}`,
      note: `Note n${index}x`,
      createdAt: index,
    }),
  );
  device.server.getSyncStore().saveRecords(commitments);
}

function listActions() {
  return screen.queryAllByText(/^Action \d+$/).map((text) => text.children.join(''));
}

test('Progress shows the first three commitments', async () => {
  saveCommitments(4);

  await renderApp('progress', device);

  expect(listActions()).toEqual(['Action 0', 'Action 1', 'Action 2']);
});

test('Progress says how to start an empty journal', async () => {
  await renderApp('progress', device);

  expect(screen.getByText('Nothing tried yet')).toBeOnTheScreen();
});

test('a row opens its follow-up', async () => {
  saveCommitments(2);
  await renderApp('progress', device);
  await pressControl('See all 2');

  await pressControl(/Action 1/);

  expect(screen.getByRole('heading', { name: 'How did it go?' })).toBeOnTheScreen();
});

describe('a journal of 1,000 commitments', () => {
  beforeEach(async () => {
    saveCommitments(1000);
    await renderApp('journal', device);
    await screen.findByText('1,000 commitments');
  });

  test('renders only the rows near the screen', () => {
    expect(listActions().length).toBeLessThan(50);
  });

  test('is searched by note', async () => {
    await fireEvent.changeText(screen.getByLabelText('Search your journal'), 'n987x');

    expect(listActions()).toEqual(['Action 987']);
  });
});

test('exports the matches of a search', async () => {
  saveCommitments(2);
  await renderApp('journal', device);
  await fireEvent.changeText(screen.getByLabelText('Search your journal'), 'n1x');

  await pressControl('Export 1 commitment as Markdown');

  expect(device.shareSheet.sharedFiles).toMatchObject([
    { text: expect.stringMatching(/^# Practice journal\n\n## Action 1\n/) },
  ]);
});
