import type { ReactElement } from 'react';

import type { SituationStep } from '@/domain/storefront/storefront';
import { useItemIdeas } from '@/hooks/guide/use-item-ideas';
import { useRecords } from '@/hooks/sync/use-records';
import { selectSuggestion, type Suggestion, suggestFromItem } from '@/services/practice/suggestions';

import { Button } from '../ui/Button';

interface TryStepButtonProps {
  step: SituationStep;
  onTryThis(suggestion: Suggestion): void;
}

/** Starts a commitment from an idea of the step's section. Without one, the member writes the action. */
export function TryStepButton({ step: { item, section }, onTryThis }: TryStepButtonProps): ReactElement {
  const { data, isLoading, error } = useItemIdeas(item.id);
  const commitments = useRecords('commitment');

  function startCommitment(): void {
    const citations = data?.citations.filter(({ chapter }) => chapter === section.index) ?? [];
    onTryThis(selectSuggestion(item, citations, commitments) ?? suggestFromItem(item));
  }

  return <Button isAdvancing icon="flag" label="Try this" isLoading={isLoading && !error} onPress={startCommitment} />;
}
