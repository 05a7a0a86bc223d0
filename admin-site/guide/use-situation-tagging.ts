import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { EndpointResponse } from '@/domain/api/endpoint';
import { refreshQueries } from '@/domain/api/refresh-queries';
import { listTaggableSectionsEndpoint, tagSectionEndpoint } from '@/domain/guide/draft-endpoints';

import { useSession } from '../session/SessionContext';

export type TaggableSection = EndpointResponse<typeof listTaggableSectionsEndpoint>['sections'][number];

export interface SituationTag {
  itemId: string;
  sectionIndex: number;
  situationId: string;
}

/** Maps each of `itemIds` to the sections of its published guide, the nearest to `situationId` first. */
export function useTaggableSections(
  itemIds: readonly string[],
  situationId: string,
): UseQueryResult<Map<string, TaggableSection[]>> {
  const session = useSession();
  async function loadSections(itemId: string): Promise<[string, TaggableSection[]]> {
    const input = { params: { itemId }, query: { situationId } };
    return [itemId, (await session.sendRequest(listTaggableSectionsEndpoint, input)).sections];
  }
  return useQuery({
    queryKey: ['taggable-sections', itemIds, situationId],
    queryFn: async () => new Map(await Promise.all(itemIds.map(loadSections))),
  });
}

/** Each tag indexes its item again, so the requests are sent in turn. Repeating one changes nothing. */
export function useTagSections(): UseMutationResult<void, Error, SituationTag[]> {
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(tags: SituationTag[]) {
      for (const { situationId, ...params } of tags) {
        await session.sendRequest(tagSectionEndpoint, { params, body: { situationId } });
      }
    },
    onSettled: () => refreshQueries(queryClient),
  });
}
