import { isDeepStrictEqual } from 'node:util';

import type { CourseInput, TitleInput } from '@/domain/admin/admin-inputs';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { mergeCorrections } from './corrections';
import { getItemDetails } from './item-content';
import { calculateContentVersion } from './save-item';

async function selectKeptFields(
  { firestore }: AdminContext,
  storedItem: TitleOrCourse,
  item: TitleOrCourse,
  { keepsDetails, coverKey }: TitleInput | CourseInput,
): Promise<{ keptFields: object; notices: string[] }> {
  const storedDetails = getItemDetails(storedItem);
  if (!keepsDetails) {
    return mergeCorrections(firestore, { kind: 'item', id: item.id }, storedDetails, getItemDetails(item));
  }

  const { cover, ...otherDetails } = storedDetails;
  return { keptFields: Object.assign({}, ...Object.values(otherDetails), coverKey ? {} : cover), notices: [] };
}

/** Returns `item`, which was built from files, with the details of `storedItem` that publishing must not undo. */
export async function retainDetails<Item extends TitleOrCourse>(
  context: AdminContext,
  storedItem: Item | null,
  item: Item,
  input: TitleInput | CourseInput,
): Promise<{ item: Item; notices: string[] }> {
  if (!storedItem) return { item, notices: [] };
  const { keptFields, notices } = await selectKeptFields(context, storedItem, item, input);
  const mergedItem = { ...item, ...keptFields };

  const { authorIds, bytesByFileKey, coverUrl } = mergedItem;
  const authors = isDeepStrictEqual(authorIds, item.authorIds) ? item.authors : storedItem.authors;
  // The digest depends on the order of the keys, which Firestore does not preserve.
  const hasSameFiles = isDeepStrictEqual([bytesByFileKey, coverUrl], [storedItem.bytesByFileKey, storedItem.coverUrl]);
  const contentVersion = hasSameFiles ? storedItem.contentVersion : calculateContentVersion(bytesByFileKey, coverUrl);
  return { item: { ...mergedItem, authors, contentVersion }, notices };
}
