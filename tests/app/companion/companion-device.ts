import { fireEvent, screen } from '@testing-library/react-native';

import type { Citation, Conversation, Reply } from '@/domain/companion/companion';
import {
  askQuestionEndpoint,
  getThreadEndpoint,
  getUsageEndpoint,
  listSuggestionsEndpoint,
} from '@/domain/companion/companion-endpoints';
import { createReply } from '@/functions/src/companion/replies/standard-replies';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { pressControl } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

export const BOOK_PATH = 'companion?scope=book&scopeId=test-title';
export const USAGE = { limit: 20, remainingCount: 17, resetsAt: 0 };
export const CITATION: Citation = {
  titleId: 'test-title',
  chapter: 1,
  chapterName: 'Chapter 2',
  snippet: 'Name the outcome.',
  cfiRange: 'epubcfi(/6/4!/4/2,/1:0,/1:17)',
  startSec: 70,
  isStartCut: false,
  isEndCut: false,
};
const ANSWER = createReply('answer', 'Here is what I found from Ada Stone.', { citations: [CITATION] });

export function buildConversation(text: string, reply = ANSWER): Conversation {
  return {
    items: [buildTitle(), buildCourse()],
    messages: [
      { id: 'question', role: 'user', text },
      { ...reply, id: 'reply', role: 'assistant', isReported: false },
    ],
  };
}

export function setReply({ server }: TestDevice, reply: Reply) {
  server.setHandler(askQuestionEndpoint, ({ body }) => {
    const conversation = buildConversation(body.text, reply);
    server.setHandler(getThreadEndpoint, () => conversation);
    return { ...conversation, usage: { ...USAGE, remainingCount: 16 } };
  });
}

/** An Explorer's device, whose server answers every question with `CITATION`. */
export function createCompanionDevice() {
  const device = new TestDevice();
  device.server.account = { plan: 'explorer' };
  device.server.setHandler(getUsageEndpoint, () => USAGE);
  device.server.setHandler(listSuggestionsEndpoint, () => ({
    starters: [{ text: 'How do I build trust?', item: buildTitle() }],
    situations: [
      { text: 'I hover over work', situationId: 'micromanaging', group: 'delegation' },
      { text: 'I forget promises', situationId: 'forget-commitments', group: 'trust' },
    ],
  }));
  setReply(device, ANSWER);
  return device;
}

export async function typeQuestion(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Your question'), text);
}

export async function sendQuestion(text = 'How do I delegate?') {
  await typeQuestion(text);
  await pressControl('Send');
}
