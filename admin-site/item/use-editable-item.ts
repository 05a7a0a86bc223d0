import type { UseQueryResult } from '@tanstack/react-query';

import { type EditableItem, getEditableItemEndpoint } from '@/domain/admin/item-endpoints';

import { useEndpointQuery } from '../hooks/use-endpoint-query';

export function useEditableItem(itemId: string): UseQueryResult<EditableItem> {
  return useEndpointQuery(getEditableItemEndpoint, { params: { itemId } });
}
