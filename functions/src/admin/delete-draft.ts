import { ApiError } from '@/domain/api/api-error';

import type { AdminContext } from './admin-context';
import { deleteCorrections } from './corrections';
import { assertDraft } from './listing';
import { deletePublication } from './publications';
import { updateDraft } from '../guide/editing/draft-storage';
import { deleteTitleReport } from '../jobs/title-reports';
import { findPathwayRules } from '../pathway/rules-repository';
import { listDefinitionItemIds } from '../storefront/resolve-storefront';

/** The storefront and the pathway rules cannot be saved while they name an unknown item. */
async function assertItemIsUnused({ firestore, storefronts }: AdminContext, itemId: string): Promise<void> {
  const [storefront, pathwayRules] = await Promise.all([
    storefronts.findStoredStorefront(),
    findPathwayRules(firestore),
  ]);
  const isInStorefront = storefront && listDefinitionItemIds(storefront.definition).includes(itemId);
  if (!isInStorefront && !pathwayRules?.rules.some((rule) => rule.itemId === itemId)) return;
  const message = `itemId "${itemId}" is named by the ${isInStorefront ? 'storefront' : 'pathway rules'}; remove it there first`;
  throw new ApiError(409, 'item_in_use', message);
}

/** The draft's files are left to the cleanup of unused files. */
export async function deleteDraft(context: AdminContext, itemId: string): Promise<void> {
  const item = await context.catalog.getItem(itemId);
  assertDraft(item);
  await assertItemIsUnused(context, itemId);

  await deletePublication(context, itemId);
  await context.catalog.deleteItem(item);
  await Promise.all([
    deleteCorrections(context.firestore, { kind: 'item', id: itemId }),
    updateDraft(context.firestore, item, () => null),
    deleteTitleReport(context, itemId),
  ]);
}
