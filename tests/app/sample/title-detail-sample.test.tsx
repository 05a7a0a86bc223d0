import { screen } from '@testing-library/react-native';

import { MEMBER_UID } from '../../support/fake-server';
import { pressControl, renderApp } from '../../support/render-app';
import { buildGuide, buildIdea } from '../../support/review-device';
import { createSampleDevice } from '../../support/sample-device';

const TITLE_PATH = 'titles/test-title';
const FREE_QUOTATION = { ...buildIdea(1).quotation, chapter: 0, cfiRange: 'epubcfi(/6/2!/4/2,/1:500,/1:511)' };

describe('a guest', () => {
  const renderAsGuest = () => renderApp(TITLE_PATH, createSampleDevice(null));

  test.each([/^Free sample/, /^Chapter 1, Free/])('reads the sample from %s', async (name) => {
    await renderAsGuest();

    await pressControl(name);

    expect(await screen.findByRole('button', { name: 'Contents' })).toBeOnTheScreen();
  });

  test('hears the sample', async () => {
    await renderAsGuest();

    await pressControl('Hear the free sample');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a guest’s key idea', () => {
  async function renderWithIdeas() {
    const device = createSampleDevice(null);
    device.server.items = device.server.items.map((item) => ({ ...item, guideHash: 'hash' }));
    device.server.guideByItemId['test-title'] = buildGuide([buildIdea(1, { quotation: FREE_QUOTATION }), buildIdea(2)]);
    return renderApp(TITLE_PATH, device);
  }

  test('opens the sample at a passage that it holds', async () => {
    const device = await renderWithIdeas();

    await pressControl(/Quotation 1/, 'link');

    await screen.findByRole('button', { name: 'Contents' });
    expect(device.readerPage.offset).toBe(500);
  });

  test('opens Plans for a passage beyond the sample', async () => {
    await renderWithIdeas();

    await pressControl(/Quotation 2/, 'link');

    expect(await screen.findByRole('heading', { name: 'Read Handing Over' })).toBeOnTheScreen();
  });
});

test('an Explorer is offered only the audio sample', async () => {
  const device = createSampleDevice(MEMBER_UID);
  device.server.account = { plan: 'explorer' };

  await renderApp(TITLE_PATH, device);

  await screen.findByRole('button', { name: 'Hear the free sample' });
  expect(screen.queryByText(/^Free sample/)).toBeNull();
});

test('a Strategist is offered no sample', async () => {
  const device = createSampleDevice(MEMBER_UID);
  device.server.account = { plan: 'strategist' };

  await renderApp(TITLE_PATH, device);

  await screen.findByRole('button', { name: 'Read' });
  expect(screen.queryByText(/free/i)).toBeNull();
});
