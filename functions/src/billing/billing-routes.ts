import { ApiError } from '@/domain/api/api-error';
import {
  createCheckoutEndpoint,
  getSubscriptionEndpoint,
  listPurchasesEndpoint,
  receiveStoreWebhookEndpoint,
  submitReceiptEndpoint,
  type Subscription,
} from '@/domain/billing/billing';

import { assertPurchasable } from './checkout-rules';
import { sendOutcomeMail } from './outcome-mail';
import type { ReceiptVerifier, Verification } from './receipt-verifier';
import { findActiveSubscription, selectTitlePurchases, type TransactionRecord } from './transaction-records';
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
      await assertPurchasable(context, member, order);
      return { accountToken: await transactions.issueAccountToken(member.uid) };
    }),

    createRoute(submitReceiptEndpoint, async ({ member, body: receipt }) => {
      const verification = await requireVerifier(receipt.store).verifyReceipt(receipt);
      const event = restrictReceiptEvent(verification.event, clock.getNowMs());
      const record = await transactions.claimEvent(member.uid, receipt.store, event);
      await completePurchase(receipt.store, { ...verification, event });
      return { status: getReceiptStatus(record, event, receipt.productId, clock.getNowMs()) };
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
      purchases: selectTitlePurchases(await transactions.listRecords(member.uid)),
    })),

    createRoute(getSubscriptionEndpoint, async ({ member }) => {
      const record = findActiveSubscription(await transactions.listRecords(member.uid), clock.getNowMs());
      return { subscription: record ? describeSubscription(record) : null };
    }),
  ];
}
