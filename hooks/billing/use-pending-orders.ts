import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { listPendingOrdersEndpoint } from '@/domain/billing/billing';
import type { UnsettledOrder } from '@/services/billing/offers';

/** The member's unsettled orders on every device. They are fetched when the screen opens, and then followed. */
export function usePendingOrders({ isEnabled = true } = {}): UnsettledOrder[] {
  const { queryKeys, settlement, uid } = useServices();
  const { orders } = useStore(settlement.orderStore);
  const { receipts } = useStore(settlement.receiptStore);
  useQuery({
    queryKey: queryKeys.getEndpointKey(listPendingOrdersEndpoint),
    queryFn: () => settlement.refreshOrders().then(() => null),
    enabled: isEnabled && uid !== null,
    staleTime: 0,
  });

  const unlistedReceipts = receipts.filter(({ productId }) => orders.every((order) => order.productId !== productId));
  return [...orders, ...unlistedReceipts.map(({ productId }): UnsettledOrder => ({ productId, status: 'pending' }))];
}
