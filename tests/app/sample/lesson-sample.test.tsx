import { act, screen } from '@testing-library/react-native';

import { buyPlan, PURCHASE_LABEL } from './sample-steps';
import { MEMBER_UID } from '../../support/fake-server';
import { buildProgress } from '../../support/record-builders';
import { doubleTapButton, pressControl, renderApp } from '../../support/render-app';
import { createSampleDevice } from '../../support/sample-device';

const COURSE_PATH = 'courses/test-course';
const SAMPLE_LABEL = 'Free sample: lesson 1';

async function openSample(device = createSampleDevice(null)) {
  await renderApp(COURSE_PATH, device);
  await pressControl(SAMPLE_LABEL);
  await screen.findByText('Name the moment.');
  return device;
}

test('a guest opens the first lesson from its row', async () => {
  await renderApp(COURSE_PATH, createSampleDevice(null));

  await pressControl('Step 1, 1 min');

  expect(await screen.findByText('Lesson 1 of 4 · Free sample')).toBeOnTheScreen();
});

test.each(['Start course', 'Step 2, 1 min, locked'])('"%s" opens Plans for a member without courses', async (label) => {
  await renderApp(COURSE_PATH, createSampleDevice(MEMBER_UID));

  await pressControl(label);

  expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
});

test('a member with courses is offered no sample', async () => {
  const device = createSampleDevice(MEMBER_UID);
  device.server.account = { plan: 'strategist' };

  await renderApp(COURSE_PATH, device);

  await screen.findByRole('button', { name: 'Start course' });
  expect(screen.queryByRole('button', { name: SAMPLE_LABEL })).not.toBeOnTheScreen();
});

test('a sample’s link to a later lesson opens Plans', async () => {
  await renderApp(`${COURSE_PATH}/lessons/test-course-lesson-2?isSample=true`, createSampleDevice(null));

  expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
});

test('the end of the narration names the next lesson', async () => {
  const device = await openSample();
  await pressControl('Play');

  await act(() => device.audioEngine.advanceTime(61));

  expect(await screen.findByText('Next: Step 2')).toBeOnTheScreen();
});

test('a double tap on Mark complete does not open Plans', async () => {
  await openSample();

  await doubleTapButton('Mark complete', 'Next lesson');

  expect(screen.queryByRole('button', { name: PURCHASE_LABEL })).not.toBeOnTheScreen();
});

test('a purchase opens the next lesson and keeps the first one complete', async () => {
  const device = await openSample();
  await pressControl('Mark complete');
  await pressControl('Next lesson');

  await buyPlan(device, 'strategist');

  expect(await screen.findByText(/^Lesson 2 of 4/)).toBeOnTheScreen();
  expect(device.server.getSyncStore().getRecords('progress')).toMatchObject([
    { itemId: 'test-course-lesson-1', completed: true },
  ]);
});

test('the sample leaves a lapsed member’s course at its later lesson', async () => {
  const device = createSampleDevice(MEMBER_UID);
  const progress = buildProgress({ itemType: 'lesson', itemId: 'test-course-lesson-3', courseId: 'test-course' });
  device.server.getSyncStore().saveRecords([progress]);
  await openSample(device);

  await pressControl('Mark complete');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Continue lesson 3' })).toBeOnTheScreen();
});
