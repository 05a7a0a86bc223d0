import type { TransactionStatus } from '@/domain/billing/billing';
import { PLAN_NAMES } from '@/domain/billing/plans';
import { findPlanProduct, formatPrice } from '@/domain/billing/products';

import type { BillingContext } from './billing-context';
import { findProductTitle } from './product-title';
import type { TransactionRecord } from './transaction-records';
import { getCurrentStatus } from './transaction-state';

interface MailTemplate {
  subjectPrefix: string;
  explanation: string;
}

const TEMPLATE_BY_STATUS: Partial<Record<TransactionStatus, MailTemplate>> = {
  paid: { subjectPrefix: 'Purchase confirmed', explanation: 'Your payment went through. Open Cairnway to start.' },
  failed: {
    subjectPrefix: 'Payment not completed',
    explanation: 'The store couldn’t take your payment, so you haven’t been charged. You can try again in Cairnway.',
  },
  refunded: {
    subjectPrefix: 'Purchase refunded',
    explanation: 'The store has refunded this purchase. Your notes, bookmarks and progress are still in your library.',
  },
};

async function getProductName({ catalog }: BillingContext, productId: string): Promise<string> {
  const planProduct = findPlanProduct(productId);
  if (planProduct) return `${PLAN_NAMES[planProduct.plan]} plan`;
  const title = await findProductTitle(catalog, productId);
  return title?.name ?? productId;
}

async function sendMail(context: BillingContext, record: TransactionRecord, template: MailTemplate): Promise<void> {
  const { email } = await context.auth.getUser(record.userId);
  if (!email) return;

  const productName = await getProductName(context, record.productId);
  const orderLine = record.price ? `${productName}, ${formatPrice(record.price)}` : productName;
  await context.mailer.sendMail({
    to: email,
    subject: `${template.subjectPrefix}: ${productName}`,
    text: `${template.explanation}\n\n${orderLine}\n`,
  });
}

/** Emails the member once per outcome. A failure to send is thrown, so the store repeats its webhook. */
export async function sendOutcomeMail(context: BillingContext, record: TransactionRecord): Promise<void> {
  const { clock, transactions } = context;
  const status = getCurrentStatus(record, clock.getNowMs());
  const outcome = `${status} ${record.productId}`;
  const template = TEMPLATE_BY_STATUS[status];
  const isNewOutcome = outcome !== record.notifiedOutcome && (await transactions.swapNotifiedOutcome(record, outcome));
  if (!isNewOutcome || !template) return;

  try {
    await sendMail(context, record, template);
  } catch (error) {
    await transactions.swapNotifiedOutcome({ ...record, notifiedOutcome: outcome }, record.notifiedOutcome);
    throw error;
  }
}
