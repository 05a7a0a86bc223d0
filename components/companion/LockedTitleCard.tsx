import type { ReactElement } from 'react';

import { getMinTier } from '@/domain/billing/entitlements';
import { PLAN_NAMES } from '@/domain/billing/plans';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { getTextFormat } from '@/domain/catalog/sections';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';

import { ItemCard } from './ItemCard';
import type { ReplyActions } from './reply-actions';

/** A title or a course that could not be quoted. The member may have unlocked it since. */
export function LockedTitleCard({ title, actions }: { title: CatalogItem; actions: ReplyActions }): ReactElement {
  const isFormatLocked = useIsFormatLocked();
  const format = getTextFormat(title);
  if (!isFormatLocked(title, format)) {
    return (
      <ItemCard
        item={title}
        overline="In your plan"
        description="Ask again to see its passages."
        onPress={actions.onOpenItem}
      />
    );
  }
  return (
    <ItemCard
      isLocked
      item={title}
      overline={`With ${PLAN_NAMES[getMinTier(title, format)]}`}
      description="See plans to unlock its passages."
      onPress={actions.onUnlock}
    />
  );
}
