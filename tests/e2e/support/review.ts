import type { MemberRecord } from '@/domain/sync/records';
import { buildProgress } from '@/tests/support/record-builders';

import { createMember, saveServerRecords } from './members';

/** Creates a member who has finished The Quiet Hour, which has seven key ideas. */
export async function createReviewer(...otherRecords: MemberRecord[]) {
  const member = await createMember({ plan: 'strategist' });
  const progress = buildProgress({ itemId: 'the-quiet-hour', percent: 100, completed: true });
  await saveServerRecords(member, [progress, ...otherRecords]);
  return member;
}
