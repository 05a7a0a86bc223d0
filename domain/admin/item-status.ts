import { z } from 'zod';

/** No member can reach a draft. An unlisted item has left search and recommendations, and its buyers keep it. */
export const itemStatusSchema = z.enum(['draft', 'listed', 'unlisted']);
export type ItemStatus = z.infer<typeof itemStatusSchema>;

export function getItemStatus({ isDraft, isListed }: { isDraft?: boolean; isListed: boolean }): ItemStatus {
  if (isDraft) return 'draft';
  return isListed ? 'listed' : 'unlisted';
}
