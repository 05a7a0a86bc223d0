import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { formatPrice, getTitleProductId, type Product } from '@/domain/billing/products';
import { isTransientError } from '@/services/api/retry-policy';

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
  const { data: products, error } = useProducts(titleId);
  const product = products?.find((candidate) => candidate.productId === productId);
  const pendingOrders = usePendingOrders({ isEnabled: product !== undefined && !isOwned });
  if (isOwned) return null;
  // Without a price, Buy still opens Plans, which shows the failure with Retry.
  if (!product) return isTransientError(error) ? 'Buy' : null;

  const isPending = pendingOrders.some((order) => order.productId === productId && order.status === 'pending');
  return isPending ? 'Processing' : `Buy ${formatPrice(product.price)}`;
}
