import { findPlanProduct } from '@/domain/billing/products';
import type { Clock } from '@/domain/common/clock';

import { logError } from '../../log-error';
import { InvalidReceiptError, type ReceiptVerifier, type Verification } from '../receipt-verifier';
import { PlayApi, type PlayApiOptions } from './play-api';
import { authenticatePush, type PlayPushOptions, type PurchaseReference, readNotification } from './play-notifications';
import {
  convertProductPurchase,
  convertSubscriptionPurchase,
  orderSchema,
  type PlayPurchase,
  productPurchaseSchema,
  subscriptionPurchaseSchema,
} from './play-purchases';

export interface PlayOptions extends PlayApiOptions, PlayPushOptions {
  clock: Clock;
  /** Also accepts the free purchases of licence testers. */
  acceptsTestPurchases: boolean;
}

/** A purchase token or a notification is only a signal: the state is always fetched from Google Play. */
export function createPlayVerifier(options: PlayOptions): ReceiptVerifier {
  const api = new PlayApi(options);

  async function fetchPurchase(
    { purchaseToken, isSubscription }: PurchaseReference,
    nowMs: number,
  ): Promise<PlayPurchase> {
    if (isSubscription) {
      const path = 'purchases/subscriptionsv2/tokens';
      return convertSubscriptionPurchase(
        await api.readResource(subscriptionPurchaseSchema, path, purchaseToken),
        nowMs,
      );
    }
    const path = 'purchases/productsv2/tokens';
    return convertProductPurchase(await api.readResource(productPurchaseSchema, path, purchaseToken), nowMs);
  }

  async function verifyPurchase(reference: PurchaseReference): Promise<Verification> {
    const { purchaseToken, isSubscription, voidedOrderId } = reference;
    // Taken before the request, so a slow response cannot override one that was requested after it.
    const signedAt = options.clock.getNowMs();
    const { fields, orderId, isTest, isAcknowledged } = await fetchPurchase(reference, signedAt);
    if (isTest && !options.acceptsTestPurchases) {
      throw new InvalidReceiptError(`orderId "${orderId}" is a test purchase`);
    }

    const isCharged = orderId !== undefined && fields.status !== 'pending' && fields.status !== 'failed';
    const order = isCharged ? await api.readResource(orderSchema, 'orders', orderId) : null;
    const isRefunded = order !== null && (order.isRefunded || orderId === voidedOrderId);
    const tokensPath = `purchases/${isSubscription ? 'subscriptions' : 'products'}/${fields.productId}/tokens`;
    return {
      event: {
        ...fields,
        transactionId: purchaseToken,
        providerRef: orderId ?? '',
        price: order?.price ?? null,
        status: isRefunded ? 'refunded' : fields.status,
        signedAt,
      },
      acknowledgePurchase: isAcknowledged ? undefined : () => api.acknowledgePurchase(tokensPath, purchaseToken),
    };
  }

  return {
    store: 'google-play',
    getManagementUrl: (productId) =>
      `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${options.packageName}`,

    // The requested product only selects which kind of purchase to look the token up as.
    verifyReceipt: ({ payload, productId }) =>
      verifyPurchase({ purchaseToken: payload, isSubscription: findPlanProduct(productId) !== undefined }),

    async verifyWebhook(body, headers) {
      await authenticatePush(options, headers);
      try {
        const reference = readNotification(options, body);
        return reference && (await verifyPurchase(reference));
      } catch (error) {
        if (!(error instanceof InvalidReceiptError)) throw error;
        // After an error status, Pub/Sub repeats the notification and delays all others of the subscription.
        logError('ignored an authentic Google Play notification that can never be verified', error);
        return null;
      }
    },
  };
}
