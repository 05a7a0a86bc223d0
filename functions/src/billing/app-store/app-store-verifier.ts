import type { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { timestampSchema } from '@/domain/common/primitives';

import { parseStoreData, type ReceiptVerifier } from '../receipt-verifier';
import type { Renewal, StoreEvent } from '../store-event';
import { verifySignedData } from './signed-data';

const MILLIUNITS_PER_UNIT = 1000;

export interface AppStoreOptions {
  bundleId: string;
  rootCertificate: X509Certificate;
  /** Also accepts the sandbox, which TestFlight and App Review use. */
  acceptsTestPurchases: boolean;
}

const webhookBodySchema = z.object({ signedPayload: z.string() });

const notificationDataSchema = z.object({
  signedTransactionInfo: z.string().optional(),
  signedRenewalInfo: z.string().optional(),
});

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  price: z.number().optional(),
  currency: z.string().optional(),
  signedDate: timestampSchema,
  purchaseDate: timestampSchema,
  expiresDate: timestampSchema.optional(),
  revocationDate: timestampSchema.optional(),
});

const renewalInfoSchema = z.object({
  autoRenewStatus: z.literal([0, 1]),
  autoRenewProductId: z.string(),
  signedDate: timestampSchema,
  gracePeriodExpiresDate: timestampSchema.optional(),
});

function convertRenewalInfo(renewalInfo: z.infer<typeof renewalInfoSchema>): Renewal {
  return {
    signedAt: renewalInfo.signedDate,
    nextProductId: renewalInfo.autoRenewStatus === 1 ? renewalInfo.autoRenewProductId : null,
    graceEndsAt: renewalInfo.gracePeriodExpiresDate ?? null,
  };
}

function convertTransaction(transaction: z.infer<typeof transactionSchema>, renewal: Renewal | null): StoreEvent {
  const { price, currency } = transaction;
  return {
    transactionId: transaction.originalTransactionId,
    replacedTransactionId: null,
    accountToken: transaction.appAccountToken || null,
    providerRef: transaction.transactionId,
    productId: transaction.productId,
    price: price !== undefined && currency ? { amount: price / MILLIUNITS_PER_UNIT, currency } : null,
    status: transaction.revocationDate === undefined ? 'paid' : 'refunded',
    signedAt: transaction.signedDate,
    purchasedAt: transaction.purchaseDate,
    expiresAt: transaction.expiresDate ?? null,
    renewal,
  };
}

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2. It makes no network request. */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const environment = z.literal(options.acceptsTestPurchases ? ['Production', 'Sandbox'] : ['Production']);
  const bundleId = z.literal(options.bundleId);
  const ownTransactionSchema = transactionSchema.extend({ bundleId, environment });
  const ownRenewalSchema = renewalInfoSchema.extend({ environment }).transform(convertRenewalInfo);
  const ownNotificationSchema = z.object({ data: notificationDataSchema.extend({ bundleId, environment }).optional() });

  async function readSignedData<Schema extends z.ZodType>(schema: Schema, jws: string): Promise<z.output<Schema>> {
    return parseStoreData(schema, await verifySignedData(jws, options.rootCertificate));
  }

  return {
    store: 'app-store',
    getManagementUrl: () => 'https://apps.apple.com/account/subscriptions',

    async verifyReceipt({ payload }) {
      return { event: convertTransaction(await readSignedData(ownTransactionSchema, payload), null) };
    },

    // Every notification carries the whole state of its transaction, so its type does not matter.
    async verifyWebhook(body) {
      const { data } = await readSignedData(
        ownNotificationSchema,
        parseStoreData(webhookBodySchema, body).signedPayload,
      );
      if (!data?.signedTransactionInfo) return null;

      const transaction = await readSignedData(ownTransactionSchema, data.signedTransactionInfo);
      const renewal = data.signedRenewalInfo ? await readSignedData(ownRenewalSchema, data.signedRenewalInfo) : null;
      return { event: convertTransaction(transaction, renewal) };
    },
  };
}
