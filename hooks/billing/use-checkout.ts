import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Checkout } from '@/services/billing/checkout-presenter';

/** The checkout that the calling screen shows. Once the screen unmounts, its outcome arrives as a toast. */
export function useCheckout(): Checkout | null {
  const { checkout } = useServices();
  useEffect(() => () => checkout.dismissCheckout(), [checkout]);
  return useStore(checkout.store).checkout;
}
