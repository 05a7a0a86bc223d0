import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { AssistantMessage, ScopeSelection } from '@/domain/companion/companion';

import { AlternativeList } from './AlternativeList';
import { CitationCard } from './CitationCard';
import { GuideLabel } from './GuideLabel';
import { LeadIn } from './LeadIn';
import { LockedTitleCard } from './LockedTitleCard';
import { MainCitationCard } from './MainCitationCard';
import { NotFoundCard } from './NotFoundCard';
import { RecommendationList } from './RecommendationList';
import { ReferralCard } from './ReferralCard';
import type { ReplyActions } from './reply-actions';
import { ReplyMenu } from './ReplyMenu';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ReplyViewProps {
  threadId: string;
  selection: ScopeSelection;
  message: AssistantMessage;
  items: readonly CatalogItem[];
  /** Only the newest reply of a thread can be corrected. */
  isNewest: boolean;
  actions: ReplyActions;
}

export function ReplyView({ threadId, selection, message, items, isNewest, actions }: ReplyViewProps): ReactElement {
  const { kind, text, citations, alternatives, guideSummary, referral } = message;
  if (referral !== undefined) return <ReferralCard text={text} referral={referral} />;
  if (kind === 'not-found') return <NotFoundCard reply={message} selection={selection} />;

  const findItem = (itemId: string): CatalogItem | undefined => items.find(({ id }) => id === itemId);
  const isReportable = citations.length + message.recommendations.length > 0;

  return (
    <Column gap="sm">
      <Column>
        <LeadIn
          text={text}
          emphasis={message.situation?.name}
          accessory={isReportable && <ReplyMenu threadId={threadId} message={message} />}
        />
        {isNewest && alternatives.length > 0 && <AlternativeList alternatives={alternatives} onAsk={actions.onAsk} />}
      </Column>
      {guideSummary && (
        <Card gap="xs">
          <GuideLabel isAiDrafted={guideSummary.isAiDrafted} />
          <Text>{guideSummary.text}</Text>
        </Card>
      )}
      {citations.map((citation, index) => {
        const item = findItem(citation.titleId);
        if (!item) return null;
        const props = { citation, item, actions };
        if (kind === 'answer' && index === 0) return <MainCitationCard key={index} {...props} />;
        return <CitationCard key={index} showsExplanation={kind === 'summary'} {...props} />;
      })}
      <RecommendationList reply={message} items={items} actions={actions} />
      {message.lockedTitleIds.map((itemId) => {
        const item = findItem(itemId);
        return item && <LockedTitleCard key={itemId} title={item} actions={actions} />;
      })}
    </Column>
  );
}
