import { screen } from '@testing-library/react-native';

import type { Reply } from '@/domain/companion/companion';
import { askQuestionEndpoint, getUsageEndpoint } from '@/domain/companion/companion-endpoints';
import { createReply, NOT_FOUND_REPLY } from '@/functions/src/companion/replies/standard-replies';

import {
  BOOK_PATH,
  buildConversation,
  CITATION,
  createCompanionDevice,
  sendQuestion,
  setReply,
} from './companion-device';
import { buildCourse } from '../../support/catalog-builders';
import { pressControl, renderApp } from '../../support/render-app';
import type { TestDevice } from '../../support/test-device';

const IDEA = {
  id: 'outcome',
  headline: 'Say what done is',
  explanation: 'Be exact.',
  action: 'Write it.',
  isAiDrafted: true,
};
const ALTERNATIVE = { text: 'Hovering', situationId: 'micromanaging', group: 'delegation' };
const GUIDED_REPLY = createReply('answer', 'This sounds like an unclear brief.', {
  situation: { id: 'unclear-brief', name: 'an unclear brief' },
  citations: [{ ...CITATION, idea: IDEA }],
  alternatives: [ALTERNATIVE],
  followUps: [{ text: 'What if it comes back wrong?', situationId: 'redo-work' }],
});

let device: TestDevice;

const getLastQuestion = () => device.server.getRequests(askQuestionEndpoint).at(-1)?.body;

async function showReply(reply: Reply, path = 'companion') {
  setReply(device, reply);
  await renderApp(path, device);
  await sendQuestion();
}

beforeEach(() => {
  device = createCompanionDevice();
});

test.each([
  [true, 'Study guide · AI-drafted'],
  [false, 'Study guide'],
])('labels guide text whose isAiDrafted is %s', async (isAiDrafted, label) => {
  await showReply({ ...GUIDED_REPLY, citations: [{ ...CITATION, idea: { ...IDEA, isAiDrafted } }] });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test.each([
  ['an alternative', 'Hovering', 'micromanaging'],
  ['a follow-up', 'What if it comes back wrong?', 'redo-work'],
])('sends the situation of %s', async (_description, text, situationId) => {
  await showReply(GUIDED_REPLY);

  await pressControl(text);

  expect(getLastQuestion()).toMatchObject({ text, situationId });
});

test('offers "Not quite?" after the last question of the day', async () => {
  await renderApp('companion', device);
  const usage = { limit: 20, remainingCount: 0, resetsAt: 0 };
  device.server.setHandler(getUsageEndpoint, () => usage);
  device.server.setHandler(askQuestionEndpoint, ({ body }) => ({
    ...buildConversation(body.text, GUIDED_REPLY),
    usage,
  }));
  await sendQuestion();

  await pressControl('Hovering');

  expect(getLastQuestion()).toMatchObject({ situationId: 'micromanaging' });
});

test('opens a lesson at the cited second', async () => {
  const course = buildCourse();
  const lessonId = course.lessons[1]!.id;
  device.server.account = { plan: 'strategist' };
  device.server.items = [course];
  for (const fileKey of Object.keys(course.bytesByFileKey)) device.fileStore.remoteFiles.set(fileKey, '[]');
  await showReply({
    ...GUIDED_REPLY,
    citations: [{ ...CITATION, titleId: course.id, lessonId, cfiRange: null, startSec: 17 }],
  });

  await pressControl('Listen from 0:17');

  expect(device.services.playback.store.getState()).toMatchObject({ source: { itemId: lessonId }, positionSec: 17 });
});

test('asks about a situation from the full list', async () => {
  await renderApp('companion', device);
  await pressControl('More situations');
  await pressControl(/Trust/);

  await pressControl('I forget promises');

  expect(getLastQuestion()).toMatchObject({ situationId: 'forget-commitments' });
});

test('asks about a nearby situation after a not-found reply', async () => {
  await showReply({ ...NOT_FOUND_REPLY, alternatives: [ALTERNATIVE] });

  await pressControl('Hovering');

  expect(getLastQuestion()).toMatchObject({ situationId: 'micromanaging' });
});

test('repeats a question in General scope', async () => {
  await showReply({ ...NOT_FOUND_REPLY, hasGeneralAnswer: true }, BOOK_PATH);

  await pressControl('Ask the whole library');

  expect(getLastQuestion()).toMatchObject({ scope: 'general', text: 'How do I delegate?' });
});

test('shows the referral, and offers nothing else', async () => {
  await showReply({ ...NOT_FOUND_REPLY, referral: 'Call your local emergency number.' });

  await screen.findByText('Call your local emergency number.');

  expect(screen.queryByRole('button', { name: 'Key takeaways' })).toBeNull();
});
