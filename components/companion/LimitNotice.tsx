import { formatDate } from 'date-fns/format';
import type { ReactElement } from 'react';

import { getDailyQuestionLimit, type Usage } from '@/domain/companion/companion';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FixedContent } from '../ui/FixedContent';

const HIGHEST_LIMIT = getDailyQuestionLimit('visionary');

/** Replaces the composer when `usage.remainingCount` is 0. */
export function LimitNotice({ usage, onUpgrade }: { usage: Usage; onUpgrade(): void }): ReactElement {
  return (
    <FixedContent>
      <Banner
        icon="hourglass-outline"
        title={`That’s all ${usage.limit} for today`}
        message={`You can ask again at ${formatDate(usage.resetsAt, 'p')}.`}
      />
      {usage.limit < HIGHEST_LIMIT && (
        <Button variant="gold" label={`Get ${HIGHEST_LIMIT} a day with Visionary`} onPress={onUpgrade} />
      )}
    </FixedContent>
  );
}
