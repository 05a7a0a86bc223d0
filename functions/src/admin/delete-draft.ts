import type { AdminContext } from './admin-context';
import { deleteCorrections } from './corrections';
import { assertDraft } from './listing';
import { deletePublication } from './publications';

export async function deleteDraft(context: AdminContext, itemId: string): Promise<void> {
  const item = await context.catalog.getItem(itemId);
  assertDraft(item);
  await deletePublication(context, itemId);
  await context.catalog.deleteItem(item);
  await deleteCorrections(context.firestore, { kind: 'item', id: itemId });
}
