import { setPhoneNumberEndpoint } from '@/domain/account/account-endpoints';
import { askQuestionEndpoint } from '@/domain/companion/companion-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';
import { buildTitle } from '@/tests/support/catalog-builders';
import { buildPathway } from '@/tests/support/pathway-builders';
import { buildCommitment, buildHighlight } from '@/tests/support/record-builders';
import { buildTitleEvent } from '@/tests/support/store-event-builders';

import { uploadAvatar } from './account-helpers';
import { addPasskey } from './test-authenticator';
import type { TestStore } from './test-store';

/** Appears in the member's notes and question, and nowhere else. */
export const PRIVATE_TEXT = 'How do I tell Priya?';

/** Creates a member who has used each feature that stores data. `pathParams` holds the IDs of what they own. */
export async function createPopulatedMember(server: TestStore) {
  // Without an ebook, the title needs no Companion index.
  await server.catalog.saveItems([buildTitle({ hasEbook: false })]);
  const member = await server.createBuyer({ plan: 'explorer' });
  const { accountToken } = member;
  const highlight = buildHighlight({ note: PRIVATE_TEXT, updatedAt: server.clock.nowMs });
  await server.sendRequest(
    syncEndpoint,
    { body: { cursor: 0, records: [highlight, buildPathway(), buildCommitment({ note: PRIVATE_TEXT })] } },
    member,
  );
  await server.sendRequest(setPhoneNumberEndpoint, { body: { phoneNumber: '+1 415 555 0132' } }, member);
  await server.sendWebhook(buildTitleEvent(server.clock.nowMs, { accountToken, transactionId: accountToken }));
  const { checkoutId } = await server.createCheckout(member, 'plan.visionary.annual');
  await uploadAvatar(server, member);
  const passkey = await addPasskey(server, member);

  const threadId = 'thread-1';
  const question = { scope: 'general', messageId: 'question-1', text: PRIVATE_TEXT } as const;
  const { messages } = await server.sendRequest(askQuestionEndpoint, { params: { threadId }, body: question }, member);

  return {
    ...member,
    pathParams: {
      itemId: 'test-title',
      checkoutId,
      passkeyId: passkey.id,
      threadId,
      messageId: messages.at(-1)?.id ?? '',
    },
  };
}
