import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { formatPrice, getTitleProductId, type Product } from '@/domain/billing/products';

import { usePendingOrders } from './use-pending-orders';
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

/** "Buy $6.99", or "Processing" while an order for the title is pending. Null when it is owned or cannot be bought. */
export function useBuyLabel(titleId: string): string | null {
  const productId = getTitleProductId(titleId);
  const isOwned = useAccount()?.purchasedTitleIds.includes(titleId);
  const product = useProducts(titleId).data?.find((candidate) => candidate.productId === productId);
  const pendingOrders = usePendingOrders({ isEnabled: product !== undefined && !isOwned });
  if (!product || isOwned) return null;

  const isPending = pendingOrders.some((order) => order.productId === productId && order.status === 'pending');
  return isPending ? 'Processing' : `Buy ${formatPrice(product.price)}`;
}
