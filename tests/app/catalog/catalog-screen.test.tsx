import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'explorer' };
  device.server.items = [buildTitle(), buildCourse({ topics: ['Feedback'], synopsis: 'Say it early.' })];
});

test('lists titles and courses', async () => {
  await renderApp('catalog', device);

  expect(await screen.findAllByText(/^(Handing Over|Giving Feedback)$/)).toHaveLength(2);
});

test('ignores an unknown format in a link', async () => {
  await renderApp('catalog?format=vinyl', device);

  expect(await screen.findByText('Handing Over')).toBeOnTheScreen();
});

test('marks a format outside the plan as locked', async () => {
  await renderApp('catalog', device);

  expect(await screen.findByText('Audio')).toBeOnTheScreen();
});

test('narrows the list to the search text', async () => {
  await renderApp('catalog', device);
  await screen.findByText('Giving Feedback');

  await fireEvent.changeText(screen.getByLabelText('Search the catalog'), 'handing');

  await waitFor(() => expect(screen.queryByText('Giving Feedback')).toBeNull());
});

test('narrows the list to a chosen topic', async () => {
  await renderApp('catalog', device);

  await pressControl('Topic');
  await pressControl(/Feedback/, 'radio');

  await waitFor(() => expect(screen.queryByText('Handing Over')).toBeNull());
});

test('offers to clear filters that match nothing', async () => {
  await renderApp('catalog?topic=Sailing', device);

  await pressControl('Show everything');

  expect(await screen.findByText('Handing Over')).toBeOnTheScreen();
});

test('shows the offline state when the request fails', async () => {
  await device.updateStatus({ isOnline: false });

  await renderApp('catalog', device);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('Retry loads the list after a failed request', async () => {
  const requestSpy = jest.spyOn(device.server, 'handleRequest').mockRejectedValue(new Error('connection refused'));
  await renderApp('catalog', device);
  await screen.findByText('You’re offline');
  requestSpy.mockRestore();

  await pressControl('Retry');

  expect(await screen.findByText('Handing Over')).toBeOnTheScreen();
});

test('saving a title sends it to the server', async () => {
  await renderApp('catalog', device);

  await pressControl('Save Handing Over');

  expect(device.server.getSyncStore().getRecords('savedTitle')).toMatchObject([
    { titleId: 'test-title', deletedAt: null },
  ]);
});

describe('chapters and lessons', () => {
  async function searchCatalog(text: string) {
    await renderApp('catalog', device);
    await fireEvent.changeText(await screen.findByLabelText('Search the catalog'), text);
  }

  test('follow the titles, with their source and minutes', async () => {
    await searchCatalog('step 3');

    expect(
      await screen.findByRole('button', { name: 'Step 3, Lesson 3 · Giving Feedback, 1 min, locked' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Titles' })).toBeOnTheScreen();
  });

  test('have no heading when only titles match', async () => {
    await searchCatalog('handing');

    await waitFor(() => expect(screen.queryByText('Giving Feedback')).toBeNull());
    expect(screen.queryByText('Chapters and lessons')).toBeNull();
  });

  test('open Plans when they are locked', async () => {
    await searchCatalog('step 3');

    await pressControl(/^Step 3, /);

    expect(await screen.findByText(/Strategist and Visionary/)).toBeOnTheScreen();
  });

  test('open Sign-in for a guest', async () => {
    device = new TestDevice(device.server, null);
    await searchCatalog('step 3');

    await pressControl(/^Step 3, /);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
