import type { Commitment } from '@/domain/practice/commitment';

import { OUTCOME_NAMES } from './practice-wording';
import { createRecordSearch } from '../library/record-search';

export const searchCommitments = createRecordSearch<Commitment>({
  getItemId: ({ source }) => source.itemId,
  listTexts: ({ action, note, outcome, source }) => [
    action,
    note,
    outcome && OUTCOME_NAMES[outcome],
    source.passage,
    source.sectionName,
    source.itemName,
  ],
});
