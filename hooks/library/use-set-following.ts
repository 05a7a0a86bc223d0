import { useServices } from '@/contexts/ServicesContext';
import type { Author } from '@/domain/catalog/catalog';

import { useDeleteWithUndo } from '../sync/use-delete-with-undo';

export function useSetFollowing(): (author: Author, isFollowing: boolean) => void {
  const { records } = useServices();
  const deleteWithUndo = useDeleteWithUndo();

  return (author, isFollowing) => {
    const follow = records.store.getState().follow.get(author.id);
    if (isFollowing) records.addRecord({ kind: 'follow', authorId: author.id, authorName: author.name });
    else if (follow) deleteWithUndo(follow);
  };
}
