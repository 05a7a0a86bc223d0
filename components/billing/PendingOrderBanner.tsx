import type { ReactElement } from 'react';

import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct } from '@/domain/billing/products';
import type { UnsettledOrder } from '@/services/billing/offers';

import { Banner } from '../ui/Banner';

export function PendingOrderBanner({ order }: { order: UnsettledOrder }): ReactElement {
  const planProduct = findPlanProduct(order.productId);
  const productName = planProduct ? PLAN_NAMES[planProduct.plan] : 'your title';
  return order.status === 'open' ? (
    <Banner
      icon="phone-portrait-outline"
      title="Checkout is open elsewhere"
      message="Finish or cancel it on your other device. This clears by itself within 10 minutes."
    />
  ) : (
    <Banner
      icon="time-outline"
      title="Your payment is processing"
      message={`We’ll tell you here and by email when ${productName} is ready. No need to pay again.`}
    />
  );
}
