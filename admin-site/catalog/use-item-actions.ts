import { deleteDraftEndpoint, type ItemRow, setListingEndpoint } from '@/domain/admin/item-endpoints';
import { formatCount } from '@/domain/common/format';

import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { confirmAction } from '../ui/confirm-action';
import { showErrorToast, showToast } from '../ui/toasts';

type NamedItem = Pick<ItemRow, 'id' | 'name'>;

export interface ItemActions {
  isPending: boolean;
  listItems(items: NamedItem[]): void;
  /** Asks for confirmation, as does `deleteDraft`. */
  unlistItems(items: NamedItem[]): void;
  deleteDraft(item: NamedItem): void;
}

function describeItems(items: NamedItem[]): string {
  const [firstItem] = items;
  return firstItem && items.length === 1 ? `“${firstItem.name}”` : formatCount(items.length, 'item');
}

/** Each action reports its result in a toast, and calls `onSuccess` after the page's queries have been refetched. */
export function useItemActions(onSuccess?: (itemIds: string[]) => void): ItemActions {
  const listing = useEndpointMutation(setListingEndpoint);
  const deletion = useEndpointMutation(deleteDraftEndpoint);

  function setListing(items: NamedItem[], isListed: boolean): void {
    const itemIds = items.map((item) => item.id);
    listing.mutateAsync({ body: { itemIds, isListed } }).then(() => {
      showToast(`${isListed ? 'Listed' : 'Unlisted'} ${describeItems(items)}.`);
      onSuccess?.(itemIds);
    }, showErrorToast);
  }

  function deleteItem(item: NamedItem): void {
    deletion.mutateAsync({ params: { itemId: item.id } }).then(() => {
      showToast(`Deleted ${describeItems([item])}.`);
      onSuccess?.([item.id]);
    }, showErrorToast);
  }

  return {
    isPending: listing.isPending || deletion.isPending,
    listItems: (items) => setListing(items, true),
    unlistItems: (items) =>
      confirmAction({
        title: `Unlist ${describeItems(items)}?`,
        message:
          'Unlisted items leave search, shelves and pathways. Members who bought one keep it, and you can list it again.',
        confirmLabel: 'Unlist',
        cancelLabel: 'Keep listed',
        isReversible: true,
        onConfirm: () => setListing(items, false),
      }),
    deleteDraft: (item) =>
      confirmAction({
        title: `Delete ${describeItems([item])}?`,
        message: 'The draft, its details and its study guide are deleted. This can’t be undone.',
        confirmLabel: 'Delete draft',
        onConfirm: () => deleteItem(item),
      }),
  };
}
