import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Reply } from '@/domain/companion/companion';

import { AdoptPathButton } from './AdoptPathButton';
import { ItemCard } from './ItemCard';
import type { ReplyActions } from './reply-actions';

const KIND_NAMES = { title: 'Book', course: 'Course' } as const;

interface RecommendationListProps {
  reply: Reply;
  items: readonly CatalogItem[];
  actions: ReplyActions;
}

/** The recommended items of a reply. Those of a learning path are numbered and can become the pathway. */
export function RecommendationList({ reply, items, actions }: RecommendationListProps): ReactElement {
  const isPath = reply.kind === 'learning-path';
  const steps = reply.recommendations.flatMap(({ itemId, reason }) => {
    const item = items.find(({ id }) => id === itemId);
    return item ? { item, reason } : [];
  });

  return (
    <>
      {steps.map(({ item, reason }, index) => (
        <ItemCard
          key={item.id}
          item={item}
          overline={isPath ? `Step ${index + 1} · ${KIND_NAMES[item.kind]}` : KIND_NAMES[item.kind]}
          description={reason}
          onPress={actions.onOpenItem}
        />
      ))}
      {isPath && steps.length > 0 && <AdoptPathButton steps={steps} onAdopted={actions.onPathAdopted} />}
    </>
  );
}
