import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { updateCourseEndpoint, updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import type { CourseUpdate, TitleUpdate } from '@/domain/admin/admin-inputs';
import type { EditableItem } from '@/domain/admin/item-endpoints';

import type { ItemTabId } from './item-path';
import { type DraftFormState, useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';

export type ItemUpdate = TitleUpdate & CourseUpdate;

interface ItemFormOptions<Values, Output> {
  tabId: ItemTabId;
  schema: z.ZodType<Output, Values>;
  savedValues: Values;
  createUpdate(values: Output): ItemUpdate;
}

/** A draft form that saves through the PATCH route of the item's kind. */
export function useItemForm<Values extends FieldValues, Output>(
  { item, revision }: EditableItem,
  { tabId, schema, savedValues, createUpdate }: ItemFormOptions<Values, Output>,
): DraftFormState<Values, Output> {
  const update = useEndpointMutation(item.kind === 'title' ? updateTitleEndpoint : updateCourseEndpoint);
  return useDraftForm({
    draftKey: `items/${item.id}/${tabId}`,
    schema,
    saved: { values: savedValues, revision },
    saveValues: (values, expectedRevision) =>
      update.mutateAsync({ params: { itemId: item.id }, body: { ...createUpdate(values), expectedRevision } }),
  });
}
