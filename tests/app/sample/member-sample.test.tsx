import { screen } from '@testing-library/react-native';

import { createMediaUrlEndpoint } from '@/domain/media/media';

import { openReaderSample, turnPastLastPage } from './sample-steps';
import { buildCfi } from '../../support/fake-reader-page';
import { MEMBER_UID } from '../../support/fake-server';
import { buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { createSampleDevice } from '../../support/sample-device';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = createSampleDevice(MEMBER_UID);
});

function storePosition(offset: number) {
  const progress = buildProgress({
    itemType: 'ebook',
    position: buildCfi(offset),
    percent: offset / 30,
    contentVersion: 'v1',
  });
  device.server.getSyncStore().saveRecords([progress]);
}

test('a member without the format requests no private file', async () => {
  await openReaderSample(device);

  expect(device.server.getRequests(createMediaUrlEndpoint)).toEqual([]);
});

test('a member with the format gets the whole book from a sample’s link', async () => {
  device.server.account = { plan: 'explorer' };

  await openReaderSample(device);

  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('a member whose plan has lapsed starts the sample from its first page', async () => {
  storePosition(1800);

  await openReaderSample(device);

  expect(device.readerPage.offset).toBe(0);
});

test('a member whose plan has lapsed keeps the further position', async () => {
  storePosition(1800);
  await openReaderSample(device);

  await turnPastLastPage(device);

  expect(device.services.records.getProgress('ebook', 'test-title')).toMatchObject({ percent: 60 });
});

test('a member resumes a position within the sample from Home', async () => {
  storePosition(600);
  await renderApp('', device);

  await pressControl(/^(Continue|Resume).*Handing Over/);

  expect(await screen.findByText('60% of sample')).toBeOnTheScreen();
});

test('a member gets Plans for a position beyond the sample from Home', async () => {
  storePosition(1800);
  await renderApp('', device);

  await pressControl(/^(Continue|Resume).*Handing Over/);

  expect(await screen.findByText('Read Handing Over')).toBeOnTheScreen();
});

test('a member resumes a position within the sample from Library', async () => {
  storePosition(600);
  await renderApp('library', device);

  await pressControl(/^Continue Handing Over/);

  expect(await screen.findByText('60% of sample')).toBeOnTheScreen();
});

test('a member who has heard the whole sample gets Plans from Home', async () => {
  device.server.getSyncStore().saveRecords([buildProgress({ position: '60', percent: 100 / 3, contentVersion: 'v1' })]);
  await renderApp('', device);

  await pressControl(/^(Continue|Resume).*Handing Over/);

  expect(await screen.findByText('Listen to Handing Over')).toBeOnTheScreen();
});
