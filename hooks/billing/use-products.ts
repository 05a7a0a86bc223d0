import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { formatPrice, getTitleProductId, type Product } from '@/domain/billing/products';

import { useAccount } from '../account/use-account';

/** The store's plans, and the title `itemId` once the device has fetched it. */
export function useProducts(itemId = ''): UseQueryResult<Product[]> {
  const { checkout, itemCache, queryKeys } = useServices();
  const isItemFetched = useStore(itemCache.detailStore, (details) => details.has(itemId));
  return useQuery({
    queryKey: queryKeys.getProductsKey(isItemFetched ? itemId : null),
    queryFn: () => checkout.listProducts(),
  });
}

/** The store's one-off price of a title, such as "$6.99". Null when the member owns it or cannot buy it. */
export function useTitlePriceLabel(titleId: string): string | null {
  const isOwned = useAccount()?.purchasedTitleIds.includes(titleId);
  const product = useProducts(titleId).data?.find(({ productId }) => productId === getTitleProductId(titleId));
  return product && !isOwned ? formatPrice(product.price) : null;
}
