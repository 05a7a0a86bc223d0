import type { ReactElement } from 'react';

import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct } from '@/domain/billing/products';
import type { UnsettledOrder } from '@/services/billing/offers';

import { Banner } from '../ui/Banner';

export function PendingOrderBanner({ order }: { order: UnsettledOrder }): ReactElement {
  const planProduct = findPlanProduct(order.productId);
  const productName = planProduct ? PLAN_NAMES[planProduct.plan] : 'this title';
  return order.status === 'open' ? (
    <Banner
      icon="phone-portrait-outline"
      title="Checkout is open on another device"
      message={`Finish or cancel buying ${productName} there. It closes by itself within 10 minutes.`}
    />
  ) : (
    <Banner
      icon="time-outline"
      title={`Your payment for ${productName} is processing`}
      message="We’ll tell you here and by email. You don’t need to pay again."
    />
  );
}
