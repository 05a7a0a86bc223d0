import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { AssistantMessage, Scope } from '@/domain/companion/companion';

import { AdoptPathButton } from './AdoptPathButton';
import { CitationCard } from './CitationCard';
import { ItemCard } from './ItemCard';
import { LeadIn } from './LeadIn';
import { LockedTitleCard } from './LockedTitleCard';
import type { ReplyActions } from './reply-actions';
import { ReportButton } from './ReportButton';
import { Entrance } from '../ui/Entrance';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const KIND_NAMES = { title: 'Book', course: 'Course' } as const;

interface ReplyViewProps {
  threadId: string;
  scope: Scope;
  message: AssistantMessage;
  items: readonly CatalogItem[];
  actions: ReplyActions;
}

export function ReplyView({ threadId, scope, message, items, actions }: ReplyViewProps): ReactElement {
  const findItem = (itemId: string): CatalogItem | undefined => items.find(({ id }) => id === itemId);
  const isPath = message.kind === 'learning-path';
  const steps = message.recommendations.flatMap(({ itemId, reason }) => {
    const item = findItem(itemId);
    return item ? { item, reason } : [];
  });

  return (
    <Entrance>
      <Column gap="sm">
        <LeadIn text={message.text} />
        {message.kind === 'not-found' && (
          <Text variant="caption" color="secondaryText">
            {scope === 'general'
              ? 'Try other words, or a shorter question.'
              : 'Try other words, or switch to General to ask every book.'}
          </Text>
        )}
        {message.citations.map((citation, index) => {
          const title = findItem(citation.titleId);
          const props = { citation, actions, number: index + 1, showsAuthor: scope === 'general' };
          return title && <CitationCard key={index} title={title} {...props} />;
        })}
        {steps.map(({ item, reason }, index) => (
          <ItemCard
            key={item.id}
            item={item}
            overline={isPath ? `Step ${index + 1} · ${KIND_NAMES[item.kind]}` : KIND_NAMES[item.kind]}
            description={reason}
            onPress={actions.onOpenItem}
          />
        ))}
        {items
          .filter(({ id }) => message.lockedTitleIds.includes(id))
          .map((title) => (
            <LockedTitleCard key={title.id} title={title} actions={actions} />
          ))}
        {isPath && <AdoptPathButton steps={steps} onAdopted={actions.onPathAdopted} />}
        {message.citations.length + steps.length > 0 && <ReportButton threadId={threadId} message={message} />}
      </Column>
    </Entrance>
  );
}
