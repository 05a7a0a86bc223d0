import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { useAccount } from '../account/use-account';

/** Returns a function that is false for an unlisted item that the member has neither bought nor downloaded. */
export function useIsItemAvailable(): (item: Pick<CatalogItem, 'id' | 'isListed'>) => boolean {
  const { downloads, uid } = useServices();
  const account = useAccount();
  useStore(downloads.store);

  return ({ id, isListed }) => {
    if (isListed || downloads.getDownloadedItem(id)) return true;
    // Until a member's account is known, the server decides.
    return account ? account.purchasedTitleIds.includes(id) : uid !== null;
  };
}
