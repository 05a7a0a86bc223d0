import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { askQuestionEndpoint } from '@/domain/companion/companion-endpoints';

import { createTestServer } from '../support/test-server';

const server = createTestServer();

test('a question that ends in half an emoji is stored with a replacement character', async () => {
  const member = await server.createMember({ plan: 'explorer' });
  const body = { scope: 'general', messageId: 'question-1', text: 'How do I delegate \ud83d' } as const;

  const { messages } = await server.sendRequest(askQuestionEndpoint, { params: { threadId: 'one' }, body }, member);

  expect(messages[0]?.text).toBe('How do I delegate \ufffd');
});

test('a search that ends in half an emoji is answered', async () => {
  const { items } = await server.sendRequest(searchCatalogEndpoint, { query: { text: 'team \ud83d' } });

  expect(items).toEqual([]);
});
