import type { ReactElement } from 'react';

import type { SituationStep } from '@/domain/storefront/storefront';
import { useItemSuggestion } from '@/hooks/practice/use-item-suggestion';
import type { Suggestion } from '@/services/practice/suggestions';

import { Button } from '../ui/Button';

interface TryStepButtonProps {
  step: SituationStep;
  onTryThis(suggestion: Suggestion): void;
}

export function TryStepButton({ step, onTryThis }: TryStepButtonProps): ReactElement {
  const { isLoading, getSuggestion } = useItemSuggestion(step.item, step.section);
  return (
    <Button isAdvancing icon="flag" label="Try this" isLoading={isLoading} onPress={() => onTryThis(getSuggestion())} />
  );
}
