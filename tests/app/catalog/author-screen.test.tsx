import { screen } from '@testing-library/react-native';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const AUTHOR_PATH = 'authors/ada-stone';

test('counts the author’s titles and names the most frequent topic first', async () => {
  const device = new TestDevice();
  device.server.items = [buildTitle({ topics: ['Delegation', 'Trust'] }), buildCourse({ topics: ['Trust'] })];

  await renderApp(AUTHOR_PATH, device);

  expect(await screen.findByText('2 titles · Trust, Delegation')).toBeOnTheScreen();
});

test('following adds the author’s titles to Home', async () => {
  await renderApp(AUTHOR_PATH);

  await pressControl('Follow');
  await pressControl('Back');

  expect(await screen.findByText('New from authors you follow')).toBeOnTheScreen();
});

test('a second press unfollows', async () => {
  const device = await renderApp(AUTHOR_PATH);
  await pressControl('Follow');
  device.server.clock.advanceTime(1000);

  await pressControl('Following');

  expect(device.services.records.store.getState().follow.size).toBe(0);
});

test('Follow asks a guest to sign in', async () => {
  await renderApp(AUTHOR_PATH, new TestDevice(undefined, null));

  await pressControl('Follow');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('Ask opens the Companion with the Author scope', async () => {
  await renderApp(AUTHOR_PATH);

  await pressControl('Ask');

  expect(await screen.findByRole('button', { name: 'Scope: Ada Stone' })).toBeOnTheScreen();
});

test('Share sends a link to the page', async () => {
  const device = await renderApp(AUTHOR_PATH);

  await pressControl('Share');

  expect(device.shareSheet.sharedTexts).toEqual(['Ada Stone on Cairnway\ncairnway://authors/ada-stone']);
});

test('says that an unknown author was not found', async () => {
  await renderApp('authors/nobody');

  expect(await screen.findByText(/^We couldn’t find that/)).toBeOnTheScreen();
});
