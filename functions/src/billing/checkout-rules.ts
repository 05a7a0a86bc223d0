import { ApiError } from '@/domain/api/api-error';
import { findPlanProduct, isTitleOnSale, type Product } from '@/domain/billing/products';

import type { BillingContext } from './billing-context';
import { findProductTitle } from './product-title';
import { findActiveSubscription } from './transaction-records';
import { getNextProductId } from './transaction-state';
import { readEntitlements } from '../account/user-document';
import type { Member } from '../http/route';

type Order = Pick<Product, 'store' | 'productId'>;

async function assertEmailVerified({ auth }: BillingContext, { uid, emailVerified }: Member): Promise<void> {
  // The token's claim stays false for up to an hour after the member follows the verification link.
  if (emailVerified || (await auth.getUser(uid)).emailVerified) return;
  throw new ApiError(403, 'email_unverified', `the email of uid "${uid}" is not verified`);
}

async function assertPlanPurchasable(context: BillingContext, uid: string, { store, productId }: Order): Promise<void> {
  const subscription = findActiveSubscription(await context.transactions.listRecords(uid), context.clock.getNowMs());
  if (!subscription) return;
  if (subscription.store !== store) {
    throw new ApiError(
      409,
      'subscribed_in_other_store',
      `uid "${uid}" subscribes through store "${subscription.store}"`,
    );
  }
  if (subscription.productId === productId || getNextProductId(subscription) === productId) {
    throw new ApiError(409, 'already_owned', `the subscription is or will renew as productId "${productId}"`);
  }
}

async function assertTitlePurchasable(context: BillingContext, uid: string, productId: string): Promise<void> {
  const title = await findProductTitle(context.catalog, productId);
  if (!title || !isTitleOnSale(title)) {
    throw new ApiError(404, 'not_on_sale', `productId "${productId}" is not on sale`);
  }
  if ((await readEntitlements(context, uid)).purchasedTitleIds.includes(title.id)) {
    throw new ApiError(409, 'already_owned', `uid "${uid}" already owns titleId "${title.id}"`);
  }
}

/** Runs before the store's payment sheet opens, which is the last moment at which a refusal costs the member nothing. */
export async function assertPurchasable(context: BillingContext, member: Member, order: Order): Promise<void> {
  await assertEmailVerified(context, member);
  if (findPlanProduct(order.productId)) await assertPlanPurchasable(context, member.uid, order);
  else await assertTitlePurchasable(context, member.uid, order.productId);
}
