import { ApiError } from '@/domain/api/api-error';
import {
  closeCheckoutEndpoint,
  createCheckoutEndpoint,
  getSubscriptionEndpoint,
  listPendingOrdersEndpoint,
  listPurchasesEndpoint,
  receiveStoreWebhookEndpoint,
  submitReceiptEndpoint,
  type Subscription,
} from '@/domain/billing/billing';

import { fetchBillingRecords, fetchRecords } from './billing-collections';
import { listPendingOrders } from './checkout-records';
import { CheckoutRepository } from './checkout-repository';
import { assertEmailVerified, assertProductOnSale } from './checkout-rules';
import { sendOutcomeMail } from './outcome-mail';
import type { ReceiptVerifier, Verification } from './receipt-verifier';
import { listTitlePurchases } from './title-purchases';
import { listActiveSubscriptions, type TransactionRecord } from './transaction-records';
import { TransactionRepository } from './transaction-repository';
import {
  createReplacementEvent,
  getAccessEnd,
  getNextProductId,
  getReceiptStatus,
  restrictReceiptEvent,
} from './transaction-state';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

export function createBillingRoutes(dependencies: ServerDependencies, catalog: CatalogRepository): Route[] {
  const { clock, firestore, receiptVerifiers } = dependencies;
  const transactions = new TransactionRepository(firestore);
  const checkouts = new CheckoutRepository(firestore, clock);
  const context = { ...dependencies, catalog, transactions };
  const verifierByStore = new Map(receiptVerifiers.map((verifier) => [verifier.store, verifier]));

  function requireVerifier(store: string): ReceiptVerifier {
    const verifier = verifierByStore.get(store);
    if (!verifier) throw new ApiError(400, 'store_unavailable', `store "${store}" is not connected to this server`);
    return verifier;
  }

  async function completePurchase(store: string, { event, acknowledgePurchase }: Verification): Promise<void> {
    const replacementEvent = createReplacementEvent(event);
    if (replacementEvent) await transactions.saveEvent(store, replacementEvent);
    if (event.status === 'paid') await acknowledgePurchase?.();
  }

  function describeSubscription(record: TransactionRecord): Subscription {
    const { store, productId, renewal } = record;
    return {
      store,
      productId,
      expiresAt: getAccessEnd(record),
      nextProductId: getNextProductId(record),
      isInGracePeriod: Boolean(renewal?.graceEndsAt),
      managementUrl: verifierByStore.get(store)?.getManagementUrl(productId) ?? null,
    };
  }

  return [
    createRoute(createCheckoutEndpoint, async ({ member, body: order }) => {
      requireVerifier(order.store);
      await assertEmailVerified(context, member);
      await assertProductOnSale(context, order.productId);
      return { accountToken: await checkouts.openCheckout(member.uid, order) };
    }),

    createRoute(closeCheckoutEndpoint, async ({ member, params, body }) => {
      await checkouts.closeCheckout(member.uid, params.checkoutId, body.result);
      return {};
    }),

    createRoute(listPendingOrdersEndpoint, async ({ member }) => ({
      orders: listPendingOrders(await fetchBillingRecords(firestore, member.uid), clock.getNowMs()),
    })),

    createRoute(submitReceiptEndpoint, async ({ member, body: receipt }) => {
      const verification = await requireVerifier(receipt.store).verifyReceipt(receipt);
      const event = restrictReceiptEvent(verification.event, clock.getNowMs());
      const record = await transactions.claimEvent(member.uid, receipt.store, event);
      await completePurchase(receipt.store, { ...verification, event });
      const status = getReceiptStatus(record, event, receipt.productId, clock.getNowMs());
      // An order that resumes the current plan is `paid` from the start, and is settled only once the plan renews.
      const isRenewalOff = status === 'paid' && getNextProductId(record) !== receipt.productId;
      const isResuming = isRenewalOff && (await checkouts.hasCheckout(member.uid, receipt.productId));
      return { status: isResuming ? 'pending' : status };
    }),

    createRoute(receiveStoreWebhookEndpoint, async ({ params: { store }, body, headers }) => {
      const verification = await requireVerifier(store).verifyWebhook(body, headers);
      const record = verification && (await transactions.saveEvent(store, verification.event));
      if (record) {
        await completePurchase(store, verification);
        await sendOutcomeMail(context, record);
      }
      return {};
    }),

    createRoute(listPurchasesEndpoint, async ({ member }) => ({
      purchases: listTitlePurchases(member.uid, await fetchBillingRecords(firestore, member.uid), clock.getNowMs()),
    })),

    createRoute(getSubscriptionEndpoint, async ({ member }) => {
      const records = listActiveSubscriptions(await fetchRecords(firestore, member.uid), clock.getNowMs());
      const [subscription = null, ...otherSubscriptions] = records.map(describeSubscription);
      return { subscription, otherSubscriptions };
    }),
  ];
}
