import { useQueries } from '@tanstack/react-query';

import { isItemGoneError } from '@/domain/api/api-error';
import { listStepOptionsEndpoint, type StepOption } from '@/domain/storefront/curation-endpoints';
import type { StepDefinition } from '@/domain/storefront/storefront-definition';

import { useSession } from '../session/SessionContext';

export interface StepSections {
  /** Undefined until the sections of `step.item` have loaded, and null when it no longer has the step's section. */
  findSection(step: StepDefinition): StepOption | null | undefined;
  error: Error | null;
  refetch(): void;
}

export function useStepSections(steps: readonly StepDefinition[]): StepSections {
  const session = useSession();
  const itemIds = [...new Set(steps.map((step) => step.item))];
  const queries = useQueries({
    queries: itemIds.map((itemId) => ({
      queryKey: [listStepOptionsEndpoint.path, { params: { itemId } }],
      queryFn: () => session.sendRequest(listStepOptionsEndpoint, { params: { itemId } }),
    })),
  });
  const failedQueries = queries.filter(({ data, error }) => !data && error && !isItemGoneError(error));

  return {
    findSection({ item, section }) {
      const options = queries[itemIds.indexOf(item)]?.data?.options;
      return options && (options.find(({ stepNames }) => stepNames.includes(section)) ?? null);
    },
    error: failedQueries[0]?.error ?? null,
    refetch: () => failedQueries.forEach((query) => query.refetch()),
  };
}
